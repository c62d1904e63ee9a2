// The player's clock. Its changes are listed when a plan starts, so that the plan gives the same
// answer later and on a device in another time zone.
import { DAY_MS, MINUTE_MS } from '../time.js';

const WEEK_MS = 7 * DAY_MS;
// Eight years, which outlasts the plan of the most rushed village.
const WEEKS_AHEAD = 8 * 52;

/** The first whole minute after `from` with another offset, given that `to` has one. */
function findChange(from, to, offsetAt) {
    if (to - from <= MINUTE_MS) return to;
    const middle = from + Math.floor((to - from) / MINUTE_MS / 2) * MINUTE_MS;
    return offsetAt(middle) === offsetAt(from)
        ? findChange(middle, to, offsetAt)
        : findChange(from, middle, offsetAt);
}

/** The options that start a plan at `startAt`, on a clock that is `offsetAt(time)` minutes past UTC. */
export function startOptions(startAt, offsetAt) {
    const clockChanges = [];
    for (let week = 0; week < WEEKS_AHEAD; week += 1) {
        const from = startAt - (startAt % MINUTE_MS) + week * WEEK_MS;
        const offset = offsetAt(from + WEEK_MS);
        if (offset !== offsetAt(from))
            clockChanges.push([findChange(from, from + WEEK_MS, offsetAt), offset]);
    }
    return { startAt, utcOffsetMinutes: offsetAt(startAt), clockChanges };
}
