import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { attempt } from './RuleError.js';
import * as core from './index.js';
import { forAll } from './testing/property.js';

// Our own field names, so that the junk gets past a function's first check.
const FIELDS =
    'heroes troops spells id count pet equipment current target league position stars potions remainingSeconds builders seconds sleep';
const junk = fc.anything({
    key: fc.constantFrom(...FIELDS.split(' ')),
    values: [fc.nat(20), fc.double(), fc.string(), fc.boolean(), fc.constantFrom(null, undefined)],
    maxDepth: 3,
});
const TAKE_A_SECOND_INPUT = ['checkArmy', 'fitArmy', 'planList', 'planNewHall', 'planVillage'];

const { RuleError, bundledTables, ...rules } = core;

for (const [name, rule] of Object.entries(rules)) {
    test(`${name} answers any input, or refuses it with a code`, () => {
        const inputs = TAKE_A_SECOND_INPUT.includes(name) ? [junk, junk] : [junk];
        forAll(
            inputs,
            (...given) => {
                const { value, error } = attempt(() => rule(...given));
                assert.ok(value !== undefined || error instanceof RuleError);
            },
            500,
        );
    });
}

test('an army from code needs only the lists that it uses', () => {
    const army = { heroes: [{ id: 0 }], troops: [{ id: 0, count: 10 }] };
    assert.deepEqual(core.checkArmy(army, 12, bundledTables), { problems: [], unknowns: [] });
    assert.throws(() => core.checkArmy('u10x0', 12), { code: 'armyMalformed' });
    assert.throws(() => core.lowestHall({ troops: [{ id: 0, count: -1 }] }), {
        code: 'armyCountInvalid',
    });
});
