// A released database must open in every later release, with all that it holds.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDatabase } from './db/open.js';
import { seedStarters } from './start.js';
import { freshInstall, runCli } from './testing/cli.js';
import { readEveryTable } from './testing/database.js';
import { inventClan, startMockGame } from './testing/mockGame.js';
import { SAVED_AT, installSavedDatabase } from './testing/savedDatabase.js';
import { startTestServer } from './testing/testServer.js';

const NEWER_STARTERS = 558 - 248;
const CLAN = '%232PP0LY';
const REPLACED_LINK = 'TH12:WB:AADONAAAANZ3oYXzMpW5ImbMQ1pbX3dQ';
const valuesOf = (items, name) => items.map((item) => item[name]);
const open = (env) => openDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL });

async function checkOpensWhole(t, migration) {
    const game = await startMockGame(t);
    const env = { ...(await installSavedDatabase(t, migration)), ...game.env };
    const { db, now, guest, withToken } = await startTestServer(t, { env, at: SAVED_AT });
    const savedIds = valuesOf(await db.selectFrom('layouts').select('id').execute(), 'id');
    await seedStarters(db, now());

    async function signIn(email) {
        const { body } = await guest.post('/auth/login', { email, password: 'correct horse' });
        return withToken(body.token);
    }
    const [ada, curator] = [await signIn('ada@example.com'), await signIn('curator@example.com')];
    const read = async (url, client = ada) => (await client.get(url)).body;
    const list = async (url, client) => (await read(url, client)).items;
    const savedIn = async (url) => (await list(url)).filter(({ id }) => savedIds.includes(id));

    await t.test('accounts, favourites, plans and reminders', async () => {
        const { displayName, theme, adFree } = await read('/account');
        assert.deepEqual([displayName, theme, adFree], ['Ada', 'dark', true]);
        assert.deepEqual(
            (await list('/favourites')).map(({ item }) => item && (item.title ?? item.name)),
            ['Ring road', 'Barch Raid', null],
        );
        const plans = await list('/plans');
        assert.deepEqual(valuesOf(plans, 'tool'), [
            'potion',
            'heroEquip',
            'medals',
            'upgrade',
            'upgrade',
        ]);
        assert.deepEqual(
            [plans[0].inputs.remaining, plans[0].result],
            ['1d 5h', { seconds: 7200 }],
        );
        assert.deepEqual(valuesOf(await list('/reminders'), 'state'), ['scheduled', 'sent']);
    });

    await t.test('the library, beside the starters that it did not have', async () => {
        const layouts = await savedIn('/layouts?village=main&level=12&sort=copies');
        assert.deepEqual(valuesOf(layouts, 'title'), ['Ring road', 'Крепость «Ω»']);
        const [ring] = layouts;
        assert.deepEqual([ring.copyCount, ring.traits], [2, ['anti-air']]);
        assert.equal((await guest.get(ring.thumbUrl)).body.toString('latin1', 8, 12), 'WEBP');
        assert.equal((await ada.post(`/layouts/${ring.id}/copy`)).body.counted, false);
        assert.deepEqual(valuesOf(await savedIn('/layouts?q=anti+air'), 'id'), [ring.id]);
        const counts = valuesOf(await list('/layouts/counts'), 'count');
        assert.equal(
            counts.reduce((sum, count) => sum + count),
            2 + NEWER_STARTERS,
        );
        assert.match((await list('/armies'))[0].notes, /Archers behind/);
    });

    await t.test("the curators' work", async () => {
        const layouts = await Promise.all(savedIds.map((id) => read(`/layouts/${id}`, curator)));
        assert.deepEqual(valuesOf(layouts, 'state').sort(), [
            'draft',
            'published',
            'published',
            'retired',
        ]);
        const reported = await list('/console/attention?reason=reported', curator);
        assert.deepEqual(valuesOf(reported, 'title'), ['Ring road']);
        const { version, items } = await read('/tables/medalRewards?edited=true');
        assert.deepEqual([version, items.map(({ value }) => value.bonusSize)], [3, [50]]);
    });

    await t.test('follows, snapshots and the last league season', async () => {
        assert.deepEqual(valuesOf(await list('/follows'), 'name').sort(), [
            'Boltfox',
            'Night Lanterns',
        ]);
        assert.equal((await list(`/snapshots?tag=${CLAN}`))[0].memberStats.length, 3);

        game.fail('maintenance');
        assert.equal((await read(`/clans/${CLAN}`)).members[0].name, 'Boltfox');
        game.recover();
        game.addClan(inventClan({ tag: decodeURIComponent(CLAN) }));
        assert.equal((await read(`/clans/${CLAN}/league`)).lastSeason.position, 2);
    });

    if (migration < '013') return;
    await t.test(
        'villages, own bases and armies, sheets, submissions and replaced links',
        async () => {
            const villages = await list('/villages');
            assert.deepEqual(valuesOf(villages, 'hall').sort(), [7, 9]);
            assert.equal(villages.find(({ tag }) => tag).exported.tag, '#2PP');
            assert.deepEqual(valuesOf(await list('/own-bases'), 'note'), ['Traps moved']);
            assert.deepEqual(valuesOf(await list('/own-armies'), 'name'), ['My barch']);
            assert.deepEqual(valuesOf(await list('/league-sheets'), 'bonusIds'), [['#2PP']]);
            assert.deepEqual(valuesOf(await list('/submissions'), 'state'), ['waiting']);
            const byOldLink = await list(`/console/layouts?link=${REPLACED_LINK}`, curator);
            assert.deepEqual(valuesOf(byOldLink, 'note'), ['Mind the gap']);
        },
    );
}

for (const migration of ['006', '008', '013']) {
    test(`the database of migration ${migration} opens whole`, (t) =>
        checkOpensWhole(t, migration));
}

test("a newer release's database is refused, and left as it is", async (t) => {
    const env = await freshInstall(t);
    const db = await open(env);
    const future = { name: '999-future', timestamp: '2099-01-01T00:00:00.000Z' };
    await db.insertInto('kysely_migration').values(future).execute();
    const before = await readEveryTable(db);

    const { code, stderr } = await runCli(['serve'], { ...env, PORT: '0' });
    assert.deepEqual(await readEveryTable(db).finally(() => db.destroy()), before);
    assert.equal(code, 1);
    assert.match(stderr, /newer release/);
});
