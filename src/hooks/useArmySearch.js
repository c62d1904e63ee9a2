import { useEffect, useMemo } from 'react';

import { checkAgainstVillage } from '../../core/armies/againstVillage.js';
import { armyMatcher, learnArmyWords } from '../../core/armies/armySearch.js';
import { listContents } from '../../core/armies/contents.js';
import { i18next } from '../i18n';
import { armyAt } from './useArmy';
import { useTables } from './useTables';
import { useWords } from './useWords';

/** The server's search rule for when it cannot answer, in English and the player's language. */
export function useArmyMatcher(search) {
    const { t } = useWords();
    const tables = useTables();
    const isSearching = search !== '';

    const known = useMemo(() => {
        if (!isSearching) return null;
        const languages = [t.lng, 'en'].map((language) => {
            const { terms, layouts } = i18next.getResourceBundle(language, 'translation');
            return { items: terms.items, categories: layouts.categories };
        });
        return learnArmyWords(languages, tables);
    }, [isSearching, t, tables]);

    return useMemo(() => {
        if (!known) return undefined;
        const matches = armyMatcher(search, known);
        return (army) => matches(army, listContents(armyAt(army.gameLink), tables));
    }, [search, known, tables]);
}

/**
 * Narrows a paged list to the armies that a `village` can run, if one is given. Its levels stay on
 * the device, so this loads the list's remaining pages.
 */
export function useRunnableArmies(list, village) {
    const tables = useTables();
    const { query, items } = list;
    const { hasNextPage, isError, isFetching, fetchNextPage } = query;
    const hasMore = Boolean(village) && hasNextPage && !isError;
    useEffect(() => {
        if (hasMore && !isFetching) fetchNextPage();
    }, [hasMore, isFetching, fetchNextPage, items]);

    const runnable = useMemo(
        () =>
            village &&
            items.filter(
                ({ gameLink }) => checkAgainstVillage(armyAt(gameLink), village, tables).canRun,
            ),
        [items, village, tables],
    );
    if (!runnable) return list;
    return { ...list, query: { ...query, isPending: query.isPending || hasMore }, items: runnable };
}
