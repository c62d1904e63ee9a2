import { HOUR_MS } from '../../core/time.js';
import { seedDemoHistory } from '../../server/demo/history.js';
import {
    GAME_PATHS,
    inventClan,
    inventLeague,
    inventMembers,
    startMockGame,
} from '../../server/testing/mockGame.js';
import { startSite } from '../support/browser.js';
import { control, fill, openTab, pick, see, tap } from '../support/page.js';

const CLAN = { tag: '#2PP0LY', name: 'Night Lanterns' };
const PRIVATE_TAG = '#2PP9';

async function startWorld(t) {
    const game = await startMockGame(t, { maxAge: 0 });
    const players = inventMembers(CLAN, 6);
    const clan = inventClan({ ...CLAN, players });
    game.addPlayer(players[0]);
    game.addClan(clan);
    game.addLeague(inventLeague({ clan, clanCount: 4, battleRound: 2 }));
    game.addPlayer({ ...players[1], tag: PRIVATE_TAG });
    game.addClan(inventClan({ tag: PRIVATE_TAG, name: 'Quiet Company', size: 3 }));
    game.fail('privateLog', GAME_PATHS.currentWar(PRIVATE_TAG));

    const site = await startSite(t, { env: game.env });
    await seedDemoHistory(site.app, site.curator, { playerTag: players[0].tag, clanTag: CLAN.tag });
    return { game, site, player: players[0] };
}

/** A new account, whose look-ups find nothing, fail, cannot be sent and hang. */
async function tourTroubles({ open, stop }, { game, site }) {
    const page = await open(site, { path: '/app/stats', as: await site.signUp() });
    await see(page, 'Nothing followed yet');
    await stop(page, 'no-follows');

    await page.goto('/app/players/2PP9');
    await see(page, 'History starts building today.');
    await stop(page, 'no-history');
    await page.goto('/app/players/2PP8');
    await see(page, 'Player not found');
    await stop(page, 'not-found');

    game.fail('maintenance');
    await tap(page, 'Refresh');
    await see(page, 'This could not be loaded');
    await stop(page, 'failed');
    game.recover();

    await page.context().setOffline(true);
    await tap(page, 'Try again');
    await see(page, "You're offline.");
    await stop(page, 'offline');

    await page.context().setOffline(false);
    await page.route(`${site.address}/clans/*`, () => {});
    await page.goto('/app/clans/2PP8');
    await control(page, 'progressbar', 'Loading').waitFor();
    await stop(page, 'loading');
}

export default async function statsTour({ t, open, stop }) {
    const { game, site, player } = await startWorld(t);

    const guest = await open(site, { path: '/app/stats' });
    await fill(guest, 'Player or clan tag', '#abc!');
    await tap(guest, 'Search');
    await see(guest, "That tag isn't valid");
    await stop(guest, 'guest');
    await fill(guest, 'Player or clan tag', PRIVATE_TAG);
    await tap(guest, 'Search');
    await see(guest, 'Quiet Company');
    await stop(guest, 'both');
    await tap(guest, /Quiet Company/, 'link');
    await see(guest, 'war log is private');
    await stop(guest, 'private-clan');
    await guest.goto('/app/stats');
    await see(guest, 'Recent');
    await stop(guest, 'recent');
    await guest.goto('/app/reminders');
    await see(guest, 'No reminders');
    await stop(guest, 'no-reminders');

    const page = await open(site, { path: '/app/stats', as: site.curator });
    await see(page, '2 of 20');
    await stop(page, 'followed');

    await tap(page, /Night Lanterns/, 'link');
    await see(page, 'League round 2');
    await tap(page, 'Every remaining round', 'switch');
    await see(page, '1 h before the end');
    await stop(page, 'clan');

    game.fail('throttled');
    await tap(page, new RegExp(`^${player.name}`), 'link');
    await see(page, 'This is the last snapshot');
    await pick(page, '30 days');
    await page.locator('canvas').last().waitFor();
    await stop(page, 'player');
    game.recover();

    await page.goto('/app/reminders');
    await tap(page, 'Add shield reminder');
    await fill(page, 'Hours', '2');
    await stop(page, 'shield');
    await tap(page, 'Save');
    await see(page, 'Reminder set for');
    await stop(page, 'reminders');

    await page.clock.install({ time: Date.now() + 1.5 * HOUR_MS });
    await page.goto('/');
    await openTab(page, 'Settings');
    await see(page, 'Ends in');
    await stop(page, 'alert');
    await tap(page, 'Dismiss');
    await tap(page, 'Change password');
    await see(page, 'Current password');
    await stop(page, 'password');

    await tourTroubles({ open, stop }, { game, site });
}
