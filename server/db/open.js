import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, Migrator } from 'kysely';

import { migrations } from './migrations/index.js';

const TOO_NEW =
    'This database was written by a newer release of clash-companion and has been left as it is. ' +
    'Install that release, or restore a backup from before it.';

export const sqliteFileIn = (dataDir) => join(dataDir, 'companion.sqlite');

const places = new WeakMap();

/** What another process gives `openDatabase` to reach `db`. One in memory has no place. */
export const placeOf = (db) => places.get(db);

async function migrate(db) {
    const provider = { getMigrations: async () => migrations };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (!error) return;
    await db.destroy();
    throw /previously executed migration/.test(error.message) ? new Error(TOO_NEW) : error;
}

async function openSqlite(dataDir) {
    const { PatientSqliteDialect } = await import('./sqlite.js');
    if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const db = new Kysely({
        dialect: new PatientSqliteDialect(dataDir ? sqliteFileIn(dataDir) : ':memory:'),
    });
    await migrate(db);
    return db;
}

async function openPostgres(databaseUrl) {
    const { postgresDialect } = await import('./postgres.js');
    // A migration may take longer than any query is allowed to.
    const patient = new Kysely({ dialect: postgresDialect(databaseUrl, 0) });
    await migrate(patient);
    await patient.destroy();
    return new Kysely({ dialect: postgresDialect(databaseUrl) });
}

/**
 * Opens and migrates PostgreSQL at `databaseUrl`, else SQLite in `dataDir`, else SQLite in memory.
 * So that one set of queries serves both, times are ISO text, booleans 0 or 1, and JSON is text.
 */
export async function openDatabase({ databaseUrl, dataDir } = {}) {
    const db = await (databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDir));
    if (databaseUrl || dataDir) places.set(db, { databaseUrl, dataDir });
    return db;
}
