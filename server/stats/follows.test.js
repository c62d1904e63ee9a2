import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inventClan, inventPlayer, inventTag } from '../testing/mockGame.js';
import { startStatsWorld } from '../testing/statsWorld.js';
import { startTestServer } from '../testing/testServer.js';

const followsOf = async (user) => (await user.get('/follows')).body.items;

for (const [adFree, limit, code] of [
    [0, 20, 'followsFull'],
    [1, 50, 'followsFullAdFree'],
]) {
    test(`the limit of ${limit} holds when requests race`, async (t) => {
        const { signUp } = await startTestServer(t);
        const user = await signUp({ adFree });
        const follow = (index) => user.post('/follows', { tag: inventTag(index), kind: 'player' });
        const answers = await Promise.all(
            Array.from({ length: limit + 10 }, (_, index) => follow(index)),
        );

        assert.equal(answers.filter(({ status }) => status === 201).length, limit);
        assert.equal(answers.filter(({ body }) => body.code === code).length, 10);
        const [first, ...others] = await followsOf(user);
        assert.equal(others.length, limit - 1);

        assert.equal((await user.post('/follows', { tag: first.tag, kind: 'player' })).status, 200);
        await user.delete(`/follows/${first.id}`);
        assert.equal((await follow('one more')).status, 201);
    });
}

test('#2pp and then #2PP are one follow, and the clan with that tag is another', async (t) => {
    const { game, user } = await startStatsWorld(t);
    game.addPlayer(inventPlayer({ tag: '#2PP', name: 'Solo' }));
    game.addClan(inventClan({ tag: '#2PP', name: 'Many' }));

    const first = await user.post('/follows', { tag: '#2pp', kind: 'player' });
    const again = await user.post('/follows', { tag: '#2PP', kind: 'player' });
    assert.deepEqual(again.body, first.body);
    await user.post('/follows', { tag: '2pp', kind: 'clan' });

    assert.deepEqual((await followsOf(user)).map(({ name }) => name).sort(), ['Many', 'Solo']);
    assert.equal((await user.get('/snapshots?tag=2pp&kind=player')).body.items.length, 1);
});

test('a guest, an invalid tag and an unknown tag cannot follow', async (t) => {
    const { guest, user } = await startStatsWorld(t);
    assert.equal((await guest.post('/follows', { tag: '#2PP', kind: 'player' })).status, 401);
    assert.equal(
        (await user.post('/follows', { tag: '#abc!', kind: 'player' })).body.code,
        'tagInvalid',
    );
    assert.equal((await user.post('/follows', { tag: '#999', kind: 'player' })).status, 404);
    assert.deepEqual(await followsOf(user), []);
});

test("a follow is its owner's alone, and goes with the account", async (t) => {
    const { db, user, curator, players } = await startStatsWorld(t);
    const { body } = await user.post('/follows', { tag: players[0].tag, kind: 'player' });
    await curator.delete(`/follows/${body.id}`);
    assert.deepEqual([(await followsOf(user)).length, await followsOf(curator)], [1, []]);

    await user.delete('/account');
    assert.deepEqual(await db.selectFrom('follows').selectAll().execute(), []);
});

test('a followed tag takes the name that a look-up finds', async (t) => {
    const { game, user, guest, players } = await startStatsWorld(t);
    await user.post('/follows', { tag: players[0].tag, kind: 'player' });
    game.addPlayer({ ...players[0], name: 'Renamed' });
    await guest.get(`/players/${players[0].tag.slice(1)}`);
    assert.equal((await user.get('/follows')).body.items[0].name, 'Renamed');
});
