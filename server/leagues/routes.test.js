import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bundledTables } from '../../core/tables/index.js';
import { DAY_MS, HOUR_MS } from '../../core/time.js';
import { startDemoGame } from '../demo/game.js';
import { GAME_PATHS, inventClan, inventLeague, startMockGame } from '../testing/mockGame.js';
import { startTestServer } from '../testing/testServer.js';

const at = '2026-06-05T12:00:00.000Z';
const clan = inventClan({ tag: '#2PP0' });
const pathOf = (tag) => `/clans/${encodeURIComponent(tag)}/league`;
const starsOf = ({ clan: team }) => (team.tag === clan.tag ? 3 : 1);

async function setUp(t, { onRequest, logger } = {}) {
    const mock = await startMockGame(t, { onRequest });
    mock.addClan(clan);
    const server = await startTestServer(t, { env: mock.env, at, logger });
    return {
        ...server,
        mock,
        read: async () => (await server.guest.get(pathOf(clan.tag))).body,
        // Four clans keep a reading inside one second of the request budget.
        play: (options) =>
            mock.addLeague(inventLeague({ clan, now: at, clanCount: 4, starsOf, ...options })),
        leaveLeague: () => mock.remove(GAME_PATHS.leagueGroup(clan.tag)),
    };
}

test('mid-season it gives the standings, the members and the medals with their bounds', async (t) => {
    const { guest, play } = await setUp(t);
    play({ battleRound: 1 });
    const { body } = await guest.get(pathOf(' 2ppo'));

    assert.equal(body.clan.name, clan.name);
    assert.equal(body.lastSeason, null);
    const { id, leagueId, position, warSize, standings, members, medals } = body.season;
    assert.deepEqual([id, leagueId, position, warSize], ['2026-06', 48000012, 1, 15]);
    assert.deepEqual([standings.length, members.length, members[0].stars], [4, 15, 3]);
    assert.deepEqual(medals, { now: 274, floor: 259, ceiling: 274 });
});

test('wars are fetched side by side, a repeat asks nothing, and finished wars are kept', async (t) => {
    // No war is answered until all six have been asked for.
    let release;
    const allAsked = new Promise((resolve) => (release = resolve));
    const { mock, read, play, skip } = await setUp(t, {
        onRequest(path) {
            if (mock.requests.filter((asked) => asked.includes('/wars/')).length === 6) release();
            return path.includes('/wars/') && allAsked;
        },
    });
    play({ battleRound: 3 });
    const [first, second] = await Promise.all([read(), read()]);
    assert.equal(first.season.round, 3);
    assert.deepEqual([second, await read()], [first, first]);
    assert.equal(mock.requests.length, 3 + 6);

    skip(HOUR_MS);
    await read();
    assert.equal(mock.requests.length, 3 + 6 + 3 + 2);
});

test('a slow reading tells its progress to whoever asks for it, and others wait', async (t) => {
    let release;
    const isReleased = new Promise((resolve) => (release = resolve));
    const { guest, mock, read, play } = await setUp(t, {
        onRequest: (path) =>
            path === mock.requests.find((asked) => asked.includes('/wars/')) && isReleased,
    });
    play({ battleRound: 1 });
    const poll = () => guest.get(`${pathOf(clan.tag)}?progress=true`);
    const plain = read();

    let early = await poll();
    while (early.body.read < 3) early = await poll();
    assert.deepEqual([early.status, early.body], [202, { read: 3, total: 4 }]);
    release();
    assert.equal((await plain).season.round, 1);
    assert.deepEqual((await poll()).body, await plain);
});

test("a war gives both line-ups in map order, and the league's remaining rounds", async (t) => {
    const { guest, mock, read } = await setUp(t);
    const league = inventLeague({
        clan,
        now: at,
        clanCount: 4,
        battleRound: 1,
        starsOf: ({ index }) => (index === 1 ? null : 2),
    });
    for (const { members } of Object.values(league.wars).flatMap((war) => [
        war.clan,
        war.opponent,
    ])) {
        for (const member of members.reverse()) member.mapPosition *= 3;
    }
    mock.addLeague(league);

    const { war } = (await guest.get('/clans/2PP0/war')).body;
    const [first, second] = clan.memberList.map(({ tag, name, townHallLevel: hall }) => ({
        tag,
        name,
        hall,
    }));
    assert.deepEqual(war.clan.members.slice(0, 2), [
        { ...first, position: 1, stars: 2, attacksLeft: 0 },
        { ...second, position: 2, stars: 0, attacksLeft: 1 },
    ]);
    assert.equal(war.opponent.members.length, 15);
    assert.deepEqual(war.remainingRounds, [
        { round: 1, endTime: '2026-06-05T15:00:00.000Z', isExpected: false },
        { round: 2, endTime: '2026-06-06T15:00:00.000Z', isExpected: false },
        { round: 3, endTime: '2026-06-07T15:00:00.000Z', isExpected: true },
    ]);
    assert.deepEqual((await read()).war, war);
});

test('a season first read after a promotion has no medals, since its league is in doubt', async (t) => {
    const { read, play } = await setUp(t);
    play({ battleRound: 4 });
    const { position, isLeagueReadLate, medals } = (await read()).season;
    assert.deepEqual([position, isLeagueReadLate, medals], [1, true, null]);
});

