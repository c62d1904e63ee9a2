import { placeOfBase } from '../../../core/bases/placeOfBase.js';
import { useWords } from '../../hooks/useWords';

/** Gives `wordsOf(base)`: the `title` and `place` of anything that has a layout link. */
export function useBaseWords() {
    const { terms } = useWords();
    return function wordsOf(base) {
        const { village, level } = placeOfBase(base);
        const place = terms.level(village, level);
        return { title: base.title || place, place };
    };
}
