// Stands in for a missing picture. It shows no grid or buildings, so it cannot be taken for the base.
import { View } from 'react-native';

import { CATEGORY_LOOK } from '../../constants/library';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';

/** `scale` is 1 on a card. A cover below that is a bare thumbnail, without words. */
export default function LayoutCover({ layout, scale = 1 }) {
    const { t } = useWords();
    const theme = useTheme();
    const styles = useStyles();
    const { tone, icon } = CATEGORY_LOOK[layout.category] ?? CATEGORY_LOOK.war;
    const disc = (size, right) => ({
        width: size * scale,
        height: size * scale,
        right: right * scale,
    });

    return (
        <View
            style={[styles.cover, { backgroundColor: theme.tones[tone].fill, padding: 10 * scale }]}
        >
            <View style={styles.art}>
                <View style={[styles.disc, disc(112, -26)]} />
                <View style={[styles.disc, disc(60, 0)]}>
                    <Glyph name={icon} size={30 * scale} color={theme.onFill} />
                </View>
            </View>
            <AppText
                bold
                tone="onFill"
                allowFontScaling={false}
                style={{ fontSize: 38 * scale, lineHeight: 42 * scale }}
            >
                {layout.hall}
            </AppText>
            {scale >= 1 && (
                <AppText
                    size={scale > 1 ? 'body' : 'caption'}
                    tone="onFill"
                    maxFontSizeMultiplier={1.2}
                >
                    {t('layouts.noPicture')}
                </AppText>
            )}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    cover: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
    art: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        right: GAP.tiny,
        justifyContent: 'center',
    },
    disc: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CORNER.round,
        backgroundColor: theme.onFillShade,
    },
}));
