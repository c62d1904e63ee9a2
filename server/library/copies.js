import { isoAfter, utcDay } from '../../core/time.js';
import { insertIfNew } from '../db/helpers.js';
import { isWithinAllowance, keepIfCounted, spend } from './allowances.js';
import { requirePublished } from './queries.js';
import { LATE_MS, believedTime } from './visitors.js';

/**
 * Records a copy under the visitor and under their device, and tells whether it is that person's
 * first of the day, signed in or not. Another account on the same device is another person.
 */
async function recordCopy(db, copy, { name, userId, device }) {
    if (!(await insertIfNew(db, 'copies', { ...copy, visitor: name, userId }))) return false;
    if (!userId || !device) return true;
    if (await insertIfNew(db, 'copies', { ...copy, visitor: device, userId })) return true;

    const { numUpdatedRows: madeAsGuest } = await db
        .updateTable('copies')
        .set({ userId })
        .where((eb) => eb.and({ ...copy, visitor: device }))
        .where('userId', 'is', null)
        .executeTakeFirst();
    return !madeAsGuest;
}

/** Counts a copy once for each person, item and UTC day, within the day's allowances. */
export async function countCopy(db, shelf, { itemId, visitor, copiedAt }, now) {
    const row = await requirePublished(db, shelf, itemId);
    const copy = { itemId: row.id, day: utcDay(believedTime(copiedAt, now)) };
    const uncounted = { counted: false, copyCount: row.copyCount };

    const outcome = await keepIfCounted(db, async (trx) => {
        if (!(await recordCopy(trx, copy, visitor))) return uncounted;
        // Otherwise a week of made-up dates would count seven times at once.
        const isLate = copy.day !== utcDay(now);
        if (isLate && !(await spend(trx, [visitor.name, 'late', row.id], 1, now))) return null;
        if (!(await isWithinAllowance(trx, visitor, ['copy', row.id], now))) return null;

        const { copyCount } = await trx
            .updateTable(shelf.table)
            .set((eb) => ({ copyCount: eb('copyCount', '+', 1), lastCopiedAt: now.toISOString() }))
            .where('id', '=', row.id)
            .returning('copyCount')
            .executeTakeFirst();
        return { counted: true, copyCount };
    });
    return outcome ?? uncounted;
}

export const forgetOldCopies = (db, now) =>
    db
        .deleteFrom('copies')
        .where('day', '<', utcDay(isoAfter(now, -LATE_MS)))
        .execute();
