import assert from 'node:assert/strict';
import { test } from 'node:test';

import { filledFromVillage } from './fromVillage.js';

const [PUPPET, VIAL, FIREBALL, KING] = [90000000, 90000001, 90000022, 28000000];
const OWNED = { [PUPPET]: 18, [VIAL]: 12, [FIREBALL]: 20, [KING]: 61, 1000001: 13 };

test("empty inputs take the village's heroes, and its pieces that are not maxed", () => {
    assert.deepEqual(filledFromVillage({ pieces: [], heroLevels: {} }, OWNED), {
        pieces: [
            { id: VIAL, current: 12, target: 18 },
            { id: FIREBALL, current: 20, target: 27 },
        ],
        heroLevels: { [KING]: 61 },
    });
});

test("a later export raises a player's own list, and keeps its choice and targets", () => {
    const pieces = [
        { id: PUPPET, current: 9, target: 15 },
        { id: VIAL, current: 9, target: 15 },
    ];
    assert.deepEqual(filledFromVillage({ pieces, heroLevels: {} }, OWNED).pieces, [
        { id: VIAL, current: 12, target: 15 },
    ]);
});
