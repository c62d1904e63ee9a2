// Column shorthands for migrations.

export const required = (column) => column.notNull();
export const primary = (column) => column.notNull().primaryKey();
export const startsAt = (value) => (column) => column.notNull().defaultTo(value);

/** A row that goes when its parent does. Deleting an account relies on this. */
export const ownedBy = (table) => (column) =>
    column.notNull().references(`${table}.id`).onDelete('cascade');

export const addIndex = (db, table, columns) =>
    db.schema
        .createIndex([table, ...columns].join('_'))
        .on(table)
        .columns(columns)
        .execute();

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
