// Recorded answers of the game's API, served by the mock. They are not one scenario.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleJson } from '../../core/testing/samples.js';
import { HOUR_MS } from '../../core/time.js';
import { readWar } from '../../core/war/readWar.js';
import { GAME_PATHS, startMockGame } from '../testing/mockGame.js';
import { startTestServer } from '../testing/testServer.js';

const TAG = '#2PP';
const sample = (name) => sampleJson(`game-api/${name}.json`);

async function setUp(t) {
    const mock = await startMockGame(t);
    const server = await startTestServer(t, { env: mock.env });
    const serve = (path, { body, headers, response_code: status }) =>
        mock.set(path, body, { status, headers });
    serve(GAME_PATHS.clan(TAG), sample('clan'));
    const read = async () => (await server.guest.get('/clans/%232PP/league')).body;
    return { ...server, serve, read, game: server.app.game };
}

test('every recorded war reads, from either side', () => {
    for (const kind of ['currentwar', 'cwl-war']) {
        for (const state of ['preparation', 'inWar', 'warEnded']) {
            const { body } = sample(`${kind}-${state}`);
            const war = readWar(body, body.opponent.tag);
            assert.deepEqual([war.state, war.clan.stars], [state, body.opponent.stars]);
            assert.equal(war.clan.members.length, war.teamSize);
            assert.ok(Date.parse(war.endTime) > Date.parse(war.startTime));
        }
    }
    assert.equal(readWar(sample('currentwar-notInWar').body, TAG), null);
});

test('every recorded and quoted error gets its own code', async (t) => {
    const { game, serve } = await setUp(t);
    const quoted = sample('errors-constructed');
    const cases = [
        ['player', sample('error-404-player'), 'playerNotFound'],
        ['currentWar', sample('error-403-private-war-log'), 'warLogPrivate'],
        ['leagueGroup', quoted.badKey, 'gameKeyRefused'],
        ['leagueGroup', quoted.wrongIp, 'gameKeyRefused'],
        ['leagueGroup', quoted.throttled, 'gameRateLimited'],
        ['leagueGroup', quoted.maintenance, 'gameMaintenance'],
        ['leagueGroup', quoted.unknown, 'gameUnreachable'],
    ];
    for (const [resource, answer, code] of cases) {
        serve(GAME_PATHS[resource](TAG), answer);
        await assert.rejects(game[resource](TAG), { code });
    }
});

test('the recorded clan, outside a league', async (t) => {
    const { serve, read } = await setUp(t);
    serve(GAME_PATHS.leagueGroup(TAG), sample('error-404-leaguegroup'));
    const { clan, season } = await read();
    assert.deepEqual([clan.leagueId, clan.members.length, season], [48000012, 48, null]);
});

for (const [name, id, drawn] of [
    ['inWar', '2023-06', 20],
    ['ended', '2023-09', 28],
]) {
    test(`the recorded ${name} group, with the one recorded war of its clan`, async (t) => {
        const { serve, read } = await setUp(t);
        const group = sample(`leaguegroup-${name}`);
        serve(GAME_PATHS.leagueGroup(TAG), group);
        serve(GAME_PATHS.leagueWar(group.body.rounds[0].warTags[0]), sample('cwl-war-inWar'));

        const { season } = await read();
        assert.deepEqual([season.id, season.unreadWars, season.isComplete], [id, drawn - 1, false]);
        assert.deepEqual([season.standings[0].stars, season.standings[0].destruction], [28, 1094]);
        assert.equal(season.members.filter(({ attacks }) => attacks === 1).length, 15);
    });
}

test('a clan whose group later answers 504 keeps its season, and has no war', async (t) => {
    const { guest, serve, read, skip } = await setUp(t);
    for (const answers of Object.values(sampleJson('field/league-504.json'))) {
        for (const [path, [status, body]] of Object.entries(answers)) {
            serve(path, { body, response_code: status });
        }
        skip(HOUR_MS);
        await read();
    }
    assert.equal((await read()).lastSeason.id, '2026-12-02');
    assert.equal((await guest.get('/clans/2PP/war')).body.war, null);
});
