// What each worker starts next, and when.
import { StyleSheet, View } from 'react-native';

import { nextOnLane } from '../../../core/upgrades/timeline.js';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Glyph from '../ui/Glyph';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import LaneMark from './LaneMark';
import { usePlanWords } from './usePlanWords';

// For a job's time and its cost.
const FACT_ICONS = ['time-outline', 'cash-outline'];

const renderFact = (fact, index) => (
    <Row key={fact} gap={GAP.tiny} style={styles.fact}>
        <Glyph name={FACT_ICONS[index]} size={14} />
        <AppText size="small" tone="soft" style={styles.fact}>
            {fact}
        </AppText>
    </Row>
);

export default function NextJobs({ base, lanes, moment }) {
    const { t, format, names } = usePlanWords();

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
                <LaneMark lane={lane} label={names.lane(lane, base)} />
                <View style={styles.words}>
                    <AppText bold={Boolean(next)}>{names.job(next ?? current)}</AppText>
                    <View style={styles.facts}>
                        {next && renderWhen(next)}
                        {facts.map(renderFact)}
                    </View>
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
    facts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: GAP.small,
        rowGap: 2,
    },
    fact: { flexShrink: 1 },
});
