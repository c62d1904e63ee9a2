// Armies as the screens read them: from the link, with this device's tables and language.
import { useMemo } from 'react';

import { listContents } from '../../core/armies/contents.js';
import { topHall } from '../../core/library/levels.js';
import { readArmyLink } from '../../core/links/armyLink.js';
import { usePreferences } from '../store/preferences';
import { useTables } from './useTables';
import { useWords } from './useWords';

const CLAN_CASTLE_ID = 1000014;

/** The words that `contentsAsText` takes, in the game's official terms. */
export function useArmyWords() {
    const { t, terms } = useWords();
    return useMemo(
        () => ({
            nameOf: ({ id, gameId, name }) =>
                terms.item(gameId, name ?? t('armies.unknownUnit', { id })),
            airMode: t('armies.airMode'),
            titles: {
                troops: terms.word('troops'),
                spells: terms.word('spells'),
                sieges: terms.word('siegeMachines'),
                heroes: terms.word('heroes'),
                castle: terms.item(CLAN_CASTLE_ID),
            },
        }),
        [t, terms],
    );
}

export function useLinkContents(gameLink) {
    const tables = useTables();
    return useMemo(() => listContents(readArmyLink(gameLink), tables), [gameLink, tables]);
}

/** A hall's capacities. One above this device's tables, which may lag, gets those of their top. */
export function useCapacity(hall) {
    const tables = useTables();
    return tables.hallCapacities[hall] ?? tables.hallCapacities[topHall('main', tables)];
}

/** The hall last chosen in Layouts or Armies. */
export const useMyHall = () => useCapacity(usePreferences(({ levels }) => levels.main)).hall;
