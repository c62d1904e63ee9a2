// A worker's jobs as bars. They are decoration: the lane opens the same jobs as text.
import { Pressable, StyleSheet, View } from 'react-native';

import { jobsLeft, laneBars } from '../../../core/upgrades/timeline.js';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { CORNER, GAP, TOUCH_SIZE } from '../../theme';
import AppText from '../ui/AppText';
import { GROUP_LOOKS } from './groupLooks';
import LaneMark from './LaneMark';
import { usePlanWords } from './usePlanWords';

const THINNEST_SHARE = 1 / 50;
const NARROWEST_LABEL = 36;

export default function TimelineLane({ base, lane, moment, from, to, trackWidth, onPress }) {
    const { t, format, names } = usePlanWords();
    const { tones } = useTheme();
    const styles = useStyles();

    const renderLabel = (text, bold) => (
        <AppText
            size="caption"
            tone="onFill"
            bold={bold}
            numberOfLines={1}
            allowFontScaling={false}
        >
            {text}
        </AppText>
    );

    function renderBar({ job, left, width }) {
        const place = {
            left: `${100 * left}%`,
            width: `${100 * width}%`,
            backgroundColor: tones[GROUP_LOOKS[job.group].tone].fill,
        };
        return (
            <View key={job.start} style={[styles.bar, place]}>
                {width * trackWidth >= NARROWEST_LABEL && (
                    <View style={styles.label}>
                        {renderLabel(
                            job.id ? names.item(job.id) : format.duration(job.fullSeconds),
                            true,
                        )}
                        {Boolean(job.level) && renderLabel(job.level)}
                    </View>
                )}
            </View>
        );
    }

    const count = jobsLeft(lane, moment).length;
    return (
        <View style={styles.lane}>
            <LaneMark lane={lane} />
            <View aria-hidden style={styles.track}>
                {laneBars(lane, from, to, THINNEST_SHARE).map(renderBar)}
            </View>
            {/* It lies over the bars, so that their clipped names are no part of its name. */}
            <Pressable
                role="button"
                aria-label={t('upgrades.timeline.open', { lane: names.lane(lane, base), count })}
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
    bar: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        justifyContent: 'center',
        borderRightWidth: 1,
        borderColor: theme.card,
    },
    pressed: { borderRadius: CORNER.tiny, backgroundColor: theme.onFillShade },
    label: { paddingLeft: GAP.tiny },
}));
