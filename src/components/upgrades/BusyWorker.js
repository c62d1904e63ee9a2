// A worker on a job: when that ends, and what follows it.
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Panel from '../ui/Panel';
import Tappable from '../ui/Tappable';
import { useScheduleWords } from './useScheduleWords';
import WorkerLine from './WorkerLine';

export default function BusyWorker({ worker: { current, next }, title, onOpen }) {
    const { t, format, names } = useScheduleWords();
    const left = (
        <Badge tone="violet" icon="hourglass" text={format.duration(current.secondsLeft)} />
    );

    return (
        <Panel>
            <Tappable onPress={() => onOpen()}>
                <WorkerLine title={title} badge={left} job={current} jobName={names.job(current)}>
                    <AppText size="small" tone="soft">
                        {t('upgrades.board.ends', { date: format.weekdayTime(current.endsAt) })}
                    </AppText>
                    {next && (
                        <AppText size="small" tone="soft">
                            {t('upgrades.board.next', { job: names.job(next) })}
                        </AppText>
                    )}
                </WorkerLine>
            </Tappable>
        </Panel>
    );
}
