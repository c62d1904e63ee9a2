import assert from 'node:assert/strict';
import { test } from 'node:test';

import { wholeNumbers } from '../library/levels.js';
import { bundledTables, overlayTables } from '../tables/index.js';
import { EXPORTED_AT, exportOf, jobsOf, maxedLists, newHallLists } from '../testing/villages.js';
import { topHallOf } from './items.js';
import { planNewHall, planVillage } from './plans.js';
import { BASES } from './vocabulary.js';

const DAY = 86_400;
const [HALL, LABORATORY, CANNON, ARCHER_TOWER] = [1000001, 1000007, 1000008, 1000009];
const [HUT, EAGLE, BOB, HERO_HALL] = [1000015, 1000031, 1000064, 1000071];
const [MULTI_GEAR, RICOCHET, KING, BARBARIAN] = [1000079, 1000085, 28000000, 4000000];

const rowOf = (id) => bundledTables.upgradeDurations[id];
const edited = (...rows) =>
    overlayTables(rows.map((value) => ({ table: 'upgradeDurations', key: value.id, value })));

/** An export whose rows for some ids are replaced: `{[id]: [row, ...]}`. */
const replacing = (makeLists, hall, rows, more) =>
    exportOf({
        ...makeLists(hall, (row) => rows[row.data]?.map((part) => ({ ...row, ...part })) ?? row),
        ...more,
    });
const maxedBut = (rows, more) => replacing(maxedLists, 12, rows, more);
const jobsFor = (plan, id) => jobsOf(plan).filter((job) => job.id === id);

test('a maxed hall has nothing left, and the hall itself is not planned', () => {
    const plan = planVillage(maxedBut({}));
    assert.deepEqual([plan.hall, plan.finishSeconds, plan.cost.byResource], [12, 0, {}]);
    assert.ok(plan.groups.every(({ progress }) => progress === 1));
});

test('every new hall of both bases can be planned in full', () => {
    for (const base of BASES) {
        for (const hall of wholeNumbers(1, topHallOf(base, bundledTables))) {
            const plan = planNewHall(hall, { base, builders: 2 });
            assert.deepEqual(plan.blockedIds, []);
            assert.ok(plan.builders.finishSeconds >= plan.builders.workSeconds / 2);
        }
    }
    assert.throws(() => planNewHall(99, { builders: 5 }), { code: 'upgradeHallUnknown' });
});

test('builders are counted from the huts, and a missing hut is never a job', () => {
    assert.equal(planVillage(maxedBut({})).builders.workers, 6);
    const plan = planVillage(replacing(newHallLists, 14, { [HUT]: [{ cnt: 3 }], [BOB]: [] }));
    assert.equal(plan.builders.workers, 3);
    assert.equal(jobsFor(plan, HUT).filter(({ level }) => level === 2).length, 3);
});

test('the Builder Base has its own builders and laboratory', () => {
    const text = exportOf({ ...maxedLists(12), ...newHallLists(7, undefined, 'builder') });
    const plan = planVillage(text, { base: 'builder' });
    assert.deepEqual([plan.hall, plan.builders.workers, plan.pets.workSeconds], [7, 3, 0]);
    assert.deepEqual(Object.keys(plan.cost.byResource).sort(), ['builderElixir', 'builderGold']);
    assert.equal(jobsFor(plan, 1000042)[0].fullSeconds, 6 * DAY, 'the sixth camp has its own time');
    assert.throws(() => planVillage(maxedBut({}), { base: 'builder' }), {
        code: 'exportNoBuilderBase',
    });
});

test('a timer is paid for and undiscounted, and the next level waits for it', () => {
    const plan = planVillage(maxedBut({ [KING]: [{ lvl: 63, timer: 500 }] }), {
        eventDiscount: 50,
    });
    const [, seconds, cost] = rowOf(KING).levels.find(([level]) => level === 65);
    assert.equal(plan.builders.finishSeconds, 500 + seconds / 2);
    assert.deepEqual(plan.cost.byResource, { darkElixir: cost });
});

