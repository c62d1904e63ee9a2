import { addIndex, ownedBy, primary, required, startsAt } from '../columns.js';

export async function up(db) {
    await db.schema
        .createTable('users')
        .addColumn('id', 'text', primary)
        .addColumn('email', 'text', (column) => column.notNull().unique())
        .addColumn('passwordHash', 'text', required)
        .addColumn('displayName', 'text', required)
        .addColumn('role', 'text', startsAt('player'))
        .addColumn('language', 'text', startsAt('system'))
        .addColumn('theme', 'text', startsAt('system'))
        .addColumn('adFree', 'integer', startsAt(0))
        .addColumn('createdAt', 'text', required)
        .execute();

    await db.schema
        .createTable('sessions')
        .addColumn('tokenHash', 'text', primary)
        .addColumn('userId', 'text', ownedBy('users'))
        .addColumn('expiresAt', 'text', required)
        .execute();
    await addIndex(db, 'sessions', ['userId']);

    await db.schema
        .createTable('favourites')
        .addColumn('userId', 'text', ownedBy('users'))
        .addColumn('itemType', 'text', required)
        .addColumn('itemId', 'text', required)
        .addColumn('createdAt', 'text', required)
        .addPrimaryKeyConstraint('favourites_key', ['userId', 'itemType', 'itemId'])
        .execute();

    await db.schema
        .createTable('plans')
        .addColumn('userId', 'text', ownedBy('users'))
        .addColumn('id', 'text', required)
        .addColumn('tool', 'text', required)
        .addColumn('name', 'text', required)
        .addColumn('inputs', 'text', required)
        .addColumn('result', 'text', required)
        .addColumn('updatedAt', 'text', required)
        .addPrimaryKeyConstraint('plans_key', ['userId', 'id'])
        .execute();
}
