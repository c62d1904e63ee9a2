import { exportOf, newHallLists } from '../../core/testing/villages.js';
import { startSite } from '../support/browser.js';
import { fill, see, tap } from '../support/page.js';

const TIMERS = { 28000001: 200_000, 1000077: 30_000, 1000014: 700_000, 4000007: 500_000 };
const ARMY = 'h1p3u8x8-6x5s3x2';

export default async function upgradesTour({ t, open, stop }) {
    const page = await open(await startSite(t), { path: '/app/tools/upgrades' });
    const scrollTo = (name) =>
        page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
    await see(page, 'When will it finish?');
    await stop(page, 'empty');

    await tap(page, 'My list', 'tab');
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

    await tap(page, 'New hall', 'tab');
    await fill(page, 'Builders', '6');
    await fill(page, 'Town Hall', '9');
    await see(page, 'To max Town Hall 9');
    await stop(page, 'hall');

    await tap(page, 'Game export', 'tab');
    const lists = newHallLists(17, (row) => ({ ...row, timer: TIMERS[row.data] }));
    lists.buildings.push({ data: 1000999, lvl: 1 });
    const text = exportOf(lists, Date.now());
    await fill(page, 'Village export', text);
    await see(page, 'To max Town Hall 17');
    await stop(page, 'export');

    await tap(page, /^Do these first/);
    await fill(page, 'Pin from an army link', ARMY);
    await see(page, 'Done by');
    await stop(page, 'pins');
    await tap(page, 'Done');
    await tap(page, 'Keep heroes up for war league', 'switch');
    await scrollTo('Priorities');
    await stop(page, 'priorities');
    await scrollTo('Timeline');
    await stop(page, 'timeline');
    await scrollTo('What would save time');
    await stop(page, 'savings');

    await tap(page, /^Options/);
    await tap(page, 'Sleeping hours', 'switch');
    await tap(page, 'Increase Event discount, in %');
    await stop(page, 'options');
    await tap(page, 'Done');

    await tap(page, 'Board', 'tab');
    await tap(page, /^Started: /);
    await tap(page, 'Remind me when a builder is free', 'switch');
    await stop(page, 'board');
    await tap(page, /^Something else/);
    await see(page, 'What did you start?');
    await stop(page, 'other-job');
    await tap(page, 'Close');
    await tap(page, /Ends /);
    await see(page, 'It has finished');
    await stop(page, 'running-job');
}
