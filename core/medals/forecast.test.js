import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { bundledTables, overlayTables } from '../tables/index.js';
import { forAll } from '../testing/property.js';
import { compareResults, explainMedals, forecastMedals, seasonsToSave } from './forecast.js';
import { leagueDoubt, leagueLadder } from './leagues.js';

const BRONZE_III = 48000001;
const CRYSTAL_I = 48000012;
const LEGEND = 48000022;

test("by default, all 22 leagues pay the position's medals plus any bonus", () => {
    assert.equal(leagueLadder().length, 22);
    for (const { id: league, medals, bonusSize } of leagueLadder()) {
        medals.forEach((full, index) => {
            const result = { league, position: index + 1 };
            assert.deepEqual(forecastMedals(result), { medals: full });
            assert.deepEqual(forecastMedals({ ...result, bonus: true }), {
                medals: full + bonusSize,
            });
        });
    }
});

test('fewer than 8 stars pay a share, to the nearest medal, and the bonus in full', () => {
    const at = (stars) => forecastMedals({ league: CRYSTAL_I, position: 2, stars }).medals;
    assert.deepEqual([0, 1, 3, 7, 8, 21].map(at), [54, 81, 135, 242, 269, 269]);
    assert.deepEqual(explainMedals({ league: `${LEGEND}`, position: 1, stars: 5, bonus: true }), {
        full: 508,
        percent: 70,
        earned: 356,
        bonusMedals: 105,
        medals: 461,
    });
});

test('bad input is refused with its cause', () => {
    const causes = {
        warLeagueUnknown: [48000000, 'constructor', undefined, [LEGEND]].map((league) => ({
            league,
        })),
        leaguePositionInvalid: [0, 9, 1.5, '1', undefined].map((position) => ({ position })),
        leagueStarsInvalid: [-1, 2.5, NaN, null].map((stars) => ({ stars })),
        leagueBonusInvalid: [{ bonus: 'no' }],
    };
    for (const [code, changes] of Object.entries(causes)) {
        for (const change of changes) {
            assert.throws(() => forecastMedals({ league: LEGEND, position: 1, ...change }), {
                code,
            });
        }
    }
    assert.throws(() => forecastMedals(), { code: 'warLeagueUnknown' });
});

test('a result is compared with every position, one more star and the next league', () => {
    const { positions, nextLeague, ...gains } = compareResults({
        league: CRYSTAL_I,
        position: 3,
        stars: 7,
    });
    assert.deepEqual(gains, { oneMoreStar: 26, onePlaceHigher: 4 });
    assert.deepEqual([nextLeague.league.name, nextLeague.medals], ['Master League III', 265]);
    assert.deepEqual(
        positions.map(({ movement }) => movement),
        ['promoted', 'promoted', null, null, null, null, 'demoted', 'demoted'],
    );
});

test('nothing lies above the best result, or below the lowest league', () => {
    const { positions, ...more } = compareResults({ league: LEGEND, position: 1 });
    assert.deepEqual(more, { oneMoreStar: null, onePlaceHigher: null, nextLeague: null });
    assert.equal(positions[0].movement, null);
    assert.equal(compareResults({ league: BRONZE_III, position: 8 }).positions[7].movement, null);
});

test("a curator's new league pays, and becomes the next one up", () => {
    const value = { ...bundledTables.medalRewards[LEGEND], id: LEGEND + 1, bonusSize: 200 };
    const tables = overlayTables([{ table: 'medalRewards', key: String(value.id), value }]);
    const { nextLeague } = compareResults({ league: LEGEND, position: 1, bonus: true }, tables);
    assert.equal(nextLeague.medals, 708);
});

test('a finish tells which league a clan may have come from', () => {
    function from(leagueId, position, clans = 8) {
        const season = { leagueId, position, isLeagueReadLate: true, standings: Array(clans) };
        return leagueDoubt(season)?.movedFrom[0].name;
    }
    assert.deepEqual(
        [1, 4, 8].map((position) => from(CRYSTAL_I, position)),
        ['Crystal League II', undefined, 'Master League III'],
    );
    assert.equal(from(CRYSTAL_I, 6, 6), 'Master League III');
    assert.equal(from(BRONZE_III, 1), undefined);
});

test('saving up takes the fewest seasons that reach the goal', () => {
    assert.deepEqual(seasonsToSave({ held: 400, goal: 1500, perSeason: 274 }), {
        seasons: 5,
        missing: 1100,
        spare: 270,
    });
    assert.equal(seasonsToSave({ held: 0, goal: 1, perSeason: 0 }), null);
    assert.throws(() => seasonsToSave({ held: -1, goal: 5, perSeason: 1 }), {
        code: 'medalAmountInvalid',
    });
    forAll(
        [fc.nat(3000), fc.nat(3000), fc.integer({ min: 1, max: 600 })],
        (held, goal, perSeason) => {
            const { seasons } = seasonsToSave({ held, goal, perSeason });
            assert.ok(held + seasons * perSeason >= goal);
            assert.ok(seasons === 0 || held + (seasons - 1) * perSeason < goal);
        },
    );
});
