import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sharedBrowser, startSite } from './support/browser.js';
import {
    control,
    downloaded,
    eventually,
    fill,
    openTab,
    pick,
    see,
    seeNo,
    tap,
} from './support/page.js';

const openApp = await sharedBrowser();
const ADA = { email: 'ada@example.com', password: 'correct horse' };

async function enter(page, action, { email, password }) {
    await openTab(page, 'Settings');
    await tap(page, 'Sign in');
    await tap(page, action, 'tab');
    await fill(page, 'Email', email);
    await fill(page, 'Password', password);
    await tap(page, action);
}

async function registered(site) {
    const { token } = (await site.guest.post('/auth/register', ADA)).body;
    return { ...site.withToken(token), token };
}

const titlesOf = async (account) =>
    (await account.get('/favourites')).body.items.map(({ item }) => item.title).sort();

test("a guest's favourites join the account at sign-in, and leave the device at sign-out", async (t) => {
    const site = await startSite(t);
    const ada = await registered(site);
    const { id } = await site.addLayout({ title: 'On the tablet' });
    await ada.put('/favourites', { add: [{ itemType: 'layout', itemId: id }] });
    await site.addLayout({ title: 'On the phone' });

    const page = await openApp(t, site);
    await tap(page, 'Favourite On the phone', 'checkbox');
    await enter(page, 'Sign in', ADA);
    await eventually(async () =>
        assert.deepEqual(await titlesOf(ada), ['On the phone', 'On the tablet']),
    );
    await page.waitForFunction(() =>
        localStorage['companion.favourites'].includes('On the tablet'),
    );

    await tap(page, 'Sign out');
    await openTab(page, 'Layouts');
    await tap(page, 'Favourites');
    await see(page, 'No favourites yet');
    assert.equal((await titlesOf(ada)).length, 2);
});

test('a missing server leaves a guest a guest, with the form as typed', async (t) => {
    const site = await startSite(t);
    const page = await openApp(t, site);
    await page.route('**/auth/**', (route) => route.abort());
    await enter(page, 'Create account', ADA);

    await see(page, "You're offline.");
    assert.equal(await control(page, 'textbox', 'Email').inputValue(), ADA.email);
});

test('a missing server never signs anyone out', async (t) => {
    const site = await startSite(t);
    const page = await openApp(t, site, { as: await registered(site) });
    await page.route('**/account', (route) => route.abort());
    await Promise.all([page.waitForEvent('requestfailed'), page.goto('/app/settings')]);
    await see(page, ADA.email);
});

test('the theme is kept in the profile, and follows it to another device', async (t) => {
    const site = await startSite(t);
    const ada = await registered(site);
    await pick(await openApp(t, site, { as: ada, path: '/app/settings' }), 'Dark');
    await eventually(async () => assert.equal((await ada.get('/account')).body.theme, 'dark'));

    const tablet = await openApp(t, site);
    await enter(tablet, 'Sign in', ADA);
    await eventually(async () => assert.ok(await control(tablet, 'radio', 'Dark').isChecked()));
});

test('a player downloads their data, and a new password ends their other sessions', async (t) => {
    const site = await startSite(t);
    const elsewhere = await registered(site);
    const page = await openApp(t, site);
    await enter(page, 'Sign in', ADA);
    const { text } = await downloaded(page, 'Download my data');
    assert.equal(JSON.parse(text).profile.email, ADA.email);

    await tap(page, 'Change password');
    await fill(page, 'Current password', ADA.password);
    await fill(page, 'New password', 'battery staple');
    await page.keyboard.press('Enter');
    await see(page, 'Your password is changed.');
    await see(page, 'Sign out');
    assert.equal((await elsewhere.get('/account')).status, 401);
    const login = await site.guest.post('/auth/login', { ...ADA, password: 'battery staple' });
    assert.equal(login.status, 200);
});

test('Delete account asks first, and leaves no draft of a plan on the device', async (t) => {
    const site = await startSite(t);
    const ada = await registered(site);
    const page = await openApp(t, site, { as: ada, path: '/app/tools/potions' });
    await fill(page, 'Time remaining', '77h');
    await page.goto('/app/settings');

    page.once('dialog', (dialog) => dialog.dismiss());
    await tap(page, 'Delete account');
    assert.equal((await ada.get('/account')).status, 200);

    page.once('dialog', (dialog) => dialog.accept());
    await tap(page, 'Delete account');
    await seeNo(page, ADA.email);
    assert.equal((await site.guest.post('/auth/login', ADA)).status, 401);
    assert.doesNotMatch(await page.evaluate(() => JSON.stringify(localStorage)), /77h/);
});
