import { randomUUID } from 'node:crypto';

import { TABLE_NAMES, bundledTables, overlayTables } from '../../core/tables/index.js';
import { readRow } from '../../core/tables/readRow.js';
import { insertIfNew } from '../db/helpers.js';
import { HttpProblem } from '../http/HttpProblem.js';

const toRow = ({ id, tableName, key, value, version }) => ({
    id,
    table: tableName,
    key,
    value: JSON.parse(value),
    version,
});

const editsOf = (db, table) =>
    db.selectFrom('tableRows').selectAll().where('tableName', '=', table);
const findEdit = (db, table, key) => editsOf(db, table).where('key', '=', key).executeTakeFirst();

// Every publish or retire adds one to a row's version, and so to its table's.
const versionOf = (edits) => edits.reduce((sum, { version }) => sum + version, 0);

/** The game's tables as they stand: the bundled rows under the curators' published ones. */
export async function loadTables(db) {
    const rows = await db
        .selectFrom('tableRows')
        .selectAll()
        .where('state', '=', 'published')
        .execute();
    return overlayTables(rows.map(toRow));
}

export async function listVersions(db) {
    const edits = await db.selectFrom('tableRows').select(['tableName', 'version']).execute();
    const items = TABLE_NAMES.map((name) => ({
        name,
        version: versionOf(edits.filter(({ tableName }) => tableName === name)),
    }));
    return { items, next: null };
}

/** A table's rows. A bundled row has no id and version 0. */
export async function readTable(db, table, { edited }) {
    const edits = await editsOf(db, table).execute();
    const bundled = edited ? [] : Object.entries(bundledTables[table]);
    const rows = new Map(
        bundled.map(([key, value]) => [key, { id: null, table, key, value, version: 0 }]),
    );
    for (const edit of edits) if (edit.state === 'published') rows.set(edit.key, toRow(edit));
    return { name: table, version: versionOf(edits), items: [...rows.values()], next: null };
}

async function updateEdit(db, edit, seenVersion, changes) {
    const row = await db
        .updateTable('tableRows')
        .set({ ...changes, version: edit.version + 1 })
        .where('id', '=', edit.id)
        .where('version', '=', seenVersion ?? edit.version)
        .returningAll()
        .executeTakeFirst();
    if (!row) throw new HttpProblem(409, 'staleEdit');
    return toRow(row);
}

export async function publishRow(db, { name: table, key }, { value: typed, version }) {
    const { value } = readRow(table, typed, { key, tables: await loadTables(db) });
    const changes = { value: JSON.stringify(value), state: 'published' };

    const edit = await findEdit(db, table, key);
    if (edit) {
        // A retired row shows as the bundled one, whose version is 0.
        const seenVersion = edit.state === 'retired' && version === 0 ? edit.version : version;
        // The same save again, after its answer was lost.
        const isRepeat =
            edit.state === 'published' && edit.value === changes.value && version < edit.version;
        return isRepeat ? toRow(edit) : updateEdit(db, edit, seenVersion, changes);
    }

    const row = { id: randomUUID(), tableName: table, key, version: 1, ...changes };
    if (!(await insertIfNew(db, 'tableRows', row))) throw new HttpProblem(409, 'staleEdit');
    return toRow(row);
}

/** Takes a curator's row away, which brings back the bundled one if there is one. */
export async function retireRow(db, { name: table, key }, { version }) {
    const edit = await findEdit(db, table, key);
    if (edit?.state !== 'published') throw new HttpProblem(404, 'rowNotEdited');
    await updateEdit(db, edit, version, { state: 'retired' });
}
