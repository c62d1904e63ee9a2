// Turns work, from whichever way in, into a plan.
import { makeCalendar } from './calendar.js';
import { jobsBehindGates, orderJobs, rankJobs, workIn } from './jobGraph.js';
import { limitFinder } from './limits.js';
import { discountedSeconds } from './options.js';
import { lastEnd, scheduleJobs } from './schedule.js';
import { tighten } from './tighten.js';
import { totalCost, totalsByGroup } from './totals.js';
import { QUEUES } from './vocabulary.js';

const distinctIds = (things) => [...new Set(things.map(({ id }) => id))];

/** A job's time as scheduled, less what had passed before the plan's start. */
const spanIn =
    ({ starts, ends }, calendar) =>
    ({ index }) =>
        Math.max(0, ends[index] - Math.max(starts[index], calendar.start));

function describeLanes(lanes, { starts, ends }) {
    function describe(job) {
        const { id, chain, task, level, group, cost, resource, fullSeconds, isRunning } = job;
        const [start, end] = [starts[job.index], ends[job.index]];
        return {
            id,
            chain,
            task,
            level,
            group,
            cost,
            resource,
            fullSeconds,
            isRunning,
            start,
            end,
        };
    }
    return lanes.map(({ queue, isTemporary, jobs }, place) => ({
        queue,
        number: place + 1,
        isTemporary,
        jobs: jobs.map(describe),
    }));
}

/**
 * `work` comes from villageWork or listWork, with `originAt`, the time in milliseconds that all the
 * plan's seconds count from. With `keepsToRule`, the first schedule stands.
 */
export function planWork(work, options, tables) {
    const isWanted = ({ id, group }) =>
        !options.leftOutGroups.includes(group) && !options.leftOutItems.includes(id);
    const { ordered: jobs, blocked } = orderJobs(
        work.jobs,
        (job) => job.isRunning || isWanted(job),
    );
    for (const job of jobs) job.seconds = discountedSeconds(job, options);

    const crews = { builders: options.builders ?? work.builders, laboratory: 1, pets: 1 };
    const calendar = makeCalendar(options, work, tables);
    const gates = jobsBehindGates(jobs);
    const ranks = rankJobs(jobs, gates, crews);
    const scheduleWith = (order) => scheduleJobs(jobs, order, crews, calendar);
    const limitsIn = (tried) => limitFinder(jobs, gates, crews, spanIn(tried, calendar));

    const first = scheduleWith(ranks);
    const firstLimits = limitsIn(first);
    const bound = calendar.start + firstLimits('builders').seconds;
    const schedule = work.keepsToRule ? first : tighten(first, ranks, bound, scheduleWith);
    const limitOf = schedule === first ? firstLimits : limitsIn(schedule);
    const spanOf = spanIn(schedule, calendar);

    function describeQueue(queue) {
        const lanes = schedule.lanes.filter((lane) => lane.queue === queue);
        return {
            workers: crews[queue],
            workSeconds: workIn(queue, jobs, ({ seconds }) => seconds),
            finishSeconds: lastEnd(lanes, schedule.ends),
            averageSeconds: workIn(queue, jobs, spanOf) / crews[queue],
            limit: limitOf(queue),
            lanes: describeLanes(lanes, schedule),
        };
    }

    const walls = work.walls.filter(({ id }) => isWanted({ id, group: 'wall' }));
    const spent = work.spent?.filter(isWanted);
    return {
        base: options.base,
        hall: work.hall ?? null,
        originAt: work.originAt,
        startSeconds: calendar.start,
        finishSeconds: Math.max(calendar.start, lastEnd(schedule.lanes, schedule.ends)),
        ...Object.fromEntries(QUEUES.map((queue) => [queue, describeQueue(queue)])),
        cost: totalCost(jobs, walls),
        groups: totalsByGroup({ jobs, walls, spent }, spanOf),
        itemIds: distinctIds(jobs.filter((job) => !job.isRunning && job.seconds > 0)),
        gearUpWaits: jobs.filter(({ wait }) => wait).map(({ id, wait }) => ({ id, wait })),
        blockedIds: distinctIds(blocked),
        unknownIds: work.unknownIds,
    };
}
