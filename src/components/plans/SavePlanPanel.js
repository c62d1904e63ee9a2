import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { PLAN_NAME_LIMIT } from '../../../core/plans/planRules.js';
import { savePlan } from '../../actions/plans';
import { useWords } from '../../hooks/useWords';
import { showToast } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import TextField from '../ui/TextField';

export default function SavePlanPanel({ calculator, result, suggestedName }) {
    const { t } = useWords();
    const { tool, inputs, plan, isOpenedPlan, onSaved } = calculator;
    const [typedName, setTypedName] = useState(null);
    const name = typedName ?? plan?.name ?? suggestedName.slice(0, PLAN_NAME_LIMIT);
    // A new name renames a plan that was opened, but after a save it means the next plan.
    const replacedId = isOpenedPlan || name.trim() === plan?.name ? plan?.id : undefined;

    const save = useMutation({
        mutationFn: (id) => savePlan({ id, tool, name, inputs, result }),
        onSuccess(saved) {
            onSaved(saved);
            showToast(t('plans.saved'), 'green');
        },
    });
    const isNameWrong = save.error?.code === 'planNameMissing';
    const button = (title, id, kind) => (
        <ActionButton
            title={title}
            kind={kind}
            busy={save.isPending && save.variables === id}
            disabled={!result || save.isPending}
            onPress={() => save.mutate(id)}
        />
    );

    return (
        <Panel>
            <TextField
                label={t('plans.name')}
                value={name}
                maxLength={PLAN_NAME_LIMIT}
                error={isNameWrong ? save.error : undefined}
                onChangeText={setTypedName}
            />
            {save.error && !isNameWrong && <Notice error={save.error} />}
            {button(t('plans.save'), replacedId, 'primary')}
            {replacedId && button(t('plans.saveAsNew'), undefined, 'plain')}
        </Panel>
    );
}
