import { useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { PLAN_NAME_LIMIT } from '../../../core/plans/planKind.js';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import BottomSheet from '../ui/BottomSheet';
import TextField from '../ui/TextField';

export default function RenamePlanSheet({ plan, onRename, onClose }) {
    const { t } = useWords();
    const [name, setName] = useState(plan.name);
    const [error, setError] = useState();

    function rename() {
        const outcome = attempt(() => onRename(name));
        if (outcome.error) setError(outcome.error);
        else onClose();
    }
    return (
        <BottomSheet scroll title={t('plans.rename')} onClose={onClose}>
            <TextField
                autoFocus
                label={t('plans.newName')}
                value={name}
                maxLength={PLAN_NAME_LIMIT}
                error={error}
                onChangeText={setName}
                onSubmitEditing={rename}
            />
            <ActionButton title={t('common.save')} onPress={rename} />
        </BottomSheet>
    );
}
