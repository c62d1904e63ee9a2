import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { createBudget } from './budget.js';

test('no second holds more tasks than the budget, even across a burst', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    const inBudget = createBudget({ perSecond: 9, queueLimit: 100 });
    const starts = [];
    const add = (count) => {
        for (let index = 0; index < count; index += 1)
            inBudget(async () => starts.push(Date.now()));
    };

    add(1);
    for (let ms = 0; ms < 6000; ms += 50) {
        if (ms === 950) add(39);
        await settle();
        t.mock.timers.tick(50);
    }
    assert.equal(starts.length, 40);
    assert.ok(starts.slice(9).every((start, index) => start - starts[index] >= 1000));
    assert.equal(starts[8], 950);
});
