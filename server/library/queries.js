// Reading a shelf: the layouts or the armies. `routes.js` says what a shelf declares.
import { sql } from 'kysely';

import { searchWords } from '../../core/text.js';
import { fetchPage } from '../db/keyset.js';

export const ORDERS = {
    newest: { publishedAt: String, id: String },
    copies: { copyCount: Number, publishedAt: String, id: String },
    edited: { updatedAt: String, id: String },
};

/** What players see of a row. */
export const toItem = (shelf, row) => ({
    id: row.id,
    level: row.level,
    ...shelf.describe(row),
    gameLink: row.gameLink,
    copyCount: row.copyCount,
    state: row.state,
    publishedAt: row.publishedAt,
    version: row.version,
});

/** What curators see of it. */
export const toCuratorItem = (shelf, row) => ({
    ...toItem(shelf, row),
    ...shelf.describeForCurator?.(row),
    updatedAt: row.updatedAt,
    lastCopiedAt: row.lastCopiedAt,
});

const containing = (word) =>
    sql`${sql.ref('searchText')} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

const whereGiven = (query, names, values) =>
    names
        .filter((name) => values[name] !== undefined)
        .reduce((narrowed, name) => narrowed.where(name, '=', values[name]), query);

const selectMatching = (db, shelf, search) =>
    searchWords(search.q ?? '').reduce(
        (query, word) => query.where(containing(word)),
        whereGiven(db.selectFrom(shelf.table), ['state', ...Object.keys(shelf.filters)], search),
    );

export const selectPublished = (db, shelf, search) =>
    selectMatching(db, shelf, { ...search, state: 'published' });

/**
 * The published among `ids`, a list or a query. The state is hidden from the planner, or SQLite
 * would read all that is published by its index instead of finding these by key.
 */
export const publishedAmong = (ids) => (eb) =>
    eb.and([eb('id', 'in', ids), sql`state || '' = 'published'`]);

const selectByIds = (db, shelf, ids) => db.selectFrom(shelf.table).where(publishedAmong(ids));

/** `ids` are those of all that match the search, if they are known. */
export async function listPublished(db, shelf, search, ids) {
    if (ids?.length === 0) return { items: [], next: null };
    const query = ids ? selectByIds(db, shelf, ids) : selectPublished(db, shelf, search);
    const { rows, next } = await fetchPage(query.selectAll(), ORDERS[search.sort], search);
    return { items: rows.map((row) => toItem(shelf, row)), next };
}

export async function listForCurator(db, shelf, search) {
    const query = selectMatching(db, shelf, search).selectAll();
    const { rows, next } = await fetchPage(query, ORDERS.edited, search);
    return { items: rows.map((row) => toCuratorItem(shelf, row)), next };
}

/** How many published items each combination of the shelf's filters holds, if it holds any. */
export function selectTallies(db, shelf, search = {}) {
    const filters = Object.keys(shelf.filters);
    return whereGiven(db.selectFrom(`${shelf.table}Tallies`), filters, search)
        .select([...filters, 'count'])
        .where('count', '>', 0)
        .orderBy(sql.join(filters.map(sql.ref)));
}

export const countPublished = async (db, shelf) => ({
    items: await selectTallies(db, shelf).execute(),
    next: null,
});

export const findRow = (db, shelf, id) =>
    db.selectFrom(shelf.table).selectAll().where('id', '=', id).executeTakeFirst();

export async function findPublished(db, shelf, ids) {
    if (ids.length === 0) return [];
    const rows = await selectByIds(db, shelf, ids).selectAll().execute();
    return rows.map((row) => toItem(shelf, row));
}
