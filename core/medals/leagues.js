import { RuleError } from '../RuleError.js';
import { bundledTables } from '../tables/index.js';
import { POSITIONS } from '../war/rules.js';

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
export function movementAt({ promoted, demoted }, position, clanCount = POSITIONS.length) {
    if (position <= promoted) return 'promoted';
    return position > clanCount - demoted ? 'demoted' : null;
}

/** The leagues from which the season's finish leads to the one that the game now reports. */
const leaguesMovedFrom = ({ leagueId, position, standings }, tables) =>
    Object.entries(STEPS).flatMap(([movement, step]) => {
        const row = leagueAbove(leagueId, -step, tables);
        return row && movementAt(row, position, standings.length) === movement ? [row] : [];
    });

/**
 * Why a season's or a clan's `leagueId` cannot be paid as it stands, or null. The `reason` is that
 * it is 'unranked', 'unknown' to the tables, or may have 'moved' there from a row of `movedFrom`.
 */
export function leagueDoubt(season, tables = bundledTables) {
    if (!season.leagueId) return { reason: 'unranked' };
    if (!isKnownLeague(season.leagueId, tables)) return { reason: 'unknown' };
    const movedFrom =
        season.isLeagueReadLate && season.position ? leaguesMovedFrom(season, tables) : [];
    return movedFrom.length > 0 ? { reason: 'moved', movedFrom } : null;
}
