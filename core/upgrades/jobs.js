// A job is one level of one copy. A chain is a copy's jobs, each of which needs the one before.
import { RuleError } from '../RuleError.js';
import { groupOf, levelRows, queueOf } from './items.js';
import { JOB_LIMIT } from './vocabulary.js';

/**
 * `task` is 'level', 'build', 'merge', 'gearUp', 'supercharge', 'crafting', 'typed', 'other', or
 * 'unlisted' for a recorded job that is no item's.
 */
export function makeJob(item, { task, level = null, seconds, cost = 0, gateLevel = 0 }) {
    return {
        id: item.id ?? null,
        group: groupOf(item),
        queue: queueOf(item),
        resource: item.resource ?? null,
        task,
        level,
        fullSeconds: seconds,
        seconds,
        eventSeconds: seconds,
        cost,
        gateLevel,
        isRunning: false,
        isExtra: false,
        // Guardians count with the heroes in totals, but take no part in an attack.
        isHero: item.kind === 'hero' && queueOf(item) === 'builders',
        isGeared: false,
        timer: null,
        needs: [],
        // `{id, level, seconds}` for a job that waits for a building in the other realm.
        wait: null,
        // The rest are filled in as the job is chained and ordered.
        chain: null,
        followers: [],
        index: -1,
        tier: 0,
    };
}

/** The job of a timer, which is paid for already. */
export function runningJob(item, timer, level, task = timer.task ?? 'other') {
    const { seconds, queue, isExtra = false } = timer;
    const job = makeJob(item, { task, level, seconds });
    return Object.assign(job, { queue, isRunning: true, isExtra, timer });
}

/** A need that is never met, for a job that the tables make impossible. */
export const UNREACHABLE = Object.freeze(makeJob({}, { task: 'other', seconds: 0 }));

export function taskOfLevel(item, level) {
    if (level !== item.levels[0][0] || !item.counts) return 'level';
    return item.mergeOf?.length > 0 ? 'merge' : 'build';
}

/** `copyNumber` matters for the Builder Base's camps, which are priced by the copy. */
export function levelJobs(item, from, to, copyNumber) {
    return levelRows(item, from, to).map((row) => {
        const [level, , , , gateLevel] = row;
        const task = taskOfLevel(item, level);
        const copyRow = task === 'build' && item.copies?.find(([number]) => number === copyNumber);
        const [, seconds, cost] = copyRow || row;
        return makeJob(item, { task, level, seconds, cost, gateLevel });
    });
}

/** Collects chains, and refuses work that is too large before building all of it. */
export function makeChains() {
    const chains = [];
    let jobCount = 0;
    function add(item, jobs) {
        jobCount += jobs.length;
        if (jobCount > JOB_LIMIT) throw new RuleError('tooManyUpgrades', { limit: JOB_LIMIT });
        jobs.forEach((job, place) => {
            job.chain = chains.length;
            if (place > 0) job.needs.push(jobs[place - 1]);
        });
        chains.push({ item, jobs });
        return jobs;
    }
    return { chains, add };
}

/**
 * Makes each job wait for the building levels that it needs. `jobThatReaches(id, level)` gives the
 * job that brings a building to a level, or nothing if there is no need to wait.
 */
export function linkGates(chains, jobThatReaches) {
    for (const { item, jobs } of chains) {
        for (const job of jobs) {
            if (job.isRunning) continue;
            const isUnlock = item.unlock && job.level === item.levels[0][0];
            const unlock = isUnlock && jobThatReaches(...item.unlock);
            const gate = item.gate && job.gateLevel > 0 && jobThatReaches(item.gate, job.gateLevel);
            if (unlock) job.needs.push(unlock);
            if (gate && gate !== unlock) job.needs.push(gate);
        }
    }
}

/** Walls are instant, so they are a cost and not jobs. */
export function wallCost(item, from, to, copies = 1) {
    const costFrom = (level) =>
        copies * levelRows(item, level, to).reduce((sum, row) => sum + row[2], 0);
    const { resource: altResource, fromLevel = Infinity } = item.altResource ?? {};
    return {
        id: item.id,
        resource: item.resource,
        cost: costFrom(from),
        altResource,
        altCost: costFrom(Math.max(from, fromLevel - 1)),
    };
}
