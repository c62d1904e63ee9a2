import assert from 'node:assert/strict';
import { test } from 'node:test';
import Fastify from 'fastify';

import { MINUTE_MS } from '../../core/time.js';
import { ALLOWANCE_BYTES, limitBulk } from './bulkLimit.js';
import { answerError } from './errors.js';

const LARGE = 'x'.repeat(ALLOWANCE_BYTES / 10);

function startApp() {
    let uptime = 0;
    const app = Fastify().setErrorHandler(answerError);
    limitBulk(app, () => uptime);
    app.get('/large', async () => ({ text: LARGE }));
    app.get('/small', async () => ({}));
    app.put('/large', async () => ({}));
    app.get('/console', { schema: { access: 'curator' } }, async () => ({ text: LARGE }));

    /** How many of `count` calls, sent together, are served. */
    async function served(count, request) {
        const answers = await Promise.all(Array.from({ length: count }, () => app.inject(request)));
        return answers.filter(({ statusCode }) => statusCode === 200).length;
    }
    return { app, served, skip: (ms) => (uptime += ms) };
}

test("large reads stop at the allowance, and cost nobody else's calls nor small ones", async () => {
    const { app, served, skip } = startApp();
    assert.equal(await served(1, '/large'), 1);
    assert.equal(await served(30, '/large'), 10);

    const refusal = await app.inject('/large');
    assert.equal(refusal.json().code, 'rateLimited');
    assert.ok(refusal.headers['retry-after'] > 0);
    assert.equal(await served(30, '/small'), 30);
    assert.equal(await served(1, { url: '/large', remoteAddress: '127.0.0.2' }), 1);
    assert.equal(await served(12, '/console'), 12);

    skip(MINUTE_MS);
    assert.equal(await served(5, '/large'), 5);
});

test('large writes share that allowance', async () => {
    const { served } = startApp();
    assert.equal(await served(30, { method: 'PUT', url: '/large', payload: { text: LARGE } }), 11);
    assert.equal(await served(1, { method: 'PUT', url: '/large', payload: { text: 'small' } }), 1);
});
