// An idle worker that has nothing to start now. Its player may still record something.
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Panel from '../ui/Panel';
import Tappable from '../ui/Tappable';
import { useScheduleWords } from './useScheduleWords';
import WorkerLine from './WorkerLine';

export default function WaitingWorker({ worker: { next }, title, onOpen }) {
    const { t, format, names } = useScheduleWords();
    const badge = <Badge text={t('upgrades.board.idle')} />;
    const state = t(next ? 'upgrades.board.nothingYet' : 'upgrades.board.nothingLeft');

    return (
        <Panel>
            <Tappable onPress={() => onOpen()}>
                <WorkerLine title={title} badge={badge} jobName={state}>
                    {next && (
                        <AppText size="small" tone="soft">
                            {t('upgrades.board.nextIn', {
                                job: names.job(next),
                                time: format.duration(next.start),
                            })}
                        </AppText>
                    )}
                    <AppText size="small" bold tone="violet">
                        {t('upgrades.board.somethingElse')}
                    </AppText>
                </WorkerLine>
            </Tappable>
        </Panel>
    );
}
