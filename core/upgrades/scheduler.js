// The one scheduler: whenever a worker is free, it starts the most urgent job that may start.
// For independent jobs that gives the longest job to the least-loaded builder.
import { HOUR_SECONDS } from '../time.js';
import { makeReadyHeroes } from './readyHeroes.js';
import { makeReadyJobs, orderBy } from './readyJobs.js';
import { HELPER_CYCLE } from './speeds.js';
import { QUEUES } from './vocabulary.js';

/** A queue's lanes, each with the timer that it holds. Surplus timers get a temporary lane each. */
function lanesOf(queue, size, jobs, ready) {
    const timers = jobs.filter((job) => job.isRunning && job.queue === queue);
    const own = timers.filter((job) => !job.isExtra).sort((a, b) => a.seconds - b.seconds);
    const surplus = own.splice(0, Math.max(0, own.length - size));
    const lane = (job, isTemporary) => ({ queue, ready, isTemporary, job, jobs: [] });
    return [
        ...Array.from({ length: size }, (_, place) => lane(own[place], false)),
        ...[...surplus, ...timers.filter((job) => job.isExtra)].map((job) => lane(job, true)),
    ];
}

/**
 * Gives `{lanes, starts, ends, helpers}`, with the times by job index. A job with no time takes no
 * lane. With `until`, it stops before the first thing that would happen at that time or later.
 */
export function scheduleJobs(jobs, ranks, crews, pace, until = Infinity) {
    const starts = new Float64Array(jobs.length);
    const ends = new Float64Array(jobs.length);
    const unmet = jobs.map((job) => job.needs.length);
    const isBefore = orderBy(ranks);
    const ready = Object.fromEntries(QUEUES.map((queue) => [queue, makeReadyJobs(isBefore)]));
    const heroes = makeReadyHeroes(pace, isBefore);
    const lanes = QUEUES.flatMap((queue) => lanesOf(queue, crews[queue], jobs, ready[queue]));
    const helpers = pace.helpers.map((helper) => ({
        ...helper,
        lanes: lanes.filter(({ queue }) => queue === helper.queue),
        speed: pace.speeds[helper.queue],
    }));
    const instants = [];
    let held = [];
    let now = 0;

    const endOfWait = ({ wait }) => pace.start + wait.seconds;

    function offer(job) {
        if (job.wait && endOfWait(job) > now) held.push(job);
        else if (job.seconds === 0) instants.push(job);
        else if (job.isHero) heroes.add(job);
        else ready[job.queue].add(job);
    }

    function release({ followers }) {
        for (const follower of followers) {
            unmet[follower.index] -= 1;
            if (unmet[follower.index] === 0) offer(follower);
        }
    }

    function begin(lane, job) {
        if (job.isHero) heroes.began(job);
        starts[job.index] = now;
        ends[job.index] = pace.endOf(job, now);
        lane.job = job;
        lane.jobs.push(job);
    }

    function finishDue() {
        for (const lane of lanes) {
            if (!lane.job || ends[lane.job.index] > now) continue;
            if (lane.job.isHero) heroes.ended();
            release(lane.job);
            lane.job = undefined;
        }
        if (held.length > 0) {
            const waiting = held;
            held = [];
            waiting.forEach(offer);
        }
        while (instants.length > 0) {
            const job = instants.pop();
            starts[job.index] = now;
            ends[job.index] = now;
            release(job);
        }
    }

    /** Starts what it can on a free lane, and gives the time at which the lane next needs a look. */
    function fill(lane, startTime) {
        const isBuilder = lane.queue === 'builders';
        const hero = isBuilder ? heroes.firstAt(startTime) : undefined;
        const other = lane.ready.first();
        if (!hero && !other) return isBuilder ? heroes.nextChance(startTime) : Infinity;
        if (startTime > now) return startTime;

        begin(lane, hero && (!other || isBefore(hero, other)) ? hero : lane.ready.take());
        return ends[lane.job.index];
    }

    /** Does all that is due now, and gives the time of the next thing that will be. */
    function step() {
        finishDue();
        const startTime = pace.nextStart(now);
        let next = Infinity;
        for (const lane of lanes) {
            if (lane.job) next = Math.min(next, ends[lane.job.index]);
            else if (!lane.isTemporary) next = Math.min(next, fill(lane, startTime));
        }
        for (const job of held) next = Math.min(next, endOfWait(job));
        return next;
    }

    /** The job that the export keeps a helper on, or the one with most time in it and behind it. */
    function jobToHelp(helper) {
        let chosen;
        let mostUrgent = -Infinity;
        for (const { job } of helper.lanes) {
            if (!job) continue;
            if (job.timer?.keepsHelper) return job;
            const urgency = ends[job.index] + ranks[job.index] - job.seconds;
            if (urgency <= mostUrgent) continue;
            chosen = job;
            mostUrgent = urgency;
        }
        return chosen;
    }

    /** A helper works for an hour. Gives the new end of the job that it helped. */
    function lendAHand(helper, time) {
        const job = jobToHelp(helper);
        if (!job) return Infinity;
        const { workAt, timeAt } = helper.speed;
        const workAtEnd = workAt(ends[job.index]);
        const share = Math.min(1, (workAtEnd - workAt(time)) / (helper.saving + HOUR_SECONDS));
        ends[job.index] = timeAt(workAtEnd - Math.floor(helper.saving * share));
        helper.readyAt = time + HELPER_CYCLE;
        return ends[job.index];
    }

    /** Lets the helpers work until `next`, and gives that time, which their work may bring forward. */
    function helpUntil(next) {
        let soonest = Math.min(next, until);
        for (let time = now; time < soonest;) {
            let following = Infinity;
            for (const helper of helpers) {
                if (helper.readyAt <= time) soonest = Math.min(soonest, lendAHand(helper, time));
                if (helper.readyAt > time) following = Math.min(following, helper.readyAt);
            }
            time = following;
        }
        return soonest;
    }

    for (const lane of lanes) if (lane.job) begin(lane, lane.job);
    for (const job of jobs) if (!job.isRunning && job.needs.length === 0) offer(job);

    while (now < until) now = helpUntil(step());
    return { lanes, starts, ends, helpers };
}

/** When the last of some lanes' jobs ends. */
export const lastEnd = (lanes, ends) =>
    lanes.reduce((end, { jobs }) => Math.max(end, ends[jobs.at(-1)?.index] ?? 0), 0);
