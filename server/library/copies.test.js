import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS, isoAfter } from '../../core/time.js';
import { countRows } from '../db/helpers.js';
import { startTestServer } from '../testing/testServer.js';
import { GUEST_ALLOWANCE } from './allowances.js';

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
    assert.equal(await countRows(db.selectFrom('allowances')), 0);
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

test('one person counts once, as a guest and signed in, in either order', async (t) => {
    const { guest, signUp, id, count, skip } = await withLayout(t);
    const device = { 'x-install-id': 'shared phone' };
    const copy = (client) => client.post(`/layouts/${id}/copy`, undefined, device);
    const [ada, ben] = [await signUp(), await signUp()];

    for (const client of [guest, ada, guest, ada]) await copy(client);
    assert.equal(await count(), 1);
    skip(HOUR_MS);
    for (const client of [ada, guest]) await copy(client);
    assert.equal(await count(), 2);
    await copy(ben);
    assert.equal(await count(), 3);
});

test('a week of made-up dates adds one late copy, not seven', async (t) => {
    const { guest, signUp, copy, count, now } = await withLayout(t);
    for (const client of [guest, await signUp()]) {
        for (let days = 1; days < 7; days += 1) {
            await copy(client, `?copiedAt=${isoAfter(now(), -days * DAY_MS)}`);
        }
    }
    assert.equal(await count(), 2);
});

test("one network's guests add a bounded number of copies a day, and none is refused", async (t) => {
    const { app, db, id, signUp, copy, count, now, skip } = await withLayout(t);
    const copyFrom = (remoteAddress, daysAgo = 0) =>
        app.inject({
            method: 'POST',
            url: `/layouts/${id}/copy?copiedAt=${isoAfter(now(), -daysAgo * DAY_MS)}`,
            headers: { 'x-install-id': randomUUID() },
            remoteAddress,
        });
    const flood = Array.from({ length: 40 }, (_, at) => copyFrom(`2001:db8:0:1::${at}`, at % 7));
    assert.ok((await Promise.all(flood)).every(({ statusCode }) => statusCode === 200));
    assert.equal(await count(), GUEST_ALLOWANCE);
    assert.equal(await countRows(db.selectFrom('copies')), GUEST_ALLOWANCE);

    await copyFrom('2001:db8:0:2::1');
    await copy(await signUp());
    skip(HOUR_MS);
    await copyFrom('2001:db8:0:1::1');
    assert.equal(await count(), GUEST_ALLOWANCE + 3);
});
