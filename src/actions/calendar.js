// Keeps the phone's calendar in step with the stored reminders, whatever changed them.
import { isScheduled } from '../../core/reminders/reminderRules.js';
import { calendarEntryOf } from '../i18n/describeReminder';
import { keepInCalendar } from '../lib/calendar';
import { storedReminders, useCalendarFailed, useReminders } from '../store/reminders';
import { useSession } from '../store/session';
import { makeQueue } from './inTurn';

const inTurn = makeQueue();
// Also those that have left since launch, as at a sign-out, so that their entries go with them.
const heldIds = new Set();
let isWaiting = false;

// Removing an entry would take away its alarm's notification, which may be all that the player sees.
const needsEntry = (reminder) =>
    isScheduled(reminder) || (reminder.state === 'sent' && reminder.isUnseen);

async function write() {
    isWaiting = false;
    try {
        const entries = storedReminders().filter(needsEntry).map(calendarEntryOf);
        await keepInCalendar(entries, { installId: useSession.getState().installId, heldIds });
        useCalendarFailed.setState(false);
    } catch {
        useCalendarFailed.setState(true);
    }
}

export function syncCalendar() {
    for (const { id } of storedReminders()) heldIds.add(id);
    if (isWaiting) return;
    isWaiting = true;
    inTurn(write);
}

/** Gives the function that stops it. */
export const followInCalendar = () => useReminders.subscribe(syncCalendar);
