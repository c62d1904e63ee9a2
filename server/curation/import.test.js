import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { countRows } from '../db/helpers.js';
import { freshInstall, runCli } from '../testing/cli.js';
import { startTestServer } from '../testing/testServer.js';
import { asForm } from '../testing/uploads.js';

const [RING, LOOT, BARE] = ['ring', 'loot', 'bare'].map((seed) => madeUpLayoutLink(seed));
const CSV = [
    'name,type,link,image',
    `Ring road,War,${RING},`,
    `Loot keeper,Farm,${LOOT},https://pictures.example/loot.png`,
    `,Legend,${BARE},`,
    `Loot again,Farm,${LOOT.replace('/en?', '/de?')},`,
    `Cut,War,${BARE.slice(0, -3)},`,
].join('\n');

const send = (client, content, query = '') =>
    client.post(`/console/layouts/import?${query}`, asForm(content));
const totals = ({ added, duplicate, refused }) => [added, duplicate, refused];
const manyLinks = (count) =>
    Array.from({ length: count }, (_, seed) => madeUpLayoutLink(seed)).join('\n');

/** A server on a database that the import's thread and the command can open too. */
async function installed(t) {
    const env = await freshInstall(t);
    return { env, ...(await startTestServer(t, { env })) };
}

test('a preview reports what the import then does, and adds nothing', async (t) => {
    const { curator, guest, addLayout } = await installed(t);
    await addLayout({ title: 'First ring', gameLink: RING, state: 'retired' });

    const preview = await send(curator, CSV, 'preview=true&category=trophy');
    assert.deepEqual((await guest.get('/layouts')).body.items, []);
    const { body } = await send(curator, CSV, 'category=trophy');
    assert.deepEqual(body, preview.body);

    assert.deepEqual(
        body.rows.map(({ row, outcome, reason }) => [row, outcome, reason?.message]),
        [
            [2, 'duplicate', '“First ring” already has this link.'],
            [3, 'added', undefined],
            [4, 'added', undefined],
            [5, 'duplicate', 'Row 3 already has this link.'],
            [
                6,
                'refused',
                'That layout link is cut off or damaged. Copy it again from its source.',
            ],
        ],
    );
    assert.equal(body.titlesSupplied, 1);
    assert.deepEqual(body.categories, [
        { name: 'Farm', category: 'farming', isChosen: false, count: 1 },
        { name: 'Legend', category: 'trophy', isChosen: true, count: 1 },
    ]);

    const [loot, bare] = (await guest.get('/layouts')).body.items;
    assert.deepEqual([loot.title, loot.imageUrl, loot.copyCount], ['Loot keeper', null, 0]);
    assert.deepEqual([bare.title, bare.category], [body.rows[2].title, 'trophy']);
    const { pictureSource } = (await curator.get(`/layouts/${loot.id}`)).body;
    assert.equal(pictureSource, 'https://pictures.example/loot.png');
});

test('rows that the file marks as draft or retired are never published', async (t) => {
    const { curator, guest } = await startTestServer(t);
    const file = `Name,Link,Status\nRing,${RING}, DRAFT \nLoot,${LOOT},Retired\nBare,${BARE},Published`;
    const { rows } = (await send(curator, file)).body;
    assert.deepEqual(
        rows.map(({ hiddenState }) => hiddenState),
        ['draft', 'retired', undefined],
    );

    const listed = async (client, path) =>
        (await client.get(path)).body.items.map(({ title, state }) => `${title} ${state}`);
    assert.deepEqual(await listed(guest, '/layouts'), ['Bare published']);
    assert.deepEqual(await listed(curator, '/console/layouts'), [
        'Ring draft',
        'Loot retired',
        'Bare published',
    ]);
});

test('drafts stay from players, and importing twice adds nothing', async (t) => {
    const { curator, guest } = await startTestServer(t);
    assert.deepEqual(totals((await send(curator, CSV, 'state=draft')).body), [3, 1, 1]);
    assert.deepEqual(totals((await send(curator, CSV)).body), [0, 4, 1]);

    assert.deepEqual((await guest.get('/layouts')).body.items, []);
    assert.equal((await curator.get('/console/layouts?state=draft')).body.items.length, 3);
});

test('a replaced link is not published again by the old sheet', async (t) => {
    const { curator, guest } = await startTestServer(t);
    await send(curator, CSV);
    const [ring] = (await curator.get(`/console/layouts?link=${encodeURIComponent(RING)}`)).body
        .items;
    await curator.patch(`/layouts/${ring.id}`, { gameLink: madeUpLayoutLink('fresh') });

    const { body } = await send(curator, CSV);
    assert.deepEqual(totals(body), [0, 4, 1]);
    assert.equal(
        body.rows[0].reason.message,
        '“Ring road” had this link until a curator replaced it.',
    );
    assert.equal((await guest.get('/layouts')).body.items.length, 3);
});

