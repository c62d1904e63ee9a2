import { RuleError } from '../RuleError.js';
import { BASES, GROUPS, HELPER_ID } from './vocabulary.js';

export const GOLD_PASS_PERCENTS = [0, 10, 15, 20];
export const EVENT_PERCENT_LIMIT = 90;
export const PLAN_POTION_LIMIT = 50;

// Above the game's six, to leave room for a hired builder and for asking "what if".
const CREW_LIMIT = 12;
const LAST_TIME = Date.UTC(2200, 0);

export const DEFAULT_OPTIONS = {
    base: 'home',
    /** Null takes the number from the export. */
    builders: null,
    builderDiscount: 0,
    researchDiscount: 0,
    eventDiscount: 0,
    potions: 0,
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
};

const within = (min, max) => (value) => Number.isInteger(value) && value >= min && value <= max;
const oneOf = (values) => (value) => values.includes(value);
const listOf = (isValid) => (values) => Array.isArray(values) && values.every(isValid);
const isHour = within(0, 23);
const isOffset = within(-14 * 60, 14 * 60);
const isTime = within(0, LAST_TIME);

const CHECKS = {
    base: oneOf(BASES),
    builders: within(1, CREW_LIMIT),
    builderDiscount: oneOf(GOLD_PASS_PERCENTS),
    researchDiscount: oneOf(GOLD_PASS_PERCENTS),
    eventDiscount: within(0, EVENT_PERCENT_LIMIT),
    potions: within(0, PLAN_POTION_LIMIT),
    apprentice: within(0, Infinity),
    assistant: within(0, Infinity),
    sleep: ({ from, to }) => isHour(from) && isHour(to),
    utcOffsetMinutes: isOffset,
    clockChanges: listOf((change) => isTime(change?.[0]) && isOffset(change[1])),
    leftOutGroups: listOf(oneOf(GROUPS)),
    leftOutItems: listOf(Number.isInteger),
    startAt: isTime,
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
    // Potions and helpers do not work in the Builder Base.
    if (options.base === 'builder') return { ...options, potions: 0, apprentice: 0, assistant: 0 };
    return options;
}

/** A job's time with the discounts, which multiply. One that is running keeps its timer. */
export function discountedSeconds({ seconds, queue, isRunning }, options) {
    if (isRunning) return seconds;
    const pass = queue === 'builders' ? options.builderDiscount : options.researchDiscount;
    return Math.ceil((seconds * (100 - pass) * (100 - options.eventDiscount)) / 10_000);
}

export const helperLevelRows = (helper, tables) => tables.helperLevels[HELPER_ID[helper]].levels;

/** The seconds that a helper saves in one session. */
export const helperSaving = (helper, level, tables) =>
    helperLevelRows(helper, tables).findLast(([rowLevel]) => rowLevel <= level)?.[3] ?? 0;
