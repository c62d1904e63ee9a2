import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { createBudget } from './budget.js';

const LIMITS = { perSecond: 9, backgroundPerSecond: 4, errandLimit: 24, addressLimit: 500 };
const STEP_MS = 10;

/** A budget on a clock of its own. `ask` resolves to how long it waited, or to its error's code. */
function setUp(t, limits) {
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    const inBudget = createBudget({ ...LIMITS, ...limits });
    const starts = [];
    let asked = 0;

    function ask(errand, key = (asked += 1)) {
        const since = Date.now();
        return inBudget(key, async () => starts.push(Date.now()), errand).then(
            () => Date.now() - since,
            ({ code }) => code,
        );
    }
    async function run(seconds, onStep) {
        for (let ms = 0; ms < seconds * 1000; ms += STEP_MS) {
            onStep?.(ms);
            await settle();
            t.mock.timers.tick(STEP_MS);
        }
    }
    const askMany = (count, errand) => Array.from({ length: count }, () => ask(errand));
    return { ask, askMany, run, starts };
}

test('no second holds more tasks than the budget, even across a burst', async (t) => {
    const { askMany, run, starts } = setUp(t);
    askMany(1, { address: 'a' });
    await run(6, (ms) => ms === 950 && askMany(39, { address: 'a' }));
    assert.equal(starts.length, 40);
    assert.ok(starts.slice(9).every((start, index) => start - starts[index] >= 1000));
    assert.equal(starts[8], 950);
});

test('a flood from one address fails nobody else, and leaves the snapshots their share', async (t) => {
    const { ask, run } = setUp(t);
    const [flood, other] = [[], []];
    let snapshots = 0;
    (async () => {
        for (; snapshots < 100; snapshots += 1) await ask();
    })();
    await run(15, (ms) => {
        if (ms % 60 === 0 && ms < 10_000) flood.push(ask({ address: 'flood' }));
        if (ms % 1000 === 0 && ms < 10_000) other.push(ask({ address: 'other' }));
    });

    assert.ok((await Promise.all(other)).every((waited) => waited < 1500));
    assert.ok(snapshots >= 15 * 3.5, `${snapshots} background look-ups`);
    const waits = await Promise.all(flood.slice(0, 60));
    assert.ok(waits.includes('gameRateLimited'));
    assert.ok(waits.every((waited) => waited === 'gameRateLimited' || waited < 9000));
});

test('six leagues from one address are all read, and its next look-up does not wait for them', async (t) => {
    const { ask, askMany, run } = setUp(t);
    const wars = [1, 2, 3, 4, 5, 6].flatMap(() => askMany(28, { address: 'home' }));
    let player;
    await run(22, (ms) => {
        if (ms === 3000) player = ask({ address: 'home' });
    });
    assert.ok((await Promise.all(wars)).every(Number.isInteger));
    assert.ok((await player) < 1000);
});

test('those who ask for one thing share a task, which starts at the first of their turns', async (t) => {
    const { ask, askMany, run, starts } = setUp(t);
    const slow = { address: 'slow' };
    askMany(40, slow);
    const shared = [ask(slow, 'war'), ask(undefined, 'war'), ask({ address: 'other' }, 'war')];
    await run(6);
    assert.ok((await Promise.all(shared)).every((waited) => waited < 1200));
    assert.equal(starts.length, 41);
});

test('past the limit of waiting addresses, a new one is refused at once', async (t) => {
    const { ask, run } = setUp(t, { perSecond: 1, addressLimit: 2 });
    const waits = ['a', 'b', 'c', 'd', 'b'].map((address) => ask({ address }));
    await run(5);
    const isRefused = (await Promise.all(waits)).map((waited) => waited === 'gameRateLimited');
    assert.deepEqual(isRefused, [false, false, false, true, false]);
});
