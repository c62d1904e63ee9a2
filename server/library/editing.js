// Writing to a shelf.
import { randomUUID } from 'node:crypto';

import { isoAfter } from '../../core/time.js';
import { inBatches, insertIfNew, isUniqueViolation } from '../db/helpers.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { loadTables } from '../tables/queries.js';
import { findRow } from './queries.js';

/** A whole new row around a shelf's own `columns`. */
export const newRow = (columns, state, time) => ({
    id: randomUUID(),
    ...columns,
    state,
    publishedAt: state === 'published' ? time : null,
    updatedAt: time,
});

async function writeColumns(db, shelf, fields, write) {
    const columns = shelf.toColumns(fields, await loadTables(db));
    await shelf.checkColumns?.(db, columns);
    try {
        return await write(columns);
    } catch (error) {
        throw isUniqueViolation(error) ? await shelf.explainDuplicate(db, columns) : error;
    }
}

export const createItem = (db, shelf, { state = 'draft', ...fields }, now) =>
    writeColumns(db, shelf, fields, (columns) =>
        db
            .insertInto(shelf.table)
            .values(newRow(columns, state, now.toISOString()))
            .returningAll()
            .executeTakeFirst(),
    );

/** Applies `changes`, unless the item was edited since the `version` that the curator saw. */
export async function changeItem(db, shelf, id, { version, state, ...changes }, now) {
    const row = await findRow(db, shelf, id);
    if (!row) throw new HttpProblem(404, 'itemNotFound');

    const time = now.toISOString();
    const update = (columns) =>
        db
            .updateTable(shelf.table)
            .set({
                ...columns,
                state,
                publishedAt: row.publishedAt ?? (state === 'published' ? time : null),
                updatedAt: time,
                version: row.version + 1,
            })
            .where('id', '=', id)
            .where('version', '=', version ?? row.version)
            .returningAll()
            .executeTakeFirst();

    // An item that newer tables have made invalid must still be possible to take down.
    const onlyWithdraws = state !== 'published' && Object.keys(changes).length === 0;
    const changed = await (onlyWithdraws
        ? update({})
        : writeColumns(db, shelf, { ...shelf.toFields(row), ...changes }, update));
    if (!changed) throw new HttpProblem(409, 'staleEdit');

    await shelf.afterChange?.(db, row, changed);
    return changed;
}

/** Publishes a shelf's starters, once in a database's life, so a retired one never comes back. */
export const seedShelf = (db, shelf, now) =>
    db.transaction().execute(async (trx) => {
        if (!(await insertIfNew(trx, 'seeds', { name: shelf.table }))) return;

        const rows = (await shelf.starters()).map((fields, index) =>
            // A millisecond apart, so that "newest" keeps the order of the file.
            newRow(shelf.toColumns(fields), 'published', isoAfter(now, -index)),
        );
        for (const batch of inBatches(rows)) {
            await trx
                .insertInto(shelf.table)
                .values(batch)
                .onConflict((conflict) => conflict.doNothing())
                .execute();
        }
    });
