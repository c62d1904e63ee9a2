// At the top of a calculator: which saved plan is open, and if newer tables have changed its result.
import { useWords } from '../../hooks/useWords';
import { describePlanResult } from '../../i18n/describePlanResult';
import Notice from '../ui/Notice';

export default function PlanNotice({ calculator: { plan, isEdited, isOpenedPlan }, result }) {
    const words = useWords();
    if (!plan || !isOpenedPlan) return null;

    const hasMoved = result && !isEdited && JSON.stringify(result) !== JSON.stringify(plan.result);
    if (!hasMoved) return <Notice tone="violet" icon="bookmark" text={plan.name} />;

    const before = describePlanResult(plan.result, words);
    return (
        <Notice tone="amber" text={words.t('plans.tablesChanged', { name: plan.name, before })} />
    );
}
