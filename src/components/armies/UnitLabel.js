// A unit's glyph with its name, led by its `count` and followed by a `detail` where it has them.
import { StyleSheet, View } from 'react-native';

import { useArmyWords } from '../../hooks/useArmy';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import UnitGlyph from './UnitGlyph';

export default function UnitLabel({ unit, count, detail, size = 32, isMuted, style }) {
    const name = useArmyWords().nameOf(unit);
    return (
        <Row style={[styles.label, style]}>
            <UnitGlyph id={unit.gameId} kind={unit.kind} size={size} isMuted={isMuted} />
            <View style={styles.words}>
                <AppText size="small">
                    {count > 0 && <AppText size="small" bold>{`${count}× `}</AppText>}
                    {name}
                </AppText>
                {Boolean(detail) && (
                    <AppText size="caption" tone="soft">
                        {detail}
                    </AppText>
                )}
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({ label: { maxWidth: '100%' }, words: { flexShrink: 1 } });
