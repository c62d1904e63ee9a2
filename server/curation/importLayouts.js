import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { sql } from 'kysely';

import { RuleError, attempt } from '../../core/RuleError.js';
import { readImport } from '../../core/import/readImport.js';
import { isoAfter, utcDay } from '../../core/time.js';
import { writeInBulk } from '../db/bulk.js';
import { inBatches } from '../db/helpers.js';
import { findReplaced } from '../layouts/links.js';
import { layoutShelf } from '../layouts/shelf.js';
import { newRow } from '../library/editing.js';
import { loadTables } from '../tables/queries.js';
import { reportOn } from './importReport.js';

const LINKS_PER_LOOKUP = 2000;

/** Gives each readable row its `columns`, and marks those whose link an earlier row has. */
function prepare(entries, tables) {
    const rowOfLink = new Map();
    return entries.map((entry) => {
        if (entry.error) return entry;
        const { row, fields } = entry;
        const { value: columns, error } = attempt(() => layoutShelf.toColumns(fields, tables));
        if (error) return { row, title: fields.title, error };

        const repeatOf = rowOfLink.get(columns.linkId);
        if (!repeatOf) rowOfLink.set(columns.linkId, row);
        // In place, since a large file's rows would otherwise be held twice.
        return Object.assign(entry, { title: fields.title, fields: null, columns, repeatOf });
    });
}

const findHolders = (db, linkIds) =>
    db
        .selectFrom('layouts')
        .select(['linkId', 'id', 'title', 'state'])
        .where('linkId', 'in', linkIds)
        .execute();

async function findInBatches(db, find, linkIds) {
    const found = [];
    for (const batch of inBatches(linkIds, LINKS_PER_LOOKUP))
        found.push(...(await find(db, batch)));
    return found;
}

/**
 * Adds all of the rows whose link is still free, or none. They are gathered in a temporary table
 * and moved by one statement, which holds SQLite's write lock far more briefly than a transaction.
 */
const insertAtOnce = (db, rows) =>
    db.connection().execute(async (own) => {
        // Imports in one process can share SQLite's connection, and so its temporary tables.
        const incoming = `incoming_${rows[0].id}`;
        const names = Object.keys(rows[0]);
        const shape = own.selectFrom('layouts').select(names).limit(sql.lit(0));
        await own.schema.createTable(incoming).temporary().as(shape).execute();
        try {
            for (const batch of inBatches(rows)) {
                await own.insertInto(incoming).values(batch).execute();
            }
            // In link order, so that two imports on PostgreSQL cannot wait for each other's rows.
            const move = own
                .insertInto('layouts')
                .columns(names)
                .expression(own.selectFrom(incoming).select(names).orderBy('linkId'))
                .onConflict((conflict) => conflict.column('linkId').doNothing());
            await writeInBulk(own, move);
        } finally {
            await own.schema.dropTable(incoming).execute();
        }
    });

/** Gives their dates to layouts that were imported before the order of the dates was known. */
async function fillInDates(db, rows) {
    for (const { linkId, listedOn } of rows.filter((row) => row.listedOn)) {
        await db
            .updateTable('layouts')
            .set((eb) => ({ listedOn, version: eb('version', '+', 1) }))
            .where((eb) => eb.and({ linkId, origin: 'import' }))
            .where('listedOn', 'is', null)
            .execute();
    }
}

/** Imports a file's layouts and reports on every link. With `preview` it only reports. */
export async function importLayouts(db, bytes, { state, preview, ...reading }, now) {
    const tables = await loadTables(db);
    const read = readImport(legacyHookDecode(bytes), { ...reading, today: utcDay(now) }, tables);
    const entries = prepare(read, tables);
    const candidates = entries.filter(({ columns, repeatOf }) => columns && !repeatOf);
    const linkIds = candidates.map(({ columns }) => columns.linkId);

    // A link that a curator has replaced is dead, however often the old sheet is imported.
    const taken = new Map();
    for (const { linkId, ...layout } of await findInBatches(db, findReplaced, linkIds)) {
        taken.set(linkId, new RuleError('importLinkReplaced', layout));
    }
    // A millisecond apart, so that "newest" keeps the order of the file.
    const rows = candidates
        .filter(({ columns }) => !taken.has(columns.linkId))
        .map(({ columns, hiddenState }, index) =>
            newRow(columns, hiddenState ?? state, isoAfter(now, -index), 'import'),
        );
    if (!preview && rows.length > 0) await insertAtOnce(db, rows);

    // Asked afterwards, so that a link that someone else added meanwhile is reported as theirs.
    const ownIds = new Set(rows.map(({ id }) => id));
    for (const { linkId, ...layout } of await findInBatches(db, findHolders, linkIds)) {
        if (!ownIds.has(layout.id)) taken.set(linkId, new RuleError('layoutDuplicate', layout));
    }
    if (!preview && reading.dates)
        await fillInDates(
            db,
            rows.filter(({ linkId }) => taken.has(linkId)),
        );
    return reportOn(entries, taken);
}
