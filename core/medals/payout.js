// What a whole clan earns, and who gets its bonuses.
import { RuleError } from '../RuleError.js';
import { bundledTables } from '../tables/index.js';
import { forecastMedals } from './forecast.js';
import { leagueRow } from './leagues.js';
import { FULL_STARS, checkWhole } from './rules.js';
import { MOST_WARS, byMerit, sumOf } from '../war/rules.js';

export function countBonuses({ league, warSize, warsWon }, tables = bundledTables) {
    const { sizes, guaranteedBonuses, bonusSize } = leagueRow(league, tables);
    if (!sizes.includes(warSize)) throw new RuleError('warSizeInvalid', { field: 'warSize' });
    checkWhole(warsWon, [0, MOST_WARS], 'warsWonInvalid', 'warsWon');

    const guaranteed = guaranteedBonuses[warSize];
    return { guaranteed, available: guaranteed + warsWon, bonusSize };
}

/**
 * `roster` holds `{id, name, stars}`. `bonusIds` are the leader's choices; without them the bonuses
 * go by merit to members who have a star. Choices past the number available lapse, weakest first.
 */
export function payClan({ roster, bonusIds, ...season }, tables = bundledTables) {
    const { league, position } = season;
    const bonuses = countBonuses(season, tables);
    const givenIds = roster
        .filter(({ id, stars }) => (bonusIds ? bonusIds.includes(id) : stars > 0))
        .sort(byMerit)
        .slice(0, bonuses.available)
        .map(({ id }) => id);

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
