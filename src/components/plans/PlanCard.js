import { StyleSheet, View } from 'react-native';

import { finishOf } from '../../../core/plans/savedPlans.js';
import { CALCULATORS } from '../../constants/tools';
import { useWords } from '../../hooks/useWords';
import { describePlanResult } from '../../i18n/describePlanResult';
import { GAP } from '../../theme';
import RecordMark from '../records/RecordMark';
import AppText from '../ui/AppText';
import IconAction from '../ui/IconAction';
import IconDisc from '../ui/IconDisc';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';

// A newer app may have saved a plan of a calculator that this one lacks.
const UNKNOWN_TOOL = { icon: 'help', tone: 'slate' };

export default function PlanCard({ plan, now, onOpen, onDelete }) {
    const words = useWords();
    const { t, format } = words;
    const { screen, icon, tone } = CALCULATORS[plan.tool] ?? UNKNOWN_TOOL;
    const tool = screen ? t(`screens.${screen}`) : t('plans.unknownTool');
    const name = plan.name || tool;
    const Body = screen ? Tappable : View;

    function describeResult() {
        if (!screen) return t('plans.needsUpdate');
        const finish = finishOf(plan);
        if (finish === undefined) return describePlanResult(plan.result, words, '\n');
        return finish > now ? format.duration((finish - now) / 1000) : t('plans.finished');
    }

    return (
        <Panel style={styles.card}>
            <Row gap={0}>
                <Body style={styles.plan} {...(screen && { onPress: () => onOpen(screen) })}>
                    <IconDisc icon={icon} tone={tone} size={40} />
                    <View style={styles.words}>
                        <AppText bold>{name}</AppText>
                        <AppText size="small" bold tone={tone}>
                            {describeResult()}
                        </AppText>
                        <AppText size="caption" tone="soft">
                            {`${tool} · ${format.dayMonth(plan.updatedAt)}`}
                        </AppText>
                        <RecordMark record={plan} />
                    </View>
                </Body>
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
