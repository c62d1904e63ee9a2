// A nearly maxed village has few, long jobs, and longest-first can leave its builders uneven.
// Shaking the ranks a little and scheduling again usually finds a closer fit.
import { lastEnd } from './schedule.js';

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

/** The best schedule found, whose builders come closest to `bound`, and which never ends later. */
export function tighten(first, ranks, bound, scheduleWith) {
    if (ranks.length > MOST_JOBS) return first;
    const noise = steadyNoise();
    let best = { schedule: first, ranks, ...finishes(first) };

    const tries = Math.min(MOST_TRIES, EFFORT / ranks.length);
    for (let tried = 0; tried < tries && best.builders > bound * CLOSE_ENOUGH; tried += 1) {
        const strength = noise();
        const shaken = best.ranks.map((rank) => rank * (1 + strength * (noise() - 0.5)));
        const schedule = scheduleWith(shaken);
        const { builders, all } = finishes(schedule);
        if (builders < best.builders && all <= best.all)
            best = { schedule, ranks: shaken, builders, all };
    }
    return best.schedule;
}
