// What narrows the console's shelf. The choices are the screen's params, so its address holds them.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { attempt } from '../../core/RuleError.js';
import { DIFFICULTIES } from '../../core/armies/vocabulary.js';
import { mentionsLink } from '../../core/import/links.js';
import { libraryLevels } from '../../core/library/levels.js';
import {
    CATEGORIES,
    ITEM_STATES,
    LACKS,
    SEARCH_LIMIT,
    LAYOUT_REALMS,
} from '../../core/library/vocabulary.js';
import { readArmyLink, writeArmyLink } from '../../core/links/armyLink.js';
import { readLayoutLink } from '../../core/links/layoutLink.js';
import { useSettledValue } from './useSettledValue';
import { useTables } from './useTables';

const CLEAN_LINK = {
    layout: (text) => readLayoutLink(text).url,
    army: (text) => writeArmyLink(readArmyLink(text)),
};

/** For each filter of a shelf, the values that it can take. */
function choicesOf(itemType, params, tables) {
    const village = LAYOUT_REALMS.includes(params.village) ? params.village : 'main';
    const level = libraryLevels(village, tables);
    if (itemType === 'army') return { state: ITEM_STATES, level, difficulty: DIFFICULTIES };
    return {
        state: ITEM_STATES,
        village: LAYOUT_REALMS,
        level,
        category: CATEGORIES,
        lacks: LACKS,
    };
}

export function useShelfFilters(itemType) {
    const { params } = useRoute();
    const navigation = useNavigation();
    const choices = choicesOf(itemType, params, useTables());
    const chosen = {};
    for (const [name, values] of Object.entries(choices)) {
        chosen[name] = values.find((value) => String(value) === String(params[name]));
    }

    const [typed, setTyped] = useState('');
    const words = useSettledValue(typed).trim();
    const link = mentionsLink(words) ? attempt(() => CLEAN_LINK[itemType](words)) : {};

    function choose(name, value) {
        const changes = { [name]: value };
        // A level means something only within its village.
        if (name === 'village') changes.level = undefined;
        if (name === 'level' && choices.village) changes.village = chosen.village ?? 'main';
        navigation.setParams(changes);
    }

    return {
        choices,
        chosen,
        choose,
        typed,
        setTyped,
        linkError: link.error,
        isByLink: Boolean(link.value),
        isNarrowed: words !== '' || Object.values(chosen).some((value) => value !== undefined),
        // A link names its item, wherever it is filed.
        search: link.value ? { link: link.value } : { ...chosen, q: words.slice(0, SEARCH_LIMIT) },
        showAll() {
            setTyped('');
            navigation.setParams(
                Object.fromEntries(Object.keys(choices).map((name) => [name, undefined])),
            );
        },
    };
}
