// What a schedule asks of its player next. Times are seconds from the schedule's origin.
import { DAY_SECONDS } from '../time.js';
import { totalCost } from './totals.js';
import { QUEUES } from './vocabulary.js';

const WEEK_SECONDS = 7 * DAY_SECONDS;
const WEEKS_AHEAD = 4;

/** The book and hammer that finish each kind of item, by the end of their names. */
const MAGIC_OF_KIND = {
    defense: 'Building',
    trap: 'Building',
    army: 'Building',
    resource: 'Building',
    other: 'Building',
    hero: 'Heroes',
    pet: 'Heroes',
    troop: 'Fighting',
    squad: 'Fighting',
    siege: 'Fighting',
    spell: 'Spells',
};

const jobsIn = (schedule, queue) => schedule[queue].lanes.flatMap(({ jobs }) => jobs);

const jobsToStart = (schedule, moment, queues = QUEUES) =>
    queues
        .flatMap((queue) => jobsIn(schedule, queue))
        .filter(({ isRunning, start }) => !isRunning && start >= moment);

/** For each of the next four weeks, `{from, byResource}`: the price of the jobs that start in it. */
export function lootByWeek(schedule, moment) {
    const jobs = jobsToStart(schedule, moment);
    return Array.from({ length: WEEKS_AHEAD }, (_, week) => {
        const from = moment + week * WEEK_SECONDS;
        const due = jobs.filter(({ start }) => start >= from && start < from + WEEK_SECONDS);
        return { from, byResource: totalCost(due, []).byResource };
    });
}

/**
 * For each kind of book and hammer, `{magic, job}`: the longest job that it can finish, and among
 * equals the dearest, since a hammer also pays. Those for the queue that ends last come first.
 */
export function bestMagicUses(schedule, moment, tables) {
    const best = new Map();
    const lengthOf = ({ start, end }) => end - start;
    const lastFirst = [...QUEUES].sort(
        (a, b) => schedule[b].finishSeconds - schedule[a].finishSeconds,
    );
    for (const job of jobsToStart(schedule, moment, lastFirst)) {
        const magic = MAGIC_OF_KIND[tables.upgradeDurations[job.id]?.kind];
        const rival = best.get(magic);
        if (magic && (!rival || (lengthOf(job) - lengthOf(rival) || job.cost - rival.cost) > 0))
            best.set(magic, job);
    }
    return Array.from(best, ([magic, job]) => ({ magic, job }));
}

/** When each item's last job ends, by id. */
export function itemFinishes(schedule) {
    const finishes = new Map();
    for (const { id, end } of QUEUES.flatMap((queue) => jobsIn(schedule, queue)))
        finishes.set(id, Math.max(end, finishes.get(id) ?? 0));
    return finishes;
}
