import { RuleError } from '../RuleError.js';
import { REALMS, GROUPS, HELPER_ID } from './vocabulary.js';

export const GOLD_PASS_PERCENTS = [0, 10, 15, 20];
export const EVENT_PERCENT_LIMIT = 90;
export const PLAN_POTION_LIMIT = 50;

// Above the game's six, to leave room for a hired builder and for asking "what if".
const CREW_LIMIT = 12;
const WINDOW_LIMIT = 1000;
export const PIN_LIMIT = 100;
export const LAST_TIME = Date.UTC(2200, 0);

export const DEFAULT_OPTIONS = {
    base: 'home',
    /** Null takes the number from the export. */
    builders: null,
    builderDiscount: 0,
    researchDiscount: 0,
    eventDiscount: 0,
    /** `{from, to}` in milliseconds: the event discounts only jobs that start then. Null is always. */
    eventDates: null,
    potions: 0,
    researchPotions: 0,
    petPotions: 0,
    /** The helpers' levels; 0 leaves one idle. */
    apprentice: 0,
    assistant: 0,
    /** `{from, to}`, in hours of the day at `utcOffsetMinutes`. */
    sleep: null,
    utcOffsetMinutes: 0,
    /** Each later `[time, utcOffsetMinutes]`, such as summer time, in order. */
    clockChanges: [],
    leftOutGroups: [],
    leftOutItems: [],
    /** In milliseconds. Nothing new starts before it; null is the time of the export. */
    startAt: null,
    /** In milliseconds. Costs, groups and averages count only what is left by then. */
    asOf: null,
    /** The most heroes that are down together; null is any number. */
    heroesAtOnce: null,
    /** Windows `{from, to}` in milliseconds, in which no newly started hero upgrade runs. */
    heroesUp: [],
    /** Ids to do first, in this order, with what they need. */
    pinnedItems: [],
    /** For the board: its player is awake, its order steady, and their best units researched first. */
    isLive: false,
};

const within = (min, max) => (value) => Number.isInteger(value) && value >= min && value <= max;
const oneOf = (values) => (value) => values.includes(value);
const listOf =
    (isValid, limit = Infinity) =>
    (values) =>
        Array.isArray(values) && values.length <= limit && values.every(isValid);
const isHour = within(0, 23);
const isOffset = within(-14 * 60, 14 * 60);
const isTime = within(0, LAST_TIME);
// A caller's arithmetic on days may leave a part of a millisecond.
const isEdge = (time) => typeof time === 'number' && isTime(Math.floor(time));
const isWindow = (window) => isEdge(window?.from) && isEdge(window.to) && window.from <= window.to;
const isPotionCount = within(0, PLAN_POTION_LIMIT);

const CHECKS = {
    base: oneOf(REALMS),
    builders: within(1, CREW_LIMIT),
    builderDiscount: oneOf(GOLD_PASS_PERCENTS),
    researchDiscount: oneOf(GOLD_PASS_PERCENTS),
    eventDiscount: within(0, EVENT_PERCENT_LIMIT),
    eventDates: isWindow,
    potions: isPotionCount,
    researchPotions: isPotionCount,
    petPotions: isPotionCount,
    apprentice: within(0, Infinity),
    assistant: within(0, Infinity),
    sleep: ({ from, to }) => isHour(from) && isHour(to),
    utcOffsetMinutes: isOffset,
    clockChanges: listOf((change) => isTime(change?.[0]) && isOffset(change[1])),
    leftOutGroups: listOf(oneOf(GROUPS)),
    leftOutItems: listOf(Number.isInteger),
    startAt: isTime,
    asOf: isTime,
    heroesAtOnce: within(1, CREW_LIMIT),
    heroesUp: listOf(isWindow, WINDOW_LIMIT),
    pinnedItems: listOf(Number.isInteger, PIN_LIMIT),
    isLive: oneOf([true, false]),
};

/** Fills in the defaults, and refuses an option that is misspelt or out of range. */
export function readOptions(given) {
    const options = { ...DEFAULT_OPTIONS };
    for (const [field, value] of Object.entries(given ?? {})) {
        if (value === undefined || value === null) continue;
        if (!Object.keys(CHECKS).includes(field) || !CHECKS[field](value))
            throw new RuleError('upgradeOptionInvalid', { field });
        options[field] = value;
    }
    // Helpers do not work in the Builder Base.
    if (options.base === 'builder') return { ...options, apprentice: 0, assistant: 0 };
    return options;
}

/** Discounts multiply. */
function discounted({ fullSeconds, queue }, options, isInEvent) {
    const pass = queue === 'builders' ? options.builderDiscount : options.researchDiscount;
    const event = isInEvent ? options.eventDiscount : 0;
    return Math.ceil((fullSeconds * (100 - pass) * (100 - event)) / 10_000);
}

/** Gives each job its `seconds`, and its `eventSeconds` for a start within the event's dates. */
export function applyDiscounts(jobs, options) {
    for (const job of jobs) {
        if (job.isRunning) continue;
        job.seconds = discounted(job, options, !options.eventDates);
        job.eventSeconds = discounted(job, options, true);
    }
}

/** The time that the game gives a job which is started at `time`, in milliseconds. */
export function secondsIfStarted(job, options, time) {
    const { from, to } = options.eventDates ?? { from: 0, to: Infinity };
    return discounted(job, options, time >= from && time < to);
}

export const helperLevelRows = (helper, tables) => tables.helperLevels[HELPER_ID[helper]].levels;

/** The seconds that a helper saves in one session. */
export const helperSaving = (helper, level, tables) =>
    helperLevelRows(helper, tables).findLast(([rowLevel]) => rowLevel <= level)?.[3] ?? 0;
