import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';

import { sqliteFileIn } from '../db/open.js';
import { readSettings } from '../settings.js';
import { shellWord } from './terminal.js';

export default async function backup(file) {
    const { databaseUrl, dataDir } = readSettings();
    if (databaseUrl) {
        throw new Error(
            `PostgreSQL has its own tools. Run: pg_dump --format=custom --file=${shellWord(file)} "$DATABASE_URL"`,
        );
    }
    const source = sqliteFileIn(dataDir);
    if (!existsSync(source)) throw new Error(`There is no database in ${dataDir}. Check DATA_DIR.`);
    if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
    if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);

    // Under another name until it is whole, so an interrupted backup cannot pass for a good one.
    const partial = `${file}.partial`;
    // It holds the accounts, so only its owner may read it.
    await writeFile(partial, '', { mode: 0o600 });
    const database = new Sqlite(source);
    try {
        database.prepare('vacuum into ?').run(partial);
        await rename(partial, file);
    } catch (error) {
        await Promise.all([partial, `${partial}-journal`].map((left) => rm(left, { force: true })));
        throw new Error(`No backup was saved: ${error.message}.`);
    } finally {
        database.close();
    }
    console.log(
        `Saved ${file}. To restore it, stop the server and make this file ` +
            `${sqliteFileIn('<folder>')}, where <folder> is a new, empty DATA_DIR.`,
    );
}
