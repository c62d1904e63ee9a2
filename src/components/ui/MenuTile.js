// A menu is a stack of these: a large coloured card with a title and one line.
import { View } from 'react-native';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { CARD_LIFT, CORNER, GAP } from '../../theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

export default function MenuTile({ title, line, icon, tone, onPress }) {
    const theme = useTheme();
    const styles = useStyles();
    return (
        <Tappable
            style={[styles.tile, { backgroundColor: theme.tones[tone].fill }]}
            onPress={() => onPress()}
        >
            <View style={styles.disc}>
                <Glyph name={icon} size={26} color={theme.onFill} />
            </View>
            <View style={styles.words}>
                <AppText size="heading" tone="onFill">
                    {title}
                </AppText>
                <AppText size="small" tone="onFill">
                    {line}
                </AppText>
            </View>
        </Tappable>
    );
}

const useStyles = themedStyles((theme) => ({
    tile: {
        minHeight: 84,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP.medium,
        padding: GAP.medium,
        borderRadius: CORNER.medium,
        ...CARD_LIFT,
    },
    disc: {
        padding: GAP.small + GAP.tiny,
        borderRadius: CORNER.round,
        backgroundColor: theme.onFillFaint,
    },
    words: { flex: 1 },
}));
