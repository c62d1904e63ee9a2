// Steppers for one group of the army. The units that it held on opening come first, and stay
// there, so that no row ever moves under the thumb.
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';

import { GROUPS } from '../../../../core/armies/contents.js';
import { unitsOffered, withCount } from '../../../../core/armies/editArmy.js';
import { PART_LOOK, PART_MEASURED } from '../../../constants/armies';
import { useArmyWords } from '../../../hooks/useArmy';
import { useTables } from '../../../hooks/useTables';
import { useWords } from '../../../hooks/useWords';
import Panel from '../../ui/Panel';
import UnitStepper from './UnitStepper';

export default function GroupEditor({ group, army, stacks, capacity, onChange }) {
    const { t } = useWords();
    const { titles } = useArmyWords();
    const tables = useTables();
    const part = PART_MEASURED[group];
    const { tone } = PART_LOOK[GROUPS[group].isDonated ? 'castle' : part];

    const [held] = useState(() => stacks.map(({ unit }) => unit));
    const panels = useMemo(() => {
        const others = unitsOffered(group, capacity, tables).filter(
            (unit) => !held.some(({ id }) => id === unit.id),
        );
        const ofKind = (...kinds) => others.filter(({ kind }) => kinds.includes(kind));
        return [
            [t('armyBuilder.inArmy'), held],
            [titles[part], ofKind('troop', 'spell', 'siege')],
            [t('armyBuilder.superTroops'), ofKind('super')],
            [t('armyBuilder.squads'), ofKind('squad')],
        ].filter(([, units]) => units.length > 0);
    }, [group, capacity, tables, held, titles, part, t]);

    // The rows need one callback that never changes, yet acts on the army as it is now.
    const latest = useRef(null);
    useLayoutEffect(() => {
        latest.current = (id, count) => onChange(withCount(army, group, id, count));
    });
    const onCount = useCallback((id, count) => latest.current(id, count), []);

    const counts = new Map(stacks.map(({ unit, count }) => [unit.id, count]));
    return panels.map(([title, units]) => (
        <Panel key={title} title={title}>
            {units.map((unit) => (
                <UnitStepper
                    key={unit.id}
                    unit={unit}
                    count={counts.get(unit.id) ?? 0}
                    room={capacity[group]}
                    tone={tone}
                    onCount={onCount}
                />
            ))}
        </Panel>
    ));
}
