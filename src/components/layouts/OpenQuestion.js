// "Did it open?" On a card it takes the place of the words, so nothing moves and no Copy is covered.
import { View } from 'react-native';

import { answerQuestion } from '../../actions/answers';
import { useOpenQuestion } from '../../hooks/useOpenQuestion';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

/** `isStacked` puts the answers under the question, for a narrow card. */
export default function OpenQuestion({ onCard, isStacked }) {
    const { t } = useWords();
    const styles = useStyles();
    const question = useOpenQuestion();
    if (!question) return null;

    const answer = (didOpen, icon, title) => (
        <ActionButton
            compact
            kind="plain"
            icon={icon}
            title={title}
            style={[styles.answer, isStacked && styles.even]}
            onPress={() => answerQuestion(question, didOpen)}
        />
    );
    return (
        <View
            role="group"
            aria-label={t('opened.question')}
            style={[onCard && styles.onCard, isStacked ? styles.stacked : styles.inLine]}
        >
            <AppText
                size={isStacked ? 'caption' : 'small'}
                bold
                center={isStacked}
                style={styles.text}
            >
                {t('opened.question')}
            </AppText>
            <Row gap={isStacked ? 0 : GAP.small}>
                {answer(true, 'thumbs-up-outline', t('opened.yes'))}
                {answer(false, 'thumbs-down-outline', t('opened.no'))}
            </Row>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    onCard: { flex: 1, paddingHorizontal: 10, backgroundColor: theme.card },
    stacked: {
        justifyContent: 'center',
        paddingHorizontal: 0,
        paddingTop: GAP.small,
        marginBottom: -GAP.tiny,
    },
    inLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    text: { flexShrink: 1 },
    answer: { paddingHorizontal: GAP.tiny, minWidth: 60, gap: GAP.tiny },
    even: { flex: 1 },
}));
