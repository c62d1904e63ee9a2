// Whether a hall can train an army, or with its `levels` a village: every problem, what it lacks or
// has at a low level, and whatever could not be checked. Green is only for what is certain.
import { useState } from 'react';

import { checkAgainstVillage } from '../../../core/armies/againstVillage.js';
import { checkArmy, doubtsAboutSize } from '../../../core/armies/checkArmy.js';
import { findUnit } from '../../../core/armies/units.js';
import { useArmyWords } from '../../hooks/useArmy';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import ActionButton from '../ui/ActionButton';
import Labelled from '../ui/Labelled';
import Notice from '../ui/Notice';
import FindingList from './FindingList';
import UnitList from './UnitList';

// A rushed village has nearly everything low, which would bury the rest of the page.
const LOWEST_SHOWN = 6;

export default function ArmyVerdict({ army, hall, levels }) {
    const { t, terms } = useWords();
    const { nameOf } = useArmyWords();
    const [showsAllLow, setShowsAllLow] = useState(false);
    const tables = useTables();
    const { problems, missing, low, canRun } = checkAgainstVillage(army, { hall, levels }, tables);
    const doubts = [
        ...checkArmy(army, hall, tables).unknowns,
        ...doubtsAboutSize(army, hall, tables),
    ];
    const isMissing = ({ code, details }) =>
        code === 'armyUnitLocked' && missing.some(({ gameId }) => gameId === details.termId);

    function wayTo(unit) {
        if (unit.hall > hall) return terms.level('main', unit.hall);
        if (unit.kind !== 'super') return null;
        const name = nameOf(findUnit('troop', unit.base, tables));
        return t('myVillage.needsLevel', { name, level: unit.baseLevel });
    }
    const listOf = (label, entries) =>
        entries.length > 0 && (
            <Labelled label={label}>
                <UnitList entries={entries} />
            </Labelled>
        );

    return (
        <>
            {canRun && doubts.length === 0 && (
                <Notice
                    tone="green"
                    text={t(levels ? 'myVillage.runs' : 'armyCheck.fits', { hall })}
                />
            )}
            <FindingList
                tone="red"
                icon="alert-circle"
                lines={problems.filter((problem) => !isMissing(problem)).map(describeError)}
            />
            <FindingList tone="amber" icon="warning" lines={doubts.map(describeError)} />
            {canRun && doubts.length > 0 && (
                <Notice tone="slate" text={t('armyCheck.fitsAsFarAsKnown', { hall })} />
            )}
            {listOf(
                t('myVillage.missing'),
                missing.map((unit) => ({ unit, detail: wayTo(unit), isMuted: true })),
            )}
            {listOf(
                t('myVillage.low', { hall }),
                low
                    .slice(0, showsAllLow ? undefined : LOWEST_SHOWN)
                    .map(({ unit, level, top }) => ({
                        unit,
                        detail: t('myVillage.levelOf', { level, top }),
                    })),
            )}
            {!showsAllLow && low.length > LOWEST_SHOWN && (
                <ActionButton
                    compact
                    kind="plain"
                    title={`${t('common.showAll')} (${low.length})`}
                    onPress={() => setShowsAllLow(true)}
                />
            )}
        </>
    );
}
