import { StyleSheet, View } from 'react-native';

import { AIR_MODE, hasModes } from '../../../core/armies/units.js';
import { PART_LOOK } from '../../constants/armies';
import { useArmyWords } from '../../hooks/useArmy';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Row from '../ui/Row';

export default function HeroRow({ hero: { unit, mode, pet, equipment } }) {
    const { t } = useWords();
    const { nameOf } = useArmyWords();
    return (
        <View style={styles.hero}>
            <AppText>{nameOf(unit)}</AppText>
            <Row wrap gap={6}>
                {equipment.map((piece, slot) => (
                    <Badge
                        key={slot}
                        icon="diamond"
                        tone={PART_LOOK.heroes.tone}
                        text={nameOf(piece)}
                    />
                ))}
                {pet && <Badge icon="paw" tone="green" text={nameOf(pet)} />}
                {hasModes(unit) &&
                    (mode === AIR_MODE ? (
                        <Badge icon="cloud" tone="blue" text={t('armies.airMode')} />
                    ) : (
                        <Badge icon="footsteps" text={t('armies.groundMode')} />
                    ))}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({ hero: { gap: GAP.tiny } });
