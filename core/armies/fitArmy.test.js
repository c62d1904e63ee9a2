import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { libraryLevels } from '../library/levels.js';
import { readArmyLink, writeArmyCode } from '../links/armyLink.js';
import { bundledTables, overlayTables } from '../tables/index.js';
import { anyArmy, anyArmyWithUnknowns } from '../testing/armies.js';
import { forAll } from '../testing/property.js';
import { checkAgainstVillage } from './againstVillage.js';
import { checkArmy } from './checkArmy.js';
import { GROUP_NAMES, listContents, totalSpace } from './contents.js';
import { fitArmy } from './fitArmy.js';
import { isSupport } from './roles.js';

const anyHall = fc.constantFrom(...libraryLevels('main'));

function fit(code, hall, ...more) {
    const { army, changes } = fitArmy(readArmyLink(code), hall, ...more);
    const said = changes.map(({ unit, from, to, reason, replacement }) =>
        reason ? `${unit.name}: ${replacement?.name ?? reason}` : `${unit.name}: ${from} to ${to}`,
    );
    return { code: writeArmyCode(army), said };
}

test('an army grows in proportion, and is topped up with what suits it', () => {
    assert.equal(fit('u5x8-8x5s1x2', 12).code, 'u10x8-16x5s5x2-1x5');
    assert.equal(fit('u10x59', 12).code, 'u9x59-2x5');
});

test('what is locked is swapped for the nearest in role, and each swap is told', () => {
    assert.deepEqual(fit('h0p10e1_17-4u10x110-7x123s1x98-4x2', 14), {
        code: 'h0p3e1_14-4u10x53-7x123-2x6s1x1-4x2-1x5',
        said: [
            'Root Rider: Yeti',
            'Yeti: 0 to 10',
            'Wizard: 0 to 2',
            'Revive Spell: Healing Spell',
            'Healing Spell: 0 to 1',
            'Freeze Spell: 0 to 1',
            'Spirit Fox: Unicorn',
            'Giant Arrow: Spiky Ball',
        ],
    });
});

test('Root Riders and Druids become Yetis and Healers, and Wall Breakers stay few', () => {
    assert.equal(fit('u10x110-7x123', 12).code, 'u10x53-7x7-2x1');
    assert.equal(fit('u16x110-2x5-5x4s3x2-5x5', 12).code, 'u14x53-4x5-4x4s3x2-5x5');
    assert.equal(fit('u10x4', 12).code, 'u10x4-14x53-2x6');
});

test('the smallest Super Troop, the last hero and what the castle cannot hold give way', () => {
    const { said } = fit('h0-1-2-6i1x177u1x28-40x26-20x55', 11);
    assert.deepEqual(
        said.filter((line) => !/\d/.test(line)),
        ['Super Wall Breaker: Wall Breaker', 'Meteor Golem: P.E.K.K.A', 'Minion Prince: noRoom'],
    );
});

test('a locked hero gives its slot to one that the hall has', () => {
    assert.equal(fit('h4e6_7-1e2_17u220x1', 9).code, 'h0e0_1-1e2_17u220x1');
});

test("a stand-in never takes another hero's pet", () => {
    assert.equal(fit('h0p4-1p3u300x1', 14).code, 'h0p2-1p3u300x1');
});

test('a village gets stand-ins that it owns', () => {
    const levels = { 4000001: 9, 4000009: 7, 26000002: 5, 28000000: 50, 90000008: 9 };
    const { code } = fit('h0e10_1u15x53s5x2-1x5', 12, bundledTables, levels);
    assert.equal(code, 'h0e8_1u11x9-5x1s5x2');
});

test("a curator's row without a role keeps the one that ships, and a new unit is a fighter", () => {
    const rootRider = { kind: 'troop', id: 110, name: 'Root Rider', space: 20, hall: 15 };
    const healer = { kind: 'troop', id: 7, name: 'Healer', space: 14, hall: 6 };
    const newcomer = { kind: 'troop', id: 107, name: 'Newcomer', space: 14, hall: 19 };
    const tables = overlayTables(
        [rootRider, healer, newcomer].map((value) => ({
            table: 'armyUnits',
            key: String(4000000 + value.id),
            value,
        })),
    );
    assert.equal(fit('u10x110-7x123', 12, tables).code, 'u10x53-7x7-2x1');
    assert.equal(fit('u20x107', 12, tables).said[0], 'Newcomer: Yeti');
});

test('a spell of unknown size takes at least 1', () => {
    assert.equal(fit('d2x5-1x153u14x8', 12).code, 'd1x5-1x153u14x8');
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

test('a fitted camp is full, its support keeps to its share, and every change is told', () => {
    forAll([anyArmy(), anyHall], (army, hall) => {
        const outcome = fitArmy(army, hall);
        const [before, after] = [army, outcome.army].map((each) => listContents(each));
        const room = bundledTables.hallCapacities[hall].troops;
        assert.equal(totalSpace(after.troops), room);

        const shareOf = (stacks) =>
            totalSpace(stacks.filter(({ unit }) => isSupport(unit))) / (totalSpace(stacks) || 1);
        const support = after.troops.filter(({ unit }) => isSupport(unit));
        const rounding = totalSpace(support.map(({ unit }) => ({ unit, count: 0.5 }))) / room;
        assert.ok(shareOf(after.troops) <= shareOf(before.troops) + rounding + 1e-9);

        for (const group of GROUP_NAMES) {
            const counts = new Map(before[group].map(({ unit, count }) => [unit.id, count]));
            for (const change of outcome.changes.filter((each) => each.group === group)) {
                if (change.to > 0) counts.set(change.unit.id, change.to);
                else counts.delete(change.unit.id);
            }
            assert.deepEqual(
                new Map(after[group].map(({ unit, count }) => [unit.id, count])),
                counts,
            );
        }
    });
});

test('any village can run any army that was fitted to it', () => {
    const anyLevels = fc
        .subarray(Object.keys(bundledTables.armyUnits))
        .map((owned) => Object.fromEntries([4000000, ...owned].map((gameId) => [gameId, 8])));
    forAll([anyArmy(), anyHall, anyLevels], (army, hall, levels) => {
        const fitted = fitArmy(army, hall, bundledTables, levels).army;
        assert.ok(checkAgainstVillage(fitted, { hall, levels }).canRun);
        assert.deepEqual(fitArmy(fitted, hall, bundledTables, levels).changes, []);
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
