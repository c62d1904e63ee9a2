// An idle worker, with what it should start.
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import JobFacts from './JobFacts';
import { useScheduleWords } from './useScheduleWords';
import WorkerLine from './WorkerLine';

export default function FreeWorker({ worker: { next, isDue }, title, onStart, onOpen }) {
    const { t, format, names } = useScheduleWords();
    const job = next && names.job(next);
    const badge = <Badge tone={isDue ? 'green' : 'slate'} text={t('upgrades.board.idle')} />;

    return (
        <Panel>
            {isDue ? (
                <WorkerLine title={title} badge={badge} job={next} jobName={job}>
                    <JobFacts facts={names.price(next)} />
                </WorkerLine>
            ) : (
                <WorkerLine
                    title={title}
                    badge={badge}
                    jobName={t(next ? 'upgrades.board.nothingYet' : 'upgrades.board.nothingLeft')}
                >
                    {next && (
                        <AppText size="small" tone="soft">
                            {t('upgrades.board.nextIn', { job, time: format.duration(next.start) })}
                        </AppText>
                    )}
                </WorkerLine>
            )}
            <Row even={100}>
                <ActionButton
                    compact
                    kind="plain"
                    title={t('upgrades.board.somethingElse')}
                    label={`${t('upgrades.board.somethingElse')}: ${title}`}
                    onPress={onOpen}
                />
                {isDue && (
                    <ActionButton
                        compact
                        icon="checkmark"
                        title={t('upgrades.board.started')}
                        label={t('upgrades.board.startedJob', { job })}
                        onPress={onStart}
                    />
                )}
            </Row>
        </Panel>
    );
}
