// Keeps the builders' reminders in step with the jobs that they are on. It draws nothing.
import { useEffect } from 'react';

import { followJobs } from '../../actions/builderReminders';
import { useVillageName } from '../../hooks/useVillages';
import { useReminders } from '../../store/reminders';
import { useBoard } from '../upgrades/useBoard';
import { useScheduleWords } from '../upgrades/useScheduleWords';

const isBusyBuilder = ({ queue, isTemporary, current }) =>
    queue === 'builders' && !isTemporary && current;

function OfWorkers({ workers }) {
    const { names } = useScheduleWords();
    const nameOf = useVillageName();
    useEffect(() => {
        const jobs = workers.filter(isBusyBuilder).map(({ village, current }) => ({
            villageId: village.id,
            villageName: nameOf(village),
            jobName: names.job(current),
            endsAt: current.endsAt,
        }));
        followJobs(jobs);
    });
    return null;
}

const OfVillages = ({ villages }) => <OfWorkers workers={useBoard(villages).workers} />;

/** Takes the board's `workers` or, where no board is drawn, the `villages` that have an export. */
export default function BuilderWatch({ workers, villages }) {
    const isOn = useReminders(({ remindsOfBuilders }) => remindsOfBuilders);
    if (!isOn) return null;
    return workers ? <OfWorkers workers={workers} /> : <OfVillages villages={villages} />;
}
