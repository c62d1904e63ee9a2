import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { billing } from '../../actions/purchase';
import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import { useIsAdFree } from '../../store/purchase';
import { useProfile } from '../../store/session';
import { showFailure, showToast } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import PurchaseSheet from './PurchaseSheet';

const needsAccount = (error) => error?.code === 'restoreNeedsAccount';

export default function RemoveAdsPanel() {
    const { t } = useWords();
    const navigation = useNavigation();
    const profile = useProfile();
    const isAdFree = useIsAdFree();
    const [isBuying, setBuying] = useState(false);

    const restore = useMutation({
        mutationFn: billing.restore,
        onSuccess: () =>
            billing.isAdFree()
                ? showToast(t('ads.restored'), 'green')
                : showToast(t('ads.nothingToRestore')),
        onError: (error) => needsAccount(error) || showFailure(error),
    });
    const signIn = {
        title: t('account.signIn'),
        onPress: () => navigation.navigate(SCREEN.signIn),
    };

    return (
        <Panel
            title={t('ads.remove')}
            aside={isAdFree && <Badge tone="green" icon="checkmark" text={t('ads.active')} />}
        >
            <AppText size="small">
                {isAdFree
                    ? t(profile ? 'ads.onAccount' : 'ads.onDevice')
                    : `${t('ads.offer')} ${t('ads.noMoney')}`}
            </AppText>
            <Row even={140}>
                {!isAdFree && (
                    <ActionButton
                        kind="secondary"
                        title={t('ads.remove')}
                        onPress={() => {
                            restore.reset();
                            setBuying(true);
                        }}
                    />
                )}
                <ActionButton
                    kind="plain"
                    title={t('ads.restore')}
                    busy={restore.isPending}
                    onPress={restore.mutate}
                />
            </Row>
            {!profile && needsAccount(restore.error) && (
                <Notice text={describeError(restore.error)} action={signIn} />
            )}
            {isBuying && <PurchaseSheet onClose={() => setBuying(false)} />}
        </Panel>
    );
}
