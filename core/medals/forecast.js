// What one player earns.
import { RuleError } from '../RuleError.js';
import { bundledTables } from '../tables/index.js';
import { leagueAbove, leagueRow, movementAt } from './leagues.js';
import { FULL_STARS, PERCENT_BY_STARS, checkWhole } from './rules.js';
import { POSITIONS } from '../war/rules.js';

export const MEDALS_LIMIT = 99_999;

/** A forecast with its arithmetic: `percent` of `full` is `earned`, and `bonusMedals` go on top. */
export function explainMedals(result, tables = bundledTables) {
    const { league, position, stars = FULL_STARS, bonus = false } = result ?? {};
    const row = leagueRow(league, tables);
    checkWhole(position, [1, POSITIONS.length], 'leaguePositionInvalid', 'position');
    checkWhole(stars, [0, Number.MAX_SAFE_INTEGER], 'leagueStarsInvalid', 'stars');
    if (typeof bonus !== 'boolean') throw new RuleError('leagueBonusInvalid', { field: 'bonus' });

    const full = row.medals[position - 1];
    const percent = PERCENT_BY_STARS[Math.min(stars, FULL_STARS)];
    const earned = Math.round((full * percent) / 100);
    const bonusMedals = bonus ? row.bonusSize : 0;
    return { full, percent, earned, bonusMedals, medals: earned + bonusMedals };
}

/** `result` is `{league, position, stars, bonus}`, with the game's id for the league. */
export const forecastMedals = (result, tables = bundledTables) => ({
    medals: explainMedals(result, tables).medals,
});

/** The same result at every position, and what a little more would add. Null where none is left. */
export function compareResults(result, tables = bundledTables) {
    const { league, position, stars = FULL_STARS } = result;
    const medalsWith = (change) => forecastMedals({ ...result, ...change }, tables).medals;
    const medals = medalsWith({});
    const row = leagueRow(league, tables);
    const next = leagueAbove(league, 1, tables);
    return {
        positions: POSITIONS.map((place) => ({
            position: place,
            medals: medalsWith({ position: place }),
            movement: movementAt(row, place),
        })),
        oneMoreStar: stars < FULL_STARS ? medalsWith({ stars: stars + 1 }) - medals : null,
        onePlaceHigher: position > 1 ? medalsWith({ position: position - 1 }) - medals : null,
        nextLeague: next ? { league: next, medals: medalsWith({ league: next.id }) } : null,
    };
}

/** The seasons until `held` reaches `goal`, and the medals then spare. Null if a season pays none. */
export function seasonsToSave({ held, goal, perSeason }) {
    checkWhole(held, [0, MEDALS_LIMIT], 'medalAmountInvalid', 'held');
    checkWhole(goal, [0, MEDALS_LIMIT], 'medalAmountInvalid', 'goal');
    const missing = Math.max(0, goal - held);
    if (missing > 0 && perSeason <= 0) return null;

    const seasons = missing && Math.ceil(missing / perSeason);
    return { seasons, missing, spare: held + seasons * perSeason - goal };
}

/** A season's medals for a member as they stand, and the least and most that they can come to. */
export function medalRange(season, league, member, tables = bundledTables) {
    const { stars = FULL_STARS, mostStars = stars } = member ?? {};
    const at = (position, earned) =>
        forecastMedals({ league, position, stars: earned }, tables).medals;
    return {
        now: season.position && at(season.position, stars),
        floor: at(season.worstPosition, stars),
        ceiling: at(season.bestPosition, mostStars),
    };
}
