import { FIGURE_LOOK } from '../constants/stats';
import { useWords } from './useWords';

/** Gives `describe(figure)`: its `{value, title, icon, tone}`, which also serves as a tile's option. */
export function useFigures() {
    const { t, terms } = useWords();
    return (figure) => {
        const { word, ...look } = FIGURE_LOOK[figure];
        return { ...look, value: figure, title: word ? terms.word(word) : t(`stats.${figure}`) };
    };
}