test('time since the export runs timers down, and starts nothing', () => {
    const text = maxedBut({ [KING]: [{ lvl: 63, timer: DAY }] });
    const startOfLast = (startAt) => jobsFor(planVillage(text, { startAt }), KING).at(-1).start;
    assert.equal(startOfLast(EXPORTED_AT + 1000), DAY);
    assert.equal(startOfLast(EXPORTED_AT + 3000 * DAY), 3 * DAY);
});

test('surplus timers, soonest first, and hired workers get lanes that take no new job', () => {
    const timers = [{ timer: 30 }, { timer: 10 }, { timer: 20 }, { timer: 40, extra: true }];
    const cannons = timers.map((timer) => ({ lvl: 10, cnt: 1, ...timer }));
    const { lanes } = planVillage(maxedBut({ [CANNON]: cannons }), { builders: 2 }).builders;
    const temporary = lanes.filter(({ isTemporary }) => isTemporary);
    assert.deepEqual(
        temporary.map(({ jobs }) => jobs.map(({ end }) => end)),
        [[10], [40]],
    );
});

test('work outside the plan still holds a builder, and unknown ids are listed', () => {
    const traps = [
        { data: 12999999, lvl: 2, timer: 100 },
        { data: 1000097, types: [{ modules: [{ lvl: 1, timer: 200 }, { lvl: 1 }] }] },
    ];
    const cannons = [
        { cnt: 5 },
        { cnt: 1, timer: 300, supercharge: 0 },
        { cnt: 1, timer: 400, gear_up: 0 },
    ];
    const plan = planVillage(maxedBut({ [CANNON]: cannons }, { traps }));
    assert.deepEqual(
        jobsOf(plan).map(({ task, end }) => `${task} ${end}`),
        ['other 100', 'crafting 200', 'supercharge 300', 'gearUp 400'],
    );
    assert.deepEqual(plan.unknownIds, [12999999]);
});

test('a merge waits for its inputs, and gears up only those that lack it', () => {
    const cannons = [
        { lvl: 20, cnt: 1, gear_up: 1 },
        { lvl: 21, cnt: 2 },
    ];
    const plan = planVillage(replacing(newHallLists, 17, { [CANNON]: cannons }));
    const gearUps = jobsOf(plan).filter(({ task }) => task === 'gearUp');
    assert.deepEqual(
        gearUps.map(({ id }) => id),
        [ARCHER_TOWER],
    );
    const merge = jobsFor(plan, MULTI_GEAR).find(({ task }) => task === 'merge');
    assert.ok(merge.start >= Math.max(gearUps[0].end, jobsFor(plan, CANNON)[0].end));
    assert.deepEqual(jobsFor(plan, EAGLE), []);
});

test('a gear-up waits until the Builder Base can have the building that it needs', () => {
    const [BUILDER_HALL, DOUBLE_CANNON] = [1000034, 1000041];
    function waitWith(hall, ...doubleCannons) {
        const buildings2 = [
            { data: BUILDER_HALL, lvl: hall },
            ...doubleCannons.map((row) => ({ data: DOUBLE_CANNON, ...row })),
        ];
        const plan = planVillage(replacing(newHallLists, 17, {}, { buildings2 }), { builders: 12 });
        const seconds = plan.gearUpWaits.find(({ id }) => id === CANNON)?.wait.seconds ?? 0;
        assert.ok(jobsFor(plan, CANNON).find(({ task }) => task === 'gearUp').start >= seconds);
        return seconds;
    }
    assert.equal(waitWith(4, { lvl: 1 }, { lvl: 4 }), 0);
    assert.equal(waitWith(4, { lvl: 3 }), DAY / 2);
    assert.equal(waitWith(3, { lvl: 3 }), DAY + DAY / 2);
    assert.equal(waitWith(4, { lvl: 2, timer: 60 }), 60 + DAY / 2);
});

