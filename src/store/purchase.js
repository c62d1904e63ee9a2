import { createDeviceStore } from './createDeviceStore';
import { useProfile, useSession } from './session';

export const GUEST = 'guest';

/** `holder` owns a Remove Ads purchase that no profile shows yet: GUEST, an account's id, or null. */
export const usePurchase = createDeviceStore('purchase', { holder: null });

const isHeldFor = (profile, holder) => holder === GUEST || holder === profile?.id;
const isAdFreeFor = (profile, holder) => Boolean(profile?.adFree) || isHeldFor(profile, holder);

export const holdsPurchase = () =>
    isHeldFor(useSession.getState().profile, usePurchase.getState().holder);

export const isAdFree = () =>
    isAdFreeFor(useSession.getState().profile, usePurchase.getState().holder);

export const useIsAdFree = () => isAdFreeFor(useProfile(), usePurchase().holder);
