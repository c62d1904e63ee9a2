// The error sits under its field, so the player sees which one and loses nothing typed.
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { CORNER, GAP, TOUCH_SIZE, TYPE_SIZE } from '../../theme';
import Glyph from './Glyph';
import Labelled from './Labelled';

// With no limit of its own, Android silently cuts a single line at 5,000 characters. This one is
// past every rule's, so a text that is too long is refused whole, with the reason.
const UNCUT = 100_000_000;

/** `bare` hides the label from the eye only. `exact` turns off autocorrection, for links and tags. */
export default function TextField({
    label,
    bare,
    hint,
    error,
    icon,
    trailing,
    exact,
    style,
    onFocus,
    ...props
}) {
    const theme = useTheme();
    const styles = useStyles();
    const [isFocused, setFocused] = useState(false);

    return (
        <Labelled label={!bare && label} hint={hint} error={error} style={style}>
            <View style={[styles.box, isFocused && styles.focused, error && styles.wrong]}>
                {icon && <Glyph name={icon} size={18} style={styles.icon} />}
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    maxLength={UNCUT}
                    placeholderTextColor={theme.inkSoft}
                    style={[styles.input, props.multiline && styles.tall]}
                    onFocus={() => {
                        setFocused(true);
                        onFocus?.();
                    }}
                    onBlur={() => setFocused(false)}
                    {...(exact && {
                        autoCapitalize: 'none',
                        autoCorrect: false,
                        spellCheck: false,
                    })}
                    {...props}
                />
                {trailing}
            </View>
        </Labelled>
    );
}

const useStyles = themedStyles((theme) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        borderWidth: 1,
        borderColor: theme.fieldLine,
        borderRadius: CORNER.small,
        backgroundColor: theme.field,
    },
    focused: {
        borderColor: theme.tones.violet.ink,
        boxShadow: `0 0 0 1px ${theme.tones.violet.ink}`,
    },
    wrong: { borderColor: theme.tones.red.ink, boxShadow: `0 0 0 1px ${theme.tones.red.ink}` },
    icon: { marginLeft: GAP.small + GAP.tiny, marginRight: -GAP.tiny },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: GAP.small + GAP.tiny,
        paddingVertical: GAP.small,
        fontSize: TYPE_SIZE.body,
        color: theme.ink,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    tall: { minHeight: 104, maxHeight: 220, textAlignVertical: 'top' },
}));
