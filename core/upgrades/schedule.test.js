// Any village, with any options, gets a plan that can really be followed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { bundledTables } from '../tables/index.js';
import { forAll } from '../testing/property.js';
import { EXPORTED_AT, exportOf, jobsOf, newHallLists } from '../testing/villages.js';
import { planVillage } from './plans.js';
import { QUEUES } from './vocabulary.js';

const items = bundledTables.upgradeDurations;

const anyOptions = fc.record({
    builders: fc.integer({ min: 1, max: 6 }),
    builderDiscount: fc.constantFrom(0, 15),
    potions: fc.nat(10),
    apprentice: fc.nat(8),
    assistant: fc.nat(12),
    sleep: fc.option(fc.record({ from: fc.nat(23), to: fc.nat(23) }), { freq: 2 }),
    startAt: fc.nat(5e8).map((later) => EXPORTED_AT + later),
});

/** A new hall with copies set back by some levels, a few of them running. `setBack` lists those levels. */
function rushedVillage(hall, dice) {
    const setBack = [];
    let throws = 0;
    const roll = () => dice[throws++ % dice.length];
    function rush(row, { levels, kind }) {
        if (kind === 'wall') return row;
        return Array.from({ length: row.cnt }, () => {
            const lvl = Math.max(levels[0][0], row.lvl - (roll() % 5));
            for (let level = lvl + 1; level <= row.lvl; level += 1)
                setBack.push({ id: row.data, level });
            const isRunning = lvl < row.lvl && throws % 29 === 0;
            return { ...row, cnt: 1, lvl, ...(isRunning && { timer: 1 + roll() * 5000 }) };
        });
    }
    return { lists: newHallLists(hall, rush), setBack };
}

const forAnyPlan = (check) =>
    forAll(
        [fc.integer({ min: 3, max: 19 }), fc.array(fc.nat(99), { minLength: 7 }), anyOptions],
        (hall, dice, options) => {
            const { lists, setBack } = rushedVillage(hall, dice);
            const plan = planVillage(exportOf(lists), options);
            check({ plan, hall, options, setBack, rows: Object.values(lists).flat() });
        },
        60,
    );

function assertInTurn(jobs) {
    jobs.slice(1).forEach((job, place) => assert.ok(job.start >= jobs[place].end));
}

test('no worker and no building does two things at once, and levels come in order', () => {
    forAnyPlan(({ plan }) => {
        for (const queue of QUEUES) for (const { jobs } of plan[queue].lanes) assertInTurn(jobs);
        const jobs = jobsOf(plan).sort((a, b) => (a.level ?? Infinity) - (b.level ?? Infinity));
        for (const chain of new Set(jobs.map((job) => job.chain)))
            assertInTurn(jobs.filter((job) => job.chain === chain));
    });
});

test('every level is scheduled once', () => {
    const named = (jobs) => jobs.map(({ id, level }) => `${id} ${level}`).sort();
    const takesTime = ({ id, level }) => items[id].levels.find((row) => row[0] === level)[1] > 0;
    forAnyPlan(({ plan, hall, setBack }) => {
        const unrushed = jobsOf(planVillage(exportOf(newHallLists(hall))));
        assert.deepEqual(named(jobsOf(plan)), named([...unrushed, ...setBack.filter(takesTime)]));
    });
});

test('every gate, unlock and merge input is ready before the job that needs it', () => {
    forAnyPlan(({ plan, rows }) => {
        const jobs = jobsOf(plan);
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
    forAnyPlan(({ plan, options: { sleep, startAt } }) => {
        for (const { start } of jobsOf(plan).filter((job) => !job.isRunning)) {
            const time = EXPORTED_AT + start * 1000;
            assert.ok(time > startAt - 1000);
            if (!sleep) continue;
            const sinceBedtime = (hour) => (hour - sleep.from + 24) % 24;
            assert.ok(sinceBedtime(new Date(time).getUTCHours()) >= sinceBedtime(sleep.to));
        }
    });
});

test('builders end close to the limit that the plan names', () => {
    forAnyPlan(({ rows, options: { builders } }) => {
        const idle = exportOf({ buildings: rows.map(({ timer, ...row }) => row) });
        const { finishSeconds, limit } = planVillage(idle, { builders }).builders;
        assert.ok(finishSeconds >= limit.seconds - 1 && finishSeconds <= limit.seconds * 1.1);
    });
});
