import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { bundledTables, overlayTables } from '../tables/index.js';
import { forAll } from '../testing/property.js';
import { ORES, oreForPiece, planOre, topEquipmentLevel } from './ore.js';

const RAGE_VIAL = 90000001;
const GIANT_GAUNTLET = 90000010;
const BLIZZARD_AXE = 90000063;

const withCommonLevels = (...rows) => {
    const { common } = bundledTables.oreCosts;
    const value = { ...common, levels: [...common.levels, ...rows] };
    return overlayTables([{ table: 'oreCosts', key: 'common', value }]);
};

test('a piece of each rarity costs the published total', () => {
    const toTop = (id) => oreForPiece({ id, current: 1, target: topEquipmentLevel(id) });
    assert.deepEqual(toTop(RAGE_VIAL), { shiny: 27260, glowy: 1920, starry: 0 });
    assert.deepEqual(toTop(GIANT_GAUNTLET), { shiny: 56060, glowy: 3720, starry: 480 });
    assert.deepEqual(toTop(BLIZZARD_AXE), { shiny: 79760, glowy: 5100, starry: 705 });
});

test('the current level is not paid for again', () => {
    assert.deepEqual(oreForPiece({ id: GIANT_GAUNTLET, current: 8, target: 9 }), {
        shiny: 1800,
        glowy: 200,
        starry: 10,
    });
});

test('the target must be higher', () => {
    for (const target of [9, 3])
        assert.throws(() => oreForPiece({ id: RAGE_VIAL, current: 9, target }), {
            message: 'Target must be higher.',
        });
});

test('levels outside the table and unknown pieces are refused', () => {
    for (const target of [19, 0, 2.5, '9', undefined]) {
        assert.throws(() => oreForPiece({ id: RAGE_VIAL, current: 1, target }), {
            code: 'equipmentLevelInvalid',
            details: { highest: 18, field: 'target' },
        });
    }
    assert.throws(() => oreForPiece({ id: 7, current: 1, target: 2 }), {
        code: 'equipmentUnknown',
    });
});

test('the total leaves out a piece with an error', () => {
    const { costs, total } = planOre([
        { id: RAGE_VIAL, current: 1, target: 18 },
        { id: BLIZZARD_AXE, current: 5, target: 5 },
        { id: GIANT_GAUNTLET, current: 1, target: 27 },
    ]);
    assert.equal(costs[1].error.code, 'targetNotHigher');
    assert.deepEqual(total, { shiny: 83320, glowy: 5640, starry: 480 });
});

test("a curator's level and piece are priced, and a skipped level is named", () => {
    const top = { id: RAGE_VIAL, current: 18, target: 19 };
    assert.deepEqual(oreForPiece(top, withCommonLevels([19, 2800, 5, 1])), {
        shiny: 2800,
        glowy: 5,
        starry: 1,
    });
    assert.throws(() => oreForPiece({ ...top, target: 20 }, withCommonLevels([20, 1, 1, 1])), {
        code: 'oreCostMissing',
        details: { level: 19 },
    });

    const value = { id: 90000099, name: 'Tin Whistle', hero: 28000000, rarity: 'epic' };
    const tables = overlayTables([{ table: 'equipment', key: '90000099', value }]);
    assert.equal(oreForPiece({ id: value.id, current: 1, target: 27 }, tables).starry, 480);
});

test('stopping on the way costs the same ore', () => {
    const stops = fc.uniqueArray(fc.integer({ min: 1, max: 27 }), { minLength: 3, maxLength: 3 });
    forAll([stops], (levels) => {
        const [low, middle, high] = levels.toSorted((a, b) => a - b);
        const cost = (current, target) => oreForPiece({ id: GIANT_GAUNTLET, current, target });
        for (const ore of ORES)
            assert.equal(cost(low, middle)[ore] + cost(middle, high)[ore], cost(low, high)[ore]);
    });
});
