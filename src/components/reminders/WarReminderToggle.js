import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import {
    DEFAULT_LEAD_MINUTES,
    isAboutWar,
    isScheduled,
    warReminder,
} from '../../../core/reminders/reminderRules.js';
import { cancelReminder } from '../../actions/reminders';
import { useAddReminder } from '../../hooks/useAddReminder';
import { useWords } from '../../hooks/useWords';
import { fireLine, reminderTitle } from '../../i18n/describeReminder';
import { useReminders } from '../../store/reminders';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import ToggleRow from '../ui/ToggleRow';
import DeliveryNote from './DeliveryNote';
import LeadChoice from './LeadChoice';

export default function WarReminderToggle({ clanTag, war }) {
    const { t } = useWords();
    const [leadMinutes, setLeadMinutes] = useState(DEFAULT_LEAD_MINUTES);
    const reminder = useReminders(({ reminders }) =>
        reminders.find(
            (kept) => isScheduled(kept) && kept.clanTag === clanTag && isAboutWar(kept, war),
        ),
    );
    const add = useAddReminder(warReminder);
    const cancel = useMutation({ mutationFn: cancelReminder });
    const { error } = reminder ? cancel : add;

    return (
        <>
            <ToggleRow
                label={t('war.remindMe')}
                hint={reminderTitle({
                    type: 'war',
                    opponentName: war.opponent.name,
                    round: war.round,
                })}
                value={Boolean(reminder)}
                disabled={add.isPending || cancel.isPending}
                onChange={(isOn) =>
                    isOn ? add.mutate({ clanTag, war, leadMinutes }) : cancel.mutate(reminder)
                }
            />
            {reminder ? (
                <AppText size="small" bold tone="green">
                    {fireLine(reminder)}
                </AppText>
            ) : (
                <LeadChoice value={leadMinutes} onChange={setLeadMinutes} />
            )}
            {error && <Notice error={error} />}
            <DeliveryNote isSet={Boolean(reminder)} />
        </>
    );
}
