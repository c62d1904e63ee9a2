// What to start next in a village is the board's job, so its schedule only points there.
import { QUEUES } from '../../../core/upgrades/vocabulary.js';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import { useScheduleWords } from './useScheduleWords';

export default function BoardLink({ schedule, onPress }) {
    const { t, names } = useScheduleWords();
    const waits = QUEUES.flatMap((queue) => schedule[queue].lanes).flatMap(
        ({ jobs }) => jobs.find(({ isRunning }) => !isRunning)?.start ?? [],
    );
    if (waits.length === 0) return null;

    return (
        <Panel>
            <ListRow
                icon="hammer"
                tone="violet"
                title={t('upgrades.next.title')}
                detail={names.readiness(waits)}
                onPress={onPress}
            />
        </Panel>
    );
}
