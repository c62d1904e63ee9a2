import { sql } from 'kysely';

import { addIndex, primary, required, startsAt } from '../columns.js';

/** The columns that layouts and armies share, and the indexes behind their paged lists. */
export async function createShelfTable(db, table, addOwnColumns, filterSets) {
    const shared = db.schema
        .createTable(table)
        .addColumn('id', 'text', primary)
        .addColumn('gameLink', 'text', required)
        .addColumn('level', 'integer', required)
        .addColumn('searchText', 'text', required)
        .addColumn('copyCount', 'integer', startsAt(0))
        .addColumn('state', 'text', required)
        .addColumn('version', 'integer', startsAt(1))
        .addColumn('publishedAt', 'text')
        .addColumn('lastCopiedAt', 'text')
        .addColumn('updatedAt', 'text', required);
    await addOwnColumns(shared).execute();

    await addIndex(db, table, ['updatedAt', 'id']);
    for (const filters of [[], ...filterSets]) {
        await addIndex(db, table, ['state', ...filters, 'publishedAt', 'id']);
        await addIndex(db, table, ['state', ...filters, 'copyCount', 'publishedAt', 'id']);
    }
}

export async function up(db) {
    await db.schema
        .createTable('pictures')
        .addColumn('id', 'text', primary)
        .addColumn('createdAt', 'text', required)
        .addColumn('thumb', sql`bytea`, required)
        .addColumn('large', sql`bytea`, required)
        .execute();

    const addLayoutColumns = (table) =>
        table
            .addColumn('linkId', 'text', (column) => column.notNull().unique())
            .addColumn('village', 'text', required)
            .addColumn('hall', 'integer', required)
            .addColumn('category', 'text', required)
            .addColumn('title', 'text', required)
            .addColumn('traits', 'text', required)
            .addColumn('credit', 'text')
            .addColumn('pictureId', 'text', (column) => column.references('pictures.id'))
            .addColumn('pictureSource', 'text');
    await createShelfTable(db, 'layouts', addLayoutColumns, [['village', 'level', 'category']]);
    // With the text in the index, a search reads only the rows that match.
    for (const order of [['publishedAt'], ['copyCount', 'publishedAt']]) {
        await addIndex(db, 'layouts', ['village', 'level', 'state', ...order, 'id', 'searchText']);
    }

    await db.schema
        .createTable('copies')
        .addColumn('day', 'text', required)
        .addColumn('itemId', 'text', required)
        .addColumn('visitor', 'text', required)
        .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
        .addPrimaryKeyConstraint('copies_key', ['day', 'itemId', 'visitor'])
        .execute();
    await addIndex(db, 'copies', ['userId']);

    await db.schema.createTable('seeds').addColumn('name', 'text', primary).execute();

    await db.schema
        .createTable('tableRows')
        .addColumn('id', 'text', primary)
        .addColumn('tableName', 'text', required)
        .addColumn('key', 'text', required)
        .addColumn('value', 'text', required)
        .addColumn('state', 'text', required)
        .addColumn('version', 'integer', required)
        .addUniqueConstraint('tableRows_key', ['tableName', 'key'])
        .execute();
}
