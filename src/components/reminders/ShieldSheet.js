import { useState } from 'react';

import {
    DEFAULT_LEAD_MINUTES,
    FURTHEST_DAYS,
    shieldReminder,
} from '../../../core/reminders/reminderRules.js';
import { useAddReminders } from '../../hooks/useReminderChanges';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Notice from '../ui/Notice';
import NumberStepper from '../ui/NumberStepper';
import DeliveryNote from './DeliveryNote';
import LeadChoice from './LeadChoice';

export default function ShieldSheet({ onClose }) {
    const { t } = useWords();
    const add = useAddReminders((input, now) => [shieldReminder(input, now)]);
    const [input, setInput] = useState({ hours: 0, minutes: 0, leadMinutes: DEFAULT_LEAD_MINUTES });
    const bind = (name) => ({
        value: input[name],
        onChange: (value) => setInput({ ...input, [name]: value }),
    });

    return (
        <BottomSheet scroll title={t('reminders.addShield')} onClose={onClose}>
            <AppText size="small">{t('reminders.shieldWhy')}</AppText>
            <NumberStepper
                label={t('reminders.hours')}
                max={FURTHEST_DAYS * 24 - 1}
                {...bind('hours')}
            />
            <NumberStepper label={t('reminders.minutes')} max={59} {...bind('minutes')} />
            <LeadChoice {...bind('leadMinutes')} />
            <DeliveryNote />
            {add.error && <Notice error={add.error} />}
            <ActionButton
                title={t('common.save')}
                busy={add.isPending}
                onPress={() => add.mutate(input, { onSuccess: onClose })}
            />
        </BottomSheet>
    );
}