test('a row keeps its note and mapped category, and gets an ambiguous date once its order is given', async (t) => {
    const { curator, guest } = await startTestServer(t, { at: '2027-01-06T12:00:00Z' });
    const file = `name,link,type,date,description\nRing,${RING},Legend,02/01/2027,Anti 3 star\nLoot,${LOOT},Hybrid,2026-04-26,`;
    const listed = async () =>
        (await guest.get('/layouts')).body.items.map(
            ({ title, category, listedOn, note, traits }) =>
                [title, category, listedOn, note, traits].join('|'),
        );

    const { body } = await send(curator, file, 'map=Legend%3DtopLeague%0AHybrid%3Dtrophy');
    assert.equal(body.ambiguousDate, '02/01/2027');
    assert.deepEqual(await listed(), [
        'Loot|trophy|2026-04-26||hybrid',
        'Ring|topLeague||Anti 3 star|anti-3-star',
    ]);

    assert.deepEqual(totals((await send(curator, file, 'dates=dayFirst')).body), [0, 2, 0]);
    assert.equal((await listed())[0], 'Ring|topLeague|2027-01-02|Anti 3 star|anti-3-star');
    assert.equal((await send(curator, file, 'map=Legend')).body.code, 'importMapInvalid');
});

test('imports that race add each link once, and report it once', async (t) => {
    const { curator } = await startTestServer(t);
    const reports = await Promise.all([1, 2, 3].map(() => send(curator, manyLinks(600))));
    assert.equal(
        reports.reduce((sum, { body }) => sum + body.added, 0),
        600,
    );
});

test('a failure at the last row leaves none of the import', async (t) => {
    const { curator, db } = await installed(t);
    await sql`create unique index one_title on layouts (title) where title = 'Twin'`.execute(db);
    const links = manyLinks(700).split('\n');
    const rows = links.map((link, index) => ({
        link,
        name: index < 698 ? `Base ${index}` : 'Twin',
    }));

    assert.equal((await send(curator, JSON.stringify(rows))).status, 500);
    assert.equal(await countRows(db.selectFrom('layouts')), 0);
    assert.equal((await send(curator, links[0])).body.added, 1);
});

test('UTF-16 reads as UTF-8 does, and of a code page only damaged rows are refused', async (t) => {
    const { curator } = await startTestServer(t);
    const text = `name,link,remark\nCafé,${RING},\nLoot,${LOOT},très bien`;
    const linesOf = async (bytes) =>
        (await send(curator, bytes, 'preview=true')).body.rows.map(({ row, title, reason }) => [
            row,
            reason?.code ?? title,
        ]);

    const utf16 = () => Buffer.from(`\ufeff${text}`, 'utf16le');
    for (const bytes of [Buffer.from(text), utf16(), utf16().swap16()]) {
        assert.deepEqual(await linesOf(bytes), [
            [2, 'Café'],
            [3, 'Loot'],
        ]);
    }
    assert.deepEqual(await linesOf(Buffer.from(text, 'latin1')), [
        [2, 'importTextDamaged'],
        [3, 'Loot'],
    ]);
});

test('what cannot be imported is refused with the cause', async (t) => {
    const { curator, guest, signUp } = await installed(t);
    const codeOf = async (sending) => (await sending).body.code;

    assert.equal(await codeOf(send(curator, 'just words')), 'importEmpty');
    assert.equal(await codeOf(curator.post('/console/layouts/import', { a: 1 })), 'uploadMissing');
    assert.equal((await send(guest, CSV)).status, 403);
    assert.equal((await send(await signUp(), CSV)).status, 403);
});

test('the command previews, imports drafts, and names a missing file', async (t) => {
    const { env, curator } = await installed(t);
    const file = join(env.DATA_DIR, 'layouts.csv');
    await writeFile(file, CSV);
    const drafts = async () => (await curator.get('/console/layouts?state=draft')).body.items;

    const preview = await runCli(['import', file, '--preview', '--draft'], env);
    assert.match(preview.stdout, /Farm -> farming \(1\)/);
    assert.match(preview.stdout, /nothing was imported/);
    assert.deepEqual(await drafts(), []);

    const { code, stdout } = await runCli(
        ['import', file, '--draft', '--category', 'popular', '--map', 'War=trophy'],
        env,
    );
    assert.equal(code, 0);
    assert.match(stdout, /Row 6: refused: Cut: That layout link is cut off/);
    assert.match(stdout, /Pictures to download: 1/);
    assert.doesNotMatch(stdout, /no database/);
    assert.match(stdout, /3 added, 1 duplicate, 1 refused/);
    assert.deepEqual(
        (await drafts()).map(({ category }) => category),
        ['trophy', 'farming', 'popular'],
    );

    const mistyped = { DATA_DIR: join(env.DATA_DIR, 'typo'), DATABASE_URL: '' };
    assert.match((await runCli(['import', file], mistyped)).stdout, /a new one was made/);

    const missing = await runCli(['import', `${file}.gone`], env);
    assert.equal(missing.code, 1);
    assert.match(missing.stderr, /There is no file at/);
});
