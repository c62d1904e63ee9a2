import assert from 'node:assert/strict';
import { test } from 'node:test';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { plainPicture } from '../../server/testing/uploads.js';
import { startSite } from '../support/browser.js';
import { chooseFile } from '../support/curating.js';
import { eventually, fill, openedLinks, openTab, pick, see, tap } from '../support/page.js';

export default function curationChecks(openApp) {
    test('check 1: a published war layout appears under Main › 12 › War', async (t) => {
        const site = await startSite(t);
        const link = madeUpLayoutLink('check 1', { hall: 12 });
        const screenshot = await plainPicture().jpeg().toBuffer();

        const curator = await openApp(t, site, { as: site.curator });
        await openTab(curator, 'Settings');
        await tap(curator, /Curator Console/);
        await tap(curator, /Add a layout/);
        await fill(curator, 'Layout link', `My best base: ${link} (never tripled)`);
        await see(curator, 'Town Hall 12');
        await chooseFile(curator, 'Pick a screenshot', 'base.jpg', 'image/jpeg', screenshot);
        await pick(curator, 'War');
        await fill(curator, 'Title', 'Ring road');
        await tap(curator, 'Publish');
        await see(curator, 'Published.');

        const player = await openApp(t, site);
        await tap(player, 'Main', 'tab');
        await pick(player, 'Town Hall 12');
        await pick(player, 'War');
        await tap(player, 'Copy Ring road');
        assert.deepEqual(await openedLinks(player), [link]);
        const picture = player.getByTestId('layout-card').locator('img').first();
        await eventually(async () =>
            assert.equal(await picture.evaluate((img) => img.naturalWidth), 480),
        );
    });
}
