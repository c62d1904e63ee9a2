// Column shorthands for migrations. Released migrations use them, so never change what one does.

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
