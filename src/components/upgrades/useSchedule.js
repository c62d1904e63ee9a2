// Where a schedule's inputs come from, and where a change to them goes:
// - a village's are its export and journal, and it is planned afresh each minute
// - a saved plan keeps its start, and is taken to be followed until it is changed
// - anything else starts now
import { useCallback, useMemo, useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { NO_POTIONS, carryOn, isUnderWay } from '../../../core/upgrades/carryOn.js';
import {
    DEFAULT_INPUTS,
    choicesOf,
    planInputs,
    subjectOf,
    switchWay,
    withChoices,
} from '../../../core/upgrades/inputs.js';
import { exportNow, potionsRunning, villageChoices } from '../../../core/upgrades/planning.js';
import { changeVillageChoices } from '../../actions/planning';
import { useNow } from '../../hooks/useNow';
import { useTables } from '../../hooks/useTables';
import { useActiveVillage } from '../../hooks/useVillages';
import { showFailure } from '../../store/toasts';
import { startingAt } from './startingAt';

function inputsOfVillage(village, base, now, tables) {
    const exported = exportNow(village, now, tables);
    const choices = { ...villageChoices(village), ...startingAt(exported.takenAt), base };
    return withChoices({ ...DEFAULT_INPUTS, village: exported }, choices);
}

/** The choices as the controls show them. Potions that have been drunk are a choice no more. */
function shownChoices(inputs, village, now) {
    if (village) return { ...choicesOf(inputs), ...potionsRunning(inputs.village) };
    return { ...choicesOf(inputs), ...(isUnderWay(inputs, now) && NO_POTIONS) };
}

/**
 * Gives the `schedule` of the open `way`, or the `error` that stops one, and all that its screen
 * needs. `inputsNow()` gives the inputs that a change would be made to.
 */
export function useSchedule(calculator, way) {
    const tables = useTables();
    const now = useNow();
    const active = useActiveVillage();
    const { plan, isOpenedPlan } = calculator;
    // A first export stands in for its village until it is filed, a moment after the paste.
    const [unfiled, setUnfiled] = useState();
    const shown = active?.exported ? active : unfiled;
    const village = way === 'export' && !isOpenedPlan ? shown : undefined;

    const own = useMemo(
        () => ({ ...calculator.inputs, ...switchWay(calculator.inputs, way) }),
        [calculator.inputs, way],
    );
    const isPlanOf = (some) =>
        Boolean(plan) && subjectOf({ ...DEFAULT_INPUTS, ...plan.inputs }) === subjectOf(some);
    const isSaved = !village && isPlanOf(own);
    const inputs = useMemo(() => {
        if (village) return inputsOfVillage(village, own.options.base, now, tables);
        return isSaved ? own : withChoices({ ...own, progress: null }, startingAt(now));
    }, [village, isSaved, own, now, tables]);

    const { value: schedule, error } = useMemo(
        () => attempt(() => planInputs(inputs, tables, { asOf: now })),
        [inputs, tables, now],
    );
    const inputsNow = useCallback(
        () => (isSaved ? carryOn(inputs, startingAt(now), tables) : inputs),
        [isSaved, inputs, now, tables],
    );

    /** Stores only what differs, so that the rest of a draft goes on following its defaults. */
    const store = (next) =>
        calculator.change(
            Object.fromEntries(
                Object.entries(next).filter(([name, value]) => value !== calculator.inputs[name]),
            ),
        );

    /** `edit` gives new inputs from the present ones. Another hall or realm is no change to a plan. */
    function change(edit) {
        const isCarried = isSaved && !error && isPlanOf(edit(own));
        store(edit(isCarried ? carryOn(own, startingAt(Date.now()), tables) : own));
    }

    function choose(part) {
        if (!village) return change((some) => withChoices(some, part));
        const { error: refusal } = attempt(() => changeVillageChoices(village.id, part, tables));
        if (refusal) showFailure(refusal);
    }

    function onSaved(saved) {
        const { options, moreOptions, progress } = saved.inputs;
        if (!village && !isOpenedPlan) store({ ...own, options, moreOptions, progress });
        calculator.onSaved(saved);
    }

    const isSameSubject = isPlanOf(inputs);
    const isEdited = village
        ? !isSameSubject || village.updatedAt > plan.updatedAt
        : calculator.isEdited;
    return {
        calculator: { ...calculator, inputs, isSameSubject, isEdited, onSaved },
        village,
        isUnfiled: Boolean(unfiled),
        setUnfiled,
        inputs,
        inputsNow,
        choices: shownChoices(inputs, village, now),
        schedule,
        error,
        now,
        change,
        choose,
        forgetPlan: () => isOpenedPlan || calculator.onSaved({ id: undefined }),
        chooseRealm: (base) => store(withChoices(own, { base })),
        restart: isUnderWay(inputs, now)
            ? () => store(withChoices(own, startingAt(Date.now())))
            : undefined,
    };
}
