// How fast work goes under potions, snacks and the Clock Tower. Times are seconds from an origin.
import { POTION_SPEED } from '../potions/builderPotions.js';
import { HOUR_SECONDS } from '../time.js';

/** Each boost of an export, by realm and queue, with the speed that it gives. */
const BOOST_SPEEDS = {
    home: {
        builders: { builderPotion: POTION_SPEED, builderSnack: 2 },
        laboratory: { researchPotion: 24, researchSnack: 4 },
        pets: { petPotion: 24 },
    },
    builder: { builders: { clockTower: 10 }, laboratory: { clockTower: 10 }, pets: {} },
};

/** The boost that each option counts in potions, of an hour each. */
export const BOOST_OF_POTIONS = {
    potions: 'builderPotion',
    researchPotions: 'researchPotion',
    petPotions: 'petPotion',
};

export const HELPER_OF_QUEUE = { builders: 'apprentice', laboratory: 'assistant' };
export const HELPER_CYCLE = 23 * HOUR_SECONDS;

/** The first whole second at which `workAt`, which only rises, has reached `work`. */
export function timeToReach(work, workAt) {
    let [low, high] = [0, Math.ceil(work)];
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (workAt(middle) >= work) high = middle;
        else low = middle + 1;
    }
    return low;
}

/** The boosts that an export has running, as stretches `{boost, from, to}`. */
export const runningStretches = (boosts = {}) =>
    Object.entries(boosts).map(([boost, to]) => ({ boost, from: 0, to }));

/** Converts between time and the work that one queue has done. Boosts that overlap add up. */
export function speedOf(realm, queue, stretches) {
    const speeds = BOOST_SPEEDS[realm][queue];
    const own = stretches.filter(({ boost, from, to }) => speeds[boost] && to > from);
    function gainAt(time) {
        let gain = 0;
        for (const { boost, from, to } of own)
            gain += (speeds[boost] - 1) * Math.max(0, Math.min(time, to) - from);
        return gain;
    }

    const lastEnd = Math.max(0, ...own.map(({ to }) => to));
    const wholeGain = gainAt(lastEnd);
    const workAt = (time) => time + (time < lastEnd ? gainAt(time) : wholeGain);
    const timeAt = (work) =>
        work - wholeGain >= lastEnd ? work - wholeGain : timeToReach(work, workAt);
    return { workAt, timeAt };
}
