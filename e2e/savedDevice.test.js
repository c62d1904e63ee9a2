// The app on a device that a released version left, against the database that its server left.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SAVED_AT, installSavedDatabase } from '../server/testing/savedDatabase.js';
import saved from '../src/testing/saved/device-1.json' with { type: 'json' };
import { sharedBrowser, startSite } from './support/browser.js';
import { eventually, see, tap } from './support/page.js';

const openApp = await sharedBrowser();

// Each plan with something of its inputs that its calculator shows.
const PLANS = {
    'Next hall': /Town Hall 9/,
    'Main village': /Town Hall 10/,
    'Heroes first': /1 h 30 min/,
    'March bonuses': /Frostlynx/,
    'Ore for the king': /83,320/,
    'Eagle with potions': 'Finish time: 1 Mar 2027, 14:00',
};

async function openSavedDevice(t) {
    const site = await startSite(t, { env: await installSavedDatabase(t), at: SAVED_AT });
    // An address of the site's at which the app does not start.
    const page = await openApp(t, site, { path: '/health' });
    await page.clock.setFixedTime(SAVED_AT);
    await page.evaluate((records) => {
        for (const key in records) localStorage.setItem(key, JSON.stringify(records[key]));
    }, saved);
    return { page, ada: site.withToken(saved['companion.session'].state.token) };
}

test('a device of version 1 shows all that it holds, with no server', async (t) => {
    const { page } = await openSavedDevice(t);
    await page.route('**', (route) =>
        route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
    );

    for (const [path, ...texts] of [
        ['settings', 'ada@example.com'],
        ['favourites', 'Крепость «Ω»', 'Ring road', 'Old moat', 'No longer available'],
        ['favourites?itemType=army', 'Barch Raid'],
        ['armies/mine', 'My barch'],
        ['reminders', /Night Lanterns/, /Shield/],
        ['tools/upgrades', /Town Hall 9/],
        ['tools/medals', /Legend League/],
        ['tools/equipment', /83,320/],
        ['tools/potions', /^0 h remaining/],
    ]) {
        await page.goto(`/app/${path}`);
        for (const text of texts) await see(page, text);
    }

    for (const [name, input] of Object.entries(PLANS)) {
        await page.goto('/app/plans');
        await tap(page, new RegExp(`^${name}`));
        await see(page, `Saved as “${name}”.`);
        await see(page, input);
    }
});

test('it is still signed in, and sends up what it had not sent', async (t) => {
    const { page, ada } = await openSavedDevice(t);
    await page.goto('/');

    const list = async (url) => (await ada.get(url)).body.items;
    await eventually(async () => {
        const [{ item }] = await list('/favourites');
        assert.deepEqual([item.title, item.copyCount], ['Крепость «Ω»', 1]);
        assert.equal((await list('/plans')).length, Object.keys(PLANS).length);
        assert.equal((await list('/own-armies'))[0].name, 'My barch');
        assert.equal((await list('/reminders')).length, 3);
    });
});
