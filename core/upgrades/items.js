// Questions about one row of the upgradeDurations table.
import { GROUPS, HALL_ID } from './vocabulary.js';

const QUEUE_OF_WORKER = {
    laboratory: 'laboratory',
    starLaboratory: 'laboratory',
    petHouse: 'pets',
};
const GROUP_OF_KIND = { guardian: 'hero', squad: 'troop' };

export const itemsOf = (realm, tables) =>
    Object.values(tables.upgradeDurations).filter((item) => item.village === realm);

export const queueOf = (item) => QUEUE_OF_WORKER[item.worker] ?? 'builders';

export const groupOf = ({ kind }) =>
    GROUP_OF_KIND[kind] ?? (GROUPS.includes(kind) ? kind : 'other');

export const topLevel = (item) => item.levels.at(-1)[0];

export const topHallOf = (realm, tables) => topLevel(tables.upgradeDurations[HALL_ID[realm]]);

/** The highest level that a hall allows, or 0. */
export const levelAtHall = (item, hall) => item.levels.findLast((row) => row[3] <= hall)?.[0] ?? 0;

/** The rows for going from one level to another. */
export const levelRows = (item, from, to) =>
    item.levels.filter(([level]) => level > from && level <= to);

/** A hall newer than the row's counts keeps the last of them. Units have none, and come once. */
function countAt(item, counts, hall) {
    if (levelAtHall(item, hall) === 0) return 0;
    return counts ? (counts[hall - 1] ?? counts.at(-1)) : 1;
}

export const copiesAfterMerges = (item, hall) => countAt(item, item.counts, hall);

export const copiesGranted = (item, hall) =>
    countAt(item, item.countsBeforeMerges ?? item.counts, hall);

export const mostCopies = (item) => Math.max(1, ...(item.countsBeforeMerges ?? item.counts ?? []));

/** False for a row that only marks something as standing, such as a hero's altar. */
export const takesAnything = (item) =>
    [...item.levels, ...(item.copies ?? [])].some(([, seconds, cost]) => seconds + cost > 0);
