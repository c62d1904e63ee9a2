// "Fit to my hall", then what it changed, for as long as the army stays as it was fitted.
import { useState } from 'react';

import { GROUPS } from '../../../../core/armies/contents.js';
import { fitArmy } from '../../../../core/armies/fitArmy.js';
import { writeArmyCode } from '../../../../core/links/armyLink.js';
import { useArmyWords } from '../../../hooks/useArmy';
import { useTables } from '../../../hooks/useTables';
import { useWords } from '../../../hooks/useWords';
import ActionButton from '../../ui/ActionButton';
import FactRow from '../../ui/FactRow';
import Labelled from '../../ui/Labelled';
import Notice from '../../ui/Notice';

export default function FitAction({ army, hall, onChange }) {
    const { t } = useWords();
    const { nameOf } = useArmyWords();
    const tables = useTables();
    const [last, setLast] = useState(null);
    const code = writeArmyCode(army);

    function fit() {
        const outcome = fitArmy(army, hall, tables);
        setLast({ ...outcome, hall, before: army });
        onChange(outcome.army);
    }

    if (last?.hall !== hall || writeArmyCode(last.army) !== code) {
        return (
            code !== '' && (
                <Labelled hint={t('armyBuilder.fitHint')}>
                    <ActionButton
                        compact
                        kind="secondary"
                        icon="resize"
                        title={t('armyBuilder.fit')}
                        onPress={fit}
                    />
                </Labelled>
            )
        );
    }
    if (last.changes.length === 0) return <Notice text={t('armyBuilder.fitNothing')} />;

    return (
        <Labelled label={t('armyBuilder.fitChanges')}>
            {last.changes.map(({ group, unit, from, to, reason }, index) => {
                const name = nameOf(unit);
                return (
                    <FactRow
                        key={index}
                        label={GROUPS[group]?.isDonated ? t('armies.inCastle', { name }) : name}
                        value={reason ? t(`armyBuilder.dropped.${reason}`) : `${from} → ${to}`}
                        tone={reason ? 'red' : undefined}
                    />
                );
            })}
            <ActionButton
                compact
                kind="plain"
                icon="arrow-undo"
                title={t('armyBuilder.undo')}
                onPress={() => onChange(last.before)}
            />
        </Labelled>
    );
}
