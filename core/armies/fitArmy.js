import { bundledTables } from '../tables/index.js';
import { makeOwnership } from './againstVillage.js';
import { emptyArmy } from './armyShape.js';
import { GROUPS, GROUP_NAMES, listContents } from './contents.js';
import { fitGroup } from './fitGroup.js';
import { fitHeroes } from './fitHeroes.js';
import { capacityOf } from './units.js';

/**
 * Swaps what a hall cannot use for the nearest in role, and brings the army to its capacity. With a
 * village's `levels`, it keeps to what that village owns. Gives the new `army` and its `changes`,
 * each `{group, unit, from, to, reason, replacement?}`. A unit that goes has as its reason a
 * problem's code, 'notOwned', 'superLimit' or 'noRoom'.
 */
export function fitArmy(army, hall, tables = bundledTables, levels = null) {
    const target = {
        capacity: capacityOf(hall, tables),
        owns: makeOwnership(levels, tables),
        levels,
        tables,
    };
    const contents = listContents(army, tables);
    const { heroes, changes: heroChanges } = fitHeroes(contents.heroes, target);

    const fitted = { ...emptyArmy(), heroes };
    const changes = [];
    for (const group of GROUP_NAMES) {
        const outcome = fitGroup(group, contents[group], target);
        const stacks = outcome.stacks.map(({ unit, count }) => ({ id: unit.id, count }));
        fitted[GROUPS[group].section].push(...stacks);
        changes.push(...outcome.changes);
    }
    return { army: fitted, changes: [...changes, ...heroChanges] };
}
