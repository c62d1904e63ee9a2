// The first launch's one question. It stands in for the level chips, with the cards already under it.
import { StyleSheet, View } from 'react-native';

import { chooseOwnHall } from '../../actions/villages';
import { useWords } from '../../hooks/useWords';
import { useBrowsing } from '../../store/browsing';
import { GAP } from '../../theme';
import LevelChips from '../library/LevelChips';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

export default function HallQuestion({ shownLevel }) {
    const { t } = useWords();
    return (
        <View style={styles.question}>
            <Row spread gap={0}>
                <AppText bold style={styles.text}>
                    {t('layouts.whichHall')}
                </AppText>
                <ActionButton
                    compact
                    kind="plain"
                    title={t('layouts.notNow')}
                    style={styles.later}
                    onPress={() => useBrowsing.setState({ hidesHallQuestion: true })}
                />
            </Row>
            <LevelChips label={t('layouts.whichHall')} near={shownLevel} onChange={chooseOwnHall} />
        </View>
    );
}

const styles = StyleSheet.create({
    question: { marginTop: -GAP.small },
    text: { flexShrink: 1 },
    later: { paddingHorizontal: GAP.tiny },
});
