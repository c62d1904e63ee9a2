import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { forAll } from '../testing/property.js';
import { reapplyEdits } from './reapplyEdits.js';

test("only the curator's own cells are laid over the newer row", () => {
    const opened = {
        name: 'Canon',
        gate: 7,
        levels: [
            [1, 60, 999],
            [2, 120, 20],
        ],
    };
    const edited = {
        name: 'Canon',
        gate: undefined,
        levels: [
            [1, '2m', '999'],
            [2, 120, 20],
            [3, '1d'],
        ],
    };
    const newer = {
        name: 'Cannon',
        gate: 7,
        unconfirmed: true,
        levels: [
            [1, 60, 10],
            [2, 120, 25],
        ],
    };
    assert.deepEqual(reapplyEdits(opened, edited, newer), {
        name: 'Cannon',
        gate: undefined,
        unconfirmed: true,
        levels: [
            [1, '2m', 10],
            [2, 120, 25],
            [3, '1d'],
        ],
    });
});

test('a list follows whoever changed its length, and never gets a hole', () => {
    assert.deepEqual(reapplyEdits([1, 2, 3], [9, 2, 3], [1, 2]), [9, 2]);
    assert.deepEqual(reapplyEdits([1, 2, 3], [1, 2], [5, 2, 3]), [5, 2]);
    assert.deepEqual(reapplyEdits([1, 2], [1, 2, 3], [1]), [1, 2, 3]);
});

test('with nothing newer the edits stand, and with no edits the newer row does', () => {
    const row = fc.record(
        { levels: fc.array(fc.array(fc.nat(3))), size: fc.nat(3) },
        { noNullPrototype: true },
    );
    forAll([row, row], (opened, other) => {
        assert.deepEqual(reapplyEdits(opened, other, opened), other);
        assert.deepEqual(reapplyEdits(opened, opened, other), other);
    });
});
