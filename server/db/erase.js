import { sql } from 'kysely';

import { placeOf } from './open.js';

/**
 * SQLite overwrites deleted rows, but its log holds their old pages until it is emptied. This cannot
 * empty it while another process reads, so it also runs on a timer.
 */
export async function eraseDeleted(db) {
    if (!placeOf(db)?.databaseUrl) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
