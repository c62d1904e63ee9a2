// A button that shows only an icon, at full thumb size.
import { StyleSheet } from 'react-native';

import { CORNER, TOUCH_SIZE } from '../../theme';
import Glyph from './Glyph';
import Tappable from './Tappable';
import { steadyButton } from './steadyButton';

export default steadyButton(function IconAction({ icon, tone, color, style, onPress, ...props }) {
    return (
        <Tappable style={[styles.target, style]} onPress={() => onPress()} {...props}>
            <Glyph name={icon} size={22} tone={tone} color={color} />
        </Tappable>
    );
});

const styles = StyleSheet.create({
    target: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CORNER.small,
    },
});
