// Memoised, so that a tap redraws one row of the many.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COUNT_LIMIT } from '../../../../core/links/armyLink.js';
import { useArmyWords } from '../../../hooks/useArmy';
import { useWords } from '../../../hooks/useWords';
import AppText from '../../ui/AppText';
import NumberStepper from '../../ui/NumberStepper';
import Row from '../../ui/Row';

export default memo(function UnitStepper({ unit, count, room, tone, onCount }) {
    const { t } = useWords();
    const name = useArmyWords().nameOf(unit);
    const { id, kind, space } = unit;
    // A link may bring more than fits, and that count must still step down by one.
    const most = Math.min(COUNT_LIMIT, Math.max(count, Math.floor(room / (space ?? 1))));

    return (
        <Row>
            <View style={styles.words}>
                <AppText bold={count > 0} tone={count > 0 ? tone : undefined}>
                    {name}
                </AppText>
                {kind !== 'siege' && (
                    <AppText size="caption" tone="soft">
                        {t(space ? 'armies.space' : 'armies.spaceUnknown', { space })}
                    </AppText>
                )}
            </View>
            <NumberStepper
                bare
                label={name}
                value={count}
                max={most}
                onChange={(next) => onCount(id, next)}
            />
        </Row>
    );
});

const styles = StyleSheet.create({ words: { flex: 1 } });
