import { endOf } from '../../core/reminders/reminderRules.js';
import { makeFormats } from './formats';
import { i18next } from './index';

const currentWords = () => ({ t: i18next.t, format: makeFormats(i18next.t, i18next.language) });

/** What a reminder is about, such as "League round 3 against Night Owls". */
export function reminderTitle({ type, clanTag, opponentName: opponent, round }) {
    const { t } = i18next;
    if (type === 'shield') return t('reminders.shield');
    if (!opponent) return t('reminders.warOf', { clan: clanTag });
    return t(round ? 'reminders.roundAgainst' : 'reminders.warAgainst', { opponent, round });
}

export function fireLine({ fireAt, leadMinutes }) {
    const { t, format } = currentWords();
    return t('reminders.firesAt', {
        time: format.dateTime(fireAt),
        lead: format.duration(leadMinutes * 60),
    });
}

/** What to tell the player about a reminder that has come due, or whose war has changed. */
export function alertLine(reminder, now) {
    const { t, format } = currentWords();
    const end = new Date(endOf(reminder));
    if (end <= now) return t('reminders.ended', { time: format.dateTime(end) });
    if (reminder.state === 'cancelled') return t('reminders.warChanged');
    return t('reminders.endsIn', {
        left: format.duration((end - now) / 1000),
        time: format.time(end),
    });
}
