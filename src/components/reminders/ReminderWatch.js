import { useEffect } from 'react';

import { watchReminders } from '../../actions/reminders';
import ReminderLayer from './ReminderLayer';

export default function ReminderWatch() {
    useEffect(() => watchReminders(), []);
    return <ReminderLayer />;
}
