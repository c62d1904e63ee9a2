import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator, PostgresDialect } from 'kysely';

import { migrations } from './migrations/index.js';

const TOO_NEW =
    'This database was written by a newer release of clash-companion and has been left as it is. ' +
    'Install that release, or restore a backup from before it.';

export const sqliteFileIn = (dataDir) => join(dataDir, 'companion.sqlite');

const places = new WeakMap();

/** What another process gives `openDatabase` to reach `db`. One in memory has no place. */
export const placeOf = (db) => places.get(db);

async function sqliteDialect(dataDir) {
    const { PatientSqliteDialect } = await import('./sqlite.js');
    if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return new PatientSqliteDialect(dataDir ? sqliteFileIn(dataDir) : ':memory:');
}

async function postgresDialect(connectionString) {
    const { default: pg } = await import('pg');
    // Counts and sums arrive as numbers, as they do from SQLite.
    pg.types.setTypeParser(pg.types.builtins.INT8, Number);

    const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
    pool.on('error', (error) => console.error(`PostgreSQL dropped a connection: ${error.message}`));
    // A connection that drops while in use fails its query; unheard, its event would end the process.
    pool.on('connect', (client) => client.on('error', () => {}));
    return new PostgresDialect({ pool });
}

/**
 * Opens and migrates PostgreSQL at `databaseUrl`, else SQLite in `dataDir`, else SQLite in memory.
 * So that one set of queries serves both, times are ISO text, booleans 0 or 1, and JSON is text.
 */
export async function openDatabase({ databaseUrl, dataDir } = {}) {
    const dialect = await (databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir));
    const db = new Kysely({ dialect });
    if (databaseUrl || dataDir) places.set(db, { databaseUrl, dataDir });

    const provider = { getMigrations: async () => migrations };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) {
        await db.destroy();
        throw /previously executed migration/.test(error.message) ? new Error(TOO_NEW) : error;
    }
    return db;
}
