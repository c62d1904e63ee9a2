import assert from 'node:assert/strict';
import { test } from 'node:test';

import { madeUpLayoutLink } from '../core/testing/links.js';
import { sharedBrowser, startSite } from './support/browser.js';
import {
    clipboardText,
    control,
    eventually,
    fill,
    openedLinks,
    pick,
    see,
    seeNo,
    tap,
} from './support/page.js';
import { addPicture } from './support/pictures.js';

const openApp = await sharedBrowser();

const returnToApp = (page) =>
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('a guest picks a base by its traits, copies it and confirms it for the next player', async (t) => {
    const site = await startSite(t);
    const sky = await site.addLayout({ title: 'Sky guard', traits: ['anti-air'] });
    await site.addLayout({ title: 'Ring road', note: 'Pulls the Queen away.' });
    const page = await openApp(t, site);

    await see(page, 'Sky guard');
    await fill(page, 'Title or trait', 'war queen');
    await seeNo(page, 'Sky guard');
    await tap(page, 'Copy Ring road');
    await tap(page, "Don't show again");

    await tap(page, 'Clear');
    await tap(page, 'Anti-air', 'checkbox');
    await seeNo(page, 'Ring road');
    await tap(page, 'Copy Sky guard');
    assert.equal((await openedLinks(page)).at(-1), sky.gameLink);
    assert.equal(await page.getByText('Install the game').count(), 0);
    await returnToApp(page);
    await tap(page, 'Yes');
    await see(page, 'Opened today');

    const next = await openApp(t, site);
    await tap(next, 'Confirmed', 'checkbox');
    await seeNo(next, 'Ring road');
    await tap(next, /Sky guard/, 'link');
    await see(next, 'Opened in the game today');
    for (const answer of ['A curator will check the link.', 'already reported']) {
        await tap(next, "This link didn't work");
        await see(next, answer);
        await next.reload();
    }
});

test('a double tap on a heart removes one favourite, and Undo brings it back', async (t) => {
    const site = await startSite(t);
    const titles = ['First', 'Second', 'Third'];
    for (const title of titles) await site.addLayout({ title });
    const page = await openApp(t, site);
    await see(page, 'First');
    for (const title of titles) await tap(page, `Favourite ${title}`, 'checkbox');
    await tap(page, 'Favourites');
    await see(page, 'Recently copied');

    const cards = page.getByTestId('layout-card').filter({ visible: true });
    await control(page, 'checkbox', 'Favourite Third').dblclick();
    await see(page, 'Removed from favourites.');
    assert.equal(await cards.count(), 2);
    await tap(page, 'Undo');
    await eventually(async () => assert.match(await cards.first().innerText(), /Third/));
});

async function seeCopyInView(page) {
    const { y, height } = await control(page, 'button', /^Copy /).boundingBox();
    assert.ok(y + height <= (await control(page, 'link', /^Ad/).boundingBox()).y);
}

test('the smallest phone shows Copy without scrolling, and search on request', async (t) => {
    const site = await startSite(t, { starters: true });
    const page = await openApp(t, site, { viewport: { width: 320, height: 568 } });
    await seeCopyInView(page);

    await tap(page, 'Search');
    await fill(page, 'Title or trait', 'no such base');
    await see(page, 'Nothing matches');
    await tap(page, 'Search');
    await pick(page, 'Town Hall 17');
    await see(page, 'Farming');
    await seeCopyInView(page);

    await page.goto('/app/armies');
    await seeCopyInView(page);
});

test('a phone on its side shows Copy without scrolling, and the filters on request', async (t) => {
    const site = await startSite(t, { starters: true });
    const page = await openApp(t, site, { viewport: { width: 667, height: 375 } });
    await seeCopyInView(page);

    await tap(page, 'Filters and search');
    await pick(page, 'Town Hall 13');
    await page.goto('/app/armies');
    await see(page, 'Town Hall 13');
    await seeCopyInView(page);
});

test('the app reopens on the last village and level', async (t) => {
    const page = await openApp(t, await startSite(t, { starters: true }));
    await tap(page, 'Capital', 'tab');
    await pick(page, 'Wizard Valley');
    await page.goto('/');

    await see(page, 'Wizard Valley default');
    await see(page, 'District Hall 5');
});

