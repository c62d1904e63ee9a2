import { RuleError } from '../RuleError.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, isoAfter } from '../time.js';
import { isWarOn } from '../war/rules.js';

export const REMINDER_TYPES = ['war', 'shield'];
export const REMINDER_STATES = ['scheduled', 'sent', 'cancelled', 'expired'];
export const DEFAULT_LEAD_MINUTES = 60;
export const LONGEST_LEAD_MINUTES = 24 * 60;
export const FURTHEST_DAYS = 30;
export const SCHEDULED_LIMIT = 50;
const PAST_KEPT = 50;

export const isScheduled = (reminder) => reminder.state === 'scheduled';
export const isDue = (reminder, now) => isScheduled(reminder) && new Date(reminder.fireAt) <= now;

/** When the war or the shield ends. */
export const endOf = ({ fireAt, leadMinutes }) => isoAfter(fireAt, leadMinutes * MINUTE_MS);

/** A new reminder as it is saved: expired if its time has passed already. */
export function startReminder({ state = 'scheduled', ...fields }, now) {
    const fireAt = new Date(fields.fireAt);
    if (!(fireAt > 0 && fireAt - now <= FURTHEST_DAYS * DAY_MS)) {
        throw new RuleError('reminderTimeInvalid', { days: FURTHEST_DAYS, field: 'fireAt' });
    }
    const reminder = { ...fields, fireAt: fireAt.toISOString(), state };
    return isDue(reminder, now) ? { ...reminder, state: 'expired' } : reminder;
}

export function warReminder({ clanTag, war, leadMinutes }, now) {
    if (!isWarOn(war, now)) throw new RuleError('noWarToRemind');
    const names = { clanName: war.clan.name, opponentName: war.opponent.name, round: war.round };
    const fireAt = isoAfter(war.endTime, -leadMinutes * MINUTE_MS);
    return startReminder({ type: 'war', clanTag, ...names, fireAt, leadMinutes }, now);
}

export function shieldReminder({ hours, minutes, leadMinutes }, now) {
    const leftMs = hours * HOUR_MS + minutes * MINUTE_MS;
    if (!(leftMs > 0)) throw new RuleError('shieldTimeMissing');
    const fireAt = isoAfter(now, leftMs - leadMinutes * MINUTE_MS);
    return startReminder({ type: 'shield', fireAt, leadMinutes }, now);
}

/** A war is known by its end: another war ends at another time, and so does a prolonged one. */
export const isAboutWar = (reminder, war) =>
    Math.abs(new Date(endOf(reminder)) - new Date(war.endTime)) < MINUTE_MS;

/**
 * The state that a scheduled reminder should have now. `war` is its clan's war, null if the clan
 * has none, and undefined if it could not be read, which is no reason to stay silent.
 */
export function stateNow(reminder, war, now) {
    const isOver = new Date(endOf(reminder)) < now;
    if (reminder.type === 'war') {
        const hasChanged = war !== undefined && !(isWarOn(war, now) && isAboutWar(reminder, war));
        if (isOver || hasChanged) return 'cancelled';
    }
    if (isOver) return 'expired';
    return isDue(reminder, now) ? 'sent' : 'scheduled';
}

export function checkRoomForReminder(reminder, others) {
    if (isScheduled(reminder) && others.filter(isScheduled).length >= SCHEDULED_LIMIT) {
        throw new RuleError('remindersFull', { limit: SCHEDULED_LIMIT });
    }
}

/** The reminders worth keeping, as they are listed: the next to fire first, then the latest past. */
export function listReminders(reminders) {
    const soonest = [...reminders].sort((a, b) => new Date(a.fireAt) - new Date(b.fireAt));
    const past = soonest.filter((reminder) => !isScheduled(reminder)).reverse();
    return [...soonest.filter(isScheduled), ...past.slice(0, PAST_KEPT)];
}
