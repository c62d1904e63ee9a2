import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { forAll } from '../testing/property.js';
import { HOUR_SECONDS as HOUR } from '../time.js';
import { applyPotions } from './builderPotions.js';

const afterPotions = (hours, potions) => applyPotions({ remainingSeconds: hours * HOUR, potions });

test('each potion takes 9 hours off', () => {
    assert.deepEqual(afterPotions(50, 3), { seconds: 23 * HOUR, inGame: null });
    assert.deepEqual(afterPotions(30, 3), { seconds: 3 * HOUR, inGame: null });
    assert.deepEqual(afterPotions(5, 0), { seconds: 5 * HOUR, inGame: null });
});

test('20 hours and 3 potions leave nothing, and take 2 hours with 2 potions in the game', () => {
    assert.deepEqual(afterPotions(20, 3), {
        seconds: 0,
        inGame: { seconds: 2 * HOUR, potions: 2 },
    });
});

test('the real wait is given even where some time is left', () => {
    assert.deepEqual(afterPotions(28, 3), {
        seconds: HOUR,
        inGame: { seconds: 10080, potions: 3 },
    });
});

test('more than 10 potions, part of one, or a negative time is refused', () => {
    for (const potions of [11, -1, 1.5, '3'])
        assert.throws(() => afterPotions(20, potions), { code: 'potionCountInvalid' });
    for (const hours of [-1, NaN])
        assert.throws(() => afterPotions(hours, 1), { code: 'potionTimeInvalid' });
});

test('the wait agrees with a builder simulated minute by minute', () => {
    forAll([fc.nat(900), fc.nat(10)], (tens, potions) => {
        let minutes = 0;
        for (let work = tens * 10; work > 0; minutes += 1) work -= minutes < potions * 60 ? 10 : 1;

        const { seconds, inGame } = applyPotions({ remainingSeconds: tens * 600, potions });
        assert.equal(inGame?.seconds ?? seconds, minutes * 60);
        assert.ok(seconds >= 0);
    });
});
