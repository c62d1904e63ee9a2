import { useMemo } from 'react';

import { DEFAULT_INPUTS, subjectOf } from '../../../core/upgrades/inputs.js';
import { useCalculator } from '../../hooks/useCalculator';
import { useActiveVillage } from '../../hooks/useVillages';

const SETUP = { tabInput: 'way', subjectOf, perVillage: true };

/** useCalculator for Upgrade Time, whose New hall opens on the active village's halls. */
export function useUpgradeCalculator() {
    const { hall, builderHall } = useActiveVillage() ?? {};
    const defaults = useMemo(() => {
        const { home, builder } = DEFAULT_INPUTS.halls;
        return {
            ...DEFAULT_INPUTS,
            halls: { home: hall ?? home, builder: builderHall ?? builder },
        };
    }, [hall, builderHall]);
    return useCalculator('upgrade', defaults, SETUP);
}
