// While a clan searches for its group, the game hangs on that request or answers 504.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '../../core/time.js';
import { GAME_PATHS, inventLeague } from '../testing/mockGame.js';
import { CLAN_TAG, addressOf, startStatsWorld } from '../testing/statsWorld.js';

const CLAN = addressOf('clan', CLAN_TAG);
const GROUP = GAME_PATHS.leagueGroup(CLAN_TAG);

async function afterReading(t, battleRound) {
    const world = await startStatsWorld(t);
    const { game, clan, guest, now } = world;
    const endTime = now().getTime() + DAY_MS / 2;
    game.addLeague(inventLeague({ clan, endTime, clanCount: 2, battleRound, starsOf: () => 2 }));
    await guest.get(`${CLAN}/league`);
    game.fail('gatewayTimeout', GROUP);
    return { ...world, read: async (path = '') => (await guest.get(CLAN + path)).body };
}

test('a searching clan says so, and keeps its roster, its last season and its stars', async (t) => {
    const { read } = await afterReading(t, 2);
    const { isSearching, clan, season, lastSeason } = await read('/league');
    assert.deepEqual([isSearching, clan.members.length, season], [true, 3, null]);
    assert.equal(lastSeason.isComplete, true);
    assert.deepEqual(await read('/war'), { war: null, isSearching: true });

    const profile = await read();
    assert.deepEqual([profile.isSearching, profile.warProblem], [true, null]);
    assert.deepEqual([profile.league.unknown, profile.members[0].leagueStars], [null, 2]);
});

test('a clan that was just in a league is not searching, so its war is not taken for over', async (t) => {
    const { read, skip } = await afterReading(t, 1);
    assert.equal((await read('/war')).code, 'gameUnreachable');
    skip(2 * DAY_MS);
    assert.equal((await read('/war')).isSearching, true);
});
