import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '../../core/time.js';
import { startTestServer } from '../testing/testServer.js';

const ADA = { email: 'ada@example.com', password: 'correct horse' };

async function withAda(t) {
    const server = await startTestServer(t);
    const { token } = (await server.guest.post('/auth/register', ADA)).body;
    return { ...server, token, ada: server.withToken(token) };
}

test('an email signs in whatever its case and stray spaces', async (t) => {
    const { guest } = await withAda(t);
    const email = ' ADA@Example.com\u200b ';
    const { body } = await guest.post('/auth/login', { ...ADA, email });
    assert.equal(body.profile.displayName, 'ada');
    assert.equal((await guest.post('/auth/register', { ...ADA, email })).body.code, 'emailTaken');
});

test('a wrong password and an unknown email get the same 401', async (t) => {
    const { guest } = await withAda(t);
    const wrong = await guest.post('/auth/login', { ...ADA, password: 'wrong horse' });
    const unknown = await guest.post('/auth/login', { ...ADA, email: 'bob@example.com' });
    assert.equal(wrong.status, 401);
    assert.deepEqual(unknown.body, wrong.body);
});

test('a password is never cut short to fit bcrypt', async (t) => {
    const { guest } = await startTestServer(t);
    const register = async (password) =>
        (await guest.post('/auth/register', { ...ADA, password })).body;
    assert.equal((await register('short')).code, 'passwordTooShort');
    assert.equal((await register('é'.repeat(37))).code, 'passwordTooLong');

    assert.ok((await register('x'.repeat(72))).token);
    assert.equal(
        (await guest.post('/auth/login', { ...ADA, password: 'x'.repeat(73) })).status,
        401,
    );
});

test('nobody can give themselves a role or the ad-free plan through their profile', async (t) => {
    const { guest, withToken } = await startTestServer(t);
    const wishes = { role: 'curator', adFree: true };
    const { token } = (await guest.post('/auth/register', { ...ADA, ...wishes })).body;
    const { body } = await withToken(token).patch('/account', { ...wishes, theme: 'dark' });
    assert.deepEqual([body.role, body.adFree, body.theme], ['player', false, 'dark']);
});

test('the database holds neither the token nor the password', async (t) => {
    const { db, token } = await withAda(t);
    const rows = await db
        .selectFrom('sessions')
        .innerJoin('users', 'users.id', 'userId')
        .selectAll()
        .execute();
    assert.doesNotMatch(JSON.stringify(rows), new RegExp(`${token}|${ADA.password}`));
});

test('signing out revokes that token alone', async (t) => {
    const { guest, ada, withToken } = await withAda(t);
    const tablet = withToken((await guest.post('/auth/login', ADA)).body.token);
    await ada.post('/auth/logout');
    assert.equal((await ada.get('/account')).body.code, 'sessionEnded');
    assert.equal((await tablet.get('/account')).status, 200);
});

test('a session lasts while it is used, and expires after 90 idle days', async (t) => {
    const { ada, skip } = await withAda(t);
    for (const [days, status] of [
        [80, 200],
        [80, 200],
        [91, 401],
    ]) {
        skip(days * DAY_MS);
        assert.equal((await ada.get('/account')).status, status);
    }
});

test('a new password ends the other sessions, and a retry of the change succeeds', async (t) => {
    const { guest, ada, withToken } = await withAda(t);
    const tablet = withToken((await guest.post('/auth/login', ADA)).body.token);
    const change = (password, newPassword) =>
        ada.put('/account/password', { password, newPassword });

    assert.equal((await change('wrong horse', 'battery staple')).body.code, 'wrongCurrentPassword');
    assert.deepEqual((await change(ADA.password, 'short')).body.details.field, 'newPassword');
    assert.equal((await tablet.get('/account')).status, 200);

    assert.equal((await change(ADA.password, 'battery staple')).status, 204);
    assert.equal((await change(ADA.password, 'battery staple')).status, 204);
    assert.equal((await ada.get('/account')).status, 200);
    assert.equal((await tablet.get('/account')).body.code, 'sessionEnded');
    assert.equal((await guest.post('/auth/login', ADA)).status, 401);
    assert.equal(
        (await guest.post('/auth/login', { ...ADA, password: 'battery staple' })).status,
        200,
    );
});

test("a deleted account's devices are told so, and one that only signed out is not", async (t) => {
    const { guest, ada, withToken } = await withAda(t);
    const signIn = async () => withToken((await guest.post('/auth/login', ADA)).body.token);
    const [tablet, oldPhone] = [await signIn(), await signIn()];
    await oldPhone.post('/auth/logout');
    await ada.delete('/account');

    const reasonIn = ({ body }) => [body.code, body.details.reason];
    assert.deepEqual(reasonIn(await tablet.get('/account')), ['sessionEnded', 'accountDeleted']);
    assert.deepEqual(reasonIn(await ada.delete('/account')), ['sessionEnded', 'accountDeleted']);
    assert.deepEqual(reasonIn(await oldPhone.get('/account')), ['sessionEnded', undefined]);
});
