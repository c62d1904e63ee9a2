// The saved example of a released database, laid out for a server to open.
import { readFile } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';

import { migrations } from '../db/migrations/index.js';
import { sqliteFileIn } from '../db/open.js';
import { freshInstall } from './cli.js';

/** A time shortly after the examples were saved. */
export const SAVED_AT = '2027-03-01T13:00:00.000Z';

/** Gives PostgreSQL the example's tables, by the migrations that made them, and then its rows. */
async function copyToPostgres(sqlite, connectionString) {
    const pool = new pg.Pool({ connectionString });
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const column = (query) => sqlite.prepare(query).pluck().all();

    const provider = { getMigrations: async () => migrations };
    const [last] = column('select max(name) from kysely_migration');
    await new Migrator({ db, provider }).migrateTo(last);

    const tables = column("select name from sqlite_master where type = 'table' order by rowid");
    // Triggers fill the tallies, and the database works out the columns that table_info leaves out.
    for (const table of tables.filter((name) => !/^kysely|Tallies$/.test(name))) {
        const columns = column(`select '"' || name || '"' from pragma_table_info('${table}')`);
        const rows = sqlite.prepare(`select ${columns} from "${table}"`).all();
        if (rows.length > 0) await db.insertInto(table).values(rows).execute();
    }
    await db.destroy();
}

/** Settings for an installation that holds the example, on the suite's kind of database. */
export async function installSavedDatabase(t, migration = '008') {
    const env = await freshInstall(t);
    const sqlite = new Sqlite(sqliteFileIn(env.DATA_DIR));
    sqlite.exec(
        await readFile(new URL(`saved/database-${migration}.sql`, import.meta.url), 'utf8'),
    );
    if (env.DATABASE_URL) await copyToPostgres(sqlite, env.DATABASE_URL);
    sqlite.close();
    return env;
}
