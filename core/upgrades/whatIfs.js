// What each choice costs, and what more help would save.
import { choicesOf, planInputs, withChoices } from './inputs.js';
import { GOLD_PASS_PERCENTS } from './options.js';
import { MOST_BUILDERS } from './vocabulary.js';

export const BEST_GOLD_PASS = GOLD_PASS_PERCENTS.at(-1);
export const USUAL_NIGHT = { from: 23, to: 7 };

const gapBetween = (later, sooner) => ({
    overall: later.finishSeconds - sooner.finishSeconds,
    builders: later.builders.finishSeconds - sooner.builders.finishSeconds,
});

/**
 * Yields `[name, {overall, builders}]` for each of the `switches`: the seconds that a choice adds
 * to the whole finish and to the builders', whether or not it is in force. A switch is the choice's
 * other value. Each step plans about once, so a caller can spread the steps out.
 */
function* weighSwitches(inputs, switches, tables) {
    const choices = choicesOf(inputs);
    const present = planInputs(inputs, tables);
    for (const [name, value] of Object.entries(switches)) {
        const other = planInputs(withChoices(inputs, { [name]: value }), tables);
        yield [name, choices[name] ? gapBetween(present, other) : gapBetween(other, present)];
    }
}

export function weighPriorities(inputs, tables) {
    const { base, heroesAtOnce, keepsHeroesUp, pinnedItems } = choicesOf(inputs);
    const switches = {
        ...(base === 'home' && heroesAtOnce && { heroesAtOnce: null }),
        ...(base === 'home' && { keepsHeroesUp: !keepsHeroesUp }),
        ...(pinnedItems.length > 0 && { pinnedItems: [] }),
    };
    return weighSwitches(inputs, switches, tables);
}

export const weighSleep = (inputs, tables) =>
    weighSwitches(inputs, { sleep: choicesOf(inputs).sleep ? null : USUAL_NIGHT }, tables);

/** The same for the seconds that `builder` and `goldPass` would take off, if the game has more. */
export function* weighHelp(inputs, tables) {
    const present = planInputs(inputs, tables);
    const savedBy = (changes) => gapBetween(present, planInputs(inputs, tables, changes));
    const { base, builderDiscount, researchDiscount } = choicesOf(inputs);

    const { workers } = present.builders;
    if (workers < MOST_BUILDERS[base]) yield ['builder', savedBy({ builders: workers + 1 })];
    const pass = { builderDiscount: BEST_GOLD_PASS, researchDiscount: BEST_GOLD_PASS };
    if (Math.min(builderDiscount, researchDiscount) < BEST_GOLD_PASS)
        yield ['goldPass', savedBy(pass)];
}
