// A button that replaces a plan always names it. "Save Plan" only ever adds one.
import { useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { PLANS, PLAN_NAME_LIMIT } from '../../../core/plans/planKind.js';
import { isSameResult, unusedName } from '../../../core/plans/savedPlans.js';
import { useRecords } from '../../hooks/useRecords';
import { useWords } from '../../hooks/useWords';
import { showToast } from '../../store/toasts';
import RecordMark from '../records/RecordMark';
import ActionButton from '../ui/ActionButton';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import TextField from '../ui/TextField';

export default function SavePlanPanel({ calculator, result, suggestedName }) {
    const { t } = useWords();
    const { inputs, plan, isOpenedPlan, isEdited, isSameSubject, save, onSaved } = calculator;
    const plans = useRecords(PLANS);
    const [typedName, setTypedName] = useState(null);
    const [error, setError] = useState();

    const isAsSaved = Boolean(plan) && !isEdited;
    const isEditing = isAsSaved || (isOpenedPlan && isSameSubject);
    const name = typedName ?? (isEditing ? plan.name : unusedName(suggestedName, plans));
    const replace = { replaces: true, name: typedName ?? undefined };
    const add = { name: unusedName(name, plans) };

    function saveAs(choice) {
        const { value: saved, error: refusal } = attempt(() => save({ ...choice, inputs, result }));
        setError(refusal);
        if (refusal) return;
        setTypedName(null);
        onSaved(saved);
        // A conflict has said so itself.
        if (!saved.copyOf) showToast(t('plans.saved'), 'green');
    }
    const button = (title, choice, kind = 'primary') => (
        <ActionButton title={title} kind={kind} disabled={!result} onPress={() => saveAs(choice)} />
    );

    function renderButtons() {
        if (!plan) return button(t('plans.save'), add);
        const named = { name: plan.name || suggestedName };
        if (isAsSaved && name === plan.name && isSameResult(plan.result, result)) {
            return <Notice tone="green" text={t('plans.savedAs', named)} />;
        }
        if (isEditing && isOpenedPlan) {
            return (
                <>
                    {button(t('plans.saveChanges', named), replace)}
                    {button(t('plans.saveAsNew'), add, 'plain')}
                </>
            );
        }
        return (
            <>
                {button(t('plans.save'), add)}
                {isSameSubject && button(t('plans.replace', named), replace, 'plain')}
            </>
        );
    }

    const isNameWrong = error?.code === 'planNameMissing';
    return (
        <Panel>
            <TextField
                label={t('plans.name')}
                value={name}
                maxLength={PLAN_NAME_LIMIT}
                error={isNameWrong ? error : undefined}
                onChangeText={setTypedName}
            />
            {error && !isNameWrong && <Notice error={error} />}
            {renderButtons()}
            {isAsSaved && <RecordMark record={plan} />}
        </Panel>
    );
}
