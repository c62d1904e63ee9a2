// A player's choices as the app keeps them, and the planner's options that they come to.
import { isSame } from '../records/merge.js';
import { DEFAULT_OPTIONS } from './options.js';

// Ten years, which outlasts the most rushed village's heroes.
const MONTHS_AHEAD = 120;
const LEAGUE_DAYS = 10;

export const USUAL_HEROES_AT_ONCE = 2;

/** The first ten days, in UTC, of each month from the one that `time` is in. */
export function leagueWindows(time) {
    const date = new Date(time);
    const dayOf = (ahead, day) => Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + ahead, day);
    return Array.from({ length: MONTHS_AHEAD }, (_, ahead) => ({
        from: dayOf(ahead, 1),
        to: dayOf(ahead, 1 + LEAGUE_DAYS),
    }));
}

const { heroesUp, asOf, ...KEPT_OPTIONS } = DEFAULT_OPTIONS;

/** The planner's options, with one switch in place of the windows. */
export const DEFAULT_CHOICES = { ...KEPT_OPTIONS, keepsHeroesUp: false };

/** Choices that only a newer app knows are left aside. The Builder Base's heroes fight no wars. */
export function optionsFor(choices) {
    const options = Object.fromEntries(Object.keys(KEPT_OPTIONS).map((key) => [key, choices[key]]));
    if (choices.base !== 'home') return { ...options, heroesAtOnce: null };
    return { ...options, heroesUp: choices.keepsHeroesUp ? leagueWindows(choices.startAt) : [] };
}

const LASTING = [
    'builderDiscount',
    'researchDiscount',
    'apprentice',
    'assistant',
    'sleep',
    'leftOutGroups',
    'leftOutItems',
];

/** The choices that were changed and that outlast an export. */
export const lastingChoices = (choices) =>
    Object.fromEntries(
        LASTING.map((name) => [name, choices[name]]).filter(
            ([name, value]) => !isSame(value, DEFAULT_CHOICES[name]),
        ),
    );
