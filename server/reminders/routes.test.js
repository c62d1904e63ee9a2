import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { SCHEDULED_LIMIT } from '../../core/reminders/reminderRules.js';
import { HOUR_MS, isoAfter } from '../../core/time.js';
import { GAME_PATHS } from '../testing/mockGame.js';
import { CLAN_TAG, startStatsWorld } from '../testing/statsWorld.js';

const AT = '2027-01-06T12:00:00.000Z';
const inHours = (hours) => isoAfter(AT, hours * HOUR_MS);
const shield = (fields) => ({ type: 'shield', fireAt: inHours(2), ...fields });

const startWorld = (t) => startStatsWorld(t, { at: AT });
const remindersOf = async (user) => (await user.get('/reminders')).body.items;

test('a reminder needs only a type and a time, and one already past is expired', async (t) => {
    const { user } = await startWorld(t);
    await user.post('/reminders', shield({ fireAt: inHours(-1) }));
    const war = { type: 'war', clanTag: '2pp', fireAt: '2027-01-06T15:00:00+01:00' };
    const { status, body } = await user.post('/reminders', war);

    assert.deepEqual(
        [status, body.clanTag, body.fireAt, body.leadMinutes],
        [201, '#2PP', inHours(2), 60],
    );
    assert.deepEqual(
        (await remindersOf(user)).map(({ state }) => state),
        ['scheduled', 'expired'],
    );
});

test("without a time, a war reminder takes it from the clan's war or says why it cannot", async (t) => {
    const { game, user, setWar } = await startWorld(t);
    const remind = async () =>
        (await user.post('/reminders', { type: 'war', clanTag: CLAN_TAG })).body;
    assert.equal((await remind()).code, 'noWarToRemind');
    setWar(3);
    assert.equal((await remind()).fireAt, inHours(2));
    game.fail('privateLog', GAME_PATHS.currentWar(CLAN_TAG));
    assert.equal((await remind()).code, 'warLogPrivate');
});

test('bad input is refused by name', async (t) => {
    const { user, guest } = await startWorld(t);
    const refusals = [
        [{ type: 'shield' }, 'reminderTimeInvalid'],
        [shield({ fireAt: '2026-12-31T23:59:60Z' }), 'reminderTimeInvalid'],
        [shield({ fireAt: inHours(31 * 24) }), 'reminderTimeInvalid'],
        [shield({ leadMinutes: -1 }), 'badRequest'],
        [shield({ type: 'war' }), 'tagInvalid'],
        [shield({ type: 'round', clanTag: CLAN_TAG }), 'roundMissing'],
        [{ type: 'round', clanTag: CLAN_TAG, round: 2 }, 'reminderTimeInvalid'],
    ];
    for (const [body, code] of refusals)
        assert.equal((await user.post('/reminders', body)).body.code, code);
    assert.equal((await guest.post('/reminders', shield())).status, 401);
});

test('of devices that race to fire a reminder, one may', async (t) => {
    const { user } = await startWorld(t);
    const { body } = await user.post('/reminders', shield());
    const answers = await Promise.all(
        [1, 2, 3].map(() => user.post('/reminders', { ...body, state: 'sent' })),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
    assert.equal((await user.post('/reminders', body)).status, 409);
    assert.deepEqual(await remindersOf(user), [{ ...body, state: 'sent' }]);
});

test('a war that devices race to set gets one reminder, which is cancelled without its time', async (t) => {
    const { user, setWar } = await startWorld(t);
    setWar(3);
    const war = { type: 'war', clanTag: CLAN_TAG };
    const answers = await Promise.all([1, 2, 3].map(() => user.post('/reminders', war)));
    const [only] = await remindersOf(user);
    assert.deepEqual(
        answers.map(({ body }) => body),
        [only, only, only],
    );

    await user.post('/reminders', { ...war, leadMinutes: 15 });
    await user.post('/reminders', { ...war, id: only.id, state: 'cancelled' });
    assert.deepEqual(
        (await remindersOf(user)).map(({ leadMinutes, state }) => [leadMinutes, state]),
        [
            [15, 'scheduled'],
            [60, 'cancelled'],
        ],
    );
});

test("a round's time moves, and no other reminder's does", async (t) => {
    const { user } = await startWorld(t);
    const save = async (fields) => (await user.post('/reminders', fields)).body;
    const round = await save({ type: 'round', clanTag: CLAN_TAG, round: 4, fireAt: inHours(26) });
    const moved = { ...round, fireAt: inHours(27), opponentName: 'Ravens' };
    assert.deepEqual(await save(moved), moved);
    assert.deepEqual(await save({ ...round, id: randomUUID() }), moved);
    assert.equal((await save({ ...round, fireAt: inHours(999) })).code, 'reminderTimeInvalid');

    const fixed = await save(shield());
    assert.deepEqual(await save({ ...fixed, fireAt: inHours(9) }), fixed);
});

test('the limit on scheduled reminders holds when requests race, and old ones make way', async (t) => {
    const { db, user } = await startWorld(t);
    const saveMany = (fields) =>
        Promise.all(Array.from({ length: 55 }, () => user.post('/reminders', shield(fields))));
    await saveMany({ state: 'sent' });
    const answers = await saveMany();
    assert.equal(
        answers.filter(({ body }) => body.code === 'remindersFull').length,
        55 - SCHEDULED_LIMIT,
    );
    assert.equal((await db.selectFrom('reminders').select('id').execute()).length, 100);
});

test("no id reaches another's reminder, and reminders go with the account", async (t) => {
    const { db, user, curator } = await startWorld(t);
    const id = randomUUID();
    await user.post('/reminders', shield({ id }));
    await curator.post('/reminders', shield({ id, state: 'cancelled' }));
    assert.equal((await remindersOf(user))[0].state, 'scheduled');

    await user.delete('/account');
    assert.deepEqual(await db.selectFrom('reminders').select('userId').execute(), [
        { userId: curator.id },
    ]);
});
