import { checkArmy, lowestHall } from '../../../core/armies/checkArmy.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import AnswerCard from '../ui/AnswerCard';
import Notice from '../ui/Notice';

export default function LowestHall({ army }) {
    const { t, terms } = useWords();
    const tables = useTables();
    const lowest = lowestHall(army, tables);
    if (!lowest) return <Notice tone="red" text={t('armyCheck.noHall')} />;
    // Nobody knows which hall unlocks a unit that the tables lack.
    if (checkArmy(army, lowest, tables).unknowns.length > 0) return null;
    return <AnswerCard label={t('armyCheck.lowestHall')} answer={terms.level('main', lowest)} />;
}
