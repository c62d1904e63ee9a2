// All text goes through here, so that sizes and colours come from the theme.
import { Text } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { TYPE_SIZE } from '../../theme';

// An iPhone's largest setting more than triples text, which would break titles inside their words.
const MOST_GROWTH = { display: 1.3, title: 1.6, heading: 1.8 };

/** `size` is a key of TYPE_SIZE; `tone` is 'soft', 'onFill' or one of the theme's tones. */
export default function AppText({ size = 'body', tone, bold, center, style, ...props }) {
    const styles = useStyles();
    const ink = styles[tone] ?? styles.plain;

    return (
        <Text
            maxFontSizeMultiplier={MOST_GROWTH[size] ?? 2}
            style={[styles[size], ink, bold && styles.bold, center && styles.center, style]}
            {...props}
        />
    );
}

const sized = (fontSize, leading, fontWeight) => ({
    fontSize,
    fontWeight,
    lineHeight: Math.round(fontSize * leading),
});

const useStyles = themedStyles((theme) => ({
    ...Object.fromEntries(
        Object.entries(theme.tones).map(([tone, { ink }]) => [tone, { color: ink }]),
    ),
    plain: { color: theme.ink },
    soft: { color: theme.inkSoft },
    onFill: { color: theme.onFill },
    display: sized(TYPE_SIZE.display, 1.2, 'bold'),
    title: sized(TYPE_SIZE.title, 1.25, 'bold'),
    heading: sized(TYPE_SIZE.heading, 1.3, 'bold'),
    body: sized(TYPE_SIZE.body, 1.4, 'normal'),
    small: sized(TYPE_SIZE.small, 1.4, 'normal'),
    caption: sized(TYPE_SIZE.caption, 1.35, 'normal'),
    bold: { fontWeight: 'bold' },
    center: { textAlign: 'center' },
}));
