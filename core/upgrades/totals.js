// What a schedule costs, and how its time and progress divide among the groups.
import { GROUPS } from './vocabulary.js';

const sum = (values) => values.reduce((total, value) => total + value, 0);

/** `byResource` includes the walls. `walls.altCost` of their cost may be paid in `altResource`. */
export function totalCost(jobs, walls) {
    const byResource = {};
    for (const { resource, cost } of [...jobs, ...walls])
        if (cost > 0) byResource[resource] = (byResource[resource] ?? 0) + cost;

    const cost = sum(walls.map((wall) => wall.cost));
    if (cost === 0) return { byResource, walls: null };
    const { resource, altResource } = walls[0];
    const altCost = sum(walls.map((wall) => wall.altCost));
    return { byResource, walls: { resource, cost, altResource, altCost } };
}

/**
 * Each group's `{group, jobCount, seconds, progress}`. Progress is by the tables' time, so that no
 * discount moves it, and for walls by cost. It is null without `spent`, what has gone into each
 * copy so far. `secondsLeft` and `secondsInAll` give a job's time as scheduled.
 */
export function totalsByGroup({ jobs, walls, spent }, secondsLeft, secondsInAll) {
    const totals = new Map(
        GROUPS.map((group) => [group, { group, jobCount: 0, seconds: 0, left: 0, whole: 0 }]),
    );
    for (const job of jobs) {
        const total = totals.get(job.group);
        const seconds = secondsLeft(job);
        total.whole += job.fullSeconds;
        if (seconds === 0) continue;
        total.jobCount += 1;
        total.seconds += seconds;
        total.left += job.fullSeconds * (seconds / secondsInAll(job));
    }
    const wallCost = sum(walls.map(({ cost }) => cost));
    Object.assign(totals.get('wall'), { left: wallCost, whole: wallCost });
    for (const { group, amount } of spent ?? []) totals.get(group).whole += amount;

    return [...totals.values()]
        .filter(({ left, whole }) => (spent ? whole : left) > 0)
        .map(({ left, whole, ...total }) => ({
            ...total,
            progress: spent ? (whole - left) / whole : null,
        }));
}
