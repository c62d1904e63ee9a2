// The local Notifier: it keeps reminders in the device's storage and fires them in the foreground.
// One that reaches a closed app would take its place behind `schedule`, `cancel` and `permissionStatus`.
import { isDue, isScheduled } from '../../core/reminders/reminderRules.js';
import { MINUTE_MS } from '../../core/time.js';
import { alertLine, reminderTitle } from '../i18n/describeReminder';
import { askPermission, raiseAlert, readPermission } from '../lib/systemAlerts';
import { changeReminders, patchReminder, storedReminders, useReminders } from '../store/reminders';

const lastKnown = () => useReminders.getState().permission;

function remember(permission) {
    if (permission !== lastKnown()) useReminders.setState({ permission });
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
    return () => {
        stopListening();
        clearTimeout(timer);
    };
}

export const Notifier = {
    schedule: (reminder) => changeReminders((reminders) => [...reminders, reminder]),
    cancel: (id) => patchReminder(id, { state: 'cancelled' }),
    permissionStatus: async () => remember(await readPermission(lastKnown)),
    requestPermission: async () => remember(await askPermission()),
    watch,

    /** The system's part of firing. The alert inside the app shows whatever the permission. */
    async announce(reminder) {
        if ((await Notifier.permissionStatus()) === 'denied') return;
        const [title, line] = [reminderTitle(reminder), alertLine(reminder, new Date())];
        await raiseAlert({ id: reminder.id, title, line });
    },
};
