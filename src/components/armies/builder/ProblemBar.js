// The army's first problem in little room, so that the tiles stay in view, with Fit beside it.
import { useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { checkArmy } from '../../../../core/armies/checkArmy.js';
import { useAnnounced } from '../../../hooks/useAnnounced';
import { useTables } from '../../../hooks/useTables';
import { useWords } from '../../../hooks/useWords';
import { describeError } from '../../../i18n/describeError';
import ActionButton from '../../ui/ActionButton';
import AppText from '../../ui/AppText';
import Row from '../../ui/Row';
import { steadyButton } from '../../ui/steadyButton';

const ProblemWithFit = steadyButton(function ProblemWithFit({ problem, onPress }) {
    const { t } = useWords();
    const words = describeError(problem);
    useAnnounced(words);
    return (
        <Row>
            <AppText role="alert" size="caption" bold tone="red" style={styles.words}>
                {words}
            </AppText>
            <ActionButton
                compact
                kind="danger"
                title={t('armyBuilder.fitShort')}
                onPress={onPress}
            />
        </Row>
    );
});

export default function ProblemBar({ army, hall, onFit }) {
    const tables = useTables();
    // A tap shows on its tile and its meter first, and is checked straight afterwards.
    const checked = useDeferredValue(army);
    const [problem] = useMemo(
        () => checkArmy(checked, hall, tables).problems,
        [checked, hall, tables],
    );
    return problem && <ProblemWithFit problem={problem} onPress={onFit} />;
}

const styles = StyleSheet.create({ words: { flex: 1 } });
