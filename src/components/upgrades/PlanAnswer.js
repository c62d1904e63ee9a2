// The answer: when it all ends, and for each queue when it ends and why not sooner.
import { View } from 'react-native';

import { activeQueues, timeIn } from '../../../core/upgrades/timeline.js';
import { themedStyles } from '../../hooks/useTheme';
import { GAP } from '../../theme';
import AnswerCard from '../ui/AnswerCard';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import { usePlanWords } from './usePlanWords';

function describeHold({ kind, id, level, seconds }, averageSeconds, { t, format, names }) {
    const name = id && names.item(id);
    if (kind === 'chain')
        return t(`upgrades.limits.${id ? 'chain' : 'typed'}`, {
            name,
            time: format.duration(seconds),
        });
    const time = format.duration(seconds - averageSeconds);
    return t(`upgrades.limits.${level ? 'gateLevel' : 'gate'}`, { name, level, time });
}

/** A queue's amount of work, and what makes it take longer than that. */
function reasonsFor(plan, queue, words) {
    const { limit, averageSeconds } = plan[queue];
    const work = words.t(queue === 'builders' ? 'upgrades.average' : 'upgrades.limits.research', {
        time: words.format.duration(averageSeconds),
    });
    return limit.kind === 'work' ? [work] : [work, describeHold(limit, averageSeconds, words)];
}

export default function PlanAnswer({ plan, moment }) {
    const words = usePlanWords();
    const { t, format, names } = words;
    const styles = useStyles();
    const queues = activeQueues(plan);
    const label = plan.hall
        ? t('upgrades.toMax', { hall: names.hall(plan.base, plan.hall) })
        : t('upgrades.yourList');
    if (queues.length === 0) return <AnswerCard label={label} answer={t('upgrades.nothingLeft')} />;

    const answer = names.finish(plan.finishSeconds - moment);
    const date = format.dateTime(timeIn(plan, plan.finishSeconds));
    if (queues.length === 1) {
        const lines = [...reasonsFor(plan, queues[0], words), date];
        return <AnswerCard label={label} answer={answer} lines={lines} />;
    }

    function renderQueue(queue) {
        const { finishSeconds } = plan[queue];
        const own = finishSeconds - moment;
        const [work, ...holds] = reasonsFor(plan, queue, words);
        const lines = [`${format.date(timeIn(plan, finishSeconds))} · ${work}`, ...holds];
        return (
            <View key={queue} style={styles.queue}>
                <Row spread>
                    <AppText bold tone="onFill" style={styles.name}>
                        {names.queue(queue, plan.base)}
                    </AppText>
                    <AppText bold tone="onFill">
                        {own > 0 ? format.duration(own) : t('upgrades.finished')}
                    </AppText>
                </Row>
                {lines.map((line) => (
                    <AppText key={line} size="caption" tone="onFill">
                        {line}
                    </AppText>
                ))}
            </View>
        );
    }
    return (
        <AnswerCard label={label} answer={answer} lines={[date]}>
            {queues.map(renderQueue)}
        </AnswerCard>
    );
}

const useStyles = themedStyles((theme) => ({
    queue: {
        marginTop: GAP.tiny,
        paddingTop: GAP.small,
        borderTopWidth: 1,
        borderColor: theme.onFillFaint,
    },
    name: { flexShrink: 1 },
}));
