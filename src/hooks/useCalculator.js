import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { keepDraft, readDraft } from '../store/drafts';
import { usePlans } from '../store/plans';

/**
 * A calculator's inputs: those of the saved plan that the screen was opened on, else the last ones
 * typed, else `defaults`. `change` takes part of the inputs, or a function that gives that part.
 * Pass the whole answer to PlanNotice and SavePlanPanel.
 */
export function useCalculator(tool, defaults) {
    const openedId = useRoute().params?.planId;
    const [planId, setPlanId] = useState(openedId);
    const plan = usePlans(({ plans }) => plans.find(({ id }) => id === planId));
    const [inputs, setInputs] = useState(() => ({
        ...defaults,
        ...(plan?.inputs ?? readDraft(tool)),
    }));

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
        onSaved: setPlanId,
    };
}
