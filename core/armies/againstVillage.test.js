import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readArmyLink } from '../links/armyLink.js';
import { checkAgainstVillage } from './againstVillage.js';

const [WIZARD, DRAGON, KING, RAGE_VIAL] = [4000006, 4000008, 28000000, 90000001];

function check(code, levels) {
    const { missing, low, canRun } = checkAgainstVillage(readArmyLink(code), { hall: 12, levels });
    return {
        missing: missing.map(({ name }) => name),
        low: low.map(({ unit, level, top }) => `${unit.name} ${level}/${top}`),
        canRun,
    };
}

test('a village lacks what it has not unlocked, but never what the castle brings', () => {
    assert.deepEqual(check('i1x53u5x8-5x53s1x2', { [DRAGON]: 7 }), {
        missing: ['Yeti', 'Rage Spell'],
        low: [],
        canRun: false,
    });
    assert.ok(check('i1x53u5x8-1x107', { [DRAGON]: 7 }).canRun);
    assert.ok(!check('u15x8', { [DRAGON]: 7 }).canRun);
});

test('a Super Troop needs its troop at the level that boosts it', () => {
    assert.deepEqual(check('u5x83', { [WIZARD]: 8 }).missing, ['Super Wizard']);
    assert.ok(check('u5x83', { [WIZARD]: 9 }).canRun);
});

test('a low level is told, and does not stop the army', () => {
    assert.deepEqual(check('h0e1u5x8', { [DRAGON]: 4, [KING]: 30, [RAGE_VIAL]: 1 }), {
        missing: [],
        low: ['Rage Vial 1/15', 'Barbarian King 30/65', 'Dragon 4/7'],
        canRun: true,
    });
});

test('pieces are judged only when the village lists some', () => {
    assert.deepEqual(check('h0e0_10', { [KING]: 65 }).missing, []);
    assert.deepEqual(check('h0e0_10', { [KING]: 65, [RAGE_VIAL]: 15 }).missing, ['Giant Gauntlet']);
});
