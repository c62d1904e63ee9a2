import { existsSync } from 'node:fs';
import { chmod, rename, rm } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';

import { sqliteFileIn } from '../db/open.js';
import { readSettings } from '../settings.js';

export default async function backup(file) {
    const { databaseUrl, dataDir } = readSettings();
    if (databaseUrl) {
        throw new Error(
            `PostgreSQL has its own tools. Run: pg_dump --format=custom --file=${file} "$DATABASE_URL"`,
        );
    }
    const source = sqliteFileIn(dataDir);
    if (!existsSync(source)) throw new Error(`There is no database in ${dataDir}. Check DATA_DIR.`);
    if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);

    // Under another name until it is whole, so an interrupted backup cannot pass for a good one.
    const partial = `${file}.partial`;
    await rm(partial, { force: true });
    const database = new Sqlite(source);
    try {
        database.prepare('vacuum into ?').run(partial);
    } finally {
        database.close();
    }
    await chmod(partial, 0o600);
    await rename(partial, file);
    console.log(`Saved ${file}. To restore it, see docs/operators.md.`);
}
