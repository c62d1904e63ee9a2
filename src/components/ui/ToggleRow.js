// A labelled switch. The whole row is the target, since a switch alone is smaller than a thumb.
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { CORNER, GAP, TOUCH_SIZE } from '../../theme';
import RowLabel from './RowLabel';
import Tappable from './Tappable';

export default function ToggleRow({ label, hint, value, disabled, onChange }) {
    const styles = useStyles();
    return (
        <Tappable
            role="switch"
            label={label}
            aria-checked={value}
            disabled={disabled}
            style={styles.row}
            onPress={() => onChange(!value)}
        >
            <RowLabel label={label} hint={hint} />
            <View style={[styles.track, value && styles.on]}>
                <View style={styles.thumb} />
            </View>
        </Tappable>
    );
}

const useStyles = themedStyles((theme) => ({
    row: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: GAP.medium },
    track: { width: 50, padding: 3, borderRadius: CORNER.round, backgroundColor: theme.fieldLine },
    on: { alignItems: 'flex-end', backgroundColor: theme.primary },
    thumb: { width: 24, height: 24, borderRadius: CORNER.round, backgroundColor: theme.onFill },
}));
