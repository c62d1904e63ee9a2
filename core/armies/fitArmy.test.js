import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { libraryLevels } from '../library/levels.js';
import { readArmyLink, writeArmyCode } from '../links/armyLink.js';
import { bundledTables } from '../tables/index.js';
import { anyArmy, anyArmyWithUnknowns } from '../testing/armies.js';
import { forAll } from '../testing/property.js';
import { checkArmy } from './checkArmy.js';
import { GROUP_NAMES, listContents, measureStacks } from './contents.js';
import { fitArmy } from './fitArmy.js';

const anyHall = fc.constantFrom(...libraryLevels('main'));

function fit(code, hall) {
    const { army, changes } = fitArmy(readArmyLink(code), hall);
    const said = changes.map(({ unit, from, to, reason }) => [unit.name, reason ?? [from, to]]);
    return { code: writeArmyCode(army), said };
}

test('an army grows in proportion', () => {
    assert.equal(fit('u5x8-8x5s1x2', 12).code, 'u10x8-16x5s5x2');
});

test('what is locked goes, the rest fills its room, and each change is told', () => {
    assert.deepEqual(fit('h2m1e4-0p4e1_17u8x110-4x8-4x5s1x98-1x2', 7), {
        code: 'h0e1u8x8-8x5s3x2',
        said: [
            ['Root Rider', 'armyUnitLocked'],
            ['Dragon', [4, 8]],
            ['Balloon', [4, 8]],
            ['Revive Spell', 'armyUnitLocked'],
            ['Rage Spell', [1, 3]],
            ['Grand Warden', 'armyUnitLocked'],
            ['Phoenix', 'armyUnitLocked'],
            ['Giant Arrow', 'armyEquipmentWrongHero'],
        ],
    });
});

test('the smallest super troop, the last hero and what has no room give way', () => {
    const { said } = fit('h0-1-2-6i1x177u1x28-40x26-20x55', 11);
    assert.deepEqual(
        said.filter(([, reason]) => typeof reason === 'string'),
        [
            ['Super Wall Breaker', 'superLimit'],
            ['Meteor Golem', 'noRoom'],
            ['Minion Prince', 'noRoom'],
        ],
    );
});

test('a lone unit outlives a shrinking army', () => {
    assert.equal(fit('u1x13-320x1', 8).code, 'u1x13-170x1');
});

test('an unknown unit is kept, and the room that it may need is not given away', () => {
    assert.deepEqual(fit('u4x107-5x8', 12), { code: 'u4x107-5x8', said: [] });
});

test('any army, once fitted, is legal, and fitting it again changes nothing', () => {
    forAll([anyArmyWithUnknowns, anyHall], (army, hall) => {
        const fitted = fitArmy(army, hall).army;
        assert.deepEqual(checkArmy(fitted, hall).problems, []);
        assert.deepEqual(fitArmy(fitted, hall), { army: fitted, changes: [] });
    });
});

test('a fitted group has no room for one more of its units, and its changes are all told', () => {
    forAll([anyArmy(), anyHall], (army, hall) => {
        const outcome = fitArmy(army, hall);
        const [before, after] = [army, outcome.army].map((each) => listContents(each));
        for (const group of GROUP_NAMES) {
            const { used, isUncertain } = measureStacks(after[group]);
            const left = bundledTables.hallCapacities[hall][group] - used;
            assert.ok(isUncertain || after[group].every(({ unit }) => unit.space > left));

            const counts = new Map(before[group].map(({ unit, count }) => [unit.id, count]));
            for (const change of outcome.changes.filter((each) => each.group === group)) {
                if (change.to > 0) counts.set(change.unit.id, change.to);
                else counts.delete(change.unit.id);
            }
            assert.deepEqual(
                after[group].map(({ unit, count }) => [unit.id, count]),
                [...counts],
            );
        }
    });
});

test('units of one size keep their shares to within one', () => {
    const count = fc.integer({ min: 10, max: 200 });
    forAll([fc.tuple(count, count, count), anyHall], (counts, hall) => {
        const troops = counts.map((each, id) => ({ id, count: each }));
        const { army } = fitArmy({ ...readArmyLink('u1x0'), troops }, hall);
        const scale = bundledTables.hallCapacities[hall].troops / counts.reduce((a, b) => a + b);
        for (const stack of army.troops) {
            assert.ok(Math.abs(stack.count - counts[stack.id] * scale) <= 1);
        }
    });
});
