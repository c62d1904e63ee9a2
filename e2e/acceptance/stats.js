import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS, MINUTE_MS, isoAfter } from '../../core/time.js';
import { inventTag } from '../../server/testing/mockGame.js';
import { CLAN_TAG } from '../../server/testing/statsWorld.js';
import { control, eventually, pick, see, tap } from '../support/page.js';
import { recordNotifications, searchFor, startStatsSite } from '../support/stats.js';

/** Runs in the page: the height of each dot on the chart, from the left. A dot is thicker than the line. */
function dotHeights(canvas) {
    const { width, height, data } = canvas
        .getContext('2d')
        .getImageData(0, 0, canvas.width, canvas.height);
    const isInk = (x, y) =>
        data[4 * (y * width + x) + 3] === 255 && data[4 * (y * width + x) + 1] < 100;
    const dots = [];
    let lastX = -Infinity;
    for (let x = 0; x < width; x += 1) {
        const inked = Array.from({ length: height }, (_, y) => y).filter((y) => isInk(x, y));
        if (inked.length < 6) continue;
        if (x > lastX + 5) dots.push(height - inked[3]);
        lastX = x;
    }
    return dots;
}

export default function statsChecks(openApp) {
    test('check 4: "#abc!" is not a valid tag, and no request is made', async (t) => {
        const site = await startStatsSite(t);
        const page = await openApp(t, site, { path: '/app/stats' });
        const asked = [];
        page.on('request', (request) => asked.push(request.url()));

        await searchFor(page, '#abc!');
        await see(page, "That tag isn't valid");
        assert.deepEqual(
            asked.filter((url) => /players|clans|abc!/i.test(url)),
            [],
        );
        assert.deepEqual(site.game.requests, []);
    });

    test('check 5: a 21st follow is refused with a limit message', async (t) => {
        const site = await startStatsSite(t);
        const { game, user, players } = site;
        for (let index = 0; index < 20; index += 1) {
            game.addPlayer({ ...players[1], tag: inventTag(index) });
            await user.post('/follows', { tag: inventTag(index), kind: 'player' });
        }
        const page = await openApp(t, site, { path: '/app/stats', as: user });
        await see(page, '20 of 20');

        await searchFor(page, players[0].tag);
        await tap(page, 'Follow');
        await see(page, 'You can follow up to 20 tags, or 50 with the ad-free plan.');
        assert.equal((await user.get('/follows')).body.items.length, 20);
    });

    test('check 6: three daily snapshots are three points, in the order taken', async (t) => {
        const site = await startStatsSite(t, { at: isoAfter(Date.now(), -2 * DAY_MS) });
        const [player] = site.players;
        site.game.addPlayer({ ...player, trophies: 500 });
        await site.user.post('/follows', { tag: player.tag, kind: 'player' });
        for (const trophies of [560, 800]) {
            site.game.addPlayer({ ...player, trophies });
            site.skip(DAY_MS);
            await site.runJob('snapshots');
        }

        const page = await openApp(t, site, { path: '/app/stats', as: site.user });
        await tap(page, new RegExp(player.name), 'link');
        await pick(page, '7 days');
        await eventually(async () => {
            const dots = await page.locator('canvas').evaluate(dotHeights);
            assert.equal(dots.length, 3);
            assert.ok(dots[0] < dots[1] && dots[1] - dots[0] < dots[2] - dots[1]);
        });

        await tap(page, 'Show values');
        await control(page, 'list').waitFor();
        const rows = await page.getByRole('listitem').allInnerTexts();
        assert.deepEqual(
            rows.map((row) => row.split('\n').at(-1)),
            ['500', '560', '800'],
        );
    });

    test('check 9: "Remind me" on a war ending in 3 h fires in 2 h', async (t) => {
        const site = await startStatsSite(t, { at: new Date().toISOString() });
        site.setWar(3);
        const stored = async () => (await site.user.get('/reminders')).body.items;
        const page = await openApp(t, site, {
            path: 'about:blank',
            as: site.user,
            permissions: ['notifications'],
        });
        await page.addInitScript(recordNotifications);
        await page.clock.install({ time: site.now() });
        await page.goto('/app/stats');

        await searchFor(page, CLAN_TAG);
        await pick(page, '1 h');
        await tap(page, 'Remind me', 'switch');
        await see(page, '1 h before the end');
        const [{ fireAt, state }] = await stored();
        assert.deepEqual([fireAt, state], [isoAfter(site.now(), 2 * HOUR_MS), 'scheduled']);

        await page.clock.fastForward(2 * HOUR_MS - 10 * MINUTE_MS);
        assert.deepEqual(await page.evaluate(() => window.notified), []);
        site.skip(2 * HOUR_MS);
        await page.clock.fastForward(10 * MINUTE_MS);
        await see(page, /^Ends in/);
        await eventually(async () => {
            assert.deepEqual(await page.evaluate(() => window.notified), [
                'War against Stone Ravens',
            ]);
        });
        assert.equal((await stored())[0].state, 'sent');
    });
}
