// Armies as the screens read them: from the link, with this device's tables and language.
import { useMemo } from 'react';

import { attempt } from '../../core/RuleError.js';
import { emptyArmy } from '../../core/armies/armyShape.js';
import { partTitles } from '../../core/armies/armyText.js';
import { listContents } from '../../core/armies/contents.js';
import { topHall } from '../../core/library/levels.js';
import { readArmyLink } from '../../core/links/armyLink.js';
import { ownedLevels } from '../../core/villages/ownedLevels.js';
import { useTables } from './useTables';
import { useActiveVillage, useBrowsedHall } from './useVillages';
import { useWords } from './useWords';

/** The words that `contentsAsText` takes, in the game's official terms. */
export function useArmyWords() {
    const { t, terms } = useWords();
    return useMemo(
        () => ({
            nameOf: ({ id, gameId, name }) =>
                terms.item(gameId, name ?? t('armies.unknownUnit', { id })),
            airMode: t('armies.airMode'),
            titles: partTitles(terms),
        }),
        [t, terms],
    );
}

/** The army of a stored link. One that cannot be read, which a synced record may hold, is empty. */
export const armyAt = (gameLink) => attempt(() => readArmyLink(gameLink)).value ?? emptyArmy();

/** The `army` of a stored link, and its `contents`. */
export function useLinkedArmy(gameLink) {
    const tables = useTables();
    return useMemo(() => {
        const army = armyAt(gameLink);
        return { army, contents: listContents(army, tables) };
    }, [gameLink, tables]);
}

/** A hall's capacities. One above this device's tables, which may lag, gets those of their top. */
export function useCapacity(hall) {
    const tables = useTables();
    return tables.hallCapacities[hall] ?? tables.hallCapacities[topHall('main', tables)];
}

/** `[hall, browse]`: the hall that Layouts and Armies show. */
export function useArmyHall() {
    const [level, browse] = useBrowsedHall();
    return [useCapacity(level).hall, browse];
}

/** The active village as `{hall, levels}`, or null until an export or a profile gives its levels. */
export function useKnownVillage() {
    const village = useActiveVillage();
    const { hall } = useCapacity(village?.hall);
    return useMemo(() => {
        const levels = ownedLevels(village);
        return levels && { hall, levels };
    }, [village, hall]);
}

/** The active village's levels if this is its hall, since an army for another is for someone else. */
export function useLevelsAt(hall) {
    const village = useKnownVillage();
    return village?.hall === hall ? village.levels : null;
}
