import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '../core/time.js';
import { sharedBrowser, startSite } from './support/browser.js';
import { eventually, fill, openedLinks, pick, see, seeNo, tap } from './support/page.js';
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
    await untilStored(page, 'counts');
    return { site, layout, page };
}

/** The name of the cache that holds each stored picture. */
const storedPictures = (page) =>
    page.evaluate(async () => {
        const holders = [];
        for (const name of await caches.keys()) {
            const requests = await (await caches.open(name)).keys();
            for (const { url } of requests) if (url.includes('/pictures/')) holders.push(name);
        }
        return holders;
    });
const KEPT_ONCE = ['favourite-pictures', 'favourite-pictures'];

test("with the server gone, the app restarts with what was seen, and a favourite's pictures are stored once", async (t) => {
    const { site, layout, page } = await afterOneVisit(t, { serviceWorkers: 'allow' });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.goto('/');
    await eventually(async () => assert.deepEqual(await storedPictures(page), ['seen-pictures']));
    await tap(page, 'Favourite Ring road', 'checkbox');
    await eventually(async () => assert.deepEqual(await storedPictures(page), KEPT_ONCE));
    await site.app.close();

    await page.reload();
    await see(page, "You're offline. This is a saved copy.");
    await seePicture(page, 480);
    await tap(page, 'Copy Ring road');
    assert.deepEqual(await openedLinks(page), [layout.gameLink]);

    await tap(page, /Ring road/, 'link');
    await seePicture(page, 1600);
    assert.deepEqual(await storedPictures(page), KEPT_ONCE);
});

test("without a service worker too, a favourite's large picture shows offline", async (t) => {
    const { page } = await afterOneVisit(t);
    await tap(page, 'Favourite Ring road', 'checkbox');
    await eventually(async () => assert.deepEqual(await storedPictures(page), KEPT_ONCE));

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
    await untilStored(page, '"copies":[{');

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

test('offline, what was seen under one filter shows under any other, and sorts and searches', async (t) => {
    const site = await startSite(t);
    const copied = await site.addLayout({ title: 'Ring road', traits: ['anti-air'] });
    site.skip(1000);
    await site.addLayout({ title: 'Sky guard' });
    await site.guest.post(`/layouts/${copied.id}/copy`);
    const page = await openApp(t, site, { path: 'about:blank' });
    const onlyWar = (route) =>
        /category=war|counts/.test(route.request().url()) ? route.continue() : route.abort();
    await page.route(API, onlyWar);
    await page.goto('/');
    await pick(page, 'War');
    await untilStored(page, 'Ring road');

    await page.route(API, (route) => route.abort());
    await page.reload();
    const seeCards = (titles) =>
        eventually(async () => {
            const cards = await page.getByTestId('layout-card').allInnerTexts();
            assert.deepEqual(cards.join().match(/Ring road|Sky guard/g), titles);
        });
    await see(page, "You're offline. This is a saved copy.");
    await seeCards(['Sky guard', 'Ring road']);
    await tap(page, /^Order/);
    await seeCards(['Ring road', 'Sky guard']);
    await fill(page, 'Title or trait', 'anti air');
    await seeCards(['Ring road']);

    await tap(page, 'Clear');
    await pick(page, 'Farming');
    await seeCards(null);
});

test("a player's heart on a stalled connection outlives the app, and reaches the account", async (t) => {
    const site = await startSite(t);
    const { id } = await site.addLayout({ title: 'Ring road' });
    const player = await site.signUp();
    const page = await openApp(t, site, { as: player });
    await see(page, 'Ring road');
    await page.route(API, () => {});
    await tap(page, 'Favourite Ring road', 'checkbox');
    await page.goto('about:blank');

    await page.unroute(API);
    await page.goto('/');
    await eventually(async () => {
        const { items } = (await player.get('/favourites')).body;
        assert.deepEqual(
            items.map(({ itemId }) => itemId),
            [id],
        );
    });
    assert.ok(await page.getByRole('checkbox', { name: 'Favourite Ring road' }).isChecked());
});
