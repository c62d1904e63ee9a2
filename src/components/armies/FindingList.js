// Several findings of one kind on one tinted ground. A Notice for each would fill the screen.
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { CORNER, GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Row from '../ui/Row';

export default function FindingList({ lines, tone, icon }) {
    const backgroundColor = useTheme().tones[tone].soft;
    if (lines.length === 0) return null;
    return (
        <View role="list" style={[styles.list, { backgroundColor }]}>
            {lines.map((line, index) => (
                <Row key={index} role="listitem" style={styles.finding}>
                    <Glyph name={icon} tone={tone} />
                    <AppText size="small" tone={tone} style={styles.text}>
                        {line}
                    </AppText>
                </Row>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: GAP.small, padding: GAP.small + GAP.tiny, borderRadius: CORNER.small },
    finding: { alignItems: 'flex-start' },
    text: { flex: 1 },
});
