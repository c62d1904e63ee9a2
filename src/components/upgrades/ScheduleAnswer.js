// The answer: when it all ends, and for each queue when it ends and why not sooner.
import { View } from 'react-native';

import { activeQueues, timeIn } from '../../../core/upgrades/timeline.js';
import { themedStyles } from '../../hooks/useTheme';
import { GAP } from '../../theme';
import AnswerCard from '../ui/AnswerCard';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import { useScheduleWords } from './useScheduleWords';

function describeHold({ kind, id, level, seconds }, averageSeconds, { t, format, names }) {
    if (kind === 'heroes') return t('upgrades.limits.heroes', { time: format.duration(seconds) });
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
function reasonsFor(schedule, queue, words) {
    const { limit, averageSeconds } = schedule[queue];
    if (averageSeconds === 0) return [];
    const work = words.t(queue === 'builders' ? 'upgrades.average' : 'upgrades.limits.research', {
        time: words.format.duration(averageSeconds),
    });
    return limit.kind === 'work' ? [work] : [work, describeHold(limit, averageSeconds, words)];
}

export default function ScheduleAnswer({ schedule, moment }) {
    const words = useScheduleWords();
    const { t, format, names } = words;
    const styles = useStyles();
    const queues = activeQueues(schedule);
    const label = schedule.hall
        ? t('upgrades.toMax', { hall: names.hall(schedule.base, schedule.hall) })
        : t('upgrades.yourList');
    if (queues.length === 0) return <AnswerCard label={label} answer={t('upgrades.nothingLeft')} />;

    const answer = names.finish(schedule.finishSeconds - moment);
    const date = format.dateTime(timeIn(schedule, schedule.finishSeconds));
    if (queues.length === 1) {
        const lines = [...reasonsFor(schedule, queues[0], words), date];
        return <AnswerCard label={label} answer={answer} lines={lines} />;
    }

    function renderQueue(queue) {
        const { finishSeconds } = schedule[queue];
        const own = finishSeconds - moment;
        const [work, ...holds] = reasonsFor(schedule, queue, words);
        const lines = [
            [format.date(timeIn(schedule, finishSeconds)), work].filter(Boolean).join(' · '),
            ...holds,
        ];
        return (
            <View key={queue} style={styles.queue}>
                <Row spread>
                    <AppText bold tone="onFill" style={styles.name}>
                        {names.queue(queue, schedule.base)}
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