test('with nothing else to do, builders stand idle until the Builder Base allows a gear-up', () => {
    const leftOutItems = Object.values(bundledTables.upgradeDurations)
        .map(({ id }) => id)
        .filter((id) => id !== MULTI_GEAR);
    const plan = planVillage(exportOf(newHallLists(17)), { leftOutItems });
    const { wait } = plan.gearUpWaits.find(({ id }) => id === ARCHER_TOWER);
    assert.equal(jobsFor(plan, ARCHER_TOWER).at(-1).start, wait.seconds);
    assert.equal(plan.builders.limit.seconds, plan.builders.finishSeconds);
});

test('a merge under way has used its inputs up', () => {
    const rows = { [CANNON]: [{ cnt: 1 }], [RICOCHET]: [{}, { lvl: 0, cnt: 1, timer: 60 }] };
    const plan = planVillage(replacing(newHallLists, 17, rows));
    assert.ok(jobsFor(plan, CANNON).every(({ task }) => task === 'gearUp'));
    assert.equal(jobsFor(plan, RICOCHET).filter(({ task }) => task === 'merge').length, 1);
});

test('a hall that is absorbing the Eagle Artillery does not build another', () => {
    const lists = newHallLists(16, (row) => (row.data === EAGLE ? [] : row));
    lists.buildings.find(({ data }) => data === HALL).timer = DAY;
    assert.deepEqual(jobsFor(planVillage(exportOf(lists)), EAGLE), []);
});

test('what is left out is raised only as far as the rest needs it', () => {
    const leftOutGroups = [
        'defense',
        'trap',
        'army',
        'resource',
        'troop',
        'spell',
        'siege',
        'wall',
    ];
    const plan = planNewHall(10, {
        builders: 5,
        leftOutGroups,
        leftOutItems: [28000001, 28000006],
    });
    assert.deepEqual(new Set(jobsOf(plan).map(({ id }) => id)), new Set([HERO_HALL, KING]));
    assert.equal(plan.cost.walls, null);
});

test('the Lab Assistant starts when the export says that it is rested', () => {
    const helpers = [{ data: 93000001, lvl: 2, helper_cooldown: DAY }];
    const rows = { [BARBARIAN]: [{ timer: DAY + 6 * 3600 }] };
    const { laboratory } = planVillage(maxedBut(rows, { helpers }), { assistant: 2 });
    assert.equal(laboratory.finishSeconds, DAY + 4 * 3600);
});

test("a curator's new level and new item are planned", () => {
    const item = { ...rowOf(CANNON), id: 1000999, counts: [2], countsBeforeMerges: undefined };
    const tables = edited(
        { ...item, levels: [[1, 700, 5, 12]] },
        { ...rowOf(1000028), levels: [...rowOf(1000028).levels, [8, 100, 5, 12]] },
    );
    assert.equal(planVillage(maxedBut({}), {}, tables).builders.workSeconds, 2 * 700 + 2 * 100);
});

test('rows that make a gate or a merge impossible are named, and the rest is planned', () => {
    const impossible = [
        [KING, { ...rowOf(KING), gate: 5 }],
        [KING, { ...rowOf(HERO_HALL), levels: rowOf(HERO_HALL).levels.slice(0, 3) }],
        [RICOCHET, { ...rowOf(RICOCHET), mergeOf: [{ id: CANNON, level: 99, count: 2 }] }],
        [MULTI_GEAR, { ...rowOf(CANNON), gearUp: undefined }],
        [
            LABORATORY,
            {
                ...rowOf(LABORATORY),
                gate: LABORATORY,
                levels: rowOf(LABORATORY).levels.map((row) => [...row, row[0]]),
            },
        ],
    ];
    for (const [id, row] of impossible) {
        const plan = planVillage(exportOf(newHallLists(17)), {}, edited(row));
        assert.ok(plan.builders.finishSeconds > 100 * DAY);
        assert.ok(plan.blockedIds.includes(id), row.name);
    }
});
