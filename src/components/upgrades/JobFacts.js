// A job's time and its price, after whatever is passed in.
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Row from '../ui/Row';

const FACT_ICONS = ['time-outline', 'cash-outline'];

const renderFact = (fact, index) => (
    <Row key={fact} gap={GAP.tiny} style={styles.fact}>
        <Glyph name={FACT_ICONS[index]} size={14} />
        <AppText size="small" tone="soft" style={styles.fact}>
            {fact}
        </AppText>
    </Row>
);

export default function JobFacts({ facts, children }) {
    return (
        <View style={styles.facts}>
            {children}
            {facts.map(renderFact)}
        </View>
    );
}

const styles = StyleSheet.create({
    facts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: GAP.small,
        rowGap: 2,
    },
    fact: { flexShrink: 1 },
});
