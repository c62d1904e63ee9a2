import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { attempt } from '../RuleError.js';
import { forAll } from '../testing/property.js';
import { countBonuses, payClan, toggleBonus } from './payout.js';

const season = { league: 48000012, position: 1, warSize: 15, warsWon: 0 };
const roster = [
    { id: 'a', name: 'Ada', stars: 12, attacks: 7 },
    { id: 'b', name: 'Bo', stars: 5 },
    { id: 'c', name: 'Cy', stars: 12, attacks: 5 },
    { id: 'd', name: 'Di', stars: 18 },
    { id: 'e', name: 'Ed', stars: 0 },
];

test("bonuses are the league's own for the war size, plus one for each win", () => {
    assert.equal(countBonuses({ ...season, warsWon: 4 }).available, 6);
    assert.equal(countBonuses({ ...season, warSize: 30, warsWon: 7 }).available, 11);
    assert.throws(() => countBonuses({ ...season, league: 48000022, warSize: 30 }), {
        code: 'warSizeInvalid',
    });
    assert.throws(() => countBonuses({ ...season, warsWon: 8 }), { code: 'warsWonInvalid' });
});

test('5 v 5 has its own count, and a size that the tables lack is never taken for another', () => {
    const small = { ...season, warSize: 5, warsWon: 3 };
    assert.equal(countBonuses(small).available, 3);
    assert.equal(countBonuses({ ...small, league: 48000013 }).available, 4);
    assert.throws(() => countBonuses({ ...small, league: 48000016 }), { code: 'warSizeInvalid' });
    assert.equal(countBonuses({ ...small, league: 48000016, guaranteed: 2 }).available, 5);
    assert.equal(countBonuses({ ...small, guaranteed: 2 }).available, 3);
});

test('bonuses are suggested by stars, and a tie goes to fewer attacks', () => {
    const { givenIds, members, medals } = payClan({ ...season, roster });
    assert.deepEqual(givenIds, ['d', 'c']);
    assert.deepEqual(
        members.map((member) => [member.medals, member.starsShort]),
        [
            [274, 0],
            [192, 3],
            [349, 0],
            [349, 0],
            [55, 8],
        ],
    );
    assert.equal(medals, 1219);
});

test('a member without a star is never suggested, but can be chosen', () => {
    const plenty = { ...season, warsWon: 7, roster };
    assert.ok(!payClan(plenty).givenIds.includes('e'));
    assert.deepEqual(payClan({ ...plenty, bonusIds: ['e', 'gone'] }).givenIds, ['e']);
});

test('a bonus past the last is refused until one is taken back', () => {
    const payout = payClan({ ...season, roster });
    assert.throws(() => toggleBonus(payout, 'b'), { code: 'bonusesSpent' });

    const freed = payClan({ ...season, roster, bonusIds: toggleBonus(payout, 'c') });
    assert.deepEqual(toggleBonus(freed, 'b'), ['d', 'b']);
});

test('no order of taps and changed wins gives more bonuses than there are', () => {
    const step = fc.tuple(fc.constantFrom(...roster.map(({ id }) => id)), fc.nat(3));
    forAll([fc.array(step, { maxLength: 30 })], (steps) => {
        let bonusIds = null;
        for (const [id, warsWon] of steps) {
            const payout = payClan({ ...season, warsWon, roster, bonusIds });
            assert.ok(payout.members.filter(({ bonus }) => bonus).length <= 2 + warsWon);
            bonusIds = attempt(() => toggleBonus(payout, id)).value ?? bonusIds;
        }
    });
});
