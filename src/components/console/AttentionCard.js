// A layout that needs a curator: why, and what can be done about it.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { REASON_LOOK } from '../../constants/console';
import { SCREEN } from '../../constants/screens';
import { useLinkCheck } from '../../hooks/useConsole';
import { useWords } from '../../hooks/useWords';
import { openInGame } from '../../lib/links';
import { showFailure } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import Badge from '../ui/Badge';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import ItemSummary from './ItemSummary';

export default function AttentionCard({ layout, reason, isSelected, onToggle, onReplace }) {
    const { t, format } = useWords();
    const navigation = useNavigation();
    const checking = useLinkCheck(layout.id);

    const why = {
        reported: t('attention.reports', { count: layout.reportCount }),
        idle: t('attention.idleSince', { date: format.date(layout.idleSince) }),
        noPicture: t(layout.pictureSource ? 'attention.unfetched' : 'attention.reasons.noPicture'),
    };
    const button = (key, props) => (
        <ActionButton compact kind="secondary" title={t(`attention.${key}`)} {...props} />
    );

    return (
        <Panel role="group" aria-label={layout.title} style={styles.card}>
            <ItemSummary
                itemType="layout"
                item={layout}
                isSelected={isSelected}
                onToggle={onToggle}
            />
            <Row wrap>
                <Badge text={why[reason]} {...REASON_LOOK[reason]} />
                <Badge text={t('library.copies', { count: layout.copyCount })} />
            </Row>
            {reason === 'noPicture' ? (
                button('addPicture', {
                    icon: 'image-outline',
                    onPress: () => navigation.navigate(SCREEN.layoutEditor, { id: layout.id }),
                })
            ) : (
                <Row even={120}>
                    {button('open', {
                        onPress: () => openInGame(layout.gameLink).catch(showFailure),
                    })}
                    {button('replace', { onPress: onReplace })}
                    {button('checked', {
                        kind: 'primary',
                        icon: 'checkmark',
                        busy: checking.isPending,
                        onPress: checking.mutate,
                    })}
                </Row>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
