import { useReminders } from '../../store/reminders';
import { useToast } from '../../store/toasts';
import ReminderAlerts from './ReminderAlerts';

/** As with toasts, the app has one layer and each open `sheet` its own. The top one draws. */
export default function ReminderLayer({ sheet }) {
    const isOnTop = useToast(({ sheets }) => sheets.at(-1) === sheet);
    const unseen = useReminders(({ reminders }) => reminders).filter(({ isUnseen }) => isUnseen);
    return isOnTop && unseen.length > 0 ? <ReminderAlerts reminders={unseen} /> : null;
}
