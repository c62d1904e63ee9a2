// The war league's rules that are the same in every league.
import { RuleError } from '../RuleError.js';

export const POSITIONS = [1, 2, 3, 4, 5, 6, 7, 8];
export const MOST_WARS = POSITIONS.length - 1;
export const STARS_PER_ATTACK = 3;
export const MOST_STARS = MOST_WARS * STARS_PER_ATTACK;
export const STARS_PER_WIN = 10;

/** The share of a position's medals that a member gets, by stars earned. */
export const PERCENT_BY_STARS = [20, 30, 40, 50, 60, 70, 80, 90, 100];
export const FULL_STARS = PERCENT_BY_STARS.length - 1;

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

export function checkWhole(value, [lowest, limit], code, field) {
    if (!Number.isInteger(value) || value < lowest || value > limit) {
        throw new RuleError(code, { field, limit });
    }
}
