// Turns work, from whichever way in, into a schedule.
import { jobsBehindGates, orderJobs, rankJobs, workIn } from './jobGraph.js';
import { limitFinder } from './limits.js';
import { applyDiscounts } from './options.js';
import { makePace } from './pace.js';
import { favourUsedUnits, heroRanks, setTiers } from './priorities.js';
import { lastEnd, scheduleJobs } from './scheduler.js';
import { tighten } from './tighten.js';
import { totalCost, totalsByGroup } from './totals.js';
import { HALL_ID, QUEUES } from './vocabulary.js';

const distinctIds = (things) => [...new Set(things.map(({ id }) => id))];

/** A job's time in a run of the scheduler, less what had passed by `moment`. */
const spanIn =
    ({ starts, ends }, moment) =>
    ({ index }) =>
        Math.max(0, ends[index] - Math.max(starts[index], moment));

const wantedBy =
    ({ leftOutGroups, leftOutItems }) =>
    ({ id, group }) =>
        !leftOutGroups.includes(group) && !leftOutItems.includes(id);

// Shuffling costs many runs. It gains little where pins or windows fix the order, and it would make
// a live schedule's advice change from one minute to the next.
const mayShuffle = (work, { isLive, pinnedItems, heroesUp }) =>
    !work.keepsToRule && !isLive && pinnedItems.length + heroesUp.length === 0;

/** Orders the work. `runUntil(moment)` runs the scheduler in the chosen order, up to that time. */
export function arrangeWork(work, options, tables) {
    const isWanted = wantedBy(options);
    const { ordered: jobs, blocked } = orderJobs(
        work.jobs,
        (job) => job.isRunning || isWanted(job),
    );
    applyDiscounts(jobs, options);
    setTiers(jobs, options.pinnedItems);
    if (options.isLive) favourUsedUnits(jobs, options.pinnedItems);

    const crews = { builders: options.builders ?? work.builders, laboratory: 1, pets: 1 };
    const pace = makePace(options, work, tables);
    const gates = jobsBehindGates(jobs);
    const plainRanks = rankJobs(jobs, gates, crews);
    const least = heroRanks(jobs, plainRanks, pace, crews.builders);
    const ranks = least ? rankJobs(jobs, gates, crews, least) : plainRanks;
    const runWith = (order, until) => scheduleJobs(jobs, order, crews, pace, until);
    const limitsIn = (run, moment) =>
        limitFinder({ jobs, gates, crews, pace }, spanIn(run, moment));

    let best = { ranks, run: runWith(ranks) };
    if (mayShuffle(work, options)) {
        const findBound = () => pace.start + limitsIn(best.run, pace.start)('builders').seconds;
        best = tighten(best, findBound, runWith);
    }
    const runUntil = (moment) => runWith(best.ranks, moment);
    return { jobs, blocked, crews, pace, run: best.run, runUntil, limitsIn };
}

function describeLanes(lanes, { starts, ends }) {
    const describe = (job) => ({
        id: job.id,
        chain: job.chain,
        task: job.task,
        level: job.level,
        group: job.group,
        cost: job.cost,
        resource: job.resource,
        fullSeconds: job.fullSeconds,
        isRunning: job.isRunning,
        start: starts[job.index],
        end: ends[job.index],
    });
    return lanes.map(({ queue, isTemporary, jobs }, place) => ({
        queue,
        number: place + 1,
        isTemporary,
        jobs: jobs.map(describe),
    }));
}

/**
 * `work` comes from villageWork or listWork, with `originAt`, the time in milliseconds that all the
 * schedule's seconds count from. With `keepsToRule`, the first order stands.
 */
export function planWork(work, options, tables) {
    const { jobs, blocked, crews, pace, run, limitsIn } = arrangeWork(work, options, tables);
    const { starts, ends } = run;
    const moment = Math.max(pace.start, Math.floor((options.asOf - work.originAt) / 1000));
    const spanOf = spanIn(run, moment);
    const limitOf = limitsIn(run, moment);

    function describeQueue(queue) {
        const lanes = run.lanes.filter((lane) => lane.queue === queue);
        return {
            workers: crews[queue],
            workSeconds: workIn(queue, jobs, (job) => pace.workOf(job, starts[job.index])),
            finishSeconds: lastEnd(lanes, ends),
            averageSeconds: workIn(queue, jobs, spanOf) / crews[queue],
            limit: limitOf(queue),
            lanes: describeLanes(lanes, run),
        };
    }

    const isWanted = wantedBy(options);
    const walls = work.walls.filter(({ id }) => isWanted({ id, group: 'wall' }));
    const spent = work.spent?.filter(isWanted);
    const unpaid = jobs.filter(({ index }) => Math.max(starts[index], pace.start) >= moment);
    const hallJob = jobs.find(({ id, isRunning }) => isRunning && id === HALL_ID[options.base]);
    return {
        base: options.base,
        hall: work.hall ?? null,
        isHallOutdated: Boolean(work.hall && hallJob) && ends[hallJob.index] <= moment,
        originAt: work.originAt,
        startSeconds: pace.start,
        finishSeconds: Math.max(pace.start, lastEnd(run.lanes, ends)),
        ...Object.fromEntries(QUEUES.map((queue) => [queue, describeQueue(queue)])),
        cost: totalCost(unpaid, walls),
        groups: totalsByGroup({ jobs, walls, spent }, spanOf, spanIn(run, 0)),
        itemIds: distinctIds(jobs.filter((job) => !job.isRunning && job.seconds > 0)),
        gearUpWaits: jobs.filter(({ wait }) => wait).map(({ id, wait }) => ({ id, wait })),
        blockedIds: distinctIds(blocked),
        unknownIds: work.unknownIds,
    };
}
