import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { DAY_MS, isoAfter } from '../../core/time.js';
import { countRows } from '../db/helpers.js';
import { GUEST_ALLOWANCE } from '../library/allowances.js';
import { startTestServer } from '../testing/testServer.js';

const AT = '2027-03-10T12:00:00.000Z';

async function withLayout(t) {
    const server = await startTestServer(t, { at: AT });
    const layout = await server.addLayout();
    const tell = async (client, what, query = {}) =>
        (await client.post(`/layouts/${layout.id}/${what}?${new URLSearchParams(query)}`)).body;
    const count = async (url, client = server.guest) => (await client.get(url)).body.items.length;
    const reports = () => countRows(server.db.selectFrom('linkReports'));
    return { ...server, layout, tell, count, reports };
}

test('a yes restarts the idle days, and the layout is confirmed for 90', async (t) => {
    const { guest, newGuest, signUp, skip, now, tell, count } = await withLayout(t);
    skip(80 * DAY_MS);
    const curator = await signUp({ role: 'curator' });
    const standing = async () => [
        await count('/layouts?confirmed=true'),
        (await guest.get('/layouts/counts')).body.items[0].confirmed,
        await count('/console/layouts?lacks=confirmation', curator),
        await count('/console/attention?reason=idle', curator),
    ];
    assert.deepEqual(await standing(), [0, 0, 1, 1]);

    const lastOpenedAt = now().toISOString();
    assert.deepEqual(await tell(guest, 'confirm'), { counted: true, lastOpenedAt });
    assert.deepEqual(await tell(guest, 'confirm'), { counted: false, lastOpenedAt });
    const late = await tell(newGuest(), 'confirm', { openedAt: isoAfter(now(), -DAY_MS) });
    assert.equal(late.lastOpenedAt, lastOpenedAt);
    assert.deepEqual(await standing(), [1, 1, 0, 0]);

    skip(91 * DAY_MS);
    assert.equal(await count('/layouts?confirmed=true&level=12'), 0);
});

test('reports and confirmations end with their link, and a late one misses the new link', async (t) => {
    const { guest, newGuest, curator, layout, tell, reports } = await withLayout(t);
    const edit = async (body) => (await curator.patch(`/layouts/${layout.id}`, body)).body;
    await tell(guest, 'report');
    await tell(newGuest(), 'confirm');
    assert.equal((await edit({ title: 'Renamed' })).lastOpenedAt, AT);
    assert.equal(await reports(), 1);

    assert.equal((await edit({ gameLink: madeUpLayoutLink('new') })).lastOpenedAt, null);
    for (const what of ['report', 'confirm']) {
        assert.equal((await tell(guest, what, { gameLink: layout.gameLink })).counted, false);
    }
    assert.equal(await reports(), 0);

    assert.equal((await tell(guest, 'report')).counted, true);
    await edit({ state: 'retired' });
    assert.equal(await reports(), 0);
});

test('one person reports once, signed in or not, and their own yes takes it back', async (t) => {
    const { app, signUp, layout, reports } = await withLayout(t);
    const device = { 'x-install-id': randomUUID() };
    const signedIn = { ...device, authorization: `Bearer ${(await signUp()).token}` };
    const tell = (what, headers) =>
        app.inject({ method: 'POST', url: `/layouts/${layout.id}/${what}`, headers });

    await tell('report', device);
    await tell('report', signedIn);
    assert.equal(await reports(), 1);
    await tell('confirm', signedIn);
    assert.equal(await reports(), 0);
});

test("an address's guests add a bounded number of confirmations and reports a day", async (t) => {
    const { newGuest, signUp, addLayout, skip, tell, reports } = await withLayout(t);
    for (const what of ['confirm', 'report']) {
        const flood = Array.from({ length: GUEST_ALLOWANCE + 5 }, () => tell(newGuest(), what));
        const counted = (await Promise.all(flood)).filter((answer) => answer.counted);
        assert.equal(counted.length, GUEST_ALLOWANCE, what);
    }
    assert.equal(await reports(), GUEST_ALLOWANCE);

    let last;
    for (let reported = 1; reported <= GUEST_ALLOWANCE; reported += 1) {
        last = `/layouts/${(await addLayout()).id}/report`;
        const { status } = await newGuest().post(last);
        assert.equal(status, reported < GUEST_ALLOWANCE ? 200 : 429);
    }
    assert.equal((await newGuest().post(last)).body.code, 'tooManyReports');
    assert.equal((await (await signUp()).post(last)).body.counted, true);
    skip(DAY_MS);
    assert.equal((await newGuest().post(last)).body.counted, true);
});
