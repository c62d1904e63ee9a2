// Village exports made from the tables, for tests and benchmarks.
import { bundledTables } from '../tables/index.js';
import { queueOf } from '../upgrades/items.js';
import { rowsOfNewHall } from '../upgrades/newHall.js';
import { HALL_ID, QUEUES } from '../upgrades/vocabulary.js';

export const EXPORTED_AT = Date.UTC(2027, 0, 1, 12);

const LIST_OF_QUEUE = { builders: 'buildings', laboratory: 'units', pets: 'pets' };

/** The lists of a new hall's export. `alter` may turn each of its rows into any others. */
export function newHallLists(hall, alter = (row) => row, base = 'home') {
    const lists = {};
    for (const { id, level, count } of rowsOfNewHall(hall, { base, builders: 5 }, bundledTables)) {
        if (count === 0) continue;
        const item = bundledTables.upgradeDurations[id];
        const row = { data: id, lvl: level, cnt: count };
        const list = LIST_OF_QUEUE[queueOf(item)] + (base === 'home' ? '' : '2');
        (lists[list] ??= []).push(...[id === HALL_ID[base] ? row : alter(row, item)].flat());
    }
    return lists;
}

/** The lists of a hall with nothing left to do, below the halls that merge. */
export const maxedLists = (hall, alter) => {
    const lists = newHallLists(hall + 1, alter);
    lists.buildings.find(({ data }) => data === HALL_ID.home).lvl = hall;
    return lists;
};

/** A Town Hall 10 with only the Barbarian King left; each of his last levels takes 60 hours. */
export const kingAt = (part) =>
    maxedLists(10, (row) => (row.data === 28000000 ? { ...row, ...part } : row));

/** A new hall with copies set back by some levels, a few of them running. `setBack` lists those levels. */
export function rushedVillage(hall, dice) {
    const setBack = [];
    let throws = 0;
    const roll = () => dice[throws++ % dice.length];
    function rush(row, { levels, kind }) {
        if (kind === 'wall') return row;
        return Array.from({ length: row.cnt }, () => {
            const lvl = Math.max(levels[0][0], row.lvl - (roll() % 5));
            for (let level = lvl + 1; level <= row.lvl; level += 1)
                setBack.push({ id: row.data, level });
            const isRunning = lvl < row.lvl && throws % 29 === 0;
            return { ...row, cnt: 1, lvl, ...(isRunning && { timer: 1 + roll() * 5000 }) };
        });
    }
    return { lists: newHallLists(hall, rush), setBack };
}

export const exportOf = (lists, time = EXPORTED_AT) =>
    JSON.stringify({ tag: '#2PP', timestamp: Math.floor(time / 1000), ...lists });

/** Every job on a schedule's lanes. */
export const jobsOf = (schedule) =>
    QUEUES.flatMap((queue) => schedule[queue].lanes).flatMap(({ jobs }) => jobs);
