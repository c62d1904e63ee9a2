import {
    checkRoomForReminder,
    isDue,
    isScheduled,
    stateNow,
} from '../../core/reminders/reminderRules.js';
import { reminderCalls } from '../api/reminders';
import { newId } from '../lib/ids';
import { changeReminders, patchReminder, storedReminders, useReminders } from '../store/reminders';
import { isSignedIn } from '../store/session';
import { forThisPlayer } from './forThisPlayer';
import { makeQueue } from './inTurn';
import { Notifier } from './notifier';

const inTurn = makeQueue();

const synced = (reminder) => ({ ...reminder, isInAccount: true, isSynced: true });
const wasSettledElsewhere = (error) => error.code === 'reminderSettled';

/** Saves to the account, or for a guest to the device, and resolves to the saved reminder. */
export function addReminder(fields) {
    // Asked within the tap, as browsers require. The reminder is saved whatever the answer.
    if (useReminders.getState().permission === 'undetermined') Notifier.requestPermission();
    return inTurn(
        forThisPlayer(async (own) => {
            const reminder = { ...fields, id: newId() };
            checkRoomForReminder(reminder, storedReminders());
            const saved = isSignedIn() ? synced(await own(reminderCalls.save(reminder))) : reminder;
            Notifier.schedule(saved);
            return saved;
        }),
    );
}

export const cancelReminder = (reminder) =>
    inTurn(
        forThisPlayer(async () => {
            if (reminder.isInAccount) {
                await reminderCalls.save({ ...reminder, state: 'cancelled' }).catch((error) => {
                    if (!wasSettledElsewhere(error)) throw error;
                });
            }
            Notifier.cancel(reminder.id);
        }),
    );

/** Moves a reminder on and tells the player, unless another device or tab has done so. */
async function settle(reminder, state) {
    const isStillOurs = () =>
        storedReminders().some((kept) => kept.id === reminder.id && isScheduled(kept));
    if (!isStillOurs()) return;

    let [isSynced, isUnseen] = [false, true];
    if (reminder.isInAccount) {
        try {
            await reminderCalls.save({ ...reminder, state });
            isSynced = true;
        } catch (error) {
            // With the server out of reach, a reminder shown twice is better than one never shown.
            isUnseen = !wasSettledElsewhere(error);
        }
    }
    patchReminder(reminder.id, { state, isSynced, isUnseen });
    if (isUnseen && state === 'sent') Notifier.announce(reminder).catch(console.warn);
}

/** A reminder's war: null if there is none, undefined if that cannot be told now. */
const readWarOf = async ({ type, clanTag }) =>
    type === 'war'
        ? reminderCalls.war(clanTag).then(
              // A search looks the same as a league that the game is slow to show.
              ({ war, isSearching }) => (isSearching ? undefined : war),
              () => undefined,
          )
        : undefined;

async function review(reminder) {
    const war = await readWarOf(reminder);
    const state = stateNow(reminder, war, new Date());
    if (state !== 'scheduled') await settle(reminder, state);
}

const reviewAll = (isWanted) => Promise.all(storedReminders().filter(isWanted).map(review));

export const fireDueReminders = () =>
    inTurn(() => reviewAll((reminder) => isDue(reminder, new Date())));

/** Sends up what the account lacks. A reminder that it has no room for stays on the device. */
async function exchangeWithAccount(own) {
    const refused = [];
    for (const reminder of storedReminders().filter(({ isSynced }) => !isSynced)) {
        await own(reminderCalls.save(reminder)).catch((error) => {
            if (error.isPassing) throw error;
            if (!reminder.isInAccount && !wasSettledElsewhere(error)) refused.push(reminder);
        });
    }
    const { items } = await own(reminderCalls.list());
    changeReminders((known) => {
        const isUnseen = ({ id }) => known.some((kept) => kept.id === id && kept.isUnseen);
        return [
            ...refused,
            ...items.map((item) => ({ ...synced(item), isUnseen: isUnseen(item) })),
        ];
    });
}

/** On opening and on each return: fires what came due, syncs, and checks the wars again. */
export async function syncReminders() {
    await Notifier.permissionStatus();
    // First, or the server would save as expired a reminder that the player has yet to see.
    await fireDueReminders();
    await inTurn(
        forThisPlayer(async (own) => {
            if (isSignedIn()) await exchangeWithAccount(own);
            await reviewAll(isScheduled);
        }),
    );
}

export const dismissAlerts = () =>
    changeReminders((reminders) => reminders.map((kept) => ({ ...kept, isUnseen: false })));

export const forgetAccountReminders = () =>
    changeReminders((reminders) => reminders.filter(({ isInAccount }) => !isInAccount));
