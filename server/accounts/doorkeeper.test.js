import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';

import { HOUR_MS, MINUTE_MS } from '../../core/time.js';
import { startTestServer } from '../testing/testServer.js';
import { NEW_ACCOUNTS_AN_HOUR } from './doorkeeper.js';
import { replacePassword } from './users.js';

const ADA = { email: 'ada@example.com', password: 'correct horse' };
const HOME = '192.0.2.1';
// Too long for bcrypt, so it is wrong without the wait for a hash.
const WRONG = 'x'.repeat(80);

const times = (count, make) =>
    Promise.all(Array.from({ length: count }, (_, index) => make(index)));

async function withAda(t) {
    const server = await startTestServer(t, { env: { TRUST_PROXY: 'true', RATE_LIMIT: '3000' } });
    const post = (path, body, address) =>
        server.guest.post(path, body, { 'x-forwarded-for': address });
    const { body } = await post('/auth/register', ADA, HOME);
    const signIn = async (password, address = HOME) =>
        (await post('/auth/login', { ...ADA, password }, address)).status;
    return { ...server, post, signIn, userId: body.profile.id };
}

test('a burst of guesses is cut off at ten, for a quarter of an hour', async (t) => {
    const { signIn, skip } = await withAda(t);
    const statuses = await times(14, () => signIn(WRONG));
    assert.equal(statuses.filter((status) => status === 429).length, 4);
    assert.equal(await signIn(ADA.password), 429);

    skip(15 * MINUTE_MS);
    assert.equal(await signIn(ADA.password), 200);
});

test('strangers cannot lock an owner out of an address that they have signed in from', async (t) => {
    const { signIn } = await withAda(t);
    await times(100, (index) => signIn(WRONG, `198.51.100.${index}`));
    assert.equal(await signIn(ADA.password, '203.0.113.1'), 429);
    assert.equal(await signIn(ADA.password, HOME), 200);
});

test('a new password lifts every lock', async (t) => {
    const { db, signIn, userId } = await withAda(t);
    await times(10, () => signIn(WRONG));
    await times(100, (index) => signIn(WRONG, `198.51.100.${index}`));

    await replacePassword(db, userId, 'battery staple');
    assert.equal(await signIn('battery staple', HOME), 200);
    assert.equal(await signIn('battery staple', '203.0.113.1'), 200);
});

test('tries while the database is down are not guesses', async (t) => {
    const { db, signIn } = await withAda(t);
    await sql`alter table users rename to away`.execute(db);
    assert.deepEqual(new Set(await times(12, () => signIn(ADA.password))), new Set([500]));

    await sql`alter table away rename to users`.execute(db);
    assert.equal(await signIn(ADA.password), 200);
});

test('an IPv6 /64 makes its share of accounts in an hour, and mistakes do not use it up', async (t) => {
    const { post, skip } = await withAda(t);
    const register = (name, address, password = ADA.password) =>
        post('/auth/register', { email: `${name}@example.com`, password }, address);
    await times(5, (index) => register(index, '2001:db8::1', 'short'));

    const answers = await times(NEW_ACCOUNTS_AN_HOUR + 3, (index) =>
        register(index, `2001:db8::${index + 1}`),
    );
    const refusals = answers.filter(({ status }) => status !== 201).map(({ body }) => body.code);
    assert.deepEqual(refusals, Array(3).fill('tooManyAccounts'));
    assert.equal((await register('neighbour', '2001:db8:0:1::1')).status, 201);

    skip(HOUR_MS);
    assert.equal((await register('later', '2001:db8::1')).status, 201);
});
