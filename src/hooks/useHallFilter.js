import { useState } from 'react';

import { LAYOUT_REALMS } from '../../core/library/vocabulary.js';
import { useWords } from './useWords';

// An army has only a level, which is a Town Hall.
const keyOf = ({ village = 'main', level }) => `${village} ${level}`;
const rankOf = ({ village = 'main' }) => LAYOUT_REALMS.indexOf(village);

/**
 * Narrows a list that mixes halls. `places` holds a `{village, level}` for each of its entries. Gives
 * the test `matches(place)`, and a ChipRow's props as `chips` once there are two halls to choose from.
 * The choice follows from one `listName` to the next.
 */
export function useHallFilter(places, listName) {
    const { t, terms } = useWords();
    const [choice, setChoice] = useState(null);

    const halls = [...new Map(places.map((place) => [keyOf(place), place])).values()]
        .sort((a, b) => rankOf(a) - rankOf(b) || b.level - a.level)
        .map((place) => ({
            value: keyOf(place),
            title: terms.level(place.village ?? 'main', place.level),
        }));
    const isChoosing = halls.length > 1;
    const value = isChoosing && halls.some((hall) => hall.value === choice) ? choice : null;
    const options = [{ value: null, title: t('common.all') }, ...halls];

    // What has just been added must not be hidden by an earlier choice.
    const view = `${listName} ${choice}`;
    const hidden = places.filter((place) => keyOf(place) !== choice).length;
    const [before, setBefore] = useState({ view, hidden });
    if (before.view !== view || before.hidden !== hidden) setBefore({ view, hidden });
    if (before.view === view && hidden > before.hidden) setChoice(null);

    return {
        matches: (place) => value === null || (Boolean(place) && keyOf(place) === value),
        chips: isChoosing
            ? { label: t('library.level'), options, value, onChange: setChoice }
            : null,
    };
}
