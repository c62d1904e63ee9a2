import { useMutation } from '@tanstack/react-query';

import { deleteAccount } from '../../actions/account';
import { useConfirm } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';
import { showFailure, showToast } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';

export default function DeleteAccountButton() {
    const { t } = useWords();
    const ask = useConfirm();
    const deletion = useMutation({
        mutationFn: deleteAccount,
        onSuccess: () => showToast(t('account.deleted')),
        onError: showFailure,
    });

    async function askThenDelete() {
        const question = { title: t('account.deleteTitle'), message: t('account.deleteLine') };
        if (await ask({ ...question, yes: t('common.delete') })) deletion.mutate();
    }

    return (
        <ActionButton
            kind="danger"
            title={t('account.delete')}
            busy={deletion.isPending}
            onPress={askThenDelete}
        />
    );
}
