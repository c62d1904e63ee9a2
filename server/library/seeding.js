// What a start does to a shelf, each step once in a database's life.
import { isoAfter } from '../../core/time.js';
import { inBatches, insertIfNew } from '../db/helpers.js';
import { loadTables } from '../tables/queries.js';
import { newRow } from './editing.js';

const once = (db, name, work) =>
    db.transaction().execute(async (trx) => {
        if (await insertIfNew(trx, 'seeds', { name })) await work(trx);
    });

async function addStarters(db, shelf, edition, now) {
    const starters = await shelf.starters();
    const rows = starters
        .filter((starter) => (starter.edition ?? 1) === edition)
        .map((fields, index) =>
            // A millisecond apart, so that "newest" keeps the order of the file.
            newRow(shelf.toColumns(fields), 'published', isoAfter(now, -index), 'starter'),
        );
    for (const batch of inBatches((await shelf.beforeSeeding?.(db, rows, starters)) ?? rows)) {
        await db
            .insertInto(shelf.table)
            .values(batch)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
}

async function rewriteSearchTexts(db, shelf) {
    const tables = await loadTables(db);
    for (const row of await db.selectFrom(shelf.table).selectAll().execute()) {
        const searchText = shelf.searchTextOf(row, tables);
        if (searchText === row.searchText) continue;
        await db.updateTable(shelf.table).set({ searchText }).where('id', '=', row.id).execute();
    }
}

/**
 * Brings older rows' search texts up to date, and publishes each edition of the starters that this
 * database has not had, so a retired or replaced one never comes back.
 */
export async function seedShelf(db, shelf, now) {
    if (shelf.searchEdition) {
        const name = `${shelf.table} search ${shelf.searchEdition}`;
        await once(db, name, (trx) => rewriteSearchTexts(trx, shelf));
    }
    for (let edition = 1; edition <= (shelf.starterEditions ?? 1); edition += 1) {
        const name = edition === 1 ? shelf.table : `${shelf.table} ${edition}`;
        await once(db, name, (trx) => addStarters(trx, shelf, edition, now));
    }
}
