// PostgreSQL behind a relay whose open connections can go silent, as they do in a failover.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { Kysely, sql } from 'kysely';

import { POSTGRES_URL, newPostgresDatabase } from '../testing/database.js';
import { startTestServer } from '../testing/testServer.js';
import { postgresDialect } from './postgres.js';

async function startRelay(t) {
    const url = new URL(await newPostgresDatabase());
    const target = { host: url.hostname, port: url.port };
    const sockets = [];
    const relay = createServer((client) => {
        const server = connect(target);
        for (const socket of [client, server]) sockets.push(socket.on('error', () => {}));
        client.pipe(server).pipe(client);
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    t.after(() => {
        sockets.forEach((socket) => socket.destroy());
        relay.close();
    });
    url.port = relay.address().port;
    return { url: url.href, silence: () => sockets.forEach((socket) => socket.unpipe()) };
}

if (POSTGRES_URL) {
    test('a pool whose every connection has gone silent recovers', async (t) => {
        const { url, silence } = await startRelay(t);
        const db = new Kysely({ dialect: postgresDialect(url, 2000) });
        const askTen = async () => {
            const asking = Array.from({ length: 10 }, () => sql`select 1`.execute(db));
            return new Set((await Promise.allSettled(asking)).map(({ status }) => status));
        };
        await askTen();

        silence();
        assert.deepEqual(await askTen(), new Set(['rejected']));
        assert.deepEqual(await askTen(), new Set(['fulfilled']));
        await db.destroy();
    });

    test('meanwhile the server says that it is not ready', async (t) => {
        const { url, silence } = await startRelay(t);
        const { guest } = await startTestServer(t, { env: { DATABASE_URL: url } });
        silence();
        const { status, body } = await guest.get('/health');
        assert.deepEqual([status, body.code], [503, 'notReady']);
    });
}
