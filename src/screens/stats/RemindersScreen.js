import { useState } from 'react';

import { isScheduled } from '../../../core/reminders/reminderRules.js';
import DeliveryNote from '../../components/reminders/DeliveryNote';
import ReminderCard from '../../components/reminders/ReminderCard';
import ShieldSheet from '../../components/reminders/ShieldSheet';
import ActionButton from '../../components/ui/ActionButton';
import CardList from '../../components/ui/CardList';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { useFreshReminders } from '../../hooks/useFreshReminders';
import { useWords } from '../../hooks/useWords';
import { useReminders } from '../../store/reminders';

export default function RemindersScreen() {
    const { t } = useWords();
    const reminders = useReminders((stored) => stored.reminders);
    const [isAdding, setAdding] = useState(false);
    useFreshReminders();

    const add = (
        <ActionButton
            icon="shield"
            title={t('reminders.addShield')}
            onPress={() => setAdding(true)}
        />
    );
    return (
        <ScreenFrame scroll={false} footer={add}>
            <CardList
                items={reminders}
                renderCard={(reminder) => <ReminderCard reminder={reminder} />}
                header={
                    reminders.length > 0 ? (
                        <DeliveryNote reminders={reminders.filter(isScheduled)} />
                    ) : null
                }
                empty={
                    <Placeholder
                        icon="notifications"
                        title={t('reminders.empty')}
                        line={t('reminders.emptyLine')}
                    />
                }
            />
            {isAdding && <ShieldSheet onClose={() => setAdding(false)} />}
        </ScreenFrame>
    );
}
