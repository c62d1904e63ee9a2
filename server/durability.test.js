import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

import starterArmies from './armies/starters.json' with { type: 'json' };
import { migrations } from './db/migrations/index.js';
import { openDatabase } from './db/open.js';
import starterLayouts from './layouts/starters.json' with { type: 'json' };
import { freshInstall, spawnServer } from './testing/cli.js';
import { POSTGRES_URL, readEveryTable } from './testing/database.js';
import { inventMembers, startMockGame } from './testing/mockGame.js';
import { installSavedDatabase } from './testing/savedDatabase.js';

const ADA = { email: 'ada@example.com', password: 'correct horse' };
const WRITES_BEFORE_KILL = 40;

const firstLayout = async ({ call }) => (await call('GET', '/layouts')).body.items[0];

test('kill -9 in the middle of writes loses none that was acknowledged', async (t) => {
    const env = await freshInstall(t);
    const server = await spawnServer(t, env);
    const { token } = (await server.call('POST', '/auth/register', { body: ADA })).body;
    const { id } = await firstLayout(server);

    const favourites = [];
    let copies = 0;
    async function writeUntilKilled() {
        for (let round = 0; round < WRITES_BEFORE_KILL; round += 1) {
            const itemId = randomUUID();
            const body = { add: [{ itemType: 'layout', itemId }] };
            if ((await server.call('PUT', '/favourites', { token, body })).status === 200)
                favourites.push(itemId);
            if (
                (await server.call('POST', `/layouts/${id}/copy`, { installId: itemId })).body
                    .counted
            )
                copies += 1;
            if (copies === WRITES_BEFORE_KILL) await server.stop('SIGKILL');
        }
    }
    await Promise.allSettled(Array.from({ length: 4 }, writeUntilKilled));

    const restarted = await spawnServer(t, env);
    const kept = (await restarted.call('GET', '/favourites', { token })).body.items.map(
        ({ itemId }) => itemId,
    );
    assert.ok(favourites.length >= WRITES_BEFORE_KILL);
    assert.deepEqual(
        favourites.filter((itemId) => !kept.includes(itemId)),
        [],
    );
    assert.ok((await firstLayout(restarted)).copyCount >= copies);
});

// Starts the server's last migration, and dies before it is recorded as done.
const KILLED_UPGRADE = `
    import { migrations } from './db/migrations/index.js';
    import { openDatabase } from './db/open.js';
    import { readSettings } from './settings.js';
    const [name, { up }] = Object.entries(migrations).at(-1);
    migrations[name] = { up: (db) => up(db).then(() => process.kill(process.pid, 'SIGKILL')) };
    await openDatabase(readSettings());`;

test('kill -9 in the middle of an upgrade leaves a database that the next start opens', async (t) => {
    const env = await installSavedDatabase(t);
    const options = { cwd: new URL('.', import.meta.url), env, input: KILLED_UPGRADE };
    assert.equal(spawnSync(process.execPath, ['--input-type=module'], options).signal, 'SIGKILL');

    const { call } = await spawnServer(t, env);
    assert.equal((await call('POST', '/auth/login', { body: ADA })).status, 200);
});

if (POSTGRES_URL) {
    test('a server outlives PostgreSQL dropping a connection in mid-write', async (t) => {
        const env = await freshInstall(t);
        const { call } = await spawnServer(t, env);
        const { token } = (await call('POST', '/auth/register', { body: ADA })).body;
        const write = () => call('PUT', '/favourites', { token, body: {} });

        // The lock holds the write inside its transaction until its connection is ended.
        const admin = new pg.Client(env.DATABASE_URL);
        await admin.connect();
        await admin.query('begin; lock table favourites');
        const interrupted = write();
        const endWaiting = `select pg_terminate_backend(pid) from pg_locks
            where relation = 'favourites'::regclass and not granted
            and database = (select oid from pg_database where datname = current_database())`;
        while ((await admin.query(endWaiting)).rowCount === 0) await sleep(20);
        await admin.end();

        assert.equal((await interrupted).status, 500);
        assert.equal((await write()).status, 200);
    });

    test('two servers start together on one database and keep its rules between them', async (t) => {
        const game = await startMockGame(t);
        const players = inventMembers({ tag: '#2PP', name: 'Many' }, 30);
        players.forEach(game.addPlayer);
        const env = { ...(await freshInstall(t)), ...game.env };
        const servers = await Promise.all([spawnServer(t, env), spawnServer(t, env)]);
        const byTurns = (index) => servers[index % 2].call;

        await t.test('they migrate and seed once', async () => {
            const db = await openDatabase({ databaseUrl: env.DATABASE_URL });
            const rows = await readEveryTable(db).finally(() => db.destroy());
            assert.equal(rows.kysely_migration.length, Object.keys(migrations).length);
            assert.equal(rows.layouts.length, starterLayouts.length);
            assert.equal(rows.armies.length, starterArmies.length);
        });

        await t.test('a copy counts once', async () => {
            const { id } = await firstLayout(servers[0]);
            const copies = [0, 1, 2, 3].map((index) =>
                byTurns(index)('POST', `/layouts/${id}/copy`, { installId: 'one phone' }),
            );
            assert.equal((await Promise.all(copies)).filter(({ body }) => body.counted).length, 1);
        });

        await t.test('the follow limit holds, and each tag gets one snapshot', async () => {
            const { token } = (await servers[0].call('POST', '/auth/register', { body: ADA })).body;
            const answers = await Promise.all(
                players.map(({ tag }, index) =>
                    byTurns(index)('POST', '/follows', { token, body: { tag, kind: 'player' } }),
                ),
            );
            const follows = answers.filter(({ status }) => status === 201);
            assert.equal(follows.length, 20);

            // Stopping waits for a snapshot that a timer has taken on.
            await Promise.all(servers.map(({ stop }) => stop()));
            const { call } = await spawnServer(t, env);
            for (const { body } of follows) {
                const { items } = (await call('GET', `/snapshots?tag=${body.tag.slice(1)}`)).body;
                assert.equal(items.length, 1);
            }
        });
    });
}
