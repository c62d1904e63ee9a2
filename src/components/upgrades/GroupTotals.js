// The work in each group. A village shows how far each has come; a list, its share of the time.
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Meter from '../ui/Meter';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import { GROUP_LOOKS } from './groupLooks';
import { useScheduleWords } from './useScheduleWords';

export default function GroupTotals({ groups }) {
    const { t, format, names } = useScheduleWords();
    const total = groups.reduce((sum, { seconds }) => sum + seconds, 0);

    function workOf({ jobCount: count, seconds, progress }) {
        if (count > 0) return t('upgrades.groups.work', { count, time: format.duration(seconds) });
        return t(progress === 1 ? 'upgrades.groups.done' : 'upgrades.groups.instant');
    }

    function renderGroup(totals) {
        const { group, seconds, progress } = totals;
        return (
            <View key={group} style={styles.group}>
                <Row spread wrap gap={GAP.tiny}>
                    <AppText size="small" bold>
                        {names.group(group)}
                    </AppText>
                    <AppText size="small" tone="soft">
                        {workOf(totals)}
                    </AppText>
                </Row>
                <Row>
                    <Meter
                        share={progress ?? seconds / total}
                        tone={GROUP_LOOKS[group].tone}
                        style={styles.meter}
                    />
                    {progress !== null && (
                        <AppText size="caption" tone="soft" style={styles.percent}>
                            {t('upgrades.percent', { percent: Math.floor(100 * progress) })}
                        </AppText>
                    )}
                </Row>
            </View>
        );
    }

    return <Panel title={t('upgrades.groups.title')}>{groups.map(renderGroup)}</Panel>;
}

const styles = StyleSheet.create({
    group: { gap: 2 },
    meter: { flex: 1 },
    percent: { minWidth: 36, textAlign: 'right' },
});
