import { useRoute } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { RuleError } from '../../core/RuleError.js';
import { PLANS } from '../../core/plans/planKind.js';
import { isSame } from '../../core/records/merge.js';
import { isBare } from '../../core/villages/villageKind.js';
import { saveRecord } from '../actions/records';
import { keepDraft, readDraft, useDrafts, villageDraftName } from '../store/drafts';
import { useProfile } from '../store/session';
import { useRecord } from './useRecords';
import { useActiveVillage, useVillages } from './useVillages';

const applied = (part, inputs) => (typeof part === 'function' ? part(inputs) : part);

/**
 * What was typed outside a saved plan, with the `planId` last saved from it. A village that is only
 * a hall uses the tool's plain draft, and takes it along when it becomes more.
 */
function useDraft(tool, perVillage) {
    const village = useActiveVillage();
    const isPlainInUse = useVillages().some(isBare);
    const hasOwn = perVillage && village && !isBare(village);
    const name = hasOwn ? villageDraftName(tool, village.id) : tool;
    const inherited = hasOwn && !isPlainInUse ? tool : name;

    const draft = useDrafts(({ drafts }) => drafts[name] ?? drafts[inherited]);
    const changeDraft = useCallback(
        (change) => {
            const own = readDraft(name);
            keepDraft(name, change(own ?? readDraft(inherited)));
            if (!own && inherited !== name) keepDraft(inherited, undefined);
        },
        [name, inherited],
    );
    return [draft, changeDraft];
}

/**
 * The plan that a screen was opened on, as `{plan, changes}`. It follows the stored plan until the
 * player types, and from then on keeps the version that the changes were made to.
 */
function useOpenedPlan(openedId) {
    const playerId = useProfile()?.id;
    const [edit, setEdit] = useState({ id: openedId, playerId });
    const stored = useRecord(PLANS, edit.id);
    if (edit.playerId !== playerId) {
        setEdit(edit.playerId ? { id: openedId, playerId } : { ...edit, playerId });
    }
    return { stored, base: edit.base ?? stored, changes: edit.changes, setEdit };
}

/**
 * A calculator's inputs: those of the saved plan that the screen was opened on, else `defaults` with
 * what was last typed. `change` takes part of the inputs, or a function that gives that part.
 * Pass the whole answer to CalculatorFrame. The options are:
 * - `tabInput`, the input that holds the open tab
 * - `subjectOf(inputs)`, a text that says what a plan is of. Another subject is another plan.
 * - `perVillage`, to keep a draft for each village
 */
export function useCalculator(tool, defaults, options = {}) {
    const {
        tabInput,
        subjectOf = (some) => some[tabInput],
        perVillage,
    } = typeof options === 'string' ? { tabInput: options } : options;
    const openedId = useRoute().params?.planId;
    const [draft, changeDraft] = useDraft(tool, perVillage);
    const { stored, base, changes, setEdit } = useOpenedPlan(openedId);
    const lastSaved = useRecord(PLANS, draft?.planId);

    const isOpenedPlan = base?.tool === tool;
    const plan = isOpenedPlan ? stored : lastSaved;
    const openedInputs = isOpenedPlan ? base.inputs : undefined;
    const inputs = useMemo(() => {
        const { planId, ...typed } = openedInputs ? { ...openedInputs, ...changes } : { ...draft };
        return { ...defaults, ...typed };
    }, [defaults, openedInputs, changes, draft]);

    const change = useCallback(
        (part) => {
            const withPart = (typed, under) => ({
                ...typed,
                ...applied(part, { ...defaults, ...under, ...typed }),
            });
            if (!isOpenedPlan) return changeDraft(withPart);
            return setEdit((edit) => {
                const from = edit.base ?? base;
                return { ...edit, base: from, changes: withPart(edit.changes, from.inputs) };
            });
        },
        [defaults, isOpenedPlan, base, changeDraft, setEdit],
    );

    function onSaved({ id }) {
        if (isOpenedPlan) setEdit(({ playerId }) => ({ id, playerId }));
        else changeDraft((typed) => ({ ...typed, planId: id }));
    }

    /** Saves `fields` as a new plan, or with `replaces` over `plan`. */
    function save({ replaces, ...fields }) {
        if (!fields.name.trim()) throw new RuleError('planNameMissing');
        const opened = replaces && isOpenedPlan ? base : undefined;
        return saveRecord(PLANS, { ...fields, tool, id: replaces ? plan.id : undefined }, opened);
    }

    const saved = { ...defaults, ...(openedInputs ?? plan?.inputs) };
    const edited = Object.keys(inputs).filter((name) => !isSame(saved[name], inputs[name]));
    return {
        tool,
        inputs,
        change,
        plan,
        isOpenedPlan,
        isEdited: Boolean(plan) && edited.length > 0,
        isSameSubject: Boolean(plan) && subjectOf(saved) === subjectOf(inputs),
        // Other input is kept as the tool's draft, and a look at another tab loses nothing.
        hasUnsaved: isOpenedPlan && edited.some((name) => name !== tabInput),
        save,
        onSaved,
    };
}
