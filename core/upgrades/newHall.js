import { RuleError } from '../RuleError.js';
import { copiesAfterMerges, itemsOf, levelAtHall, topHallOf } from './items.js';
import { BUILDERS_HUT_ID, HALL_ID } from './vocabulary.js';

/** A realm's rows, as an export would give them, just after a maxed hall below was raised to `hall`. */
export function rowsOfNewHall(hall, { base: realm, builders }, tables) {
    const top = topHallOf(realm, tables);
    if (!Number.isInteger(hall) || hall < 1 || hall > top)
        throw new RuleError('upgradeHallUnknown', { field: 'hall', top });

    const { consumes } = tables.upgradeDurations[HALL_ID[realm]];
    function rowOf(item) {
        const { id } = item;
        if (id === HALL_ID[realm]) return { id, level: hall, count: 1 };
        const isAbsorbed = id === consumes?.id && hall >= consumes.atLevel;
        const count = isAbsorbed ? 0 : copiesAfterMerges(item, hall - 1);
        return {
            id,
            level: levelAtHall(item, hall - 1),
            count: id === BUILDERS_HUT_ID ? Math.min(count, builders) : count,
        };
    }
    return itemsOf(realm, tables).map(rowOf);
}
