// Limits on guessing passwords and on making accounts. Tries count as they start, so a burst cannot
// outrun the count.
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import { HOUR_MS, MINUTE_MS } from '../../core/time.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { createTallies } from '../http/tally.js';
import { passwordMatches } from './passwords.js';
import { isKnownPlace } from './places.js';

const GUESS_MINUTES = 15;
const GUESSES_FROM_ONE_NETWORK = 10;
const GUESSES_FROM_UNKNOWN_NETWORKS = 100;
export const NEW_ACCOUNTS_AN_HOUR = 30;
const WAITING_FROM_ONE_NETWORK = 50;

export function createDoorkeeper({ db, now, settings }) {
    const takeGuess = createTallies(now, GUESS_MINUTES * MINUTE_MS);
    const takeNewAccount = createTallies(now, HOUR_MS);
    const queues = new LRUCache({ max: 1000, memoMethod: () => new PQueue({ concurrency: 2 }) });

    /** Hashing is slow, so one network's flood must wait behind itself, not ahead of everyone. */
    function inTurn(network, hashing) {
        const queue = queues.memo(network);
        if (queue.size >= WAITING_FROM_ONE_NETWORK) throw new HttpProblem(429, 'serverBusy');
        return queue.add(hashing);
    }

    /** Counts a guess against each `[key, limit]`, or against none. */
    function countGuess(limits) {
        const tallies = limits.map(([key, limit]) => takeGuess(key, limit));
        const giveBack = () => tallies.filter(Boolean).forEach((tally) => (tally.count -= 1));
        if (tallies.every(Boolean)) return { fromHere: tallies[0], giveBack };
        giveBack();
        throw new HttpProblem(429, 'tooManySignIns', { minutes: GUESS_MINUTES });
    }

    /** Tells whether `password` is the user's; `user` is missing if no account has the email. */
    async function checkPassword({ email, user, password, network }) {
        // Guesses are at one password, so a new one, from any process, lifts the lock.
        const target = `${email} ${user?.passwordHash}`;
        const limits = [[`${target} ${network}`, GUESSES_FROM_ONE_NETWORK]];
        if (!(await isKnownPlace(db, user?.id, network))) {
            limits.push([target, GUESSES_FROM_UNKNOWN_NETWORKS]);
        }
        const { fromHere, giveBack } = countGuess(limits);

        let isRight;
        try {
            isRight = await inTurn(network, () => passwordMatches(password, user?.passwordHash));
        } finally {
            // Only a wrong password counts. A fault of ours is no guess.
            if (isRight !== false) giveBack();
        }
        if (isRight) fromHere.count = 0;
        return isRight;
    }

    /** Runs `create`, which makes an account, unless the network has made its share. */
    async function admitNewAccount(network, create) {
        const limit = settings.rateLimit > 0 ? NEW_ACCOUNTS_AN_HOUR : Infinity;
        const tally = takeNewAccount(network, limit);
        if (!tally) throw new HttpProblem(429, 'tooManyAccounts');
        try {
            return await inTurn(network, create);
        } catch (error) {
            tally.count -= 1;
            throw error;
        }
    }

    return { checkPassword, admitNewAccount };
}
