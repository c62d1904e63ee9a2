// Any village, with any options, gets a schedule that can really be followed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { bundledTables } from '../tables/index.js';
import { anyDice, anyHall, anyOptions } from '../testing/anyVillage.js';
import { forAll } from '../testing/property.js';
import { EXPORTED_AT, exportOf, jobsOf, newHallLists, rushedVillage } from '../testing/villages.js';
import { planVillage } from './plans.js';
import { QUEUES } from './vocabulary.js';

const items = bundledTables.upgradeDurations;

const forAnySchedule = (check) =>
    forAll(
        [anyHall, anyDice, anyOptions],
        (hall, dice, options) => {
            const { lists, setBack } = rushedVillage(hall, dice);
            const schedule = planVillage(exportOf(lists), options);
            check({ schedule, hall, options, setBack, rows: Object.values(lists).flat() });
        },
        60,
    );

function assertInTurn(jobs) {
    jobs.slice(1).forEach((job, place) => assert.ok(job.start >= jobs[place].end));
}

test('no worker and no building does two things at once, and levels come in order', () => {
    forAnySchedule(({ schedule }) => {
        for (const queue of QUEUES)
            for (const { jobs } of schedule[queue].lanes) assertInTurn(jobs);
        const jobs = jobsOf(schedule).sort((a, b) => (a.level ?? Infinity) - (b.level ?? Infinity));
        for (const chain of new Set(jobs.map((job) => job.chain)))
            assertInTurn(jobs.filter((job) => job.chain === chain));
    });
});

test('every level is scheduled once', () => {
    const named = (jobs) => jobs.map(({ id, level }) => `${id} ${level}`).sort();
    const takesTime = ({ id, level }) => items[id].levels.find((row) => row[0] === level)[1] > 0;
    forAnySchedule(({ schedule, hall, setBack }) => {
        const unrushed = jobsOf(planVillage(exportOf(newHallLists(hall))));
        assert.deepEqual(
            named(jobsOf(schedule)),
            named([...unrushed, ...setBack.filter(takesTime)]),
        );
    });
});

test('every gate, unlock and merge input is ready before the job that needs it', () => {
    forAnySchedule(({ schedule, rows }) => {
        const jobs = jobsOf(schedule);
        const copiesAt = (id, level, time) =>
            rows.filter((row) => row.data === id && row.lvl >= level).length +
            jobs.filter((job) => job.id === id && job.level === level && job.end <= time).length;

        for (const { id, level, start, task } of jobs.filter((job) => !job.isRunning)) {
            const { gate, unlock, levels, mergeOf } = items[id];
            const gateLevel = levels.find((row) => row[0] === level)?.[4];
            if (gateLevel) assert.ok(copiesAt(gate, gateLevel, start) > 0);
            if (unlock && !rows.some(({ data }) => data === id))
                assert.ok(copiesAt(...unlock, start) > 0);
            if (task !== 'merge') continue;

            const merged = jobs.filter((job) => job.task === 'merge' && job.start <= start);
            const inputs = merged.flatMap((job) => items[job.id].mergeOf);
            for (const input of mergeOf) {
                const used = inputs.reduce(
                    (sum, one) => sum + (one.id === input.id) * one.count,
                    0,
                );
                assert.ok(copiesAt(input.id, input.level, start) >= used);
            }
        }
    });
});

test('nothing starts before the plan does, or while the player sleeps', () => {
    forAnySchedule(({ schedule, options: { sleep, startAt } }) => {
        for (const { start } of jobsOf(schedule).filter((job) => !job.isRunning)) {
            const time = EXPORTED_AT + start * 1000;
            assert.ok(time > startAt - 1000);
            if (!sleep) continue;
            const sinceBedtime = (hour) => (hour - sleep.from + 24) % 24;
            assert.ok(sinceBedtime(new Date(time).getUTCHours()) >= sinceBedtime(sleep.to));
        }
    });
});

test('builders end close to the limit that the plan names', () => {
    forAnySchedule(({ rows, options: { builders } }) => {
        const idle = exportOf({ buildings: rows.map(({ timer, ...row }) => row) });
        const { finishSeconds, limit } = planVillage(idle, { builders }).builders;
        assert.ok(finishSeconds >= limit.seconds - 1 && finishSeconds <= limit.seconds * 1.1);
    });
});

const isHero = ({ id }) => items[id].kind === 'hero';
const secondsAfterExport = (time) => (time - EXPORTED_AT) / 1000;

test('no hero starts while too many are down, or runs in a window', () => {
    forAnySchedule(({ schedule, options: { heroesAtOnce, heroesUp } }) => {
        const heroJobs = jobsOf(schedule).filter(isHero);
        for (const job of heroJobs.filter(({ isRunning }) => !isRunning)) {
            const down = heroJobs.filter(({ start, end }) => start <= job.start && end > job.start);
            assert.ok(down.length <= (heroesAtOnce ?? Infinity));
            for (const window of heroesUp) {
                const [from, to] = [window.from, window.to].map(secondsAfterExport);
                assert.ok(job.end <= from || job.start >= to);
            }
        }
    });
});

test('under a cap, builders end within 3% of the largest lower bound', () => {
    const caps = fc.integer({ min: 1, max: 4 });
    const check = (hall, dice, heroesAtOnce) => {
        const rows = Object.values(rushedVillage(hall, dice).lists).flat();
        const idle = exportOf({ buildings: rows.map(({ timer, ...row }) => row) });
        const { finishSeconds, limit } = planVillage(idle, { heroesAtOnce }).builders;
        assert.ok(finishSeconds >= limit.seconds - 1 && finishSeconds <= limit.seconds * 1.03);
    };
    forAll([fc.integer({ min: 11, max: 19 }), anyDice, caps], check, 40);
});

test('a worker never starts a later pin, or none, while an earlier one stands ready', () => {
    forAnySchedule(({ schedule, options: { pinnedItems } }) => {
        const placeOf = ({ id }) => (pinnedItems.includes(id) ? pinnedItems.indexOf(id) : Infinity);
        const jobs = jobsOf(schedule);
        const research = schedule.laboratory.lanes[0].jobs.filter((job) => !job.isRunning);
        for (const pinned of research.filter((job) => placeOf(job) < Infinity)) {
            const { gate, unlock, levels } = items[pinned.id];
            const gateLevel = levels.find(([level]) => level === pinned.level)[4];
            const needs = jobs.filter(
                ({ id, level }) =>
                    (id === pinned.id && level < pinned.level) ||
                    (id === gate && level <= gateLevel) ||
                    (id === unlock[0] && level <= unlock[1]),
            );
            const readyAt = Math.max(0, ...needs.map(({ end }) => end));
            const between = research.filter(
                ({ start }) => start >= readyAt && start < pinned.start,
            );
            assert.ok(between.every((job) => placeOf(job) < placeOf(pinned)));
        }
    });
});

test('an event discounts exactly the jobs that start within its dates', () => {
    forAnySchedule(({ rows, options: { eventDates } }) => {
        const schedule = planVillage(exportOf({ buildings: rows }), {
            eventDiscount: 50,
            eventDates,
        });
        const [from, to] = [eventDates.from, eventDates.to].map(secondsAfterExport);
        for (const { start, end, fullSeconds, isRunning } of jobsOf(schedule)) {
            const isInEvent = !isRunning && start >= from && start < to;
            assert.equal(end - start, isInEvent ? Math.ceil(fullSeconds / 2) : fullSeconds);
        }
    });
});
