import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS, isoAfter } from '../../core/time.js';
import { GAME_PATHS, inventClan, inventPlayer } from '../testing/mockGame.js';
import { CLAN_TAG, addressOf, startStatsWorld } from '../testing/statsWorld.js';
import { startTestServer } from '../testing/testServer.js';
import { RETRY_MS } from './snapshots.js';

const AT = '2027-01-20T12:00:00.000Z';
// Hours of snapshots need not wait for the real allowance, which game/ has tests of.
const gameLimits = { budget: { perSecond: 500, backgroundPerSecond: 500 } };

async function startWorld(t, options) {
    const world = await startStatsWorld(t, { at: AT, gameLimits, ...options });
    return {
        ...world,
        follow: ({ tag }, kind = 'player', user = world.user) =>
            user.post('/follows', { tag, kind }),
        snapshotsOf: async ({ tag }, days = 90) =>
            (await world.guest.get(`/snapshots?tag=${tag.slice(1)}&days=${days}`)).body.items,
        wait(ms) {
            world.skip(ms);
            return world.runJob('snapshots');
        },
    };
}

test('a tag gets a snapshot on following, then one every 24 hours however many follow it', async (t) => {
    const {
        game,
        players: [player],
        curator,
        follow,
        snapshotsOf,
        wait,
    } = await startWorld(t);
    await follow(player);
    await wait(23 * HOUR_MS);
    await follow(player, 'player', curator);
    await wait(0);
    assert.deepEqual(
        (await snapshotsOf(player)).map(({ takenAt }) => takenAt),
        [AT],
    );

    game.addPlayer({ ...player, trophies: 4321 });
    game.requests.length = 0;
    await wait(HOUR_MS);
    await wait(HOUR_MS);
    assert.deepEqual(
        (await snapshotsOf(player)).map(({ trophies }) => trophies),
        [player.trophies, 4321],
    );
    assert.equal(game.requests.length, 1);
    assert.equal((await snapshotsOf(player, 1)).length, 1);
});

test('a restart takes no extra snapshot, and two servers on one database take one', async (t) => {
    const dataDir = await mkdtemp(join(tmpdir(), 'companion-'));
    const first = await startWorld(t, { env: { DATA_DIR: dataDir } });
    const { game, players } = first;
    for (const player of players) await first.follow(player);
    game.requests.length = 0;

    const env = { ...game.env, DATA_DIR: dataDir, DATABASE_URL: first.databaseUrl };
    const second = await startTestServer(t, { at: AT, env });
    t.after(() => rm(dataDir, { recursive: true }));
    await second.runJob('snapshots');
    assert.deepEqual(game.requests, []);

    second.skip(DAY_MS);
    await Promise.all([first.wait(DAY_MS), second.runJob('snapshots')]);
    assert.equal(game.requests.length, players.length);
    for (const player of players) assert.equal((await first.snapshotsOf(player)).length, 2);
});

test('a failing tag does not stop the rest, and is tried again; a vanished one waits a day', async (t) => {
    const { game, players, follow, snapshotsOf, wait } = await startWorld(t);
    const counts = () =>
        Promise.all(players.map(async (player) => (await snapshotsOf(player)).length));
    for (const player of players) await follow(player);

    game.fail('htmlPage', GAME_PATHS.player(players[0].tag));
    game.fail('notFound', GAME_PATHS.player(players[1].tag));
    await wait(DAY_MS);
    assert.deepEqual(await counts(), [1, 1, 2]);

    game.recover();
    await wait(RETRY_MS);
    assert.deepEqual(await counts(), [2, 1, 2]);
});

test('a follow made while the game is away gets its snapshot when the game is back', async (t) => {
    const {
        game,
        players: [player],
        follow,
        snapshotsOf,
        wait,
    } = await startWorld(t);
    game.fail('maintenance');
    assert.equal((await follow(player)).status, 201);
    game.recover();
    await wait(0);
    assert.equal((await snapshotsOf(player)).length, 1);
});

test('the timer asks for everything in the background, which leaves room for live look-ups', async (t) => {
    const { app, clan, follow, wait } = await startWorld(t);
    await follow(clan, 'clan');
    const lookUps = ['clan', 'player', 'currentWar', 'leagueGroup'].map((name) =>
        t.mock.method(app.game, name),
    );
    await wait(0);
    for (const { mock } of lookUps) {
        assert.ok(mock.callCount() > 0 && mock.calls.every((call) => call.arguments[1].background));
    }
});

