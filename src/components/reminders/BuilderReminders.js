// The board's switch. Its reminders follow the jobs through BuilderWatch.
import { isForBuilder, isScheduled } from '../../../core/reminders/reminderRules.js';
import { remindOfBuilders } from '../../actions/builderReminders';
import { useWords } from '../../hooks/useWords';
import { useReminders } from '../../store/reminders';
import Panel from '../ui/Panel';
import ToggleRow from '../ui/ToggleRow';
import BuilderWatch from './BuilderWatch';
import DeliveryNote from './DeliveryNote';

export default function BuilderReminders({ workers }) {
    const { t, format } = useWords();
    const { remindsOfBuilders: isOn, reminders } = useReminders();
    const set = reminders.filter((kept) => isForBuilder(kept) && isScheduled(kept));

    return (
        <Panel>
            <ToggleRow
                label={t('reminders.whenBuilderFree')}
                hint={set[0] && t('reminders.next', { time: format.weekdayTime(set[0].fireAt) })}
                value={isOn}
                onChange={remindOfBuilders}
            />
            {isOn && <DeliveryNote reminders={set} />}
            <BuilderWatch workers={workers} />
        </Panel>
    );
}
