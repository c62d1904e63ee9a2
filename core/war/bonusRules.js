// The ways to choose who gets a league's bonuses. Merit breaks every tie.
import { byMerit } from './rules.js';

const timeOfLastBonus = ({ lastBonus }) => (lastBonus ? Date.parse(lastBonus.givenAt) : 0);

const RULES = {
    stars: {},
    noMissed: { admits: ({ missedAttacks }) => !missedAttacks },
    donations: { order: (a, b) => (b.donations ?? 0) - (a.donations ?? 0) },
    longestWithout: { order: (a, b) => timeOfLastBonus(a) - timeOfLastBonus(b) },
};

export const BONUS_RULES = Object.keys(RULES);

/** Those whom `rule` would give a bonus, first in line first. Each has a star and is in the clan. */
export function rankForBonus(roster, rule = 'stars') {
    const { admits = () => true, order = () => 0 } = RULES[rule];
    return roster
        .filter((member) => member.stars > 0 && !member.hasLeft && admits(member))
        .sort((a, b) => order(a, b) || byMerit(a, b));
}
