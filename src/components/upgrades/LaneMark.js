// A worker at a glance: a builder's number, or the icon of a queue.
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { CORNER } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';

export const LANE_MARK_SIZE = 28;
const ICONS = { laboratory: 'flask', pets: 'paw' };

export default function LaneMark({ lane: { queue, number, isTemporary }, label }) {
    const styles = useStyles();
    const icon = isTemporary ? 'hourglass' : ICONS[queue];
    return (
        <View
            style={styles.mark}
            {...(label && { accessible: true, role: 'img', 'aria-label': label })}
        >
            {icon ? (
                <Glyph name={icon} size={15} tone="violet" />
            ) : (
                <AppText size="small" bold tone="violet" maxFontSizeMultiplier={1.3}>
                    {number}
                </AppText>
            )}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    mark: {
        width: LANE_MARK_SIZE,
        height: LANE_MARK_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CORNER.round,
        backgroundColor: theme.tones.violet.soft,
    },
}));
