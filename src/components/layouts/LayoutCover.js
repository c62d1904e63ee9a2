// Stands in for a missing picture with what is known of the layout. It shows no grid or buildings,
// so it cannot be taken for the base.
import { View, useWindowDimensions } from 'react-native';

import { CATEGORY_LOOK, TRAIT_ICON, listedTime } from '../../constants/library';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Row from '../ui/Row';

// A card's cover has room for no more, and its text cannot grow far.
const TRAITS_ON_CARD = 2;
const MOST_GROWTH = 1.1;
// On a narrower phone, a long trait fits its line only in small letters and without an icon.
const ROOMY_PHONE_WIDTH = 375;

/** `scale` is 1 on a card. A cover below that is a bare thumbnail, without words. */
export default function LayoutCover({ layout, scale = 1 }) {
    const { t, format } = useWords();
    const styles = useStyles();
    const { tone, icon } = CATEGORY_LOOK[layout.category] ?? CATEGORY_LOOK.war;
    const backgroundColor = useTheme().tones[tone].soft;
    const isLarge = scale > 1;
    const isTight = useWindowDimensions().width < ROOMY_PHONE_WIDTH && !isLarge;

    if (scale < 1) {
        return (
            <View style={[styles.bare, { backgroundColor }]}>
                <Glyph name={icon} size={24} tone={tone} />
            </View>
        );
    }

    const headlineSize = isTight ? 'caption' : 'small';
    const traits = (layout.traits ?? []).map((trait) => ({
        glyph: TRAIT_ICON[trait],
        name: t(`layouts.traits.${trait}`),
    }));
    const headlines =
        traits.length > 0
            ? traits
            : [{ glyph: icon, name: t(`layouts.categories.${layout.category}`) }];
    const facts = [
        layout.credit,
        layout.listedOn && format.date(listedTime(layout)),
        t('layouts.noPicture'),
    ];

    return (
        <View style={[styles.cover, isLarge && styles.roomy, { backgroundColor }]}>
            <Glyph
                name={headlines[0].glyph}
                size={76 * scale}
                tone={tone}
                style={styles.watermark}
            />
            <View style={isLarge && styles.spaced}>
                {headlines.slice(0, TRAITS_ON_CARD * scale).map(({ glyph, name }) => (
                    <Row key={name} gap={isLarge ? GAP.small : GAP.tiny}>
                        {!isTight && <Glyph name={glyph} size={isLarge ? 20 : 14} tone={tone} />}
                        <AppText
                            bold
                            size={isLarge ? 'heading' : headlineSize}
                            tone={tone}
                            maxFontSizeMultiplier={MOST_GROWTH}
                            style={styles.headline}
                        >
                            {name}
                        </AppText>
                    </Row>
                ))}
            </View>
            <View>
                {facts.filter(Boolean).map((fact) => (
                    <AppText
                        key={fact}
                        size={isLarge ? 'small' : 'caption'}
                        numberOfLines={1}
                        maxFontSizeMultiplier={MOST_GROWTH}
                    >
                        {fact}
                    </AppText>
                ))}
            </View>
        </View>
    );
}

const useStyles = themedStyles(() => ({
    bare: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    cover: {
        flex: 1,
        justifyContent: 'space-between',
        paddingHorizontal: 10,
        paddingVertical: GAP.small,
        overflow: 'hidden',
    },
    roomy: { paddingHorizontal: GAP.medium, paddingVertical: GAP.medium },
    spaced: { gap: GAP.tiny },
    watermark: { position: 'absolute', right: -GAP.small, bottom: -GAP.small, opacity: 0.12 },
    headline: { flexShrink: 1 },
}));
