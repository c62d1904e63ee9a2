import { listReminders } from '../../core/reminders/reminderRules.js';
import { createDeviceStore } from './createDeviceStore';

/**
 * Each reminder has the server's fields, and `isInAccount`, `isSynced` while the server has its
 * state, and `isUnseen` until the player dismisses its alert. `permission` is the last one known.
 */
export const useReminders = createDeviceStore('reminders', {
    reminders: [],
    permission: 'undetermined',
});

export const storedReminders = () => useReminders.getState().reminders;

export const changeReminders = (change) =>
    useReminders.setState(({ reminders }) => ({ reminders: listReminders(change(reminders)) }));

export const patchReminder = (id, changes) =>
    changeReminders((all) => all.map((kept) => (kept.id === id ? { ...kept, ...changes } : kept)));
