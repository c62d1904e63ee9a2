import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sharedBrowser, startSite } from './support/browser.js';
import {
    control,
    eventually,
    fill,
    openTab,
    openedLinks,
    pick,
    see,
    seeNo,
    tap,
} from './support/page.js';

const openApp = await sharedBrowser();

const linkTo = (code) => `https://link.clashofclans.com/en?action=CopyArmy&army=${code}`;
const seeMeter = (page, name) => control(page, 'tab', name).waitFor();
const turnTo = (page, start) => tap(page, new RegExp(`^${start}`), 'tab');

async function lastCopied(page) {
    await tap(page, 'Copy this army');
    return (await openedLinks(page)).at(-1);
}

test('the tab follows Layouts, filters, copies, and still searches offline', async (t) => {
    const site = await startSite(t, { starters: true });
    const page = await openApp(t, site);
    await pick(page, 'Town Hall 9');
    await openTab(page, 'Armies');
    await pick(page, 'Hard');
    await see(page, 'Queen Charge LaLo');
    await seeNo(page, 'Witch Slap');

    await pick(page, 'All');
    await tap(page, 'Farming', 'checkbox');
    await seeNo(page, 'Queen Charge LaLo');
    await tap(page, 'Farming', 'checkbox');
    await tap(page, 'Copy Witch Slap');
    await see(page, '1 copy');
    const [army] = (await site.guest.get('/armies?q=witch+slap')).body.items;
    assert.deepEqual(await openedLinks(page), [army.gameLink]);
    await tap(page, 'Favourite Witch Slap', 'checkbox');

    await page.context().setOffline(true);
    await fill(page, 'Name or unit', 'HOG riders');
    await seeNo(page, 'Witch Slap');
    await see(page, 'GoBo Hogs');
    await page.context().setOffline(false);

    await tap(page, 'Favourites');
    await tap(page, /Witch Slap/, 'link');
    await see(page, 'they walk the flanks');
});

test("a chat message is checked, fitted to the player's hall and copied", async (t) => {
    const page = await openApp(t, await startSite(t), { path: '/app/armies/check' });
    await fill(page, 'Army link', `Use this ${linkTo('u8x110-5x8-8x5s1x2')}.`);
    await see(page, /^Town Hall 15$/);
    await see(page, 'Root Rider is locked until Town Hall 15.');
    await see(page, 'The troops take 300 space, and Town Hall 12 has 280.');

    await tap(page, 'Fit to my hall');
    await turnTo(page, 'Spells');
    await turnTo(page, 'Overview');
    await see(page, '8× Root Rider → 8× Yeti');
    assert.equal(await lastCopied(page), linkTo('u8x53-5x8-7x5-1x1s5x2-1x5'));

    await tap(page, 'Undo');
    await seeMeter(page, 'Troops: 300/280');
});

test('two whole cards of large armies fit on a phone', async (t) => {
    const page = await openApp(t, await startSite(t, { starters: true }), { path: '/app/armies' });
    await pick(page, 'Town Hall 17');
    await see(page, 'Mass Hydra');
    const overhang = await page
        .getByTestId('army-card')
        .nth(1)
        .evaluate((card) => {
            let list = card;
            while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
            return card.getBoundingClientRect().bottom - list.getBoundingClientRect().bottom;
        });
    assert.ok(overhang <= 0, `${overhang} points are hidden`);
});

test('an army is built on a small phone, kept across a restart, edited and deleted', async (t) => {
    const stores = { preferences: { levels: { main: 14, second: 10, capital: 0 } } };
    const viewport = { width: 320, height: 568 };
    const page = await openApp(t, await startSite(t), {
        path: '/app/armies/builder',
        stores,
        viewport,
    });
    await control(page, 'button', 'Add Dragon').hover();
    await page.mouse.down();
    await seeMeter(page, 'Troops: 300/300');
    await page.mouse.up();
    await tap(page, 'Add Balloon');
    await see(page, 'The troops take 305 space');
    await tap(page, '15× Dragon: take one out');
    await tap(page, 'Add Archer');
    await tap(page, 'Type the counts');
    await page.getByRole('textbox', { name: 'Archer' }).fill('');
    await tap(page, 'Done');
    await seeMeter(page, 'Troops: 285/300');

    await turnTo(page, 'Siege Machines');
    await tap(page, 'Add Battle Blimp');
    await turnTo(page, 'Heroes');
    await tap(page, 'Grand Warden', 'switch');
    await pick(page, 'Air mode');
    await tap(page, 'Equipment 2: Life Gem');
    await pick(page, 'Rage Gem');
    await tap(page, 'Pet: None');
    await pick(page, 'Electro Owl');
    await tap(page, /Clan Castle/, 'tab');
    await tap(page, 'Add Root Rider');
    const link = linkTo('h2m1p2e4_24i1x110u14x8-1x5-1x52');
    assert.equal(await lastCopied(page), link);

    await tap(page, 'Save');
    await tap(page, 'Keep in My armies');
    await see(page, 'Give the army a name.');
    await fill(page, 'Army name', 'Sky party');
    await tap(page, 'Keep in My armies');
    await see(page, 'Saved under My armies.');

    await page.goto('/app/armies/mine');
    await tap(page, 'Copy Sky party');
    assert.deepEqual(await openedLinks(page), [link]);
    await tap(page, /Sky party/, 'link');
    await turnTo(page, 'Troops');
    await tap(page, 'Add Dragon');
    await see(page, 'The troops take 305 space');

    const questions = [];
    page.on('dialog', (dialog) => {
        questions.push(dialog.message());
        dialog.accept();
    });
    await page.getByLabel(/back$/i).filter({ visible: true }).click();
    await tap(page, 'More for Sky party');
    await tap(page, 'Delete');
    await see(page, 'No armies of your own yet');
    assert.match(questions.join(), /Discard your changes\?/);
});

test('a curator is refused at the wrong level, then publishes, edits and retires', async (t) => {
    const site = await startSite(t);
    const published = async () => (await site.guest.get('/armies')).body.items;
    const page = await openApp(t, site, { path: '/app/console/army', as: site.curator });
    await fill(page, 'Army link', linkTo('u10x8s6x0'));
    await fill(page, 'Army name', 'Zap Dragons');
    await pick(page, 'Medium');
    await fill(page, 'Strategy', 'Zap first.');
    await fill(page, 'Video address', 'youtu.be/abc');

    await tap(page, 'Level: Town Hall 7');
    await tap(page, 'Town Hall 6');
    await tap(page, 'Publish');
    await page.getByRole('alert').getByText('Town Hall 6 has 150.').waitFor();
    await tap(page, 'Level: Town Hall 6');
    await tap(page, 'Town Hall 8');
    await tap(page, 'Publish');
    await eventually(async () => assert.equal((await published()).length, 1));

    const [{ id, level, difficulty, notes, videoUrl }] = await published();
    assert.deepEqual([level, difficulty, notes], [8, 'medium', 'Zap first.']);
    assert.equal(videoUrl, 'https://youtu.be/abc');

    await page.goto(`/app/console/army/${id}`);
    await turnTo(page, 'Spells');
    await tap(page, 'Add Earthquake Spell');
    await tap(page, 'Save');
    await eventually(async () => assert.match((await published())[0].units, /1× Earthquake/));

    await page.goto(`/app/console/army/${id}`);
    await tap(page, 'Retire');
    await eventually(async () => assert.deepEqual(await published(), []));
});
