import { madeUpLayoutLink } from '../../core/testing/links.js';
import { DAY_MS } from '../../core/time.js';
import { plainPicture } from '../../server/testing/uploads.js';
import { startSite } from '../support/browser.js';
import { chooseFile } from '../support/curating.js';
import { fill, pick, see, tap } from '../support/page.js';
import { visitTroubles } from '../support/troubles.js';

const CSV = [
    'Name,Type,Link,Status,Date,Picture',
    `Ring road,War,${madeUpLayoutLink('ring')}`,
    `Loot keeper,Farm,${madeUpLayoutLink('loot')},Draft,01/02/2026,IMG_2041.png`,
    `,Legend,${madeUpLayoutLink('legend')},,,http://127.0.0.1:9/never-fetched.png`,
    `Cut short,War,${madeUpLayoutLink('cut').slice(0, -9)}`,
].join('\n');

export default async function curationTour({ t, open, stop }) {
    const site = await startSite(t);
    for (const [seed, hall] of [19, 18, 18, 18, 18, 18, 17].entries()) {
        await site.addLayout({ title: `Keep ${seed}`, gameLink: madeUpLayoutLink(seed, { hall }) });
    }
    const ring = await site.addLayout({ title: 'Ring road', gameLink: madeUpLayoutLink('ring') });
    await site.addLayout({ title: 'Spiral garden with a rather long name', category: 'artistic' });
    await site.addLayout({ title: 'Box base', state: 'draft', category: 'trophy' });
    await site.addLayout({ title: 'Old island', state: 'retired', category: 'farming' });
    await site.guest.post(`/layouts/${ring.id}/report`);
    site.skip(76 * DAY_MS);

    const curator = await site.signUp({ role: 'curator' });
    const page = await open(site, { as: curator, path: '/app/settings' });
    await see(page, 'Delete account');
    await stop(page, 'settings');

    await tap(page, /Curator Console/);
    await see(page, '1 reported link');
    await stop(page, 'menu');

    await tap(page, /Add a layout/);
    await see(page, 'Pick a screenshot');
    await fill(page, 'Layout link', `Try this one! ${madeUpLayoutLink('ring')}`);
    await chooseFile(
        page,
        'Pick a screenshot',
        'base.png',
        'image/png',
        await plainPicture().png().toBuffer(),
    );
    await see(page, 'Change');
    await pick(page, 'War');
    await tap(page, 'Publish');
    await see(page, 'already has this link');
    await stop(page, 'editor-duplicate');

    await page.goto('/app/console/shelf/layout');
    await see(page, 'Old island');
    await tap(page, 'Select Box base', 'checkbox');
    await stop(page, 'shelf');

    await page.goto('/app/console/coverage');
    await see(page, 'Town Hall 19');
    await stop(page, 'gaps');
    await tap(page, /^Town Hall 12, War/);
    await see(page, 'Ring road');
    await stop(page, 'shelf-filtered');
    await tap(page, /Ring road.*Town Hall 12/);
    await fill(page, 'Layout link', madeUpLayoutLink('moved', { hall: 13 }));
    await see(page, 'This link moves the layout');
    await stop(page, 'editor-move');
    await fill(page, 'Layout link', ring.gameLink);

    await page.goto('/app/console/attention');
    await see(page, '1 report');
    await stop(page, 'reported');
    await tap(page, 'Replace link');
    await tap(page, 'Save');
    await see(page, 'No layout link found');
    await stop(page, 'replace');
    await tap(page, 'Close');
    await pick(page, 'Not copied');
    await see(page, 'Idle since');
    await tap(page, 'Select Ring road', 'checkbox');
    await stop(page, 'idle');

    await page.goto('/app/console/import');
    await see(page, 'From a file');
    await stop(page, 'import');
    await chooseFile(page, 'Choose a file', 'layouts.csv', 'text/csv', CSV);
    await see(page, '2 to add');
    await pick(page, /^New/);
    await see(page, 'Town Hall 12 · Draft');
    await stop(page, 'import-preview');
    await tap(page, 'Import');
    await see(page, '2 added');
    await stop(page, 'import-report');

    await visitTroubles(page, stop, {
        name: 'shelf',
        path: '/app/console/shelf/layout',
        calls: '/console/layouts',
    });
}
