import { useCallback, useLayoutEffect, useMemo } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { startOptions } from '../../../core/upgrades/clock.js';
import { DEFAULT_INPUTS, planInputs } from '../../../core/upgrades/inputs.js';
import { useCalculator } from '../../hooks/useCalculator';
import { useNow } from '../../hooks/useNow';
import { useTables } from '../../hooks/useTables';

/** The options that start a plan at `time`, in this device's time zone. */
export const startingAt = (startAt) =>
    startOptions(startAt, (time) => -new Date(time).getTimezoneOffset());

/** The calculator's inputs and their `plan`, or the `error` that stops one. */
export function useUpgradePlan() {
    const calculator = useCalculator('upgrade', DEFAULT_INPUTS);
    const { inputs, change } = calculator;
    const tables = useTables();
    const now = useNow();

    const changeOptions = useCallback(
        (part) => change(({ options }) => ({ options: { ...options, ...part } })),
        [change],
    );

    // A plan starts now until it is saved, and from then on keeps its start.
    const isSaved = Boolean(calculator.plan);
    useLayoutEffect(() => {
        if (!isSaved) changeOptions(startingAt(now));
    }, [isSaved, now, changeOptions]);

    const { value: plan, error } = useMemo(
        () => attempt(() => planInputs(inputs, tables)),
        [inputs, tables],
    );
    return { calculator, changeOptions, plan, error, now };
}
