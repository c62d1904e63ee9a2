import { RuleError } from '../RuleError.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, isoAfter } from '../time.js';
import { isWarOn } from '../war/rules.js';

// A `round` is a league round, known by its number. A device also has `builder` reminders of its own.
export const REMINDER_TYPES = ['war', 'shield', 'round'];
export const REMINDER_STATES = ['scheduled', 'sent', 'cancelled', 'expired'];
export const DEFAULT_LEAD_MINUTES = 60;
export const LONGEST_LEAD_MINUTES = 24 * 60;
export const FURTHEST_DAYS = 30;
export const SCHEDULED_LIMIT = 50;
const PAST_KEPT = 50;
// Further from where it was expected, a round of the same number is another season's.
const ROUND_DRIFT_MS = 2 * DAY_MS;

export const isScheduled = (reminder) => reminder.state === 'scheduled';
export const isForBuilder = (reminder) => reminder.type === 'builder';
export const isDue = (reminder, now) => isScheduled(reminder) && new Date(reminder.fireAt) <= now;

/** When the war or the shield ends. */
export const endOf = ({ fireAt, leadMinutes }) => isoAfter(fireAt, leadMinutes * MINUTE_MS);

export const msApart = (a, b) => Math.abs(new Date(a) - new Date(b));
export const beforeEnd = (endTime, leadMinutes) => isoAfter(endTime, -leadMinutes * MINUTE_MS);

export function readFireAt(time, now) {
    const fireAt = new Date(time);
    if (!(fireAt > 0 && fireAt - now <= FURTHEST_DAYS * DAY_MS)) {
        throw new RuleError('reminderTimeInvalid', { days: FURTHEST_DAYS, field: 'fireAt' });
    }
    return fireAt.toISOString();
}

/** A new reminder as it is saved: expired if its time has passed already. */
export function startReminder({ state = 'scheduled', ...fields }, now) {
    const reminder = { ...fields, fireAt: readFireAt(fields.fireAt, now), state };
    return isDue(reminder, now) ? { ...reminder, state: 'expired' } : reminder;
}

export function warReminder({ clanTag, war, leadMinutes }, now) {
    if (!isWarOn(war, now)) throw new RuleError('noWarToRemind');
    const names = { clanName: war.clan.name, opponentName: war.opponent.name, round: war.round };
    const fireAt = beforeEnd(war.endTime, leadMinutes);
    return startReminder({ type: 'war', clanTag, ...names, fireAt, leadMinutes }, now);
}

export function shieldReminder({ hours, minutes, leadMinutes }, now) {
    const leftMs = hours * HOUR_MS + minutes * MINUTE_MS;
    if (!(leftMs > 0)) throw new RuleError('shieldTimeMissing');
    const fireAt = isoAfter(now, leftMs - leadMinutes * MINUTE_MS);
    return startReminder({ type: 'shield', fireAt, leadMinutes }, now);
}

/** A war is known by its end: another war ends at another time, and so does a prolonged one. */
export const isAboutWar = (reminder, war) => msApart(endOf(reminder), war.endTime) < MINUTE_MS;

const isAboutRound = (reminder, { round, endTime }) =>
    reminder.round === round && msApart(endOf(reminder), endTime) < ROUND_DRIFT_MS;

/** Whether two scheduled reminders wait for the end of the same war, whatever their leads. */
export function areTwins(a, b) {
    if (!a.clanTag || a.clanTag !== b.clanTag || ![a, b].every(isScheduled)) return false;
    const isAbout = [a.type, b.type].includes('round') ? isAboutRound : isAboutWar;
    return isAbout(a, { round: b.round, endTime: endOf(b) });
}

const roundOf = (reminder, war) =>
    war?.remainingRounds?.find((round) => isAboutRound(reminder, round));

/** What a league now says of a round's time and opponent, or null if that is nothing new. */
export function roundChanges(reminder, war) {
    const round = reminder.type === 'round' && roundOf(reminder, war);
    if (!round) return null;
    const fireAt = beforeEnd(round.endTime, reminder.leadMinutes);
    const opponentName = war.round === round.round ? war.opponent.name : reminder.opponentName;
    const isNew = fireAt !== reminder.fireAt || opponentName !== reminder.opponentName;
    return isNew ? { fireAt, opponentName } : null;
}

const isStillOn = (reminder, war, now) =>
    reminder.type === 'round'
        ? Boolean(roundOf(reminder, war))
        : isWarOn(war, now) && isAboutWar(reminder, war);

/**
 * The state that a scheduled reminder should have now. `war` is its clan's war, null if the clan
 * has none, and undefined if it could not be read, which is no reason to stay silent.
 */
export function stateNow(reminder, war, now) {
    // A builder stays free, so it is never too late to say so.
    const isOver = !isForBuilder(reminder) && new Date(endOf(reminder)) < now;
    if (reminder.clanTag) {
        const hasChanged = war !== undefined && !isStillOn(reminder, war, now);
        if (isOver || hasChanged) return 'cancelled';
    }
    if (isOver) return 'expired';
    return isDue(reminder, now) ? 'sent' : 'scheduled';
}

export function checkRoomForReminders(added, others) {
    const count = (reminders) =>
        reminders.filter((reminder) => isScheduled(reminder) && !isForBuilder(reminder)).length;
    if (count(added) > 0 && count(added) + count(others) > SCHEDULED_LIMIT) {
        throw new RuleError('remindersFull', { limit: SCHEDULED_LIMIT });
    }
}

/** The reminders worth keeping, as they are listed: the next to fire first, then the latest past. */
export function listReminders(reminders) {
    const soonest = [...reminders].sort((a, b) => new Date(a.fireAt) - new Date(b.fireAt));
    const past = soonest.filter((reminder) => !isScheduled(reminder)).reverse();
    return [...soonest.filter(isScheduled), ...past.slice(0, PAST_KEPT)];
}
