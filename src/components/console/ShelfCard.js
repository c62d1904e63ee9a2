import { StyleSheet } from 'react-native';

import { libraryCalls } from '../../api/library';
import { STATE_TONE } from '../../constants/console';
import { SHELF } from '../../constants/library';
import { useShelfChange } from '../../hooks/useConsole';
import { useWords } from '../../hooks/useWords';
import { showFailure, showToast } from '../../store/toasts';
import { GAP } from '../../theme';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import ItemSummary from './ItemSummary';

const NEXT_STEP = {
    draft: { state: 'published', kind: 'secondary', titleKey: 'common.publish' },
    published: { state: 'retired', kind: 'plain', titleKey: 'common.retire' },
    retired: { state: 'published', kind: 'secondary', titleKey: 'console.publishAgain' },
};

export default function ShelfCard({ itemType, item }) {
    const { t } = useWords();
    const { state, kind, titleKey } = NEXT_STEP[item.state];
    const { mutate, isPending } = useShelfChange(itemType, {
        mutationFn: () => libraryCalls.change(itemType, item.id, { state, version: item.version }),
        onSuccess: (saved) => showToast(t(`console.saved.${saved.state}`), 'green'),
        onError: showFailure,
    });

    return (
        <Panel style={styles.card}>
            <ItemSummary itemType={itemType} item={item} />
            <Row wrap>
                <Badge text={t(`library.states.${item.state}`)} tone={STATE_TONE[item.state]} />
                <AppText size="caption" tone="soft" style={styles.copies}>
                    {t('library.copies', { count: item.copyCount })}
                </AppText>
                <ActionButton
                    compact
                    kind={kind}
                    title={t(titleKey)}
                    label={`${t(titleKey)}: ${SHELF[itemType].titleOf(item)}`}
                    busy={isPending}
                    onPress={mutate}
                />
            </Row>
        </Panel>
    );
}

const styles = StyleSheet.create({
    card: { gap: GAP.small, paddingBottom: GAP.small + GAP.tiny },
    copies: { flexGrow: 1 },
});
