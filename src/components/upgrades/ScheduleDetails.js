// All of the answer that stands below the inputs, the most useful first.
import { memo, useDeferredValue, useMemo } from 'react';

import { activeLanes } from '../../../core/upgrades/timeline.js';
import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';
import CostTotals from './CostTotals';
import GroupTotals from './GroupTotals';
import LootOutlook from './LootOutlook';
import Savings from './Savings';
import Timeline from './Timeline';

const Panels = memo(function Panels({ inputsNow, schedule, moment }) {
    const { t } = useWords();
    const lanes = activeLanes(schedule, moment);
    return (
        <>
            {lanes.length > 0 && (
                <>
                    <Timeline schedule={schedule} lanes={lanes} moment={moment} />
                    <LootOutlook schedule={schedule} moment={moment} />
                    <Savings inputsNow={inputsNow} schedule={schedule} moment={moment} />
                </>
            )}
            {schedule.groups.length > 1 && <GroupTotals groups={schedule.groups} />}
            <CostTotals cost={schedule.cost} />
            <AppText size="small" tone="soft" center>
                {t('upgrades.assumption')}
            </AppText>
        </>
    );
});

/** The panels draw a lot, so they follow the answer and never delay it, also the first time. */
export default function ScheduleDetails({ inputsNow, schedule, moment }) {
    const latest = useMemo(() => ({ inputsNow, schedule, moment }), [inputsNow, schedule, moment]);
    const shown = useDeferredValue(latest, null);
    return shown && <Panels {...shown} />;
}
