import assert from 'node:assert/strict';
import { test } from 'node:test';

import { wholeNumbers } from '../library/levels.js';
import { bundledTables, overlayTables } from '../tables/index.js';
import { EXPORTED_AT, exportOf, jobsOf, maxedLists, newHallLists } from '../testing/villages.js';
import { topHallOf } from './items.js';
import { planNewHall, planVillage } from './plans.js';
import { REALMS } from './vocabulary.js';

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
const jobsFor = (schedule, id) => jobsOf(schedule).filter((job) => job.id === id);

test('a maxed hall has nothing left, and the hall itself is not planned', () => {
    const schedule = planVillage(maxedBut({}));
    assert.deepEqual(
        [schedule.hall, schedule.finishSeconds, schedule.cost.byResource],
        [12, 0, {}],
    );
    assert.ok(schedule.groups.every(({ progress }) => progress === 1));
});

test('every new hall of both realms can be planned in full', () => {
    for (const base of REALMS) {
        for (const hall of wholeNumbers(1, topHallOf(base, bundledTables))) {
            const schedule = planNewHall(hall, { base, builders: 2 });
            assert.deepEqual(schedule.blockedIds, []);
            assert.ok(schedule.builders.finishSeconds >= schedule.builders.workSeconds / 2);
        }
    }
    assert.throws(() => planNewHall(99, { builders: 5 }), { code: 'upgradeHallUnknown' });
});

test('builders are counted from the huts, and a missing hut is never a job', () => {
    assert.equal(planVillage(maxedBut({})).builders.workers, 6);
    const schedule = planVillage(replacing(newHallLists, 14, { [HUT]: [{ cnt: 3 }], [BOB]: [] }));
    assert.equal(schedule.builders.workers, 3);
    assert.equal(jobsFor(schedule, HUT).filter(({ level }) => level === 2).length, 3);
});

test('the Builder Base has its own builders and laboratory', () => {
    const text = exportOf({ ...maxedLists(12), ...newHallLists(7, undefined, 'builder') });
    const schedule = planVillage(text, { base: 'builder' });
    assert.deepEqual(
        [schedule.hall, schedule.builders.workers, schedule.pets.workSeconds],
        [7, 3, 0],
    );
    assert.deepEqual(Object.keys(schedule.cost.byResource).sort(), [
        'builderElixir',
        'builderGold',
    ]);
    assert.equal(
        jobsFor(schedule, 1000042)[0].fullSeconds,
        6 * DAY,
        'the sixth camp has its own time',
    );
    assert.throws(() => planVillage(maxedBut({}), { base: 'builder' }), {
        code: 'exportNoBuilderBase',
    });
});

test('a timer is paid for and undiscounted, and the next level waits for it', () => {
    const schedule = planVillage(maxedBut({ [KING]: [{ lvl: 63, timer: 500 }] }), {
        eventDiscount: 50,
    });
    const [, seconds, cost] = rowOf(KING).levels.find(([level]) => level === 65);
    assert.equal(schedule.builders.finishSeconds, 500 + seconds / 2);
    assert.deepEqual(schedule.cost.byResource, { darkElixir: cost });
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
    const schedule = planVillage(maxedBut({ [CANNON]: cannons }, { traps }));
    assert.deepEqual(
        jobsOf(schedule).map(({ task, end }) => `${task} ${end}`),
        ['other 100', 'crafting 200', 'supercharge 300', 'gearUp 400'],
    );
    assert.deepEqual(schedule.unknownIds, [12999999]);
});

test('a merge waits for its inputs, and gears up only those that lack it', () => {
    const cannons = [
        { lvl: 20, cnt: 1, gear_up: 1 },
        { lvl: 21, cnt: 2 },
    ];
    const schedule = planVillage(replacing(newHallLists, 17, { [CANNON]: cannons }));
    const gearUps = jobsOf(schedule).filter(({ task }) => task === 'gearUp');
    assert.deepEqual(
        gearUps.map(({ id }) => id),
        [ARCHER_TOWER],
    );
    const merge = jobsFor(schedule, MULTI_GEAR).find(({ task }) => task === 'merge');
    assert.ok(merge.start >= Math.max(gearUps[0].end, jobsFor(schedule, CANNON)[0].end));
    assert.deepEqual(jobsFor(schedule, EAGLE), []);
});

