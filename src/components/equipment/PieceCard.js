import { StyleSheet } from 'react-native';

import { ORES, topEquipmentLevel } from '../../../core/equipment/ore.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import IconAction from '../ui/IconAction';
import Labelled from '../ui/Labelled';
import ListRow from '../ui/ListRow';
import NumberStepper from '../ui/NumberStepper';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import { describePiece } from './describePiece';

const ORE_TONES = { shiny: 'blue', glowy: 'violet', starry: 'amber' };

/** `cost` is `{value}` or `{error}`. */
export default function PieceCard({ piece, cost, onChange, onRemove }) {
    const words = useWords();
    const { t, terms, format } = words;
    const tables = useTables();
    const { title: name, detail } = describePiece(piece.id, tables, words);

    const levelRow = (field) => (
        <Row>
            <AppText size="small" style={styles.label}>
                {t(`equipment.${field}`)}
            </AppText>
            <NumberStepper
                bare
                label={t(`equipment.${field}Of`, { name })}
                min={1}
                max={topEquipmentLevel(piece.id, tables)}
                value={piece[field]}
                onChange={(level) => onChange({ ...piece, [field]: level })}
            />
        </Row>
    );
    const remove = (
        <IconAction
            icon="trash-outline"
            label={t('common.removeNamed', { name })}
            onPress={onRemove}
        />
    );

    return (
        <Panel>
            <ListRow title={name} detail={detail} trailing={remove} />
            {levelRow('current')}
            <Labelled error={cost.error}>{levelRow('target')}</Labelled>
            {cost.value && (
                <Row wrap>
                    {ORES.filter((ore) => cost.value[ore] > 0).map((ore) => (
                        <Badge
                            key={ore}
                            tone={ORE_TONES[ore]}
                            text={`${format.number(cost.value[ore])} ${terms.resource(`${ore}Ore`)}`}
                        />
                    ))}
                </Row>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
