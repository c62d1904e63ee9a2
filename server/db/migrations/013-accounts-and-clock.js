import { ownedBy, primary, required, startsAt } from '../columns.js';

const RELEASED_SESSION_MS = 90 * 86_400_000;

async function latest(db, table, column) {
    const { time } = await db
        .selectFrom(table)
        .select((eb) => eb.fn.max(column).as('time'))
        .executeTakeFirst();
    return time ? Date.parse(time) : 0;
}

export async function up(db) {
    await db.schema
        .createTable('signInPlaces')
        .addColumn('userId', 'text', ownedBy('users'))
        .addColumn('placeHash', 'text', required)
        .addColumn('usedAt', 'text', required)
        .addPrimaryKeyConstraint('signInPlaces_key', ['userId', 'placeHash'])
        .execute();

    await db.schema
        .createTable('orphanedSessions')
        .addColumn('tokenHash', 'text', primary)
        .addColumn('expiresAt', 'text', required)
        .execute();

    await db.schema
        .createTable('clocks')
        .addColumn('name', 'text', primary)
        .addColumn('time', 'text', required)
        .execute();

    await db.schema
        .alterTable('trackedTags')
        .addColumn('retries', 'integer', startsAt(0))
        .execute();

    await db.schema.createTable('erasures').addColumn('id', 'text', primary).execute();

    // The machine's clock may be wrong on this very start, so the data says when it was last in use.
    const lastUsed = Math.max(
        await latest(db, 'snapshots', 'takenAt'),
        await latest(db, 'users', 'createdAt'),
        (await latest(db, 'sessions', 'expiresAt')) - RELEASED_SESSION_MS,
    );
    if (lastUsed > 0) {
        const time = new Date(lastUsed).toISOString();
        await db.insertInto('clocks').values({ name: 'settled', time }).execute();
        // Until now, deleted text stayed in SQLite's file.
        await db.insertInto('erasures').values({ id: 'earlier deletions' }).execute();
    }
}
