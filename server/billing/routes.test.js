import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestServer } from '../testing/testServer.js';

const isAdFree = async (client) => (await client.get('/account')).body.adFree;

test('Remove Ads is kept on the account that bought it, however often it is sent', async (t) => {
    const { signUp } = await startTestServer(t);
    const [buyer, other] = [await signUp(), await signUp()];

    for (let times = 0; times < 2; times += 1)
        assert.equal((await buyer.put('/purchases/remove-ads')).body.adFree, true);
    assert.deepEqual([await isAdFree(buyer), await isAdFree(other)], [true, false]);
});

test('a guest has no account to keep it on', async (t) => {
    const { guest } = await startTestServer(t);
    assert.equal((await guest.put('/purchases/remove-ads')).status, 401);
});

test('editing the profile does not grant it', async (t) => {
    const player = await (await startTestServer(t)).signUp();
    await player.patch('/account', { adFree: true });
    assert.equal(await isAdFree(player), false);
});
