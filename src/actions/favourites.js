import { RuleError } from '../../core/RuleError.js';
import { FAVOURITES_LIMIT } from '../../core/library/vocabulary.js';
import { serverAddress } from '../api/callServer';
import { favouriteCalls } from '../api/favourites';
import { pictureVault } from '../lib/pictureVault';
import { changeFavourites, findFavourite, useFavourites } from '../store/favourites';
import { isSignedIn } from '../store/session';
import { showFailure } from '../store/toasts';
import { forThisPlayer } from './forThisPlayer';
import { makeQueue } from './inTurn';

const inTurn = makeQueue();
const inPictureTurn = makeQueue();

// Hearts that the server has yet to answer, by item: the entry that it last confirmed, if any, and
// how many taps are on their way.
const unanswered = new Map();

const storedEntries = () => useFavourites.getState().entries;
const deviceOnly = (entries) => entries.filter((entry) => !entry.isSynced);

/** Puts an item's entry on top, or with no `entry` takes it away. */
const showEntry = (itemId, entry) =>
    changeFavourites((entries) => [
        ...(entry ? [entry] : []),
        ...entries.filter((other) => other.itemId !== itemId),
    ]);

/** Makes the vault hold the favourites' pictures and no others. Any it misses, the next sync gets. */
const keepPictures = () =>
    inPictureTurn(async () => {
        const paths = storedEntries().flatMap(({ item }) => [item?.thumbUrl, item?.imageUrl]);
        const wanted = [...new Set(paths)].filter(Boolean).map(serverAddress);
        const kept = new Set(await pictureVault.names());

        const missing = wanted.filter((url) => !kept.delete(pictureVault.nameOf(url)));
        for (const unwanted of kept) await pictureVault.remove(unwanted);
        // One that fails must not keep back the rest.
        for (const url of missing) await pictureVault.add(url).catch(() => {});
    }).catch(() => {});

/** An account's change needs the server. After the last tap, a heart shows what the server has. */
async function sendHeart(itemId, before, after) {
    const heart = unanswered.get(itemId) ?? { confirmed: before, taps: 0 };
    unanswered.set(itemId, heart);
    heart.taps += 1;

    const change = after ? { add: [after] } : { remove: [before] };
    let failure;
    try {
        await inTurn(forThisPlayer(() => favouriteCalls.change(change)));
        heart.confirmed = after;
    } catch (error) {
        failure = error;
    }

    // A sign-out forgets the hearts on their way.
    if (unanswered.get(itemId) !== heart) return;
    if (failure) showFailure(failure);
    heart.taps -= 1;
    if (heart.taps > 0) return;
    unanswered.delete(itemId);
    if (failure) showEntry(itemId, heart.confirmed);
}

async function setFavourite(itemId, entry) {
    const before = findFavourite(itemId);
    showEntry(itemId, entry);
    if (isSignedIn() && (before || entry)) await sendHeart(itemId, before, entry);
    await keepPictures();
}

export const removeFavourite = ({ itemId }) => setFavourite(itemId, undefined);

export async function toggleFavourite(itemType, item) {
    if (findFavourite(item.id)) return setFavourite(item.id, undefined);
    if (storedEntries().length >= FAVOURITES_LIMIT) {
        return showFailure(new RuleError('favouritesFull', { limit: FAVOURITES_LIMIT }));
    }
    const entry = { itemType, itemId: item.id, item, isGone: false, isSynced: isSignedIn() };
    return setFavourite(item.id, entry);
}

/** A retired item keeps its last known title, so the player can tell which one went. */
const refreshed = ({ itemType, itemId, item }, isSynced) => ({
    itemType,
    itemId,
    item: item ?? findFavourite(itemId)?.item ?? null,
    isGone: item === null,
    isSynced,
});

function lackingIn(items, entries) {
    const held = new Set(items.map(({ itemId }) => itemId));
    return deviceOnly(entries).filter(({ itemId }) => !held.has(itemId));
}

/** Favourites that the account has no room for stay on the device. */
async function syncWithAccount(own) {
    let { items } = await own(favouriteCalls.list());
    const add = lackingIn(items, storedEntries()).slice(0, FAVOURITES_LIMIT - items.length);
    if (add.length > 0) ({ items } = await own(favouriteCalls.addAndList(add)));

    // The answer knows nothing of taps made since it was asked for.
    const isSettled = ({ itemId }) => !unanswered.has(itemId);
    changeFavourites((entries) => [
        ...entries.filter((entry) => !isSettled(entry)),
        ...lackingIn(items, entries).filter(isSettled),
        ...items.filter(isSettled).map((entry) => refreshed(entry, true)),
    ]);
}

async function refreshAsGuest(own) {
    if (storedEntries().length === 0) return;
    const { items } = await own(favouriteCalls.lookUp(storedEntries()));
    const latest = new Map(items.map((entry) => [entry.itemId, refreshed(entry, false)]));
    changeFavourites((current) => current.map((entry) => latest.get(entry.itemId) ?? entry));
}

/** Joins a guest's favourites to the account, and learns of edits and retirements. */
export async function syncFavourites() {
    await inTurn(forThisPlayer(isSignedIn() ? syncWithAccount : refreshAsGuest));
    keepPictures();
}

export function forgetAccountFavourites() {
    unanswered.clear();
    changeFavourites(deviceOnly);
    keepPictures();
}
