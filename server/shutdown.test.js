import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import Fastify from 'fastify';

import { finishRequestsOnClose } from './shutdown.js';
import { freshInstall, spawnServer } from './testing/cli.js';

test('SIGTERM lets a request in flight finish, and then ends the server', async (t) => {
    const server = await spawnServer(t, await freshInstall(t));
    const signUp = request(`${server.address}/auth/register`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(signUp, 'continue');

    const stopping = server.stop();
    while ((await server.call('GET', '/health')).status !== 503);
    signUp.end(JSON.stringify({ email: 'ada@example.com', password: 'correct horse' }));

    const [response] = await once(signUp, 'response');
    assert.equal((await json(response)).profile.email, 'ada@example.com');
    assert.deepEqual(await stopping, [0, null]);
});

test('a request that never ends holds up the close only for the limit', async () => {
    const app = Fastify({ forceCloseConnections: true });
    finishRequestsOnClose(app, 50);
    app.get('/', () => void app.close());
    await assert.rejects(fetch(await app.listen({ host: '127.0.0.1', port: 0 })));
});
