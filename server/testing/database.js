import { randomUUID } from 'node:crypto';
import pg from 'pg';

import { openDatabase } from '../db/open.js';

/** Set when the suite is run on PostgreSQL; otherwise tests use SQLite. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

const MIGRATED = 'migrated';
const newName = () => `test_${randomUUID().replaceAll('-', '')}`;

async function createDatabase(clusterUrl, name, template = 'template1') {
    const admin = new pg.Client(clusterUrl);
    await admin.connect();
    await admin.query(`create database ${name} template ${template}`);
    await admin.end();
    return new URL(name, clusterUrl).href;
}

/** The address of a new, empty database on the test cluster, which is thrown away as a whole. */
export const newPostgresDatabase = (clusterUrl = POSTGRES_URL) =>
    createDatabase(clusterUrl, newName());

/** Migrates one database for the whole suite, which spares each test the time. */
export async function prepareCluster(clusterUrl) {
    const db = await openDatabase({ databaseUrl: await createDatabase(clusterUrl, MIGRATED) });
    await db.destroy();
}

export const newMigratedDatabase = () => createDatabase(POSTGRES_URL, newName(), MIGRATED);

/** The rows of every table that the database has, by table name. */
export async function readEveryTable(db) {
    const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
    const rowsOf = async ({ name }) => [name, await db.selectFrom(name).selectAll().execute()];
    return Object.fromEntries(await Promise.all(tables.map(rowsOf)));
}
