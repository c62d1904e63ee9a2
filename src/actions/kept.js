// All that the device keeps for a player. Each line may have:
//   sync()     at launch, at sign-in and on each return to the app or the network
//   resend()   every 20 seconds; it returns at once when nothing waits
//   forget({userId, isDeleted})   when an account leaves the device; it may be async
import { queryClient } from '../api/queryClient';
import { forgetDrafts } from '../store/drafts';
import { syncProfile } from './account';
import { sendCopies } from './copying';
import { forgetAccountFavourites, syncFavourites } from './favourites';
import { forgetPurchase, syncPurchase } from './purchase';
import { forgetRecords, resendRecords, syncRecords } from './records';
import { forgetAccountReminders, syncReminders } from './reminders';
import { discardSetAside, reportSetAside } from './setAside';
import { syncTables } from './tables';

export const KEPT = [
    { sync: sendCopies, resend: sendCopies },
    { sync: syncProfile },
    { sync: syncPurchase, forget: forgetPurchase },
    { sync: syncFavourites, forget: forgetAccountFavourites },
    { sync: syncRecords, resend: resendRecords, forget: forgetRecords },
    { sync: syncReminders, forget: forgetAccountReminders },
    { sync: syncTables },
    { sync: reportSetAside, forget: ({ isDeleted }) => isDeleted && discardSetAside() },
    { forget: forgetDrafts },
    { forget: () => queryClient.removeQueries({ queryKey: ['account'] }) },
];
