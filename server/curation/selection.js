// What a curator does to many items at once. Each change is given in the form that `undo.js` keeps.
import { attempt } from '../../core/RuleError.js';
import { fetchPage } from '../db/keyset.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { endReports, markChecked } from '../layouts/linkChecks.js';
import { loadTables } from '../tables/queries.js';
import { readReports } from './undo.js';

export const IDS_PER_PAGE = 20_000;

/** The ids of all that a list's query matches, for Select all. */
export async function listIds(query, cursor) {
    const page = { cursor, limit: IDS_PER_PAGE };
    const { rows, next } = await fetchPage(query.select('id'), { id: String }, page);
    return { items: rows.map(({ id }) => id), next };
}

/** Newer tables can make a draft unfit, such as an army that no longer fits its camps. */
async function keepPublishable(db, shelf, rows) {
    const tables = await loadTables(db);
    return rows.filter((row) => !attempt(() => shelf.toColumns(shelf.toFields(row), tables)).error);
}

/** Publishes or retires those of `ids` that are in another state, or only those in state `from`. */
export async function changeStates(db, shelf, { ids, state, from, version }, time) {
    const { table } = shelf;
    const found = await db.selectFrom(table).selectAll().where('id', 'in', ids).execute();
    const due = found.filter((row) => (from ? row.state === from : row.state !== state));
    if (version !== undefined && due.some((row) => row.version !== version)) {
        throw new HttpProblem(409, 'staleEdit');
    }
    const isPublishing = state === 'published';
    const rows = isPublishing ? await keepPublishable(db, shelf, due) : due;

    const written = { state, updatedAt: time };
    const before = rows.map(({ id, state, publishedAt }) => ({
        id,
        state,
        ...(isPublishing && !publishedAt && { publishedAt }),
    }));
    const change = { table, before, written, reports: [], isEdit: true };
    const refused = due.length - rows.length;
    if (rows.length === 0) return { change, refused };

    const changedIds = rows.map(({ id }) => id);
    await db.transaction().execute(async (trx) => {
        await trx
            .updateTable(table)
            .set((eb) => ({
                ...written,
                version: eb('version', '+', 1),
                ...(isPublishing && { publishedAt: eb.fn.coalesce('publishedAt', eb.val(time)) }),
            }))
            .where('id', 'in', changedIds)
            .execute();
        if (isPublishing || table !== 'layouts') return;
        change.reports = await readReports(trx, changedIds);
        await endReports(trx, changedIds);
    });
    return { change, refused };
}

export async function checkLayouts(db, ids, time) {
    const before = await db
        .selectFrom('layouts')
        .select(['id', 'checkedAt', 'lastOpenedAt'])
        .where('id', 'in', ids)
        .execute();
    const reports = await readReports(db, ids);
    await markChecked(db, ids, time);
    return { table: 'layouts', before, written: { checkedAt: time, lastOpenedAt: time }, reports };
}
