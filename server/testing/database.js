import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set when the suite is run on PostgreSQL; otherwise tests use SQLite. */
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

/** The address of a new, empty database on the test cluster, which is thrown away as a whole. */
export async function newPostgresDatabase(clusterUrl = POSTGRES_URL) {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const admin = new pg.Client(clusterUrl);
    await admin.connect();
    await admin.query(`create database ${name}`);
    await admin.end();
    return new URL(name, clusterUrl).href;
}

/** The rows of every table that the database has, by table name. */
export async function readEveryTable(db) {
    const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
    const rowsOf = async ({ name }) => [name, await db.selectFrom(name).selectAll().execute()];
    return Object.fromEntries(await Promise.all(tables.map(rowsOf)));
}
