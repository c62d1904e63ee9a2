import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sharedBrowser, startSite } from './support/browser.js';
import { field, fill, see, seeNo, tap } from './support/page.js';

const openApp = await sharedBrowser();
const path = '/app/console/tables';

async function openRow(page, name) {
    await fill(page, 'Search', name);
    await tap(page, new RegExp(`^${name}`));
}

test("a level published through the form reaches a guest's calculator, until it is retired", async (t) => {
    const site = await startSite(t);
    const lists = { home: [{ id: 28000000, from: 1, to: 3, copies: 1 }], builder: [] };
    const stores = { drafts: { drafts: { upgrade: { way: 'list', lists } } } };
    const guest = await openApp(t, site, { path: '/app/tools/upgrades', stores });
    await see(guest, 'Finish in 6 h');

    const curator = await openApp(t, site, { path, as: site.curator });
    await openRow(curator, 'Barbarian King');
    await tap(curator, /^Show all/);
    await tap(curator, /^Level 3 /);
    await fill(curator, 'Time', 'a day');
    await tap(curator, 'Publish');
    await see(curator, 'Levels › 3 › Time');
    await fill(curator, 'Time', '1d');
    await tap(curator, 'Publish');
    await see(curator, 'Row published.');
    await guest.reload();
    await see(guest, 'Finish in 1 d 2 h');

    await openRow(curator, 'Barbarian King');
    curator.once('dialog', (dialog) => dialog.accept());
    await tap(curator, 'Retire');
    await see(curator, 'Row retired.');
    await guest.reload();
    await see(guest, 'Finish in 6 h');
});

test('a row that another curator has changed meanwhile is not overwritten, and what was typed is kept', async (t) => {
    const site = await startSite(t);
    const options = { path: `${path}/medalRewards/48000010`, as: site.curator };
    const [first, second] = [await openApp(t, site, options), await openApp(t, site, options)];
    await fill(first, 'Place 1', '300');
    await fill(second, 'Medals per bonus', '99');
    await tap(first, 'Publish');
    await see(first, 'Row published.');

    await tap(second, 'Publish');
    await tap(second, 'Load newer version');
    await seeNo(second, 'Load newer version');
    assert.equal(await field(second, 'Place 1').inputValue(), '300');
    await tap(second, 'Publish');
    await see(second, 'Row published.');
    const [{ value }] = (await site.guest.get('/tables/medalRewards?edited=true')).body.items;
    assert.deepEqual([value.medals[0], value.bonusSize], [300, 99]);
});
