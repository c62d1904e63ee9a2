import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS } from '../core/time.js';
import { inventClan, inventLeague, startMockGame } from '../server/testing/mockGame.js';
import { sharedBrowser, startSite } from './support/browser.js';
import { clipboardText, eventually, field, fill, pick, see, seeNo, tap } from './support/page.js';

const openApp = await sharedBrowser();
const path = '/app/tools/medals';
const clan = inventClan({ tag: '#2PP0' });
const { name: firstMember } = clan.memberList[0];

async function openOnClan(t) {
    const game = await startMockGame(t);
    const starsOf = ({ clan: team }) => (team.tag === clan.tag ? 3 : 1);
    const play = (battleRound) =>
        game.addLeague(inventLeague({ clan, clanCount: 4, battleRound, starsOf }));
    game.addClan(clan);
    play(2);

    const site = await startSite(t, { env: game.env });
    const page = await openApp(t, site, { path });
    await tap(page, 'By clan tag', 'tab');
    await fill(page, 'Clan tag', ' 2ppo ');
    await tap(page, 'Look up');
    await see(page, 'Round 2 of 3');
    return { page, site, play };
}

test("a clan tag fills in both calculators, and a member's own stars", async (t) => {
    const { page } = await openOnClan(t);
    await see(page, '274 medals');
    await tap(page, /^Show medals for/);
    await tap(page, new RegExp(`^${firstMember}`));
    await see(page, '219 medals');

    await tap(page, 'My medals', 'tab');
    await see(page, '274 × 80% for 6 stars = 219');

    await tap(page, 'My clan', 'tab');
    await see(page, 'Bonuses given: 3 of 3');
    await tap(page, 'Copy bonuses only');
    await see(page, 'Copied.');
    assert.match(await clipboardText(page), new RegExp(`^Bonuses of 75 medals: ${firstMember}, `));
});

test('a followed clan is read in one tap, and Hand out bonuses leads to the roster', async (t) => {
    const game = await startMockGame(t);
    game.addClan(clan);
    const site = await startSite(t, { env: game.env });
    const leader = await site.signUp();
    await leader.post('/follows', { tag: clan.tag, kind: 'clan' });

    const page = await openApp(t, site, {
        path,
        as: leader,
        viewport: { width: 320, height: 568 },
    });
    await tap(page, 'By clan tag', 'tab');
    await tap(page, new RegExp(`^${clan.name}`));
    await tap(page, 'Hand out bonuses');
    await eventually(async () => {
        const { y } = await field(page, `Bonus for ${firstMember}`).boundingBox();
        assert.ok(y > 100 && y < 500, `the first member is at ${y}`);
    });
});

test('it reopens on the last clan with newer results, and offline with the last ones', async (t) => {
    const { page, site, play } = await openOnClan(t);
    play(4);
    site.skip(HOUR_MS);
    await page.reload();
    await see(page, 'Final result');

    await page.route('**/clans/**', (route) => route.abort());
    await page.reload();
    await see(page, "You're offline. This is a saved copy.");
    await tap(page, 'Hand out bonuses');
    await see(page, '5 bonuses');
});

test('what was filled in can be edited, and the edit outlasts a newer reading', async (t) => {
    const { page, site, play } = await openOnClan(t);
    await tap(page, 'Hand out bonuses');
    await tap(page, new RegExp(`^${firstMember}`));
    await fill(page, 'Stars', '2');
    await tap(page, 'Done');
    await see(page, '6 stars short');
    await tap(page, 'By clan tag', 'tab');

    play(4);
    site.skip(HOUR_MS);
    await page.reload();
    await see(page, 'Final result');
    await tap(page, 'My clan', 'tab');
    await see(page, '6 stars short');
});

test('a faulty roster names its line, and its text survives closing the sheet', async (t) => {
    const page = await openApp(t, await startSite(t), { path });
    await tap(page, 'My clan', 'tab');
    await tap(page, 'Add members');
    await fill(page, 'Members and their stars', 'Ada 12\nBo 70');
    await see(page, 'Line 2: stars must be a whole number from 0 to 21.');

    await tap(page, 'Close');
    await tap(page, 'Add members');
    assert.equal(await field(page, 'Members and their stars').inputValue(), 'Ada 12\nBo 70');
});

test('a saved plan reopens with its inputs, and a league offers only its own war sizes', async (t) => {
    const site = await startSite(t);
    const player = await site.signUp();
    const page = await openApp(t, site, { path, as: player });
    await tap(page, /^League:/);
    await tap(page, /^Legend League/);
    await pick(page, 'Position 2');
    await tap(page, 'Save Plan');
    await eventually(async () => {
        const [plan] = (await player.get('/plans')).body.items;
        assert.deepEqual(plan.result, { medals: 505 });
    });
    await pick(page, 'Position 8');

    await page.goto('/app/plans');
    await tap(page, /^Legend League, position 2/);
    await see(page, '505 × 100% for 8 stars = 505');
    await tap(page, 'My clan', 'tab');
    await see(page, '15 v 15');
    await seeNo(page, '30 v 30');

    // A look at another tab is no edit, and an edit is guarded on every tab.
    const questions = [];
    page.on('dialog', (dialog) => {
        questions.push(dialog.message());
        dialog.accept();
    });
    await tap(page, /back$/i, 'link');
    await tap(page, /^Legend League, position 2/);
    await pick(page, 'Position 3');
    await tap(page, 'By clan tag', 'tab');
    await tap(page, /back$/i, 'link');
    await see(page, 'League Medals · ');
    assert.deepEqual(questions, ['Discard your changes?']);
});
