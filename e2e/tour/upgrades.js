import { exportOf, newHallLists } from '../../core/testing/villages.js';
import { startSite } from '../support/browser.js';
import { fill, pick, see, tap } from '../support/page.js';

const TIMERS = { 28000001: 200_000, 1000077: 30_000, 4000007: 500_000 };

export default async function upgradesTour({ t, open, stop }) {
    const page = await open(await startSite(t), { path: '/app/tools/upgrades' });
    const scrollTo = (name) =>
        page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
    await see(page, 'When will it finish?');
    await stop(page, 'empty');

    await fill(page, 'Builders', '2');
    await fill(page, 'Upgrade time', '10h; 8h; 1d 6h');
    await tap(page, 'Add');
    await tap(page, 'Pick a building or unit');
    await fill(page, 'Search', 'cannon');
    await tap(page, /^Ricochet Cannon/);
    await see(page, 'From level');
    await stop(page, 'levels');
    await tap(page, 'Add Ricochet Cannon');
    await see(page, 'Level 1 to 2');
    await stop(page, 'list');

    await tap(page, 'New hall', 'tab');
    await fill(page, 'Builders', '6');
    await fill(page, 'Town Hall', '9');
    await see(page, 'To max Town Hall 9');
    await stop(page, 'hall');

    await tap(page, 'Game export', 'tab');
    const lists = newHallLists(17, (row) => ({ ...row, timer: TIMERS[row.data] }));
    lists.buildings.push({ data: 1000999, lvl: 1 });
    const text = exportOf(lists, Date.now());
    await fill(page, 'Village export', text.slice(0, 900));
    await see(page, 'cut off or damaged');
    await stop(page, 'cut-off');

    await fill(page, 'Village export', text);
    await see(page, 'To max Town Hall 17');
    await stop(page, 'export');
    await scrollTo('Timeline');
    await stop(page, 'timeline');
    await pick(page, 'All');
    await scrollTo('Timeline');
    await stop(page, 'whole');

    await scrollTo('Total cost');
    await stop(page, 'totals');

    await tap(page, /^Builder 1: /);
    await see(page, 'Running until');
    await stop(page, 'lane');
    await tap(page, 'Close');

    await tap(page, /^Options/);
    await tap(page, 'Sleeping hours', 'switch');
    await tap(page, 'Traps', 'checkbox');
    await stop(page, 'options');
}
