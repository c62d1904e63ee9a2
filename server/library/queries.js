// Reading a shelf: the layouts or the armies. `shelfRoutes.js` says what a shelf declares.
import { sql } from 'kysely';

import { readItemId } from '../../core/library/itemId.js';
import { searchWords } from '../../core/text.js';
import { fetchPage } from '../db/keyset.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { toCuratorItem, toItem } from './items.js';

export const ORDERS = {
    newest: { publishedAt: String, id: String },
    copies: { copyCount: Number, publishedAt: String, id: String },
    edited: { updatedAt: String, id: String },
};

/** A search as terms. A row matches if its `searchText` holds one of the texts of every term. */
export const termsOf = (shelf, q = '') =>
    shelf.searchTerms?.(q) ?? searchWords(q).map((word) => [word]);

const containing = (text) =>
    sql`${sql.ref('searchText')} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

const whereGiven = (query, names, values) =>
    names
        .filter((name) => values[name] !== undefined)
        .reduce((narrowed, name) => narrowed.where(name, '=', values[name]), query);

const narrow = (shelf, query, search, now) => shelf.narrow?.(query, search, now) ?? query;

/** The rows that a list's query string asks for, in no order. */
export function selectMatching(db, shelf, search, now) {
    const columns = ['state', ...Object.keys(shelf.filters)];
    let query = whereGiven(db.selectFrom(shelf.table), columns, search);
    for (const texts of termsOf(shelf, search.q)) {
        query = query.where((eb) => eb.or(texts.map(containing)));
    }
    return narrow(shelf, query, search, now);
}

export const selectPublished = (db, shelf, search, now) =>
    selectMatching(db, shelf, { ...search, state: 'published' }, now);

/**
 * The published among `ids`, a list or a query. The state is hidden from the planner, or SQLite
 * would read all that is published by its index instead of finding these by key.
 */
export const publishedAmong = (ids) => (eb) =>
    eb.and([eb('id', 'in', ids), sql`state || '' = 'published'`]);

const selectByIds = (db, shelf, ids) => db.selectFrom(shelf.table).where(publishedAmong(ids));

/** `ids` are those of all that match the search's words, if they are known. */
export async function listPublished(db, shelf, search, now, ids) {
    if (ids?.length === 0) return { items: [], next: null };
    const query = ids
        ? narrow(shelf, selectByIds(db, shelf, ids), search, now)
        : selectPublished(db, shelf, search, now);
    const order = (shelf.orders ?? ORDERS)[search.sort];
    const { rows, next } = await fetchPage(query.selectAll(), order, search);
    return { items: rows.map((row) => toItem(shelf, row)), next };
}

export async function listForCurator(db, shelf, search, now) {
    const query = selectMatching(db, shelf, search, now).selectAll();
    const { rows, next } = await fetchPage(query, ORDERS.edited, search);
    return { items: rows.map((row) => toCuratorItem(shelf, row)), next };
}

/**
 * How many published items each combination of the shelf's filters holds, if it holds any, and a
 * `revision` that rises whenever they or their texts change.
 */
export function selectTallies(db, shelf, search = {}) {
    const filters = Object.keys(shelf.filters);
    return whereGiven(db.selectFrom(`${shelf.table}Tallies`), filters, search)
        .select(filters)
        .select(({ fn }) => [fn.sum('count').as('count'), fn.sum('revision').as('revision')])
        .groupBy(filters)
        .having(({ fn }) => fn.sum('count'), '>', 0)
        .orderBy(sql.join(filters.map(sql.ref)));
}

export const countPublished = async (db, shelf, now) => ({
    items: await (shelf.count?.(db, now) ?? selectTallies(db, shelf).execute()),
    next: null,
});

export const findRow = (db, shelf, id) =>
    db.selectFrom(shelf.table).selectAll().where('id', '=', readItemId(id)).executeTakeFirst();

/** A draft that players have never seen is answered as if it were not there. */
export const itemNotFound = (row) =>
    new HttpProblem(404, 'itemNotFound', { reason: row?.publishedAt ? 'retired' : 'unknown' });

export async function requirePublished(db, shelf, id) {
    const row = await findRow(db, shelf, id);
    if (row?.state !== 'published') throw itemNotFound(row);
    return row;
}

export async function findPublished(db, shelf, ids) {
    if (ids.length === 0) return [];
    const rows = await selectByIds(db, shelf, ids).selectAll().execute();
    return rows.map((row) => toItem(shelf, row));
}

/** Of the items that a device holds, as `{id, version}`: those edited since, and those now gone. */
export async function checkHeld(db, shelf, held) {
    const ids = held.map(({ id }) => id);
    const rows = await selectByIds(db, shelf, ids).select(['id', 'version']).execute();
    const versions = new Map(rows.map(({ id, version }) => [id, version]));
    const changedIds = held
        .filter(({ id, version }) => versions.has(id) && versions.get(id) !== version)
        .map(({ id }) => id);
    return {
        changed: await findPublished(db, shelf, changedIds),
        gone: ids.filter((id) => !versions.has(id)),
    };
}
