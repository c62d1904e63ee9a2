import { FAVOURITES_LIMIT } from '../../core/library/vocabulary.js';
import { isoAfter } from '../../core/time.js';
import { withUserLock } from '../accounts/users.js';
import { countRows, inBatches } from '../db/helpers.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { findPublished } from '../library/queries.js';
import { SHELVES } from '../shelves.js';

const idsOfType = (entries, type) =>
    entries.filter(({ itemType }) => itemType === type).map(({ itemId }) => itemId);

/** Gives each entry its `item`, or null where that is not published. */
export async function attachItems(db, entries) {
    const found = await Promise.all(
        Object.entries(SHELVES).map(async ([type, shelf]) => {
            const items = await findPublished(db, shelf, idsOfType(entries, type));
            return items.map((item) => [`${type}:${item.id}`, item]);
        }),
    );
    const items = new Map(found.flat());
    return {
        items: entries.map((entry) => ({
            ...entry,
            item: items.get(`${entry.itemType}:${entry.itemId}`) ?? null,
        })),
        next: null,
    };
}

export async function listFavourites(db, userId) {
    const entries = await db
        .selectFrom('favourites')
        .select(['itemType', 'itemId', 'createdAt'])
        .where('userId', '=', userId)
        .orderBy('createdAt', 'desc')
        .orderBy('itemId')
        .execute();
    return attachItems(db, entries);
}

/** Applies one device's changes and touches nothing else, so two devices never undo each other. */
export const changeFavourites = (db, userId, { add = [], remove = [] }, now) =>
    withUserLock(db, userId, async (trx) => {
        if (remove.length > 0) {
            const ids = remove.map(({ itemId }) => itemId);
            await trx
                .deleteFrom('favourites')
                .where('userId', '=', userId)
                .where('itemId', 'in', ids)
                .execute();
        }
        // A millisecond apart, so that a guest's favourites keep their order in the account.
        const rows = add.map((entry, index) => ({
            ...entry,
            userId,
            createdAt: isoAfter(now, -index),
        }));
        for (const batch of inBatches(rows)) {
            await trx
                .insertInto('favourites')
                .values(batch)
                .onConflict((conflict) => conflict.doNothing())
                .execute();
        }
        const total = await countRows(trx.selectFrom('favourites').where('userId', '=', userId));
        if (total > FAVOURITES_LIMIT) {
            throw new HttpProblem(409, 'favouritesFull', { limit: FAVOURITES_LIMIT });
        }
    });
