// All that the device keeps for a player. Each line may have:
//   sync()     at launch, at sign-in and on each return to the app or the network
//   resend()   every 20 seconds; it returns at once when nothing waits
//   forget({userId, isDeleted})   when an account leaves the device; it may be async
import { queryClient } from '../api/queryClient';
import { discardSavedFiles } from '../lib/saveFile';
import { forgetDrafts } from '../store/drafts';
import { syncProfile } from './account';
import { forgetCopies, sendCopies, syncCopies } from './copying';
import { forgetAccountFavourites, resendFavourites, syncFavourites } from './favourites';
import { forgetPurchase, syncPurchase } from './purchase';
import { forgetRecords, resendRecords, syncRecords } from './records';
import { forgetAccountReminders, syncReminders } from './reminders';
import { forgetSetAside, reportSetAside } from './setAside';
import { syncTables } from './tables';
import { chooseVillage } from './villages';

export const KEPT = [
    { sync: syncCopies, resend: sendCopies, forget: forgetCopies },
    { sync: syncProfile },
    { sync: syncPurchase, forget: forgetPurchase },
    { sync: syncFavourites, resend: resendFavourites, forget: forgetAccountFavourites },
    { sync: syncRecords, resend: resendRecords, forget: forgetRecords },
    { sync: syncReminders, forget: forgetAccountReminders },
    { sync: syncTables },
    { sync: reportSetAside, forget: forgetSetAside },
    { forget: forgetDrafts },
    { forget: discardSavedFiles },
    { forget: () => chooseVillage(null) },
    { forget: () => queryClient.removeQueries({ queryKey: ['account'] }) },
];
