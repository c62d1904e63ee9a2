import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RuleError } from '../RuleError.js';
import { readArmyLink } from '../links/armyLink.js';
import { bundledTables, overlayTables } from '../tables/index.js';
import { contentsAsText } from './armyText.js';
import { checkArmy, doubtsAboutSize, lowestHall } from './checkArmy.js';
import { listContents, measureContents } from './contents.js';

const messagesAt = (hall, code) =>
    checkArmy(readArmyLink(code), hall).problems.map(
        (problem) => new RuleError(problem.code, problem.details).message,
    );

test('each fault is named exactly', () => {
    const faults = [
        [7, 'u11x8', 'The troops take 220 space, and Town Hall 7 has 200.'],
        [7, 's4x2', 'The spells take 8 space, and Town Hall 7 has 6.'],
        [12, 'u2x51-2x52', 'Too many Siege Machines: 4, where Town Hall 12 holds 3.'],
        [8, 'h0-1', 'Too many heroes: 2, where Town Hall 8 takes 1.'],
        [7, 'i5x5', "The Clan Castle's troops take 25 space, and Town Hall 7 has 20."],
        [7, 'd1x9', "The Clan Castle's spells take 1 space, and Town Hall 7 has 0."],
        [9, 'i1x51', 'Too many Siege Machines in the Clan Castle: 1, where Town Hall 9 holds 0.'],
        [12, 'u1x26-1x27-1x28', 'Too many kinds of Super Troop: 3, where Town Hall 12 allows 2.'],
        [12, 'u1x110-1x110', 'Root Rider is locked until Town Hall 15.'],
        [12, 'h0p3', 'Unicorn is locked until Town Hall 14.'],
        [12, 'u1x30', 'Ice Wizard is only available during its event.'],
        [12, 'i1x195', 'Barch Squad cannot be donated to the Clan Castle.'],
        [12, 'h0e17', 'Giant Arrow is on a hero who cannot use it.'],
        [12, 'h0e1_1', 'Rage Vial is equipped twice.'],
        [12, 'h0-0', 'Barbarian King is in the army twice.'],
        [15, 'h0p4-1p4-2p4', 'Phoenix follows more than one hero.'],
    ];
    for (const [hall, code, message] of faults) assert.deepEqual(messagesAt(hall, code), [message]);
});

test('sieges take no camp space, and the castle ignores locks and the super troop limit', () => {
    assert.deepEqual(messagesAt(12, 'u14x8-3x52'), []);
    assert.deepEqual(messagesAt(10, 'i1x26-1x27-1x28-1x188d1x120'), []);
});

test('the lowest hall follows locks and room, and some armies have none', () => {
    assert.equal(lowestHall(readArmyLink('u1x8')), 7);
    assert.equal(lowestHall(readArmyLink('u13x8')), 11);
    assert.equal(lowestHall(readArmyLink('u18x8')), null);
});

test('an unknown unit is kept and flagged, refuses nothing, and makes its meter uncertain', () => {
    const army = readArmyLink('u4x107-10x8');
    assert.deepEqual(checkArmy(army, 9), {
        problems: [],
        unknowns: [{ code: 'armyUnitUnknown', details: { id: 107 } }],
    });
    const contents = listContents(army);
    assert.deepEqual(measureContents(contents).troops, { used: 204, isUncertain: true });
    assert.equal(contentsAsText(contents), 'Troops: 4× Unknown unit 107, 10× Dragon');
});

test('a unit of unknown size takes at least 1', () => {
    assert.equal(lowestHall(readArmyLink('u400x107')), null);
    assert.deepEqual(messagesAt(12, 'd2x5-1x153'), [
        "The Clan Castle's spells take 3 space, and Town Hall 12 has 2.",
    ]);
});

test('a squad that may shrink at a hall is in doubt there, and over elsewhere', () => {
    const doubtsAt = (hall, code) =>
        doubtsAboutSize(readArmyLink(code), hall).map((doubt) => doubt.code);
    assert.deepEqual(messagesAt(19, 'u8x204'), []);
    assert.deepEqual(doubtsAt(19, 'u8x204'), ['armySpaceMayFall']);
    assert.deepEqual(doubtsAt(19, 'u7x204'), []);
    assert.equal(messagesAt(18, 'u8x204').length, 1);
    assert.equal(messagesAt(19, 'u9x204').length, 1);
});

test("a curator's new unit and hall are checked like any other", () => {
    const hall = { ...bundledTables.hallCapacities[19], hall: 20, troops: 400 };
    const unit = { kind: 'troop', id: 107, name: 'Newcomer', space: 40, hall: 20 };
    const tables = overlayTables([
        { table: 'hallCapacities', key: '20', value: hall },
        { table: 'armyUnits', key: '4000107', value: unit },
    ]);
    assert.equal(lowestHall(readArmyLink('u10x107'), tables), 20);
    assert.throws(() => checkArmy(readArmyLink('u1x0'), 20), { code: 'armyLevelUnsupported' });
});
