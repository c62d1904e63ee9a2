// The account's side of reminders. Builders' reminders never go there.
import { areTwins, isForBuilder } from '../../core/reminders/reminderRules.js';
import { reminderCalls } from '../api/reminders';
import { changeReminders, storedReminders } from '../store/reminders';

const synced = (reminder) => ({ ...reminder, isInAccount: true, isSynced: true });
const wasSettledElsewhere = (error) => error.code === 'reminderSettled';

/** Resolves to the reminder to keep, which is an older one if the account has that war already. */
export const addToAccount = (reminder) =>
    reminderCalls.save(reminder).then(synced, (error) => {
        if (!error.isRetryable) throw error;
        // The next sync sends it under the same id, so a lost answer makes no twin.
        return { ...reminder, isInAccount: true, isSynced: false };
    });

/** Resolves to `{isSynced, isSettled}`. What the account has not heard goes with the next sync. */
export async function tellAccount(reminder) {
    if (!reminder.isInAccount) return { isSynced: false };
    return reminderCalls.save(reminder).then(
        () => ({ isSynced: true }),
        (error) => ({ isSynced: false, isSettled: wasSettledElsewhere(error) }),
    );
}

/** Sends up what the account lacks. A reminder that it has no room for stays on the device. */
export async function exchangeWithAccount(own) {
    let { items } = await own(reminderCalls.list());
    // A war that was set on another device too keeps the account's reminder.
    const isSecond = (reminder) =>
        !items.some(({ id }) => id === reminder.id) &&
        items.some((item) => areTwins(item, reminder));
    const unsent = storedReminders().filter(
        (reminder) => !reminder.isSynced && !isForBuilder(reminder) && !isSecond(reminder),
    );

    const refused = [];
    for (const reminder of unsent) {
        await own(reminderCalls.save(reminder)).catch((error) => {
            if (error.isRetryable) throw error;
            if (!wasSettledElsewhere(error)) refused.push(reminder);
        });
    }
    if (unsent.length > 0) ({ items } = await own(reminderCalls.list()));

    changeReminders((known) => {
        const isUnseen = ({ id }) => known.some((kept) => kept.id === id && kept.isUnseen);
        return [
            ...known.filter(isForBuilder),
            ...refused.filter(({ id }) => !items.some((item) => item.id === id)),
            ...items.map((item) => ({ ...synced(item), isUnseen: isUnseen(item) })),
        ];
    });
}
