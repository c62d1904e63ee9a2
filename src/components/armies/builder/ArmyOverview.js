// The builder's first page: the hall, what is wrong there, Fit, and the army so far.
import { libraryLevels } from '../../../../core/library/levels.js';
import { writeArmyCode } from '../../../../core/links/armyLink.js';
import { useTables } from '../../../hooks/useTables';
import { useWords } from '../../../hooks/useWords';
import Panel from '../../ui/Panel';
import Placeholder from '../../ui/Placeholder';
import SelectField from '../../ui/SelectField';
import ArmyContents from '../ArmyContents';
import ArmyVerdict from '../ArmyVerdict';
import FitAction from './FitAction';

export default function ArmyOverview({ army, contents, hall, onChange, onStart }) {
    const { t, terms } = useWords();
    const isEmpty = writeArmyCode(army) === '';
    const halls = libraryLevels('main', useTables()).map((value) => ({
        value,
        title: terms.level('main', value),
    }));

    return (
        <>
            <Panel>
                <SelectField
                    label={t('library.level')}
                    options={halls}
                    value={hall}
                    onChange={(level) => onChange({ level })}
                />
                <FitAction army={army} hall={hall} onChange={(next) => onChange({ army: next })} />
                {!isEmpty && <ArmyVerdict army={army} hall={hall} />}
            </Panel>
            <ArmyContents contents={contents} hall={hall} />
            {isEmpty && (
                <Placeholder
                    icon="people"
                    title={t('armyBuilder.empty')}
                    line={t('armyBuilder.emptyLine')}
                    action={{ title: t('armyBuilder.addTroops'), onPress: onStart }}
                />
            )}
        </>
    );
}
