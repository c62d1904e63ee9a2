import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { attempt } from '../RuleError.js';
import { PLANS } from '../plans/planKind.js';
import { readRecord } from '../records/readRecord.js';
import { bundledTables } from '../tables/index.js';
import { forAll } from '../testing/property.js';
import { startOptions } from './clock.js';
import { DEFAULT_INPUTS } from './inputs.js';
import { ENTRY_LIMIT, addEntries, readTypedEntries } from './listWork.js';
import { planList } from './plans.js';
import { laneBars, nextOnLane } from './timeline.js';
import { QUEUES } from './vocabulary.js';

const HOUR = 3600;
const typed = (...hours) => hours.map((count) => ({ seconds: count * HOUR }));
const picked = (id, from, to, copies = 1) => ({ id, from, to, copies });
const hoursFor = (entries, options) =>
    planList(entries, { builders: 1, ...options }).finishSeconds / HOUR;

const CANNON = 1000008;
const KING = 28000000;
const HERO_HALL = 1000071;

test('10, 8 and 6 hours on two builders take 14, at 12 each on average', () => {
    const { builders } = planList(typed(10, 8, 6), { builders: 2 });
    assert.equal(builders.finishSeconds, 14 * HOUR);
    assert.equal(builders.averageSeconds, 12 * HOUR);
});

test('independent items go longest first to the least-loaded builder', () => {
    const lengths = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 40 });
    forAll([lengths, fc.integer({ min: 1, max: 6 })], (hours, builders) => {
        const loads = Array(builders).fill(0);
        for (const length of hours.toSorted((a, b) => b - a))
            loads[loads.indexOf(Math.min(...loads))] += length * HOUR;

        const { lanes } = planList(typed(...hours), { builders }).builders;
        assert.deepEqual(
            lanes.map(({ jobs }) => jobs.at(-1)?.end ?? 0),
            loads,
        );
    });
});

test('several typed times are split, unless they could be one', () => {
    for (const text of ['10h; 8h; 1,5 h', '10h, 8h, 1,5h', '10h,8h,1.5h', '10\n\n8\r\n1,5;'])
        assert.deepEqual(readTypedEntries(text), typed(10, 8, 1.5), text);
    assert.throws(() => readTypedEntries('1d, 12h'), { code: 'durationListAmbiguous' });
    assert.throws(() => readTypedEntries('0h'), { code: 'durationMissing' });
});

test('fuzz: any typed text is refused by name, or gives times that can be planned', () => {
    const pieces = fc.constantFrom(...'0129,.;: \n-', 'h', 'd', 'min', 'ч', ' and ', '\u200b');
    const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces }));
    forAll(
        [texts],
        (text) => {
            const { value: entries, error } = attempt(() => readTypedEntries(text));
            if (error) return assert.match(error.code, /^duration/);
            assert.ok(entries.every(({ seconds }) => Number.isInteger(seconds) && seconds > 0));
            assert.ok(Number.isFinite(hoursFor(entries)));
        },
        1000,
    );
});

test('a full list still fits in a saved plan, and takes no more', () => {
    const home = Array(ENTRY_LIMIT).fill(picked(107000001, 100, 115, 350));
    const inputs = { ...DEFAULT_INPUTS, lists: { home, builder: [] } };
    assert.doesNotThrow(() => readRecord(PLANS, { tool: 'upgrade', inputs }));
    assert.throws(() => addEntries(home, typed(1)), { code: 'upgradeListFull' });
});

test('a hero picked twice takes one level at a time, and is named as the limit', () => {
    const { builders } = planList([picked(KING, 3, 5), picked(KING, 1, 4)], { builders: 6 });
    assert.deepEqual(builders.limit, { kind: 'chain', id: KING, seconds: 24 * HOUR });
    assert.equal(builders.finishSeconds, (2 + 4 + 8 + 10) * HOUR);
});

test('a gate holds only when it is on the list, and is then named', () => {
    assert.equal(hoursFor([picked(KING, 10, 11)], { builders: 2 }), 22);
    const { builders } = planList([picked(KING, 10, 11), picked(HERO_HALL, 1, 2)], { builders: 2 });
    assert.equal(builders.finishSeconds, (48 + 22) * HOUR);
    assert.deepEqual(builders.limit, { kind: 'gate', id: HERO_HALL, level: 2, seconds: 70 * HOUR });
});

test('walls cost but take no time', () => {
    const { cost, finishSeconds } = planList([picked(1000010, 3, 5, 10)], { builders: 1 });
    assert.equal(finishSeconds, 0);
    assert.deepEqual(cost, {
        byResource: { gold: 300_000 },
        walls: { resource: 'gold', cost: 300_000, altResource: 'elixir', altCost: 200_000 },
    });
});

test('discounts multiply, and the research one leaves builders alone', () => {
    assert.equal(hoursFor(typed(10), { builderDiscount: 20, eventDiscount: 50 }), 4);
    assert.equal(hoursFor(typed(10), { researchDiscount: 20 }), 10);
});

