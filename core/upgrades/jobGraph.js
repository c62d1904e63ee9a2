// Which jobs are planned, in what order they can follow each other, and what waits on each.
import { UNREACHABLE } from './jobs.js';

/** The wanted jobs, with all that they need: a left-out Hero Hall is still raised for a hero. */
function withTheirNeeds(jobs, isWanted) {
    const kept = new Set(jobs.filter(isWanted));
    for (const job of kept) for (const need of job.needs) kept.add(need);
    return jobs.filter((job) => kept.has(job));
}

/**
 * Gives the jobs `ordered` so that each comes after its needs, with `index` and `followers` set.
 * Those whose needs cannot be met, or go round in a circle, are `blocked`.
 */
export function orderJobs(allJobs, isWanted) {
    const jobs = withTheirNeeds(allJobs, isWanted);
    const unmet = new Map(jobs.map((job) => [job, job.needs.length]));
    for (const job of jobs)
        for (const need of job.needs) if (need !== UNREACHABLE) need.followers.push(job);

    const ordered = jobs.filter((job) => job.needs.length === 0);
    for (let index = 0; index < ordered.length; index += 1) {
        ordered[index].index = index;
        for (const follower of ordered[index].followers) {
            unmet.set(follower, unmet.get(follower) - 1);
            if (unmet.get(follower) === 0) ordered.push(follower);
        }
    }

    const blocked = jobs.filter((job) => job.index < 0);
    if (blocked.length > 0)
        for (const job of ordered) job.followers = job.followers.filter(({ index }) => index >= 0);
    return { ordered, blocked };
}

/** For each gate, a job that another item waits for, every job that cannot start before it ends. */
export function jobsBehindGates(jobs) {
    const gates = jobs.filter((job) => job.followers.some(({ chain }) => chain !== job.chain));
    return new Map(
        gates.map((gate) => {
            const behind = new Set(gate.followers);
            for (const job of behind) for (const follower of job.followers) behind.add(follower);
            return [gate, [...behind]];
        }),
    );
}

export const workIn = (queue, jobs, secondsOf) =>
    jobs.reduce((sum, job) => (job.queue === queue ? sum + secondsOf(job) : sum), 0);

/**
 * How urgent each job is: the least time from its start to the end of all that waits on it.
 * Research behind a gate adds up, since it has one queue. With nothing waiting, it is the job's time.
 * `least` raises some jobs' ranks, and with them those of their needs.
 */
export function rankJobs(jobs, gates, crews, least) {
    const ranks = new Float64Array(jobs.length);
    for (let index = jobs.length - 1; index >= 0; index -= 1) {
        const job = jobs[index];
        let after = 0;
        for (const follower of job.followers) after = Math.max(after, ranks[follower.index]);
        if (gates.has(job)) {
            for (const [queue, size] of Object.entries(crews)) {
                const waiting = workIn(queue, gates.get(job), ({ seconds }) => seconds);
                after = Math.max(after, waiting / size);
            }
        }
        ranks[index] = Math.max(job.seconds + after, least?.[index] ?? 0);
    }
    return ranks;
}
