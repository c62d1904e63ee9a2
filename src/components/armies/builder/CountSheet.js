import { StyleSheet } from 'react-native';

import { COUNT_LIMIT } from '../../../../core/armies/armyShape.js';
import { useArmyWords } from '../../../hooks/useArmy';
import { useWords } from '../../../hooks/useWords';
import { GAP } from '../../../theme';
import ActionButton from '../../ui/ActionButton';
import BottomSheet from '../../ui/BottomSheet';
import NumberStepper from '../../ui/NumberStepper';
import Row from '../../ui/Row';
import UnitLabel from '../UnitLabel';

export default function CountSheet({ stacks, onCount, onClose }) {
    const { t } = useWords();
    const { nameOf } = useArmyWords();
    return (
        <BottomSheet
            scroll
            title={t('armyBuilder.typeCounts')}
            footer={<ActionButton title={t('common.done')} onPress={onClose} />}
            onClose={onClose}
        >
            {stacks.map(({ unit, count }) => (
                <Row key={unit.id} wrap gap={GAP.tiny} style={styles.row}>
                    <UnitLabel unit={unit} size={26} style={styles.unit} />
                    <NumberStepper
                        bare
                        label={nameOf(unit)}
                        value={count}
                        max={COUNT_LIMIT}
                        onChange={(typed) => onCount(unit, typed)}
                    />
                </Row>
            ))}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({ row: { justifyContent: 'flex-end' }, unit: { flexGrow: 1 } });
