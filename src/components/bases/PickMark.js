// An empty ring, or once picked a disc with the base's place in the set.
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { CORNER } from '../../theme';
import AppText from '../ui/AppText';

/** `number` is 0 for one that is not picked. */
export default function PickMark({ number }) {
    const styles = useStyles();
    return (
        <View style={[styles.ring, number > 0 && styles.picked]}>
            {number > 0 && (
                <AppText size="small" bold tone="onFill">
                    {number}
                </AppText>
            )}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    ring: {
        minWidth: 28,
        minHeight: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderColor: theme.fieldLine,
        borderRadius: CORNER.round,
    },
    picked: { borderColor: theme.primary, backgroundColor: theme.primary },
}));
