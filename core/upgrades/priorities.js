// What the player's priorities do to the order of jobs.
import { DAY_SECONDS } from '../time.js';

/** Puts each pinned item's jobs, and all that they need, in the tier of its place in the list. */
export function setTiers(jobs, pinnedItems) {
    if (pinnedItems.length === 0) return;
    const places = new Map(pinnedItems.map((id) => [id, pinnedItems.indexOf(id)]));
    // Each job comes after its needs, so going backwards hands a tier all the way down.
    for (let index = jobs.length - 1; index >= 0; index -= 1) {
        const job = jobs[index];
        job.tier = places.get(job.id) ?? pinnedItems.length;
        for (const follower of job.followers) job.tier = Math.min(job.tier, follower.tier);
    }
}

/**
 * Within the laboratory's unpinned jobs, puts first the units that are nearest their top level, since
 * those are the ones that the player uses. It has one queue, so their order moves no finish.
 */
export function favourUsedUnits(jobs, pinnedItems) {
    const research = jobs.filter(({ queue }) => queue === 'laboratory');
    // A unit's last job is that of its top level.
    const tops = new Map(research.map(({ id, level }) => [id, level]));
    for (const job of research) {
        if (job.tier < pinnedItems.length) continue;
        const top = tops.get(job.id);
        job.tier += (top - job.level + 1) / Math.max(1, top - 1);
    }
}

/** The share of the coming year in which heroes may be down. */
function openShare({ start, heroesUp }) {
    const year = 365 * DAY_SECONDS;
    let closed = 0;
    for (const { from, to } of heroesUp)
        closed += Math.max(0, Math.min(to, start + year) - Math.max(from, start));
    return Math.max(0.1, 1 - closed / year);
}

/**
 * The least rank of each job, or null if heroes have no rules. Under a cap, all the hero work that
 * is less urgent than a job queues behind it, and windows stretch that time further.
 */
export function heroRanks(jobs, ranks, pace, builders) {
    if (pace.heroesAtOnce >= builders && pace.heroesUp.length === 0) return null;
    const room = Math.min(pace.heroesAtOnce, builders);
    const share = openShare(pace);
    const least = new Float64Array(jobs.length);
    const heroJobs = jobs.filter((job) => job.isHero);
    let behind = 0;
    for (const { index, seconds } of heroJobs.sort((a, b) => ranks[a.index] - ranks[b.index])) {
        behind += seconds;
        least[index] = Math.max(ranks[index], behind / room) / share;
    }
    return least;
}
