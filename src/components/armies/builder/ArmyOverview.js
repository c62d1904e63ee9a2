// The builder's first page: the hall, what is wrong there, Fit, and the army so far.
import { attempt } from '../../../../core/RuleError.js';
import { libraryLevels } from '../../../../core/library/levels.js';
import { writeArmyLink } from '../../../../core/links/armyLink.js';
import { useTables } from '../../../hooks/useTables';
import { useWords } from '../../../hooks/useWords';
import ActionButton from '../../ui/ActionButton';
import Labelled from '../../ui/Labelled';
import Panel from '../../ui/Panel';
import Placeholder from '../../ui/Placeholder';
import SelectField from '../../ui/SelectField';
import ArmyContents from '../ArmyContents';
import ArmyVerdict from '../ArmyVerdict';
import CopyTextButton from '../CopyTextButton';
import FitChanges from './FitChanges';

/** `fitting` is what useFitting gives. */
export default function ArmyOverview({
    name,
    army,
    contents,
    hall,
    levels,
    fitting,
    onHall,
    onStart,
}) {
    const { t, terms } = useWords();
    const gameLink = attempt(() => writeArmyLink(army)).value;
    const halls = libraryLevels('main', useTables()).map((value) => ({
        value,
        title: terms.level('main', value),
    }));

    return (
        <>
            {fitting.changes && <FitChanges changes={fitting.changes} onUndo={fitting.undo} />}
            <Panel>
                <SelectField
                    label={t('library.level')}
                    options={halls}
                    value={hall}
                    onChange={onHall}
                />
                {gameLink && <ArmyVerdict army={army} hall={hall} levels={levels} />}
                {gameLink && !fitting.changes && (
                    <Labelled hint={t('armyBuilder.fitHint')}>
                        <ActionButton
                            compact
                            kind="secondary"
                            icon="resize"
                            title={t(levels ? 'myVillage.fit' : 'armyBuilder.fit')}
                            onPress={fitting.fit}
                        />
                    </Labelled>
                )}
            </Panel>
            <ArmyContents contents={contents} hall={hall} />
            {gameLink ? (
                <CopyTextButton army={{ name, level: hall, gameLink }} />
            ) : (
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
