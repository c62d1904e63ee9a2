// A name on the left and its value on the right.
import { StyleSheet } from 'react-native';

import { GAP } from '../../theme';
import AppText from './AppText';
import Row from './Row';

export default function FactRow({ label, value, tone }) {
    return (
        <Row spread gap={GAP.medium} style={styles.row}>
            <AppText size="small" tone="soft" style={styles.label}>
                {label}
            </AppText>
            <AppText size="small" bold tone={tone} style={styles.value}>
                {value}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { alignItems: 'flex-start' },
    label: { flexShrink: 1 },
    value: { flexShrink: 0, maxWidth: '65%', textAlign: 'right' },
});
