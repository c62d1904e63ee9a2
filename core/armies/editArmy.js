// The builder's steps, and what it offers. Each step gives a new army.
import { EQUIPMENT_SLOTS } from './armyShape.js';
import { problemInGroup } from './checkArmy.js';
import { GROUPS, belongsIn } from './contents.js';
import { unitsOf } from './units.js';

/** Sets how many of a unit a group holds. A unit that the link repeats keeps its first place. */
export function withCount(army, group, id, count) {
    const { section } = GROUPS[group];
    const place = army[section].findIndex((stack) => stack.id === id);
    const stacks = army[section].filter((stack) => stack.id !== id);
    if (count > 0) stacks.splice(place < 0 ? stacks.length : place, 0, { id, count });
    return { ...army, [section]: stacks };
}

/** Adds a hero, wearing the equipment that comes with it. */
export function withHero(army, id, tables) {
    const equipment = unitsOf('equipment', tables)
        .filter((piece) => piece.hero === id && piece.starter)
        .map((piece) => piece.id)
        .slice(0, EQUIPMENT_SLOTS);
    return { ...army, heroes: [...army.heroes, { id, mode: null, pet: null, equipment }] };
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

/** Low halls have no room for spells or sieges, though a link may still bring some. */
export const isInUse = (group, contents, capacity) =>
    capacity[group] > 0 || contents[group].length > 0;

export const unlockedUnits = (family, hall, tables) =>
    unitsOf(family, tables).filter((unit) => unit.hall <= hall);

/** What a group can take at a hall with this `capacity`. */
export const unitsOffered = (group, capacity, tables) =>
    unitsOf(GROUPS[group].family, tables).filter(
        (unit) =>
            belongsIn(group, unit) &&
            (unit.space ?? 1) <= capacity[group] &&
            !problemInGroup(group, unit, capacity.hall),
    );
