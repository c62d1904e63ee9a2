import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGUAGE_NAMES } from '../core/accounts/preferences.js';
import { sharedBrowser, startSite } from './support/browser.js';
import { fitFaults, switchLanguage } from './support/inspect.js';
import { eventually, fill, see, tap } from './support/page.js';

const openApp = await sharedBrowser();
const ADA = { email: 'ada@example.com', password: 'correct horse' };

async function choose(page, language) {
    await tap(page, /^Language/);
    await tap(page, language);
}

test("the app starts in the device's language, or else in English", async (t) => {
    const site = await startSite(t);
    await see(await openApp(t, site, { locale: 'de-AT' }), 'Noch keine Layouts');
    await see(await openApp(t, site, { locale: 'ja-JP' }), 'No layouts yet for this level.');
});

test('a language takes hold without a restart, and follows the account', async (t) => {
    const site = await startSite(t);
    const { token } = (await site.guest.post('/auth/register', ADA)).body;
    const ada = { ...site.withToken(token), token };
    const phone = await openApp(t, site, { as: ada, path: '/app/settings' });
    await phone.evaluate(() => (window.isSamePage = true));
    await choose(phone, 'Türkçe');
    await see(phone, 'Çıkış yap');
    assert.equal(await phone.evaluate(() => window.isSamePage), true);
    await eventually(async () => assert.equal((await ada.get('/account')).body.language, 'tr'));

    const tablet = await openApp(t, site, { path: '/app/settings' });
    await tap(tablet, 'Sign in');
    await fill(tablet, 'Email', ADA.email);
    await fill(tablet, 'Password', ADA.password);
    await tap(tablet, 'Sign in');
    await see(tablet, 'Çıkış yap');
});

test("the server's refusal is worded in the player's language", async (t) => {
    const page = await openApp(t, await startSite(t), { path: '/app/settings', locale: 'de-DE' });
    await tap(page, 'Anmelden');
    await fill(page, 'E-Mail', ADA.email);
    await fill(page, 'Passwort', ADA.password);
    await tap(page, 'Anmelden');
    await see(page, 'E-Mail oder Passwort ist falsch.');
});

test('a language that downloads slowly does not overrule a later choice', async (t) => {
    const page = await openApp(t, await startSite(t), { path: '/app/settings' });
    await see(page, 'Theme');
    // A language's download is named after its index.js.
    const held = new Promise((hold) => page.route('**/index-*.js', hold, { times: 1 }));
    await choose(page, 'Deutsch');
    const german = await held;
    await choose(page, 'Italiano');
    await see(page, 'Lingua');

    await german.continue();
    await (await german.request().response()).finished();
    await page.waitForTimeout(300);
    assert.equal(await page.evaluate(() => document.documentElement.lang), 'it');
});

test('every tab fits 320 points in every language', async (t) => {
    const site = await startSite(t, { starters: true });
    const page = await openApp(t, site, { viewport: { width: 320, height: 1400 } });
    await see(page, 'Copy');
    const faults = [];
    for (const language of Object.keys(LANGUAGE_NAMES)) {
        await switchLanguage(page, language);
        for (const tab of await page.locator('a[role=tab]').all()) {
            await tab.click();
            await page.waitForLoadState('networkidle');
            faults.push(...(await fitFaults(page)).map((fault) => `${language} ${fault}`));
        }
    }
    assert.deepEqual([...new Set(faults)], []);
});
