import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { keepDraft, readDraft } from '../store/drafts';
import { usePlans } from '../store/plans';

/**
 * A calculator's inputs: those of the saved plan that the screen was opened on, else the last ones
 * typed, else `defaults`. `change` takes part of the inputs, or a function that gives that part.
 * `tabInput` names the input that holds the open tab. Pass the whole answer to CalculatorFrame.
 */
export function useCalculator(tool, defaults, tabInput) {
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
    const differsIn = (name) =>
        JSON.stringify({ ...defaults, ...plan.inputs }[name]) !== JSON.stringify(inputs[name]);
    const edited = plan ? Object.keys(inputs).filter(differsIn) : [];
    return {
        tool,
        inputs,
        change,
        plan,
        isEdited: edited.length > 0,
        // Other input is kept as the tool's draft, and a look at another tab loses nothing.
        hasUnsaved: Boolean(openedId) && edited.some((name) => name !== tabInput),
        isOpenedPlan: Boolean(openedId),
        onSaved: ({ id }) => setPlanId(id),
    };
}
