import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { readRecord } from '../records/readRecord.js';
import { bundledTables as tables } from '../tables/index.js';
import { anyDice } from '../testing/anyVillage.js';
import { forAll } from '../testing/property.js';
import {
    EXPORTED_AT,
    exportOf,
    jobsOf,
    kingAt,
    maxedLists,
    newHallLists,
    rushedVillage,
} from '../testing/villages.js';
import { DAY_MS, HOUR_MS } from '../time.js';
import { VILLAGES } from '../villages/villageKind.js';
import { sortWorkers, villageBoard } from './board.js';
import { JOURNAL_LIMIT } from './journal.js';
import {
    exportNow,
    potionsRunning,
    recorded,
    unrecorded,
    villageChoices,
    withVillageChoices,
} from './planning.js';
import { readExport } from './readExport.js';
import { startEntry, startableJobs } from './startable.js';

const HOUR = 3600;
const [HALL, KING] = [1000001, 28000000];
const BUILDER = { realm: 'home', queue: 'builders' };

const villageOf = (lists, time) => ({ exported: readExport(exportOf(lists, time)), planning: {} });
const kingVillage = (part, more, time) => villageOf({ ...kingAt(part), ...more }, time);

const after = (hours) => EXPORTED_AT + hours * HOUR_MS;
const boardAt = (village, startAt) => villageBoard(village, { startAt }, tables);
const firstAt = (village, now) => sortWorkers(boardAt(village, now).workers)[0];
const hoursLeft = (village, now) => boardAt(village, now).schedule.finishSeconds / HOUR;

const record = (village, key, entry, now) => ({
    ...village,
    planning: recorded(village, key, entry, now),
});
const choose = (village, part, now) => ({
    ...village,
    planning: withVillageChoices(village, part, now, tables),
});
function start(village, worker, job, now, key = `${now} ${worker.key}`) {
    const exported = exportNow(village, now, tables);
    const entry = startEntry(exported, worker, job, villageChoices(village), tables);
    return record(village, key, entry, now);
}

test('a builder is idle until a start is recorded, and the finish moves meanwhile', () => {
    const village = kingVillage({ lvl: 38 });
    assert.deepEqual([hoursLeft(village, after(1)), hoursLeft(village, after(200))], [120, 120]);

    const worker = firstAt(village, after(1));
    assert.deepEqual([worker.isDue, worker.next.level], [true, 39]);
    const started = start(village, worker, worker.next, after(1), 'key');
    assert.equal(firstAt(started, after(11)).current.endsAt, after(61));
    assert.equal(hoursLeft(started, after(11)), 110);
    assert.equal(firstAt(started, after(200)).next.level, 40);
    assert.equal(hoursLeft({ ...started, planning: unrecorded(started, 'key') }, after(11)), 120);
});

test('Gold Pass applies from when it is set', () => {
    const started = start(
        kingVillage({ lvl: 38 }),
        BUILDER,
        { id: KING, task: 'level', level: 39 },
        after(1),
    );
    assert.equal(
        hoursLeft(choose(started, { builderDiscount: 20 }, after(11)), after(11)),
        50 + 48,
    );
});

test('a start that two devices recorded counts once, and an impossible one is refused', () => {
    const job = { id: KING, task: 'level', level: 39 };
    const once = start(kingVillage({ lvl: 38 }), BUILDER, job, after(1), 'a');
    const twice = record(once, 'b', once.planning.journal.a, after(1));
    assert.deepEqual(boardAt(twice, after(2)), boardAt(once, after(2)));
    assert.throws(() => start(once, BUILDER, job, after(2)), { code: 'jobNotReady' });
});

test('a job can be ended early, and one that no table lists holds its worker', () => {
    const village = kingVillage({ lvl: 38, timer: 50 * HOUR });
    const { timerKey } = firstAt(village, after(1)).current;
    const booked = record(village, 'book', { type: 'finish', realm: 'home', timerKey }, after(1));
    assert.equal(hoursLeft(booked, after(2)), 60);

    const busy = start(booked, BUILDER, { task: 'unlisted', seconds: 99 * HOUR }, after(2));
    assert.equal(hoursLeft(busy, after(3)), 98);
    assert.deepEqual(boardAt(busy, after(3)).schedule.unknownIds, []);
});

test('potions are drunk once: they can be stepped back, and a fresh export forgets them', () => {
    const drunk = choose(kingVillage({ lvl: 39, timer: 50 * HOUR }), { potions: 2 }, after(1));
    assert.equal(hoursLeft(drunk, after(1)), 49 - 18);
    assert.equal(hoursLeft(drunk, after(5)), 45 - 18);
    assert.equal(potionsRunning(exportNow(drunk, after(2), tables)).potions, 1);
    assert.deepEqual(choose(drunk, { potions: 0 }, after(1) + 5000).planning.journal, {});

    const { exported } = kingVillage({ lvl: 39, timer: 27 * HOUR }, {}, after(5));
    assert.equal(hoursLeft({ ...drunk, exported }, after(5)), 27);
});

