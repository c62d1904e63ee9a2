// Whether a hall can train an army: every problem, and whatever could not be checked.
import { checkArmy } from '../../../core/armies/checkArmy.js';
import { GROUP_NAMES, listContents } from '../../../core/armies/contents.js';
import { useArmyWords } from '../../hooks/useArmy';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import Notice from '../ui/Notice';
import FindingList from './FindingList';

export default function ArmyVerdict({ army, hall }) {
    const { t } = useWords();
    const { nameOf } = useArmyWords();
    const tables = useTables();
    const { problems, unknowns } = checkArmy(army, hall, tables);

    const contents = listContents(army, tables);
    const unsized = GROUP_NAMES.flatMap((group) => contents[group])
        .filter(({ unit }) => !unit.isUnknown && !unit.space)
        .map(({ unit }) => t('armyCheck.uncertainSpace', { name: nameOf(unit) }));
    const doubts = [...unknowns.map(describeError), ...new Set(unsized)];
    const allClear = doubts.length > 0 ? 'armyCheck.fitsAsFarAsKnown' : 'armyCheck.fits';

    return (
        <>
            {problems.length === 0 && <Notice tone="green" text={t(allClear, { hall })} />}
            <FindingList tone="red" icon="alert-circle" lines={problems.map(describeError)} />
            <FindingList tone="amber" icon="warning" lines={doubts} />
        </>
    );
}
