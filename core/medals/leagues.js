import { RuleError } from '../RuleError.js';
import { bundledTables } from '../tables/index.js';
import { POSITIONS } from './rules.js';

const STEPS = { promoted: 1, demoted: -1 };

/** Every league's row, lowest first. */
export const leagueLadder = (tables = bundledTables) =>
    Object.values(tables.medalRewards).sort((a, b) => a.id - b.id);

export const isKnownLeague = (league, tables = bundledTables) =>
    ['number', 'string'].includes(typeof league) && Object.hasOwn(tables.medalRewards, league);

export function leagueRow(league, tables = bundledTables) {
    if (!isKnownLeague(league, tables)) {
        throw new RuleError('warLeagueUnknown', { field: 'league' });
    }
    return tables.medalRewards[league];
}

/** The row of the league `steps` higher, if there is one. */
export function leagueAbove(league, steps, tables = bundledTables) {
    const ladder = leagueLadder(tables);
    return ladder[ladder.indexOf(leagueRow(league, tables)) + steps];
}

/** 'promoted', 'demoted' or null. */
export function movementAt({ promoted, demoted }, position) {
    if (position <= promoted) return 'promoted';
    return position > POSITIONS.length - demoted ? 'demoted' : null;
}

/** The other league from which a finish at `position` leads to `league`, if there is one. */
export function leagueMovedFrom(league, position, tables = bundledTables) {
    return Object.entries(STEPS)
        .map(([movement, step]) => ({ movement, row: leagueAbove(league, -step, tables) }))
        .find(({ movement, row }) => row && movementAt(row, position) === movement)?.row;
}
