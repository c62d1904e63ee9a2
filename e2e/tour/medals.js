import { DAY_MS } from '../../core/time.js';
import { startDemoGame } from '../../server/demo/game.js';
import {
    GAME_PATHS,
    inventClan,
    inventLeague,
    startMockGame,
} from '../../server/testing/mockGame.js';
import { startSite } from '../support/browser.js';
import { fill, pick, see, tap } from '../support/page.js';

const path = '/app/tools/medals';

async function lookUp(page, tag) {
    await tap(page, 'By clan tag', 'tab');
    await fill(page, 'Clan tag', tag);
    await tap(page, 'Look up');
}

async function byHand({ t, open, stop }) {
    const page = await open(await startSite(t), { path });
    await pick(page, 'Position 3');
    await fill(page, 'Stars', '6');
    await tap(page, 'Bonus', 'switch');
    await fill(page, 'Medals held', '400');
    await fill(page, 'Goal', '1500');
    await stop(page, 'mine');

    await tap(page, 'My clan', 'tab');
    await stop(page, 'clan-empty');
    await tap(page, 'Add members');
    await fill(page, 'Members and their stars', 'Ada 21\nWWWWWWW WWWWWWW 14\nЖеня 7\nBo 0');
    await stop(page, 'add');
    await tap(page, 'Add 4 members');
    await stop(page, 'clan');
    await tap(page, /^Ada/);
    await stop(page, 'member');
    await tap(page, 'Done');

    await tap(page, 'By clan tag', 'tab');
    await stop(page, 'tag-empty');
    await lookUp(page, '#2PP');
    await see(page, 'no key');
    await stop(page, 'no-key');
}

async function midLeague({ t, open, stop }) {
    const { settings, clanTag, close } = await startDemoGame();
    t.after(close);
    const env = { GAME_API_URL: settings.gameApiUrl, GAME_API_KEY: settings.gameApiKey };
    const site = await startSite(t, { env });
    await site.curator.post('/follows', { tag: clanTag, kind: 'clan' });
    const page = await open(site, { path, as: site.curator });
    await tap(page, 'By clan tag', 'tab');
    await see(page, 'Followed');
    await stop(page, 'followed');
    await tap(page, /^Night Lanterns/);
    await see(page, 'If the league ended now');
    await stop(page, 'live');
    await tap(page, 'Hand out bonuses');
    await stop(page, 'live-roster');

    await page.context().setOffline(true);
    await tap(page, 'By clan tag', 'tab');
    await tap(page, 'Read again');
    await see(page, 'This is a saved copy.');
    await stop(page, 'offline');
}

async function betweenSeasons({ t, open, stop }) {
    const game = await startMockGame(t);
    const clan = inventClan({ warLeague: { id: 48000000 } });
    game.addClan(clan);
    game.addLeague(inventLeague({ clan, clanCount: 4, battleRound: 2 }));
    const site = await startSite(t, { env: game.env });
    await site.guest.get(`/clans/${encodeURIComponent(clan.tag)}/league`);
    game.remove(GAME_PATHS.leagueGroup(clan.tag));
    site.skip(9 * DAY_MS);

    const page = await open(site, { path });
    await lookUp(page, clan.tag);
    await see(page, 'Last season read');
    await stop(page, 'between');
}

export default async function medalsTour(tour) {
    for (const walk of [byHand, midLeague, betweenSeasons]) await walk(tour);
}
