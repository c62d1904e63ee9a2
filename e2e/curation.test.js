import assert from 'node:assert/strict';
import { test } from 'node:test';

import { suggestTitle } from '../core/curation/suggestTitle.js';
import { readLayoutLink } from '../core/links/layoutLink.js';
import { madeUpLayoutLink } from '../core/testing/links.js';
import { asForm } from '../server/testing/uploads.js';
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

test('a cell of the grid leads to its list, where Select all reaches past what is loaded', async (t) => {
    const site = await startSite(t);
    const links = Array.from({ length: 130 }, (_, seed) => madeUpLayoutLink(seed, { hall: 19 }));
    await site.curator.post('/console/layouts/import', asForm(links.join('\n')));
    const ring = await site.addLayout({ title: 'Ring road' });
    const published = async () =>
        (await site.guest.get('/layouts/counts')).body.items.map(({ count }) => count);

    const page = await openConsole(t, site, '/coverage');
    await pick(page, 'No picture');
    await tap(page, 'Town Hall 19, War: No picture 130/130');
    await tap(page, /^Select /, 'checkbox');
    await tap(page, 'Select all');
    await see(page, '130 selected');
    await tap(page, /^Select /, 'checkbox');
    page.once('dialog', (dialog) => dialog.accept());
    await tap(page, 'Retire: 129 selected');
    await see(page, '129 retired.');
    assert.deepEqual(await published(), [1, 1]);
    await tap(page, 'Undo');
    await eventually(async () => assert.deepEqual(await published(), [1, 130]));

    await fill(page, 'Search, or paste a link', `Is this ours? ${ring.gameLink}`);
    await tap(page, 'Retire: Ring road');
    await tap(page, 'Publish again: Ring road');
    await see(page, 'Published.');
});

test('pasted rows are previewed, then imported as the curator reads their categories and dates', async (t) => {
    const site = await startSite(t);
    const page = await openConsole(t, site, '/import');
    await fill(page, 'Links or spreadsheet rows', 'nothing here');
    await tap(page, 'Preview');
    await see(page, 'No layout links were found');

    const rows = ['Legend', 'Farming base'].map(
        (type) => `${madeUpLayoutLink(type)}\t${type}\t01/02/2026`,
    );
    await fill(page, 'Links or spreadsheet rows', ['Link\tType\tDate', ...rows].join('\n'));
    await tap(page, 'Preview');
    await see(page, '2 layouts have no title');
    assert.deepEqual(await allLayouts(site), []);

    await pick(page, 'The day');
    await tap(page, 'Legend (1): War');
    await tap(page, 'Top League');
    await pick(page, 'Draft');
    await tap(page, 'Import');
    await see(page, '2 added');
    assert.deepEqual(
        (await allLayouts(site)).map(
            ({ state, category, listedOn }) => `${state} ${category} ${listedOn}`,
        ),
        ['draft topLeague 2026-02-01', 'draft farming 2026-02-01'],
    );
});

test('a curator checks, replaces or retires reported links', async (t) => {
    const site = await startSite(t);
    const layouts = [];
    for (const title of ['Works', 'Moved', 'Dead one', 'Dead two']) {
        layouts.push(await site.addLayout({ title }));
        await site.guest.post(`/layouts/${layouts.at(-1).id}/report`);
    }
    const [works, moved] = layouts;

    const page = await openConsole(t, site, '/attention');
    const card = (title) => control(page, 'group', title);
    await tap(card('Works'), 'Open link');
    assert.deepEqual(await openedLinks(page), [works.gameLink]);
    await tap(card('Works'), 'Checked, works');
    await card('Works').waitFor({ state: 'hidden' });
    await tap(page, 'Undo');
    await tap(card('Works'), 'Checked, works');
    await card('Works').waitFor({ state: 'hidden' });

    await tap(card('Moved'), 'Replace link');
    await fill(page, 'New link', madeUpLayoutLink('other hall', { hall: 13 }));
    await tap(page, 'Save');
    await see(page, 'The link is for level 13, not 12.');
    await fill(page, 'New link', madeUpLayoutLink('same hall'));
    await site.curator.patch(`/layouts/${moved.id}`, { gameLink: madeUpLayoutLink('theirs') });
    await tap(page, 'Save');
    await card('Moved').waitFor({ state: 'hidden' });
    await see(page, 'Another curator has just replaced this link');
    await tap(page, 'Save');
    await see(page, 'Link replaced.');

    await tap(page, 'Select Dead one', 'checkbox');
    await tap(page, 'Select all');
    page.once('dialog', (dialog) => dialog.accept());
    await tap(page, 'Retire: 2 selected');
    await see(page, 'Nothing to do here');
    const { items } = (await site.guest.get('/layouts')).body;
    assert.deepEqual(items.map(({ title }) => title).sort(), ['Moved', 'Works']);
});
