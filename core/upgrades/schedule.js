// The one scheduler: whenever a worker is free, it starts the ready job with the highest rank.
// For independent jobs that gives the longest job to the least-loaded builder.
import { HOUR_SECONDS } from '../time.js';
import { makeReadyJobs } from './readyJobs.js';
import { QUEUES } from './vocabulary.js';

const HELPER_CYCLE = 23 * HOUR_SECONDS;

/** A queue's lanes, each with the timer that it holds. Surplus timers get a temporary lane each. */
function lanesOf(queue, size, jobs) {
    const timers = jobs.filter((job) => job.isRunning && job.queue === queue);
    const own = timers.filter((job) => !job.isExtra).sort((a, b) => a.seconds - b.seconds);
    const surplus = own.splice(0, Math.max(0, own.length - size));
    const lane = (job, isTemporary) => ({ queue, isTemporary, job, jobs: [] });
    return [
        ...Array.from({ length: size }, (_, place) => lane(own[place], false)),
        ...[...surplus, ...timers.filter((job) => job.isExtra)].map((job) => lane(job, true)),
    ];
}

/** Gives `{lanes, starts, ends}`, the last two by job index. A job with no time takes no lane. */
export function scheduleJobs(jobs, ranks, crews, calendar) {
    const starts = new Float64Array(jobs.length);
    const ends = new Float64Array(jobs.length);
    const unmet = jobs.map((job) => job.needs.length);
    const ready = Object.fromEntries(QUEUES.map((queue) => [queue, makeReadyJobs(ranks)]));
    const lanes = QUEUES.flatMap((queue) => lanesOf(queue, crews[queue], jobs));
    const helpers = calendar.helpers.map((helper) => ({ ...helper }));
    const instants = [];
    const held = new Set();
    let now = 0;

    const endOfWait = ({ wait }) => calendar.start + wait.seconds;

    function offer(job) {
        if (job.wait && endOfWait(job) > now) held.add(job);
        else if (job.seconds === 0) instants.push(job);
        else ready[job.queue].add(job);
    }

    function release({ followers }) {
        for (const follower of followers) {
            unmet[follower.index] -= 1;
            if (unmet[follower.index] === 0) offer(follower);
        }
    }

    function begin(lane, job) {
        const { workAt, timeAt } = calendar.paces[lane.queue];
        starts[job.index] = now;
        ends[job.index] = timeAt(workAt(now) + job.seconds);
        lane.job = job;
        lane.jobs.push(job);
    }

    function finishDue() {
        for (const lane of lanes) {
            if (!lane.job || ends[lane.job.index] > now) continue;
            release(lane.job);
            lane.job = undefined;
        }
        for (const job of held) {
            if (endOfWait(job) > now) continue;
            held.delete(job);
            offer(job);
        }
        while (instants.length > 0) {
            const job = instants.pop();
            starts[job.index] = now;
            ends[job.index] = now;
            release(job);
        }
    }

    const canStart = (lane) => !lane.job && !lane.isTemporary && !ready[lane.queue].isEmpty();

    /** A helper works for an hour, on the job with the most time left in it and behind it. */
    function lendAHand(helper) {
        const urgency = ({ index, seconds }) => ends[index] + ranks[index] - seconds;
        let chosen;
        for (const { queue, job } of lanes)
            if (queue === helper.queue && job && (!chosen || urgency(job) > urgency(chosen)))
                chosen = job;
        if (!chosen) return;

        const { workAt, timeAt } = calendar.paces[helper.queue];
        const left = workAt(ends[chosen.index]) - workAt(now);
        const share = Math.min(1, left / (helper.saving + HOUR_SECONDS));
        ends[chosen.index] = timeAt(workAt(now) + left - Math.floor(helper.saving * share));
        helper.readyAt = now + HELPER_CYCLE;
    }

    function nextEvent() {
        let next = lanes.some(canStart) ? calendar.nextStart(now) : Infinity;
        for (const { job } of lanes) if (job) next = Math.min(next, ends[job.index]);
        for (const job of held) next = Math.min(next, endOfWait(job));
        if (next === Infinity) return next;
        for (const { readyAt } of helpers) if (readyAt > now) next = Math.min(next, readyAt);
        return next;
    }

    for (const lane of lanes) if (lane.job) begin(lane, lane.job);
    for (const job of jobs) if (!job.isRunning && job.needs.length === 0) offer(job);

    for (; now < Infinity; now = nextEvent()) {
        finishDue();
        if (calendar.nextStart(now) === now)
            for (const lane of lanes) if (canStart(lane)) begin(lane, ready[lane.queue].take());
        for (const helper of helpers) if (helper.readyAt <= now) lendAHand(helper);
    }
    return { lanes, starts, ends };
}

/** When the last of some lanes' jobs ends. */
export const lastEnd = (lanes, ends) =>
    lanes.reduce((end, { jobs }) => Math.max(end, ends[jobs.at(-1)?.index] ?? 0), 0);
