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
