// What the Layouts tab is narrowed to, and the list that results.
import { useCallback, useMemo, useState } from 'react';

import { hallNamedIn, layoutMatcher, learnLayoutWords } from '../../core/library/layoutSearch.js';
import { usePreferences } from '../store/preferences';
import { useShelfList } from './useLibrary';
import { useListFilter } from './useListFilter';
import { useBrowsedHall } from './useVillages';
import { useWords } from './useWords';

const UNREFINED = { trait: null, confirmed: null };

/** The server reads a search in all our languages; the device has the player's, and English. */
function useSearchWords() {
    const { t } = useWords();
    return useMemo(() => {
        const wordsIn = (options) => {
            const group = (key) => t(key, { returnObjects: true, ...options });
            return {
                categories: group('layouts.categories'),
                traits: group('layouts.traits'),
                words: group('terms.words'),
            };
        };
        return learnLayoutWords([wordsIn(), wordsIn({ lng: 'en' })]);
    }, [t]);
}

export function useLayoutFilter() {
    const village = usePreferences((preferences) => preferences.village);
    const sort = usePreferences((preferences) => preferences.sort);
    const [browsedLevel, browse] = useBrowsedHall(village);
    const { choice: category, search: q, chips, field, showAll } = useListFilter();
    const [refinement, setRefinement] = useState(UNREFINED);
    const unrefine = useCallback(() => setRefinement(UNREFINED), []);

    // "TH17 anti-air" looks at that hall for as long as it is typed. A district has no hall to name.
    const words = useSearchWords();
    const namedLevel = village === 'capital' ? undefined : hallNamedIn(q, words);
    const level = namedLevel ?? browsedLevel;
    const matches = useMemo(() => layoutMatcher(q, words), [q, words]);

    const search = { village, level, category, ...refinement, sort, q };
    const list = useShelfList('layout', search, { matches });

    function clear() {
        showAll.onPress();
        unrefine();
    }
    return {
        search,
        list,
        field,
        isRefined: Boolean(refinement.trait || refinement.confirmed),
        showAll: { ...showAll, onPress: clear },
        chooseCategory: chips.onChange,
        refine: (change) => setRefinement((current) => ({ ...current, ...change })),
        unrefine,
        chooseLevel(chosen) {
            if (namedLevel) field.onChangeText('');
            browse(chosen);
        },
        // Each realm has its own categories and traits, so no choice follows into another.
        chooseRealm(chosen) {
            clear();
            usePreferences.setState({ village: chosen });
        },
    };
}