test('a gear-up waits until the Builder Base can have the building that it needs', () => {
    const [BUILDER_HALL, DOUBLE_CANNON] = [1000034, 1000041];
    function waitWith(hall, ...doubleCannons) {
        const buildings2 = [
            { data: BUILDER_HALL, lvl: hall },
            ...doubleCannons.map((row) => ({ data: DOUBLE_CANNON, ...row })),
        ];
        const schedule = planVillage(replacing(newHallLists, 17, {}, { buildings2 }), {
            builders: 12,
        });
        const seconds = schedule.gearUpWaits.find(({ id }) => id === CANNON)?.wait.seconds ?? 0;
        assert.ok(jobsFor(schedule, CANNON).find(({ task }) => task === 'gearUp').start >= seconds);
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
    const schedule = planVillage(exportOf(newHallLists(17)), { leftOutItems });
    const { wait } = schedule.gearUpWaits.find(({ id }) => id === ARCHER_TOWER);
    assert.equal(jobsFor(schedule, ARCHER_TOWER).at(-1).start, wait.seconds);
    assert.equal(schedule.builders.limit.seconds, schedule.builders.finishSeconds);
});

test('a merge under way has used its inputs up', () => {
    const rows = { [CANNON]: [{ cnt: 1 }], [RICOCHET]: [{}, { lvl: 0, cnt: 1, timer: 60 }] };
    const schedule = planVillage(replacing(newHallLists, 17, rows));
    assert.ok(jobsFor(schedule, CANNON).every(({ task }) => task === 'gearUp'));
    assert.equal(jobsFor(schedule, RICOCHET).filter(({ task }) => task === 'merge').length, 1);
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
    const schedule = planNewHall(10, {
        builders: 5,
        leftOutGroups,
        leftOutItems: [28000001, 28000006],
    });
    assert.deepEqual(new Set(jobsOf(schedule).map(({ id }) => id)), new Set([HERO_HALL, KING]));
    assert.equal(schedule.cost.walls, null);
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
        const schedule = planVillage(exportOf(newHallLists(17)), {}, edited(row));
        assert.ok(schedule.builders.finishSeconds > 100 * DAY);
        assert.ok(schedule.blockedIds.includes(id), row.name);
    }
});

test('speed-ups that are running in an export shorten its timers', () => {
    const endWith = (row, more) =>
        planVillage(maxedBut({ [KING]: [{ lvl: 64, ...row }] }, more)).builders.finishSeconds;
    assert.equal(endWith({ timer: 100_000 }, { boosts: { builder_boost: 3000 } }), 73_000);
    assert.equal(endWith({ timer: 20_000 }, { boosts: { builder_boost: 3000 } }), 2000);
    assert.equal(endWith({ timer: 20_000 }, { boosts: { builder_consumable: 3000 } }), 17_000);
    assert.equal(endWith({ timer: 20_000 }, { boosts: { lab_boost: 3000 } }), 20_000);
    const helpers = [{ data: 93000000, lvl: 4, helper_cooldown: 82_200 }];
    assert.equal(endWith({ timer: 50_000, helper_timer: 3000 }, { helpers }), 38_000);
});

test('a pin takes its gate to the front with it', () => {
    const firstOf = (pinnedItems) =>
        planNewHall(12, { builders: 1, pinnedItems }).builders.lanes[0].jobs.map(({ id }) => id);
    assert.deepEqual(firstOf([KING, CANNON]).slice(0, 2), [HERO_HALL, KING]);
    assert.equal(firstOf([CANNON, KING])[0], CANNON);
});

test('progress by group is the same under any discount, and totals count down', () => {
    const text = exportOf(newHallLists(12));
    const progressOf = (schedule) => schedule.groups.map(({ progress }) => progress);
    const atFirst = planVillage(text);
    const discounted = planVillage(text, { builderDiscount: 20, researchDiscount: 20, potions: 9 });
    assert.deepEqual(progressOf(discounted), progressOf(atFirst));

    const later = planVillage(text, { asOf: EXPORTED_AT + 10_000 * DAY });
    assert.equal(later.finishSeconds, atFirst.finishSeconds);
    assert.equal(later.builders.averageSeconds, atFirst.builders.averageSeconds - 10 * DAY);
    assert.ok(later.cost.byResource.elixir < atFirst.cost.byResource.elixir);
    const last = planVillage(text, { asOf: EXPORTED_AT + 1000 * atFirst.finishSeconds });
    assert.ok(last.groups.every(({ group, progress }) => group === 'wall' || progress === 1));
});

test("a schedule says when the hall's own timer has ended", () => {
    const lists = maxedLists(12);
    lists.buildings.find(({ data }) => data === HALL).timer = DAY;
    const isOutdatedAfter = (days) =>
        planVillage(exportOf(lists), { startAt: EXPORTED_AT + days * 1000 * DAY }).isHallOutdated;
    assert.deepEqual([0.5, 2].map(isOutdatedAfter), [false, true]);
});
