import assert from 'node:assert/strict';
import { test } from 'node:test';

import { scratchFolder } from '../testing/cli.js';
import { openDatabase } from './open.js';

const plant = (db, name) => db.insertInto('seeds').values({ name }).execute();
const planted = async (db) =>
    (await db.selectFrom('seeds').select('name').orderBy('name').execute()).map(({ name }) => name);

test('writes wait for another connection, and reads go on meanwhile', async (t) => {
    const dataDir = await scratchFolder(t);
    const [ours, theirs] = [await openDatabase({ dataDir }), await openDatabase({ dataDir })];

    let writes;
    await theirs.transaction().execute(async (their) => {
        await plant(their, 'a');
        writes = [plant(ours, 'b'), ours.transaction().execute((trx) => plant(trx, 'c'))];
        assert.deepEqual(await planted(ours), []);
    });
    await Promise.all(writes);
    assert.deepEqual(await planted(ours), ['a', 'b', 'c']);
    await Promise.all([ours.destroy(), theirs.destroy()]);
});

test('nobody sees or joins a transaction that then fails', async (t) => {
    const db = await openDatabase();
    t.after(() => db.destroy());

    let meanwhile;
    const failing = db.transaction().execute(async (trx) => {
        await plant(trx, 'a');
        meanwhile = Promise.all([planted(db), plant(db, 'b')]);
        await plant(trx, 'a');
    });
    await assert.rejects(failing, /UNIQUE/);
    assert.equal((await meanwhile)[0].includes('a'), false);
    assert.deepEqual(await planted(db), ['b']);
});
