import { accountCalls } from '../api/account';
import { forgetDrafts } from '../store/drafts';
import { usePreferences } from '../store/preferences';
import { endLocalSession, useSession } from '../store/session';
import { forThisPlayer } from './forThisPlayer';
import { makeQueue } from './inTurn';

const inTurn = makeQueue();

// A profile that was never given a choice does not overrule the device's.
function adoptPreferences({ theme, language }) {
    const chosen = Object.entries({ theme, language }).filter(([, value]) => value !== 'system');
    usePreferences.setState(Object.fromEntries(chosen));
}

export async function signIn({ email, password }) {
    const { token, profile } = await accountCalls.signIn({ email, password });
    adoptPreferences(profile);
    useSession.setState({ token, profile });
}

export async function register(details) {
    const { theme, language } = usePreferences.getState();
    const { token, profile } = await accountCalls.register({ ...details, theme, language });
    useSession.setState({ token, profile });
}

/** Signs out at once. If the server cannot be told, the token is gone from here and expires there. */
export function signOut() {
    accountCalls.signOut().catch(() => {});
    endLocalSession();
}

export async function deleteAccount() {
    await accountCalls.remove();
    endLocalSession();
    // A calculator's draft is a copy of the plan last saved from it.
    forgetDrafts();
}

async function exchangeProfile(own) {
    const { token, profile: known } = useSession.getState();
    if (!token) return;

    const changes = Object.fromEntries(
        ['theme', 'language']
            .map((name) => [name, usePreferences.getState()[name]])
            .filter(([name, value]) => value !== known[name]),
    );
    const profile = await own(
        Object.keys(changes).length > 0 ? accountCalls.change(changes) : accountCalls.read(),
    );

    // Changed on another device since this one last looked.
    for (const name of ['theme', 'language']) {
        if (!(name in changes) && profile[name] !== known[name]) {
            usePreferences.setState({ [name]: profile[name] });
        }
    }
    useSession.setState({ profile });
}

/** Fetches the profile, and sends up a theme or language that was chosen on this device. */
export const syncProfile = () => inTurn(forThisPlayer(exchangeProfile));

/** The same where nobody waits for it. The next sync makes up for a server that is away. */
export const refreshProfile = () => syncProfile().catch(() => {});

export function choosePreference(change) {
    usePreferences.setState(change);
    refreshProfile();
}
