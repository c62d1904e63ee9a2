import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bundledTables } from '../../core/tables/index.js';
import { madeUpLayoutLink } from '../../core/testing/links.js';
import { DAY_MS } from '../../core/time.js';
import { startTestServer } from '../testing/testServer.js';
import { asForm, plainPicture } from '../testing/uploads.js';

const itemsAt = async (client, path) => (await client.get(path)).body.items;
const undo = async (curator, { body }) => (await curator.post(`/console/undo/${body.undoId}`)).body;
const reportCounts = async (curator) =>
    (await itemsAt(curator, '/console/attention')).map(({ reportCount }) => reportCount);

test('Select all reaches everything that matches, and nothing else', async (t) => {
    const { curator, guest } = await startTestServer(t);
    const links = Array.from({ length: 250 }, (_, seed) =>
        madeUpLayoutLink(seed, { hall: seed < 130 ? 9 : 10 }),
    );
    await curator.post('/console/layouts/import?state=draft', asForm(links.join('\n')));

    const ids = await itemsAt(curator, '/console/layouts/ids?state=draft&village=main&level=9');
    const publish = () => curator.post('/console/layouts/state', { ids, state: 'published' });
    assert.deepEqual([(await publish()).body.count, (await publish()).body.count], [130, 0]);

    const counts = await itemsAt(guest, '/layouts/counts');
    assert.deepEqual(
        counts.map(({ level, count }) => [level, count]),
        [[9, 130]],
    );
    assert.deepEqual(await itemsAt(curator, '/console/attention/ids?reason=noPicture'), ids);
});

test('Undo of a retire restores each state and its reports, and spares what was edited since', async (t) => {
    const { curator, guest, signUp, addLayout, skip } = await startTestServer(t);
    const layouts = [await addLayout(), await addLayout({ state: 'draft' }), await addLayout()];
    const ids = layouts.map(({ id }) => id);
    const leaver = await signUp();
    for (const client of [guest, leaver]) await client.post(`/layouts/${ids[0]}/report`);

    const retiring = await curator.post('/console/layouts/state', { ids, state: 'retired' });
    assert.deepEqual(await itemsAt(guest, '/layouts'), []);
    skip(1000);
    await leaver.delete('/account');
    await curator.patch(`/layouts/${ids[2]}`, { title: 'Truly dead' });

    assert.deepEqual(
        [await undo(curator, retiring), await undo(curator, retiring)],
        [{ count: 2 }, { count: 0 }],
    );
    const states = await Promise.all(
        ids.map(async (id) => (await curator.get(`/layouts/${id}`)).body.state),
    );
    assert.deepEqual(states, ['published', 'draft', 'retired']);
    assert.deepEqual(await reportCounts(curator), [1]);
    assert.equal((await undo(curator, { body: { undoId: 'unknown' } })).code, 'undoExpired');
});

test('Undo of a publish leaves a draft that was never published', async (t) => {
    const { curator, addLayout } = await startTestServer(t);
    const { id } = await addLayout({ state: 'draft' });
    await undo(
        curator,
        await curator.post('/console/layouts/state', { ids: [id], state: 'published' }),
    );
    const { state, publishedAt } = (await curator.get(`/layouts/${id}`)).body;
    assert.deepEqual([state, publishedAt], ['draft', null]);
});

test('an old card does not publish what was retired meanwhile', async (t) => {
    const { curator, addLayout } = await startTestServer(t);
    const { id, version } = await addLayout({ state: 'draft' });
    await curator.patch(`/layouts/${id}`, { state: 'retired' });
    const late = await curator.post('/console/layouts/state', {
        ids: [id],
        state: 'published',
        version,
    });
    assert.equal(late.body.code, 'staleEdit');
});

test('Undo of a check brings back the reports and the idle days', async (t) => {
    const { guest, signUp, addLayout, skip } = await startTestServer(t);
    const { id } = await addLayout();
    skip(80 * DAY_MS);
    await guest.post(`/layouts/${id}/report`);
    const curator = await signUp({ role: 'curator' });
    const counts = async () => (await curator.get('/console/attention/counts')).body;

    const checking = await curator.post('/console/layouts/checked', { ids: [id] });
    assert.deepEqual(await counts(), { reported: 0, idle: 0, noPicture: 1 });
    await undo(curator, checking);
    assert.deepEqual(await counts(), { reported: 1, idle: 1, noPicture: 1 });
    assert.equal((await guest.get(`/layouts/${id}`)).body.lastOpenedAt, null);
});

test('an army that no longer fits the tables stays a draft, and the rest are published', async (t) => {
    const { curator, guest } = await startTestServer(t);
    const ids = [];
    for (const count of [10, 200]) {
        const army = {
            name: `${count} barbarians`,
            level: 9,
            difficulty: 'easy',
            gameLink: `u${count}x0`,
        };
        ids.push((await curator.post('/armies', army)).body.id);
    }
    await curator.put('/tables/hallCapacities/9', {
        value: { ...bundledTables.hallCapacities[9], troops: 100 },
    });

    const { body } = await curator.post('/console/armies/state', { ids, state: 'published' });
    assert.deepEqual([body.count, body.refused], [1, 1]);
    assert.deepEqual(
        (await itemsAt(guest, '/armies')).map(({ name }) => name),
        ['10 barbarians'],
    );

    const link = encodeURIComponent(
        'Try https://link.clashofclans.com/de?action=CopyArmy&army=u200x0',
    );
    assert.deepEqual(await itemsAt(curator, `/console/armies/ids?link=${link}`), [ids[1]]);
});

test("each figure of the grid is the length of its cell's list", async (t) => {
    const { curator, guest, addLayout } = await startTestServer(t);
    const { imageUrl } = (
        await curator.post('/pictures', asForm(await plainPicture(64, 36).png().toBuffer()))
    ).body;
    const { id } = await addLayout({ imageUrl });
    await guest.post(`/layouts/${id}/confirm`);
    for (const fields of [{ imageUrl }, {}, { state: 'draft' }]) await addLayout(fields);

    const place = { village: 'main', level: 12, category: 'war' };
    assert.deepEqual(await itemsAt(curator, '/console/coverage'), [
        { ...place, count: 3, unpictured: 1, unconfirmed: 2 },
    ]);
    for (const [lacks, length] of [
        ['', 3],
        ['picture', 1],
        ['confirmation', 2],
    ]) {
        const query = new URLSearchParams({ ...place, state: 'published', lacks });
        assert.equal((await itemsAt(curator, `/console/layouts?${query}`)).length, length);
    }
});
