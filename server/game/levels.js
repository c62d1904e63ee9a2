const LISTS = ['troops', 'spells', 'heroes', 'heroEquipment'];

// Event units share names with real ones, and the game reports every super troop at level 1.
const hasOwnLevel = (unit) => unit.hall && unit.kind !== 'super';

function gameIdsByName({ armyUnits, equipment }) {
    const units = Object.entries(armyUnits).filter(([, unit]) => hasOwnLevel(unit));
    const rows = [...units, ...Object.entries(equipment)];
    return new Map(rows.map(([gameId, { name }]) => [name, gameId]));
}

/** A player's home troops, spells, sieges, heroes, pets and equipment, as `{gameId: level}`. */
export function readLevels(player, tables) {
    const gameIds = gameIdsByName(tables);
    const levels = {};
    for (const { name, level, village } of LISTS.flatMap((list) => player[list] ?? [])) {
        if (village === 'home' && gameIds.has(name)) levels[gameIds.get(name)] = level;
    }
    return levels;
}
