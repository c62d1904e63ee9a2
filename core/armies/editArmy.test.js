import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readArmyLink, writeArmyCode } from '../links/armyLink.js';
import { bundledTables } from '../tables/index.js';
import { unitsOffered, withCount, withHero, withHeroChanged, withoutHero } from './editArmy.js';

const after = (code, step, ...details) => writeArmyCode(step(readArmyLink(code), ...details));
const offered = (group, hall) =>
    unitsOffered(group, bundledTables.hallCapacities[hall], bundledTables).map(({ name }) => name);

test('a count is set in place, added at the end, or taken out at zero', () => {
    assert.equal(after('u1x8-2x5-3x8', withCount, 'troops', 8, 5), 'u5x8-2x5');
    assert.equal(after('u1x8', withCount, 'sieges', 52, 1), 'u1x8-1x52');
    assert.equal(after('i1x8u1x8', withCount, 'castleTroops', 8, 0), 'u1x8');
});

test('a hero arrives with its own equipment, and a pet follows one hero', () => {
    assert.equal(after('h0', withHero, 1, bundledTables), 'h0-1e2_3');
    assert.equal(after('h0-1', withoutHero, 0), 'h1');
    assert.equal(after('h0p3-1p4', withHeroChanged, 1, { pet: 3 }), 'h0-1p3');
    assert.equal(after('h0p3-2', withHeroChanged, 2, { mode: 1 }), 'h0p3-2m1');
});

test('a hall is offered what it has unlocked, and its castle whatever fits', () => {
    assert.deepEqual(offered('spells', 6), ['Lightning Spell', 'Healing Spell']);
    assert.deepEqual(offered('sieges', 11), []);
    assert.ok(!offered('troops', 19).includes('Ice Wizard'));

    const donated = offered('castleTroops', 7);
    assert.ok(donated.includes('Root Rider'));
    assert.ok(!donated.includes('Golem') && !donated.includes('Barch Squad'));
});
