import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sharedBrowser, startSite } from './support/browser.js';
import { control, openedLinks, tap } from './support/page.js';

const openApp = await sharedBrowser();

test('a shared address has Copy in view before any script, and then gives way to the app', async (t) => {
    const site = await startSite(t);
    const layout = await site.addLayout({ title: 'W'.repeat(80), note: 'Long note. '.repeat(45) });
    const viewport = { width: 320, height: 568 };
    const page = await openApp(t, site, { path: 'about:blank', viewport });
    let letScriptsIn;
    const scriptsMayLoad = new Promise((resolve) => (letScriptsIn = resolve));
    await page.route('**/*.js', (route) => scriptsMayLoad.then(() => route.continue()));
    await page.goto(`/app/layouts/${layout.id}`, { waitUntil: 'commit' });

    const link = control(page, 'link', 'Copy');
    assert.equal(await link.getAttribute('href'), layout.gameLink);
    const { x, y, width, height } = await link.boundingBox();
    assert.ok(height >= 44 && x + width <= viewport.width && y + height <= viewport.height);

    letScriptsIn();
    await tap(page, /^Copy W/);
    assert.deepEqual(await openedLinks(page), [layout.gameLink]);
    assert.equal(await link.count(), 0);
});
