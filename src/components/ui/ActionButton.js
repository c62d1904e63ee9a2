// While `busy` it shows a spinner and blocks a second tap, which would send a second request.
import { ActivityIndicator } from 'react-native';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { CONTROL_HEIGHT, CORNER, GAP, TOUCH_SIZE } from '../../theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';
import { steadyButton } from './steadyButton';

const paintsOf = ({ primary, onFill, tones }) => ({
    primary: [primary, onFill],
    secondary: [tones.violet.soft, tones.violet.ink],
    danger: [tones.red.soft, tones.red.ink],
    plain: ['transparent', tones.violet.ink],
});

/** `kind` is 'primary', 'secondary', 'danger' or 'plain'. */
export default steadyButton(function ActionButton({
    title,
    label = title,
    icon,
    kind = 'primary',
    compact,
    size = compact ? 'small' : 'body',
    busy,
    disabled,
    style,
    onPress,
}) {
    const styles = useStyles();
    const [backgroundColor, color] = paintsOf(useTheme())[kind];

    return (
        <Tappable
            label={label}
            meaning={label}
            aria-busy={busy}
            disabled={disabled || busy}
            onPress={() => onPress()}
            style={[styles.button, compact && styles.compact, { backgroundColor }, style]}
        >
            {busy && <ActivityIndicator aria-hidden color={color} />}
            {!busy && icon && <Glyph name={icon} size={compact ? 18 : 20} color={color} />}
            <AppText bold center size={size} style={[styles.title, { color }]}>
                {title}
            </AppText>
        </Tappable>
    );
});

const useStyles = themedStyles(() => ({
    button: {
        minHeight: CONTROL_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: GAP.small,
        // Narrow, so that a long German or Russian word fits half of a small screen.
        paddingHorizontal: GAP.small,
        paddingVertical: GAP.tiny,
        borderRadius: CORNER.small,
    },
    compact: { minHeight: TOUCH_SIZE, paddingHorizontal: GAP.small + GAP.tiny, gap: 6 },
    title: { flexShrink: 1, maxWidth: '100%' },
}));
