// A banner of our own. It has a row to itself above the tab bar, so it covers nothing.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { SCREEN } from '../../constants/screens';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { useIsAdFree } from '../../store/purchase';
import { GAP, TOUCH_SIZE } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Glyph from '../ui/Glyph';
import Tappable from '../ui/Tappable';

export default function AdSlot() {
    const { t } = useWords();
    const styles = useStyles();
    const navigation = useNavigation();
    if (useIsAdFree()) return null;

    return (
        <View style={styles.slot}>
            <Tappable
                role="link"
                style={styles.banner}
                onPress={() => navigation.navigate(SCREEN.potions)}
            >
                <Badge tone="amber" text={t('ads.mark')} />
                <AppText size="caption" tone="soft" style={styles.words}>
                    {t('ads.banner')}
                </AppText>
                <Glyph name="chevron-forward" size={14} />
            </Tappable>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    slot: { borderTopWidth: 1, borderColor: theme.line, backgroundColor: theme.sunken },
    banner: {
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: GAP.small,
        paddingHorizontal: GAP.medium,
    },
    words: { flexShrink: 1 },
}));
