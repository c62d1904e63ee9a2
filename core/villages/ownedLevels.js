function exportedLevels({ home, equipment }) {
    const levels = { ...equipment };
    for (const { id, level } of home) {
        if (level > (levels[id] ?? 0)) levels[id] = level;
    }
    return levels;
}

/**
 * What a village has in its main realm, as a level by game id, from its export and its looked-up
 * profile; null if it has neither. Levels never fall in the game, so the higher one is the newer.
 */
export function ownedLevels(village) {
    if (!village?.exported && !village?.levels) return null;
    const levels = village.exported ? exportedLevels(village.exported) : {};
    for (const [id, level] of Object.entries(village.levels ?? {})) {
        levels[id] = Math.max(level, levels[id] ?? 0);
    }
    return levels;
}
