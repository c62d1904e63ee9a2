// Hero & Equipment's inputs, filled in from what a village owns: a level by game id.
import { bundledTables } from '../tables/index.js';
import { topEquipmentLevel } from './ore.js';

/** A piece as it joins a plan: from the village's level, or 1, to its top. */
export function pieceToPlan(id, owned, tables = bundledTables) {
    const target = topEquipmentLevel(id, tables);
    return { id, current: Math.min(owned?.[id] || 1, target), target };
}

/** The village's pieces that can still be upgraded and are not among `pieces`, hero by hero. */
export const unplannedPieces = (pieces, owned, tables = bundledTables) =>
    Object.values(tables.equipment)
        .filter(({ id }) => owned?.[id] && !pieces.some((piece) => piece.id === id))
        .sort((a, b) => a.hero - b.hero)
        .map(({ id }) => pieceToPlan(id, owned, tables))
        .filter(({ current, target }) => current < target);

/**
 * An empty list takes all of the village's pieces. One that the player has made keeps its choice and
 * its targets: levels rise to the village's, and a piece that has reached its target leaves.
 */
export function filledFromVillage({ pieces, heroLevels }, owned, tables = bundledTables) {
    const raised = pieces
        .filter(({ id, target }) => !(owned[id] >= target))
        .map((piece) => ({ ...piece, current: Math.max(piece.current, owned[piece.id] ?? 0) }));
    const heroes = Object.keys(tables.heroLevels)
        .filter((id) => owned[id])
        .map((id) => [id, owned[id]]);
    return {
        pieces: pieces.length > 0 ? raised : unplannedPieces([], owned, tables),
        heroLevels: { ...heroLevels, ...Object.fromEntries(heroes) },
    };
}
