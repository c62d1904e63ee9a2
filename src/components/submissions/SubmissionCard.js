// One thing that a player has sent: where it stands, why, and what they can do about it.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ITEM_TYPE_OF_KIND } from '../../../core/submissions/vocabulary.js';
import { SHELF } from '../../constants/library';
import { useConfirm } from '../../hooks/useConfirm';
import { useWithdrawal } from '../../hooks/useSubmissions';
import { useWords } from '../../hooks/useWords';
import { showFailure } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import SubmissionMarks from './SubmissionMarks';

const STATE_LOOK = {
    waiting: { tone: 'amber', icon: 'time' },
    published: { tone: 'green', icon: 'checkmark-circle' },
    declined: { tone: 'red', icon: 'close-circle' },
};

export default function SubmissionCard({ submission }) {
    const { t, format } = useWords();
    const navigation = useNavigation();
    const ask = useConfirm();
    const { id, kind, state, reason, itemId, creditName, sentAt } = submission;
    const { screen, titleOf } = SHELF[ITEM_TYPE_OF_KIND[kind]];
    const name = titleOf(submission);
    const withdrawal = useWithdrawal(id, { onError: showFailure });

    // The server erases the picture, so there could be no Undo.
    async function withdraw() {
        const question = { title: t('sent.withdrawTitle', { name }), yes: t('sent.withdraw') };
        if (await ask(question)) withdrawal.mutate();
    }
    const action = {
        waiting: { title: t('sent.withdraw'), onPress: withdraw },
        declined: { title: t('common.remove'), onPress: withdrawal.mutate },
        published: {
            title: t('sent.view'),
            onPress: () => navigation.push(screen, { id: itemId }),
        },
    }[state];
    const facts = [format.date(sentAt), creditName && t('sent.creditedTo', { name: creditName })];

    return (
        <Panel
            role="group"
            aria-label={name}
            title={name}
            aside={<Badge text={t(`sent.states.${state}`)} {...STATE_LOOK[state]} />}
        >
            <SubmissionMarks submission={submission} />
            {reason && <AppText size="small">{t(`sent.reasons.${reason}`)}</AppText>}
            <Row>
                <AppText size="caption" tone="soft" style={styles.facts}>
                    {facts.filter(Boolean).join(' · ')}
                </AppText>
                <ActionButton
                    compact
                    kind="secondary"
                    label={`${action.title}: ${name}`}
                    busy={withdrawal.isPending}
                    {...action}
                />
            </Row>
        </Panel>
    );
}

const styles = StyleSheet.create({ facts: { flex: 1 } });
