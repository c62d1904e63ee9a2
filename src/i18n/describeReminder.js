import { endOf, isForBuilder } from '../../core/reminders/reminderRules.js';
import { makeFormats } from './formats';
import { i18next } from './index';

const currentWords = () => ({ t: i18next.t, format: makeFormats(i18next.t, i18next.language) });

/** What a reminder is about, such as "League round 3 against Night Owls". */
export function reminderTitle({ type, clanTag, opponentName: opponent, round, villageName }) {
    const { t } = i18next;
    if (type === 'shield') return t('reminders.shield');
    if (type === 'builder') return t('reminders.builderFree', { village: villageName });
    if (opponent) {
        return t(round ? 'reminders.roundAgainst' : 'reminders.warAgainst', { opponent, round });
    }
    return round ? t('war.round', { round }) : t('reminders.warOf', { clan: clanTag });
}

export function fireLine({ fireAt, leadMinutes }) {
    const { t, format } = currentWords();
    const time = format.dateTime(fireAt);
    if (leadMinutes === 0) return time;
    return t('reminders.firesAt', { time, lead: format.duration(leadMinutes * 60) });
}

/** A reminder as a calendar shows it: from its time until the end that it warns of. */
export function calendarEntryOf(reminder) {
    const { t, format } = currentWords();
    const { id, fireAt, leadMinutes, clanName, jobName } = reminder;
    const subject = reminderTitle(reminder);
    const left = format.duration(leadMinutes * 60);
    return {
        id,
        title: leadMinutes > 0 ? t('reminders.entryTitle', { subject, left }) : subject,
        notes: [clanName, jobName, t('reminders.entryNote')].filter(Boolean).join('\n'),
        start: new Date(fireAt),
        end: new Date(endOf(reminder)),
    };
}

/** What to tell the player about a reminder that has come due, or whose war has changed. */
export function alertLine(reminder, now) {
    const { t, format } = currentWords();
    const end = new Date(endOf(reminder));
    if (isForBuilder(reminder)) {
        return t('reminders.jobDone', { job: reminder.jobName, time: format.dateTime(end) });
    }
    if (end <= now) return t('reminders.ended', { time: format.dateTime(end) });
    if (reminder.state === 'cancelled') return t('reminders.warChanged');
    return t('reminders.endsIn', {
        left: format.duration((end - now) / 1000),
        time: format.time(end),
    });
}
