import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, isoAfter } from '../core/time.js';
import { GAME_PATHS, inventClan, inventPlayer } from '../server/testing/mockGame.js';
import { CLAN_TAG } from '../server/testing/statsWorld.js';
import { sharedBrowser, startSite } from './support/browser.js';
import { control, downloaded, eventually, pick, see, seeNo, tap } from './support/page.js';
import { searchFor, startStatsSite } from './support/stats.js';

const openApp = await sharedBrowser();
const STATS = { path: '/app/stats' };
const CLAN = { path: `/app/clans/${CLAN_TAG.slice(1)}` };

test('a tag that is both offers both, and a player can be followed and unfollowed', async (t) => {
    const site = await startStatsSite(t);
    const leagueTier = { id: 105000099, name: 'Mythic League' };
    site.game.addPlayer(
        inventPlayer({ tag: CLAN_TAG, name: 'Twin', townHallLevel: 25, leagueTier }),
    );
    const page = await openApp(t, site, { ...STATS, as: site.user });

    await searchFor(page, '999');
    await see(page, 'Player not found.');
    await searchFor(page, ' 2ppoly ');
    await see(page, 'Night Lanterns');
    await tap(page, /Twin/, 'link');
    await see(page, 'Town Hall 25');
    await see(page, 'Mythic League');

    await tap(page, 'Follow');
    await see(page, 'Unfollow');
    await see(page, 'History starts building today.');
    await page.goBack();
    await see(page, '1 of 20');
    await page.goForward();
    await tap(page, 'Unfollow');
    await page.goBack();
    await see(page, 'Nothing followed yet');
});

test('the member table sorts by each figure, both ways', async (t) => {
    const site = await startStatsSite(t);
    const players = [
        ['Ada', 5, 900],
        ['Bo', 70, 100],
        ['Cy', 20, 950],
    ].map(([name, donations, trophies], index) => ({
        ...site.players[index],
        name,
        donations,
        trophies,
    }));
    site.game.addClan(inventClan({ tag: CLAN_TAG, players }));
    const page = await openApp(t, site, CLAN);
    const expectOrder = (names) =>
        eventually(async () => {
            const rows = await page.getByTestId('member').allInnerTexts();
            assert.deepEqual(
                rows.map((row) => row.split('\n')[0]),
                names,
            );
        });

    await expectOrder(['Bo', 'Cy', 'Ada']);
    await pick(page, 'Trophies');
    await expectOrder(['Cy', 'Ada', 'Bo']);
    await tap(page, 'Highest first');
    await expectOrder(['Bo', 'Ada', 'Cy']);
    await control(page, 'img', 'Clan Games: Unknown').waitFor();
    await see(page, 'Follow this clan before the games begin');
});

test('a failing game shows the last snapshot with its age, and so does being offline', async (t) => {
    const site = await startStatsSite(t, { at: isoAfter(Date.now(), -5 * HOUR_MS) });
    await site.user.post('/follows', { tag: CLAN_TAG, kind: 'clan' });
    site.game.fail('htmlPage');
    const page = await openApp(t, site, CLAN);
    await see(page, /cannot be reached.*last snapshot, taken 5 hours ago/);

    await page.context().setOffline(true);
    await tap(page, 'Refresh');
    await see(page, /You're offline.*taken 5 hours ago/);
});

test('with no key, a search says so', async (t) => {
    const page = await openApp(t, await startSite(t), STATS);
    await searchFor(page, '#2PP');
    await see(page, "This server has no key for the game's data");
});

test('"Remind me" on a private war log explains itself', async (t) => {
    const site = await startStatsSite(t);
    site.game.fail('privateLog', GAME_PATHS.currentWar(CLAN_TAG));
    const page = await openApp(t, site, CLAN);
    await see(page, /war log is private.*no reminder can be set/);
    assert.ok(await control(page, 'switch', 'Remind me').isDisabled());
});

test("a guest's war reminder survives a restart, and is cancelled when the war changes", async (t) => {
    const site = await startStatsSite(t);
    site.setWar(3);
    const page = await openApp(t, site, CLAN);
    await tap(page, 'Remind me', 'switch');
    await see(page, 'Reminder set for');
    await page.goto('/app/reminders');
    await see(page, 'Scheduled');
    await see(page, 'Notifications off');

    const { name, text } = await downloaded(page, 'Add to calendar');
    assert.equal(name, 'clash-reminders.ics');
    assert.match(text, /^SUMMARY:War against Stone Ravens: 1 h left\r$/m);
    assert.match(text, /^BEGIN:VALARM\r\n[^]*^TRIGGER:-PT1M\r$/m);
    const [, start] = /^DTSTART:(\d{8}T\d{4})\d\dZ/m.exec(text);
    const fireAt = await page.evaluate(
        () => JSON.parse(localStorage['companion.reminders']).state.reminders[0].fireAt,
    );
    assert.equal(start, fireAt.replace(/[-:]/g, '').slice(0, 13));

    site.setWar(40, 'preparation');
    await page.reload();
    await see(page, 'This war has ended or changed');
    await tap(page, 'Dismiss');
    await see(page, /^Cancelled$/);
});

test('a reminder syncs to another device, and fires on only one', async (t) => {
    const site = await startStatsSite(t);
    await site.user.post('/reminders', { type: 'shield', fireAt: isoAfter(Date.now(), HOUR_MS) });
    const open = () => openApp(t, site, { path: '/app/reminders', as: site.user });
    const [first, second] = [await open(), await open()];
    for (const page of [first, second]) await see(page, 'Scheduled');

    for (const page of [first, second]) {
        await page.clock.install({ time: Date.now() + 1.5 * HOUR_MS });
        await page.reload();
        await see(page, /^Sent$/);
    }
    await see(first, /^Ends in/);
    await seeNo(second, /^Ends in/);

    await tap(first, 'Dismiss');
    await first.reload();
    await see(first, /^Sent$/);
    await seeNo(first, /^Ends in/);
});
