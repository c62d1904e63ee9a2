import { useEffect, useMemo } from 'react';

import { listContents, mainUnitsIn } from '../../core/armies/contents.js';
import { readArmyLink } from '../../core/links/armyLink.js';
import { matchesSearch } from '../../core/text.js';
import { useArmyWords } from './useArmy';
import { useTables } from './useTables';
import { useWords } from './useWords';

/**
 * Narrows a paged list of armies to a search. It runs on the device, where the player's language
 * and the offline copy are, so it loads the list's remaining pages.
 */
export function useArmySearch({ query, items }, search) {
    const { t } = useWords();
    const { nameOf } = useArmyWords();
    const tables = useTables();
    const isSearching = search !== '';

    const { hasNextPage, isError, isFetching, fetchNextPage } = query;
    const hasMoreToSearch = isSearching && hasNextPage && !isError;
    useEffect(() => {
        if (hasMoreToSearch && !isFetching) fetchNextPage();
    }, [hasMoreToSearch, isFetching, fetchNextPage, items]);

    const texts = useMemo(() => {
        const textOf = ({ name, purpose, gameLink }) => {
            const units = mainUnitsIn(listContents(readArmyLink(gameLink), tables));
            const unitNames = units.flatMap((unit) => [nameOf(unit), unit.name]);
            return [name, t(`layouts.categories.${purpose}`), ...unitNames].join(' ');
        };
        return isSearching ? items.map(textOf) : null;
    }, [isSearching, items, tables, nameOf, t]);

    if (!texts) return { query, items };
    return {
        query: { ...query, isPending: query.isPending || hasMoreToSearch },
        items: items.filter((_, index) => matchesSearch(texts[index], search)),
    };
}
