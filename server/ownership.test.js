// What is one player's, found by reading the whole database, so that a new table is not forgotten.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { rememberPlace } from './accounts/places.js';
import { readEveryTable } from './testing/database.js';
import { listRoutes } from './testing/routeList.js';
import { sampleRequest } from './testing/sampleRequest.js';
import { CLAN_TAG, startStatsWorld } from './testing/statsWorld.js';

// Any other table must get a row in `useEverything`, and lose it with the account.
const NOBODYS_TABLES = [
    'allowances',
    'armies',
    'armiesTallies',
    'clocks',
    'curatorInvitations',
    'erasures',
    'kysely_migration',
    'kysely_migration_lock',
    'layouts',
    'layoutsTallies',
    'leagueSeasons',
    'orphanedSessions',
    'pictures',
    'replacedLinks',
    'seeds',
    'snapshots',
    'tableRows',
    'trackedTags',
];
const PRIVATE = 'Private name';

/** Has the user do all that leaves a row, and gives the ids that those rows go by. */
async function useEverything({ db, now, user, addLayout, setWar, players }) {
    const layout = await addLayout();
    setWar(5);
    const answers = [
        await user.put('/plans', { id: randomUUID(), tool: 'potion', name: PRIVATE, inputs: {} }),
        await user.put('/villages', { id: 'tag-2PP', tag: '#2PP', name: PRIVATE, hall: 12 }),
        await user.post('/submissions/army', {
            sendId: randomUUID(),
            agrees: true,
            gameLink: 'u10x8s6x0',
            name: PRIVATE,
            level: 12,
            difficulty: 'easy',
        }),
        await user.post('/reminders', { type: 'war', clanTag: CLAN_TAG }),
        await user.post('/follows', { tag: players[0].tag, kind: 'player' }),
        await user.put('/favourites', { add: [{ itemType: 'layout', itemId: layout.id }] }),
        await user.post(`/layouts/${layout.id}/copy`),
        await user.post(`/layouts/${layout.id}/report`),
    ];
    await rememberPlace(db, user.id, '192.0.2.1', now());
    await user.patch('/account', { displayName: PRIVATE });
    return [layout.id, ...answers.flatMap(({ body }) => body.id ?? [])];
}

// A test user's email holds its id too.
const mentions = (value, user) => new RegExp(`${user.id}|${PRIVATE}`).test(JSON.stringify(value));

/** The rows that mention the user in any column, by table. */
async function rowsOf(db, user) {
    const tables = Object.entries(await readEveryTable(db));
    return Object.fromEntries(
        tables.map(([name, rows]) => [name, rows.filter((row) => mentions(row, user))]),
    );
}

const emptyAmong = (tables) => Object.keys(tables).filter((name) => tables[name].length === 0);

test("Delete account leaves nothing of the user's in any table, and all of another's", async (t) => {
    const world = await startStatsWorld(t);
    const { db, user } = world;
    await useEverything(world);
    assert.deepEqual(emptyAmong(await rowsOf(db, user)).sort(), NOBODYS_TABLES);

    assert.equal((await user.delete('/account')).status, 204);
    assert.deepEqual(Object.values(await rowsOf(db, user)).flat(), []);

    const [leaving, staying] = [await world.signUp(), await world.signUp()];
    await useEverything({ ...world, user: staying });
    const before = await rowsOf(db, staying);
    await leaving.delete('/account');
    assert.deepEqual(await rowsOf(db, staying), before);
});

test("a player's download has all their rows, and no secret or other player", async (t) => {
    const world = await startStatsWorld(t);
    const { db, user } = world;
    const other = await world.signUp();
    await useEverything(world);
    await useEverything({ ...world, user: other });

    const { body } = await user.get('/account/data');
    const { users, ...tables } = await rowsOf(db, user);
    for (const [table, rows] of Object.entries(tables)) {
        const own = rows.filter(({ userId }) => userId === user.id);
        assert.equal(body[table]?.length ?? 0, own.length, table);
    }
    assert.deepEqual([body.profile.displayName, body.records[0].fields.name], [PRIVATE, PRIVATE]);
    assert.doesNotMatch(JSON.stringify(body), new RegExp(`Hash|${other.id}`));
});

test("knowing a player's ids, another can read or change nothing of theirs by any route", async (t) => {
    const world = await startStatsWorld(t);
    const { db, user, signUp } = world;
    const ids = await useEverything(world);
    const before = await rowsOf(db, user);

    for (const route of await listRoutes()) {
        for (const id of ids) {
            const { method, url, body } = sampleRequest(route, {
                params: { id },
                querystring: { userId: user.id },
                body: { id, userId: user.id, remove: [{ itemType: 'layout', itemId: id }] },
            });
            const answer = await (await signUp())[method](url, body);
            assert.ok(!mentions(answer.body, user), `${route.method} ${route.url}`);
        }
    }
    assert.deepEqual(await rowsOf(db, user), before);
});
