import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { keepDraft, readDraft } from '../store/drafts';
import { usePlans } from '../store/plans';

/**
 * A calculator's inputs: those of the saved plan that the screen was opened on, else the last ones
 * typed, else `defaults`. `change` takes part of the inputs, or a function that gives that part.
 * Pass the whole answer to CalculatorFrame.
 */
export function useCalculator(tool, defaults) {
    const openedId = useRoute().params?.planId;
    const [planId, setPlanId] = useState(openedId);
    const plan = usePlans(({ plans }) =>
        plans.find((saved) => saved.id === planId && saved.tool === tool),
    );
    const [inputs, setInputs] = useState(() => ({
        ...defaults,
        ...(plan?.inputs ?? readDraft(tool)),
    }));

    // Opened by its address on a new device, a plan arrives with the account's, after the screen.
    const [isAwaited, setAwaited] = useState(Boolean(openedId) && !plan);
    if (isAwaited && plan) {
        setAwaited(false);
        setInputs({ ...defaults, ...plan.inputs });
    }

    useEffect(() => {
        if (!openedId) keepDraft(tool, inputs);
    }, [tool, inputs, openedId]);

    const change = useCallback(
        (part) =>
            setInputs((now) => ({ ...now, ...(typeof part === 'function' ? part(now) : part) })),
        [],
    );
    const isEdited =
        Boolean(plan) && JSON.stringify({ ...defaults, ...plan.inputs }) !== JSON.stringify(inputs);
    return {
        tool,
        inputs,
        change,
        plan,
        isEdited,
        isOpenedPlan: Boolean(openedId),
        onSaved: ({ id }) => setPlanId(id),
    };
}
