import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';

import { migrations } from './migrations/index.js';

export const sqliteFileIn = (dataDir) => join(dataDir, 'companion.sqlite');

async function sqliteDialect(dataDir) {
    const { default: Sqlite } = await import('better-sqlite3');
    if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });

    const database = new Sqlite(dataDir ? sqliteFileIn(dataDir) : ':memory:');
    database.pragma('journal_mode = WAL');
    // An acknowledged write must outlive a power cut, not only a crash.
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    return new SqliteDialect({ database });
}

async function postgresDialect(connectionString) {
    const { default: pg } = await import('pg');
    // Counts and sums arrive as numbers, as they do from SQLite.
    pg.types.setTypeParser(pg.types.builtins.INT8, Number);

    const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
    pool.on('error', (error) => console.error(`PostgreSQL dropped a connection: ${error.message}`));
    return new PostgresDialect({ pool });
}

/**
 * Opens and migrates PostgreSQL at `databaseUrl`, else SQLite in `dataDir`, else SQLite in memory.
 * So that one set of queries serves both, times are ISO text, booleans 0 or 1, and JSON is text.
 */
export async function openDatabase({ databaseUrl, dataDir } = {}) {
    const dialect = await (databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir));
    const db = new Kysely({ dialect });

    const provider = { getMigrations: async () => migrations };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) {
        await db.destroy();
        throw error;
    }
    return db;
}
