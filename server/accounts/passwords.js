import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

import { checkNewPassword, fitsPasswordLimit } from '../../core/accounts/credentials.js';
import { HttpProblem } from '../http/HttpProblem.js';

const WAITING_LIMIT = 200;

// bcryptjs is pure JavaScript: on the event loop, a burst of sign-ins would stall all browsing.
const workers = new Piscina({
    filename: new URL('./passwordWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: availableParallelism() > 2 ? 2 : 1,
    idleTimeout: 10_000,
    niceIncrement: 10,
});

function runInWorker(name, task) {
    if (workers.queueSize >= WAITING_LIMIT) throw new HttpProblem(429, 'serverBusy');
    return workers.run(task, { name });
}

export async function hashPassword(password) {
    checkNewPassword(password);
    return runInWorker('hash', { password });
}

export async function passwordMatches(password, passwordHash) {
    return fitsPasswordLimit(password) && runInWorker('compare', { password, passwordHash });
}
