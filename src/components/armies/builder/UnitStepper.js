// Memoised, so that a tap redraws one row of the many.
import { memo } from 'react';

import { COUNT_LIMIT } from '../../../../core/armies/armyShape.js';
import { useArmyWords } from '../../../hooks/useArmy';
import { useWords } from '../../../hooks/useWords';
import NumberStepper from '../../ui/NumberStepper';

export default memo(function UnitStepper({ unit, count, room, tone, onCount }) {
    const { t } = useWords();
    const { nameOf } = useArmyWords();
    const { id, kind, space } = unit;
    // A link may bring more than fits, and that count must still step down by one.
    const most = Math.min(COUNT_LIMIT, Math.max(count, Math.floor(room / (space ?? 1))));

    return (
        <NumberStepper
            label={nameOf(unit)}
            hint={kind !== 'siege' && t(space ? 'armies.space' : 'armies.spaceUnknown', { space })}
            tone={count > 0 ? tone : undefined}
            value={count}
            max={most}
            onChange={(next) => onCount(id, next)}
        />
    );
});
