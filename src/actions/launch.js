import { dropExpiredAnswers } from '../api/queryClient';
import { applyLanguage } from '../i18n';
import { newId } from '../lib/ids';
import { keepAppForOffline } from '../lib/shell';
import { whenStoresLoaded } from '../store';
import { usePreferences } from '../store/preferences';
import { useSession } from '../store/session';
import { showFailure } from '../store/toasts';

/** A language that cannot be downloaded leaves the app in the one that it has. */
export const applyChosenLanguage = () =>
    applyLanguage(usePreferences.getState().language).catch(() => showFailure({ code: 'offline' }));

/** All that the first screen needs. None of it waits for the API. */
export async function prepareLaunch() {
    await whenStoresLoaded();
    if (!useSession.getState().installId) useSession.setState({ installId: newId() });
    await applyChosenLanguage();
    dropExpiredAnswers();
    keepAppForOffline();
}
