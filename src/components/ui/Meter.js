// A bar filled to `share`, from 0 to 1. It is decoration: the figures stand in text beside it.
import { View } from 'react-native';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { CORNER } from '../../theme';

export default function Meter({ share, tone = 'violet', height = 6, style }) {
    const styles = useStyles();
    const width = `${100 * Math.min(1, Math.max(0, share || 0))}%`;
    const backgroundColor = useTheme().tones[tone].ink;
    return (
        <View aria-hidden style={[styles.track, style]}>
            <View style={[styles.bar, { width, height, backgroundColor }]} />
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    track: { borderRadius: CORNER.round, backgroundColor: theme.sunken, overflow: 'hidden' },
    bar: { borderRadius: CORNER.round },
}));
