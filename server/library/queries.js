// Reading a shelf: the layouts or the armies. `routes.js` says what a shelf declares.
import { sql } from 'kysely';

import { searchWords } from '../../core/text.js';
import { fetchPage } from '../db/keyset.js';

const ORDERS = {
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

function selectMatching(db, shelf, search) {
    let query = db.selectFrom(shelf.table);
    for (const name of ['state', ...Object.keys(shelf.filters)]) {
        if (search[name] !== undefined) query = query.where(name, '=', search[name]);
    }
    for (const word of searchWords(search.q ?? '')) query = query.where(containing(word));
    return query;
}

export async function listPublished(db, shelf, search) {
    const query = selectMatching(db, shelf, { ...search, state: 'published' }).selectAll();
    const { rows, next } = await fetchPage(query, ORDERS[search.sort], search);
    return { items: rows.map((row) => toItem(shelf, row)), next };
}

export async function listForCurator(db, shelf, search) {
    const query = selectMatching(db, shelf, search).selectAll();
    const { rows, next } = await fetchPage(query, ORDERS.edited, search);
    return { items: rows.map((row) => toCuratorItem(shelf, row)), next };
}

/** How many published items each combination of the shelf's filters holds. */
export async function countPublished(db, shelf) {
    const filters = Object.keys(shelf.filters);
    const items = await selectMatching(db, shelf, { state: 'published' })
        .select([...filters, (eb) => eb.fn.countAll().as('count')])
        .groupBy(filters)
        .execute();
    return { items, next: null };
}

export const findRow = (db, shelf, id) =>
    db.selectFrom(shelf.table).selectAll().where('id', '=', id).executeTakeFirst();

export async function findPublished(db, shelf, ids) {
    if (ids.length === 0) return [];
    const rows = await db.selectFrom(shelf.table).selectAll().where('id', 'in', ids).execute();
    return rows.filter(({ state }) => state === 'published').map((row) => toItem(shelf, row));
}
