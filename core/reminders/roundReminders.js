import { RuleError } from '../RuleError.js';
import { beforeEnd, isScheduled, startReminder } from './reminderRules.js';

export const hasLaterRounds = (war) =>
    (war.remainingRounds ?? []).some(({ round }) => round > war.round);

/** A reminder for each remaining round of `war`'s league whose time is still to come. */
export function roundReminders({ clanTag, war, leadMinutes }, now) {
    const reminders = (war.remainingRounds ?? []).map(({ round, endTime }) =>
        startReminder(
            {
                type: 'round',
                clanTag,
                clanName: war.clan.name,
                opponentName: round === war.round ? war.opponent.name : null,
                round,
                fireAt: beforeEnd(endTime, leadMinutes),
                leadMinutes,
            },
            now,
        ),
    );
    if (!reminders.some(isScheduled)) throw new RuleError('noWarToRemind');
    return reminders.filter(isScheduled);
}
