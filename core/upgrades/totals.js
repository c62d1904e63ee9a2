// What a plan costs, and how its time and progress divide among the groups.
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
 * Each group's `{group, jobCount, seconds, progress}`. Progress is by time, and for walls by cost;
 * it is null without `spent`, what has gone into each copy so far.
 */
export function totalsByGroup({ jobs, walls, spent }, secondsOf) {
    function totalsOf(group) {
        const times = jobs.filter((job) => job.group === group).map(secondsOf);
        const seconds = sum(times);
        const left = group === 'wall' ? sum(walls.map(({ cost }) => cost)) : seconds;
        const done = sum((spent ?? []).map((copy) => (copy.group === group ? copy.amount : 0)));
        if (left + done === 0) return [];
        const progress = spent ? done / (done + left) : null;
        return [{ group, jobCount: times.filter((time) => time > 0).length, seconds, progress }];
    }
    return GROUPS.flatMap(totalsOf);
}
