import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bundledTables } from '../../core/tables/index.js';
import { madeUpLayoutLink } from '../../core/testing/links.js';
import { startTestServer } from '../testing/testServer.js';

const bronze = bundledTables.medalRewards[48000001];
const ROW = '/tables/medalRewards/48000001';

test('a published row replaces the bundled one, and retiring it brings that back', async (t) => {
    const { guest, curator } = await startTestServer(t);
    async function standing() {
        const { version, items } = (await guest.get('/tables/medalRewards')).body;
        assert.equal(items.length, 22);
        return [version, items[0].value.bonusSize];
    }
    assert.deepEqual(await standing(), [0, 42]);

    await curator.put(ROW, { value: { ...bronze, bonusSize: 50 }, version: 0 });
    assert.deepEqual(await standing(), [1, 50]);
    assert.equal((await guest.get('/tables/medalRewards?edited=true')).body.items.length, 1);

    assert.equal((await curator.delete(`${ROW}?version=1`)).status, 204);
    assert.deepEqual(await standing(), [2, 42]);
    const { items } = (await guest.get('/tables')).body;
    assert.equal(items.find(({ name }) => name === 'medalRewards').version, 2);

    await curator.put(ROW, { value: { ...bronze, bonusSize: 51 }, version: 0 });
    assert.deepEqual(await standing(), [3, 51]);
});

test('of two edits of the same version, one wins', async (t) => {
    const { curator } = await startTestServer(t);
    for (const version of [0, 1]) {
        const edits = [50, 60].map((bonusSize) =>
            curator.put(ROW, { value: { ...bronze, bonusSize }, version }),
        );
        assert.deepEqual((await Promise.all(edits)).map(({ status }) => status).sort(), [200, 409]);
    }
});

test('a retired typo does not come back from a form that was opened on it', async (t) => {
    const { curator, guest } = await startTestServer(t);
    const typo = { ...bronze, bonusSize: 420 };
    await curator.put(ROW, { value: typo, version: 0 });
    await curator.delete(`${ROW}?version=1`);

    const late = await curator.put(ROW, { value: { ...typo, promoted: 2 }, version: 1 });
    assert.deepEqual([late.status, late.body.code], [409, 'staleEdit']);
    assert.deepEqual((await guest.get('/tables/medalRewards?edited=true')).body.items, []);
});

test('the same save again, after a lost answer, succeeds and changes nothing', async (t) => {
    const { curator } = await startTestServer(t);
    const save = () => curator.put(ROW, { value: { ...bronze, bonusSize: 50 }, version: 0 });
    const [first, again] = [await save(), await save()];
    assert.deepEqual([again.status, again.body], [200, first.body]);
});

test('a malformed or misfiled row is refused with the reason', async (t) => {
    const { curator } = await startTestServer(t);
    const malformed = await curator.put(ROW, { value: { ...bronze, bonusSize: 'many' } });
    assert.equal(malformed.status, 400);
    assert.match(malformed.body.message, /bonusSize.*whole number/);

    const misfiled = await curator.put('/tables/medalRewards/48000002', { value: bronze });
    assert.equal(misfiled.body.code, 'rowKeyChanged');
    assert.equal((await curator.delete(ROW)).body.code, 'rowNotEdited');
});

test('a new hall can be published, and then takes layouts', async (t) => {
    const { curator, addLayout } = await startTestServer(t);
    const gameLink = madeUpLayoutLink('new hall', { hall: 20 });
    await assert.rejects(addLayout({ gameLink }), /levels 4 to 19/);

    await curator.put('/tables/hallCapacities/20', {
        value: { ...bundledTables.hallCapacities[19], hall: 20 },
    });
    assert.equal((await addLayout({ gameLink })).level, 20);
});
