import Sqlite from 'better-sqlite3';

/** Writes SQLite's file anew from its living rows and empties its log. Gives the milliseconds taken. */
export function rewriteFile(file) {
    const database = new Sqlite(file, { fileMustExist: true, timeout: 30_000 });
    try {
        const start = performance.now();
        database.exec('vacuum');
        const [{ busy }] = database.pragma('wal_checkpoint(truncate)');
        if (busy) throw new Error("SQLite's log is in use, and could not be emptied.");
        return performance.now() - start;
    } finally {
        database.close();
    }
}
