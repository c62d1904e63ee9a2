import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { freshInstall, spawnServer } from './testing/cli.js';
import { POSTGRES_URL } from './testing/database.js';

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

if (POSTGRES_URL) {
    test('two servers start together on one database, seed once and count a copy once', async (t) => {
        const env = await freshInstall(t);
        const servers = await Promise.all([spawnServer(t, env), spawnServer(t, env)]);
        const { items } = (await servers[1].call('GET', '/layouts/counts')).body;
        assert.equal(
            items.reduce((sum, { count }) => sum + count, 0),
            248,
        );

        const { id } = await firstLayout(servers[0]);
        const copies = [...servers, ...servers].map(({ call }) =>
            call('POST', `/layouts/${id}/copy`, { installId: 'one phone' }),
        );
        assert.equal((await Promise.all(copies)).filter(({ body }) => body.counted).length, 1);
    });
}
