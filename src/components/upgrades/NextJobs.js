// What each worker starts next, and when.
import { StyleSheet, View } from 'react-native';

import { activeLanes, nextOnLane } from '../../../core/upgrades/timeline.js';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import JobFacts from './JobFacts';
import LaneMark from './LaneMark';
import { useScheduleWords } from './useScheduleWords';

export default function NextJobs({ schedule, moment }) {
    const { t, format, names } = useScheduleWords();
    const lanes = activeLanes(schedule, moment);
    if (lanes.length === 0) return null;

    function renderWhen({ start }) {
        if (start <= moment) return <Badge tone="green" text={t('upgrades.next.now')} />;
        return <Badge text={t('upgrades.next.in', { time: format.duration(start - moment) })} />;
    }

    function renderLane(lane) {
        const { current, next } = nextOnLane(lane, moment);
        const facts = next
            ? names.price(next)
            : [t('upgrades.next.last', { time: format.duration(current.end - moment) })];
        return (
            <Row key={`${lane.queue}${lane.number}`} gap={GAP.small + GAP.tiny} style={styles.top}>
                <LaneMark lane={lane} label={names.lane(lane, schedule.base)} />
                <View style={styles.words}>
                    <AppText bold={Boolean(next)}>{names.job(next ?? current)}</AppText>
                    <JobFacts facts={facts}>{next && renderWhen(next)}</JobFacts>
                    {current && next && (
                        <AppText size="caption" tone="soft">
                            {t('upgrades.next.after', { job: names.job(current) })}
                        </AppText>
                    )}
                </View>
            </Row>
        );
    }

    return <Panel title={t('upgrades.next.title')}>{lanes.map(renderLane)}</Panel>;
}

const styles = StyleSheet.create({
    top: { alignItems: 'flex-start' },
    words: { flex: 1, gap: 2 },
});
