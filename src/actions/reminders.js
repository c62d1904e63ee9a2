import {
    areTwins,
    checkRoomForReminders,
    isDue,
    isForBuilder,
    isScheduled,
    roundChanges,
    stateNow,
} from '../../core/reminders/reminderRules.js';
import { VILLAGES } from '../../core/villages/villageKind.js';
import { reminderCalls } from '../api/reminders';
import { newId } from '../lib/ids';
import { storeOf, storedRecords } from '../store/records';
import { changeReminders, patchReminder, storedReminders, useReminders } from '../store/reminders';
import { isSignedIn } from '../store/session';
import { forThisPlayer } from './forThisPlayer';
import { makeQueue } from './inTurn';
import { Notifier } from './notifier';
import { addToAccount, exchangeWithAccount, tellAccount } from './reminderAccount';

const inTurn = makeQueue();

/** The stored reminder, unless it has been settled or has left the device. */
const stillScheduled = ({ id }) =>
    storedReminders().find((kept) => kept.id === id && isScheduled(kept));

/** Resolves to the saved reminders. A war that has one already gets no second. */
export function addReminders(wanted) {
    // They are saved whatever the answer.
    Notifier.askOnce();
    return inTurn(
        forThisPlayer(async (own) => {
            const added = wanted
                .filter((fields) => !storedReminders().some((kept) => areTwins(kept, fields)))
                .map((fields) => ({ ...fields, id: newId() }));
            checkRoomForReminders(added, storedReminders());

            async function save(reminder) {
                const saved = isSignedIn() ? await own(addToAccount(reminder)) : reminder;
                Notifier.schedule(saved);
                return saved;
            }
            return Promise.all(added.map(save));
        }),
    );
}

async function cancel(reminder) {
    const { isSynced, isSettled } = await tellAccount({ ...reminder, state: 'cancelled' });
    Notifier.cancel(reminder.id);
    patchReminder(reminder.id, { isSynced });
    return { ...reminder, isSynced: isSynced || isSettled };
}

/** Resolves to those that were cancelled. */
export const cancelReminders = (reminders) =>
    inTurn(() => Promise.all(reminders.map(stillScheduled).filter(Boolean).map(cancel)));

/** Moves a reminder on and tells the player, unless another device or tab has done so. */
async function review(reminder, war) {
    const moved = roundChanges(reminder, war);
    const state = stateNow({ ...reminder, ...moved }, war, new Date());
    if ((state === 'scheduled' && !moved) || !stillScheduled(reminder)) return;

    const changed = { ...reminder, ...moved, state };
    const { isSynced, isSettled } = await tellAccount(changed);
    // With the server out of reach, a reminder shown twice is better than one never shown.
    const isUnseen = state !== 'scheduled' && !isSettled;
    patchReminder(reminder.id, { ...moved, state, isSynced, isUnseen });
    if (isUnseen && state === 'sent') Notifier.announce(changed).catch(console.warn);
}

/** A clan's war: null if there is none, undefined if that cannot be told now. */
const readWar = (clanTag) =>
    reminderCalls.war(clanTag).then(
        // A search looks the same as a league that the game is slow to show.
        ({ war, isSearching }) => (isSearching ? undefined : war),
        () => undefined,
    );

function reviewAll(isWanted) {
    const reminders = storedReminders().filter(isWanted);
    const clanTags = new Set(reminders.flatMap(({ clanTag }) => clanTag ?? []));
    const wars = new Map([...clanTags].map((clanTag) => [clanTag, readWar(clanTag)]));
    return Promise.all(
        reminders.map(async (reminder) => review(reminder, await wars.get(reminder.clanTag))),
    );
}

const fireDueReminders = () => inTurn(() => reviewAll((reminder) => isDue(reminder, new Date())));

/** On opening and on each return: fires what came due, syncs, and checks the wars again. */
export async function syncReminders() {
    // A calendar that cannot be read must not keep the app's own alert back.
    await Notifier.permissionStatus().catch(console.warn);
    // First, or the server would save as expired a reminder that the player has yet to see.
    await fireDueReminders();
    await inTurn(
        forThisPlayer(async (own) => {
            if (isSignedIn()) await exchangeWithAccount(own);
            await reviewAll(isScheduled);
        }),
    );
}

/** A builder's reminder goes with its village, be that deleted or signed out. */
function dropOrphans() {
    const villageIds = storedRecords(VILLAGES).map(({ id }) => id);
    const isOrphan = (kept) => isForBuilder(kept) && !villageIds.includes(kept.villageId);
    if (!storedReminders().some(isOrphan)) return;
    changeReminders((reminders) => reminders.filter((kept) => !isOrphan(kept)));
}

/** Fires reminders for as long as the app is open. Gives the function that stops it. */
export function watchReminders() {
    const stops = [Notifier.watch(fireDueReminders), storeOf(VILLAGES).subscribe(dropOrphans)];
    return () => stops.forEach((stop) => stop());
}

export const dismissAlerts = () =>
    changeReminders((reminders) => reminders.map((kept) => ({ ...kept, isUnseen: false })));

export function forgetAccountReminders() {
    useReminders.setState({ remindsOfBuilders: false });
    changeReminders((all) => all.filter((kept) => !kept.isInAccount && !isForBuilder(kept)));
}
