import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startLibreStandIn } from '../server/translation/testing/libreStandIn.js';
import { sharedBrowser, startSite } from './support/browser.js';
import {
    clipboardText,
    control,
    eventually,
    field,
    fill,
    openTab,
    see,
    seeNo,
    tap,
} from './support/page.js';

const openApp = await sharedBrowser();

test('a message is translated after a failure, copied, and not kept', async (t) => {
    const libre = await startLibreStandIn(t);
    const page = await openApp(t, await startSite(t, { env: libre.env }), {
        path: '/app/tools/translate',
    });
    await fill(page, 'Text to translate', 'Viel Glück im Krieg');
    await tap(page, 'Translate into: English');
    await tap(page, /^Spanish/);

    libre.answer = (_body, reply) => reply.code(500).send({ error: 'Cannot translate text' });
    await tap(page, 'Translate');
    await see(page, 'The translator did not answer.');
    libre.answer = null;
    await tap(page, 'Try again');
    await see(page, 'German → Spanish');
    await tap(page, 'Copy translation');
    await see(page, 'Copied.');
    assert.equal(await clipboardText(page), 'Buena suerte en la guerra');

    await page.reload();
    await tap(page, 'Translate into: Spanish');
    assert.doesNotMatch(await page.evaluate(() => JSON.stringify(localStorage)), /Glück|suerte/);
});

test('an ore plan is edited on two devices, one of them offline, and both edits are kept', async (t) => {
    const site = await startSite(t);
    const player = await site.signUp();
    const page = await openApp(t, site, { as: player, path: '/app/tools/equipment' });
    for (const piece of ['Rage Vial', 'Fireball']) {
        await tap(page, 'Add equipment');
        await fill(page, 'Search', piece);
        await tap(page, new RegExp(`^${piece}`));
    }
    await see(page, '83,320');
    await tap(page, 'Save Plan');
    await eventually(async () => assert.equal((await player.get('/plans')).body.items.length, 1));

    const other = await openApp(t, site, { as: player, path: '/app/plans' });
    await tap(other, /83,320 Shiny Ore/);
    assert.equal(await field(other, 'Target level of Fireball').inputValue(), '27');
    await tap(other, 'Remove Fireball');
    await tap(other, /^Save changes/);
    await see(other, 'Plan saved.');
    const shinyOre = async () =>
        (await player.get('/plans')).body.items.map(({ result }) => result.shiny).sort();
    await eventually(async () => assert.deepEqual(await shinyOre(), [27260]));

    await page.context().setOffline(true);
    await tap(page, 'Remove Rage Vial');
    await tap(page, /^Replace/);
    await see(page, "You're offline.");
    await see(page, 'Not in your account yet');
    await page.context().setOffline(false);
    await page.goto('/app/plans');
    await see(page, 'Second version');
    await eventually(async () => assert.deepEqual(await shinyOre(), [27260, 56060]));
});

test("a guest's purchase joins the account at sign-in, and leaves with it", async (t) => {
    const site = await startSite(t);
    const login = { email: 'player@example.com', password: 'long enough' };
    const player = site.withToken((await site.guest.post('/auth/register', login)).body.token);
    const page = await openApp(t, site, { path: '/app/settings' });
    await tap(page, 'Remove Ads');
    await tap(page, 'Confirm');
    await see(page, 'This device is ad-free.');

    await tap(page, 'Sign in');
    await fill(page, 'Email', login.email);
    await fill(page, 'Password', login.password);
    await tap(page, 'Sign in');
    await see(page, 'Your account is ad-free on every device.');
    await eventually(async () => assert.equal((await player.get('/account')).body.adFree, true));
    await page.waitForFunction(() => !localStorage['companion.purchase'].includes('guest'));
    await seeNo(page, /^Ad$/);

    await tap(page, 'Sign out');
    await openTab(page, 'Layouts');
    await tap(page, /Got potions/, 'link');
    await see(page, 'Time remaining');
});

test('the browser asks before it reloads over an edited plan', async (t) => {
    const page = await openApp(t, await startSite(t), { path: '/app/tools/potions' });
    await fill(page, 'Time remaining', '30h');
    await fill(page, 'Plan name', 'Queen');
    await tap(page, 'Save Plan');
    await see(page, 'Plan saved.');
    await page.goto('/app/plans');
    await tap(page, /^Queen/);
    await fill(page, 'Time remaining', '99h');

    const asked = page.waitForEvent('dialog');
    await page.evaluate(() => void setTimeout(() => location.reload()));
    await (await asked).dismiss();
    assert.equal(await field(page, 'Time remaining').inputValue(), '99h');
});

test('a double click on Save Plan saves once', async (t) => {
    const site = await startSite(t);
    const player = await site.signUp();
    const page = await openApp(t, site, { as: player, path: '/app/tools/potions' });
    await fill(page, 'Time remaining', '30h');
    await control(page, 'button', 'Save Plan').evaluate(async (button) => {
        button.click();
        // Between two real clicks only microtasks are sure to have run.
        for (let turn = 0; turn < 10; turn += 1) await null;
        button.click();
    });
    await see(page, 'Plan saved.');
    await page.waitForLoadState('networkidle');
    assert.equal((await player.get('/plans')).body.items.length, 1);
});
