import { RuleError } from '../RuleError.js';
import { HOUR_SECONDS } from '../time.js';

export const POTION_LIMIT = 10;

// For one hour, builders work at ten times their speed.
export const POTION_SPEED = 10;
const WORK_PER_POTION = POTION_SPEED * HOUR_SECONDS;
const SAVED_PER_POTION = WORK_PER_POTION - HOUR_SECONDS;

/**
 * The `seconds` left once each potion has taken its 9 hours off. A potion needs its hour to run, so
 * where the potions outlast the job, `inGame` holds the real wait and the potions that it takes.
 */
export function applyPotions(job) {
    const { remainingSeconds, potions } = job ?? {};
    if (!Number.isFinite(remainingSeconds) || remainingSeconds < 0)
        throw new RuleError('potionTimeInvalid', { field: 'remainingSeconds' });
    if (!Number.isInteger(potions) || potions < 0 || potions > POTION_LIMIT)
        throw new RuleError('potionCountInvalid', { limit: POTION_LIMIT, field: 'potions' });

    const outlastsJob = remainingSeconds > 0 && potions * WORK_PER_POTION > remainingSeconds;
    return {
        seconds: Math.max(0, remainingSeconds - potions * SAVED_PER_POTION),
        inGame: outlastsJob
            ? {
                  seconds: Math.ceil(remainingSeconds / POTION_SPEED),
                  potions: Math.ceil(remainingSeconds / WORK_PER_POTION),
              }
            : null,
    };
}
