import { isWarOn } from '../../core/reminders/reminderRules.js';
import { readLeague } from '../game/league.js';
import { readWar } from '../game/wars.js';
import { settled } from './outcomes.js';

export const readOwnLeague = (game, tag, options) =>
    readLeague(game, tag, { ...options, ownOnly: true });

const sideOf = ({ members, ...side }) => side;

const toWar = ({ state, round = null, startTime, endTime, clan, opponent }) => ({
    state,
    round,
    startTime,
    endTime,
    clan: sideOf(clan),
    opponent: sideOf(opponent),
});

/**
 * The war that a clan is in: its ordinary one, else the league round in battle, else the one
 * preparing, else the last that ended; null if it has none. During a league the game reports no
 * ordinary war, an old one or a private log, so none of those is believed before the league is read.
 */
export async function readCurrentWar({ game, now }, tag, options) {
    const { value, error } = await settled(game.currentWar(tag, options));
    if (error && error.code !== 'warLogPrivate') throw error;
    const ordinary = readWar(value, tag);
    if (isWarOn(ordinary, now())) return toWar(ordinary);

    // Rounds come in order, so the first that is on is the one in battle if any is.
    const rounds = (await readOwnLeague(game, tag, options))?.wars ?? [];
    const round = rounds.find((war) => isWarOn(war, now()));
    if (round) return toWar(round);
    if (error) throw error;

    const [last] = [ordinary, rounds.at(-1)]
        .filter(Boolean)
        .sort((a, b) => Date.parse(b.endTime) - Date.parse(a.endTime));
    return last ? toWar(last) : null;
}
