// When jobs may start and how fast they run. Times are seconds from the schedule's origin.
import { DAY_SECONDS, HOUR_SECONDS } from '../time.js';
import { helperSaving } from './options.js';
import {
    BOOST_OF_POTIONS,
    HELPER_OF_QUEUE,
    runningStretches,
    speedOf,
    timeToReach,
} from './speeds.js';
import { QUEUES } from './vocabulary.js';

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
        let place = 0;
        while (periods[place].end <= time) place += 1;
        const { end, bedtime } = periods[place];
        const morning = time + Math.max(0, night - modulo(time - bedtime, DAY_SECONDS));
        return morning < end ? morning : wake(end);
    };
}

/** Planned potions are drunk one after another, once the one that is running has worn off. */
function boostedStretches(options, firstStart, boosts = {}) {
    const planned = Object.entries(BOOST_OF_POTIONS).map(([option, boost]) => {
        const from = Math.max(firstStart, boosts[boost] ?? 0);
        return { boost, from, to: from + options[option] * HOUR_SECONDS };
    });
    return [...runningStretches(boosts), ...planned];
}

/** `helpers` and `boosts` are those of an export, which was taken at `originAt`. */
export function makePace(options, { originAt, helpers = {}, boosts }, tables) {
    const secondsTo = (time, round = Math.floor) => round((time - originAt) / 1000);
    const windowOf = ({ from, to }) => ({ from: secondsTo(from), to: secondsTo(to, Math.ceil) });
    const start = Math.max(0, secondsTo(options.startAt ?? originAt));
    const wake = wakeFinder(options, originAt);
    const nextStart = (time) =>
        options.isLive && time <= start ? start : wake(Math.max(time, start));

    const stretches = boostedStretches(options, nextStart(start), boosts);
    const speeds = Object.fromEntries(
        QUEUES.map((queue) => [queue, speedOf(options.base, queue, stretches)]),
    );
    const event = options.eventDates && windowOf(options.eventDates);
    const workOf = (job, time) =>
        event && time >= event.from && time < event.to ? job.eventSeconds : job.seconds;

    /** When a job ends if it starts at `time`. A timer may have a helper at work on it. */
    function endOf(job, time) {
        const { workAt, timeAt } = speeds[job.queue];
        const helped = job.timer?.helperSeconds;
        if (!helped) return timeAt(workAt(time) + workOf(job, time));
        const level = helpers[HELPER_OF_QUEUE[job.queue]]?.level ?? 0;
        const helpedAt = (moment) => workAt(moment) + level * Math.min(moment, helped);
        return timeToReach(job.seconds, helpedAt);
    }

    const helperOf = ([queue, name]) => ({
        name,
        queue,
        saving: helperSaving(name, options[name], tables),
        readyAt: wake(Math.max(start, helpers[name]?.cooldown ?? 0)),
    });

    return {
        start,
        nextStart,
        stretches,
        speeds,
        workOf,
        endOf,
        heroesAtOnce: options.heroesAtOnce ?? Infinity,
        heroesUp: options.heroesUp
            .filter(({ from, to }) => to > from)
            .map(windowOf)
            .sort((a, b) => a.from - b.from),
        helpers: Object.entries(HELPER_OF_QUEUE)
            .map(helperOf)
            .filter(({ saving }) => saving > 0),
    };
}
