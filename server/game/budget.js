import { gameProblem } from './problems.js';
import { createRota } from './rota.js';

// A little over a second, since requests do not arrive as evenly as they leave.
const TURN_MS = 1050;

function createJob(task) {
    const job = { hasStarted: false, addresses: new Set() };
    job.result = new Promise((resolve) => {
        job.start = () => {
            job.hasStarted = true;
            resolve(task());
        };
    });
    return job;
}

/**
 * Shares out the game's allowance. `perSecond` tasks start in any one second, each holding its turn
 * for that second, since a fixed window would let twice as many through at its edge. Background
 * tasks go first, up to `backgroundPerSecond`, and errands take the other turns by rota.
 *
 * Gives `(key, task, errand)`, with no errand for the background. Those who ask for one `key` share
 * one task, which starts at the first of their turns.
 */
export function createBudget({ perSecond, backgroundPerSecond, ...queueLimits }) {
    const jobs = new Map();
    const rota = createRota(queueLimits);
    const background = [];
    const held = { background: 0, live: 0 };
    let isSpacing = false;

    function nextTurn() {
        if (background.length > 0 && held.background < backgroundPerSecond) {
            return { job: background.shift(), share: 'background' };
        }
        return { job: rota.next(), share: 'live' };
    }

    /** Tells whether a job was started. */
    function startNext() {
        if (isSpacing || held.background + held.live >= perSecond) return false;
        let turn = nextTurn();
        while (turn.job?.hasStarted) turn = nextTurn();
        if (!turn.job) return false;

        held[turn.share] += 1;
        setTimeout(() => {
            held[turn.share] -= 1;
            serveQueue();
        }, TURN_MS);
        turn.job.start();
        return true;
    }

    // One at a time. In bursts, whoever asks for one thing after another would get one a second.
    function serveQueue() {
        if (!startNext()) return;
        isSpacing = true;
        setTimeout(() => {
            isSpacing = false;
            serveQueue();
        }, TURN_MS / perSecond);
    }

    return async function inBudget(key, task, errand) {
        const hasRoom = !errand || rota.hasRoomFor(errand);
        if (!jobs.has(key)) {
            if (!hasRoom) throw gameProblem('gameRateLimited');
            jobs.set(
                key,
                createJob(() => task().finally(() => jobs.delete(key))),
            );
        }
        const job = jobs.get(key);
        if (hasRoom && !job.hasStarted && !job.addresses.has(errand?.address)) {
            job.addresses.add(errand?.address);
            if (errand) rota.add(errand, job);
            else background.push(job);
            startNext();
        }
        return job.result;
    };
}
