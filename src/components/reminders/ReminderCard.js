import { StyleSheet, View } from 'react-native';

import { isScheduled } from '../../../core/reminders/reminderRules.js';
import { useCancelReminders } from '../../hooks/useReminderChanges';
import { useWords } from '../../hooks/useWords';
import { fireLine, reminderTitle } from '../../i18n/describeReminder';
import { useReminders } from '../../store/reminders';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import IconAction from '../ui/IconAction';
import IconDisc from '../ui/IconDisc';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import Row from '../ui/Row';

const TYPE_LOOK = {
    war: { icon: 'flag', tone: 'red' },
    round: { icon: 'medal', tone: 'red' },
    shield: { icon: 'shield', tone: 'blue' },
    builder: { icon: 'hammer', tone: 'violet' },
};
const STATE_TONES = { scheduled: 'green', sent: 'blue', cancelled: 'slate', expired: 'amber' };

export default function ReminderCard({ reminder }) {
    const { t } = useWords();
    const isDenied = useReminders(({ permission }) => permission === 'denied');
    const cancel = useCancelReminders();
    const title = reminderTitle(reminder);

    const cancelButton = isScheduled(reminder) && (
        <IconAction
            icon="close-circle-outline"
            label={t('reminders.cancelNamed', { name: title })}
            disabled={cancel.isPending}
            style={styles.cancel}
            onPress={() => cancel.mutate([reminder])}
        />
    );

    return (
        <Panel testID="reminder">
            <Row gap={GAP.small + GAP.tiny} style={styles.top}>
                <IconDisc {...TYPE_LOOK[reminder.type]} size={40} />
                <View style={styles.words}>
                    <AppText bold>{title}</AppText>
                    <AppText size="small" tone="soft">
                        {[reminder.clanName, reminder.jobName, fireLine(reminder)]
                            .filter(Boolean)
                            .join('\n')}
                    </AppText>
                    <Row wrap gap={GAP.tiny}>
                        <Badge
                            tone={STATE_TONES[reminder.state]}
                            text={t(`reminders.states.${reminder.state}`)}
                        />
                        {isDenied && isScheduled(reminder) && (
                            <Badge tone="amber" text={t('notifications.off')} />
                        )}
                    </Row>
                </View>
                {cancelButton}
            </Row>
            {cancel.error && <Notice error={cancel.error} />}
        </Panel>
    );
}

const styles = StyleSheet.create({
    top: { alignItems: 'flex-start' },
    words: { flex: 1, gap: GAP.tiny },
    cancel: { marginHorizontal: -GAP.small },
});
