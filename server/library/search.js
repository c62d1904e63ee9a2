// Players' search. Reading a level in order until a page is full is quick for a common word, but a
// rare one would read the whole level, or with no level the whole library, while SQLite holds up
// every other request. So rare matches come from word indexes in memory.
import { setImmediate as yieldToOthers } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../../core/time.js';
import { selectPublished, selectTallies, termsOf } from './queries.js';
import { indexWords } from './wordIndex.js';

const FEW = 100;
const ROWS_KEPT = 60_000;

/** Gives `findFew(search)`: the ids of the published items that match, or null if they are many. */
export function createSearch(db, shelf) {
    // One index for each tally, under its revision, so an edit from any process retires just that.
    const indexes = new LRUCache({
        maxSize: ROWS_KEPT,
        ttl: 10 * MINUTE_MS,
        ttlAutopurge: true,
        updateAgeOnGet: true,
    });

    async function indexOf({ count, revision, ...filters }) {
        const key = Object.values(filters).join();
        if (indexes.get(key)?.revision === revision) return indexes.get(key).findIds;

        await yieldToOthers();
        const rows = selectPublished(db, shelf, filters).select(['id', 'searchText']);
        const findIds = indexWords(await rows.execute());
        indexes.set(key, { revision, findIds }, { size: count });
        return findIds;
    }

    return async function findFew(search) {
        const terms = termsOf(shelf, search.q);
        if (terms.length === 0) return null;

        const tallies = await selectTallies(db, shelf, search).execute();
        if (tallies.reduce((sum, { count }) => sum + count, 0) > ROWS_KEPT) return null;

        const ids = [];
        for (const tally of tallies) {
            const findIds = await indexOf(tally);
            ids.push(...findIds(terms, FEW + 1 - ids.length));
            if (ids.length > FEW) return null;
        }
        return ids;
    };
}
