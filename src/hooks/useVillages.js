import { useMemo } from 'react';

import { activeAmong, inVillageOrder } from '../../core/villages/order.js';
import { VILLAGES } from '../../core/villages/villageKind.js';
import { chooseLevel, usePreferences } from '../store/preferences';
import { useRecords } from './useRecords';
import { useWords } from './useWords';

// The game shares layouts from this hall up.
const LOWEST_BROWSED = 4;
const HALL_FIELDS = { main: 'hall', second: 'builderHall' };

export function useVillages() {
    const villages = useRecords(VILLAGES);
    return useMemo(() => inVillageOrder(villages), [villages]);
}

/** Undefined until the player has a village. */
export const useActiveVillage = () =>
    activeAmong(
        useRecords(VILLAGES),
        usePreferences(({ activeVillageId }) => activeVillageId),
    );

/** Gives the function that names a village: by its own name, else its tag, else its hall. */
export function useVillageName() {
    const { terms } = useWords();
    return ({ name, tag, hall }) => name || tag || terms.level('main', hall);
}

/**
 * `[level, browse]`: the level that Layouts and Armies show in a realm. It is the active village's,
 * until the player looks at another, and again once that village or its hall changes.
 */
export function useBrowsedHall(realm = 'main') {
    const village = useActiveVillage();
    const lookedAt = usePreferences(({ levels }) => levels[realm]);
    const lookedFrom = usePreferences((preferences) => preferences.lookedFrom[realm]);
    const own = village?.[HALL_FIELDS[realm]];
    const here = own && `${village.id} ${own}`;
    return [
        !own || lookedFrom === here ? lookedAt : Math.max(own, LOWEST_BROWSED),
        (level) => chooseLevel(realm, level, here),
    ];
}
