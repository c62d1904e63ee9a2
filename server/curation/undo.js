// Undo for what a curator does to a selection. It is offered for seconds, so memory will do.
import { randomUUID } from 'node:crypto';
import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../../core/time.js';
import { inBatches } from '../db/helpers.js';
import { HttpProblem } from '../http/HttpProblem.js';

export const UNDO_MINUTES = 10;
const ROWS_KEPT = 200_000;

/** The reports of these layouts, read before they are ended. */
export const readReports = (db, ids) =>
    db.selectFrom('linkReports').selectAll().where('layoutId', 'in', ids).execute();

async function restoreReports(db, reports) {
    for (const batch of inBatches(reports)) {
        const userIds = batch.map(({ userId }) => userId ?? '');
        const users = await db
            .selectFrom('users')
            .select('id')
            .where('id', 'in', userIds)
            .execute();
        const remaining = new Set(users.map(({ id }) => id));
        const kept = batch.filter(({ userId }) => !userId || remaining.has(userId));
        if (kept.length === 0) continue;
        await db
            .insertInto('linkReports')
            .values(kept)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
}

/** Rows that held the same values go back in one statement. */
function groupByValues(rows) {
    const groups = new Map();
    for (const { id, ...values } of rows) {
        const key = JSON.stringify(values);
        if (!groups.has(key)) groups.set(key, { values, ids: [] });
        groups.get(key).ids.push(id);
    }
    return groups.values();
}

async function restore(db, { table, before, written, reports, isEdit }, time) {
    const restored = new Set();
    for (const { values, ids } of groupByValues(before)) {
        const rows = await db
            .updateTable(table)
            .set((eb) => ({
                ...values,
                ...(isEdit && { updatedAt: time, version: eb('version', '+', 1) }),
            }))
            .where('id', 'in', ids)
            // What someone has changed since is theirs, and stays.
            .where((eb) => eb.and(written))
            .returning('id')
            .execute();
        for (const { id } of rows) restored.add(id);
    }
    await restoreReports(
        db,
        reports.filter(({ layoutId }) => restored.has(layoutId)),
    );
    return restored.size;
}

/**
 * A change is `{table, before, written, reports, isEdit}`: its rows' ids and earlier values, the
 * values that it wrote, the reports that it ended, and whether it raised the rows' versions.
 */
export function createUndoLog(db) {
    const changes = new LRUCache({
        maxSize: ROWS_KEPT,
        sizeCalculation: ({ before, reports }) => 1 + before.length + reports.length,
        ttl: UNDO_MINUTES * MINUTE_MS,
        ttlAutopurge: true,
    });
    return {
        /** Gives the id that undoes the change. */
        keep(change) {
            const id = randomUUID();
            changes.set(id, change);
            return id;
        },
        /** Gives how many rows went back. A second time, none do. */
        async undo(id, time) {
            const change = changes.get(id);
            if (!change) throw new HttpProblem(404, 'undoExpired');
            return db.transaction().execute((trx) => restore(trx, change, time));
        },
    };
}
