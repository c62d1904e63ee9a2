// A layout that needs a curator: why, and what can be done about it.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { curationCalls } from '../../api/curation';
import { REASON_LOOK } from '../../constants/console';
import { SCREEN } from '../../constants/screens';
import { useShelfChange } from '../../hooks/useConsole';
import { useWords } from '../../hooks/useWords';
import { openInGame } from '../../lib/links';
import { showFailure, showToast } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import Badge from '../ui/Badge';
import IconAction from '../ui/IconAction';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import ItemSummary from './ItemSummary';

export default function AttentionCard({ layout, reason, isSelected, onToggle, onReplace }) {
    const { t, format } = useWords();
    const navigation = useNavigation();
    const checking = useShelfChange('layout', {
        mutationFn: () => curationCalls.markChecked([layout.id]),
        onSuccess: () => showToast(t('attention.checkedDone'), 'green'),
        onError: showFailure,
    });

    const why = {
        reported: t('attention.reports', { count: layout.reportCount }),
        idle: t('attention.idleSince', { date: format.date(layout.idleSince) }),
        noPicture: t(layout.pictureSource ? 'attention.unfetched' : 'layouts.noPicture'),
    };
    const checkbox = (
        <IconAction
            role="checkbox"
            aria-checked={isSelected}
            icon={isSelected ? 'checkbox' : 'square-outline'}
            tone={isSelected ? 'violet' : undefined}
            label={t('attention.selectNamed', { name: layout.title })}
            onPress={onToggle}
        />
    );
    const button = (key, props) => (
        <ActionButton compact kind="secondary" title={t(`attention.${key}`)} {...props} />
    );

    return (
        <Panel role="group" aria-label={layout.title} style={styles.card}>
            <ItemSummary itemType="layout" item={layout} trailing={checkbox} />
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
