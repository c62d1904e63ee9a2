// The permission that reminders depend on: a phone's for its calendar, a browser's for notifications.
import { Notifier } from '../../actions/notifier';
import { useWords } from '../../hooks/useWords';
import { saveCalendarFile } from '../../lib/calendar';
import { openSystemSettings } from '../../lib/systemAlerts';
import { useReminders } from '../../store/reminders';
import DeliveryNote from '../reminders/DeliveryNote';
import ActionButton from '../ui/ActionButton';
import Badge from '../ui/Badge';
import Panel from '../ui/Panel';

const TONES = { granted: 'green', denied: 'amber' };

export default function NotificationsPanel() {
    const { t } = useWords();
    const permission = useReminders((stored) => stored.permission);
    const status = (
        <Badge
            tone={TONES[permission]}
            text={t(`notifications.statuses.${permission}`)}
            style={{ flexShrink: 1 }}
        />
    );

    return (
        <Panel title={t('notifications.title')} aside={status}>
            <DeliveryNote />
            {permission === 'undetermined' && (
                <ActionButton
                    kind="secondary"
                    title={t(
                        saveCalendarFile ? 'notifications.allow' : 'notifications.allowCalendar',
                    )}
                    onPress={Notifier.askOnce}
                />
            )}
            {permission === 'denied' && openSystemSettings && (
                <ActionButton
                    kind="secondary"
                    title={t('notifications.openSettings')}
                    onPress={openSystemSettings}
                />
            )}
        </Panel>
    );
}
