import { StyleSheet, View } from 'react-native';

import { gearOf } from '../../../core/armies/contents.js';
import { AIR_MODE, hasModes } from '../../../core/armies/units.js';
import { useArmyWords } from '../../hooks/useArmy';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Row from '../ui/Row';
import UnitGlyph from './UnitGlyph';
import UnitLabel from './UnitLabel';

export default function HeroRow({ hero }) {
    const { t } = useWords();
    const { nameOf } = useArmyWords();
    const { unit, mode } = hero;
    return (
        <Row style={styles.hero}>
            <UnitGlyph id={unit.gameId} kind="hero" size={40} />
            <View style={styles.loadout}>
                <Row wrap style={styles.lines}>
                    <AppText bold>{nameOf(unit)}</AppText>
                    {hasModes(unit) &&
                        (mode === AIR_MODE ? (
                            <Badge icon="cloud" tone="blue" text={t('armies.airMode')} />
                        ) : (
                            <Badge icon="footsteps" text={t('armies.groundMode')} />
                        ))}
                </Row>
                <Row wrap gap={GAP.medium} style={styles.lines}>
                    {gearOf(hero).map((piece, index) => (
                        <UnitLabel key={index} unit={piece} size={24} />
                    ))}
                </Row>
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    hero: { alignItems: 'flex-start' },
    loadout: { flex: 1, gap: GAP.tiny },
    lines: { rowGap: GAP.tiny },
});
