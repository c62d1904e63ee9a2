// Fires reminders for as long as the app is open.
import { useEffect } from 'react';

import { Notifier } from '../../actions/notifier';
import { fireDueReminders } from '../../actions/reminders';
import { useReminders } from '../../store/reminders';
import ReminderAlerts from './ReminderAlerts';

export default function ReminderWatch() {
    const unseen = useReminders(({ reminders }) => reminders).filter(({ isUnseen }) => isUnseen);
    useEffect(() => Notifier.watch(fireDueReminders), []);
    return unseen.length > 0 ? <ReminderAlerts reminders={unseen} /> : null;
}
