// What a whole clan earns, and who gets its bonuses.
import { RuleError } from '../RuleError.js';
import { bundledTables } from '../tables/index.js';
import { rankForBonus } from '../war/bonusRules.js';
import { forecastMedals } from './forecast.js';
import { leagueRow } from './leagues.js';
import { FULL_STARS, checkWhole } from './rules.js';
import { MOST_WARS, byMerit, sumOf } from '../war/rules.js';

/** The bonuses that a league guarantees at a war size, or null where the tables do not say. */
export function guaranteedBonuses({ league, warSize }, tables = bundledTables) {
    const row = leagueRow(league, tables);
    return row.sizes.includes(warSize) ? row.guaranteedBonuses[warSize] : null;
}

/** The season's own `guaranteed` counts only at a war size that the tables lack. */
export function countBonuses(season, tables = bundledTables) {
    const guaranteed = guaranteedBonuses(season, tables) ?? season.guaranteed ?? null;
    if (guaranteed === null) throw new RuleError('warSizeInvalid', { field: 'warSize' });
    checkWhole(season.warsWon, [0, MOST_WARS], 'warsWonInvalid', 'warsWon');

    const { bonusSize } = leagueRow(season.league, tables);
    return { guaranteed, available: guaranteed + season.warsWon, bonusSize };
}

/**
 * `roster` holds `{id, name, stars}`. `bonusIds` are the leader's choices; without them the bonuses
 * go by `rule`. Choices past the number available lapse, weakest first.
 */
export function payClan({ roster, bonusIds, rule, ...season }, tables = bundledTables) {
    const { league, position } = season;
    const bonuses = countBonuses(season, tables);
    const inLine = bonusIds
        ? roster.filter(({ id }) => bonusIds.includes(id)).sort(byMerit)
        : rankForBonus(roster, rule);
    const givenIds = inLine.slice(0, bonuses.available).map(({ id }) => id);

    const members = roster.map((member) => {
        const { id, stars } = member;
        const bonus = givenIds.includes(id);
        return {
            ...member,
            ...forecastMedals({ league, position, stars, bonus }, tables),
            bonus,
            starsShort: Math.max(0, FULL_STARS - stars),
        };
    });
    return { ...bonuses, givenIds, members, medals: sumOf(members, ({ medals }) => medals) };
}

/** The `bonusIds` after giving one member a bonus or taking theirs back. */
export function toggleBonus({ givenIds, available }, id) {
    if (givenIds.includes(id)) return givenIds.filter((other) => other !== id);
    if (givenIds.length >= available) throw new RuleError('bonusesSpent');
    return [...givenIds, id];
}
