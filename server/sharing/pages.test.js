import assert from 'node:assert/strict';
import { test } from 'node:test';

import { writeSetPath } from '../../core/bases/sets.js';
import { madeUpLayoutLink } from '../../core/testing/links.js';
import { LANGUAGES } from '../library/appTexts.js';
import { startTestServer } from '../testing/testServer.js';
import { asForm, plainPicture } from '../testing/uploads.js';

const ARMY = { level: 7, name: 'Zap', difficulty: 'easy', gameLink: 'u10x8s6x0' };

const htmlAt = async (client, path, headers) =>
    String((await client.get(path, undefined, headers)).body);
const tagOf = (html, name) => new RegExp(`"og:${name}" content="([^"]*)"`).exec(html)?.[1];
const linksOf = (html) =>
    Array.from(html.matchAll(/<a href="([^"]+)"/g), ([, href]) => href.replaceAll('&amp;', '&'));

test("a layout's address has its title, picture and Copy link, also after a full stop or a slash", async (t) => {
    const env = { PUBLIC_URL: 'https://bases.example' };
    const { guest, curator, addLayout } = await startTestServer(t, { env });
    const picture = await plainPicture(320, 180).png().toBuffer();
    const { imageUrl } = (await curator.post('/pictures', asForm(picture))).body;
    const layout = await addLayout({ title: 'Ring', traits: ['anti-air'], note: 'Hi', imageUrl });

    const html = await htmlAt(guest, `/app/layouts/${layout.id}.`);
    assert.deepEqual(
        ['title', 'description', 'image'].map((name) => tagOf(html, name)),
        ['Ring', 'Town Hall 12 · War · Anti-air\nHi', `https://bases.example${imageUrl}`],
    );
    assert.deepEqual(linksOf(html), [layout.gameLink]);
    assert.match(html, /<script src=/);
    assert.deepEqual(linksOf(await htmlAt(guest, `/app/layouts/${layout.id}/`)), [layout.gameLink]);
});

test("pages are whole in every language, and an army's units have their official names", async (t) => {
    const { guest, curator, addLayout } = await startTestServer(t);
    const army = (await curator.post('/armies', { ...ARMY, state: 'published' })).body;
    const peak = await addLayout({ gameLink: madeUpLayoutLink(1, { hall: 7, slot: 'CC:0' }) });

    for (const language of LANGUAGES) {
        for (const path of [`/app/armies/${army.id}`, `/app/layouts/${peak.id}`]) {
            const html = await htmlAt(guest, path, {
                'accept-language': `nl,${language}-XX;q=0.8`,
            });
            assert.match(html, new RegExp(`<html lang="${language}".*og:title`, 's'));
            assert.doesNotMatch(html, /undefined/);
        }
    }
    const german = await htmlAt(guest, `/app/armies/${army.id}`, { 'accept-language': 'de' });
    assert.match(german, /Rathaus 7.*10×\sDrache.*>Kopieren</s);
    assert.deepEqual(linksOf(german), [army.gameLink]);
    assert.equal((await guest.get(new URL(tagOf(german, 'image')).pathname)).status, 200);
});

test('a draft, a retired item and a made-up address all get the bare app', async (t) => {
    const { guest, curator, addLayout } = await startTestServer(t);
    const [draft, retired] = [await addLayout({ state: 'draft' }), await addLayout()];
    await curator.patch(`/layouts/${retired.id}`, { state: 'retired' });
    const army = (await curator.post('/armies', ARMY)).body;

    const bare = await htmlAt(guest, '/app/layouts');
    const paths = [`layouts/${draft.id}`, `layouts/${retired.id}`, `armies/${army.id}`];
    for (const path of [...paths, 'armies/builder', 'layouts/%00', 'set?b1=x']) {
        assert.equal(await htmlAt(guest, `/app/${path}`), bare, path);
    }
});

test("a set lists a Copy for each base, and anyone's text stays text", async (t) => {
    const { guest, addLayout } = await startTestServer(t);
    const title = `"><img src=x> $& $' </head>`;
    const layout = await addLayout({ title, note: title });
    const own = { gameLink: madeUpLayoutLink('own'), title };
    const setPath = writeSetPath({ name: title, entries: [{ layoutId: layout.id }, own] });

    const set = await htmlAt(guest, setPath);
    assert.deepEqual(linksOf(set), [layout.gameLink, own.gameLink]);
    for (const html of [set, await htmlAt(guest, `/app/layouts/${layout.id}`)]) {
        assert.doesNotMatch(html, /<img/);
        assert.equal(
            tagOf(html, 'title'),
            '&quot;&gt;&lt;img src=x&gt; $&amp; $&#39; &lt;/head&gt;',
        );
    }
});
