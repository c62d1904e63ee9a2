// Profiles read from real answers of the game's API.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sampleJson } from '../../core/testing/samples.js';
import { addressOf, startStatsWorld } from '../testing/statsWorld.js';

const answerIn = (name) => sampleJson(`game-api/${name}.json`).body;

const isComplete = (value) =>
    value !== null && (typeof value !== 'object' || Object.values(value).every(isComplete));

test('a real player gives every figure', async (t) => {
    const { game, guest } = await startStatsWorld(t);
    const player = answerIn('player');
    game.addPlayer(player);

    const { stale, ...profile } = (await guest.get(addressOf('player', player.tag))).body;
    assert.equal(Object.keys(profile).length, 14);
    assert.equal(Object.keys(profile.levels).length, 110);
    assert.ok(isComplete(profile), JSON.stringify(profile));
});

test('a real clan gives its members, each real war, and a snapshot with Games Champion', async (t) => {
    const { game, user, runJob } = await startStatsWorld(t, { at: '2023-01-01T00:00:00Z' });
    const real = answerIn('clan');
    const clan = { ...real, memberList: real.memberList.slice(0, 2) };
    const player = { ...answerIn('player'), tag: clan.memberList[0].tag };
    game.addPlayer(player);

    for (const state of ['preparation', 'inWar', 'warEnded']) {
        game.addClan(real, answerIn(`currentwar-${state}`));
        const { body } = await user.get(addressOf('clan', clan.tag));
        const { round, ...war } = body.war;
        assert.deepEqual(
            [war.state, body.members.length, body.trophies],
            [state, real.members, real.clanPoints],
        );
        assert.ok(isComplete(war));
    }

    game.addClan(clan);
    await user.post('/follows', { tag: clan.tag, kind: 'clan' });
    await runJob('snapshots');
    const [{ memberStats }] = (await user.get(`/snapshots?tag=${clan.tag.slice(1)}`)).body.items;
    assert.ok(memberStats[0].gamesTotal > 0);
    assert.equal(memberStats[1].gamesTotal, null);
});
