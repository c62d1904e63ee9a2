import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../../core/time.js';
import { HttpProblem } from '../http/HttpProblem.js';

const WINDOW_MINUTES = 15;
// The tight limit is by address too, so that one stranger cannot lock a player out.
const PER_EMAIL_AND_ADDRESS = 10;
const PER_EMAIL = 100;

/** Counts sign-in attempts as they start, so a burst cannot outrun the count. */
export function createSignInLimiter(now) {
    const tallies = new LRUCache({ max: 50_000 });

    function count(key, limit) {
        const time = now().getTime();
        let tally = tallies.get(key);
        if (!tally || tally.until <= time) {
            tally = { attempts: 0, until: time + WINDOW_MINUTES * MINUTE_MS };
            tallies.set(key, tally);
        }
        if (tally.attempts >= limit) {
            throw new HttpProblem(429, 'tooManySignIns', { minutes: WINDOW_MINUTES });
        }
        tally.attempts += 1;
        return tally;
    }

    /** Counts one attempt, and gives the function to call if it succeeds. */
    return function admit(email, address) {
        const fromHere = count(`${email} ${address}`, PER_EMAIL_AND_ADDRESS);
        const overall = count(email, PER_EMAIL);
        return () => {
            fromHere.attempts = 0;
            overall.attempts -= 1;
        };
    };
}
