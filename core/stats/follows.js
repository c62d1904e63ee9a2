import { RuleError } from '../RuleError.js';

export const TAG_KINDS = ['player', 'clan'];

const LIMIT = 20;
const AD_FREE_LIMIT = 50;

export const followLimit = (adFree) => (adFree ? AD_FREE_LIMIT : LIMIT);

/** Refuses one more follow for a user who has `count` already. */
export function checkRoomToFollow(count, adFree) {
    const limit = followLimit(adFree);
    if (count < limit) return;
    throw adFree
        ? new RuleError('followsFullAdFree', { limit })
        : new RuleError('followsFull', { limit, adFreeLimit: AD_FREE_LIMIT });
}
