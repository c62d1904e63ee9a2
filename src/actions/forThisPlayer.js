import { CallFailure } from '../api/CallFailure';
import { useSession } from '../store/session';

/**
 * Binds a task to whoever is signed in now, or to the guest. It does not start once that player has
 * left, and it awaits each call through `own(call)`, which fails likewise. So nothing of theirs
 * comes back to the device after a sign-out, or goes to the next account.
 */
export function forThisPlayer(task) {
    const { token } = useSession.getState();
    function checkPlayer() {
        if (useSession.getState().token !== token) {
            throw new CallFailure(401, { code: 'sessionEnded' });
        }
    }
    return () => {
        checkPlayer();
        return task((call) => call.finally(checkPlayer));
    };
}
