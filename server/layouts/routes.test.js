import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { seedStarters } from '../start.js';
import { startTestServer } from '../testing/testServer.js';

const titlesAt = async (client, url) =>
    (await client.get(url)).body.items.map(({ title }) => title);

async function readAll(client, query) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
        const { body } = await client.get(`/layouts?${new URLSearchParams({ ...query, cursor })}`);
        items.push(...body.items);
        cursor = body.next;
    }
    return items;
}

test('the starters are 558 layouts with distinct titles, on every page exactly once', async (t) => {
    const { guest } = await startTestServer(t, { starters: true });
    for (const sort of ['newest', 'copies']) {
        const layouts = await readAll(guest, { sort });
        assert.equal(layouts.length, 558);
        assert.equal(new Set(layouts.map(({ title }) => title)).size, 558);
        assert.ok(layouts.every(({ copyCount, imageUrl }) => copyCount === 0 && imageUrl === null));
    }
});

test('a retired starter does not come back at the next start', async (t) => {
    const { db, now, guest, curator } = await startTestServer(t, { starters: true });
    const [first] = (await guest.get('/layouts')).body.items;
    await curator.patch(`/layouts/${first.id}`, { state: 'retired' });

    await seedStarters(db, now());
    assert.equal((await readAll(guest, {})).length, 557);
});

test('filters, counts and search find what was published', async (t) => {
    const { guest, addLayout, skip } = await startTestServer(t);
    await addLayout({ title: 'Élan 100%', traits: ['anti-air'] });
    skip(1000);
    await addLayout({ title: 'Loot box', category: 'farming' });
    await addLayout({ title: 'Peak', gameLink: madeUpLayoutLink(1, { hall: 7, slot: 'CC:0' }) });

    assert.deepEqual(await titlesAt(guest, '/layouts?village=main&level=12'), [
        'Loot box',
        'Élan 100%',
    ]);
    assert.deepEqual(await titlesAt(guest, '/layouts?category=farming'), ['Loot box']);
    assert.deepEqual(await titlesAt(guest, '/layouts?village=capital&level=0'), ['Peak']);
    for (const q of ['elan', 'AIR anti', 'anti-air', '%']) {
        assert.deepEqual(
            await titlesAt(guest, `/layouts?q=${encodeURIComponent(q)}`),
            ['Élan 100%'],
            q,
        );
    }
    assert.deepEqual(await titlesAt(guest, '/layouts?q=_'), []);

    const { items } = (await guest.get('/layouts/counts')).body;
    assert.deepEqual(
        items.find(({ village }) => village === 'capital'),
        { village: 'capital', level: 0, category: 'war', count: 1, traits: {}, confirmed: 0 },
    );
});

test('drafts and retired layouts reach players by no route', async (t) => {
    const { guest, curator, signUp, addLayout } = await startTestServer(t);
    const player = await signUp();
    for (const state of ['draft', 'retired']) {
        const { id } = await addLayout({ state });
        const favourite = { itemType: 'layout', itemId: id };
        for (const client of [guest, player]) {
            assert.deepEqual(await titlesAt(client, `/layouts?state=${state}`), []);
            assert.equal((await client.get(`/layouts/${id}`)).status, 404);
            assert.equal((await client.post(`/layouts/${id}/copy`)).status, 404);
            assert.equal(
                (await client.post('/favourites/lookup', { items: [favourite] })).body.items[0]
                    .item,
                null,
            );
        }
        assert.ok(
            (await player.put('/favourites', { add: [favourite] })).body.items.every(
                ({ item }) => item === null,
            ),
        );
        assert.equal((await curator.get(`/layouts/${id}`)).body.state, state);
    }
    assert.deepEqual((await guest.get('/layouts/counts')).body.items, []);
});

test('a publish, a copy and a retirement each show in the very next answer', async (t) => {
    const { guest, curator, addLayout } = await startTestServer(t);
    const counts = async () =>
        (await guest.get('/layouts')).body.items.map(({ copyCount }) => copyCount);
    assert.deepEqual(await counts(), []);
    const { id } = await addLayout();
    assert.deepEqual(await counts(), [0]);
    await guest.post(`/layouts/${id}/copy`);
    assert.deepEqual(await counts(), [1]);
    await curator.patch(`/layouts/${id}`, { state: 'retired' });
    assert.deepEqual(await counts(), []);
});

test('a list is gzipped for those who ask, and not sent again when unchanged', async (t) => {
    const { guest } = await startTestServer(t, { starters: true });
    const { body, headers } = await guest.get('/layouts', undefined, { 'accept-encoding': 'gzip' });
    assert.equal(JSON.parse(gunzipSync(body)).items.length, 30);
    assert.ok(body.length <= 5000);
    assert.equal(
        (await guest.get('/layouts', undefined, { 'if-none-match': headers.etag })).status,
        304,
    );
});

test('only the rebuilt link is stored, and a duplicate names the layout that has it', async (t) => {
    const { curator, addLayout } = await startTestServer(t);
    const link = madeUpLayoutLink('twice');
    const first = await addLayout({
        title: 'Ring road',
        gameLink: `Try ${link.replace('/en', '/fr/')}&utm=x !`,
    });
    assert.equal(first.gameLink, link);

    const second = await curator.post('/layouts', {
        gameLink: link,
        title: 'Again',
        category: 'war',
    });
    assert.equal(second.status, 409);
    assert.match(second.body.message, /Ring road/);
});

test('of two edits of one version, one wins; publishing again keeps the date added', async (t) => {
    const { curator, addLayout, skip } = await startTestServer(t);
    const { id, version, publishedAt } = await addLayout();
    const edits = ['A', 'B'].map((title) => curator.patch(`/layouts/${id}`, { title, version }));
    assert.deepEqual((await Promise.all(edits)).map(({ status }) => status).sort(), [200, 409]);

    skip(60_000);
    await curator.patch(`/layouts/${id}`, { state: 'retired' });
    assert.equal(
        (await curator.patch(`/layouts/${id}`, { state: 'published' })).body.publishedAt,
        publishedAt,
    );
});

test('a made-up page marker gets a clear refusal', async (t) => {
    const { guest } = await startTestServer(t);
    for (const cursor of ['x', 'x~y~z', '99999999999~y~z']) {
        assert.equal(
            (await guest.get(`/layouts?sort=copies&cursor=${cursor}`)).body.code,
            'badCursor',
        );
    }
});

test('a blank filter is no filter', async (t) => {
    const { guest, addLayout } = await startTestServer(t);
    await addLayout({ title: 'Ring road' });
    for (const query of ['village&level&category', 'village=main&level=12&category=&sort=']) {
        assert.deepEqual(await titlesAt(guest, `/layouts?${query}`), ['Ring road']);
    }
});

test('a layout sent back as it was read keeps its picture address', async (t) => {
    const { curator, addLayout } = await startTestServer(t);
    const { id } = await addLayout({ imageUrl: 'https://example.com/base.jpg' });
    const { body: read } = await curator.get(`/layouts/${id}`);
    const { body } = await curator.patch(`/layouts/${id}`, { ...read, title: 'Renamed' });
    assert.deepEqual([body.title, body.pictureSource], ['Renamed', 'https://example.com/base.jpg']);
});
