// Arbitrary inputs for the upgrade planner's property tests.
import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '../time.js';
import { EXPORTED_AT } from './villages.js';

/** The two arguments of rushedVillage. */
export const anyHall = fc.integer({ min: 3, max: 19 });
export const anyDice = fc.array(fc.nat(99), { minLength: 7 });

const anyWindow = fc.tuple(fc.nat(24 * 200), fc.nat(20)).map(([hours, days]) => {
    const from = EXPORTED_AT + hours * HOUR_MS;
    return { from, to: from + (1 + days) * DAY_MS };
});

// Dragon, Wizard, Rage Spell, Hog Rider, Archer Queen and Air Defense.
const PINS = [4000008, 4000006, 26000002, 4000011, 28000001, 1000012];

export const anyOptions = fc.record({
    builders: fc.integer({ min: 1, max: 6 }),
    builderDiscount: fc.constantFrom(0, 15),
    eventDiscount: fc.constantFrom(0, 30),
    eventDates: anyWindow,
    potions: fc.nat(10),
    researchPotions: fc.nat(5),
    petPotions: fc.nat(5),
    apprentice: fc.nat(8),
    assistant: fc.nat(12),
    sleep: fc.option(fc.record({ from: fc.nat(23), to: fc.nat(23) }), { freq: 2 }),
    startAt: fc.nat(5e8).map((later) => EXPORTED_AT + later),
    heroesAtOnce: fc.option(fc.integer({ min: 1, max: 3 }), { freq: 3 }),
    heroesUp: fc.array(anyWindow, { maxLength: 6 }),
    pinnedItems: fc.shuffledSubarray(PINS),
});
