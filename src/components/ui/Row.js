// Children side by side. With `wrap` they move to a new line instead of clipping; with `even` they
// also share the width, each at least `even` points wide, and more with large text.
import { Children } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { GAP } from '../../theme';

export default function Row({ wrap, even, spread, gap = GAP.small, style, children, ...props }) {
    const layout = [styles.row, (wrap || even) && styles.wrap, spread && styles.spread];
    const share = { flexGrow: 1, flexShrink: 1, flexBasis: even * PixelRatio.getFontScale() };
    return (
        <View style={[layout, even && styles.top, { gap }, style]} {...props}>
            {even
                ? Children.map(children, (child) => child && <View style={share}>{child}</View>)
                : children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    wrap: { flexWrap: 'wrap' },
    spread: { justifyContent: 'space-between' },
    top: { alignItems: 'flex-start' },
});
