// A worker's jobs as bars. They are decoration: the lane opens the same jobs as text.
import { Pressable, StyleSheet, View } from 'react-native';

import { jobsLeft, laneBars } from '../../../core/upgrades/timeline.js';
import { themedStyles } from '../../hooks/useTheme';
import { CORNER, GAP, TOUCH_SIZE } from '../../theme';
import LaneMark from './LaneMark';
import TimelineBar, { LABEL_WIDTH } from './TimelineBar';
import { useScheduleWords } from './useScheduleWords';

export default function TimelineLane({ realm, lane, moment, from, to, trackWidth, onPress }) {
    const { t, names } = useScheduleWords();
    const styles = useStyles();

    const count = jobsLeft(lane, moment).length;
    return (
        <View style={styles.lane}>
            <LaneMark lane={lane} />
            <View aria-hidden style={styles.track}>
                {laneBars(lane, from, to, LABEL_WIDTH / trackWidth).map((bar) => (
                    <TimelineBar key={bar.job.start} bar={bar} trackWidth={trackWidth} />
                ))}
            </View>
            {/* It lies over the bars, so that their names are no part of its name. */}
            <Pressable
                role="button"
                aria-label={t('upgrades.timeline.open', { lane: names.lane(lane, realm), count })}
                style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
                onPress={onPress}
            />
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    lane: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: GAP.small },
    track: {
        flex: 1,
        height: TOUCH_SIZE - GAP.tiny,
        borderRadius: CORNER.tiny,
        backgroundColor: theme.sunken,
        overflow: 'hidden',
    },
    pressed: { borderRadius: CORNER.tiny, backgroundColor: theme.onFillShade },
}));
