import { contentsAsText } from '../../core/armies/armyText.js';
import { listContents } from '../../core/armies/contents.js';
import { copyText } from '../actions/copying';
import { armyAt, useArmyWords } from './useArmy';
import { useTables } from './useTables';
import { useWords } from './useWords';

/** Gives the function that copies an army for chat: a heading, its units and its link. */
export function useCopyAsText() {
    const { terms } = useWords();
    const words = useArmyWords();
    const tables = useTables();
    return ({ name, level, gameLink }) => {
        const hall = level && terms.level('main', level);
        const units = contentsAsText(listContents(armyAt(gameLink), tables), words);
        const heading = name ? `${name} (${hall})` : hall;
        return copyText([heading, units, gameLink].filter(Boolean).join('\n'));
    };
}
