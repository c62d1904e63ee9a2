import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { PLANS } from '../../core/plans/planKind.js';
import { startTestServer } from '../testing/testServer.js';

const planOf = (changes) => ({
    id: randomUUID(),
    tool: 'potion',
    name: 'Queen',
    inputs: { potions: 3, left: '20h' },
    result: { seconds: 0 },
    ...changes,
});

test('a plan is saved, edited under its id, and deleted', async (t) => {
    const player = await (await startTestServer(t)).signUp();
    const plan = planOf();
    await player.put('/plans', plan);
    await player.put('/plans', { ...plan, name: 'King' });

    const { items } = (await player.get('/plans')).body;
    assert.deepEqual(
        items.map(({ name, inputs }) => [name, inputs]),
        [['King', plan.inputs]],
    );

    await player.delete(`/plans/${plan.id}`);
    assert.deepEqual((await player.get('/plans')).body.items, []);
});

test("knowing a plan's id does not reach it", async (t) => {
    const { signUp } = await startTestServer(t);
    const [owner, other] = [await signUp(), await signUp()];
    const plan = planOf();
    await owner.put('/plans', plan);

    await other.put('/plans', { ...plan, name: 'Mine now' });
    await other.delete(`/plans/${plan.id}`);
    assert.deepEqual(
        (await owner.get('/plans')).body.items.map(({ name }) => name),
        ['Queen'],
    );
});

test('the limits on size and number hold, also when saves race', async (t) => {
    const player = await (await startTestServer(t)).signUp();
    const large = planOf({ inputs: { text: 'x'.repeat(PLANS.sizeLimit) } });
    assert.equal((await player.put('/plans', large)).body.code, 'planTooLarge');

    await Promise.all(
        Array.from({ length: PLANS.limit + 5 }, () => player.put('/plans', planOf())),
    );
    const { items } = (await player.get('/plans')).body;
    assert.equal(items.length, PLANS.limit);
    assert.equal((await player.put('/plans', planOf({ id: items[0].id }))).status, 200);
});

test('a stale save or deletion gets 409, and one without a version goes through', async (t) => {
    const player = await (await startTestServer(t)).signUp();
    const plan = planOf();
    const save = (changes) => player.put('/plans', { ...plan, ...changes });

    assert.equal((await save({ version: 0 })).body.version, 1);
    assert.equal((await save({ version: 1, name: 'From B' })).body.version, 2);
    for (const stale of [
        await save({ version: 1, name: 'From A' }),
        await save({ version: 0, name: 'From A' }),
        await player.delete(`/plans/${plan.id}?version=1`),
    ]) {
        assert.deepEqual([stale.status, stale.body.code], [409, 'staleEdit']);
    }
    assert.equal((await player.get('/plans')).body.items[0].name, 'From B');

    assert.equal((await save({ name: 'Old app' })).body.version, 3);
    assert.deepEqual((await player.get('/plans?versionsOnly=true')).body.items, [
        { id: plan.id, version: 3 },
    ]);
});

test('of two saves that race from one version, one wins', async (t) => {
    const player = await (await startTestServer(t)).signUp();
    const { body: plan } = await player.put('/plans', planOf());
    const answers = await Promise.all(
        ['A', 'B'].map((name) => player.put('/plans', { ...plan, name })),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('a village made again under its tag is not taken for the deleted one', async (t) => {
    const player = await (await startTestServer(t)).signUp();
    const village = { id: 'tag-2PP', tag: '2pp', hall: 12 };
    const { body: first } = await player.put('/villages', village);
    assert.deepEqual([first.tag, first.exported, first.planning], ['#2PP', null, {}]);

    await player.delete('/villages/tag-2PP');
    await player.put('/villages', { ...village, hall: 13 });
    assert.equal((await player.put('/villages', first)).status, 409);
});

test("a kind's own check guards its route", async (t) => {
    const player = await (await startTestServer(t)).signUp();
    const army = { id: randomUUID(), name: ' ', level: 12, gameLink: 'link' };
    const village = { id: 'tag-2PP', hall: 12 };
    for (const [path, body, code] of [
        ['/own-armies', army, 'armyNameMissing'],
        ['/villages', { ...village, tag: '#abc!' }, 'tagInvalid'],
        ['/villages', { ...village, exported: { home: 1 } }, 'recordInvalid'],
        ['/villages', { ...village, planning: { text: 'x'.repeat(50_000) } }, 'recordTooLarge'],
    ]) {
        assert.equal((await player.put(path, body)).body.code, code);
    }
});
