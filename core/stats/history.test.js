import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { forAll } from '../testing/property.js';
import { DAY_MS, isoAfter } from '../time.js';
import { gridValues, layOutChart } from './chart.js';
import { historyOf } from './history.js';

const FRIDAY = '2027-01-08T12:00:00.000Z';
const BOX = { width: 300, height: 180, inset: 10 };

const daily = (figure, values) =>
    values.map((value, day) => ({ takenAt: isoAfter(FRIDAY, day * DAY_MS), [figure]: value }));
const history = (figure, values) => historyOf(daily(figure, values), figure);
const resetsIn = ({ points }) => points.flatMap(({ isReset }, index) => (isReset ? index : []));

test('each snapshot with the figure is one point, in the order taken', () => {
    const { points } = historyOf(daily('trophies', [10, null, 0, 30]).reverse(), 'trophies');
    assert.deepEqual(
        points.map(({ value }) => value),
        [10, 0, 30],
    );
});

test("Monday's trophy reset is no loss, and a weekend's lost defences are", () => {
    const week = history('trophies', [5400, 5380, 5450, 5010, 5100]);
    assert.deepEqual(resetsIn(week), [3]);
    assert.equal(week.change, -20 + 70 + 90);
});

test('a Monday resets the weekly leagues, and a dip in Legend I or of a clan is a loss', () => {
    const overMonday = (kind, from, to) => {
        const snapshots = daily('trophies', [null, null, from, to]).map((one) => ({
            ...one,
            kind,
        }));
        return historyOf(snapshots, 'trophies').change;
    };
    assert.equal(overMonday('player', 700, 400), 0);
    assert.equal(overMonday('player', 5600, 5450), -150);
    assert.equal(overMonday('player', 5060, 5020), -40);
    assert.equal(overMonday('player', 5060, 5000), 0);
    assert.equal(overMonday('clan', 41_300, 41_250), -50);
    assert.equal(overMonday('clan', 3000, 2950), -50);
    assert.equal(overMonday('clan', 41_300, 30_000), 0);
});

test('trophies that halve were reset, whatever the day', () => {
    assert.deepEqual(resetsIn(history('trophies', [900, 0])), [1]);
});

test('any fall in donations is a reset, and what was given since counts', () => {
    const season = history('donations', [1000, 1200, 1150, 1160]);
    assert.deepEqual(resetsIn(season), [2]);
    assert.equal(season.change, 200 + 1150 + 10);
});

test('the line breaks at a reset, and a missed day leaves a wider step', () => {
    const { runs } = layOutChart(history('donations', [100, 200, null, 0, 50]).points, BOX);
    assert.deepEqual(
        runs.map((run) => run.map(({ x }) => x)),
        [
            [10, 80],
            [220, 290],
        ],
    );
});

test('the scale has round values, also for a flat line', () => {
    assert.deepEqual(
        gridValues([{ value: 5012 }, { value: 5390 }]),
        [5000, 5100, 5200, 5300, 5400],
    );
    assert.deepEqual(gridValues([{ value: 7 }, { value: 7 }]), [7, 8]);
});

test('every point lies inside the chart, and donations never read as a loss', () => {
    forAll([fc.array(fc.nat(500_000), { minLength: 2, maxLength: 90 })], (values) => {
        const { points, change } = history('donations', values);
        const { runs, grid } = layOutChart(points, BOX);
        assert.ok(change >= 0 && grid.length <= 6);
        assert.equal(runs.flat().length, values.length);
        assert.ok(runs.flat().every(({ x, y }) => x >= 10 && x <= 290 && y >= 10 && y <= 170));
    });
});
