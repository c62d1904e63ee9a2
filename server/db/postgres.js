import { Socket } from 'node:net';
import { PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_LIMIT_MS = 5000;
const IDLE_LIMIT_MS = 5000;
// After a failover, the old connections neither answer nor close. No query of ours takes this long.
export const SILENCE_LIMIT_MS = 15_000;

// Counts and sums arrive as numbers, as they do from SQLite.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function impatientSocket(silenceLimitMs) {
    const socket = new Socket();
    return socket.setTimeout(silenceLimitMs, () =>
        socket.destroy(new Error('PostgreSQL has gone silent')),
    );
}

/** A pool that drops a connection after `silenceLimitMs` without traffic; 0 waits for ever. */
export function postgresDialect(connectionString, silenceLimitMs = SILENCE_LIMIT_MS) {
    const pool = new pg.Pool({
        connectionString,
        connectionTimeoutMillis: CONNECT_LIMIT_MS,
        idleTimeoutMillis: IDLE_LIMIT_MS,
        stream: () => impatientSocket(silenceLimitMs),
    });
    pool.on('error', (error) => console.error(`PostgreSQL dropped a connection: ${error.message}`));
    // A connection that drops while in use fails its query; unheard, its event would end the process.
    pool.on('connect', (client) => client.on('error', () => {}));
    return new PostgresDialect({ pool });
}
