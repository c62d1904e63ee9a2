import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { forAll } from '../testing/property.js';
import { planLineUps } from './lineUps.js';
import { numbersFrom, sumOf } from './rules.js';

const smallCase = fc.record({
    warSize: fc.integer({ min: 1, max: 3 }),
    starsPerAttack: fc.integer({ min: 1, max: 3 }),
    rounds: fc.integer({ min: 5, max: 7 }).map((first) => numbersFrom(first, 7)),
    members: fc.array(
        fc.record({
            stars: fc.nat(9),
            hall: fc.integer({ min: 14, max: 17 }),
            isAlways: fc.nat(4).map((luck) => luck === 0),
            isFielded: fc.boolean(),
            away: fc.subarray([5, 6, 7], { maxLength: 2 }),
        }),
        { minLength: 2, maxLength: 5 },
    ),
});

/** What is sought, most important first, as one number. `turns` is by member. */
function worthOf({ members, starsPerAttack }, turns) {
    const total = (valueOf) =>
        sumOf([...members.keys()], (index) => valueOf(members[index], turns[index]));
    return [
        total((_, played) => played),
        total(({ isAlways }, played) => (isAlways ? played : 0)),
        total(({ stars }, played) => Math.min(8, stars + played * starsPerAttack)),
        total(({ hall }, played) => hall * played),
    ].reduce((worth, part) => worth * 1000 + part);
}

/** Tries every line-up in every round. */
function bestWorth(given, rounds = given.rounds, turns = given.members.map(() => 0)) {
    if (rounds.length === 0) return worthOf(given, turns);
    const { members, warSize } = given;
    let best = 0;
    for (let bits = 0; bits < 2 ** members.length; bits += 1) {
        const plays = members.map((_, index) => (bits >> index) & 1);
        const hasAbsentee = members.some(
            ({ away }, index) => plays[index] && away.includes(rounds[0]),
        );
        if (hasAbsentee || sumOf(plays, Number) > warSize) continue;
        const after = turns.map((count, index) => count + plays[index]);
        best = Math.max(best, bestWorth(given, rounds.slice(1), after));
    }
    return best;
}

test('the line-ups are allowed, and as good as the best of all that there are', () => {
    const check = (given) => {
        const planned = planLineUps(given);
        for (const round of given.rounds) {
            const lineUp = planned.filter(({ plays }) => plays.includes(round));
            assert.ok(lineUp.length <= given.warSize);
            assert.ok(lineUp.every(({ away }) => !away.includes(round)));
        }
        const turns = planned.map(({ plays }) => plays.length);
        assert.equal(worthOf(given, turns), bestWorth(given));
    };
    forAll([smallCase], check, 400);
});

test('a member who can play any round makes way for one who has only one', () => {
    const member = { hall: 15, isAlways: false, isFielded: false, away: [] };
    const members = [
        { ...member, stars: 6, hall: 17 },
        { ...member, stars: 6, away: [7] },
    ];
    const planned = planLineUps({ members, rounds: [6, 7], warSize: 1, starsPerAttack: 2 });
    assert.deepEqual(
        planned.map(({ plays }) => plays),
        [[7], [6]],
    );
});