test('outside a league it gives the league and members', async (t) => {
    const { clan: read, ...rest } = await (await setUp(t)).read();
    assert.deepEqual([read.leagueId, read.members.length], [48000012, 15]);
    assert.deepEqual(rest, {
        isWarLogPrivate: false,
        isSearching: false,
        war: null,
        warProblem: null,
        season: null,
        lastSeason: null,
    });
});

test("a followed clan's season is kept though nobody looked it up", async (t) => {
    const { curator, read, play, leaveLeague, runJob, skip } = await setUp(t);
    play({ battleRound: 4 });
    await curator.post('/follows', { tag: clan.tag, kind: 'clan' });
    await runJob('snapshots');

    leaveLeague();
    skip(DAY_MS);
    const { season, lastSeason } = await read();
    assert.deepEqual([season, lastSeason.id, lastSeason.isComplete], [null, '2026-06', true]);
});

test('the last season read is offered, dated and marked incomplete, for 90 days', async (t) => {
    const { read, play, leaveLeague, skip, runJob } = await setUp(t);
    play({ battleRound: 2 });
    const { season } = await read();
    leaveLeague();

    skip(89 * DAY_MS);
    await runJob('leagueSeasons');
    assert.deepEqual((await read()).lastSeason, season);
    assert.deepEqual([season.readAt, season.isComplete], [at, false]);

    skip(2 * DAY_MS);
    await runJob('leagueSeasons');
    assert.equal((await read()).lastSeason, null);
});

test('a promotion does not reprice its season, and 2026-06-16 is another season than 2026-06', async (t) => {
    const { mock, read, play, leaveLeague, skip } = await setUp(t);
    const next = async (options) => {
        skip(DAY_MS);
        play(options);
        const { id, leagueId, isComplete, isLeagueReadLate } = (await read()).season;
        return [id, leagueId, isComplete, isLeagueReadLate];
    };
    await next({ battleRound: 2 });
    mock.addClan({ ...clan, warLeague: { id: 48000013 } });
    // The clan can show its promotion while its last war is still cached as running.
    assert.deepEqual(await next({ battleRound: 3 }), ['2026-06', 48000012, false, false]);
    assert.deepEqual(await next({ battleRound: 4 }), ['2026-06', 48000012, true, false]);
    assert.deepEqual(await next({ battleRound: 4, season: '2026-06-16' }), [
        '2026-06-16',
        48000013,
        true,
        true,
    ]);

    leaveLeague();
    skip(DAY_MS);
    assert.equal((await read()).lastSeason.id, '2026-06-16');
});

test('an unranked clan has standings but no league and no medals', async (t) => {
    const { mock, read, play } = await setUp(t);
    mock.addClan({ ...clan, warLeague: { id: 48000000, name: 'Unranked' } });
    play({ battleRound: 1 });
    const { clan: unranked, season } = await read();
    assert.deepEqual([unranked.leagueId, season.medals, season.position], [null, null, 1]);
});

test("a curator's row sets the medals", async (t) => {
    const { db, read, play } = await setUp(t);
    const row = bundledTables.medalRewards[48000012];
    const value = JSON.stringify({ ...row, medals: row.medals.map((medals) => medals + 100) });
    await db
        .insertInto('tableRows')
        .values({
            id: 'row',
            tableName: 'medalRewards',
            key: '48000012',
            value,
            state: 'published',
            version: 1,
        })
        .execute();
    play({ battleRound: 1 });
    assert.equal((await read()).season.medals.now, 374);
});

test('a private war log is said, with the league and members still given', async (t) => {
    const { mock, read } = await setUp(t);
    mock.fail('privateLog', GAME_PATHS.leagueGroup(clan.tag));
    const { isWarLogPrivate, clan: hidden } = await read();
    assert.deepEqual([isWarLogPrivate, hidden.members.length], [true, 15]);
});

test('a bad tag asks nobody, and an unknown one is not found', async (t) => {
    const { mock, guest } = await setUp(t);
    assert.equal((await guest.get(pathOf('#abc!'))).body.code, 'tagInvalid');
    assert.deepEqual(mock.requests, []);

    const { status, body } = await guest.get(pathOf('#999'));
    assert.deepEqual([status, body.message], [404, 'Clan not found.']);
});

test('the key reaches neither the app nor the log, even if the game quotes it', async (t) => {
    const log = [];
    const logger = { level: 'trace', stream: { write: (line) => log.push(line) } };
    const { mock, read } = await setUp(t, { logger });
    const refusal = { reason: 'accessDenied', message: `Invalid authorization ${mock.key}` };
    mock.set(GAME_PATHS.clan(clan.tag), refusal, { status: 403 });

    const body = await read();
    assert.equal(body.code, 'gameKeyRefused');
    assert.ok(log.length > 0 && !JSON.stringify([body, log]).includes(mock.key));
});

test('the demo has a clan in mid-league, whose members are players', async (t) => {
    const { settings, clanTag, playerTag, close } = await startDemoGame();
    t.after(close);
    const env = { GAME_API_URL: settings.gameApiUrl, GAME_API_KEY: settings.gameApiKey };
    const { app, guest } = await startTestServer(t, { env });

    const { season } = (await guest.get(pathOf(clanTag))).body;
    assert.ok(season.round === 5 && season.medals.floor < season.medals.ceiling);
    assert.equal((await app.game.player(playerTag)).clan.tag, clanTag);
});
