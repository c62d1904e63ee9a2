import { checkNewPassword, fitsPasswordLimit } from '../../core/accounts/credentials.js';
import { runAside } from '../aside/runAside.js';

// bcryptjs is pure JavaScript: on the event loop, a burst of sign-ins would stall all browsing.
const run = runAside(new URL('./hashing.js', import.meta.url), {
    isSmall: true,
    waitingLimit: 200,
    idleMs: 30_000,
});

export async function hashPassword(password) {
    checkNewPassword(password);
    return run('hash', password);
}

export async function passwordMatches(password, passwordHash) {
    return fitsPasswordLimit(password) && run('compare', password, passwordHash);
}
