// The calculator's inputs, as a draft or a saved plan keeps them.
import { bundledTables } from '../tables/index.js';
import { topHallOf } from './items.js';
import { DEFAULT_OPTIONS, GOLD_PASS_PERCENTS } from './options.js';
import { planList, planNewHall, planReadVillage } from './plans.js';

export const WAYS = ['list', 'export', 'hall'];

export const DEFAULT_INPUTS = {
    way: 'list',
    lists: { home: [], builder: [] },
    village: null,
    halls: { home: 12, builder: 6 },
    crews: { home: 5, builder: 2 },
    options: DEFAULT_OPTIONS,
};

/** The hall picked, unless a curator has since retired it. */
export const chosenHall = ({ halls, options: { base } }, tables) =>
    Math.min(halls[base], topHallOf(base, tables));

/** The plan for the inputs, or null while they hold nothing. `changes` overrides their options. */
export function planInputs(inputs, tables = bundledTables, changes = {}) {
    const { way, lists, village, crews, options } = inputs;
    if (way === 'export')
        return village && planReadVillage(village, { ...options, ...changes }, tables);

    const withCrew = { ...options, builders: crews[options.base], ...changes };
    if (way === 'hall') return planNewHall(chosenHall(inputs, tables), withCrew, tables);
    const entries = lists[options.base];
    return entries.length > 0 ? planList(entries, withCrew, tables) : null;
}

/** What a saved plan remembers of its answer: the time from its start to its finish. */
export const resultOf = (plan) => ({ seconds: plan.finishSeconds - plan.startSeconds });

/**
 * The seconds by which one more builder would bring the builders' finish forward, and the best Gold
 * Pass the whole plan's. `goldPass` is null if the plan has that already.
 */
export function possibleSavings(inputs, plan, tables = bundledTables) {
    const percent = GOLD_PASS_PERCENTS.at(-1);
    const { builderDiscount, researchDiscount } = inputs.options;
    const sooner = (changes, finishOf) =>
        Math.max(0, finishOf(plan) - finishOf(planInputs(inputs, tables, changes)));

    const builders = plan.builders.workers + 1;
    const pass = { builderDiscount: percent, researchDiscount: percent };
    const hasPass = builderDiscount === percent && researchDiscount === percent;
    return {
        percent,
        builder: sooner({ builders }, (some) => some.builders.finishSeconds),
        goldPass: hasPass ? null : sooner(pass, (some) => some.finishSeconds),
    };
}
