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

// Only Legend I has this many trophies. It returns to its start on one Monday in four, and which
// one is not published.
const LEGEND_FROM = 4000;
const LEGEND_START = 5000;
const LEGEND_SMALL_LOSS = 100;
// A clan's trophies follow its members', so a turn of the week takes a good share of them.
const CLAN_RESET_SHARE = 0.2;

function wereTrophiesReset(before, after) {
    const fall = before.value - after.value;
    // No day's defences cost half of anyone's trophies.
    if (fall >= before.value / 2) return true;
    if (weekOf(after) === weekOf(before)) return false;

    if (before.kind === 'clan') return fall >= before.value * CLAN_RESET_SHARE;
    if (after.value < LEGEND_FROM) return true;
    const fromStart = Math.abs(after.value - LEGEND_START);
    return fromStart === 0 || (fall > LEGEND_SMALL_LOSS && fall > fromStart);
}

/** What a step from one point to the next gained, and whether the game reset the count in it. */
function stepOf(figure, before, after) {
    const change = after.value - before.value;
    if (change >= 0 || figure === 'warStars') return { change, isReset: false };
    // Donations only ever rise, and restart from 0.
    if (figure !== 'trophies') return { change: after.value, isReset: true };

    const isReset = wereTrophiesReset(before, after);
    // Trophies restart from a number that differs by league, so the gain since is unknown.
    return { change: isReset ? 0 : change, isReset };
}

/**
 * One figure over time: a point `{takenAt, value, change, isReset}` for each snapshot, oldest first,
 * and the `change` over all of them, in which a reset is no loss.
 */
export function historyOf(snapshots, figure) {
    const points = snapshots
        .filter((snapshot) => Number.isFinite(snapshot[figure]))
        .map((snapshot) => ({
            kind: snapshot.kind,
            takenAt: snapshot.takenAt,
            value: snapshot[figure],
        }))
        .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt))
        .map((point, index, all) => ({
            ...point,
            ...stepOf(figure, all[index - 1] ?? point, point),
        }));
    return { points, change: points.reduce((sum, point) => sum + point.change, 0) };
}
