import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { PLANS } from '../plans/planKind.js';
import { readRecord } from '../records/readRecord.js';
import { bundledTables as tables } from '../tables/index.js';
import { anyDice, anyHall, anyOptions } from '../testing/anyVillage.js';
import { forAll } from '../testing/property.js';
import { EXPORTED_AT, exportOf, jobsOf, newHallLists, rushedVillage } from '../testing/villages.js';
import { HOUR_MS } from '../time.js';
import { carryOn, withFreshExport } from './carryOn.js';
import { DEFAULT_INPUTS, choicesOf, planInputs, switchWay, withChoices } from './inputs.js';
import { isEntryDone } from './listWork.js';
import { readExport } from './readExport.js';
import { timeIn } from './timeline.js';

const HOUR = 3600;
const after = (hours) => ({ startAt: EXPORTED_AT + hours * HOUR_MS });
const saved = (part, choices) =>
    withChoices({ ...DEFAULT_INPUTS, ...part }, { ...after(0), ...choices });
const typed = (...hours) => hours.map((count) => ({ seconds: count * HOUR }));
const listOf = (home, choices) =>
    saved({ way: 'list', lists: { home }, crews: { home: 2 } }, choices);
const hoursLeft = (inputs) => planInputs(inputs).finishSeconds / HOUR;

test('an upgrade that is added to a finished list takes its own time', () => {
    const carried = carryOn(listOf(typed(10, 8, 6)), after(96), tables);
    assert.ok(carried.lists.home.every(isEntryDone));
    assert.equal(
        hoursLeft({ ...carried, lists: { home: [...carried.lists.home, ...typed(48)] } }),
        48,
    );
});

test('Gold Pass spares what has begun, and potions are not drunk again', () => {
    const carried = carryOn(listOf(typed(30, 30, 10), { potions: 1 }), after(0.5), tables);
    assert.equal(choicesOf(carried).potions, 0);
    assert.equal(hoursLeft(carried), 20.5 + 10);
    assert.equal(hoursLeft(withChoices(carried, { builderDiscount: 20 })), 20.5 + 8);
});

test('a plan that is changed just after saving simply starts again', () => {
    const carried = carryOn(listOf(typed(10), { potions: 1 }), after(0.05), tables);
    assert.deepEqual([carried.lists.home, choicesOf(carried).potions], [typed(10), 1]);
});

test('a fresh export drops the potions, and an older one needs a yes', () => {
    const exportAt = (hours) => readExport(exportOf(newHallLists(9), after(hours).startAt));
    const inputs = saved({ village: exportAt(0) }, { potions: 3, builderDiscount: 20 });
    const { potions, builderDiscount } = choicesOf(withFreshExport(inputs, exportAt(5), after(5)));
    assert.deepEqual([potions, builderDiscount], [0, 20]);
    assert.throws(() => withFreshExport(inputs, exportAt(-5), after(5)), { code: 'exportOlder' });
});

test('each way keeps its own choices, and `options` only those that the first release reads', () => {
    const switched = (inputs, way) => ({ ...inputs, ...switchWay(inputs, way) });
    const inputs = saved({}, { builderDiscount: 20, heroesAtOnce: 1 });
    assert.equal(choicesOf(switched(inputs, 'list')).builderDiscount, 0);
    assert.deepEqual(choicesOf(switched(switched(inputs, 'list'), 'export')), choicesOf(inputs));
    assert.equal(Object.keys(inputs.options).length, 14);
});

const anyPick = fc
    .tuple(fc.constantFrom(1000008, 28000000, 4000008), fc.nat(5), fc.integer({ min: 1, max: 3 }))
    .map(([id, from, more]) => ({ id, from: from + 1, to: from + 1 + more, copies: more }));
const anyTime = fc.integer({ min: 1, max: 99 }).map((hours) => typed(hours)[0]);
const anyWay = fc.oneof(
    fc
        .array(fc.oneof(anyPick, anyTime), { minLength: 1 })
        .map((home) => ({ way: 'list', lists: { home } })),
    anyHall.map((home) => ({ way: 'hall', halls: { home } })),
    fc
        .tuple(anyHall, anyDice)
        .map((both) => ({ village: readExport(exportOf(rushedVillage(...both).lists)) })),
);

test('carrying a plan on, twice over, keeps just the jobs still to start and the running ends', () => {
    function check(way, { builders, apprentice, assistant, ...options }, shares) {
        let inputs = saved(way, options);
        for (const share of shares) {
            const before = planInputs(inputs);
            const moment =
                before.startSeconds + 600 + Math.floor((before.finishSeconds * share) / 100);
            inputs = carryOn(inputs, { startAt: timeIn(before, moment) + 999 }, tables);
            const later = planInputs(inputs);

            const described = (schedule, from) =>
                jobsOf(schedule)
                    .filter(({ end }) => end > from)
                    .map(({ id, task, level, isRunning, start, end }) =>
                        isRunning || start < from
                            ? `${id} ends ${end - from}`
                            : `${id} ${task} ${level}`,
                    )
                    .sort();
            assert.deepEqual(described(later, 0), described(before, moment));
            readRecord(PLANS, { tool: 'upgrade', inputs });
        }
    }
    const awake = anyOptions.map((options) => ({ ...options, sleep: null }));
    forAll([anyWay, awake, fc.tuple(fc.nat(60), fc.nat(60))], check, 60);
});
