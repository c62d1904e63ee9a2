// Keeps what the device holds in step with the server and with who is signed in.
import { onReturn } from '../lib/shell';
import { useSession } from '../store/session';
import { showFailure } from '../store/toasts';
import { KEPT } from './kept';
import { handOverRecords } from './records';

const RESEND_MS = 20_000;

/** Starts one step of everything that is kept. One that fails keeps back no other. */
function runAll(step, ...given) {
    KEPT.forEach(async (thing) => {
        try {
            await thing[step]?.(...given);
        } catch (error) {
            // Being offline is no news here: the next return tries again.
            if (!error.isRetryable) showFailure(error);
        }
    });
}

function onSession({ token, profile, deletedId }, before) {
    if (token === before.token) return;
    handOverRecords();
    const userId = before.profile?.id;
    if (before.token && userId !== profile?.id) {
        runAll('forget', { userId, isDeleted: userId === deletedId });
    }
    if (token) runAll('sync');
}

/** Syncs now, at each sign-in and on each return. Gives the function that stops it. */
export function keepInSync() {
    handOverRecords();
    runAll('sync');
    const stopOnSession = useSession.subscribe(onSession);
    const stopOnReturn = onReturn(() => runAll('sync'));
    const timer = setInterval(() => runAll('resend'), RESEND_MS);
    return () => {
        stopOnSession();
        stopOnReturn();
        clearInterval(timer);
    };
}
