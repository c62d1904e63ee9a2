import { useLayoutEffect, useMemo } from 'react';

import { filledFromVillage } from '../../../core/equipment/fromVillage.js';
import { ownedLevels } from '../../../core/villages/ownedLevels.js';
import { seenAt } from '../../../core/villages/villageKind.js';
import { useCalculator } from '../../hooks/useCalculator';
import { useTables } from '../../hooks/useTables';
import { useActiveVillage } from '../../hooks/useVillages';

// Each piece is `{id, current, target}`; `heroLevels` holds a level by hero id. `filledAt` is the
// time of the export or look-up that they were last filled in from.
const DEFAULTS = { pieces: [], heroLevels: {}, filledAt: 0 };

/** The calculator, and the levels that the active village `owned`. A saved plan stays as it is. */
export function useEquipmentInputs() {
    const calculator = useCalculator('heroEquip', DEFAULTS, { perVillage: true });
    const { inputs, change, isOpenedPlan } = calculator;
    const tables = useTables();
    const village = useActiveVillage();
    const owned = useMemo(
        () => (isOpenedPlan ? null : ownedLevels(village)),
        [village, isOpenedPlan],
    );

    const filledAt = owned ? seenAt(village) : inputs.filledAt;
    useLayoutEffect(() => {
        if (filledAt === inputs.filledAt) return;
        change((typed) => ({ ...filledFromVillage(typed, owned, tables), filledAt }));
    }, [filledAt, inputs.filledAt, owned, tables, change]);

    return { calculator, owned };
}
