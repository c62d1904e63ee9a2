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

/** Every unit but the pets and the equipment. */
export const mainUnitsIn = (contents) =>
    [...GROUP_NAMES, 'heroes'].flatMap((group) => contents[group].map(({ unit }) => unit));

export const gearOf = ({ pet, equipment }) => (pet ? [pet, ...equipment] : equipment);

export const allUnitsIn = (contents) => [
    ...mainUnitsIn(contents),
    ...contents.heroes.flatMap(gearOf),
];

export const distinctUnits = (units) => [
    ...new Map(units.map((unit) => [unit.gameId, unit])).values(),
];

/** What the player has to bring, each once: everything but the castle's contents. */
export function ownUnitsIn(contents) {
    const stacks = GROUP_NAMES.flatMap((group) => (GROUPS[group].isDonated ? [] : contents[group]));
    return distinctUnits([
        ...stacks.map(({ unit }) => unit),
        ...contents.heroes.flatMap((hero) => [hero.unit, ...gearOf(hero)]),
    ]);
}

/** A unit of unknown size takes at least 1. */
export const sizeOf = (unit) => unit.space ?? 1;
export const spaceOf = ({ unit, count }) => sizeOf(unit) * count;
export const totalSpace = (stacks) => stacks.reduce((sum, stack) => sum + spaceOf(stack), 0);
export const largestFirst = (stacks) => [...stacks].sort((a, b) => spaceOf(b) - spaceOf(a));

const MOST_LEADERS = 3;
const LEADING_SHARE = 1 / 8;

/** The few troops that say what an army is, largest share of the camp first. */
export function mainTroopsIn({ troops }) {
    const least = LEADING_SHARE * totalSpace(troops);
    return largestFirst(troops)
        .slice(0, MOST_LEADERS)
        .filter((stack, place) => place === 0 || spaceOf(stack) >= least);
}

/** Some squads take less space at a level that only a high hall reaches. */
export const mayShrinkAt = (hall, { shrinks, space }) =>
    Boolean(shrinks) && hall >= shrinks.hall && shrinks.space < space;

/** While a unit's size at the hall `isUncertain`, `used` is the least that the stacks can take. */
export function measureStacks(stacks, hall) {
    let used = 0;
    let isUncertain = false;
    for (const { unit, count } of stacks) {
        const mayShrink = mayShrinkAt(hall, unit);
        used += count * (mayShrink ? unit.shrinks.space : sizeOf(unit));
        isUncertain ||= mayShrink || !unit.space;
    }
    return { used, isUncertain };
}

/** `{used, isUncertain}` under each name that a hall has a capacity for. */
export const measureContents = (contents, hall) => ({
    ...Object.fromEntries(
        GROUP_NAMES.map((group) => [group, measureStacks(contents[group], hall)]),
    ),
    heroSlots: { used: contents.heroes.length },
    superTroops: { used: contents.troops.filter(({ unit }) => unit.kind === 'super').length },
});
