import { RuleError } from '../../core/RuleError.js';
import { checkNewPassword } from '../../core/accounts/credentials.js';
import { accountCalls } from '../api/account';
import { usePreferences } from '../store/preferences';
import { endLocalSession, isSignedIn, useSession } from '../store/session';
import { forThisPlayer } from './forThisPlayer';
import { makeQueue } from './inTurn';

const SHARED_CHOICES = ['theme', 'language'];
const inTurn = makeQueue();

/** The call may have reached the server, and only its answer have been lost. */
const isUnanswered = (error) => error.isOffline || error.status >= 500;

export async function signIn({ email, password }) {
    const { token, profile } = await accountCalls.signIn({ email, password });
    // A profile that was never given a choice does not overrule the device's, nor does it take it.
    for (const name of SHARED_CHOICES) {
        if (profile[name] !== 'system') usePreferences.setState({ [name]: profile[name] });
    }
    useSession.setState({ token, profile });
}

// The email whose Create account went unanswered, and which may therefore exist.
let unansweredEmail = null;

export async function register(details) {
    const { theme, language } = usePreferences.getState();
    try {
        const { token, profile } = await accountCalls.register({ ...details, theme, language });
        useSession.setState({ token, profile });
    } catch (error) {
        if (isUnanswered(error)) unansweredEmail = details.email;
        else if (error.code !== 'emailTaken' || unansweredEmail !== details.email) throw error;

        await signIn(details).catch((next) => {
            const isUnknown = error.isOffline && isUnanswered(next);
            throw isUnknown ? new RuleError('registerUnanswered') : error;
        });
    }
    unansweredEmail = null;
}

/** Signs out at once. If the server cannot be told, the token is gone from here and expires there. */
export function signOut() {
    accountCalls.signOut().catch(() => {});
    endLocalSession();
}

/** The server takes the same change again, so a retry is safe. */
export async function changePassword({ password, newPassword }) {
    checkNewPassword(newPassword, 'newPassword');
    await accountCalls.changePassword({ password, newPassword }).catch((error) => {
        throw error.isOffline ? new RuleError('passwordUnanswered') : error;
    });
}

const isGone = (error) => error.details?.reason === 'accountDeleted';

export async function deleteAccount() {
    try {
        await accountCalls.remove();
    } catch (error) {
        if (isGone(error)) return;
        if (!isUnanswered(error)) throw error;
        // Asking again is safe, and tells whether the first call arrived.
        await accountCalls.remove().catch((next) => {
            if (isGone(next)) return;
            throw next.isOffline ? new RuleError('deleteUnanswered') : next;
        });
    }
    if (isSignedIn()) endLocalSession({ isDeleted: true });
}

async function exchangeProfile(own) {
    const { token, profile: known, unsentChoices: sent } = useSession.getState();
    if (!token) return;
    const profile = await own(
        Object.keys(sent).length > 0 ? accountCalls.change(sent) : accountCalls.read(),
    );

    const waiting = Object.entries(useSession.getState().unsentChoices);
    const unsentChoices = Object.fromEntries(
        waiting.filter(([name, value]) => value !== sent[name]),
    );
    // Changed on another device since this one last looked.
    for (const name of SHARED_CHOICES) {
        if (!(name in unsentChoices) && profile[name] !== known[name]) {
            usePreferences.setState({ [name]: profile[name] });
        }
    }
    useSession.setState({ profile, unsentChoices });
}

/** Fetches the profile, and sends up a theme or language that this player chose on this device. */
export const syncProfile = () => inTurn(forThisPlayer(exchangeProfile));

/** The same where nobody waits for it. The next sync makes up for a server that is away. */
export const refreshProfile = () => syncProfile().catch(() => {});

export function choosePreference(change) {
    usePreferences.setState(change);
    if (!isSignedIn()) return;
    useSession.setState(({ unsentChoices }) => ({
        unsentChoices: { ...unsentChoices, ...change },
    }));
    refreshProfile();
}
