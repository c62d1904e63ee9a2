import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
    BLANK_WORKSHEET,
    editByHand,
    fillFromReading,
    lookUpClan,
    viewReading,
    workOut,
} from './worksheet.js';

const clan = { tag: '#2PP', leagueId: 48000012, members: [{ tag: '#A', name: 'Ada' }] };
const season = {
    id: '2026-06',
    leagueId: 48000011,
    position: 1,
    warSize: 30,
    standings: Array(8),
    warsWon: 4,
    members: [{ tag: '#A', name: 'Ada', stars: 5, attacks: 2, missedAttacks: 1 }],
};
const live = { clan, season, lastSeason: null };
const between = { clan, season: null, lastSeason: season };

const filled = (reading, worksheet = BLANK_WORKSHEET) => ({
    ...worksheet,
    ...fillFromReading(reading, worksheet),
});

test("a season fills in the clan's result, and the chosen member's stars", () => {
    const { league, position, warSize, warsWon, stars, roster } = filled(live, {
        ...BLANK_WORKSHEET,
        ownTag: '#A',
    });
    assert.deepEqual([league, position, warSize, warsWon, stars], [48000011, 1, 30, 4, 5]);
    assert.deepEqual(roster, [{ id: '#A', name: 'Ada', stars: 5, attacks: 2, missedAttacks: 1 }]);
});

test('between seasons it fills in league and members, unless the last season was in use', () => {
    const fresh = filled(between);
    assert.deepEqual(
        [fresh.league, fresh.roster],
        [48000012, [{ id: '#A', name: 'Ada', stars: 8 }]],
    );
    assert.deepEqual(filled(between, filled(live)), filled(live));
});

test("a leader's bonuses outlast a newer reading, but not the season", () => {
    for (const bonusIds of [['#A'], []]) {
        const chosen = { ...filled(live), bonusIds };
        assert.deepEqual(filled(live, chosen).bonusIds, bonusIds);
        const next = { ...live, season: { ...season, id: '2026-06-16' } };
        assert.equal(filled(next, chosen).bonusIds, null);
    }
});

test("a mistyped tag does not cost the leader's bonuses", () => {
    const chosen = { ...filled(live), clanTag: '#2PP', bonusIds: ['#A'] };
    assert.deepEqual(filled(live, { ...chosen, ...lookUpClan('#2PY', chosen) }).bonusIds, ['#A']);
});

test('a league that is unranked, too new or read too late is left to the player', () => {
    const view = (changes, worksheet = BLANK_WORKSHEET) => {
        const { league, doubt } = viewReading(
            { ...live, season: { ...season, ...changes } },
            worksheet,
        );
        return [league, doubt];
    };
    assert.deepEqual(view({ leagueId: null }), [BLANK_WORKSHEET.league, 'unranked']);
    assert.deepEqual(view({ leagueId: 48000099 }), [BLANK_WORKSHEET.league, 'unknown']);
    assert.deepEqual(view({ isLeagueReadLate: true }), [48000011, 'moved']);
    assert.deepEqual(view({ isLeagueReadLate: true, position: 4 }), [48000011, undefined]);

    const told = { ...filled(live), playedLeague: 48000003 };
    assert.deepEqual(view({ leagueId: null }, told), [48000003, 'unranked']);
});

test('an edit stops the filling in, and a look-up restarts it unless a roster would be lost', () => {
    const edited = (part) => ({ ...filled(live), ...editByHand(part, filled(live)) });
    assert.equal(edited({ goal: 500 }).followsGame, true);
    assert.equal(edited({ position: 2 }).followsGame, false);
    assert.equal(lookUpClan('#2PP', edited({ position: 2 })).followsGame, true);
    assert.equal(lookUpClan('#2PP', edited({ roster: [{ id: '1' }] })).followsGame, false);
});

test('a league without 30-a-side wars counts bonuses for 15', () => {
    const { warSize, payout } = workOut({ ...BLANK_WORKSHEET, league: 48000022, warSize: 30 });
    assert.deepEqual([warSize, payout.available], [15, 6]);
});
