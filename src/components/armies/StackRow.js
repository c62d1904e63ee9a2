// One unit in a group: its count, large and in the group's tone, its name, and the room it takes.
import { StyleSheet, View } from 'react-native';

import { spaceOf } from '../../../core/armies/contents.js';
import { useArmyWords } from '../../hooks/useArmy';
import { useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP } from '../../theme';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

export default function StackRow({ stack, tone }) {
    const { t } = useWords();
    const { nameOf } = useArmyWords();
    const backgroundColor = useTheme().tones[tone].soft;
    const space = spaceOf(stack);
    return (
        <Row>
            <View style={[styles.count, { backgroundColor }]}>
                <AppText bold center tone={tone}>{`${stack.count}×`}</AppText>
            </View>
            <AppText style={styles.name}>{nameOf(stack.unit)}</AppText>
            {stack.unit.kind !== 'siege' && (
                <AppText
                    size="caption"
                    tone="soft"
                    aria-label={t(space ? 'armies.space' : 'armies.spaceUnknown', { space })}
                >
                    {space || '?'}
                </AppText>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    count: { minWidth: 46, padding: GAP.tiny, borderRadius: CORNER.small },
    name: { flex: 1 },
});
