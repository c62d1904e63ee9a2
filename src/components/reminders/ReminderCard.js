import { useMutation } from '@tanstack/react-query';

import { isScheduled } from '../../../core/reminders/reminderRules.js';
import { cancelReminder } from '../../actions/reminders';
import { useWords } from '../../hooks/useWords';
import { fireLine, reminderTitle } from '../../i18n/describeReminder';
import { useReminders } from '../../store/reminders';
import ActionButton from '../ui/ActionButton';
import Badge from '../ui/Badge';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import Row from '../ui/Row';

const TYPE_LOOK = { war: { icon: 'flag', tone: 'red' }, shield: { icon: 'shield', tone: 'blue' } };
const STATE_TONES = { scheduled: 'green', sent: 'blue', cancelled: 'slate', expired: 'amber' };

export default function ReminderCard({ reminder }) {
    const { t } = useWords();
    const isDenied = useReminders(({ permission }) => permission === 'denied');
    const cancel = useMutation({ mutationFn: cancelReminder });
    const title = reminderTitle(reminder);

    return (
        <Panel testID="reminder">
            <ListRow
                {...TYPE_LOOK[reminder.type]}
                title={title}
                detail={[reminder.clanName, fireLine(reminder)].filter(Boolean).join('\n')}
            />
            <Row wrap spread>
                <Row wrap style={{ flexShrink: 1 }}>
                    <Badge
                        tone={STATE_TONES[reminder.state]}
                        text={t(`reminders.states.${reminder.state}`)}
                    />
                    {isDenied && isScheduled(reminder) && (
                        <Badge tone="amber" text={t('notifications.off')} />
                    )}
                </Row>
                {isScheduled(reminder) && (
                    <ActionButton
                        compact
                        kind="secondary"
                        title={t('common.cancel')}
                        label={t('reminders.cancelNamed', { name: title })}
                        busy={cancel.isPending}
                        onPress={() => cancel.mutate(reminder)}
                    />
                )}
            </Row>
            {cancel.error && <Notice error={cancel.error} />}
        </Panel>
    );
}
