import { DAY_MS, isoAfter, utcDay } from '../../core/time.js';
import { insertIfNew } from '../db/helpers.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { findRow } from './queries.js';

// A copy made offline counts for its own day if it arrives within this time.
const LATE_COPY_MS = 7 * DAY_MS;

/** Who is asking: the account, or for a guest the random id that the app made at install. */
export function visitorOf({ user, headers }) {
    if (user) return { visitor: user.id, userId: user.id };
    if (!headers['x-install-id']) throw new HttpProblem(400, 'installIdMissing');
    return { visitor: `guest:${headers['x-install-id']}`, userId: null };
}

function dayOfCopy(copiedAt, now) {
    const age = now - new Date(copiedAt);
    return utcDay(age >= 0 && age <= LATE_COPY_MS ? copiedAt : now);
}

/** Counts a copy once for each visitor, item and UTC day. */
export async function countCopy(db, shelf, { itemId, visitor, copiedAt }, now) {
    const row = await findRow(db, shelf, itemId);
    if (row?.state !== 'published') throw new HttpProblem(404, 'itemNotFound');

    return db.transaction().execute(async (trx) => {
        const copy = { ...visitor, itemId, day: dayOfCopy(copiedAt, now) };
        if (!(await insertIfNew(trx, 'copies', copy))) {
            return { counted: false, copyCount: row.copyCount };
        }
        const { copyCount } = await trx
            .updateTable(shelf.table)
            .set((eb) => ({ copyCount: eb('copyCount', '+', 1), lastCopiedAt: now.toISOString() }))
            .where('id', '=', itemId)
            .returning('copyCount')
            .executeTakeFirst();
        return { counted: true, copyCount };
    });
}

export const forgetOldCopies = (db, now) =>
    db
        .deleteFrom('copies')
        .where('day', '<', utcDay(isoAfter(now, -LATE_COPY_MS)))
        .execute();
