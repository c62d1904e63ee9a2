import { gameProblem } from './problems.js';

// The app gives up after 10 seconds, and would blame its own connection.
const PATIENCE_MS = 9000;

/** Fails a chain of look-ups that someone waits for. They carry on, so a retry finds them cached. */
export function withinPatience(work, patienceMs = PATIENCE_MS) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(gameProblem('gameUnreachable')), patienceMs);
        work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
