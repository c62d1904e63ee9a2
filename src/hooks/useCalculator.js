import { useRoute } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { PLANS } from '../../core/plans/planKind.js';
import { readPlanName } from '../../core/plans/savedPlans.js';
import { isSame } from '../../core/records/merge.js';
import { saveRecord } from '../actions/records';
import { useDraft, useOpenedPlan } from './useCalculatorInputs';

/**
 * A calculator's inputs: those of the saved plan that the screen was opened on, else `defaults` with
 * what was last typed. `change` takes part of the inputs, or a function that gives that part.
 * Pass the whole answer to CalculatorFrame. The options are:
 * - `tabInput`, the input that holds the open tab
 * - `subjectOf(inputs)`, a text that says what a plan is of. Another subject is another plan.
 * - `perVillage`, to keep a draft for each village
 */
export function useCalculator(tool, defaults, { tabInput, subjectOf, perVillage } = {}) {
    const draft = useDraft(tool, perVillage);
    const openedPlan = useOpenedPlan(useRoute().params?.planId);
    const isOpenedPlan = openedPlan.opened?.tool === tool;
    const source = isOpenedPlan ? openedPlan : draft;
    const { typed, changeTyped, plan } = source;

    const inputs = useMemo(() => ({ ...defaults, ...typed }), [defaults, typed]);
    const change = useCallback(
        (part) =>
            changeTyped((now) =>
                typeof part === 'function' ? part({ ...defaults, ...now }) : part,
            ),
        [defaults, changeTyped],
    );

    /** Saves `fields` as a new plan, or with `replaces` over `plan`, which may keep its name. */
    function save({ replaces, name = (source.opened ?? plan).name, ...fields }) {
        const id = replaces ? plan.id : undefined;
        return saveRecord(PLANS, { ...fields, id, tool, name: readPlanName(name) }, source.opened);
    }
    const rename = (name) =>
        openedPlan.onRenamed(saveRecord(PLANS, { id: plan.id, name: readPlanName(name) }));

    const saved = { ...defaults, ...source.savedInputs };
    const isSameSubject = Boolean(plan) && subjectOf?.(saved) === subjectOf?.(inputs);
    const hasChanges = Object.keys(inputs).some(
        (name) => name !== tabInput && !isSame(saved[name], inputs[name]),
    );
    return {
        tool,
        inputs,
        change,
        plan,
        isOpenedPlan,
        isSameSubject,
        isEdited: Boolean(plan) && (hasChanges || !isSameSubject),
        // Other input is kept as the tool's draft, and a look at another tab loses nothing.
        hasUnsaved: isOpenedPlan && hasChanges,
        save,
        rename,
        onSaved: source.onSaved,
    };
}
