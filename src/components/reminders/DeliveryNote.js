// What to expect of a reminder: it needs the app open, and notifications may be off.
import { useWords } from '../../hooks/useWords';
import { openSystemSettings } from '../../lib/systemAlerts';
import { useReminders } from '../../store/reminders';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';

/** A denied permission is only worth its room once a reminder `isSet`. */
export default function DeliveryNote({ isSet }) {
    const { t } = useWords();
    const isDenied = useReminders(({ permission }) => permission === 'denied');
    return (
        <>
            <AppText size="caption" tone="soft">
                {t('reminders.onlyWhileOpen')}
            </AppText>
            {isSet && isDenied && (
                <Notice
                    tone="amber"
                    icon="notifications-off"
                    text={t(
                        openSystemSettings ? 'notifications.offLine' : 'notifications.offInBrowser',
                    )}
                    action={
                        openSystemSettings && {
                            title: t('notifications.openSettings'),
                            onPress: openSystemSettings,
                        }
                    }
                />
            )}
        </>
    );
}
