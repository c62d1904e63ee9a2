import { StyleSheet, View } from 'react-native';

import { ORES } from '../../../core/equipment/ore.js';
import { CALCULATORS } from '../../constants/tools';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AnswerCard from '../ui/AnswerCard';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

const [MAIN_ORE, ...RARER_ORES] = ORES;

export default function OreTotal({ total, isPartial }) {
    const { t, terms, format } = useWords();
    const nameOf = (ore) => terms.resource(`${ore}Ore`);

    return (
        <AnswerCard
            tone={CALCULATORS.heroEquip.tone}
            label={t('equipment.total', { ore: nameOf(MAIN_ORE) })}
            answer={format.number(total[MAIN_ORE])}
        >
            <Row even={110} style={styles.rarer}>
                {RARER_ORES.map((ore) => (
                    <View key={ore}>
                        <AppText size="small" tone="onFill" bold>
                            {nameOf(ore)}
                        </AppText>
                        <AppText size="title" tone="onFill">
                            {format.number(total[ore])}
                        </AppText>
                    </View>
                ))}
            </Row>
            {isPartial && (
                <AppText size="small" tone="onFill">
                    {t('equipment.leftOut')}
                </AppText>
            )}
        </AnswerCard>
    );
}

const styles = StyleSheet.create({ rarer: { marginTop: GAP.tiny } });
