import { RuleError } from '../RuleError.js';
import { bundledTables } from '../tables/index.js';

/**
 * A hero's level cap at each Town Hall that has the hero, as `{hall, cap}`. `next` is the first cap
 * above `level`, or null at the top.
 */
export function heroMilestones({ id, level }, tables = bundledTables) {
    const capByHall = tables.heroLevels[id]?.capByHall;
    if (!capByHall) throw new RuleError('heroUnknown');

    const milestones = capByHall
        .map((cap, index) => ({ hall: index + 1, cap }))
        .filter(({ cap }) => cap > 0);
    return {
        milestones,
        topLevel: Math.max(0, ...capByHall),
        next: milestones.find(({ cap }) => cap > level) ?? null,
    };
}
