import { existsSync } from 'node:fs';

import { openDatabase, sqliteFileIn } from '../db/open.js';
import { readSettings } from '../settings.js';
import { printLine } from './terminal.js';

/**
 * Runs a command's work on the database that the server uses. A mistyped `DATA_DIR` must not pass
 * for an empty library, so only a command that `mayCreate` makes a database, and it says so.
 */
export async function withDatabase(work, { mayCreate = false } = {}) {
    const settings = readSettings();
    const { databaseUrl, dataDir } = settings;
    const isMissing = !databaseUrl && !existsSync(sqliteFileIn(dataDir));
    if (isMissing && !mayCreate) {
        throw new Error(`There is no database in ${dataDir}. Check DATA_DIR.`);
    }

    const db = await openDatabase(settings);
    if (isMissing) printLine(`There was no database in ${dataDir}, so a new one was made.`);
    try {
        return await work(db);
    } finally {
        await db.destroy();
    }
}
