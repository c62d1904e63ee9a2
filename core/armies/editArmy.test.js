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

test('a hero comes back as it left, but for a pet that another has taken', () => {
    const [warden] = readArmyLink('h2m1p3e4_24').heroes;
    assert.equal(after('h0p4', withHero, 2, bundledTables, warden), 'h0p4-2m1p3e4_24');
    assert.equal(after('h0p3', withHero, 2, bundledTables, warden), 'h0p3-2m1e4_24');
});

test('a group is offered whatever fits it, locked or not, but no event unit', () => {
    assert.ok(offered('spells', 6).includes('Rage Spell'));
    assert.deepEqual(offered('sieges', 11), []);
    assert.ok(!offered('troops', 19).includes('Ice Wizard'));

    const donated = offered('castleTroops', 7);
    assert.ok(donated.includes('Root Rider'));
    assert.ok(!donated.includes('Golem') && !donated.includes('Barch Squad'));
});
