import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { attempt } from '../RuleError.js';
import { libraryLevels } from '../library/levels.js';
import { forAll } from '../testing/property.js';
import { TABLE_NAMES, bundledTables, overlayTables } from './index.js';
import { readRow } from './readRow.js';

const withoutNulls = (row) =>
    Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));
const cannon = bundledTables.upgradeDurations[1000008];
const bronze = bundledTables.medalRewards[48000001];

test('every bundled row passes as it is, under its own key', () => {
    for (const table of TABLE_NAMES) {
        for (const [key, row] of Object.entries(bundledTables[table])) {
            assert.deepEqual(withoutNulls(readRow(table, row, { key }).value), withoutNulls(row));
        }
    }
});

test('numbers may be typed with any thousands separator, but not as fractions', () => {
    const withCost = (cost) => ({ ...cannon, levels: [[1, '5', cost, ' 1 ']] });
    for (const cost of ['1500000', '1,500,000', '1.500.000', '1 500 000']) {
        assert.deepEqual(readRow('upgradeDurations', withCost(cost)).value.levels, [
            [1, 5, 1500000, 1],
        ]);
    }
    for (const cost of ['1.5', '1,5', 1.125, '-4', '2M']) {
        assert.throws(() => readRow('upgradeDurations', withCost(cost)), { code: 'rowNumber' });
    }
});

test('a malformed row is refused with the field at fault', () => {
    const cases = [
        ['upgradeDurations', { ...cannon, name: ' ' }, 'rowMissing', 'name'],
        [
            'upgradeDurations',
            {
                ...cannon,
                levels: [
                    [1, 5, 5, 1],
                    [3, 5, 5, 1],
                ],
            },
            'rowLevelGap',
            'levels.2.level',
        ],
        ['upgradeDurations', { ...cannon, gate: 7 }, 'rowReference', 'gate'],
        ['upgradeDurations', { ...cannon, gate: 1000007 }, 'rowMissing', 'levels.1.gateLevel'],
        ['medalRewards', { ...bronze, medals: [46, 44] }, 'rowCountExact', 'medals'],
        ['medalRewards', { ...bronze, medals: bronze.medals.with(3, 400) }, 'rowRises', 'medals.4'],
        ['medalRewards', { ...bronze, sizes: [15, 20] }, 'rowSizeUnpriced', 'sizes.2'],
        ['armyUnits', { kind: 'equipment', id: 99, name: 'Lamp' }, 'rowMissing', 'hero'],
        ['hallCapacities', { ...bundledTables.hallCapacities[19], hall: 22 }, 'rowNumber', 'hall'],
    ];
    for (const [table, row, code, field] of cases) {
        const { error } = attempt(() => readRow(table, row));
        assert.deepEqual([error?.code, error?.details.field], [code, field]);
    }
});

test('any value in any field is read or refused, never a crash, and reading twice changes nothing', () => {
    const rows = TABLE_NAMES.map((table) => [table, Object.values(bundledTables[table]).at(-1)]);
    forAll(
        [fc.constantFrom(...rows), fc.nat(), fc.jsonValue()],
        ([table, row], pick, junk) => {
            const name = Object.keys(row)[pick % Object.keys(row).length];
            const { value: read } = attempt(() => readRow(table, { ...row, [name]: junk }));
            if (read) assert.deepEqual(readRow(table, read.value), read);
        },
        1000,
    );
});

test('a new hall reaches the library, and leaves the bundled tables alone', () => {
    const row = readRow('hallCapacities', { ...bundledTables.hallCapacities[19], hall: 20 });
    assert.equal(
        libraryLevels('main', overlayTables([{ table: 'hallCapacities', ...row }])).at(-1),
        20,
    );
    assert.equal(libraryLevels('main').at(-1), 19);
});
