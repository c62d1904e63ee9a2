// An idle worker, with what it should start.
import ActionButton from '../ui/ActionButton';
import Badge from '../ui/Badge';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import JobFacts from './JobFacts';
import { useScheduleWords } from './useScheduleWords';
import WorkerLine from './WorkerLine';

/** `offer`, a ListRow's props, leads to better advice. */
export default function FreeWorker({ worker: { next }, title, onStart, onOpen, offer }) {
    const { t, names } = useScheduleWords();
    const job = names.job(next);
    const badge = <Badge tone="green" text={t('upgrades.board.idle')} />;

    return (
        <Panel>
            <WorkerLine title={title} badge={badge} job={next} jobName={job}>
                <JobFacts facts={names.price(next)} />
            </WorkerLine>
            <Row even={100}>
                <ActionButton
                    compact
                    kind="plain"
                    title={t('upgrades.board.somethingElse')}
                    label={`${t('upgrades.board.somethingElse')}: ${title}`}
                    onPress={onOpen}
                />
                <ActionButton
                    compact
                    icon="checkmark"
                    title={t('upgrades.board.started')}
                    label={t('upgrades.board.startedJob', { job })}
                    onPress={onStart}
                />
            </Row>
            {offer && <ListRow tone="violet" {...offer} />}
        </Panel>
    );
}
