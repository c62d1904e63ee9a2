import { create } from 'zustand';

import { listReminders } from '../../core/reminders/reminderRules.js';
import { createDeviceStore } from './createDeviceStore';

/**
 * Each reminder has the server's fields, and `isInAccount`, `isSynced` while the server has its
 * state, and `isUnseen` until the player dismisses its alert. `permission` is the last one known.
 * `remindsOfBuilders` is the board's switch.
 */
export const useReminders = createDeviceStore('reminders', {
    reminders: [],
    permission: 'undetermined',
    remindsOfBuilders: false,
});

/** Whether the last try at writing to the phone's calendar failed. */
export const useCalendarFailed = create(() => false);

export const storedReminders = () => useReminders.getState().reminders;

export const changeReminders = (change) =>
    useReminders.setState(({ reminders }) => ({ reminders: listReminders(change(reminders)) }));

export const patchReminder = (id, changes) =>
    changeReminders((all) => all.map((kept) => (kept.id === id ? { ...kept, ...changes } : kept)));
