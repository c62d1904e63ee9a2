// What the server shows the outside, on every route: headers, logs and the rate limit.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';

import { RECORD_KINDS } from '../core/records/kinds.js';
import { startMockGame } from './testing/mockGame.js';
import { listRoutes } from './testing/routeList.js';
import { sampleRequest } from './testing/sampleRequest.js';
import { startTestServer } from './testing/testServer.js';
import { asForm, plainPicture } from './testing/uploads.js';
import { startLibreStandIn } from './translation/testing/libreStandIn.js';

const routes = await listRoutes();

test('every answer forbids sniffing, holds HTTPS, and keeps private data out of caches', async (t) => {
    const { signUp } = await startTestServer(t, { env: { TRUST_PROXY: 'true' } });
    for (const route of routes) {
        const { method, url, body } = sampleRequest(route);
        const curator = await signUp({ role: 'curator' });
        const { headers } = await curator[method](url, body, { 'x-forwarded-proto': 'https' });

        assert.equal(headers['x-content-type-options'], 'nosniff', url);
        assert.match(headers['strict-transport-security'], /max-age/, url);
        if (route.schema.access !== 'anonymous')
            assert.equal(headers['cache-control'], 'no-store', url);
    }
});

test('with everything failing, the log holds no token, password, key or chat text', async (t) => {
    const game = await startMockGame(t);
    const translator = await startLibreStandIn(t);
    game.fail('fault');
    translator.answer = (body, reply) => reply.code(500).send({ error: JSON.stringify(body) });

    let log = '';
    const logger = { level: 'trace', stream: { write: (line) => (log += line) } };
    const env = { ...game.env, ...translator.env, TRANSLATE_KEY: 'key-of-the-translator' };
    const { db, signUp, curator } = await startTestServer(t, { env, logger });

    const typed = {
        email: 'ada@example.com',
        password: 'correct horse',
        text: 'Good luck in the war',
    };
    const secrets = [...Object.values(typed), env.GAME_API_KEY, env.TRANSLATE_KEY, curator.token];
    async function walk(nextClient) {
        for (const route of routes) {
            const { method, url, body } = sampleRequest(route, {
                body: { ...typed, source: 'en', target: 'es' },
            });
            const client = await nextClient();
            secrets.push(client.token);
            await client[method](url, body);
            if (body)
                await client[method](url, JSON.stringify(body).slice(0, -1), {
                    'content-type': 'application/json',
                });
        }
    }
    await walk(() => signUp({ role: 'curator' }));
    await sql`alter table sessions rename to lost`.execute(db);
    await walk(() => curator);

    assert.match(log, /translation failed[^]*request failed/);
    assert.deepEqual(
        secrets.filter((secret) => log.includes(secret)),
        [],
    );
});

test('200 players behind one address open the app within a minute, pictures included', async (t) => {
    const { curator, signUp } = await startTestServer(t, { env: { RATE_LIMIT: '' } });
    const picture = asForm(await plainPicture().png().toBuffer());
    const { thumbUrl } = (await curator.post('/pictures', picture)).body;
    const launch = [
        ...['/health', '/tables', '/layouts', '/layouts/counts'],
        ...['/armies', '/account', '/favourites', '/reminders'],
        ...RECORD_KINDS.map(({ path }) => path),
        ...Array(30).fill(thumbUrl),
    ];

    const statuses = new Set();
    for (let count = 0; count < 200; count += 1) {
        const player = await signUp();
        const answers = await Promise.all(launch.map((url) => player.get(url)));
        answers.forEach(({ status }) => statuses.add(status));
    }
    assert.deepEqual([...statuses], [200]);
});
