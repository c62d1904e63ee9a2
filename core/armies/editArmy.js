// The builder's steps, and what it offers. Each step gives a new army.
import { EQUIPMENT_SLOTS } from './armyShape.js';
import { problemInGroup } from './checkArmy.js';
import { GROUPS, belongsIn, sizeOf } from './contents.js';
import { unitsOf } from './units.js';

/** Sets how many of a unit a group holds. A unit that the link repeats keeps its first place. */
export function withCount(army, group, id, count) {
    const { section } = GROUPS[group];
    const place = army[section].findIndex((stack) => stack.id === id);
    const stacks = army[section].filter((stack) => stack.id !== id);
    if (count > 0) stacks.splice(place < 0 ? stacks.length : place, 0, { id, count });
    return { ...army, [section]: stacks };
}

export const starterPieces = (heroId, tables) =>
    unitsOf('equipment', tables)
        .filter((piece) => piece.hero === heroId && piece.starter)
        .slice(0, EQUIPMENT_SLOTS);

/**
 * Adds a hero, wearing the equipment that comes with it, or as it was when it `left` the army.
 * It gets its pet back unless another hero has taken that meanwhile.
 */
export function withHero(army, id, tables, left) {
    const equipment = starterPieces(id, tables).map((piece) => piece.id);
    const hero = left ?? { id, mode: null, pet: null, equipment };
    const pet = army.heroes.some((other) => other.pet === hero.pet) ? null : hero.pet;
    return { ...army, heroes: [...army.heroes, { ...hero, pet }] };
}

export const withoutHero = (army, id) => ({
    ...army,
    heroes: army.heroes.filter((hero) => hero.id !== id),
});

/** Changes a hero's `mode`, `pet` or `equipment`. A pet leaves the hero that it followed before. */
export function withHeroChanged(army, id, change) {
    const heroes = army.heroes.map((hero) => {
        if (hero.id === id) return { ...hero, ...change };
        return hero.pet === change.pet ? { ...hero, pet: null } : hero;
    });
    return { ...army, heroes };
}

export const unlockedUnits = (family, hall, tables) =>
    unitsOf(family, tables).filter((unit) => unit.hall <= hall);

/** What a group can take at a hall with this `capacity`, or could once it is unlocked. */
export const unitsOffered = (group, capacity, tables) =>
    unitsOf(GROUPS[group].family, tables).filter(
        (unit) =>
            belongsIn(group, unit) &&
            sizeOf(unit) <= capacity[group] &&
            !problemInGroup(group, unit, Infinity),
    );
