// Layouts gain a real date, a note and confirmations, and list with the pictured ones first.
import { SqliteAdapter, sql } from 'kysely';

import { addIndex, ownedBy, primary, required, startsAt } from '../columns.js';
import { createTallies, statementsFor } from './007-tallies.js';

// Seeds and imports stamped their rows a millisecond apart; no curator saves twice in this time.
const BATCH_GAP_MS = 100;
const IDS_PER_UPDATE = 2000;

const addColumn = (db, table, ...column) =>
    db.schema
        .alterTable(table)
        .addColumn(...column)
        .execute();

/** Until now, nothing recorded which rows had come in bulk, but their times show it. */
async function markBatches(db, table, origin) {
    const rows = await db.selectFrom(table).select(['id', 'publishedAt', 'updatedAt']).execute();
    const stamps = rows
        .map(({ id, publishedAt, updatedAt }) => ({ id, ms: Date.parse(publishedAt ?? updatedAt) }))
        .sort((a, b) => a.ms - b.ms);
    const isNear = (one, other) =>
        other && one.ms !== other.ms && Math.abs(one.ms - other.ms) <= BATCH_GAP_MS;
    const ids = stamps
        .filter((stamp, at) => isNear(stamp, stamps[at - 1]) || isNear(stamp, stamps[at + 1]))
        .map(({ id }) => id);

    for (let start = 0; start < ids.length; start += IDS_PER_UPDATE) {
        const some = ids.slice(start, start + IDS_PER_UPDATE);
        await db.updateTable(table).set({ origin }).where('id', 'in', some).execute();
    }
}

// The database works these out, so no writer can leave a layout out of order.
const SORT_KEYS = {
    isPictured: ['integer', `case when "pictureId" is null then 0 else 1 end`],
    datedAt: [
        'text',
        `coalesce("listedOn", case when origin = 'curator' then substr("publishedAt", 1, 10) end,
            '0000-00-00') || coalesce("publishedAt", '')`,
    ],
};
const ORDERS = {
    newest: ['isPictured', 'datedAt', 'id'],
    copies: ['isPictured', 'copyCount', 'datedAt', 'id'],
};
const OLD_ORDERS = ['publishedAt_id', 'copyCount_publishedAt_id'];

async function dropListIndexes(db) {
    const names = OLD_ORDERS.flatMap((order) => [
        `layouts_state_village_level_category_${order}`,
        `layouts_village_level_state_${order}_searchText`,
    ]);
    for (const name of ['layouts_state_publishedAt_id', ...names]) {
        await db.schema.dropIndex(name).execute();
    }
}

async function addListIndexes(db, isSqlite) {
    for (const [name, [type, expression]] of Object.entries(SORT_KEYS)) {
        const generated = `generated always as (${expression}) ${isSqlite ? 'virtual' : 'stored'}`;
        await sql.raw(`alter table layouts add column "${name}" ${type} ${generated}`).execute(db);
    }
    const index = (name, columns) =>
        db.schema.createIndex(`layouts_${name}`).on('layouts').columns(columns);
    const level = ['village', 'level', 'state'];

    for (const [name, order] of Object.entries(ORDERS)) {
        await index(`${name}_of_all`, ['state', ...order]).execute();
        await index(`${name}_of_category`, [...level, 'category', ...order, 'traits']).execute();
        // With these in the index, a filter or a search reads only the rows that match.
        const tested = ['traits', 'lastOpenedAt', 'searchText'];
        await index(`${name}_of_level`, [...level, ...order, ...tested]).execute();
    }
    await index('opened', [...level, 'category', 'traits', 'lastOpenedAt'])
        .where(sql.ref('lastOpenedAt'), 'is not', null)
        .execute();
    await index('edited_of_level', ['village', 'level', 'updatedAt', 'id']).execute();
}

/** The tallies are rebuilt with each set of traits counted apart, for the trait chips. */
async function tallyTraits(db, isSqlite) {
    for (const event of ['insert', 'update', 'delete']) {
        const name = `layouts_${event}_tally`;
        const drop = isSqlite ? `drop trigger ${name}` : `drop function ${name} cascade`;
        await sql.raw(drop).execute(db);
    }
    await db.schema.dropTable('layoutsTallies').execute();

    const filters = ['village', 'level', 'category', 'traits'];
    await createTallies(db, 'layouts', filters);
    for (const statement of statementsFor('layouts', filters, isSqlite)) {
        await sql.raw(statement).execute(db);
    }
}

export async function up(db) {
    const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;

    await dropListIndexes(db);
    for (const [table, origin] of Object.entries({ layouts: 'import', armies: 'starter' })) {
        await addColumn(db, table, 'origin', 'text', startsAt('curator'));
        await markBatches(db, table, origin);
    }
    await addColumn(db, 'layouts', 'note', 'text', startsAt(''));
    await addColumn(db, 'layouts', 'listedOn', 'text');
    await addColumn(db, 'layouts', 'lastOpenedAt', 'text');
    await addListIndexes(db, isSqlite);
    await tallyTraits(db, isSqlite);

    const retired = db.selectFrom('layouts').select('id').where('state', '=', 'retired');
    await db.deleteFrom('linkReports').where('layoutId', 'in', retired).execute();

    await db.schema
        .createTable('replacedLinks')
        .addColumn('linkId', 'text', primary)
        .addColumn('layoutId', 'text', ownedBy('layouts'))
        .execute();
    await addIndex(db, 'replacedLinks', ['layoutId']);

    await db.schema
        .createTable('allowances')
        .addColumn('day', 'text', required)
        .addColumn('key', 'text', required)
        .addColumn('used', 'integer', required)
        .addPrimaryKeyConstraint('allowances_key', ['day', 'key'])
        .execute();

    await db.schema
        .createTable('curatorInvitations')
        .addColumn('tokenHash', 'text', primary)
        .addColumn('expiresAt', 'text', required)
        .execute();
}
