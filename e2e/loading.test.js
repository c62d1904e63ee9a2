// What the web app downloads, and when.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { sharedBrowser, startSite } from './support/browser.js';
import { openTab, see, tap } from './support/page.js';

const ENTRY_LIMIT_BYTES = 700_000;
// For each part that must wait until it is wanted, a text that only its code holds.
const ON_DEMAND = {
    Skia: 'MakeWebGLCanvasSurface',
    German: 'Einstellungen',
    Spanish: 'Ajustes',
    console: 'console.shelfLine',
    zoom: 'layouts.zoomOut',
};

const openApp = await sharedBrowser();

test('the first screen loads under 700 KB of script, and the rest when it is wanted', async (t) => {
    const site = await startSite(t, { starters: true });
    const page = await openApp(t, site, { path: 'about:blank', as: site.curator });
    const downloads = [];
    page.on(
        'response',
        (answer) => /\.(js|wasm)$/.test(answer.url()) && downloads.push(answer.body()),
    );
    async function partsLoaded() {
        const code = (await Promise.all(downloads)).join();
        return Object.keys(ON_DEMAND).filter((part) => code.includes(ON_DEMAND[part]));
    }

    await page.goto('/', { waitUntil: 'networkidle' });
    await see(page, 'Dusky Lynx');
    const sizes = (await Promise.all(downloads)).map((body) => gzipSync(body).length);
    assert.ok(sizes.reduce((sum, size) => sum + size) <= ENTRY_LIMIT_BYTES);
    assert.deepEqual(await partsLoaded(), []);

    await openTab(page, 'Settings');
    await tap(page, /Curator Console/);
    await see(page, 'Add a layout');
    await page.goBack();
    await tap(page, /^Language/);
    await tap(page, 'Deutsch');
    await see(page, 'Einstellungen');
    assert.deepEqual(await partsLoaded(), ['German', 'console']);
});

test('a screen whose code failed to download opens on Try again', async (t) => {
    const page = await openApp(t, await startSite(t, { starters: true }));
    await see(page, 'Dusky Lynx');
    await page.route(/SignInScreen/, (route) => route.abort(), { times: 1 });

    await openTab(page, 'Settings');
    await tap(page, 'Sign in');
    await tap(page, 'Try again');
    await see(page, 'Create account');
});
