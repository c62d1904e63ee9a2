import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '../../core/time.js';
import { readSettings } from '../settings.js';
import {
    GAME_PATHS,
    inventClan,
    inventPlayer,
    inventTag,
    inventWar,
    startMockGame,
} from '../testing/mockGame.js';
import { createGameClient } from './client.js';
import { withinPatience } from './patience.js';

const player = inventPlayer();
const playerPath = GAME_PATHS.player(player.tag);

async function setUp(t, { limits, env, ...options } = {}) {
    const mock = await startMockGame(t, options);
    mock.addPlayer(player);
    let time = 0;
    const settings = readSettings({ ...mock.env, ...env });
    const game = createGameClient({ settings, now: () => new Date(time), limits });
    return { mock, game, skip: (ms) => void (time += ms) };
}

test('many identical look-ups make one request, which is kept for its max-age', async (t) => {
    const { mock, game, skip } = await setUp(t, { maxAge: 120 });
    const answers = await Promise.all(
        Array.from({ length: 200 }, (_, index) =>
            game.player(player.tag, { background: index % 2 }),
        ),
    );
    assert.deepEqual(answers.at(-1), player);

    skip(119_999);
    await game.player(player.tag);
    assert.deepEqual(mock.requests, [playerPath]);

    skip(1);
    await game.player(player.tag);
    assert.equal(mock.requests.length, 2);
});

test('a finished league war is fetched once, and a running one again', async (t) => {
    const { mock, game, skip } = await setUp(t);
    for (const [tag, state] of [
        ['#222', 'warEnded'],
        ['#888', 'inWar'],
    ]) {
        mock.set(GAME_PATHS.leagueWar(tag), inventWar({ clan: inventClan(), state, endTime: 0 }));
    }
    for (const days of [0, 10]) {
        skip(days * DAY_MS);
        await game.leagueWar('#222');
        await game.leagueWar('#888');
    }
    assert.deepEqual(mock.requests, ['#222', '#888', '#888'].map(GAME_PATHS.leagueWar));
});

test('the cache is bounded', async (t) => {
    const { mock, game } = await setUp(t, { limits: { cache: { max: 2, maxSize: 1e6 } } });
    for (const tag of ['#222', '#888', '#999', '#222']) await game.leagueGroup(tag);
    assert.equal(mock.requests.length, 4);
});

test('an unknown tag is named and remembered, and a missing league is no error', async (t) => {
    const { mock, game } = await setUp(t);
    const unknown = { statusCode: 404, message: 'Player not found.' };
    await assert.rejects(game.player('#222'), unknown);
    await assert.rejects(game.player('#222'), unknown);
    await assert.rejects(game.clan('#222'), { code: 'clanNotFound' });
    assert.equal(await game.leagueGroup('#222'), null);
    assert.equal(mock.requests.length, 3);
});

const FAILURES = {
    badKey: [502, 'gameKeyRefused'],
    wrongAddress: [502, 'gameKeyRefused'],
    throttled: [429, 'gameRateLimited'],
    maintenance: [503, 'gameMaintenance'],
    fault: [502, 'gameUnreachable'],
    htmlPage: [502, 'gameUnreachable'],
};

for (const [failure, [statusCode, code]] of Object.entries(FAILURES)) {
    test(`${failure} is ${code}, and is not remembered`, async (t) => {
        const { mock, game } = await setUp(t);
        mock.fail(failure);
        await assert.rejects(game.player(player.tag), { statusCode, code });
        mock.recover();
        assert.deepEqual(await game.player(player.tag), player);
    });
}

test('a 403 without a message is a private war log', async (t) => {
    const { mock, game } = await setUp(t);
    mock.fail('privateLog');
    await assert.rejects(game.currentWar('#222'), { statusCode: 403, code: 'warLogPrivate' });
});

test("a web page, an empty answer or a redirect is never taken for the game's word", async (t) => {
    const { mock, game } = await setUp(t);
    const answers = [
        ['<html>Sign in to the Wi-Fi</html>', { status: 200 }],
        ['<html>Not found</html>', { status: 404 }],
        ['<html>Forbidden</html>', { status: 403 }],
        [{}, { status: 200 }],
        ['', { status: 302, headers: { location: `${mock.url}/elsewhere` } }],
    ];
    for (const answer of answers) {
        mock.set(playerPath, ...answer);
        await assert.rejects(game.player(player.tag), { code: 'gameUnreachable' });
    }
    assert.ok(!mock.requests.includes('/elsewhere'));
});

test('silence ends in an error, for one request or a chain of them', async (t) => {
    const { mock, game } = await setUp(t, { limits: { timeoutMs: 50 } });
    mock.fail('silence');
    await assert.rejects(game.player(player.tag), { code: 'gameUnreachable' });
    await assert.rejects(withinPatience(new Promise(() => {}), 1), { code: 'gameUnreachable' });
});

test('a league group that hangs is a search, and a repeat does not wait for it again', async (t) => {
    const { mock, game, skip } = await setUp(t, { limits: { timeoutMs: 1000 } });
    const stateOf = async (options) => (await game.leagueGroup('#222', options)).state;
    mock.fail('silence');
    assert.deepEqual([await stateOf(), await stateOf()], ['searching', 'searching']);
    assert.equal(mock.requests.length, 1);

    // The background waits for the request itself, which the live look-up has left behind.
    skip(5 * MINUTE_MS);
    const waiting = stateOf({ background: true }).then(() => 'waited');
    assert.equal(await Promise.race([waiting, stateOf()]), 'searching');
    await waiting;

    mock.recover();
    mock.set(GAME_PATHS.leagueGroup('#222'), { state: 'preparation' });
    skip(5 * MINUTE_MS);
    assert.equal(await stateOf({ background: true }), 'preparation');
});

test('with no key it asks nobody', async (t) => {
    const { mock, game } = await setUp(t, { env: { GAME_API_KEY: '' } });
    await assert.rejects(game.player(player.tag), { code: 'gameKeyMissing' });
    assert.deepEqual(mock.requests, []);
});

test('a live look-up overtakes waiting background ones, its own tag included', async (t) => {
    const { mock, game } = await setUp(t, {
        limits: { budget: { backgroundPerSecond: 1 } },
    });
    const waiting = ['#222', '#888', '#999'].map((tag) =>
        game.leagueGroup(tag, { background: true }),
    );
    await game.leagueGroup('#999');
    await Promise.all(waiting);
    assert.deepEqual(
        mock.requests.toSorted(),
        ['#222', '#888', '#999'].map(GAME_PATHS.leagueGroup),
    );
    assert.equal(mock.requests.at(-1), GAME_PATHS.leagueGroup('#888'));
});

test('look-ups past the queue are refused as rate-limited, and the rest are answered', async (t) => {
    const { mock, game } = await setUp(t, { limits: { budget: { perSecond: 2, errandLimit: 2 } } });
    const outcomes = await Promise.allSettled(
        [1, 2, 3, 4, 5].map((seed) => game.leagueGroup(inventTag(seed))),
    );
    assert.deepEqual(
        outcomes.map(({ reason }) => reason?.statusCode),
        [undefined, undefined, undefined, undefined, 429],
    );
    assert.equal(mock.requests.length, 4);
});
