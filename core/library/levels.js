import { bundledTables } from '../tables/index.js';
import { DISTRICTS } from './vocabulary.js';

// The game shares layouts from this hall up.
const LOWEST_HALL = 4;
const BUILDER_HALL_ID = 1000034;

export const wholeNumbers = (from, to) =>
    Array.from({ length: Math.max(0, to - from + 1) }, (_, index) => from + index);

/** The game's top hall in the main or second village, as far as the tables know. */
export function topHall(realm, tables = bundledTables) {
    return realm === 'main'
        ? Math.max(...Object.values(tables.hallCapacities).map(({ hall }) => hall))
        : tables.upgradeDurations[BUILDER_HALL_ID].levels.at(-1)[0];
}

/** The levels that the library is filed under: halls, or in the capital its districts. */
export function libraryLevels(realm, tables = bundledTables) {
    return realm === 'capital'
        ? wholeNumbers(0, DISTRICTS.length - 1)
        : wholeNumbers(LOWEST_HALL, topHall(realm, tables));
}