test("Share copies the game's link and our address, which opens the layout", async (t) => {
    const site = await startSite(t);
    const layout = await site.addLayout({ title: 'Ring road', credit: 'A clan mate' });
    const page = await openApp(t, site);
    await tap(page, /Ring road/, 'link');
    await tap(page, 'Share');
    await see(page, 'Link copied.');

    const [address, gameLink] = (await clipboardText(page)).match(/http\S+/g);
    assert.equal(gameLink, layout.gameLink);
    assert.equal(address, `${site.address}/app/layouts/${layout.id}`);
    await see(await openApp(t, site, { path: `${address}.` }), 'A clan mate');
});

test('a long scroll keeps few cards mounted, its place after Back, and up with the curators', async (t) => {
    const site = await startSite(t);
    const layouts = [];
    for (let number = 0; number < 200; number += 1)
        layouts.push(await site.addLayout({ title: `Base ${number}.` }));
    const page = await openApp(t, site);
    const grid = page.getByTestId('layout-grid');
    const cards = page.getByTestId('layout-card');
    const scrollTop = () => grid.evaluate((element) => element.scrollTop);

    await eventually(async () => {
        await grid.evaluate((element) => element.scrollBy(0, 1500));
        assert.ok((await scrollTop()) > 15_000);
    });
    await eventually(async () => assert.ok((await cards.count()) < 80));

    const card = cards.nth(Math.floor((await cards.count()) / 2)).getByRole('link');
    const [title] = /Base \d+\./.exec(await card.innerText());
    const sameCard = page.getByRole('link', { name: title });
    await sameCard.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.waitForTimeout(500);
    const before = await sameCard.boundingBox();
    await sameCard.click();
    await see(page, 'Copies');
    await page.goBack();
    await page.waitForTimeout(500);
    await eventually(async () =>
        assert.ok(Math.abs((await sameCard.boundingBox()).y - before.y) < 2),
    );

    const [neighbour] = /Base \d+\./.exec(await cards.nth(2).innerText());
    const pathOf = (wanted) => `/layouts/${layouts.find((each) => each.title === wanted).id}`;
    const { body } = await site.curator.patch(pathOf(title), { gameLink: madeUpLayoutLink('new') });
    await site.curator.patch(pathOf(neighbour), { state: 'retired' });
    await returnToApp(page);
    await seeNo(page, neighbour);
    await tap(page, `Copy ${title}`);
    assert.deepEqual(await openedLinks(page), [body.gameLink]);
});

test('the detail swipes to the next layout, and its picture zooms and pans', async (t) => {
    const site = await startSite(t);
    await site.addLayout({ title: 'No picture' });
    const { id } = await site.addLayout({ title: 'Pictured', imageUrl: await addPicture(site) });
    const page = await openApp(t, site);
    const touchScreen = await page.context().newCDPSession(page);
    async function stroke(pointsAt) {
        const touch = (type, xs) =>
            touchScreen.send('Input.dispatchTouchEvent', {
                type,
                touchPoints: xs.map((x, finger) => ({ x, y: 422, id: finger })),
            });
        await touch('touchStart', pointsAt(0));
        for (let step = 1; step <= 10; step += 1) await touch('touchMove', pointsAt(10 * step));
        await touch('touchEnd', []);
    }

    await tap(page, /Pictured/, 'link');
    await see(page, '1 / 2');
    await stroke((distance) => [300 - distance]);
    await see(page, 'Add a screenshot');
    await stroke((distance) => [100 + distance]);
    await page.waitForURL(`**/${id}`);

    await tap(page, 'Zoom into the picture');
    const box = () => page.getByTestId('zoomed-picture').boundingBox();
    const untilWidth = (width) =>
        eventually(async () => assert.equal(Math.round((await box()).width), width));
    const baseFillsScreen = (390 * 4) / 3;
    await untilWidth(baseFillsScreen);

    await stroke((spread) => [165 - spread, 225 + spread]);
    await eventually(async () => assert.ok((await box()).width > 800));
    const { x } = await box();
    await stroke((distance) => [100 + distance]);
    await eventually(async () => assert.ok((await box()).x > x + 40));

    await page.mouse.dblclick(195, 422);
    await untilWidth(baseFillsScreen);
    await page.mouse.dblclick(195, 422);
    await untilWidth(3 * 390);
});
