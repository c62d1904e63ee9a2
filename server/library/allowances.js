// Anyone can make up install ids, so what guests add to a count is bounded by where they ask from.
import { hash } from 'node:crypto';

import { utcDay } from '../../core/time.js';

/** What the guests of one network may add in a UTC day: to each item's counts, and in reports. */
export const GUEST_ALLOWANCE = 20;

/**
 * Uses one of the `limit` that today allows for `what`, a list of words. Gives how many are now
 * used, or 0 if there was none left. Safe when requests race.
 */
export async function spend(db, what, limit, now) {
    const day = utcDay(now);
    // Hashed, so that the table does not list players' addresses.
    const key = hash('sha256', JSON.stringify([day, ...what]), 'base64url');
    const row = await db
        .insertInto('allowances')
        .values({ day, key, used: 1 })
        .onConflict((conflict) =>
            conflict
                .columns(['day', 'key'])
                .doUpdateSet((eb) => ({ used: eb('allowances.used', '+', 1) }))
                .where('allowances.used', '<', limit),
        )
        .returning('used')
        .executeTakeFirst();
    return row?.used ?? 0;
}

/** Whether a visitor may add to `what` today. An account always may. */
export const isWithinAllowance = async (db, { userId, network }, what, now) =>
    userId !== null || (await spend(db, [network, ...what], GUEST_ALLOWANCE, now)) > 0;

const UNDO = Symbol('undo');

/** Runs `work(trx)`, and keeps its writes only if it gives a result, so a flood stores nothing. */
export async function keepIfCounted(db, work) {
    try {
        return await db.transaction().execute(async (trx) => {
            const result = await work(trx);
            if (!result) throw UNDO;
            return result;
        });
    } catch (error) {
        if (error === UNDO) return null;
        throw error;
    }
}

export const forgetOldAllowances = (db, now) =>
    db.deleteFrom('allowances').where('day', '<', utcDay(now)).execute();
