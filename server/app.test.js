import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';

import { startTestServer } from './testing/testServer.js';

const from = (address) => ({ 'x-forwarded-for': address });

test('the rate limit refuses with its own code, and a forged address does not escape it', async (t) => {
    const { guest } = await startTestServer(t, { env: { RATE_LIMIT: '2' } });
    const answers = [];
    for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.3'])
        answers.push(await guest.get('/layouts', undefined, from(address)));
    assert.deepEqual(
        answers.map(({ status }) => status),
        [200, 200, 429],
    );
    assert.equal(answers[2].body.code, 'rateLimited');
    assert.ok(answers[2].headers['retry-after']);
});

test('behind a trusted proxy, each client has its own limit, by the address that the proxy saw', async (t) => {
    const { guest } = await startTestServer(t, { env: { RATE_LIMIT: '1', TRUST_PROXY: 'true' } });
    const statusFrom = async (address) =>
        (await guest.get('/health', undefined, from(address))).status;
    assert.equal(await statusFrom('192.0.2.1'), 200);
    assert.equal(await statusFrom('192.0.2.2'), 200);
    assert.equal(await statusFrom('192.0.2.9, 192.0.2.1'), 429);
});

test("the page is served at every screen's address, with its security headers", async (t) => {
    const { guest, curator } = await startTestServer(t);
    for (const url of ['/', '/app/layouts/any']) {
        const { headers, body } = await guest.get(url);
        assert.match(String(body), /<div id="root">/);
        assert.match(
            headers['content-security-policy'],
            /default-src 'self'.*frame-ancestors 'none'/,
        );
        assert.equal(headers['x-content-type-options'], 'nosniff');
    }
    assert.equal((await curator.get('/account')).headers['cache-control'], 'no-store');
});

test('a fault is logged without tokens or passwords, and its cause is not sent', async (t) => {
    const lines = [];
    const logger = { level: 'trace', stream: { write: (line) => lines.push(line) } };
    const { db, guest, curator } = await startTestServer(t, { logger });
    await sql`alter table sessions rename to lost`.execute(db);

    const { status, body } = await guest.post('/auth/register', {
        email: 'ada@example.com',
        password: 'correct horse',
    });
    await curator.get('/account');
    assert.deepEqual([status, body.code], [500, 'serverFault']);
    assert.doesNotMatch(JSON.stringify(body), /sessions/);
    assert.match(lines.join(), /request failed/);
    assert.doesNotMatch(lines.join(), new RegExp(`correct horse|${curator.token}`));
});
