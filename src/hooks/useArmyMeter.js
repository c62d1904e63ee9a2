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
        return {
            label: t(isUncertain ? 'armies.meterUncertain' : 'armies.meter', {
                name: isDonated ? t('armies.inCastle', { name: titles[part] }) : titles[part],
                used,
                room,
            }),
            figures: `${used}${isUncertain ? '+' : ''}/${room}`,
            icon: PART_LOOK[part].icon,
            tone: used > room ? 'red' : PART_LOOK[isDonated ? 'castle' : part].tone,
            share: used / room,
        };
    };
}
