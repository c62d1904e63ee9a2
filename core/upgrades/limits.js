// Why a queue cannot finish sooner: the largest of four lower bounds on its time.
import { workIn } from './jobGraph.js';

/** For each job, its earliest end with workers to spare, and the need that decides it. */
function criticalPaths(jobs, secondsOf) {
    const paths = [];
    for (const job of jobs) {
        let through = null;
        for (const need of job.needs)
            if (!through || paths[need.index].end > paths[through.index].end) through = need;
        const start = through ? paths[through.index].end : 0;
        const end = Math.max(start, job.wait?.seconds ?? 0) + secondsOf(job);
        paths.push({ end, through: start > 0 ? through : null });
    }
    return paths;
}

const gateLimit = ({ id, level }, seconds) => ({ kind: 'gate', id, level, seconds });

function pathLimit(last, paths) {
    const seconds = paths[last.index].end;
    let gate = last;
    while (gate && gate.chain === last.chain) gate = paths[gate.index].through;
    return gate ? gateLimit(gate, seconds) : { kind: 'chain', id: last.id, seconds };
}

/**
 * Gives a function from a queue to its limit, `{kind, seconds, id?, level?}`: 'work' is all of it
 * shared evenly, 'chain' is one item alone, 'gate' is a building with all that waits for it, and
 * 'heroes' is their work shared among as many as may be down at once, after any gate.
 */
export function limitFinder({ jobs, gates, crews, pace }, secondsOf) {
    const paths = criticalPaths(jobs, secondsOf);

    function heroSeconds() {
        if (pace.heroesAtOnce === Infinity) return 0;
        const inTurns = (some) =>
            workIn('builders', some, (job) => (job.isHero ? secondsOf(job) : 0)) /
            pace.heroesAtOnce;
        let seconds = inTurns(jobs);
        for (const [gate, behind] of gates) {
            const waiting = inTurns(behind);
            if (waiting > 0) seconds = Math.max(seconds, paths[gate.index].end + waiting);
        }
        return seconds;
    }

    return (queue) => {
        const shared = (some) => workIn(queue, some, secondsOf) / crews[queue];
        let limit = { kind: 'work', seconds: shared(jobs) };
        for (const job of jobs) {
            if (job.queue === queue && job.seconds > 0 && paths[job.index].end > limit.seconds)
                limit = pathLimit(job, paths);
        }
        for (const [gate, behind] of gates) {
            const waiting = shared(behind);
            const seconds = paths[gate.index].end + waiting;
            if (waiting > 0 && seconds > limit.seconds) limit = gateLimit(gate, seconds);
        }
        const seconds = queue === 'builders' ? heroSeconds() : 0;
        return seconds > limit.seconds ? { kind: 'heroes', seconds } : limit;
    };
}
