import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { STATE_TONE } from '../../constants/console';
import { SHELF } from '../../constants/library';
import { useStateChange } from '../../hooks/useConsole';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import CopyCount from '../library/CopyCount';
import ActionButton from '../ui/ActionButton';
import Badge from '../ui/Badge';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import ItemSummary from './ItemSummary';

const NEXT_STEP = {
    draft: { state: 'published', kind: 'secondary', titleKey: 'common.publish' },
    published: { state: 'retired', kind: 'plain', titleKey: 'common.retire' },
    retired: { state: 'published', kind: 'secondary', titleKey: 'console.publishAgain' },
};

export default memo(function ShelfCard({ itemType, item, isSelected, onToggle }) {
    const { t } = useWords();
    const { state, kind, titleKey } = NEXT_STEP[item.state];
    const { mutate, isPending } = useStateChange(itemType);

    return (
        <Panel style={styles.card}>
            <ItemSummary
                itemType={itemType}
                item={item}
                isSelected={isSelected}
                onToggle={onToggle}
            />
            <Row wrap style={styles.foot}>
                <Badge text={t(`library.states.${item.state}`)} tone={STATE_TONE[item.state]} />
                <CopyCount item={item} style={styles.copies} />
                <ActionButton
                    compact
                    kind={kind}
                    title={t(titleKey)}
                    label={`${t(titleKey)}: ${SHELF[itemType].titleOf(item)}`}
                    busy={isPending}
                    onPress={() => mutate({ ids: [item.id], state, version: item.version })}
                />
            </Row>
        </Panel>
    );
});

const styles = StyleSheet.create({
    card: {
        flexGrow: 1,
        justifyContent: 'space-between',
        gap: GAP.small,
        paddingBottom: GAP.small + GAP.tiny,
    },
    foot: { justifyContent: 'flex-end' },
    copies: { flexGrow: 1 },
});
