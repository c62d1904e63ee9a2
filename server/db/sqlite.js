// Kysely's SQLite dialect, changed so that a write waits for another process without stopping ours.
import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { LRUCache } from 'lru-cache';

// Well above the time for which the largest import holds the write lock.
const LOCK_PATIENCE_MS = 60_000;
const LONGEST_PAUSE_MS = 50;
const PREPARED_SQL_LIMIT = 100_000;

function openFile(file) {
    const database = new Sqlite(file);
    database.pragma('journal_mode = WAL');
    // An acknowledged write must outlive a power cut, not only a crash.
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    // A deleted account's text must not stay readable in the file.
    database.pragma('secure_delete = ON');
    // SQLite's own wait for a lock would block the event loop.
    database.pragma('busy_timeout = 0');
    // 4 MB: the system caches the file anyway.
    database.pragma('cache_size = -4000');

    const statements = new LRUCache({
        maxSize: PREPARED_SQL_LIMIT,
        sizeCalculation: (_statement, text) => text.length,
        memoMethod: (text) => database.prepare(text),
    });
    return {
        prepare: (text) => statements.memo(text),
        close: () => database.close(),
        get inTransaction() {
            return database.inTransaction;
        },
    };
}

/** Holds the one real connection for a statement or a transaction, but never while it waits. */
class Borrower {
    #owner;
    #held;

    constructor(owner) {
        this.#owner = owner;
    }

    /** Runs `query` once the database is free, and on success keeps the connection. */
    async #borrowFor(query) {
        const deadline = performance.now() + LOCK_PATIENCE_MS;
        for (let pauseMs = 1; ; pauseMs = Math.min(2 * pauseMs, LONGEST_PAUSE_MS)) {
            const connection = await this.#owner.acquireConnection();
            try {
                return { connection, result: await connection.executeQuery(query) };
            } catch (error) {
                await this.#owner.releaseConnection();
                if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > deadline) {
                    throw error;
                }
            }
            await sleep(pauseMs);
        }
    }

    async executeQuery(query) {
        if (this.#held) return this.#held.executeQuery(query);
        const { result } = await this.#borrowFor(query);
        await this.#owner.releaseConnection();
        return result;
    }

    // With the write lock taken at the start, no later statement can find it taken.
    async begin() {
        this.#held = (await this.#borrowFor(CompiledQuery.raw('begin immediate'))).connection;
    }

    async end(command) {
        await this.#held.executeQuery(CompiledQuery.raw(command));
        await this.giveBack();
    }

    async giveBack() {
        if (!this.#held) return;
        this.#held = undefined;
        await this.#owner.releaseConnection();
    }
}

class TransactionalAdapter extends SqliteAdapter {
    // So that a migration is applied whole and once, also if two processes start together.
    get supportsTransactionalDdl() {
        return true;
    }
}

export class PatientSqliteDialect extends SqliteDialect {
    #database;

    constructor(file) {
        super({});
        this.#database = openFile(file);
    }

    createAdapter() {
        return new TransactionalAdapter();
    }

    createDriver() {
        const owner = new SqliteDriver({ database: this.#database });
        return {
            init: () => owner.init(),
            destroy: () => owner.destroy(),
            acquireConnection: async () => new Borrower(owner),
            releaseConnection: (borrower) => borrower.giveBack(),
            beginTransaction: (borrower) => borrower.begin(),
            commitTransaction: (borrower) => borrower.end('commit'),
            rollbackTransaction: (borrower) => borrower.end('rollback'),
        };
    }
}
