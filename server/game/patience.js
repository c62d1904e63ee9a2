import { gameProblem } from './problems.js';

// The app gives up after 10 seconds, and would blame its own connection.
const PATIENCE_MS = 9000;

/** What `work` gives within `ms`, or else undefined. It carries on either way. */
export const answerWithin = (work, ms) =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(resolve, ms);
        work.then(resolve, reject).finally(() => clearTimeout(timer));
    });

/** Fails a chain of look-ups that someone waits for. They carry on, so a retry finds them cached. */
export async function withinPatience(work, patienceMs = PATIENCE_MS) {
    const answer = await answerWithin(work, patienceMs);
    if (answer === undefined) throw gameProblem('gameUnreachable');
    return answer;
}
