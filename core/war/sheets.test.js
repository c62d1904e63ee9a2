import assert from 'node:assert/strict';
import { test } from 'node:test';

import { payClan } from '../medals/payout.js';
import { readRecord } from '../records/readRecord.js';
import { numbersFrom } from './rules.js';
import { LEAGUE_SHEETS } from './sheetKind.js';
import { leagueOnSheet, rosterOfSeason, seasonAfter, spareSheet, startSheet } from './sheets.js';

const NOW = new Date('2027-01-06T12:00:00Z');
const clanTag = '#2PP';

const record = (tag, stars, missedAttacks) => ({
    tag,
    name: tag,
    stars,
    attacks: 5,
    missedAttacks,
});
const season = {
    id: '2027-01',
    members: [
        record('gone', 21, 0),
        record('A', 15, 1),
        record('B', 12, 0),
        record('C', 9, 0),
        record('D', 6, 2),
        record('idle', 0, 0),
    ],
};
const donations = { A: 10, B: 0, C: 300, D: 900, idle: 5000 };
const clan = {
    tag: clanTag,
    members: Object.entries(donations).map(([tag, given]) => ({ tag, donations: given })),
};
const given = (seasonId, bonusIds, more) => ({
    clanTag,
    seasonId,
    bonusIds,
    givenAt: `${seasonId}-11T00:00:00Z`,
    ...more,
});

test('each rule picks its own members, and none picks one who has left or has no star', () => {
    const sheets = [
        given('2026-11', ['A', 'B']),
        given('2026-12', ['A', 'C']),
        given('2027-01', ['D']),
        given('2026-12', ['D'], { clanTag: '#2YY' }),
        given('2026-10', ['D'], { givenAt: null }),
    ];
    const roster = rosterOfSeason(season, clan, sheets);
    const picks = (rule) =>
        payClan({
            league: 48000012,
            position: 1,
            warSize: 15,
            warsWon: 1,
            roster,
            rule,
        }).givenIds.join('');

    assert.deepEqual(['stars', 'noMissed', 'donations', 'longestWithout'].map(picks), [
        'ABC',
        'BC',
        'DCA',
        'DBA',
    ]);
    assert.equal(roster[1].lastBonus.seasonId, '2026-12');
});

test("a new season takes up the clan's habits and a recent plan for it, but no bonuses", () => {
    const habits = { rule: 'donations', always: { A: true }, away: { B: [2] }, starsPerAttack: 3 };
    const december = given('2026-12', ['A'], habits);
    const ahead = {
        clanTag,
        seasonId: seasonAfter({ id: '2026-12' }),
        always: {},
        away: { C: [1] },
        updatedAt: '2027-01-01',
    };
    const start = (sheets, seasonId = '2027-01') => startSheet(sheets, { clanTag, seasonId }, NOW);

    const { rule, always, away, starsPerAttack, bonusIds, givenAt } = start([december]);
    assert.deepEqual({ rule, always, away, starsPerAttack }, { ...habits, away: {} });
    assert.deepEqual([bonusIds, givenAt], [null, null]);

    assert.deepEqual(start([december, ahead]).away, { C: [1] });
    assert.deepEqual(start([{ ...ahead, updatedAt: '2026-11-01' }]).away, {});
    assert.deepEqual(start([ahead], '2026-12').away, {});
    assert.equal(start([{ ...december, clanTag: '#2YY' }]).rule, 'stars');
});

test('a league that is unranked, too new or read too late has no figure until the leader tells it', () => {
    const late = { leagueId: 48000012, isLeagueReadLate: true, position: 1, standings: Array(8) };
    const view = (changes, playedLeague = null) => {
        const { league, doubt } = leagueOnSheet({ ...late, ...changes }, { playedLeague });
        return [league, doubt?.reason];
    };
    assert.deepEqual(view({ leagueId: null }), [null, 'unranked']);
    assert.deepEqual(view({ leagueId: 48000099 }), [null, 'unknown']);
    assert.deepEqual(view({}), [null, 'moved']);
    assert.deepEqual(view({}, 48000011), [48000011, 'moved']);
    assert.deepEqual(view({ position: 4 }, 48000011), [48000012, undefined]);
});

test('the fullest sheet of a clan of 50 can be stored', () => {
    const tags = numbersFrom(10, 59).map((number) => `#2PPYLQGRJ${number}`);
    const byTag = (value) => Object.fromEntries(tags.map((tag) => [tag, value]));
    const sheet = given('2026-12', tags.slice(0, 20), {
        always: byTag(false),
        away: byTag(numbersFrom(1, 7)),
    });
    assert.deepEqual(readRecord(LEAGUE_SHEETS, sheet).away, sheet.away);
});

test('room is made by the oldest sheet that holds no recipients', () => {
    const [newest, idle, oldest] = [given('2027-01', []), { givenAt: null }, given('2026-01', [])];
    assert.equal(spareSheet([newest, idle, oldest]), idle);
    assert.equal(spareSheet([newest, oldest]), oldest);
});
