// An army against what one village has. `levels` is its level of each thing that it owns, by game id.
import { bundledTables } from '../tables/index.js';
import { checkArmy } from './checkArmy.js';
import { listContents, ownUnitsIn } from './contents.js';
import { findUnit, unitsOf } from './units.js';

/** A level at or under this share of the hall's top level is far below it. */
const FAR_BELOW = 2 / 3;
const LEAST_GAP = 2;

/** A Super Troop has no level of its own. */
const trainedAs = (unit, tables) =>
    unit.kind === 'super' ? findUnit('troop', unit.base, tables) : unit;

/** Gives `owns(unit)`. Without `levels`, whatever the hall unlocks counts as owned. */
export function makeOwnership(levels, tables) {
    if (!levels) return () => true;
    // An export that was kept without its equipment says nothing about any piece.
    const knowsPieces = unitsOf('equipment', tables).some(({ gameId }) => levels[gameId] > 0);
    return (unit) => {
        if (unit.isUnknown || (unit.kind === 'equipment' && (unit.starter || !knowsPieces))) {
            return true;
        }
        return levels[trainedAs(unit, tables).gameId] >= (unit.baseLevel ?? 1);
    };
}

function topLevelAt(hall, { gameId }, tables) {
    const capped = tables.heroLevels[gameId] ?? tables.oreCosts[tables.equipment[gameId]?.rarity];
    if (capped) return capped.capByHall[hall - 1] ?? capped.capByHall.at(-1);
    const levels = tables.upgradeDurations[gameId]?.levels ?? [];
    return levels.findLast(([, , , needs]) => needs <= hall)?.[0] ?? 0;
}

/**
 * What a village `{hall, levels}` makes of an army: the hall's `problems`, the units that it is
 * `missing`, and those that are `low`, each `{unit, level, top}`, lowest first.
 * Clan mates fill the castle. Without `levels`, only the hall is checked.
 */
export function checkAgainstVillage(army, { hall, levels }, tables = bundledTables) {
    const { problems } = checkArmy(army, hall, tables);
    const owns = makeOwnership(levels, tables);
    const missing = [];
    const low = [];
    for (const unit of ownUnitsIn(listContents(army, tables))) {
        if (!owns(unit)) {
            missing.push(unit);
            continue;
        }
        const trained = trainedAs(unit, tables);
        const level = levels?.[trained.gameId];
        const top = topLevelAt(hall, trained, tables);
        if (level <= top * FAR_BELOW && top - level >= LEAST_GAP) low.push({ unit, level, top });
    }
    low.sort((a, b) => a.level / a.top - b.level / b.top);
    return { problems, missing, low, canRun: problems.length === 0 && missing.length === 0 };
}
