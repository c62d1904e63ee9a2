// A small tinted label. `solid` is for badges that lie on a picture.
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { CORNER, GAP } from '../../theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Row from './Row';

export default function Badge({ text, icon, tone = 'slate', solid, style }) {
    const theme = useTheme();
    const { fill, soft, ink } = theme.tones[tone];
    const color = solid ? theme.onFill : ink;
    return (
        <Row gap={GAP.tiny} style={[styles.badge, { backgroundColor: solid ? fill : soft }, style]}>
            {icon && <Glyph name={icon} size={12} color={color} />}
            <AppText size="caption" bold style={[styles.text, { color }]}>
                {text}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    badge: {
        maxWidth: '100%',
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: CORNER.tiny,
    },
    text: { flexShrink: 1 },
});
