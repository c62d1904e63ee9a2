// "Remind me" for a clan's war, and in a league one more switch for all its remaining rounds.
import { useState } from 'react';

import {
    DEFAULT_LEAD_MINUTES,
    isAboutWar,
    isScheduled,
    warReminder,
} from '../../../core/reminders/reminderRules.js';
import { hasLaterRounds, roundReminders } from '../../../core/reminders/roundReminders.js';
import { useAddReminders, useCancelReminders } from '../../hooks/useReminderChanges';
import { useWords } from '../../hooks/useWords';
import { fireLine, reminderTitle } from '../../i18n/describeReminder';
import { useReminders } from '../../store/reminders';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import ToggleRow from '../ui/ToggleRow';
import DeliveryNote from './DeliveryNote';
import LeadChoice from './LeadChoice';

const forThisWar = (input, now) => [warReminder(input, now)];

export default function WarReminderToggle({ clanTag, war }) {
    const { t } = useWords();
    const [chosenLead, setChosenLead] = useState(DEFAULT_LEAD_MINUTES);
    const ofClan = useReminders(({ reminders }) => reminders).filter(
        (kept) => isScheduled(kept) && kept.clanTag === clanTag,
    );
    const ofWar = ofClan.filter((kept) => isAboutWar(kept, war));
    const ofRounds = ofClan.filter(({ type }) => type === 'round');
    const set = [...new Set([...ofWar, ...ofRounds])];
    const leadMinutes = set[0]?.leadMinutes ?? chosenLead;

    const add = useAddReminders((make, now) => make({ clanTag, war, leadMinutes }, now));
    const cancel = useCancelReminders();
    const switchOf = (reminders, make) => ({
        value: reminders.length > 0,
        disabled: add.isPending || cancel.isPending,
        onChange(isOn) {
            add.reset();
            if (isOn) add.mutate(make);
            else cancel.mutate(reminders);
        },
    });

    return (
        <>
            <ToggleRow
                label={t('war.remindMe')}
                hint={reminderTitle({ opponentName: war.opponent.name, round: war.round })}
                {...switchOf(ofWar, forThisWar)}
            />
            {hasLaterRounds(war) && (
                <ToggleRow
                    label={t('reminders.everyRound')}
                    hint={t('reminders.everyRoundHint', {
                        round: war.remainingRounds.at(-1).round,
                    })}
                    {...switchOf(ofRounds, roundReminders)}
                />
            )}
            {set.length > 0 ? (
                <AppText size="small" bold tone="green">
                    {fireLine(set[0])}
                </AppText>
            ) : (
                <LeadChoice value={chosenLead} onChange={setChosenLead} />
            )}
            {add.error && <Notice error={add.error} />}
            <DeliveryNote reminders={set} />
        </>
    );
}
