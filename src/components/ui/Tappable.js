// The base of everything that can be pressed: it has a role, and shows the press.
import { Pressable, StyleSheet } from 'react-native';

export default function Tappable({ role = 'button', label, disabled, style, ...props }) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.45 },
});
