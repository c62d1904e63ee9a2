// The army's first problem in little room, so that the tiles stay in view, with Fit beside it.
import { StyleSheet } from 'react-native';

import { useAnnounced } from '../../../hooks/useAnnounced';
import { useWords } from '../../../hooks/useWords';
import { describeError } from '../../../i18n/describeError';
import ActionButton from '../../ui/ActionButton';
import AppText from '../../ui/AppText';
import Row from '../../ui/Row';

export default function ProblemBar({ problem, onFit }) {
    const { t } = useWords();
    const words = describeError(problem);
    useAnnounced(words);
    return (
        <Row>
            <AppText role="alert" size="caption" bold tone="red" style={styles.words}>
                {words}
            </AppText>
            <ActionButton compact kind="danger" title={t('armyBuilder.fitShort')} onPress={onFit} />
        </Row>
    );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
