import { addIndex, ownedBy, required } from '../columns.js';

export async function up(db) {
    await db.schema.alterTable('layouts').addColumn('checkedAt', 'text').execute();
    await addIndex(db, 'layouts', ['pictureId']);

    await db.schema
        .createTable('linkReports')
        .addColumn('layoutId', 'text', ownedBy('layouts'))
        .addColumn('visitor', 'text', required)
        .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
        .addPrimaryKeyConstraint('linkReports_key', ['layoutId', 'visitor'])
        .execute();
    await addIndex(db, 'linkReports', ['userId']);
}
