// A link numbers each family of units from 0. The tables and the game's terms use the game's ids.
import { RuleError } from '../RuleError.js';
import { bundledTables } from '../tables/index.js';

const ID_OFFSETS = {
    troop: 4_000_000,
    spell: 26_000_000,
    hero: 28_000_000,
    pet: 73_000_000,
    equipment: 90_000_000,
};
const FAMILY_SIZE = 1_000_000;

export const AIR_MODE = 1;
const GRAND_WARDEN = 2;

export const hasModes = (hero) => hero.id === GRAND_WARDEN;

/** A unit's row with its `gameId`. One that the tables lack has no name, space or hall. */
export function findUnit(family, id, tables) {
    const gameId = ID_OFFSETS[family] + id;
    const row = tables.armyUnits[gameId];
    if (!row) return { id, gameId, isUnknown: true };
    // A curator's row that leaves these out, as older ones all do, keeps those that ship.
    const { role, shrinks } = bundledTables.armyUnits[gameId] ?? {};
    return { role, shrinks, ...row, id, gameId };
}

/** Every unit of a family that is in the game for good, earliest unlocked first. */
export const unitsOf = (family, tables) =>
    Object.keys(tables.armyUnits)
        .map((gameId) => gameId - ID_OFFSETS[family])
        .filter((id) => id >= 0 && id < FAMILY_SIZE)
        .map((id) => findUnit(family, id, tables))
        .filter((unit) => unit.hall)
        .sort((a, b) => a.hall - b.hall);

/** How much of each thing a Town Hall holds. */
export function capacityOf(hall, tables) {
    const capacity = Number.isInteger(hall) && tables.hallCapacities[hall];
    if (capacity) return capacity;
    const halls = hallsOf(tables);
    throw new RuleError('armyLevelUnsupported', { lowest: halls[0], highest: halls.at(-1) });
}

export const hallsOf = (tables) => Object.keys(tables.hallCapacities).map(Number);
