import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS } from '../core/time.js';
import { inventClan, inventLeague, startMockGame } from '../server/testing/mockGame.js';
import { sharedBrowser, startSite } from './support/browser.js';
import { clipboardText, eventually, field, fill, pick, see, seeNo, tap } from './support/page.js';

const openApp = await sharedBrowser();
const path = '/app/tools/medals';
const clan = inventClan({ tag: '#2PP0', size: 16 });
const { name: firstMember } = clan.memberList[0];

test("a leader's week: from the clan's page, on two devices, with newer results and offline", async (t) => {
    const game = await startMockGame(t);
    const starsOf = ({ clan: team, index, state }) => {
        if (team.tag !== clan.tag) return 1;
        return index === 0 && state === 'inWar' ? null : 3;
    };
    const play = (battleRound) =>
        game.addLeague(inventLeague({ clan, clanCount: 4, battleRound, starsOf }));
    game.addClan(clan);
    play(2);
    const site = await startSite(t, { env: game.env });
    const leader = await site.signUp();

    const page = await openApp(t, site, { path: '/app/clans/2PP0', as: leader });
    await see(page, 'Still to attack: 1');
    await tap(page, 'Open league week');
    await see(page, 'Round 2 of 3');
    await tap(page, 'Copy a nudge');
    await see(page, 'Copied.');
    assert.match(await clipboardText(page), new RegExp(`^War ends in .* ${firstMember}\\.$`));

    await pick(page, 'Tomorrow');
    await see(page, `Put in: ${clan.memberList[15].name}`);
    await pick(page, 'Bonuses');
    await pick(page, 'Most donations');
    await eventually(async () => {
        assert.equal((await leader.get('/league-sheets')).body.items[0].rule, 'donations');
    });

    play(4);
    site.skip(HOUR_MS);
    const other = await openApp(t, site, { path, as: leader });
    await tap(other, 'By clan tag', 'tab');
    await fill(other, 'Clan tag', ' 2ppo ');
    await tap(other, 'Look up');
    await see(other, 'Complete');
    await pick(other, 'Bonuses');
    await see(other, 'By troops donated');

    await other.route('**/clans/**', (route) => route.abort());
    await other.reload();
    await see(other, "You're offline. This is a saved copy.");
    await pick(other, 'Bonuses');
    await see(other, '5 bonuses');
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
    await see(page, '505 medals');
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
