import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readArmyLink } from '../links/armyLink.js';
import { bundledTables as tables } from '../tables/index.js';
import { anyDice, anyHall, anyOptions } from '../testing/anyVillage.js';
import { forAll } from '../testing/property.js';
import { EXPORTED_AT, exportOf, jobsOf, rushedVillage } from '../testing/villages.js';
import { leagueWindows } from './choices.js';
import { DEFAULT_INPUTS, planInputs, withChoices } from './inputs.js';
import { bestMagicUses, lootByWeek } from './outlook.js';
import { itemsOfArmy, withPinBefore, withPins } from './pins.js';
import { planVillage } from './plans.js';
import { weighHelp, weighPriorities } from './whatIfs.js';

const [HOUR, WEEK] = [3600, 7 * 86_400];
const sum = (values) => values.reduce((total, value) => total + value, 0);
const weighed = (weigh, inputs) => Object.fromEntries(weigh(inputs, tables));

test('the weeks hold the price of each job that starts in them, and a book the longest job', () => {
    function check(hall, dice, options) {
        const schedule = planVillage(exportOf(rushedVillage(hall, dice).lists), options);
        const moment = schedule.startSeconds;
        const jobs = jobsOf(schedule).filter(({ isRunning }) => !isRunning);
        lootByWeek(schedule, moment).forEach(({ byResource }, week) => {
            const due = jobs.filter(({ start }) => Math.floor((start - moment) / WEEK) === week);
            assert.equal(sum(Object.values(byResource)), sum(due.map(({ cost }) => cost)));
        });

        const spells = jobs.filter(({ group }) => group === 'spell');
        const best = bestMagicUses(schedule, moment, tables).find(
            ({ magic }) => magic === 'Spells',
        );
        assert.ok(spells.every(({ start, end }) => end - start <= best.job.end - best.job.start));
    }
    forAll([anyHall, anyDice, anyOptions], check, 20);
});

test('it says what one more builder and Gold Pass would save, while the game has more', () => {
    const home = [10, 8, 6].map((hours) => ({ seconds: hours * HOUR }));
    const withCrew = (count) => ({
        ...DEFAULT_INPUTS,
        way: 'list',
        lists: { home },
        crews: { home: count },
    });
    const { builder, goldPass } = weighed(weighHelp, withCrew(2));
    assert.deepEqual([builder.builders, goldPass.overall], [4 * HOUR, 2.8 * HOUR]);
    const best = withChoices(withCrew(6), { builderDiscount: 20, researchDiscount: 20 });
    assert.deepEqual(weighed(weighHelp, best), {});
});

test('a priority costs what it adds to the finish, whether it is on or off', () => {
    const hall = (choices) =>
        withChoices(
            { ...DEFAULT_INPUTS, way: 'hall' },
            { startAt: EXPORTED_AT, heroesAtOnce: 1, ...choices },
        );
    const added =
        planInputs(hall()).finishSeconds - planInputs(hall({ heroesAtOnce: null })).finishSeconds;
    const costs = weighed(weighPriorities, hall());
    assert.equal(costs.heroesAtOnce.overall, added);
    assert.ok(costs.keepsHeroesUp.builders > 0);
    assert.deepEqual(
        weighed(weighPriorities, hall({ keepsHeroesUp: true })).keepsHeroesUp,
        costs.keepsHeroesUp,
    );
});

test('war league is the first ten days of each month, this one included', () => {
    const days = leagueWindows(Date.UTC(2027, 11, 5))
        .slice(0, 2)
        .flatMap(Object.values);
    assert.deepEqual(
        days.map((time) => new Date(time).toISOString().slice(0, 10)),
        ['2027-12-01', '2027-12-11', '2028-01-01', '2028-01-11'],
    );
});

test("an army pins its own units by the room they take, and a super troop's ordinary one", () => {
    const ids = itemsOfArmy(readArmyLink('h1p3i1x9u2x26-8x8s3x2'), tables);
    assert.deepEqual(ids, [4000008, 4000000, 26000002, 28000001, 73000003]);
    assert.deepEqual(withPins([26000002], ids, [4000008, 26000002]), [26000002, 4000008]);
    assert.deepEqual(withPinBefore([1, 2, 3], 3, 2), [1, 3, 2]);
});
