import { startSite } from '../support/browser.js';
import { fill, see, tap } from '../support/page.js';

export default async function tablesTour({ t, open, stop }) {
    const site = await startSite(t);
    const page = await open(site, { as: site.curator, path: '/app/console/tables' });
    await see(page, 'Army Camp');
    await stop(page, 'list');

    await tap(page, 'Add a row');
    await see(page, 'English name');
    await stop(page, 'new-row');
    await page.goto('/app/console/tables/upgradeDurations/28000001');
    await see(page, 'Show all');
    await page
        .getByRole('heading', { name: 'Levels' })
        .evaluate((heading) => heading.scrollIntoView());
    await stop(page, 'long-row');

    await page.goto('/app/console/tables');
    await tap(page, /^Army Camp/);
    await tap(page, /^Level 2/);
    await fill(page, 'Cost', 'lots');
    await fill(page, 'Time', '1d 12h');
    await tap(page, 'Publish');
    await see(page, '“Cost” must be a whole number');
    await stop(page, 'upgrade-row');

    const medals = await open(site, {
        as: site.curator,
        path: '/app/console/tables/medalRewards/48000001',
    });
    await see(medals, 'Medals by place');
    await medals.route(`${site.address}/tables/**`, (route) => route.abort());
    await fill(medals, 'Place 1', '50');
    await tap(medals, 'Publish');
    await see(medals, "You're offline.");
    await stop(medals, 'medal-row-offline');
}
