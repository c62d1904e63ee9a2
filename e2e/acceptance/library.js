import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startSite } from '../support/browser.js';
import { eventually, openedLinks, pick, see, tap } from '../support/page.js';

export default function libraryChecks(openApp) {
    test('check 2: an empty filter says "No layouts yet for this level."', async (t) => {
        const site = await startSite(t);
        await site.addLayout({ title: 'Ring road' });
        const page = await openApp(t, site);
        await see(page, 'Ring road');

        await tap(page, 'Second', 'tab');
        await pick(page, 'Builder Hall 5');
        await see(page, 'No layouts yet for this level.');
    });

    test('check 3: Copy twice in a day opens the link twice and counts once', async (t) => {
        const site = await startSite(t);
        const { id, gameLink } = await site.addLayout({ title: 'Ring road' });
        const page = await openApp(t, site);

        for (let taps = 0; taps < 2; taps += 1) {
            await Promise.all([page.waitForResponse(/\/copy/), tap(page, 'Copy Ring road')]);
            await see(page, 'Install the game to paste this layout.');
            await see(page, '1 copy');
            await page.waitForFunction(() =>
                localStorage['companion.copies'].includes('"copies":[]'),
            );
        }
        assert.deepEqual(await openedLinks(page), [gameLink, gameLink]);
        assert.equal((await site.guest.get(`/layouts/${id}`)).body.copyCount, 1);
    });

    test('check 12: the app turns dark with the device, without restarting', async (t) => {
        const site = await startSite(t);
        await site.addLayout();
        const page = await openApp(t, site, { colorScheme: 'light' });
        const cardColour = () =>
            page
                .getByTestId('layout-card')
                .evaluate((card) => getComputedStyle(card).backgroundColor);
        assert.equal(await cardColour(), 'rgb(255, 255, 255)');

        await page.emulateMedia({ colorScheme: 'dark' });
        await eventually(async () => assert.equal(await cardColour(), 'rgb(52, 73, 94)'));
    });
}
