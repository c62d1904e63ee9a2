// What to expect of a reminder on this device, and what the player can do to make it reach them.
import { useMutation } from '@tanstack/react-query';

import { Notifier } from '../../actions/notifier';
import { useWords } from '../../hooks/useWords';
import { calendarEntryOf } from '../../i18n/describeReminder';
import { saveCalendarFile } from '../../lib/calendar';
import { openSystemSettings } from '../../lib/systemAlerts';
import { useCalendarFailed, useReminders } from '../../store/reminders';
import { showFailure } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';

const Caption = ({ children }) => (
    <AppText size="caption" tone="soft">
        {children}
    </AppText>
);

function OnPhone({ reminders, permission }) {
    const { t } = useWords();
    const hasFailed = useCalendarFailed();
    const isSet = reminders.length > 0;

    if (permission === 'unavailable') return <Caption>{t('notifications.noCalendar')}</Caption>;
    if (permission === 'denied') {
        if (!isSet) return <Caption>{t('notifications.offLine')}</Caption>;
        return (
            <Notice
                tone="amber"
                icon="notifications-off"
                text={t('notifications.offLine')}
                action={{ title: t('notifications.openSettings'), onPress: openSystemSettings }}
            />
        );
    }
    // Reminders that came from the account, or from an older app, were set without the question.
    if (isSet && permission === 'undetermined') {
        const allow = { title: t('notifications.allowCalendar'), onPress: Notifier.askOnce };
        return <Notice icon="calendar-outline" text={t('reminders.inCalendar')} action={allow} />;
    }
    if (isSet && hasFailed) return <Notice tone="amber" text={t('notifications.calendarFailed')} />;
    return <Caption>{t('reminders.inCalendar')}</Caption>;
}

function InBrowser({ reminders, permission }) {
    const { t } = useWords();
    const file = useMutation({
        mutationFn: () => saveCalendarFile(reminders.map(calendarEntryOf)),
        onError: showFailure,
    });
    const isSet = reminders.length > 0;

    return (
        <>
            <Caption>{t('reminders.onlyWhileOpen')}</Caption>
            {isSet && (
                <ActionButton
                    compact
                    kind="plain"
                    icon="calendar-outline"
                    title={t('reminders.addToCalendar')}
                    busy={file.isPending}
                    onPress={file.mutate}
                />
            )}
            {isSet && permission === 'denied' && (
                <Notice
                    tone="amber"
                    icon="notifications-off"
                    text={t('notifications.offInBrowser')}
                />
            )}
        </>
    );
}

/** Warnings and buttons are only worth their room once there are scheduled `reminders`. */
export default function DeliveryNote({ reminders = [] }) {
    const permission = useReminders((stored) => stored.permission);
    const Note = saveCalendarFile ? InBrowser : OnPhone;
    return <Note reminders={reminders} permission={permission} />;
}
