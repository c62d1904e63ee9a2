import { addIndex, primary, required } from '../columns.js';

export async function up(db) {
    await db.schema
        .createTable('leagueSeasons')
        .addColumn('clanTag', 'text', primary)
        .addColumn('summary', 'text', required)
        .addColumn('readAt', 'text', required)
        .execute();
    await addIndex(db, 'leagueSeasons', ['readAt']);
}
