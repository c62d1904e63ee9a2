// What the web app downloads, and when.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sharedBrowser, startSite } from './support/browser.js';
import { eventually, openTab, see, tap } from './support/page.js';

const FIRST_DOWNLOAD_BYTES = 430_000;
// For each part that must wait until it is wanted, a text that only its code holds.
const ON_DEMAND = {
    Skia: 'MakeWebGLCanvasSurface',
    German: 'Einstellungen',
    Spanish: 'Ajustes',
    console: 'console.queueLine',
    zoom: 'layouts.zoomOut',
};

/** Runs in the page: the bytes sent for the page, its own scripts, the icons and the first lists. */
function firstDownloadBytes() {
    const scripts = [...document.querySelectorAll('script[defer]')].map(({ src }) => src);
    const isFirst = ({ name }) => scripts.includes(name) || /Ionicons|\/layouts/.test(name);
    return [
        ...performance.getEntriesByType('navigation'),
        ...performance.getEntriesByType('resource').filter(isFirst),
    ]
        .map(({ transferSize }) => transferSize)
        .reduce((sum, bytes) => sum + bytes);
}

const openApp = await sharedBrowser();

test('the first cards take at most 430 KB, and the rest loads when it is wanted', async (t) => {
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
    await see(page, 'Copy');
    assert.ok((await page.evaluate(firstDownloadBytes)) <= FIRST_DOWNLOAD_BYTES);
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
    await see(page, 'Copy');
    await page.route(/SignInScreen/, (route) => route.abort(), { times: 1 });

    await openTab(page, 'Settings');
    await tap(page, 'Sign in');
    await tap(page, 'Try again');
    await see(page, 'Create account');
});

test('the web app can go on a home screen, and asks to be kept once it holds something', async (t) => {
    const site = await startSite(t, { starters: true });
    const page = await openApp(t, site, { path: 'about:blank' });
    await page.addInitScript(() => {
        window.askedToKeep = 0;
        navigator.storage.persist = async () => (window.askedToKeep += 1);
    });
    const timesAsked = () => page.evaluate(() => window.askedToKeep);
    await page.goto('/');

    const { body: manifest } = await site.guest.get(
        await page.getAttribute('link[rel=manifest]', 'href'),
    );
    assert.equal(manifest.display, 'standalone');
    for (const { src } of manifest.icons) assert.equal((await site.guest.get(src)).status, 200);

    await see(page, 'Copy');
    assert.equal(await timesAsked(), 0);
    await tap(page, /^Favourite /, 'checkbox');
    await eventually(async () => assert.equal(await timesAsked(), 1));
});
