// The device's one truth about layouts and armies. Every answer that holds an item ends here, and
// every list and detail reads from here, so that no two screens can disagree.
import { create } from 'zustand';

import { DAY_MS } from '../../core/time.js';
import { CACHE_PREFIX, cacheStorage } from '../lib/deviceStorage';

const KEPT_MS = 7 * DAY_MS;
// Raise the number when an item changes shape.
const KEY_PREFIX = `${CACHE_PREFIX}.items.1.`;
// Characters stored for one level, which is about a thousand layouts.
const LEVEL_BUDGET = 650_000;

/**
 * Each `{itemType, itemId, item, isGone, seenAt, turn}`. A retired one keeps its last known `item`,
 * if any. `seenAt` is when a list or detail last showed it, and `turn` orders this run's answers.
 */
export const useSeenItems = create(() => ({ byId: new Map() }));

export const findSeen = (itemId) => useSeenItems.getState().byId.get(itemId);

/** Names the level that an item, or a list's search, belongs to. */
export const placeOf = (itemType, { village = 'main', level }) => `${itemType}.${village}.${level}`;

const isReadable = ({ item, isGone, seenAt }) => item && !isGone && Date.now() - seenAt < KEPT_MS;

/** What was seen at a level in the last 7 days and is not known to be gone, last seen first. */
export const seenIn = (place, byId = useSeenItems.getState().byId) =>
    [...byId.values()]
        .filter((entry) => isReadable(entry) && placeOf(entry.itemType, entry.item) === place)
        .sort((a, b) => b.seenAt - a.seenAt);

function save(place) {
    const texts = [];
    let room = LEVEL_BUDGET;
    for (const { itemType, item, seenAt } of seenIn(place)) {
        const text = JSON.stringify({ itemType, item, seenAt });
        room -= text.length;
        if (room < 0) break;
        texts.push(text);
    }
    if (texts.length === 0) cacheStorage.removeItem(KEY_PREFIX + place);
    else cacheStorage.setItem(KEY_PREFIX + place, `[${texts}]`);
}

/** Takes in entries, and saves the levels where they changed something. */
export function storeSeen(entries) {
    const byId = new Map(useSeenItems.getState().byId);
    const changed = new Set();
    for (const entry of entries) {
        const before = byId.get(entry.itemId) ?? {};
        byId.set(entry.itemId, entry);
        const isSame = ['item', 'isGone', 'seenAt'].every((name) => before[name] === entry[name]);
        if (isSame || !entry.seenAt) continue;
        for (const { item } of [before, entry])
            if (item) changed.add(placeOf(entry.itemType, item));
    }
    useSeenItems.setState({ byId });
    changed.forEach(save);
}

function readLevel(text) {
    try {
        return JSON.parse(text).filter(isReadable);
    } catch {
        return [];
    }
}

/** Reads what earlier runs saw. A level that is damaged or has expired is dropped. */
export async function loadSeenItems() {
    const byId = new Map();
    for (const [key, text] of await cacheStorage.entries()) {
        if (!key.startsWith(KEY_PREFIX)) continue;
        const readable = readLevel(text);
        if (readable.length === 0) cacheStorage.removeItem(key);
        for (const entry of readable) {
            byId.set(entry.item.id, { ...entry, itemId: entry.item.id, isGone: false, turn: 0 });
        }
    }
    useSeenItems.setState({ byId });
}

export const whenSeenLoaded = loadSeenItems();
