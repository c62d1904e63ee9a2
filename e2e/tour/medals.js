import { startDemoGame } from '../../server/demo/game.js';
import { seedDemoHistory } from '../../server/demo/history.js';
import { startSite } from '../support/browser.js';
import { fill, pick, see, tap } from '../support/page.js';

const path = '/app/tools/medals';

async function byHand({ t, open, stop }) {
    const page = await open(await startSite(t), { path });
    await pick(page, 'Position 3');
    await fill(page, 'Stars', '6');
    await tap(page, 'Bonus', 'switch');
    await fill(page, 'Medals held', '400');
    await fill(page, 'Goal', '1500');
    await stop(page, 'mine');

    await tap(page, 'My clan', 'tab');
    await tap(page, 'Add members');
    await fill(page, 'Members and their stars', 'Ada 21\nWWWWWWW WWWWWWW 14\nЖеня 7\nBo 0');
    await stop(page, 'add');
    await tap(page, 'Add 4 members');
    await stop(page, 'clan');
    await tap(page, /^Ada/);
    await stop(page, 'member');
    await tap(page, 'Done');

    await pick(page, 'Line-ups');
    await fill(page, 'Rounds left', '7');
    await tap(page, /^Ada, round 2/, 'checkbox');
    await stop(page, 'typed-line-ups');

    await tap(page, 'By clan tag', 'tab');
    await stop(page, 'tag-empty');
}

async function leagueWeek({ t, open, stop }) {
    const game = await startDemoGame();
    t.after(game.close);
    const { gameApiUrl, gameApiKey } = game.settings;
    const site = await startSite(t, {
        env: { GAME_API_URL: gameApiUrl, GAME_API_KEY: gameApiKey },
    });
    await seedDemoHistory(site.app, site.curator, game);
    const page = await open(site, {
        path: `${path}?clan=${game.clanTag.slice(1)}`,
        as: site.curator,
    });

    await see(page, 'What this war needs');
    await stop(page, 'today');
    await pick(page, 'Tomorrow');
    await tap(page, /always plays$/, 'checkbox');
    await stop(page, 'tomorrow');
    await pick(page, 'Standings');
    await stop(page, 'standings');
    await pick(page, 'Bonuses');
    await stop(page, 'bonuses');
    await tap(page, 'Announce bonuses');
    await stop(page, 'message');
    await tap(page, 'Close');

    await tap(page, 'Look up another clan');
    await tap(page, /^Five Foxes/);
    await pick(page, 'Bonuses');
    await see(page, 'Which league did it play in?');
    await stop(page, 'promoted');
}

export default async function medalsTour(tour) {
    for (const walk of [byHand, leagueWeek]) await walk(tour);
}
