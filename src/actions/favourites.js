// A heart changes the device at once. An account hears of it when it can, as an addition or a
// removal, so that two devices never undo each other.
import { RuleError } from '../../core/RuleError.js';
import { FAVOURITES_LIMIT } from '../../core/library/vocabulary.js';
import { favouriteCalls } from '../api/favourites';
import { i18next } from '../i18n';
import { describeError } from '../i18n/describeError';
import { changeFavourites, findFavourite, useFavourites } from '../store/favourites';
import { isSignedIn, useSession } from '../store/session';
import { offerUndo, showFailure, showToast } from '../store/toasts';
import { forThisPlayer } from './forThisPlayer';
import { makeQueue } from './inTurn';
import { learnFrom, lookUpItems, withLatest } from './items';
import { keepPictures } from './keptPictures';

const inTurn = makeQueue();

const storedEntries = () => useFavourites.getState().entries;
const deviceOnly = (entries) => entries.filter((entry) => !entry.isSynced);
const currentUserId = () => useSession.getState().profile?.id;
const ownUnsent = () =>
    useFavourites.getState().unsent.filter(({ userId }) => userId === currentUserId());
const dropUnsent = (isDropped) =>
    useFavourites.setState(({ unsent }) => ({ unsent: unsent.filter((tap) => !isDropped(tap)) }));
const isSameHeart = (a, b) => a.userId === b.userId && a.itemId === b.itemId;

async function sendUnsent(own) {
    for (let [tap] = ownUnsent(); tap; [tap] = ownUnsent()) {
        try {
            await own(favouriteCalls.change(tap.isKept ? { add: [tap] } : { remove: [tap] }));
        } catch (error) {
            if (error.isRetryable) throw error;
            // What the account has no room for stays on the device.
            showFailure(error);
            changeFavourites((entries) =>
                entries.map((entry) =>
                    entry.itemId === tap.itemId ? { ...entry, isSynced: false } : entry,
                ),
            );
        }
        // A heart that was tapped again meanwhile still waits.
        dropUnsent((other) => isSameHeart(other, tap) && other.isKept === tap.isKept);
    }
}

export async function resendFavourites() {
    if (ownUnsent().length > 0) await inTurn(forThisPlayer(sendUnsent));
}

/** One write holds the heart and its tap, so closing the app cannot part them. */
function setFavourite({ itemType, itemId, item, isGone }, isKept, place = 0) {
    const tap = { userId: currentUserId(), itemType, itemId, isKept };
    const entry = withLatest({ itemType, itemId, item, isGone, isSynced: isSignedIn() });
    useFavourites.setState(({ entries, unsent }) => {
        const others = entries.filter((other) => other.itemId !== itemId);
        if (isKept) others.splice(place, 0, entry);
        return {
            entries: others,
            unsent: isSignedIn()
                ? [...unsent.filter((other) => !isSameHeart(other, tap)), tap]
                : unsent,
        };
    });
    keepPictures();
    return resendFavourites();
}

function sayItWaits(error) {
    if (error.code === 'sessionEnded') return;
    showToast(`${describeError(error)} ${i18next.t('favourites.sentLater')}`, 'amber');
}

export function removeFavourite(entry) {
    const place = storedEntries().findIndex(({ itemId }) => itemId === entry.itemId);
    const userId = currentUserId();
    offerUndo(i18next.t('favourites.removed'), () => {
        if (userId === currentUserId()) setFavourite(entry, true, place).catch(sayItWaits);
    });
    // It is sent later too, and saying so would take the place of Undo.
    return setFavourite(entry, false).catch(() => {});
}

export async function toggleFavourite(itemType, item) {
    const kept = findFavourite(item.id);
    if (kept) return removeFavourite(kept);
    if (storedEntries().length >= FAVOURITES_LIMIT) {
        return showFailure(new RuleError('favouritesFull', { limit: FAVOURITES_LIMIT }));
    }
    return setFavourite({ itemType, itemId: item.id, item, isGone: false }, true).catch(sayItWaits);
}

function lackingIn(items, entries) {
    const held = new Set(items.map(({ itemId }) => itemId));
    return deviceOnly(entries).filter(({ itemId }) => !held.has(itemId));
}

/** Favourites that the account has no room for stay on the device. */
async function syncWithAccount(own) {
    await sendUnsent(own);
    let { items } = await own(learnFrom(favouriteCalls.list));
    const add = lackingIn(items, storedEntries()).slice(0, FAVOURITES_LIMIT - items.length);
    if (add.length > 0) ({ items } = await own(learnFrom(() => favouriteCalls.addAndList(add))));

    // The answer knows nothing of taps made since it was asked for.
    const tapped = new Set(ownUnsent().map(({ itemId }) => itemId));
    const isSettled = ({ itemId }) => !tapped.has(itemId);
    const fromAccount = ({ itemType, itemId, item }) =>
        withLatest({ itemType, itemId, item, isGone: item === null, isSynced: true });
    changeFavourites((entries) => [
        ...entries.filter((entry) => !isSettled(entry)),
        ...lackingIn(items, entries).filter(isSettled),
        ...items.filter(isSettled).map(fromAccount),
    ]);
    await lookUpItems(deviceOnly(storedEntries()));
}

const refreshAsGuest = () => lookUpItems(storedEntries());

/** Joins a guest's favourites to the account, and learns of edits and retirements. */
export async function syncFavourites() {
    await inTurn(forThisPlayer(isSignedIn() ? syncWithAccount : refreshAsGuest));
    keepPictures();
}

/** Unsent taps wait unseen for their player's next sign-in, unless the account is no more. */
export function forgetAccountFavourites({ userId, isDeleted } = {}) {
    if (isDeleted) dropUnsent((tap) => tap.userId === userId);
    changeFavourites(deviceOnly);
    keepPictures();
}
