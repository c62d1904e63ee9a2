// Stands where a store's payment sheet would: the last chance to cancel.
import { useMutation } from '@tanstack/react-query';

import { billing } from '../../actions/purchase';
import { useWords } from '../../hooks/useWords';
import { showToast } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import Notice from '../ui/Notice';

export default function PurchaseSheet({ onClose }) {
    const { t } = useWords();
    const purchase = useMutation({
        mutationFn: billing.purchaseRemoveAds,
        onSuccess() {
            showToast(t('ads.bought'), 'green');
            onClose();
        },
    });

    return (
        <BottomSheet scroll title={t('ads.remove')} onClose={onClose}>
            <AppText>{t('ads.offer')}</AppText>
            <Notice text={t('ads.noMoney')} />
            {purchase.error && <Notice error={purchase.error} />}
            <ActionButton
                title={t('ads.confirm')}
                busy={purchase.isPending}
                onPress={purchase.mutate}
            />
            <ActionButton
                kind="plain"
                title={t('common.cancel')}
                disabled={purchase.isPending}
                onPress={onClose}
            />
        </BottomSheet>
    );
}
