import { createDeviceStore } from './createDeviceStore';

/** `installId` stands for a guest in copy counts. It is random and names nobody. */
export const useSession = createDeviceStore('session', {
    token: null,
    profile: null,
    installId: null,
});

export const isSignedIn = () => useSession.getState().token !== null;
export const useProfile = () => useSession((session) => session.profile);
export const endLocalSession = () => useSession.setState({ token: null, profile: null });
