import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sharedBrowser, startSite } from './support/browser.js';
import { clipboardText, fill, pick, see, seeNo, tap } from './support/page.js';

const openApp = await sharedBrowser();

test('search narrows the grid by title or trait', async (t) => {
    const site = await startSite(t);
    await site.addLayout({ title: 'Sky guard', traits: ['anti-air'] });
    await site.addLayout({ title: 'Ring road' });
    const page = await openApp(t, site);

    await see(page, 'Ring road');
    await fill(page, 'Title or trait', 'ANTI air');
    await seeNo(page, 'Ring road');
    await see(page, 'Sky guard');
});

test('the app reopens on the last village and level', async (t) => {
    const page = await openApp(t, await startSite(t, { starters: true }));
    await tap(page, 'Capital', 'tab');
    await pick(page, 'Wizard Valley');
    await page.goto('/');

    await see(page, 'Wizard Valley default');
    await see(page, 'District Hall 5 · Game default');
});

test("Share copies the layout's own address, which opens it", async (t) => {
    const site = await startSite(t);
    const layout = await site.addLayout({ title: 'Ring road', credit: 'A clan mate' });
    const page = await openApp(t, site);
    await tap(page, /Ring road/, 'link');
    await tap(page, 'Share');
    await see(page, 'Link copied.');

    const address = await clipboardText(page);
    assert.equal(address, `${site.address}/app/layouts/${layout.id}`);
    await see(await openApp(t, site, { path: address }), 'A clan mate');
});
