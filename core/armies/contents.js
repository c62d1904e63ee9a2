// An army as a player sees it: named units, in groups that each have their own room.
import { bundledTables } from '../tables/index.js';
import { wholeArmy } from './armyShape.js';
import { findUnit } from './units.js';

/** By the name of its capacity. Sieges share a link's section with troops, but not their room. */
export const GROUPS = {
    troops: { section: 'troops', family: 'troop' },
    spells: { section: 'spells', family: 'spell' },
    sieges: { section: 'troops', family: 'troop', holdsSieges: true },
    castleTroops: { section: 'castleTroops', family: 'troop', isDonated: true },
    castleSpells: { section: 'castleSpells', family: 'spell', isDonated: true },
    castleSieges: { section: 'castleTroops', family: 'troop', isDonated: true, holdsSieges: true },
};
export const GROUP_NAMES = Object.keys(GROUPS);

export const belongsIn = (group, unit) =>
    (unit.kind === 'siege') === Boolean(GROUPS[group].holdsSieges);

function listGroup(army, group, tables) {
    const { section, family } = GROUPS[group];
    const counts = new Map();
    for (const { id, count } of army[section]) counts.set(id, (counts.get(id) ?? 0) + count);
    return Array.from(counts, ([id, count]) => ({
        unit: findUnit(family, id, tables),
        count,
    })).filter(({ unit }) => belongsIn(group, unit));
}

const listHero = ({ id, mode, pet, equipment }, tables) => ({
    unit: findUnit('hero', id, tables),
    mode,
    pet: pet === null ? null : findUnit('pet', pet, tables),
    equipment: equipment.map((piece) => findUnit('equipment', piece, tables)),
});

/** Each group as a list of `{unit, count}` with repeats added up, and `heroes` with their units. */
export function listContents(given, tables = bundledTables) {
    const army = wholeArmy(given);
    return {
        ...Object.fromEntries(GROUP_NAMES.map((group) => [group, listGroup(army, group, tables)])),
        heroes: army.heroes.map((hero) => listHero(hero, tables)),
    };
}

/** What a card lists and a search finds. Equipment would drown it: Giant Arrow is no Giant. */
export const mainUnitsIn = (contents) =>
    [...GROUP_NAMES, 'heroes'].flatMap((group) => contents[group].map(({ unit }) => unit));

export const allUnitsIn = (contents) => [
    ...mainUnitsIn(contents),
    ...contents.heroes.flatMap(({ pet, equipment }) => (pet ? [pet, ...equipment] : equipment)),
];

export const spaceOf = ({ unit, count }) => (unit.space ?? 0) * count;

/** With a unit of unknown size among the stacks, `used` is only a lower bound. */
export const measureStacks = (stacks) => ({
    used: stacks.reduce((sum, stack) => sum + spaceOf(stack), 0),
    isUncertain: stacks.some(({ unit }) => !unit.space),
});

/** `{used, isUncertain}` under each name that a hall has a capacity for. */
export const measureContents = (contents) => ({
    ...Object.fromEntries(GROUP_NAMES.map((group) => [group, measureStacks(contents[group])])),
    heroSlots: { used: contents.heroes.length },
    superTroops: { used: contents.troops.filter(({ unit }) => unit.kind === 'super').length },
});
