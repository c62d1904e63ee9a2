// A nearly maxed village has few, long jobs, and longest-first can leave its builders uneven.
// Shaking the ranks a little and scheduling again usually finds a closer fit.
import { lastEnd } from './scheduler.js';

const CLOSE_ENOUGH = 1.005;
const MOST_JOBS = 300;
// The tries times the jobs, which bounds the time spent.
const EFFORT = 8000;
const MOST_TRIES = 200;

/** The same numbers from 0 to 1 on every run, so that a saved plan keeps its result. */
function steadyNoise() {
    let state = 1;
    return () => {
        state = (state * 48271) % 2147483647;
        return state / 2147483647;
    };
}

function finishes({ lanes, ends }) {
    const builders = lanes.filter(({ queue }) => queue === 'builders');
    return { builders: lastEnd(builders, ends), all: lastEnd(lanes, ends) };
}

/**
 * From a first `{ranks, run}`, the best one found: its builders come closest to their lower bound,
 * and it never ends later.
 */
export function tighten(first, findBound, runWith) {
    if (first.ranks.length > MOST_JOBS) return first;
    const bound = findBound();
    const noise = steadyNoise();
    let best = { ...first, ...finishes(first.run) };

    const tries = Math.min(MOST_TRIES, EFFORT / first.ranks.length);
    for (let tried = 0; tried < tries && best.builders > bound * CLOSE_ENOUGH; tried += 1) {
        const strength = noise();
        const ranks = best.ranks.map((rank) => rank * (1 + strength * (noise() - 0.5)));
        const run = runWith(ranks);
        const { builders, all } = finishes(run);
        if (builders < best.builders && all <= best.all) best = { ranks, run, builders, all };
    }
    return best;
}
