import { RuleError } from '../../core/RuleError.js';
import { purchaseCalls } from '../api/purchase';
import { GUEST, holdsPurchase, isAdFree, usePurchase } from '../store/purchase';
import { isSignedIn, useSession } from '../store/session';
import { refreshProfile, syncProfile } from './account';

async function recordOnAccount() {
    const { id } = await purchaseCalls.removeAds();
    // A profile asked for earlier may still arrive with ads on. The device holds the purchase until
    // a profile that was asked for after it has come.
    usePurchase.setState({ holder: id });
    await refreshProfile();

    const { profile } = useSession.getState();
    if (profile?.id === id && profile.adFree) usePurchase.setState({ holder: null });
}

/** Joins a guest's purchase to the account. */
export async function syncPurchase() {
    if (isSignedIn() && holdsPurchase()) await recordOnAccount();
}

export function forgetPurchase({ userId, isDeleted }) {
    if (isDeleted && usePurchase.getState().holder === userId)
        usePurchase.setState({ holder: null });
}

/** The local version of billing, which takes no money. A store release replaces this object. */
export const billing = {
    isAdFree,

    async purchaseRemoveAds() {
        if (isSignedIn()) await recordOnAccount();
        else usePurchase.setState({ holder: GUEST });
    },

    /** Asks the backend what the account owns. */
    async restore() {
        if (!isSignedIn()) throw new RuleError('restoreNeedsAccount');
        await syncPurchase();
        await syncProfile();
    },
};
