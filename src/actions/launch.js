import Ionicons from '@expo/vector-icons/Ionicons';

import { dropExpiredAnswers } from '../api/queryClient';
import { applyLanguage } from '../i18n';
import { newId } from '../lib/ids';
import { keepAppForOffline } from '../lib/shell';
import { whenStoresLoaded } from '../store';
import { usePreferences } from '../store/preferences';
import { useSession } from '../store/session';
import { showFailure } from '../store/toasts';

const CHORES_WAIT_MS = 1500;

/** A language that cannot be downloaded leaves the app in the one that it has. */
export const applyChosenLanguage = () =>
    applyLanguage(usePreferences.getState().language).catch(() => showFailure({ code: 'offline' }));

/** All that the first screen needs. None of it waits for the API. */
export async function prepareLaunch() {
    // Asked for now, the font is there for the first icons, which then need no second drawing.
    Ionicons.loadFont().catch(console.warn);
    await whenStoresLoaded();
    if (!useSession.getState().installId) useSession.setState({ installId: newId() });
    await applyChosenLanguage();
}

/** Chores that would hold up the first cards, once those are up. Gives the function that stops it. */
export function tidyAfterLaunch(preload) {
    const timer = setTimeout(async () => {
        dropExpiredAnswers();
        // The worker fetches the same files, and must find these in the browser's cache.
        await preload();
        keepAppForOffline();
    }, CHORES_WAIT_MS);
    return () => clearTimeout(timer);
}
