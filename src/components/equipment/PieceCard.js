import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { attempt } from '../../../core/RuleError.js';
import { ORES, oreForPiece, topEquipmentLevel } from '../../../core/equipment/ore.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import UnitGlyph from '../armies/UnitGlyph';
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

function PieceCard({ piece, isOpen, onOpen, onChange, onRemove }) {
    const words = useWords();
    const { t, terms, format } = words;
    const tables = useTables();
    const { title: name, detail } = describePiece(piece.id, tables, words);
    const cost = attempt(() => oreForPiece(piece, tables));

    const levelRow = (field) => (
        <Row>
            <AppText size="small" style={styles.words}>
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

    const glyph = <UnitGlyph id={piece.id} kind="equipment" size={40} />;
    const remove = (
        <IconAction
            icon="trash-outline"
            label={t('common.removeNamed', { name })}
            onPress={() => onRemove(piece, name)}
        />
    );
    if (!isOpen && cost.value) {
        const ore = `${format.number(cost.value.shiny)}\u00a0${terms.resource('shinyOre')}`;
        return (
            <Panel style={styles.closed}>
                <ListRow
                    aria-expanded={false}
                    leading={glyph}
                    title={name}
                    detail={`${piece.current} → ${piece.target} · ${ore}`}
                    trailing={remove}
                    onPress={() => onOpen(piece.id)}
                />
            </Panel>
        );
    }

    return (
        <Panel>
            <Row gap={GAP.small + GAP.tiny}>
                {glyph}
                <View style={styles.words}>
                    <AppText bold role="heading" aria-level={2}>
                        {name}
                    </AppText>
                    {detail && (
                        <AppText size="small" tone="soft">
                            {detail}
                        </AppText>
                    )}
                </View>
                {remove}
            </Row>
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

// A plan can hold every piece, and a step changes only one.
export default memo(PieceCard);

const styles = StyleSheet.create({ words: { flex: 1 }, closed: { paddingVertical: GAP.small } });
