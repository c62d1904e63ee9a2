import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startLibreStandIn } from '../../server/translation/testing/libreStandIn.js';
import { startSite } from '../support/browser.js';
import { field, fill, openTab, openedLinks, see, seeNo, tap } from '../support/page.js';

const TABS = ['Layouts', 'Armies', 'Stats', 'Tools', 'Settings'];
const AD_MARK = /^Ad$/;

export default function toolChecks(openApp) {
    test('check 8: 20 h and 3 potions leave 0 h, finishing now', async (t) => {
        const page = await openApp(t, await startSite(t), { path: '/app/tools' });
        await tap(page, /^Potions/);
        await fill(page, 'Time remaining', '20 h');
        await page.getByRole('textbox', { name: 'Potions' }).fill('3');

        await see(page, /^0 h remaining$/);
        await see(page, 'Finish time: now');
        await see(page, 'In the game: 2 h, with 2 potions');
    });

    test('check 10: offline, a favourite shows from cache and Translate says "You\'re offline."', async (t) => {
        const site = await startSite(t, { env: (await startLibreStandIn(t)).env });
        const { gameLink } = await site.addLayout({ title: 'Ring road' });
        const page = await openApp(t, site, { serviceWorkers: 'allow' });
        await tap(page, 'Favourite Ring road', 'checkbox');
        await page.waitForFunction(() => navigator.serviceWorker.controller);

        // The server goes too, since a service worker's requests ignore the emulated network.
        await page.context().setOffline(true);
        await site.app.close();
        await page.goto('/app/favourites');
        await tap(page, /Ring road/, 'link');
        await see(page, 'Added');
        await tap(page, /^Copy/);
        assert.deepEqual(await openedLinks(page), [gameLink]);

        await page.goto('/app/tools');
        await tap(page, /^Translate/);
        await see(page, "You're offline.");
        await fill(page, 'Text to translate', 'Good luck');
        await Promise.all([
            page.waitForEvent(
                'requestfailed',
                (request) => request.method() === 'POST' && request.url().endsWith('/translate'),
            ),
            tap(page, 'Translate'),
        ]);
        await see(page, "You're offline.");
        assert.equal(await field(page, 'Text to translate').inputValue(), 'Good luck');
    });

    test('check 11: Restore finds Remove Ads bought on another device', async (t) => {
        const site = await startSite(t);
        const player = await site.signUp();
        const here = await openApp(t, site, { as: player });
        for (const tab of TABS) {
            await openTab(here, tab);
            await see(here, AD_MARK);
        }

        const there = await openApp(t, site, { as: player, path: '/app/settings' });
        await tap(there, 'Remove Ads');
        await tap(there, 'Confirm');
        await see(there, 'Ads are removed.');

        await see(here, AD_MARK);
        await tap(here, 'Restore');
        await see(here, 'Your purchase is restored.');
        for (const tab of TABS) {
            await openTab(here, tab);
            await seeNo(here, AD_MARK);
        }
        assert.equal((await player.get('/account')).body.adFree, true);
    });
}
