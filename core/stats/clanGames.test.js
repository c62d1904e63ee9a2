import assert from 'node:assert/strict';
import { test } from 'node:test';

import { latestGames, readClanGames } from './clanGames.js';

const NOW = new Date('2027-01-25T12:00:00Z');

const reading = (day, totals) => ({
    takenAt: `${day}T09:00:00.000Z`,
    memberStats: Object.entries(totals).map(([tag, gamesTotal]) => ({ tag, gamesTotal })),
});

test("the latest games are last month's until the 22nd at 08:00 UTC", () => {
    assert.deepEqual(latestGames(new Date('2027-01-22T07:59:00Z')), {
        previousEndedAt: '2026-11-28T08:00:00.000Z',
        startedAt: '2026-12-22T08:00:00.000Z',
    });
    assert.equal(
        latestGames(new Date('2027-01-22T08:00:00Z')).startedAt,
        '2027-01-22T08:00:00.000Z',
    );
});

test('points are the rise since the start, and unknown for a member not read on both sides', () => {
    const { pointsOf, unknown } = readClanGames(
        [
            reading('2027-01-24', { busy: 5000, idle: 300, joined: 9000, missedToday: null }),
            reading('2027-01-21', { busy: 1000, idle: 300, left: 50, missedToday: 100 }),
            reading('2027-01-23', { busy: 2000, missedToday: 600 }),
        ],
        NOW,
    );
    assert.equal(unknown, null);
    assert.deepEqual(['busy', 'idle', 'joined', 'left', 'missedToday'].map(pointsOf), [
        4000,
        0,
        null,
        null,
        500,
    ]);
});

test("a reading from before last month's games ended is no baseline", () => {
    const games = readClanGames(
        [reading('2026-12-25', { a: 0 }), reading('2027-01-24', { a: 8000 })],
        NOW,
    );
    assert.deepEqual([games.unknown, games.pointsOf('a')], ['noEarlierReading', null]);
});

test('with no reading since the start, points are unknown and not 0', () => {
    const games = readClanGames([reading('2027-01-21', { a: 100 })], NOW);
    assert.deepEqual([games.unknown, games.pointsOf('a')], ['noLaterReading', null]);
});
