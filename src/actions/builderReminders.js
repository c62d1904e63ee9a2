import { followBuilders } from '../../core/reminders/builderReminders.js';
import { isForBuilder } from '../../core/reminders/reminderRules.js';
import { newId } from '../lib/ids';
import { changeReminders, storedReminders, useReminders } from '../store/reminders';
import { Notifier } from './notifier';

export function remindOfBuilders(isOn) {
    if (isOn) Notifier.askOnce();
    else changeReminders((reminders) => reminders.filter((kept) => !isForBuilder(kept)));
    useReminders.setState({ remindsOfBuilders: isOn });
}

/** `jobs` are all that builders are on, in every village. */
export function followJobs(jobs) {
    const followed = followBuilders(storedReminders(), jobs, new Date(), newId);
    if (followed !== storedReminders()) changeReminders(() => followed);
}
