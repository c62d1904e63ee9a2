import { DAY_MS, isoAfter } from '../time.js';

export const HISTORY_DAYS = [7, 30, 90];
export const LONGEST_HISTORY_DAYS = Math.max(...HISTORY_DAYS);
export const HISTORY_FIGURES = {
    player: ['trophies', 'warStars', 'donations', 'donationsReceived'],
    // A clan's sum of donations also falls when a member leaves, so it makes no true history.
    clan: ['trophies'],
};

export const historyStart = (days, now) => isoAfter(now, -days * DAY_MS);

// The game's weeks turn on Monday at 05:00 UTC.
const A_WEEK_START = Date.UTC(2025, 9, 6, 5);
const weekOf = ({ takenAt }) => Math.floor((Date.parse(takenAt) - A_WEEK_START) / (7 * DAY_MS));

/** What a step from one point to the next gained, and whether the game reset the count in it. */
function stepOf(figure, before, after) {
    const change = after.value - before.value;
    if (change >= 0 || figure === 'warStars') return { change, isReset: false };
    // Donations only ever rise, and restart from 0.
    if (figure !== 'trophies') return { change: after.value, isReset: true };

    // No day's defences cost half of a player's trophies, so such a fall is a reset on any day.
    const isReset = weekOf(after) > weekOf(before) || after.value <= before.value / 2;
    // Trophies restart from a base that differs by league, so the gain since is unknown.
    return { change: isReset ? 0 : change, isReset };
}

/**
 * One figure over time: a point `{takenAt, value, change, isReset}` for each snapshot, oldest first,
 * and the `change` over all of them, in which a reset is no loss.
 */
export function historyOf(snapshots, figure) {
    const points = snapshots
        .filter((snapshot) => Number.isFinite(snapshot[figure]))
        .map((snapshot) => ({ takenAt: snapshot.takenAt, value: snapshot[figure] }))
        .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt))
        .map((point, index, all) => ({
            ...point,
            ...stepOf(figure, all[index - 1] ?? point, point),
        }));
    return { points, change: points.reduce((sum, point) => sum + point.change, 0) };
}
