// The base of everything that can be pressed: it has a role, shows the press, and ignores a stray one.
import { Pressable, StyleSheet } from 'react-native';

import { useOwnPress } from '../../hooks/useOwnPress';

/** A control that is reused for another job or item names that in `meaning`. */
export default function Tappable({
    role = 'button',
    label,
    meaning,
    disabled,
    style,
    onPress,
    ...props
}) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            onPress={useOwnPress(onPress, meaning)}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
});
