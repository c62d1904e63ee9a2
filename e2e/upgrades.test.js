import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bundledTables } from '../core/tables/index.js';
import { exportOf, kingAt } from '../core/testing/villages.js';
import { sharedBrowser, startSite } from './support/browser.js';
import { fill, pick, see, seeNo, tap } from './support/page.js';

const openApp = await sharedBrowser();
const PATH = '/app/tools/upgrades';
const NOON = Date.UTC(2027, 2, 1, 12);
const HOUR_MS = 3_600_000;
const KING = 28000000;

const kingExport = (part, time = NOON, tag = '#2PP') => exportOf({ ...kingAt(part), tag }, time);

async function openAtNoon(t, site) {
    const page = await openApp(t, site, { path: 'about:blank' });
    await page.clock.setFixedTime(NOON);
    await page.goto(PATH);
    return page;
}

async function save(page, name) {
    await fill(page, 'Plan name', name);
    await tap(page, 'Save Plan');
    await see(page, 'Plan saved.');
}

async function reopen(page, name, listedResult) {
    await page.goto('/app/tools');
    await page.getByText('Saved plans').filter({ visible: true }).click();
    await see(page, listedResult);
    await tap(page, new RegExp(`^${name}`));
}

test('a saved plan is listed, reopened and edited, and says when a newer row changes it', async (t) => {
    const site = await startSite(t);
    const page = await openAtNoon(t, site);
    await tap(page, 'My list', 'tab');
    await tap(page, 'Pick a building or unit');
    await fill(page, 'Search', 'king');
    await tap(page, /^Barbarian King/);
    await fill(page, 'To level', '3');
    await tap(page, 'Add Barbarian King');
    await see(page, 'Barbarian King alone needs 6 h');
    await save(page, 'Heroes first');

    await reopen(page, 'Heroes first', /^6 h/);
    await see(page, 'Finish in 6 h');
    await fill(page, 'Builders', '1');
    await fill(page, 'Upgrade time', '1,5 h');
    await tap(page, 'Add');
    await tap(page, /^Save changes/);
    await reopen(page, 'Heroes first', /^7 h 30 min/);
    await see(page, 'Finish in 7 h 30 min');
    await seeNo(page, 'Newer game figures');

    const king = bundledTables.upgradeDurations[KING];
    const levels = king.levels.map((row) => (row[0] === 3 ? row.with(1, 3600) : row));
    const value = { ...king, levels };
    assert.equal(
        (await site.curator.put(`/tables/upgradeDurations/${KING}`, { value })).status,
        200,
    );
    await reopen(page, 'Heroes first', /^7 h 30 min/);
    await see(page, 'Newer game figures have changed the result of “Heroes first”');
    await see(page, 'When saved, it was 7 h 30 min.');
    await see(page, 'Finish in 4 h 30 min');
});

test('a saved list goes on where it was left, and a change applies from now', async (t) => {
    const page = await openAtNoon(t, await startSite(t));
    await tap(page, 'My list', 'tab');
    await fill(page, 'Builders', '2');
    await fill(page, 'Upgrade time', '10h; 8h; 6h');
    await tap(page, 'Add');
    await save(page, 'Three');

    await page.clock.setFixedTime(NOON + 4 * HOUR_MS);
    await page.goto(PATH);
    await see(page, 'Finish in 10 h');
    await see(page, '8 h of work per builder');
    await see(page, /Saved as .Three/);

    await page.clock.setFixedTime(NOON + 96 * HOUR_MS);
    await reopen(page, 'Three', 'Three');
    await fill(page, 'Upgrade time', '2d');
    await tap(page, 'Add');
    await see(page, /^Finish in 2 d$/);
});

test('a village is kept as it is pasted, and its board goes by what was recorded', async (t) => {
    const page = await openAtNoon(t, await startSite(t));
    await fill(
        page,
        'Village export',
        kingExport({ lvl: 38, timer: 5 * 3600 }, NOON - 2 * HOUR_MS),
    );
    await see(page, 'Finish in 2 d 15 h');
    await fill(page, 'Update with a fresh export', 'https://link.clashofclans.com');
    await see(page, 'That is not a village export.');
    await tap(page, /^Options/);
    await pick(page, '20%');
    await tap(page, 'Done');
    await see(page, 'Finish in 2 d 3 h');
    await save(page, 'What if');

    const tomorrow = NOON + 24 * HOUR_MS;
    await page.clock.setFixedTime(tomorrow);
    await page.goto(PATH);
    await see(page, /^Finish in 2 d · /);
    await page.context().setOffline(true);
    await tap(page, 'Started: Barbarian King to level 40');
    await see(page, 'Next one in 2 d');

    async function paste(text) {
        await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
        await tap(page, 'Paste');
    }
    await paste(kingExport({ lvl: 36, timer: 3600 }, tomorrow, '#2QQ'));
    await see(page, '#2QQ · Builder');
    await see(page, 'Next one in 1 h');
    page.once('dialog', (dialog) => dialog.accept());
    await paste(kingExport({ lvl: 36, timer: 2 * 3600 }, tomorrow - 1.5 * HOUR_MS, '#2QQ'));
    await see(page, 'Next one in 30 min');

    await page.context().setOffline(false);
    await reopen(page, 'What if', /^1 d 3 h/);
    await see(page, 'This plan started on 1 Mar 2027');
    await seeNo(page, 'Newer game figures');
    await fill(page, 'Update with a fresh export', kingExport({ lvl: 39 }, tomorrow));
    await see(page, /^Finish in 2 d$/);
});

test('a plan saved in an account gives the same answer on a device in another time zone', async (t) => {
    const site = await startSite(t);
    const player = await site.signUp();
    const page = await openApp(t, site, {
        as: player,
        path: 'about:blank',
        timezoneId: 'Europe/Berlin',
    });
    await page.clock.setFixedTime(NOON);
    await page.goto(PATH);
    await tap(page, 'My list', 'tab');
    // The first job ends in the night after summer time begins, and the second waits for 05:00 UTC.
    await fill(page, 'Builders', '1');
    await fill(page, 'Upgrade time', '27d 14h; 1h');
    await tap(page, 'Add');
    await tap(page, /^Options/);
    await tap(page, 'Sleeping hours', 'switch');
    await tap(page, 'Done');
    await see(page, '29 Mar 2027, 08:00');
    await save(page, 'Spring');

    const [{ id }] = (await player.get('/plans')).body.items;
    const other = await openApp(t, site, { as: player, path: 'about:blank' });
    await other.clock.setFixedTime(NOON + 24 * HOUR_MS);
    await other.goto(`${PATH}?planId=${id}`);
    await see(other, 'Finish in 26 d 18 h');
    await see(other, '29 Mar 2027, 06:00');
    await reopen(other, 'Spring', '26 d 18 h');
    await see(other, 'Finish in 26 d 18 h');
    await seeNo(other, 'Newer game figures');
});
