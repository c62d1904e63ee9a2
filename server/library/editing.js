// Writing to a shelf.
import { randomUUID } from 'node:crypto';

import { isUniqueViolation } from '../db/helpers.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { loadTables } from '../tables/queries.js';
import { findRow, itemNotFound } from './queries.js';

/** A whole new row around a shelf's own `columns`. Its `origin` is curator, import or starter. */
export const newRow = (columns, state, time, origin = 'curator') => ({
    id: randomUUID(),
    ...columns,
    state,
    origin,
    publishedAt: state === 'published' ? time : null,
    updatedAt: time,
});

async function checkedColumns(db, shelf, fields, now) {
    const columns = shelf.toColumns(fields, await loadTables(db));
    await shelf.checkColumns?.(db, columns, now);
    return columns;
}

/** Inserts a row, or gives nothing if its id or its link is taken. `db` may be a transaction. */
const insertIfFree = (db, shelf, row) =>
    db
        .insertInto(shelf.table)
        .values(row)
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();

/**
 * Adds an item. Sent again under the same `newId`, as after a lost answer, it adds no twin: the item
 * takes what was sent last, unless someone has edited it since.
 */
export async function createItem(db, shelf, { newId, state = 'draft', ...fields }, now) {
    const columns = await checkedColumns(db, shelf, fields, now);
    const row = newRow(columns, state, now.toISOString());
    if (newId) row.id = newId.toLowerCase();
    const created = await insertIfFree(db, shelf, row);
    if (created) return created;

    const earlier = await findRow(db, shelf, row.id);
    if (!earlier) throw await shelf.explainDuplicate(db, columns);
    const sent = Object.entries({ ...columns, state });
    if (sent.every(([name, value]) => earlier[name] === value)) return earlier;
    return saveOver(db, shelf, earlier, { columns, state, version: 1 }, now);
}

async function saveOver(db, shelf, row, { columns, state, version }, now) {
    const time = now.toISOString();
    async function save(trx) {
        const changed = await trx
            .updateTable(shelf.table)
            .set({
                ...columns,
                state,
                publishedAt: row.publishedAt ?? (state === 'published' ? time : null),
                updatedAt: time,
                version: row.version + 1,
            })
            .where('id', '=', row.id)
            .where('version', '=', version ?? row.version)
            .returningAll()
            .executeTakeFirst();
        if (!changed) throw new HttpProblem(409, 'staleEdit');
        return (await shelf.afterChange?.(trx, row, changed)) ?? changed;
    }
    try {
        return await (db.isTransaction ? save(db) : db.transaction().execute(save));
    } catch (error) {
        throw isUniqueViolation(error) ? await shelf.explainDuplicate(db, columns) : error;
    }
}

/** Applies `changes`, unless the item was edited since the `version` that the curator saw. */
export async function changeItem(db, shelf, id, { version, state, ...changes }, now) {
    const row = await findRow(db, shelf, id);
    if (!row) throw itemNotFound();

    // An item that newer tables have made invalid must still be possible to take down.
    const onlyWithdraws = state !== 'published' && Object.keys(changes).length === 0;
    const columns = onlyWithdraws
        ? {}
        : await checkedColumns(db, shelf, { ...shelf.toFields(row), ...changes }, now);
    return saveOver(db, shelf, row, { columns, state, version }, now);
}
