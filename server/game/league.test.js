// The league as read, and the season that the calculator makes of it.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readGameTime } from '../../core/war/gameTime.js';
import { summariseSeason } from '../../core/war/season.js';
import { readSettings } from '../settings.js';
import { GAME_PATHS, inventClan, inventLeague, startMockGame } from '../testing/mockGame.js';
import { createGameClient } from './client.js';
import { readLeague } from './league.js';

const clan = inventClan({ size: 16 });
const groupPath = GAME_PATHS.leagueGroup(clan.tag);

// We take 3 stars a member and the others 2, but our first member never attacks.
function starsOf({ clan: team, index }) {
    if (team.tag !== clan.tag) return 2;
    return index === 0 ? null : 3;
}

async function setUp(t, options, change = () => {}) {
    const mock = await startMockGame(t);
    const invented = inventLeague({ clan, starsOf, ...options });
    change(invented);
    mock.addLeague(invented);
    const limits = { budget: { perSecond: 100 } };
    const game = createGameClient({
        settings: readSettings(mock.env),
        now: () => new Date(0),
        limits,
    });
    const read = async (more) => (await readLeague(game, clan.tag, more)).league;
    return {
        mock,
        invented,
        read,
        readSeason: async () => summariseSeason(await read(), clan.tag),
    };
}

test("the game's times become ISO times", () => {
    assert.equal(readGameTime('20230528T153240.000Z'), '2023-05-28T15:32:40.000Z');
    assert.equal(readGameTime(undefined), null);
});

test('our clan is on our side even when the game lists it as the opponent', async (t) => {
    const { invented, read, readSeason } = await setUp(t, { battleRound: 8 });
    assert.ok(Object.values(invented.wars).some(({ opponent }) => opponent.tag === clan.tag));

    const { wars } = await read({ ownOnly: true });
    assert.deepEqual(
        wars.map(({ round, clan: side }) => [round, side.tag, side.stars]),
        [1, 2, 3, 4, 5, 6, 7].map((round) => [round, clan.tag, 42]),
    );
    const { standings, isComplete, warsWon } = await readSeason();
    assert.deepEqual([standings[0].stars, warsWon, isComplete], [7 * 52, 7, true]);
});

test('a group of 6 clans ends after 5 rounds, with no position past the sixth', async (t) => {
    const early = await (await setUp(t, { clanCount: 6, battleRound: 1 })).readSeason();
    assert.deepEqual([early.roundCount, early.standings.length, early.worstPosition], [5, 6, 6]);

    const ended = await (await setUp(t, { clanCount: 6, battleRound: 6 })).readSeason();
    assert.deepEqual([ended.isComplete, ended.warsWon], [true, 5]);
});

test('with only round 1 drawn, nobody has a position and everything is open', async (t) => {
    const { mock, readSeason } = await setUp(t, { battleRound: 0 });
    const { position, bestPosition, worstPosition, round, members } = await readSeason();
    assert.deepEqual([position, bestPosition, worstPosition, round], [null, 1, 8, 0]);
    assert.ok(members.every(({ mostStars, missedAttacks }) => mostStars === 21 && !missedAttacks));
    assert.equal(mock.requests.length, 5);
});

test('with every round drawn and the last in battle, the season is not over', async (t) => {
    const { round, isComplete, warsWon, standings } = await (
        await setUp(t, { battleRound: 7 })
    ).readSeason();
    assert.deepEqual([round, isComplete, warsWon, standings[0].stars], [7, false, 6, 7 * 42 + 60]);
});

test('a league war has one attack a member, and one who never attacked has no stars', async (t) => {
    const { invented, read, readSeason } = await setUp(t, { battleRound: 3 });
    assert.ok(Object.values(invented.wars).every((war) => !('attacksPerMember' in war)));
    assert.equal((await read()).wars[0].attacksPerMember, 1);

    const { members } = await readSeason();
    const tallyOf = (index) => {
        const { tag, name, hall, ...tally } = members.find(
            (member) => member.tag === clan.memberList[index].tag,
        );
        return tally;
    };
    assert.deepEqual(tallyOf(0), { stars: 0, attacks: 0, missedAttacks: 2, mostStars: 15 });
    assert.deepEqual(tallyOf(1), { stars: 9, attacks: 3, missedAttacks: 0, mostStars: 21 });
    assert.deepEqual(tallyOf(15), { stars: 0, attacks: 0, missedAttacks: 0, mostStars: 12 });
});

test('the same war read twice counts once', async (t) => {
    const plain = await setUp(t, { battleRound: 2 });
    const repeated = await setUp(t, { battleRound: 2 }, ({ group: { rounds } }) => {
        rounds[0].warTags.push(rounds[0].warTags[0]);
        rounds[5].warTags[0] = rounds[0].warTags[0];
    });
    await repeated.readSeason();
    assert.deepEqual(await repeated.readSeason(), await plain.readSeason());
});

test('a group that says notInWar or groupNotFound, with no rounds, is no league', async (t) => {
    for (const state of ['notInWar', 'groupNotFound']) {
        const { mock, read } = await setUp(t);
        mock.set(groupPath, { state });
        assert.equal(await read(), null);
    }
});

test('a war that the game does not show is counted, and leaves the season open', async (t) => {
    const { mock, invented, readSeason } = await setUp(t, { battleRound: 8 });
    mock.remove(GAME_PATHS.leagueWar(invented.group.rounds[2].warTags[1]));
    const { unreadWars, isComplete } = await readSeason();
    assert.deepEqual([unreadWars, isComplete], [1, false]);
});

test('reading only our wars finds them anywhere in a round, and stops there', async (t) => {
    const { mock, read } = await setUp(t, { battleRound: 1 }, ({ group }) =>
        group.rounds[0].warTags.reverse(),
    );
    const { wars } = await read({ ownOnly: true });
    assert.deepEqual(
        wars.map(({ state }) => state),
        ['inWar', 'preparation'],
    );
    assert.equal(mock.requests.length, 1 + 4 + 1);
});

test('the current war takes only the last two rounds that are drawn', async (t) => {
    const { read } = await setUp(t, { battleRound: 4 });
    const { wars } = await read({ ownOnly: true, recentOnly: true });
    assert.deepEqual(
        wars.map(({ round }) => round),
        [4, 5],
    );
});
