import { SqliteAdapter, sql } from 'kysely';

/** Runs one very large write, on a connection that serves nobody else. */
export async function writeInBulk(db, statement) {
    if (!(db.getExecutor().adapter instanceof SqliteAdapter))
        return void (await statement.execute());

    const pragma = (text) => sql.raw(`pragma ${text}`).execute(db);
    // With the indexes in memory, the write lock is held for less time.
    await pragma('cache_size = -64000');
    // An automatic checkpoint would leave its last, slow flush to the server's next write.
    await pragma('wal_autocheckpoint = 0');
    await pragma('busy_timeout = 1000');
    await statement.execute();
    await pragma('wal_checkpoint(truncate)');
}