test('a helper that is kept on a job comes back to it every 23 hours', () => {
    const helpers = [{ data: 93000000, lvl: 4, helper_cooldown: 10 * HOUR }];
    const village = kingVillage({ lvl: 39, timer: 50 * HOUR, helper_recurrent: true }, { helpers });
    for (const hours of [0, 10.5, 20, 33.25, 40])
        assert.equal(firstAt(village, after(hours)).current.endsAt, after(42), `at ${hours}`);
});

test('a finished hall is planned at its new level, unless the timer may have been its weapon', () => {
    function scheduleWith(part) {
        const lists = maxedLists(12);
        Object.assign(
            lists.buildings.find(({ data }) => data === HALL),
            { timer: HOUR, ...part },
        );
        const { hall, isHallOutdated } = boardAt(villageOf(lists), after(2)).schedule;
        return [hall, isHallOutdated];
    }
    assert.deepEqual(scheduleWith({}), [13, false]);
    assert.deepEqual(scheduleWith({ weapon: 3 }), [12, true]);
});

test('a new village keeps two heroes down at most, and its player is awake', () => {
    const lists = { ...newHallLists(15), ...newHallLists(7, undefined, 'builder') };
    const village = choose(villageOf(lists), { sleep: { from: 10, to: 14 } }, after(0));
    assert.equal(villageChoices(village).heroesAtOnce, 2);
    const realms = (some) =>
        sortWorkers(boardAt(some, after(0)).workers).filter(({ isDue }) => isDue);
    assert.equal(realms(village).at(-1).realm, 'builder');
    const hidden = choose(village, { showsBuilderBase: false }, after(0));
    assert.ok(realms(hidden).every(({ realm }) => realm === 'home'));
});

test('a full journal asks for a fresh export, and still fits in a village', () => {
    const entry = {
        type: 'start',
        ...BUILDER,
        id: KING,
        task: 'level',
        level: 99,
        seconds: 999_999,
    };
    let village = villageOf({ ...newHallLists(19), ...newHallLists(10, undefined, 'builder') });
    for (let count = 0; count < JOURNAL_LIMIT; count += 1)
        village = record(village, String(count).padStart(36), entry, after(1));
    assert.doesNotThrow(() => readRecord(VILLAGES, { ...village, hall: 19 }));
    assert.throws(() => record(village, 'more', entry, after(2)), { code: 'journalFull' });

    const { exported } = kingVillage({}, {}, after(2));
    const { journal } = record({ ...village, exported }, 'more', entry, after(3)).planning;
    assert.deepEqual(Object.keys(journal), ['more']);
});

const named = (jobs) =>
    jobs
        .filter(({ isRunning }) => !isRunning)
        .map(({ id, task, level }) => `${id} ${task} ${level}`)
        .sort();

test('whatever is started, day after day, takes just that job off the schedule', () => {
    function check(hall, dice) {
        let village = villageOf(rushedVillage(hall, dice).lists);
        for (let visit = 0; visit < 8; visit += 1) {
            const now = EXPORTED_AT + (1 + 3 * visit) * DAY_MS;
            const { schedule, workers } = boardAt(village, now);
            const worker = workers.filter(({ isDue }) => isDue).at(-(visit % 2));
            if (!worker) continue;
            const others = startableJobs(exportNow(village, now, tables), worker, tables);
            const planned = others.filter(({ id }) => id !== HALL);
            const job = visit % 3 ? planned[dice[visit % 7] % planned.length] : worker.next;

            village = start(village, worker, job, now);
            const left = named(jobsOf(boardAt(village, now).schedule));
            assert.deepEqual([...left, ...named([job])].sort(), named(jobsOf(schedule)));
        }
    }
    forAll([fc.integer({ min: 8, max: 19 }), anyDice], check, 15);
});

test('one tap for each free worker leaves the advice for the others as it was', () => {
    function check(hall, dice) {
        let village = villageOf(rushedVillage(hall, dice).lists);
        const dueAt = (now) => boardAt(village, now).workers.filter(({ isDue }) => isDue);
        const advice = (workers) => named(workers.map(({ next }) => next));
        for (let now = after(2000), due = dueAt(now); due.length > 0; due = due.slice(1)) {
            village = start(village, due[0], due[0].next, now);
            now += 1000;
            if (due[0].next.fullSeconds < 60) return;
            assert.deepEqual(advice(dueAt(now)), advice(due.slice(1)));
        }
    }
    forAll([fc.integer({ min: 9, max: 19 }), anyDice], check, 15);
});

test('the laboratory goes on with the unit nearest its top, unless another is pinned', () => {
    const [WIZARD, GOLEM] = [4000006, 4000013];
    const levels = { [WIZARD]: 6, [GOLEM]: 1 };
    const village = villageOf(
        maxedLists(10, (row) => ({ ...row, lvl: levels[row.data] ?? row.lvl })),
    );
    const advice = (one) => firstAt(one, EXPORTED_AT).next.id;
    const pinned = choose(village, { pinnedItems: [GOLEM] }, EXPORTED_AT);

    assert.deepEqual([advice(village), advice(pinned)], [WIZARD, GOLEM]);
    assert.equal(hoursLeft(village, EXPORTED_AT), hoursLeft(pinned, EXPORTED_AT));
});
