// How medals are shared, which is the same in every league.
import { RuleError } from '../RuleError.js';

/** The share of a position's medals that a member gets, by stars earned. */
export const PERCENT_BY_STARS = [20, 30, 40, 50, 60, 70, 80, 90, 100];
export const FULL_STARS = PERCENT_BY_STARS.length - 1;

export function checkWhole(value, [lowest, limit], code, field) {
    if (!Number.isInteger(value) || value < lowest || value > limit) {
        throw new RuleError(code, { field, limit });
    }
}
