// A score is `{stars, destruction}`.
import { STARS_PER_ATTACK, sumOf } from './rules.js';

export const FULL_DESTRUCTION = 100;

export const beats = (a, b) => (a.stars - b.stars || a.destruction - b.destruction) > 0;

/** A side's score as it stands, and the best that its unused attacks allow. */
export function scoreRange({ state, teamSize, attacksPerMember }, side) {
    const used = sumOf(side.members, ({ attacks }) => attacks);
    const left = state === 'warEnded' ? 0 : Math.max(0, teamSize * attacksPerMember - used);
    // The game adds up each base's percentage, which also keeps sums free of rounding errors.
    const now = { stars: side.stars, destruction: Math.round(side.destruction * teamSize) };
    const atBest = (have, perBase) => have + Math.min(left * perBase, teamSize * perBase - have);
    return {
        now,
        best: {
            stars: atBest(now.stars, STARS_PER_ATTACK),
            destruction: atBest(now.destruction, FULL_DESTRUCTION),
        },
    };
}
