import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS, isoAfter } from '../../core/time.js';
import { countRows } from '../db/helpers.js';
import { startTestServer } from '../testing/testServer.js';

async function withLayout(t) {
    const server = await startTestServer(t, { at: '2027-03-10T23:30:00Z' });
    const { id } = await server.addLayout();
    const copy = (client, query = '') => client.post(`/layouts/${id}/copy${query}`);
    const count = async () => (await server.guest.get(`/layouts/${id}`)).body.copyCount;
    return { ...server, id, copy, count };
}

test('racing copies count once for each user', async (t) => {
    const { guest, newGuest, signUp, copy, count } = await withLayout(t);
    const users = [guest, newGuest(), await signUp()];
    await Promise.all(users.flatMap((user) => Array.from({ length: 8 }, () => copy(user))));
    assert.equal(await count(), 3);
});

test('a new UTC day counts again', async (t) => {
    const { guest, copy, count, skip } = await withLayout(t);
    await copy(guest);
    skip(HOUR_MS);
    await copy(guest);
    assert.equal(await count(), 2);
});

test('a copy sent late counts for its own day; a far-fetched date counts as today', async (t) => {
    const { guest, copy, count, now } = await withLayout(t);
    for (const days of [-2, -2, 0, 5, -30])
        await copy(guest, `?copiedAt=${isoAfter(now(), days * DAY_MS)}`);
    assert.equal(await count(), 2);
});

test('who copied what is forgotten after a week, and the count stays', async (t) => {
    const { db, guest, copy, count, skip, runJob } = await withLayout(t);
    await copy(guest);
    skip(9 * DAY_MS);
    await runJob('copies');
    assert.equal(await countRows(db.selectFrom('copies')), 0);
    assert.equal(await count(), 1);
});

test('a guest without an install id is told what is missing', async (t) => {
    const { app, id } = await withLayout(t);
    const response = await app.inject({
        method: 'POST',
        url: `/layouts/${id}/copy`,
        headers: { 'content-type': 'application/json' },
    });
    assert.equal(response.json().code, 'installIdMissing');
});
