// What a player chooses by: dates, pictures, traits and search.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { isNewItem } from '../../core/library/freshness.js';
import { compareItems } from '../../core/library/order.js';
import { CATEGORIES, SORTS, TRAITS } from '../../core/library/vocabulary.js';
import { madeUpLayoutLink } from '../../core/testing/links.js';
import { LANGUAGES, readTexts } from '../library/appTexts.js';
import { newRow } from '../library/editing.js';
import { storePicture } from '../pictures/queries.js';
import { startTestServer } from '../testing/testServer.js';
import { layoutShelf } from './shelf.js';

const AT = '2027-03-10T12:00:00.000Z';

const itemsAt = async (client, query) =>
    (await client.get(`/layouts?${new URLSearchParams(query)}`)).body.items;
const titlesAt = async (...list) => (await itemsAt(...list)).map(({ title }) => title).sort();

test('only what is really new is New, and pictured layouts come first, then by date', async (t) => {
    const { db, now, guest, curator, addLayout } = await startTestServer(t, { at: AT });
    const bytes = Buffer.alloc(1);
    const pictureId = 'a'.repeat(32);
    await storePicture(db, { id: pictureId, thumb: bytes, large: bytes }, now());
    const row = (title, origin, listedOn, more) => {
        const fields = { title, listedOn, category: 'war', gameLink: madeUpLayoutLink(title) };
        return newRow({ ...layoutShelf.toColumns(fields), ...more }, 'published', AT, origin);
    };
    await db
        .insertInto('layouts')
        .values([
            row('Undated', 'import'),
            row('Old', 'import', '2026-01-02'),
            row('Recent', 'import', '2027-03-08'),
            row('Starter', 'starter', '2027-03-09'),
            row('Pictured', 'starter', null, { pictureId }),
        ])
        .execute();
    await addLayout({ title: 'Own' });

    const items = await itemsAt(guest, {});
    assert.deepEqual(
        items.map((item) => [item.title, item.listedOn, isNewItem(item, now())]),
        [
            ['Pictured', null, false],
            ['Own', '2027-03-10', true],
            ['Starter', '2027-03-09', false],
            ['Recent', '2027-03-08', true],
            ['Old', '2026-01-02', false],
            ['Undated', null, false],
        ],
    );

    await guest.post(`/layouts/${items[4].id}/copy`);
    for (const sort of SORTS) {
        const listed = await itemsAt(guest, { sort });
        assert.deepEqual(listed.toReversed().sort(compareItems(sort)), listed);
    }
    const future = await curator.patch(`/layouts/${items[1].id}`, { listedOn: '2027-03-12' });
    assert.equal(future.body.code, 'listedInFuture');
});

test('traits filter, alone and with a search, and the counts say which exist', async (t) => {
    const { guest, curator, addLayout } = await startTestServer(t);
    await addLayout({ title: 'Air ring', traits: ['anti-air'] });
    await addLayout({ title: 'Plain ring' });
    const both = await addLayout({ title: 'Both', traits: ['anti-3-star', 'anti-air'] });
    const traitCounts = async () => (await guest.get('/layouts/counts')).body.items[0].traits;

    assert.deepEqual(await titlesAt(guest, 'trait=anti-air'), ['Air ring', 'Both']);
    assert.deepEqual(await titlesAt(guest, 'trait=anti-air&trait=anti-3-star'), ['Both']);
    assert.deepEqual(await titlesAt(guest, 'trait=anti-air&q=ring'), ['Air ring']);
    assert.deepEqual(await traitCounts(), { 'anti-air': 2, 'anti-3-star': 1 });
    await curator.patch(`/layouts/${both.id}`, { traits: ['hybrid'] });
    assert.deepEqual(await traitCounts(), { 'anti-air': 1, hybrid: 1 });
});

test('search mixes halls, categories, traits, titles and notes as players type them', async (t) => {
    const { guest, curator, addLayout } = await startTestServer(t);
    const add = (title, hall, more) =>
        addLayout({ title, gameLink: madeUpLayoutLink(title, { hall }), ...more });
    await add('Kite', 17, { traits: ['anti-air', 'anti-3-star'] });
    await add('Mole', 17, { traits: ['anti-2-star'], note: 'Teslas bait the Queen.' });
    await add('Barn 2', 12, { category: 'farming', traits: ['anti-air'], note: 'Big rewards.' });
    await add('Barn 3', 12, { category: 'farming' });

    const searches = {
        Kite: ['TH17 Anti-Luft', 'th 17, antiair', 'Rathaus 17 luft', 'anti 3 stars', 'ТХ17 возд'],
        Mole: ['anti-2-star', 'queen tesla', 'Savas anti2star', 'war base bait'],
        'Barn 2': ['barn 2', 'Farmen против воздуха', 'farm anti-aérien', 'reward'],
        'Barn 2,Barn 3': ['farming', 'farm', 'Town Hall 12', 'GANİMET'],
        'Kite,Mole': ['war', 'guerre HDV17', 'CWL', 'clan war bases'],
        '': ['TH12 war', 'anti-ground', 'base'],
    };
    for (const [titles, queries] of Object.entries(searches)) {
        for (const q of queries) {
            assert.equal((await titlesAt(guest, { q })).join(), titles, q);
            const { items } = (await curator.get(`/console/layouts?q=${encodeURIComponent(q)}`))
                .body;
            assert.equal(items.length, titles.split(',').filter(Boolean).length, q);
        }
    }
});

test('every category and trait is found by its name in every language, and no other', async (t) => {
    const { guest, addLayout } = await startTestServer(t);
    for (const category of CATEGORIES) await addLayout({ title: `x${category}`, category });
    for (const trait of TRAITS) await addLayout({ title: 'x', traits: [trait] });

    for (const language of LANGUAGES) {
        const { categories, traits } = readTexts(language, 'layouts').layouts;
        for (const category of CATEGORIES) {
            const found = await itemsAt(guest, { q: categories[category] });
            assert.deepEqual([...new Set(found.map((item) => item.category))], [category]);
        }
        for (const trait of TRAITS) {
            const found = await itemsAt(guest, { q: traits[trait] });
            assert.deepEqual(
                found.flatMap((item) => item.traits),
                [trait],
                language,
            );
        }
    }
});
