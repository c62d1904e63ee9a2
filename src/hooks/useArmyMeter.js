import { GROUPS } from '../../core/armies/contents.js';
import { PART_LOOK, PART_MEASURED } from '../constants/armies';
import { useArmyWords } from './useArmy';
import { useWords } from './useWords';

/** Gives the function that says how the meter of the capacity `name` looks and reads. */
export function useMeterLook() {
    const { t } = useWords();
    const { titles } = useArmyWords();
    return ({ name, used, isUncertain, room }) => {
        const part = PART_MEASURED[name];
        const isDonated = GROUPS[name]?.isDonated;
        const title = isDonated ? t('armies.inCastle', { name: titles[part] }) : titles[part];
        const figures = `${used}${isUncertain ? '+' : ''}/${room}`;
        return {
            label: `${title}: ${figures}`,
            figures,
            icon: PART_LOOK[part].icon,
            tone: used > room ? 'red' : PART_LOOK[isDonated ? 'castle' : part].tone,
            share: used / room,
        };
    };
}
