import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '../core/time.js';
import { sharedBrowser, startSite } from './support/browser.js';
import { eventually, openedLinks, pick, see, seeNo, tap } from './support/page.js';
import { addPicture, seePicture } from './support/pictures.js';

const openApp = await sharedBrowser();
const API = /:\d+\/(layouts|favourites|health|tables)/;

const untilStored = (page, text) =>
    page.waitForFunction((wanted) => Object.values(localStorage).join().includes(wanted), text);

async function afterOneVisit(t, options) {
    const site = await startSite(t);
    const layout = await site.addLayout({ title: 'Ring road', imageUrl: await addPicture(site) });
    const page = await openApp(t, site, options);
    await untilStored(page, 'Ring road');
    return { site, layout, page };
}

test('with the server gone, the app restarts and shows what was seen, pictures included', async (t) => {
    const { site, layout, page } = await afterOneVisit(t, { serviceWorkers: 'allow' });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await seePicture(page, 480);
    await site.app.close();

    await page.reload();
    await see(page, "You're offline. This is a saved copy.");
    await seePicture(page, 480);
    await tap(page, 'Copy Ring road');
    assert.deepEqual(await openedLinks(page), [layout.gameLink]);
});

test("a favourite's large picture shows offline, though it was never opened", async (t) => {
    const { page } = await afterOneVisit(t);
    await tap(page, 'Favourite Ring road', 'checkbox');
    await eventually(async () =>
        assert.equal(
            await page.evaluate(
                async () => (await (await caches.open('favourite-pictures')).keys()).length,
            ),
            2,
        ),
    );

    await page.route(/\/(pictures|layouts)\//, (route) => route.abort());
    await tap(page, /Ring road/, 'link');
    await seePicture(page, 1600);
});

test('a server that hangs or fails does not keep a returning player from the cards', async (t) => {
    const { page } = await afterOneVisit(t);
    for (const answer of [
        () => {},
        (route) => route.fulfill({ status: 502, body: '<h1>Bad gateway</h1>' }),
    ]) {
        await page.route(API, answer);
        await page.reload();
        await see(page, 'Ring road');
    }
    await see(page, 'This is a saved copy.');
});

test('a copy made offline outlives a restart and is counted later', async (t) => {
    const { site, layout, page } = await afterOneVisit(t);
    await page.route(API, (route) => route.abort());
    await tap(page, 'Copy Ring road');
    await untilStored(page, 'copiedAt');

    await page.unroute(API);
    await page.reload();
    await eventually(async () =>
        assert.equal((await site.guest.get(`/layouts/${layout.id}`)).body.copyCount, 1),
    );
});

test('after seven days what was only seen is gone, and favourites stay', async (t) => {
    const { page } = await afterOneVisit(t);
    await tap(page, 'Favourite Ring road', 'checkbox');
    await page.route(API, (route) => route.abort());
    await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
    await page.reload();

    await see(page, 'Check your connection');
    await seeNo(page, 'Ring road');
    await tap(page, 'Favourites');
    await see(page, 'Ring road');
});

test('a corrupt cache stops nothing and drops no favourite', async (t) => {
    const { page } = await afterOneVisit(t);
    await tap(page, 'Favourite Ring road', 'checkbox');
    await page.evaluate(() => {
        const cached = Object.keys(localStorage).filter((key) => key.startsWith('seen'));
        cached.forEach((key, index) =>
            localStorage.setItem(key, index % 2 ? '{"state":{"da' : 'null'),
        );
    });
    await page.reload();

    await see(page, 'Ring road');
    assert.ok(await page.getByRole('checkbox', { name: 'Favourite Ring road' }).isChecked());
});

test('with storage full, the cache makes way for a favourite', async (t) => {
    const { page } = await afterOneVisit(t);
    await page.evaluate(() => {
        for (let size = 2 ** 23; size >= 1; size /= 2) {
            try {
                localStorage.setItem('other', (localStorage.other ?? '') + 'x'.repeat(size));
            } catch {
                // Too large for the room that is left: try half.
            }
        }
    });
    await tap(page, 'Favourite Ring road', 'checkbox');
    await page.waitForFunction(() => localStorage['companion.favourites']?.includes('Ring road'));

    await page.reload();
    await see(page, 'Ring road');
    assert.ok(await page.getByRole('checkbox', { name: 'Favourite Ring road' }).isChecked());
});

test("a tab of an older release leaves a newer release's favourites alone", async (t) => {
    const { page } = await afterOneVisit(t);
    const newer = JSON.stringify({ version: 99, state: { folders: ['War'] } });
    const otherTab = await page.context().newPage();
    await otherTab.goto('/health');
    await otherTab.evaluate((text) => localStorage.setItem('companion.favourites', text), newer);
    await untilStored(page, 'folders');

    await tap(page, 'Favourite Ring road', 'checkbox');
    await see(page, 'Update the app.');
    assert.equal(await page.evaluate(() => localStorage['companion.favourites']), newer);
});

test('offline, a category shows its part of what was seen under All', async (t) => {
    const site = await startSite(t);
    await site.addLayout({ title: 'Ring road', category: 'war' });
    await site.addLayout({ title: 'Loot box', category: 'farming' });
    const page = await openApp(t, site);
    await see(page, 'Ring road');
    await page.route(API, (route) => route.abort());

    await pick(page, /Farming/);
    await see(page, "You're offline. This is a saved copy.");
    await see(page, 'Loot box');
    await seeNo(page, 'Ring road');
});
