import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sharedBrowser, startSite } from './support/browser.js';
import { clipboardText, control, eventually, fill, pick, see, seeNo, tap } from './support/page.js';
import { addPicture } from './support/pictures.js';

const openApp = await sharedBrowser();

test('search narrows the grid by title or trait', async (t) => {
    const site = await startSite(t);
    await site.addLayout({ title: 'Sky guard', traits: ['anti-air'] });
    await site.addLayout({ title: 'Ring road' });
    const page = await openApp(t, site);

    await see(page, 'Ring road');
    await fill(page, 'Title or trait', 'ANTI air');
    await seeNo(page, 'Ring road');
    await see(page, 'Sky guard');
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
    await fill(page, 'Title or trait', 'heron');
    await seeNo(page, 'Dusky Lynx');
    await tap(page, 'Search');
    await see(page, 'Dusky Lynx');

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
    await see(page, 'District Hall 5 · Game default');
});

test("Share copies the layout's own address, which opens it", async (t) => {
    const site = await startSite(t);
    const layout = await site.addLayout({ title: 'Ring road', credit: 'A clan mate' });
    const page = await openApp(t, site);
    await tap(page, /Ring road/, 'link');
    await tap(page, 'Share');
    await see(page, 'Link copied.');

    const address = await clipboardText(page);
    assert.equal(address, `${site.address}/app/layouts/${layout.id}`);
    await see(await openApp(t, site, { path: address }), 'A clan mate');
});

test('a long scroll keeps few cards mounted, and Back returns to the same place', async (t) => {
    const site = await startSite(t);
    for (let number = 0; number < 200; number += 1)
        await site.addLayout({ title: `Base ${number}.` });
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
    await see(page, 'Added');
    await page.goBack();
    await page.waitForTimeout(500);
    await eventually(async () =>
        assert.ok(Math.abs((await sameCard.boundingBox()).y - before.y) < 2),
    );
});

test('the picture zooms by double tap and pinch, and pans', async (t) => {
    const site = await startSite(t);
    const { id } = await site.addLayout({ imageUrl: await addPicture(site) });
    const page = await openApp(t, site, { path: `/app/layouts/${id}` });
    await tap(page, 'Zoom into the picture');
    const box = () => page.getByTestId('zoomed-picture').boundingBox();
    const untilWidth = (width) =>
        eventually(async () => assert.equal(Math.round((await box()).width), width));
    const baseFillsScreen = (390 * 4) / 3;
    await untilWidth(baseFillsScreen);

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
