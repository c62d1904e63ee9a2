// All of the answer that stands below the inputs, the most useful first.
import { memo, useDeferredValue, useMemo } from 'react';

import { activeLanes } from '../../../core/upgrades/timeline.js';
import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';
import CostTotals from './CostTotals';
import GroupTotals from './GroupTotals';
import NextJobs from './NextJobs';
import Savings from './Savings';
import Timeline from './Timeline';

const Panels = memo(function Panels({ inputs, plan, moment }) {
    const { t } = useWords();
    const lanes = activeLanes(plan, moment);
    return (
        <>
            {lanes.length > 0 && (
                <>
                    <NextJobs base={plan.base} lanes={lanes} moment={moment} />
                    <Timeline plan={plan} lanes={lanes} moment={moment} />
                    <Savings inputs={inputs} plan={plan} />
                </>
            )}
            {plan.groups.length > 1 && <GroupTotals groups={plan.groups} />}
            <CostTotals cost={plan.cost} />
            <AppText size="small" tone="soft" center>
                {t('upgrades.assumption')}
            </AppText>
        </>
    );
});

/** The panels plan twice more and draw a lot, so they follow a change and never delay the answer. */
export default function PlanDetails({ inputs, plan, moment }) {
    const shown = useMemo(() => ({ inputs, plan, moment }), [inputs, plan, moment]);
    return <Panels {...useDeferredValue(shown)} />;
}
