// At the top of a calculator: which saved plan is open, and if newer tables have changed its result.
import { useState } from 'react';

import { isSameResult } from '../../../core/plans/savedPlans.js';
import { useWords } from '../../hooks/useWords';
import { describePlanResult } from '../../i18n/describePlanResult';
import Notice from '../ui/Notice';
import RenamePlanSheet from './RenamePlanSheet';

export default function PlanNotice({ calculator, result }) {
    const words = useWords();
    const { t } = words;
    const { plan, isEdited, isOpenedPlan, rename } = calculator;
    const [isRenaming, setRenaming] = useState(false);
    if (!plan || !isOpenedPlan) return null;

    const hasMoved = !isEdited && !isSameResult(plan.result, result);
    return (
        <>
            <Notice
                tone="violet"
                icon="bookmark"
                text={plan.name}
                action={{ title: t('plans.rename'), onPress: () => setRenaming(true) }}
            />
            {hasMoved && (
                <Notice
                    tone="amber"
                    text={t('plans.tablesChanged', {
                        name: plan.name,
                        before: describePlanResult(plan.result, words),
                    })}
                />
            )}
            {isRenaming && (
                <RenamePlanSheet plan={plan} onRename={rename} onClose={() => setRenaming(false)} />
            )}
        </>
    );
}
