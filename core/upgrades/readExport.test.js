import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { attempt } from '../RuleError.js';
import { PLANS } from '../plans/planKind.js';
import { readRecord } from '../records/readRecord.js';
import { forAll } from '../testing/property.js';
import { exportOf, newHallLists } from '../testing/villages.js';
import { DEFAULT_INPUTS } from './inputs.js';
import { planVillage } from './plans.js';
import { EXPORT_TEXT_LIMIT, readExport } from './readExport.js';

const lists = newHallLists(9);
const text = exportOf(lists);
const withRow = (row) => exportOf({ ...lists, traps: [row] });

test('an export reads the same however it was carried', () => {
    const carried = [
        `\ufeff ${text}\n`,
        JSON.stringify(JSON.parse(text), null, 4).replaceAll('\n', '\r\n'),
        `My village {main}:\n\`\`\`json\n${text}\n\`\`\`\nThanks!`,
        text.replace(/"(\w+)"/g, '“$1”'),
        text.replace(/.{70}/g, '$&\n'),
        exportOf({ ...lists, decos: [{ data: 18000001 }], boosts: {}, pets: null }),
    ];
    for (const other of carried) assert.deepEqual(readExport(other), readExport(text));
});

test('an export tells whose village it is, and the level of each piece', () => {
    const equipment = [{ data: 90000001, lvl: 12 }];
    const exported = readExport(exportOf({ ...lists, tag: '2ppo', equipment }));
    assert.deepEqual([exported.tag, exported.equipment], ['#2PP0', { 90000001: 12 }]);
    assert.equal(readExport(exportOf({ ...lists, tag: 'hidden' })).tag, null);
});

test('wrong or cut-off text gets a message that says where the export is', () => {
    const refusals = [
        ['', 'exportMissing'],
        ['#2PP', 'exportMissing'],
        ['{"tag":"#2PP","townHallLevel":12}', 'exportMissing'],
        [text.slice(0, -1), 'exportDamaged'],
        [text.slice(200), 'exportDamaged'],
        [text + text, 'exportDamaged'],
        [exportOf({ buildings: [] }), 'exportDamaged'],
        [withRow({ data: 12000000, lvl: -1 }), 'exportDamaged'],
        [withRow({ data: 12000000, lvl: 1, timer: 'soon' }), 'exportDamaged'],
        [withRow({ data: 12000000, lvl: 1, timer: 5, cnt: 5000 }), 'exportDamaged'],
        [withRow(null), 'exportDamaged'],
    ];
    for (const [wrong, code] of refusals)
        assert.throws(() => readExport(wrong), { code, message: /More Settings > Data Export/ });
});

test('an export past the limits is refused', () => {
    const tooLong = ' '.repeat(EXPORT_TEXT_LIMIT + 1);
    assert.throws(() => readExport(tooLong), { code: 'textTooLong' });
    assert.throws(() => planVillage(withRow({ data: 12000000, lvl: 1, cnt: 15_000 })), {
        code: 'tooManyUpgrades',
    });
});

test('a top hall whose every building has its own row still fits in a saved plan', () => {
    const split = (row, { kind }) => Array(kind === 'wall' ? 20 : row.cnt).fill({ ...row, cnt: 1 });
    const both = { ...newHallLists(19, split), ...newHallLists(10, split, 'builder') };
    const inputs = { ...DEFAULT_INPUTS, village: readExport(exportOf(both)) };
    assert.doesNotThrow(() => readRecord(PLANS, { tool: 'upgrade', inputs }));
});

test('a damaged export gives a plan or a named problem, never a crash', () => {
    const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.nat(30));
    const id = fc.constantFrom(1000001, 1000007, 1000084, 1000097, 4000031, 28000000, 5);
    const keys = ['lvl', 'cnt', 'timer', 'gear_up', 'supercharge', 'types', 'extra'];
    const row = fc.tuple(id, fc.dictionary(fc.constantFrom(...keys), value, { maxKeys: 3 }));
    forAll([row, fc.nat(text.length), fc.nat(12)], ([data, fields], at, length) => {
        for (const damaged of [
            withRow({ data, ...fields }),
            text.slice(0, at) + text.slice(at + length),
        ]) {
            const { value: plan, error } = attempt(() => planVillage(damaged));
            assert.ok(error || Number.isFinite(plan.finishSeconds));
        }
    });
});
