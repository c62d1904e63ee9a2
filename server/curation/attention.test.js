import assert from 'node:assert/strict';
import { test } from 'node:test';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { DAY_MS } from '../../core/time.js';
import { startTestServer } from '../testing/testServer.js';
import { asForm, plainPicture } from '../testing/uploads.js';

const report = (client, { id }) => client.post(`/layouts/${id}/report`);

async function startConsole(t) {
    const server = await startTestServer(t, { at: '2027-01-01T12:00:00Z' });
    // A new session each time, since these tests outlast one.
    const asCurator = () => server.signUp({ role: 'curator' });
    const list = async (query) =>
        (await (await asCurator()).get(`/console/attention?${query}`)).body;
    const titles = async (reason) =>
        (await list(`reason=${reason}`)).items.map(({ title }) => title);
    return { ...server, asCurator, list, titles };
}

test('each visitor reports a layout once, and reports never hide it', async (t) => {
    const { addLayout, guest, newGuest, signUp, list } = await startConsole(t);
    const [once, often] = [await addLayout({ title: 'Once' }), await addLayout({ title: 'Often' })];

    const racing = await Promise.all([1, 2, 3].map(() => report(guest, once)));
    assert.equal(racing.filter(({ body }) => body.counted).length, 1);
    for (const client of [guest, newGuest(), await signUp()]) await report(client, often);

    const first = await list('limit=1');
    const second = await list(`limit=1&cursor=${first.next}`);
    assert.deepEqual(
        [...first.items, ...second.items].map(({ title, reportCount }) => [title, reportCount]),
        [
            ['Often', 3],
            ['Once', 1],
        ],
    );
    assert.equal(second.next, null);
    assert.equal((await guest.get('/layouts')).body.items.length, 2);
});

test("drafts cannot be reported, and a deleted account's reports go with it", async (t) => {
    const { addLayout, guest, signUp, titles } = await startConsole(t);
    assert.equal((await report(guest, await addLayout({ state: 'draft' }))).status, 404);

    const player = await signUp();
    assert.equal((await report(player, await addLayout())).body.counted, true);
    await player.delete('/account');
    assert.deepEqual(await titles('reported'), []);
});

test('a layout is idle 75 days after it was published, copied or checked', async (t) => {
    const { addLayout, guest, skip, asCurator, titles } = await startConsole(t);
    const copied = await addLayout({ title: 'Copied' });
    const left = await addLayout({ title: 'Left' });
    await addLayout({ title: 'Draft', state: 'draft' });
    await report(guest, left);

    skip(74 * DAY_MS);
    assert.deepEqual(await titles('idle'), []);
    await guest.post(`/layouts/${copied.id}/copy`);
    skip(DAY_MS);
    assert.deepEqual(await titles('idle'), ['Left']);

    await (await asCurator()).post('/console/layouts/checked', { ids: [left.id] });
    assert.deepEqual([await titles('idle'), await titles('reported')], [[], []]);
    skip(74 * DAY_MS);
    assert.deepEqual(await titles('idle'), ['Copied']);
    assert.equal((await report(guest, left)).body.counted, true);
});

test('a new link clears the reports and keeps the favourites; a new title does not clear them', async (t) => {
    const { addLayout, curator, signUp, titles } = await startConsole(t);
    const layout = await addLayout();
    const player = await signUp();
    await player.put('/favourites', { add: [{ itemType: 'layout', itemId: layout.id }] });
    await report(player, layout);

    await curator.patch(`/layouts/${layout.id}`, { title: 'Renamed' });
    assert.deepEqual(await titles('reported'), ['Renamed']);

    const gameLink = madeUpLayoutLink('new');
    await curator.patch(`/layouts/${layout.id}`, { gameLink });
    assert.deepEqual(await titles('reported'), []);
    assert.equal((await player.get('/favourites')).body.items[0].item.gameLink, gameLink);
});

test('layouts without a picture are listed and counted, and a selection is retired', async (t) => {
    const { addLayout, curator, guest, titles } = await startConsole(t);
    const { imageUrl } = (
        await curator.post('/pictures', asForm(await plainPicture(64, 36).png().toBuffer()))
    ).body;
    await addLayout({ title: 'Pictured', imageUrl });
    const bare = [
        await addLayout(),
        await addLayout({ imageUrl: 'https://pictures.example/a.png' }),
    ];
    const counts = await curator.get('/console/attention/counts');
    assert.deepEqual(counts.body, { reported: 0, idle: 0, noPicture: 2 });
    assert.equal((await guest.get('/layouts')).body.items.length, 3);

    const retired = await curator.post('/console/layouts/retire', {
        ids: bare.map(({ id }) => id),
    });
    assert.equal(retired.body.count, 2);
    assert.deepEqual(await titles('noPicture'), []);
    assert.equal((await guest.get('/layouts')).body.items.length, 1);
    const stale = await curator.patch(`/layouts/${bare[0].id}`, { state: 'published', version: 1 });
    assert.equal(stale.status, 409);
});

test('only curators see or act on the list', async (t) => {
    const { addLayout, guest, signUp } = await startConsole(t);
    const ids = [(await addLayout()).id];
    for (const client of [guest, await signUp()]) {
        const answers = await Promise.all([
            client.get('/console/attention'),
            client.get('/console/attention/counts'),
            client.post('/console/layouts/checked', { ids }),
            client.post('/console/layouts/retire', { ids }),
        ]);
        assert.deepEqual(
            answers.map(({ status }) => status),
            [403, 403, 403, 403],
        );
    }
});
