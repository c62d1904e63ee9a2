import { createDeviceStore } from './createDeviceStore';

/**
 * `installId` stands for a guest in copy counts. It is random and names nobody. `unsentChoices` is a
 * theme or language that this player chose and the account has yet to hear of. `deletedId` is the
 * account that last left the device, if it left because it was deleted.
 */
export const useSession = createDeviceStore(
    'session',
    {
        token: null,
        profile: null,
        installId: null,
        unsentChoices: {},
        deletedId: null,
    },
    { isSecret: true },
);

export const isSignedIn = () => useSession.getState().token !== null;
export const useProfile = () => useSession((session) => session.profile);

export const endLocalSession = ({ isDeleted } = {}) =>
    useSession.setState(({ profile }) => ({
        token: null,
        profile: null,
        unsentChoices: {},
        deletedId: isDeleted ? (profile?.id ?? null) : null,
    }));
