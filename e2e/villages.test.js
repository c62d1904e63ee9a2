import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sharedBrowser } from './support/browser.js';
import { control, eventually, openTab, seeNo, tap } from './support/page.js';
import { startStatsSite } from './support/stats.js';

const openApp = await sharedBrowser();

test('"This is me" makes a village that another device switches to, and it leaves at sign-out', async (t) => {
    const site = await startStatsSite(t);
    const { user, players } = site;
    const [{ tag, name, townHallLevel }] = players;
    await user.put('/villages', { id: 'mini', name: 'Mini', hall: 5 });

    const path = `/app/players/${tag.slice(1)}`;
    await tap(await openApp(t, site, { as: user, path }), 'This is me');
    await eventually(async () => assert.equal((await user.get('/villages')).body.items.length, 2));

    const page = await openApp(t, site, { as: user });
    const showsHall = (hall) =>
        eventually(async () => {
            assert.ok(
                await control(page, 'radio', new RegExp(`^Town Hall ${hall}\\b`)).isChecked(),
            );
        });
    await showsHall(townHallLevel);
    await tap(page, new RegExp(`${name}, Switch village`));
    await tap(page, /^Mini/);
    await showsHall(5);
    await openTab(page, 'Armies');
    await showsHall(5);

    await openTab(page, 'Settings');
    await tap(page, 'Sign out');
    await openTab(page, 'Layouts');
    await seeNo(page, 'Mini');
    const stored = await page.evaluate(() => JSON.stringify(localStorage));
    assert.doesNotMatch(stored, new RegExp(`Mini|"mini|${tag.slice(1)}`));
});
