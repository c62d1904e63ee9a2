// When jobs may start and how fast they run. Times are seconds from the plan's origin.
import { POTION_SPEED } from '../potions/builderPotions.js';
import { DAY_SECONDS, HOUR_SECONDS } from '../time.js';
import { helperSaving } from './options.js';

const modulo = (value, period) => ((value % period) + period) % period;

/** Gives a function from a time to the first moment, then or later, that the player is awake. */
function wakeFinder({ sleep, utcOffsetMinutes, clockChanges }, originMs) {
    if (!sleep) return (time) => time;
    const night = modulo(sleep.to - sleep.from, 24) * HOUR_SECONDS;
    const origin = Math.floor(originMs / 1000);
    const offsets = [utcOffsetMinutes, ...clockChanges.map(([, offset]) => offset)];
    const periods = offsets.map((offset, index) => ({
        end: Math.floor((clockChanges[index]?.[0] ?? Infinity) / 1000) - origin,
        bedtime: sleep.from * HOUR_SECONDS - offset * 60 - origin,
    }));

    return function wake(time) {
        const { end, bedtime } = periods.find((period) => time < period.end);
        const morning = time + Math.max(0, night - modulo(time - bedtime, DAY_SECONDS));
        return morning < end ? morning : wake(end);
    };
}

/** Converts between time and work done, for potions drunk one after another from `from`. */
function paceWith(potions, from) {
    const boosted = potions * HOUR_SECONDS;
    const part = (value, length) => Math.min(length, Math.max(0, value - from));
    return {
        workAt: (time) => time + (POTION_SPEED - 1) * part(time, boosted),
        timeAt: (work) =>
            work -
            Math.floor((part(work, boosted * POTION_SPEED) * (POTION_SPEED - 1)) / POTION_SPEED),
    };
}

/** `helpers` holds the cooldowns that an export gave. */
export function makeCalendar(options, { originAt, helpers = {} }, tables) {
    const start = Math.max(0, Math.floor(((options.startAt ?? originAt) - originAt) / 1000));
    const wake = wakeFinder(options, originAt);
    const firstStart = wake(start);
    const plainPace = paceWith(0, 0);
    const helper = (name, queue) => ({
        queue,
        saving: helperSaving(name, options[name], tables),
        readyAt: wake(Math.max(start, helpers[name]?.cooldown ?? 0)),
    });

    return {
        start,
        nextStart: (time) => wake(Math.max(time, start)),
        paces: {
            builders: paceWith(options.potions, firstStart),
            laboratory: plainPace,
            pets: plainPace,
        },
        helpers: [helper('apprentice', 'builders'), helper('assistant', 'laboratory')].filter(
            ({ saving }) => saving > 0,
        ),
    };
}
