import assert from 'node:assert/strict';
import { test } from 'node:test';

import { suggestTitle } from '../core/curation/suggestTitle.js';
import { readLayoutLink } from '../core/links/layoutLink.js';
import { madeUpLayoutLink } from '../core/testing/links.js';
import { sharedBrowser, startSite } from './support/browser.js';
import { chooseFile } from './support/curating.js';
import {
    control,
    eventually,
    field,
    fill,
    openedLinks,
    pick,
    see,
    seeNo,
    tap,
} from './support/page.js';

const openApp = await sharedBrowser();
const openConsole = (t, site, path) =>
    openApp(t, site, { as: site.curator, path: `/app/console${path}` });
const allLayouts = async (site) => (await site.curator.get('/console/layouts')).body.items;

test('a refused picture, a missing category and being offline all keep the form', async (t) => {
    const site = await startSite(t);
    const link = madeUpLayoutLink('valley', { hall: 4, slot: 'CC:2' });
    const page = await openConsole(t, site, '/layout');
    await page.evaluate((text) => navigator.clipboard.writeText(text), `Look: ${link}`);
    await tap(page, 'Paste');
    await see(page, 'Wizard Valley');

    await chooseFile(page, 'Pick a screenshot', 'notes.png', 'image/png', 'not a picture');
    await see(page, 'That file is not a picture');
    await tap(page, 'Save draft');
    await see(page, 'Choose a category.');
    await pick(page, 'Trophy');

    await page.context().setOffline(true);
    await tap(page, 'Save draft');
    await see(page, "You're offline.");
    await page.context().setOffline(false);
    await tap(page, 'Save draft');
    await see(page, 'Saved as a draft.');
    await seeNo(page, 'Pick a screenshot');

    const [{ state, level, category, title }] = await allLayouts(site);
    assert.deepEqual([state, level, category], ['draft', 2, 'trophy']);
    assert.equal(title, suggestTitle(readLayoutLink(link).id));
});

test('a stale edit overwrites nothing, and is kept on top of the newer version', async (t) => {
    const site = await startSite(t);
    const { id } = await site.addLayout({ title: 'Ring road' });
    const page = await openConsole(t, site, '/shelf/layout');
    await tap(page, /Ring road.*Town Hall 12/);
    await fill(page, 'Title', 'Ring fort');
    await site.curator.patch(`/layouts/${id}`, { credit: 'Ann' });

    await tap(page, 'Save');
    await tap(page, 'Load newer version');
    await eventually(async () =>
        assert.equal(await field(page, 'Published by').inputValue(), 'Ann'),
    );
    assert.equal((await allLayouts(site))[0].title, 'Ring road');

    await tap(page, 'Save');
    await control(page, 'button', 'Retire: Ring fort').waitFor();
    assert.equal((await allLayouts(site))[0].credit, 'Ann');
});

test('leaving an edited form asks first', async (t) => {
    const site = await startSite(t);
    const page = await openConsole(t, site, '');
    await tap(page, /Add a layout/);
    await fill(page, 'Title', 'Half done');

    const asking = page.waitForEvent('dialog').then(async (dialog) => {
        await dialog.dismiss();
        return dialog.message();
    });
    await page.getByLabel(/back/i).filter({ visible: true }).first().click();
    assert.equal(await asking, 'Discard your changes?');
    assert.equal(await field(page, 'Title').inputValue(), 'Half done');
});

test('the list searches, filters, retires and publishes again', async (t) => {
    const site = await startSite(t);
    await site.addLayout({ title: 'Ring road' });
    await site.addLayout({ title: 'Box base' });
    const page = await openConsole(t, site, '/shelf/layout');
    await see(page, 'Box base');
    await fill(page, 'Search', 'RING');
    await seeNo(page, 'Box base');

    await tap(page, 'Retire: Ring road');
    await see(page, 'Publish again');
    await pick(page, 'Retired');
    await tap(page, 'Publish again: Ring road');
    await see(page, 'Nothing matches');
    assert.equal((await site.guest.get('/layouts')).body.items.length, 2);
});

test('pasted links are previewed, then imported as drafts in the chosen category', async (t) => {
    const site = await startSite(t);
    const page = await openConsole(t, site, '/import');
    await fill(page, 'Links or spreadsheet rows', 'nothing here');
    await tap(page, 'Preview');
    await see(page, 'No layout links were found');

    await fill(
        page,
        'Links or spreadsheet rows',
        [1, 2].map((seed) => madeUpLayoutLink(seed)).join('\n'),
    );
    await tap(page, 'Preview');
    await see(page, '2 layouts have no title');
    assert.deepEqual(await allLayouts(site), []);

    await pick(page, 'Artistic');
    await pick(page, 'Draft');
    await tap(page, 'Import');
    await see(page, '2 added');
    const imported = (await allLayouts(site)).map(({ state, category }) => `${state} ${category}`);
    assert.deepEqual(imported, ['draft artistic', 'draft artistic']);
});

test('a guest reports a link once, and a curator checks, replaces or retires', async (t) => {
    const site = await startSite(t);
    const works = await site.addLayout({ title: 'Works' });
    for (const title of ['Moved', 'Dead one', 'Dead two']) {
        await site.guest.post(`/layouts/${(await site.addLayout({ title })).id}/report`);
    }
    const guest = await openApp(t, site, { path: `/app/layouts/${works.id}` });
    await tap(guest, "This link didn't work");
    await see(guest, 'A curator will check the link.');
    await guest.reload();
    await tap(guest, "This link didn't work");
    await see(guest, 'You have already reported this link.');

    const page = await openConsole(t, site, '/attention');
    const card = (title) => control(page, 'group', title);
    await tap(card('Works'), 'Open link');
    assert.deepEqual(await openedLinks(page), [works.gameLink]);
    await tap(card('Works'), 'Checked, works');
    await card('Works').waitFor({ state: 'hidden' });

    await tap(card('Moved'), 'Replace link');
    await fill(page, 'New link', madeUpLayoutLink('other hall', { hall: 13 }));
    await tap(page, 'Save');
    await see(page, 'The link is for level 13, not 12.');
    await fill(page, 'New link', madeUpLayoutLink('same hall'));
    await tap(page, 'Save');
    await see(page, 'Link replaced.');
    await card('Moved').waitFor({ state: 'hidden' });

    await tap(page, 'Select Dead one', 'checkbox');
    await tap(page, 'Select all');
    page.once('dialog', (dialog) => dialog.accept());
    await tap(page, 'Retire 2');
    await see(page, 'Nothing to do here');
    const { items } = (await site.guest.get('/layouts')).body;
    assert.deepEqual(items.map(({ title }) => title).sort(), ['Moved', 'Works']);
});
