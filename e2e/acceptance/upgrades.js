import { test } from 'node:test';

import { startSite } from '../support/browser.js';
import { fill, openTab, see, tap } from '../support/page.js';

export default function upgradeChecks(openApp) {
    test('check 7: 10 h, 8 h and 6 h on 2 builders finish in 14 h, at 12 h each on average', async (t) => {
        const page = await openApp(t, await startSite(t));
        await openTab(page, 'Tools');
        await page.getByText('When will my village be maxed?').click();
        await tap(page, 'My list', 'tab');

        await fill(page, 'Builders', '2');
        for (const time of ['10 h', '8 h', '6 h']) {
            await fill(page, 'Upgrade time', time);
            await tap(page, 'Add');
        }
        await see(page, 'Finish in 14 h');
        await see(page, '12 h of work per builder on average');
    });
}
