// Keeps what the device holds in step with the server and with who is signed in.
import { queryClient } from '../api/queryClient';
import { onReturn } from '../lib/shell';
import { useSession } from '../store/session';
import { showFailure } from '../store/toasts';
import { syncProfile } from './account';
import { sendCopies } from './copying';
import { forgetAccountFavourites, syncFavourites } from './favourites';
import { forgetAccountPlans, syncPlans } from './plans';
import { syncPurchase } from './purchase';
import { forgetAccountReminders, syncReminders } from './reminders';
import { syncTables } from './tables';

const SYNCS = [
    sendCopies,
    syncProfile,
    syncPurchase,
    syncFavourites,
    syncPlans,
    syncReminders,
    syncTables,
];

function syncAll() {
    for (const sync of SYNCS) {
        // Being offline is no news here: the next return tries again.
        sync().catch((error) => error.isPassing || showFailure(error));
    }
}

function forgetAccount() {
    forgetAccountFavourites();
    forgetAccountPlans();
    forgetAccountReminders();
    queryClient.removeQueries({ queryKey: ['account'] });
}

/** Syncs now, at each sign-in and on each return. Gives the function that stops it. */
export function keepInSync() {
    syncAll();
    const stopOnSession = useSession.subscribe(({ token }, before) => {
        if (token === before.token) return;
        if (before.token) forgetAccount();
        if (token) syncAll();
    });
    const stopOnReturn = onReturn(syncAll);
    return () => {
        stopOnSession();
        stopOnReturn();
    };
}