test('a potion saves 9 hours on every builder, and takes an hour to do it', () => {
    assert.equal(hoursFor(typed(30, 30), { builders: 2, potions: 2 }), 12);
    assert.equal(hoursFor(typed(20), { potions: 3 }), 2);
    assert.equal(hoursFor(typed(20), { potions: 3, base: 'builder' }), 20);
});

test('the apprentice saves his level in hours on one job, once in 23 hours', () => {
    assert.equal(hoursFor(typed(30), { apprentice: 8 }), 22);
    assert.equal(hoursFor(typed(50), { apprentice: 8 }), 34);
    assert.equal(hoursFor(typed(20, 20), { builders: 2, apprentice: 8 }), 20);
    assert.equal(hoursFor(typed(4.5), { apprentice: 8 }), 0.5);
});

test("nothing starts during the player's night, though a job may run through it", () => {
    const night = { sleep: { from: 23, to: 7 }, startAt: Date.UTC(2027, 0, 1, 18) };
    assert.equal(hoursFor(typed(6, 2), night), 13 + 2);
    assert.equal(hoursFor(typed(6, 2), { ...night, utcOffsetMinutes: -120 }), 8);
});

test('the night follows the clock into summer time and out of it', () => {
    const [spring, autumn] = [Date.UTC(2027, 2, 28, 1), Date.UTC(2027, 9, 31, 1)];
    const berlin = (time) => (time >= spring && time < autumn ? 120 : 60);
    const start = startOptions(Date.UTC(2027, 0, 1, 0, 30, 0, 5), berlin);
    assert.deepEqual(start.clockChanges, [
        [spring, 120],
        [autumn, 60],
    ]);

    // The first job ends at 01:30 UTC on that day of the year, and the second starts at 7 o'clock.
    function wakesAt(day) {
        const options = { ...start, builders: 1, sleep: { from: 2, to: 7 } };
        const { jobs } = planList(typed((day - 1) * 24 + 1, 1), options).builders.lanes[0];
        return new Date(start.startAt + jobs[1].start * 1000).toISOString().slice(5, 16);
    }
    assert.deepEqual([86, 87, 180, 304].map(wakesAt), [
        '03-27T06:00',
        '03-28T05:00',
        '06-29T05:00',
        '10-31T06:00',
    ]);
});

test('a misspelt or impossible option is refused by name', () => {
    for (const [field, value] of [
        ['builders', 0],
        ['goldpass', 20],
        ['clockChanges', [null]],
        ['heroesAtOnce', 0],
        ['heroesUp', [{ from: 2, to: 1 }]],
        ['heroesUp', [null]],
        ['pinnedItems', ['king']],
        ['sleep', { from: 25, to: 7 }],
    ]) {
        const refusal = { code: 'upgradeOptionInvalid', details: { field } };
        assert.throws(() => hoursFor(typed(1), { [field]: value }), refusal);
    }
});

test('levels that run backwards, or that a hero has on the list already, are refused', () => {
    const add = (entry, ...listed) => addEntries(listed, [entry], bundledTables);
    assert.throws(() => add(picked(KING, 12, 9)), { message: 'Target must be higher.' });
    assert.throws(() => add(picked(KING, 4, 9), picked(KING, 1, 5)), {
        code: 'upgradeListedAlready',
    });
    assert.equal(add(picked(KING, 5, 9), picked(KING, 1, 5)).length, 2);
    assert.equal(add(picked(CANNON, 1, 5), picked(CANNON, 1, 5)).length, 2, 'another copy');
});

test('research and pet potions save 23 hours each, in their own queue', () => {
    const entries = [picked(4000008, 9, 10), picked(73000000, 9, 10), ...typed(30)];
    const finishes = (options) => {
        const schedule = planList(entries, { builders: 1, ...options });
        return QUEUES.map((queue) => schedule[queue].finishSeconds / HOUR);
    };
    const [builders, laboratory, pets] = finishes();
    assert.deepEqual(finishes({ researchPotions: 2, petPotions: 1 }), [
        builders,
        laboratory - 46,
        pets - 23,
    ]);
});

test('the next job moves on as time passes', () => {
    const [lane] = planList(typed(10, 8), { builders: 1 }).builders.lanes;
    const [first, second] = lane.jobs;
    assert.deepEqual(nextOnLane(lane, 600), { next: first });
    assert.deepEqual(nextOnLane(lane, 5 * HOUR), { current: first, next: second });
    assert.deepEqual(nextOnLane(lane, 15 * HOUR), { current: second, next: undefined });
});

test('a thousand jobs draw as a few bars that cover the lane', () => {
    const [lane] = planList(typed(...Array(1000).fill(1)), { builders: 1 }).builders.lanes;
    const bars = laneBars(lane, 0, 1000 * HOUR, 1 / 50);
    assert.ok(bars.slice(0, -1).every(({ width }) => width > 1 / 26));
    assert.equal(
        bars.reduce((sum, { others }) => sum + others + 1, 0),
        lane.jobs.length,
    );
    assert.ok(Math.abs(bars.reduce((sum, { width }) => sum + width, 0) - 1) < 1e-9);
});
