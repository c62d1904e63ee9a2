import { chooseCurrentWar } from '../../core/war/league.js';
import { readWar } from '../../core/war/readWar.js';
import { isWarOn } from '../../core/war/rules.js';
import { readLeague } from '../game/league.js';
import { settled } from './outcomes.js';

/**
 * `{war, isSearching}`, with the war that `chooseCurrentWar` gives. During a league the game reports
 * no ordinary war, an old one or a private log, so none of those is believed before the league is
 * read. A caller that reads the league anyway passes that as `leagueRead`, which may be a promise.
 */
export async function readCurrentWar({ game, now }, tag, options, leagueRead) {
    const { value, error } = await settled(game.currentWar(tag, options));
    if (error && error.code !== 'warLogPrivate') throw error;
    const ordinary = readWar(value, tag);

    const { league, isSearching = false } = isWarOn(ordinary, now())
        ? {}
        : await (leagueRead ??
              readLeague(game, tag, { ...options, ownOnly: true, recentOnly: true }));
    const war = chooseCurrentWar({ ordinary, league }, tag, now());
    if (error && !isWarOn(war, now()) && !isSearching) throw error;
    return { war, isSearching };
}
