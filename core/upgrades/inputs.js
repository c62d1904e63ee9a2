// The calculator's inputs, as a draft or a saved plan keeps them.
import { bundledTables } from '../tables/index.js';
import { DEFAULT_CHOICES, optionsFor } from './choices.js';
import { topHallOf } from './items.js';
import { exportTask, listTask, newHallTask, planTask } from './plans.js';
import { hallOf } from './readExport.js';

export const WAYS = ['export', 'list', 'hall'];

// The first release shares plans with this one, and refuses an option that it does not know. So
// these choices are kept beside `options`.
const LATER_CHOICES = [
    'eventDates',
    'researchPotions',
    'petPotions',
    'heroesAtOnce',
    'keepsHeroesUp',
    'pinnedItems',
    'isLive',
];

export const choicesOf = ({ options, moreOptions }) => ({
    ...DEFAULT_CHOICES,
    ...options,
    ...moreOptions,
});

export function withChoices(inputs, part) {
    const [options, moreOptions] = [{ ...inputs.options }, { ...inputs.moreOptions }];
    for (const [name, value] of Object.entries(part)) {
        if (name in DEFAULT_CHOICES)
            (LATER_CHOICES.includes(name) ? moreOptions : options)[name] = value;
    }
    return { ...inputs, options, moreOptions };
}

const FRESH_WAY = {
    options: withChoices({}, DEFAULT_CHOICES).options,
    moreOptions: {},
    /** How far a saved list or new hall had come when it was last changed; see carryOn.js. */
    progress: null,
};

export const DEFAULT_INPUTS = {
    way: 'export',
    lists: { home: [], builder: [] },
    /** An export, as readExport gives it. */
    village: null,
    halls: { home: 12, builder: 6 },
    crews: { home: 5, builder: 2 },
    ...FRESH_WAY,
    /** The choices of the ways that are not open. */
    otherWays: {},
};

/** The part of the inputs that changes with the way, since each keeps its own choices. */
export function switchWay(inputs, way) {
    if (way === inputs.way) return {};
    const { options, moreOptions, progress } = inputs;
    const { [way]: opened = FRESH_WAY, ...otherWays } = {
        ...inputs.otherWays,
        [inputs.way]: { options, moreOptions, progress },
    };
    return { ...opened, way, otherWays };
}

/** The hall picked, unless a curator has since retired it. */
export const chosenHall = ({ halls, options: { base } }, tables) =>
    Math.min(halls[base], topHallOf(base, tables));

/** What a plan is of, so that saving something else never replaces it. */
export function subjectOf({ way, village, halls, options: { base } }) {
    if (way === 'export')
        return [way, base, village && (village.tag ?? hallOf(village, 'home'))].join();
    return [way, base, way === 'hall' ? halls[base] : ''].join();
}

/** The `{work, options}` of the inputs, or null while they hold nothing. */
export function taskOf(inputs, tables, changes) {
    const { way, lists, village, crews, progress } = inputs;
    const options = optionsFor(choicesOf(inputs));
    if (way === 'export') return village && exportTask(village, { ...options, ...changes }, tables);

    const withCrew = { ...options, builders: crews[options.base], ...changes };
    if (way === 'hall') return newHallTask(chosenHall(inputs, tables), withCrew, tables, progress);
    const entries = lists[options.base];
    return entries.length > 0 ? listTask(entries, withCrew, tables, progress) : null;
}

/** The schedule for the inputs, or null. `changes` overrides their options. */
export function planInputs(inputs, tables = bundledTables, changes = {}) {
    const task = taskOf(inputs, tables, changes);
    return task && planTask(task, tables);
}

/** What a saved plan remembers of its answer: the time from its start to its finish. */
export const resultOf = (schedule) => ({ seconds: schedule.finishSeconds - schedule.startSeconds });
