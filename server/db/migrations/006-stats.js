import { addIndex, ownedBy, required } from '../columns.js';

/** A player and a clan can have the same tag, so a tag always comes with its kind. */
const tableOfTags = (db, name) =>
    db.schema
        .createTable(name)
        .addColumn('tag', 'text', required)
        .addColumn('kind', 'text', required);

export async function up(db) {
    await tableOfTags(db, 'follows')
        .addColumn('id', 'text', required)
        .addColumn('userId', 'text', ownedBy('users'))
        .addColumn('createdAt', 'text', required)
        .addPrimaryKeyConstraint('follows_key', ['userId', 'tag', 'kind'])
        .execute();
    await addIndex(db, 'follows', ['tag', 'kind']);

    // One row for each followed tag, however many follow it, with its last snapshot in full.
    await tableOfTags(db, 'trackedTags')
        .addColumn('dueAt', 'text', required)
        .addColumn('name', 'text')
        .addColumn('profile', 'text')
        .addPrimaryKeyConstraint('trackedTags_key', ['tag', 'kind'])
        .execute();
    await addIndex(db, 'trackedTags', ['dueAt']);

    await tableOfTags(db, 'snapshots')
        .addColumn('takenAt', 'text', required)
        .addColumn('trophies', 'integer')
        .addColumn('warStars', 'integer')
        .addColumn('donations', 'integer')
        .addColumn('donationsReceived', 'integer')
        .addColumn('memberStats', 'text')
        .addPrimaryKeyConstraint('snapshots_key', ['tag', 'kind', 'takenAt'])
        .execute();
    await addIndex(db, 'snapshots', ['takenAt']);

    await db.schema
        .createTable('reminders')
        .addColumn('userId', 'text', ownedBy('users'))
        .addColumn('id', 'text', required)
        .addColumn('type', 'text', required)
        .addColumn('clanTag', 'text')
        .addColumn('clanName', 'text')
        .addColumn('opponentName', 'text')
        .addColumn('round', 'integer')
        .addColumn('fireAt', 'text', required)
        .addColumn('leadMinutes', 'integer', required)
        .addColumn('state', 'text', required)
        .addPrimaryKeyConstraint('reminders_key', ['userId', 'id'])
        .execute();
}
