import { useMemo } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { startOptions } from '../../../core/upgrades/clock.js';
import { DEFAULT_INPUTS, planInputs } from '../../../core/upgrades/inputs.js';
import { useCalculator } from '../../hooks/useCalculator';
import { useNow } from '../../hooks/useNow';
import { useTables } from '../../hooks/useTables';

/** The options that start a plan at `time`, in this device's time zone. */
export const startingAt = (startAt) =>
    startOptions(startAt, (time) => -new Date(time).getTimezoneOffset());

const withOptions = (inputs, part) => ({ ...inputs, options: { ...inputs.options, ...part } });

/** The calculator's inputs and their `plan`, or the `error` that stops one. */
export function useUpgradePlan() {
    const calculator = useCalculator('upgrade', DEFAULT_INPUTS, 'way');
    const tables = useTables();
    const now = useNow();
    const changeOptions = (part) => calculator.change((typed) => withOptions(typed, part));

    // A plan starts now until it is saved, and from then on keeps its start.
    const isSaved = Boolean(calculator.plan);
    const start = useMemo(() => (isSaved ? null : startingAt(now)), [isSaved, now]);
    const inputs = useMemo(() => withOptions(calculator.inputs, start), [calculator.inputs, start]);
    function onSaved(saved) {
        if (!isSaved) changeOptions(startingAt(saved.inputs.options.startAt));
        calculator.onSaved(saved);
    }

    const { value: plan, error } = useMemo(
        () => attempt(() => planInputs(inputs, tables)),
        [inputs, tables],
    );
    return { calculator: { ...calculator, inputs, onSaved }, changeOptions, plan, error, now };
}
