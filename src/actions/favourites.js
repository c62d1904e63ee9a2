import { RuleError } from '../../core/RuleError.js';
import { FAVOURITES_LIMIT } from '../../core/library/vocabulary.js';
import { serverAddress } from '../api/callServer';
import { favouriteCalls } from '../api/favourites';
import { pictureVault } from '../lib/pictureVault';
import { changeFavourites, findFavourite, useFavourites } from '../store/favourites';
import { isSignedIn } from '../store/session';
import { showFailure } from '../store/toasts';
import { makeQueue } from './inTurn';

const inTurn = makeQueue();
const inPictureTurn = makeQueue();

const without = (itemId) => (entries) => entries.filter((entry) => entry.itemId !== itemId);
const onTop = (entry) => (entries) => [entry, ...without(entry.itemId)(entries)];

/** Makes the vault hold the favourites' pictures and no others. Any it misses, the next sync gets. */
const keepPictures = () =>
    inPictureTurn(async () => {
        const wanted = useFavourites
            .getState()
            .entries.flatMap(({ item }) => [item?.thumbUrl, item?.imageUrl])
            .filter(Boolean)
            .map(serverAddress);
        const kept = new Set(await pictureVault.names());

        const missing = wanted.filter((url) => !kept.delete(pictureVault.nameOf(url)));
        for (const unwanted of kept) await pictureVault.remove(unwanted);
        for (const url of missing) await pictureVault.add(url);
    }).catch(() => {});

/** Shows a change at once. An account's change needs the server, and is undone if that fails. */
async function commit(apply, undo, change) {
    changeFavourites(apply);
    try {
        if (isSignedIn()) {
            await inTurn(() => favouriteCalls.change(change));
            // A sync that was already on its way may have drawn over the change.
            changeFavourites(apply);
        }
    } catch (error) {
        changeFavourites(undo);
        showFailure(error);
    }
    await keepPictures();
}

export const removeFavourite = (entry) =>
    commit(without(entry.itemId), onTop(entry), { remove: [entry] });

export async function toggleFavourite(itemType, item) {
    const existing = findFavourite(item.id);
    if (existing) return removeFavourite(existing);
    if (useFavourites.getState().entries.length >= FAVOURITES_LIMIT) {
        return showFailure(new RuleError('favouritesFull', { limit: FAVOURITES_LIMIT }));
    }
    const entry = { itemType, itemId: item.id, item, isGone: false, isSynced: isSignedIn() };
    return commit(onTop(entry), without(item.id), { add: [entry] });
}

/** A retired item keeps its last known title, so the player can tell which one went. */
const refreshed = ({ itemType, itemId, item }, isSynced) => ({
    itemType,
    itemId,
    item: item ?? findFavourite(itemId)?.item ?? null,
    isGone: item === null,
    isSynced,
});

async function syncWithAccount() {
    const add = useFavourites.getState().entries.filter((entry) => !entry.isSynced);
    const { items } = await (add.length > 0
        ? favouriteCalls.change({ add })
        : favouriteCalls.list());
    if (isSignedIn()) changeFavourites(() => items.map((entry) => refreshed(entry, true)));
}

async function refreshAsGuest() {
    const { entries } = useFavourites.getState();
    if (entries.length === 0) return;
    const { items } = await favouriteCalls.lookUp(entries);
    const latest = new Map(items.map((entry) => [entry.itemId, refreshed(entry, false)]));
    changeFavourites((current) => current.map((entry) => latest.get(entry.itemId) ?? entry));
}

/** Joins a guest's favourites to the account, and learns of edits and retirements. */
export async function syncFavourites() {
    await inTurn(() => (isSignedIn() ? syncWithAccount() : refreshAsGuest()));
    keepPictures();
}

export function forgetAccountFavourites() {
    changeFavourites((entries) => entries.filter((entry) => !entry.isSynced));
    keepPictures();
}
