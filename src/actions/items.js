// How the device learns about layouts and armies: once, for every place that holds them.
import { replaceEqualDeep } from '@tanstack/react-query';

import { FAVOURITES_LIMIT } from '../../core/library/vocabulary.js';
import { favouriteCalls } from '../api/favourites';
import { libraryCalls } from '../api/library';
import { useCopies } from '../store/copies';
import { findFavourite, useFavourites } from '../store/favourites';
import { findSeen, seenIn, storeSeen, whenSeenLoaded } from '../store/seenItems';

// The most that the server checks in one call.
const LIMIT = FAVOURITES_LIMIT;

const listedEntries = ({ items }) => items;

let lastTurn = 0;

/** What the device knows of an item, as `{itemType, itemId, item, isGone}`. */
const findHeld = (itemId) =>
    findSeen(itemId) ??
    findFavourite(itemId) ??
    useCopies.getState().recent.find((entry) => entry.itemId === itemId);

/** A favourite's or a copy's entry, with what the device now knows of its item. */
export function withLatest(entry) {
    const { item, isGone } = findSeen(entry.itemId) ?? entry;
    const latest = replaceEqualDeep(entry.item, item ?? entry.item);
    return latest === entry.item && isGone === entry.isGone
        ? entry
        : { ...entry, item: latest, isGone };
}

/** Favourites and copies outlive the 7 days, so they store their items, and are kept in step here. */
function hold(entries) {
    storeSeen(entries);
    for (const [store, name] of [
        [useFavourites, 'entries'],
        [useCopies, 'recent'],
    ]) {
        const before = store.getState()[name];
        const after = before.map(withLatest);
        if (after.some((entry, index) => entry !== before[index]))
            store.setState({ [name]: after });
    }
}

/**
 * Makes a `call`, and learns from its answer. `entriesOf(answer)` gives each `{itemType, itemId,
 * item}`, with a null item where there is none. With `isShown` they are kept for 7 days from now.
 */
export async function learnFrom(call, entriesOf = listedEntries, { isShown } = {}) {
    const turn = ++lastTurn;
    const answer = await call();
    await whenSeenLoaded;

    // A slow answer does not undo one that was asked for later.
    const news = entriesOf(answer).filter(({ itemId }) => !(findSeen(itemId)?.turn > turn));
    hold(
        news.map(({ itemType, itemId, item }) => {
            const before = findHeld(itemId) ?? { item: null };
            // A curator is also answered with drafts, which no list may show.
            const isGone = item === null || ['draft', 'retired'].includes(item.state);
            return {
                itemType,
                itemId,
                item: isGone ? before.item : replaceEqualDeep(before.item, item),
                isGone,
                seenAt: isShown ? Date.now() : before.seenAt,
                turn,
            };
        }),
    );
    return answer;
}

/** Changes a figure where it shows. Asking for the list again would reorder it under the thumb. */
export function amendItem(itemId, change) {
    const held = findHeld(itemId);
    if (held?.item) hold([{ ...held, item: { ...held.item, ...change } }]);
}

export const fetchShelfPage = (itemType, search) =>
    learnFrom(
        () => libraryCalls.list(itemType, search),
        ({ items }) => items.map((item) => ({ itemType, itemId: item.id, item })),
        { isShown: true },
    );

/** Gives `isUnknown`: whether the address names nothing that was ever in the library. */
export async function fetchItem(itemType, itemId) {
    const read = () =>
        libraryCalls.read(itemType, itemId).then(
            (item) => ({ item }),
            (error) => {
                if (!error.isMissing) throw error;
                return { item: null, isUnknown: error.details.reason === 'unknown' };
            },
        );
    const entriesOf = ({ item }) => [{ itemType, itemId, item }];
    const { isUnknown = false } = await learnFrom(read, entriesOf, { isShown: true });
    return { isUnknown };
}

/** Asks anew for `entries`, each `{itemType, itemId}`, retired ones included. */
export async function lookUpItems(entries, options) {
    if (entries.length === 0) return;
    await learnFrom(() => favouriteCalls.lookUp(entries.slice(0, LIMIT)), listedEntries, options);
}

/**
 * Asks which of the items seen at a level have changed or gone, since a list's first page says
 * nothing of its later ones, or of what has left it. Gives whether any had.
 */
export async function recheckPlace(itemType, place) {
    await whenSeenLoaded;
    const held = seenIn(place).slice(0, LIMIT);
    if (held.length === 0) return false;

    const versions = held.map(({ item: { id, version } }) => ({ id, version }));
    const entriesOf = ({ changed, gone }) => [
        ...changed.map((item) => ({ itemType, itemId: item.id, item })),
        ...gone.map((itemId) => ({ itemType, itemId, item: null })),
    ];
    const answer = await learnFrom(() => libraryCalls.check(itemType, versions), entriesOf);
    return entriesOf(answer).length > 0;
}
