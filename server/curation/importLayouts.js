import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { sql } from 'kysely';

import { RuleError, attempt } from '../../core/RuleError.js';
import { plainName } from '../../core/import/columns.js';
import { readImport } from '../../core/import/readImport.js';
import { isoAfter } from '../../core/time.js';
import { writeInBulk } from '../db/bulk.js';
import { inBatches } from '../db/helpers.js';
import { layoutShelf } from '../layouts/shelf.js';
import { newRow } from '../library/editing.js';
import { loadTables } from '../tables/queries.js';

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
        return { ...entry, title: fields.title, columns, repeatOf };
    });
}

/** The library's layouts that have these rows' links, by link. */
async function findHolders(db, rows) {
    const holders = new Map();
    const linkIds = rows.map(({ linkId }) => linkId);
    for (const batch of inBatches(linkIds, LINKS_PER_LOOKUP)) {
        const found = await db
            .selectFrom('layouts')
            .select(['linkId', 'id', 'title', 'state'])
            .where('linkId', 'in', batch)
            .execute();
        for (const { linkId, ...holder } of found) holders.set(linkId, holder);
    }
    return holders;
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

function toLine({ row, title, error, columns, repeatOf, hiddenState }, holders) {
    const because = (outcome, { code, message, details }) => ({
        row,
        outcome,
        title,
        reason: { code, message, details },
    });
    if (error) return because('refused', error);
    const holder = holders.get(columns.linkId);
    if (holder) return because('duplicate', new RuleError('layoutDuplicate', holder));
    if (repeatOf) return because('duplicate', new RuleError('importRepeat', { row: repeatOf }));
    const { village, level } = columns;
    return { row, outcome: 'added', title, village, level, hiddenState };
}

/** Each category that the file names, with ours for it and its count of rows, largest first. */
function mapCategories(entries) {
    const mapping = new Map();
    for (const { theirCategory: name, isCategoryChosen: isChosen, fields } of entries) {
        const key = plainName(name);
        if (!mapping.has(key))
            mapping.set(key, { name, category: fields.category, isChosen, count: 0 });
        mapping.get(key).count += 1;
    }
    return [...mapping.values()].sort((a, b) => b.count - a.count);
}

/** Imports a file's layouts and reports on every row. With `preview` it only reports. */
export async function importLayouts(db, bytes, { category, state, preview }, now) {
    const tables = await loadTables(db);
    const entries = prepare(readImport(legacyHookDecode(bytes), { category }, tables), tables);
    const candidates = entries.filter(({ columns, repeatOf }) => columns && !repeatOf);
    // A millisecond apart, so that "newest" keeps the order of the file.
    const rows = candidates.map(({ columns, hiddenState }, index) =>
        newRow(columns, hiddenState ?? state, isoAfter(now, -index)),
    );

    if (!preview && rows.length > 0) await insertAtOnce(db, rows);

    // Asked afterwards, so that a link that someone else added meanwhile is reported as theirs.
    const holders = await findHolders(db, rows);
    for (const { id, linkId } of rows) {
        if (holders.get(linkId)?.id === id) holders.delete(linkId);
    }

    const lines = entries.map((entry) => toLine(entry, holders));
    const countOf = (outcome) => lines.filter((line) => line.outcome === outcome).length;
    const added = entries.filter((_, index) => lines[index].outcome === 'added');
    return {
        added: added.length,
        duplicate: countOf('duplicate'),
        refused: countOf('refused'),
        titlesSupplied: added.filter(({ isTitleSupplied }) => isTitleSupplied).length,
        categories: mapCategories(added),
        rows: lines,
    };
}
