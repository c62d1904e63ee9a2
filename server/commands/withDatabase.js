import { openDatabase } from '../db/open.js';
import { readSettings } from '../settings.js';

/** Runs a command's work on the database that the server uses. */
export async function withDatabase(work) {
    const db = await openDatabase(readSettings());
    try {
        return await work(db);
    } finally {
        await db.destroy();
    }
}
