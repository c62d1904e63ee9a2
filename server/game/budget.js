import PQueue from 'p-queue';

import { gameProblem } from './problems.js';

// A little over a second, since requests do not arrive as evenly as they leave.
const TURN_MS = 1050;

/**
 * Lets `perSecond` tasks start in any one second, and refuses more than `queueLimit` waiting ones.
 * A task holds its turn for that second; a fixed window would let twice as many through at its edge.
 */
export function createBudget({ perSecond, queueLimit }) {
    const turns = new PQueue({ concurrency: perSecond });

    return (task) =>
        new Promise((resolve, reject) => {
            if (turns.size >= queueLimit) return reject(gameProblem('gameRateLimited'));
            turns.add(() => {
                resolve(task());
                return new Promise((release) => setTimeout(release, TURN_MS));
            });
        });
}
