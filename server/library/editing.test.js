import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { readLayoutLink } from '../../core/links/layoutLink.js';
import { madeUpLayoutLink } from '../../core/testing/links.js';
import { findDuplicate } from '../layouts/links.js';
import { startTestServer } from '../testing/testServer.js';

const NEW_ITEMS = {
    layouts: { gameLink: madeUpLayoutLink('once'), title: 'Ring', category: 'war' },
    armies: { gameLink: 'u10x8s6x0', name: 'Zap', level: 7, difficulty: 'easy' },
};

test("a retried Publish makes no twin, takes the last try's state, and undoes no edit", async (t) => {
    const { curator } = await startTestServer(t);
    for (const [table, fields] of Object.entries(NEW_ITEMS)) {
        const body = { ...fields, newId: randomUUID(), state: 'draft' };
        const send = (more) => curator.post(`/${table}`, { ...body, ...more });
        const tries = await Promise.all([send(), send()]);
        assert.deepEqual(
            tries.map((one) => one.body.id),
            [body.newId, body.newId],
        );
        assert.equal((await send({ state: 'published' })).body.state, 'published');
        assert.equal((await send({ state: 'published' })).body.version, 2);

        await curator.patch(`/${table}/${body.newId}`, { state: 'retired' });
        assert.equal((await send({ state: 'published' })).body.code, 'staleEdit');
        assert.equal((await curator.get(`/console/${table}`)).body.items.length, 1);
    }
});

test('players can tell a retired item from a wrong address, and learn nothing of a draft', async (t) => {
    const { db, guest, curator, addLayout } = await startTestServer(t);
    const [shown, retired] = [await addLayout(), await addLayout()];
    const draft = await addLayout({ state: 'draft' });
    await curator.patch(`/layouts/${retired.id}`, { state: 'retired' });
    const read = async (id) => (await guest.get(`/layouts/${id}`)).body;

    assert.equal((await read(`${shown.id.toUpperCase()}).`)).id, shown.id);
    assert.equal((await read(retired.id)).details.reason, 'retired');
    assert.equal((await read(shown.id.slice(0, -3))).details.reason, 'unknown');
    assert.deepEqual(await read(draft.id), await read(randomUUID()));

    const duplicateOf = ({ gameLink }) => findDuplicate(db, readLayoutLink(gameLink).id);
    assert.equal((await duplicateOf(shown)).details.id, shown.id);
    assert.equal(await duplicateOf(draft), undefined);
});

test('one call tells a device which of its items changed or went', async (t) => {
    const { guest, curator, addLayout } = await startTestServer(t);
    const held = [await addLayout(), await addLayout(), await addLayout()];
    const [, relinked, retired] = held;
    const gameLink = madeUpLayoutLink('new');
    await curator.patch(`/layouts/${relinked.id}`, { gameLink });
    await curator.patch(`/layouts/${retired.id}`, { state: 'retired' });

    const { changed, gone } = (await guest.post('/layouts/check', { items: held })).body;
    assert.deepEqual(changed, [(await guest.get(`/layouts/${relinked.id}`)).body]);
    assert.deepEqual([changed[0].gameLink, gone], [gameLink, [retired.id]]);
});

test('the console finds a layout by the link that it has or had, and by what it lacks', async (t) => {
    const { curator, addLayout } = await startTestServer(t);
    const [layout] = [await addLayout({ category: 'trophy' }), await addLayout()];
    const links = [madeUpLayoutLink('second'), layout.gameLink, madeUpLayoutLink('third')];
    for (const gameLink of links) await curator.patch(`/layouts/${layout.id}`, { gameLink });
    const find = async (query) =>
        (await curator.get(`/console/layouts?${new URLSearchParams(query)}`)).body;

    const queries = [
        ...links.map((link) => ({ link: `Dead? ${link}` })),
        { village: 'main', level: 12, category: 'trophy', lacks: 'picture' },
    ];
    for (const query of queries) {
        assert.deepEqual(
            (await find(query)).items.map(({ id }) => id),
            [layout.id],
        );
    }
    assert.equal((await find({ link: 'no link' })).code, 'layoutLinkMissing');
});
