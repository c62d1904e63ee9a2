import assert from 'node:assert/strict';
import { test } from 'node:test';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { matchesSearch } from '../../core/text.js';
import { layoutShelf } from '../layouts/shelf.js';
import { startTestServer } from '../testing/testServer.js';
import { newRow } from './editing.js';

const WORDS = ['Ring', 'Spring', 'Loot', 'Château', '城堡', 'Box'];

test('search finds the same whether few match or many, on every page', async (t) => {
    const { db, guest, now } = await startTestServer(t);
    const layouts = Array.from({ length: 700 }, (_, index) => ({
        gameLink: madeUpLayoutLink(index),
        title: `${WORDS[index % 6]} ${WORDS[index % 5]} no${index}`,
        category: index % 7 ? 'war' : 'trophy',
        state: index % 11 ? 'published' : 'draft',
    }));
    const rows = layouts.map(({ state, ...fields }) =>
        newRow(layoutShelf.toColumns(fields), state, now().toISOString()),
    );
    await db.insertInto('layouts').values(rows).execute();

    for (const q of ['ring', 'no1', 'no12', 'no', 'box chateau', '堡 o 3', 'box ring 城', 'zz']) {
        for (const filters of [{}, { village: 'main', level: 12, category: 'trophy' }]) {
            const titles = [];
            for (let cursor = ''; cursor !== null;) {
                const query = new URLSearchParams({ ...filters, q, cursor });
                const { items, next } = (await guest.get(`/layouts?${query}`)).body;
                titles.push(...items.map(({ title }) => title));
                cursor = next;
            }
            const expected = layouts
                .filter(({ state, title }) => state === 'published' && matchesSearch(title, q))
                .filter(({ category }) => category === (filters.category ?? category));
            assert.deepEqual(titles.sort(), expected.map(({ title }) => title).sort(), q);
        }
    }
});

test('search and counts follow each edit, also one that this server did not make', async (t) => {
    const { app, db, guest, curator, addLayout } = await startTestServer(t);
    async function seen(q) {
        const found = (await guest.get(`/layouts?level=12&q=${q}`)).body.items;
        const counts = (await guest.get('/layouts/counts')).body.items;
        return [found.length, ...counts.map(({ category, count }) => `${count} ${category}`)];
    }
    await addLayout({ title: 'Loot box' });
    assert.deepEqual(await seen('ring'), [0, '1 war']);

    const { id } = await addLayout({ title: 'Ring road' });
    const edit = (changes) => curator.patch(`/layouts/${id}`, changes);
    assert.deepEqual(await seen('ring'), [1, '2 war']);
    await edit({ title: 'Moat' });
    assert.deepEqual(await seen('ring'), [0, '2 war']);
    await edit({ category: 'trophy' });
    assert.deepEqual(await seen('moat'), [1, '1 trophy', '1 war']);
    await edit({ state: 'retired' });
    assert.deepEqual(await seen('moat'), [0, '1 war']);

    await db.updateTable('layouts').set({ searchText: 'moat' }).execute();
    app.answers.clear();
    assert.deepEqual(await seen('moat'), [1, '1 war']);
    await db.deleteFrom('layouts').execute();
    app.answers.clear();
    assert.deepEqual(await seen('moat'), [0]);
});
