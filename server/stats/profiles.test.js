import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS } from '../../core/time.js';
import { GAME_PATHS, inventClan, inventLeague, inventPlayer } from '../testing/mockGame.js';
import { CLAN_TAG, addressOf, startStatsWorld } from '../testing/statsWorld.js';
import { startTestServer } from '../testing/testServer.js';

const CLAN = addressOf('clan', CLAN_TAG);
const AT = '2027-01-06T12:00:00.000Z';

function addLeague({ game, clan, now }, options) {
    game.addLeague(inventLeague({ clan, now: now(), clanCount: 4, battleRound: 2, ...options }));
}

test('a player is found by a loosely typed tag, with a hall and league newer than our tables', async (t) => {
    const { game, guest } = await startStatsWorld(t);
    const leagueTier = { id: 105000099, name: 'Mythic League' };
    const player = inventPlayer({ tag: '#2PP0', townHallLevel: 25, leagueTier });
    game.addPlayer(player);

    const { body } = await guest.get('/players/2ppo');
    assert.deepEqual(
        [body.tag, body.townHallLevel, body.league, body.stale],
        ['#2PP0', 25, leagueTier, null],
    );
    for (const field of [
        'name',
        'trophies',
        'bestTrophies',
        'warStars',
        'donations',
        'donationsReceived',
    ]) {
        assert.equal(body[field], player[field]);
    }
});

test("a player's levels come by game id, for the home village only", async (t) => {
    const { game, guest } = await startStatsWorld(t);
    const home = (name, level) => ({ name, level, village: 'home' });
    const troops = [
        home('Baby Dragon', 9),
        { name: 'Baby Dragon', level: 20, village: 'builderBase' },
        home('Super Barbarian', 1),
        home('Meteor Golem', 2),
        home('Unicorn', 7),
        home('Newer Than Our Tables', 3),
    ];
    const others = {
        spells: [],
        heroes: [home('Archer Queen', 80)],
        heroEquipment: [home('Fireball', 21)],
    };
    game.addPlayer(inventPlayer({ tag: '#2PP0', troops, ...others }));

    assert.deepEqual((await guest.get('/players/2PP0')).body.levels, {
        4000023: 9,
        4000177: 2,
        73000003: 7,
        28000001: 80,
        90000022: 21,
    });
});

test('an invalid tag never reaches the game, and an unknown one is not found', async (t) => {
    const { game, guest } = await startStatsWorld(t);
    for (const path of ['/players/abc!', '/clans/abc!', '/clans/abc!/war', '/snapshots?tag=abc!']) {
        const { status, body } = await guest.get(path);
        assert.deepEqual([status, body.message], [400, "That tag isn't valid"]);
    }
    assert.deepEqual(game.requests, []);

    const { status, body } = await guest.get('/players/999');
    assert.deepEqual([status, body.message], [404, 'Player not found.']);
});

test('with no key, the answer says so', async (t) => {
    const { guest } = await startTestServer(t);
    assert.equal((await guest.get('/players/2PP')).body.code, 'gameKeyMissing');
});

test('when the game fails, a followed tag shows its last snapshot and another the reason', async (t) => {
    const { game, guest, user, players, skip } = await startStatsWorld(t, { at: AT });
    const [followed, other] = players;
    await user.post('/follows', { tag: followed.tag, kind: 'player' });
    skip(5 * HOUR_MS);

    const failures = {
        throttled: 'gameRateLimited',
        htmlPage: 'gameUnreachable',
        maintenance: 'gameMaintenance',
        badKey: 'gameKeyRefused',
        wrongAddress: 'gameKeyRefused',
    };
    for (const [failure, code] of Object.entries(failures)) {
        game.fail(failure);
        const { body } = await guest.get(addressOf('player', followed.tag));
        assert.deepEqual(
            [body.trophies, body.takenAt, body.stale.code],
            [followed.trophies, AT, code],
        );
        assert.equal((await guest.get(addressOf('player', other.tag))).body.code, code);
    }
});

test("the league group's ordinary 404 is no error", async (t) => {
    const { guest } = await startStatsWorld(t);
    const { body } = await guest.get(CLAN);
    assert.deepEqual([body.war, body.warProblem, body.league.unknown], [null, null, 'noLeague']);
    assert.deepEqual([body.memberCount, body.games.unknown], [3, 'notFollowed']);
    assert.ok(
        body.members.every((member) => member.leagueStars === null && member.gamesPoints === null),
    );
});

test('an ordinary war shows with its end, also once it is over', async (t) => {
    const { guest, setWar } = await startStatsWorld(t);
    for (const [hours, state] of [
        [30, 'preparation'],
        [3, 'inWar'],
        [-2, 'warEnded'],
    ]) {
        const endTime = setWar(hours, state);
        const { war } = (await guest.get(CLAN)).body;
        assert.deepEqual(
            [war.state, war.endTime, war.round, war.opponent.name],
            [state, endTime, null, 'Stone Ravens'],
        );
    }
});

test('neither an ended war nor a private log hides a live league war', async (t) => {
    const world = await startStatsWorld(t);
    addLeague(world);
    const expectRoundInBattle = async () => {
        const { war } = (await world.guest.get(`${CLAN}/war`)).body;
        assert.deepEqual([war.round, war.state, war.clan.tag], [2, 'inWar', CLAN_TAG]);
    };
    world.setWar(-50, 'warEnded');
    await expectRoundInBattle();
    world.game.fail('privateLog', GAME_PATHS.currentWar(CLAN_TAG));
    await expectRoundInBattle();
});

test('before the first battle day, the war is the round that is preparing', async (t) => {
    const world = await startStatsWorld(t);
    addLeague(world, { battleRound: 0 });
    const { war } = (await world.guest.get(`${CLAN}/war`)).body;
    assert.deepEqual([war.round, war.state], [1, 'preparation']);
});

test('each of the three 403s on a war is told apart, and leaves the members', async (t) => {
    const { game, guest } = await startStatsWorld(t);
    const codes = {
        privateLog: 'warLogPrivate',
        badKey: 'gameKeyRefused',
        wrongAddress: 'gameKeyRefused',
    };
    for (const [failure, code] of Object.entries(codes)) {
        game.fail(failure, GAME_PATHS.currentWar(CLAN_TAG));
        const { body } = await guest.get(CLAN);
        assert.deepEqual([body.war, body.warProblem.code, body.members.length], [null, code, 3]);
    }
});

test('a league that cannot be read is not taken for no war', async (t) => {
    const { game, guest } = await startStatsWorld(t);
    game.fail('htmlPage', GAME_PATHS.leagueGroup(CLAN_TAG));
    assert.equal((await guest.get(`${CLAN}/war`)).body.code, 'gameUnreachable');
    assert.equal((await guest.get(CLAN)).body.league.unknown, 'unreadable');
});

test('league stars add up over rounds: 0 for no attack, unknown outside the roster', async (t) => {
    const world = await startStatsWorld(t);
    addLeague(world, { starsOf: ({ index, round }) => [3, round, null][index] });
    world.game.addClan(inventClan({ tag: CLAN_TAG, players: [...world.players, inventPlayer()] }));

    const { members } = (await world.guest.get(CLAN)).body;
    assert.deepEqual(
        members.map((member) => member.leagueStars),
        [6, 3, 0, null],
    );
});
