import { StyleSheet, View } from 'react-native';

import { CALCULATORS } from '../../constants/tools';
import { useWords } from '../../hooks/useWords';
import { describePlanResult } from '../../i18n/describePlanResult';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import IconAction from '../ui/IconAction';
import IconDisc from '../ui/IconDisc';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';

export default function PlanCard({ plan, onOpen, onDelete }) {
    const words = useWords();
    const { t, format } = words;
    const { screen, icon, tone } = CALCULATORS[plan.tool];
    const tool = t(`screens.${screen}`);
    const name = plan.name || tool;

    return (
        <Panel style={styles.card}>
            <Row gap={0}>
                <Tappable style={styles.plan} onPress={() => onOpen(screen)}>
                    <IconDisc icon={icon} tone={tone} size={40} />
                    <View style={styles.words}>
                        <AppText bold>{name}</AppText>
                        <AppText size="small" bold tone={tone}>
                            {describePlanResult(plan.result, words, '\n')}
                        </AppText>
                        <AppText size="caption" tone="soft">
                            {`${tool} · ${format.dayMonth(plan.updatedAt)}`}
                        </AppText>
                    </View>
                </Tappable>
                <IconAction
                    icon="trash-outline"
                    label={t('common.deleteNamed', { name })}
                    onPress={() => onDelete(name)}
                />
            </Row>
        </Panel>
    );
}

const styles = StyleSheet.create({
    card: { paddingRight: GAP.tiny },
    plan: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP.small + GAP.tiny },
    words: { flex: 1, gap: 2 },
});
