// The work left to max one realm at its hall, from the rows of an export.
import { copiesToMax } from './copies.js';
import { groupOf, levelRows, mostCopies } from './items.js';
import {
    UNREACHABLE,
    levelJobs,
    linkGates,
    makeChains,
    makeJob,
    runningJob,
    taskOfLevel,
    wallCost,
} from './jobs.js';

function jobsOfCopy({ item, level, target, timer, number, isGeared, needsGearUp }) {
    // A hall's timer may be for its weapon, so no level is claimed for it.
    const isLevelling = timer && !timer.task && item.kind !== 'hall';
    const reached = isLevelling ? level + 1 : level;
    const jobs = levelJobs(item, reached, target, number);
    if (isGeared) for (const job of jobs) job.isGeared = true;

    if (isLevelling) jobs.unshift(runningJob(item, timer, reached, taskOfLevel(item, reached)));
    else if (timer) jobs.unshift(runningJob(item, timer));

    if (needsGearUp) {
        const { seconds, cost } = item.gearUp;
        jobs.push(makeJob(item, { task: 'gearUp', seconds, cost }));
    }
    return jobs;
}

function linkMerges(jobsByCopy) {
    for (const [{ inputs = [] }, [merge]] of jobsByCopy) {
        for (const input of inputs) {
            const last = input ? jobsByCopy.get(input)?.at(-1) : UNREACHABLE;
            if (last) merge?.needs.push(last);
        }
    }
}

function gateFinder(jobsByCopy) {
    const bestCopies = new Map();
    for (const copy of jobsByCopy.keys())
        if (!bestCopies.has(copy.item.id)) bestCopies.set(copy.item.id, copy);

    return (id, level) => {
        const copy = bestCopies.get(id);
        if (copy?.level >= level) return null;
        return jobsByCopy.get(copy)?.find((job) => job.level >= level) ?? UNREACHABLE;
    };
}

/** What has been put into a copy so far: time, or for a wall its cost. */
function effortSpent({ item, level }) {
    const column = item.kind === 'wall' ? 2 : 1;
    const rows = item.kind === 'hall' ? [] : levelRows(item, 0, level);
    const amount = rows.reduce((sum, row) => sum + row[column], 0);
    return { id: item.id, group: groupOf(item), amount };
}

export function countBuilders(rows, realm, tables) {
    const huts = new Map();
    for (const { id, count } of rows) {
        const item = tables.upgradeDurations[id];
        if (item?.addsWorker && item.village === realm)
            huts.set(id, Math.min(mostCopies(item), (huts.get(id) ?? 0) + count));
    }
    const masterBuilders = realm === 'builder' ? 1 : 0;
    return Math.max(
        1,
        [...huts.values()].reduce((sum, count) => sum + count, masterBuilders),
    );
}

/** Gives `{jobs, walls, spent, builders, hall, unknownIds}`. */
export function villageWork(rows, { realm, hall }, tables) {
    const itemOf = (id) =>
        tables.upgradeDurations[id]?.village === realm ? tables.upgradeDurations[id] : undefined;
    const copies = copiesToMax(rows, { realm, hall }, tables);
    const isWall = ({ item }) => item.kind === 'wall';

    const { chains, add } = makeChains();
    const jobsByCopy = new Map(
        copies
            .filter((copy) => !isWall(copy))
            .map((copy) => [copy, add(copy.item, jobsOfCopy(copy))]),
    );
    linkMerges(jobsByCopy);
    linkGates(chains, gateFinder(jobsByCopy));

    // A crafted module, or an item newer than the tables, still holds its worker.
    for (const { id, count, timer } of rows) {
        const item = itemOf(id) ?? { id };
        if (timer && (count === 0 || !item.levels)) add(item, [runningJob(item, timer)]);
    }

    return {
        hall,
        jobs: chains.flatMap(({ jobs }) => jobs),
        walls: copies
            .filter(isWall)
            .map(({ item, level, target }) => wallCost(item, level, target)),
        spent: copies.map(effortSpent),
        builders: countBuilders(rows, realm, tables),
        unknownIds: [
            ...new Set(rows.map(({ id }) => id).filter((id) => id !== null && !itemOf(id))),
        ],
    };
}
