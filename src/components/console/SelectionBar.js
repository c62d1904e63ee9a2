// What can be done with several layouts at once.
import { curationCalls } from '../../api/curation';
import { useConfirm } from '../../hooks/useConfirm';
import { useShelfChange } from '../../hooks/useConsole';
import { useWords } from '../../hooks/useWords';
import { showFailure, showToast } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import Row from '../ui/Row';

export default function SelectionBar({ ids, onSelectAll, onClear }) {
    const { t } = useWords();
    const ask = useConfirm();
    const retiring = useShelfChange('layout', {
        mutationFn: () => curationCalls.retire(ids),
        onSuccess({ count }) {
            showToast(t('attention.retired', { count }), 'green');
            onClear();
        },
        onError: showFailure,
    });
    const count = ids.length;

    async function retire() {
        const question = {
            title: t('attention.retireQuestion', { count }),
            message: t('attention.retireLine'),
            yes: t('common.retire'),
        };
        if (await ask(question)) retiring.mutate();
    }

    return (
        <Row even={120}>
            <ActionButton
                kind="secondary"
                title={t(onSelectAll ? 'attention.selectAll' : 'attention.selectNone')}
                onPress={onSelectAll ?? onClear}
            />
            <ActionButton
                kind="danger"
                title={t('attention.retireSelected', { count })}
                busy={retiring.isPending}
                onPress={retire}
            />
        </Row>
    );
}
