// The local Notifier. It keeps reminders in the device's storage and fires them in the foreground.
// On a phone it also keeps them in the calendar, whose alarms ring while the app is closed.
import { isDue, isScheduled } from '../../core/reminders/reminderRules.js';
import { MINUTE_MS } from '../../core/time.js';
import { alertLine, reminderTitle } from '../i18n/describeReminder';
import { askPermission, raiseAlert, readPermission } from '../lib/systemAlerts';
import { changeReminders, patchReminder, storedReminders, useReminders } from '../store/reminders';
import { followInCalendar, syncCalendar } from './calendar';

function remember(permission) {
    if (permission !== useReminders.getState().permission) useReminders.setState({ permission });
    syncCalendar();
    return permission;
}

/** Calls `onDue` whenever a reminder's time has come. Gives the function that stops it. */
function watch(onDue) {
    let timer;
    function wait() {
        clearTimeout(timer);
        const next = storedReminders().find(isScheduled);
        if (!next) return;
        // Timers stand still while a device sleeps, so the clock is read at least once a minute.
        const waitMs = Math.min(MINUTE_MS, Date.parse(next.fireAt) - Date.now());
        timer = setTimeout(() => (isDue(next, new Date()) ? onDue() : wait()), waitMs);
    }
    wait();
    const stopListening = useReminders.subscribe(wait);
    const stopFollowing = followInCalendar();
    return () => {
        stopFollowing();
        stopListening();
        clearTimeout(timer);
    };
}

export const Notifier = {
    schedule: (reminder) =>
        changeReminders((all) => [...all.filter(({ id }) => id !== reminder.id), reminder]),
    cancel: (id) => patchReminder(id, { state: 'cancelled' }),
    permissionStatus: async () => remember(await readPermission()),
    requestPermission: async () => remember(await askPermission()),
    watch,

    /** Asks unless it has before. Call it within the tap, as browsers require. */
    askOnce() {
        if (useReminders.getState().permission !== 'undetermined') return;
        Notifier.requestPermission().catch(console.warn);
    },

    /** The system's part of firing. The alert inside the app shows whatever the permission. */
    announce(reminder) {
        const [title, line] = [reminderTitle(reminder), alertLine(reminder, new Date())];
        return raiseAlert({ id: reminder.id, title, line });
    },
};