test('an unfollowed tag gets no more snapshots, and its old ones go after 90 days', async (t) => {
    const {
        db,
        user,
        players: [player],
        follow,
        snapshotsOf,
        wait,
        runJob,
    } = await startWorld(t);
    await user.delete(`/follows/${(await follow(player)).body.id}`);
    await wait(DAY_MS);
    await runJob('oldSnapshots');
    assert.equal((await snapshotsOf(player)).length, 1);

    await wait(91 * DAY_MS);
    await runJob('oldSnapshots');
    for (const table of ['snapshots', 'trackedTags']) {
        assert.deepEqual(await db.selectFrom(table).selectAll().execute(), []);
    }
});

test('a player renamed between snapshots keeps one history, under the new name', async (t) => {
    const {
        game,
        user,
        players: [player],
        follow,
        snapshotsOf,
        wait,
    } = await startWorld(t);
    await follow(player);
    game.addPlayer({ ...player, name: 'Renamed' });
    await wait(DAY_MS);
    assert.equal((await snapshotsOf(player)).length, 2);
    assert.equal((await user.get('/follows')).body.items[0].name, 'Renamed');
});

test("clan games points are the rise in each member's Games Champion value", async (t) => {
    const { game, guest, clan, players, follow, snapshotsOf, wait } = await startWorld(t);
    const readClan = async () => (await guest.get(addressOf('clan', CLAN_TAG))).body;
    function setMembers(members) {
        const invented = members.map(inventPlayer);
        invented.forEach(game.addPlayer);
        game.addClan(inventClan({ tag: CLAN_TAG, players: invented }));
    }
    const [busy, idle, joined] = players.map(({ tag }) => tag);

    setMembers([
        { tag: busy, gamesPoints: 10_000 },
        { tag: idle, gamesPoints: 500 },
    ]);
    await follow(clan, 'clan');
    await wait(HOUR_MS);
    assert.equal((await snapshotsOf(clan)).length, 1);
    assert.equal((await readClan()).games.unknown, 'noEarlierReading');

    setMembers([
        { tag: busy, gamesPoints: 14_000, name: 'Renamed' },
        { tag: idle, gamesPoints: 500 },
        { tag: joined, gamesPoints: 9000 },
    ]);
    await wait(3 * DAY_MS);
    const pointsOf = (members) => members.map(({ gamesPoints }) => gamesPoints);
    assert.deepEqual(pointsOf((await readClan()).members), [4000, 0, null]);
    assert.deepEqual(pointsOf((await snapshotsOf(clan)).at(-1).memberStats), [4000, 0, null]);
    const { body } = await guest.get(`/snapshots?tag=${CLAN_TAG.slice(1)}&members=false`);
    assert.equal(body.items[0].memberStats, null);
});

test('a clan snapshot that lacks members is completed, or after six hours left as it is', async (t) => {
    const { game, clan, players, follow, snapshotsOf, wait } = await startWorld(t);
    const membersRead = async () =>
        (await snapshotsOf(clan)).map(
            ({ memberStats }) => memberStats.filter(({ gamesTotal }) => gamesTotal !== null).length,
        );
    const failOn = ({ tag }) => game.fail('maintenance', GAME_PATHS.player(tag));
    await follow(clan, 'clan');
    players.slice(1).forEach(failOn);
    await wait(0);
    assert.deepEqual(await membersRead(), [1]);

    game.recover();
    failOn(players[0]);
    await wait(RETRY_MS);
    assert.deepEqual(await membersRead(), [3]);

    await wait(DAY_MS);
    for (let count = 0; count < 24; count += 1) await wait(RETRY_MS);
    game.requests.length = 0;
    await wait(RETRY_MS);
    assert.deepEqual([await membersRead(), game.requests], [[3, 2], []]);
});

for (const [way, days] of Object.entries({ ahead: 365, behind: -365 })) {
    test(`a clock a year ${way} loses no snapshot, and does not put the next one off`, async (t) => {
        const { players, follow, snapshotsOf, wait, runJob, misSetClock } = await startWorld(t);
        await follow(players[0]);
        await wait(DAY_MS);

        misSetClock(days * DAY_MS);
        await wait(0);
        await runJob('oldSnapshots');
        misSetClock(0);
        await wait(DAY_MS);
        assert.deepEqual(
            (await snapshotsOf(players[0])).map(({ takenAt }) => takenAt),
            [0, 1, 2].map((day) => isoAfter(AT, day * DAY_MS)),
        );
    });
}
