import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { changePassword } from '../../actions/account';
import ActionButton from '../../components/ui/ActionButton';
import AppText from '../../components/ui/AppText';
import Notice from '../../components/ui/Notice';
import Panel from '../../components/ui/Panel';
import PasswordField from '../../components/ui/PasswordField';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';
import { showToast } from '../../store/toasts';

function PasswordForm({ onDone }) {
    const { t } = useWords();
    const [form, setForm] = useState({ password: '', newPassword: '' });
    const newInput = useRef(null);
    const change = useMutation({
        mutationFn: changePassword,
        onSuccess: () => showToast(t('password.changed'), 'green'),
    });
    const faultyField = change.error?.details?.field;

    const send = () => change.isPending || change.mutate(form, { onSuccess: onDone });
    const field = (name) => ({
        value: form[name],
        error: faultyField === name ? change.error : null,
        onChangeText(value) {
            if (change.isError) change.reset();
            setForm((current) => ({ ...current, [name]: value }));
        },
    });

    return (
        <>
            <Panel>
                <PasswordField
                    label={t('password.current')}
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => newInput.current.focus()}
                    {...field('password')}
                />
                <PasswordField
                    isNew
                    ref={newInput}
                    label={t('password.new')}
                    onSubmitEditing={send}
                    {...field('newPassword')}
                />
                {change.error && !faultyField && <Notice error={change.error} />}
                <ActionButton
                    title={t('screens.ChangePassword')}
                    busy={change.isPending}
                    onPress={send}
                />
            </Panel>
            <AppText size="small" tone="soft" center>
                {t('password.endsOthers')}
            </AppText>
        </>
    );
}

export default function ChangePasswordScreen({ navigation }) {
    const { t } = useWords();
    const signIn = {
        title: t('account.signIn'),
        onPress: () => navigation.navigate(SCREEN.signIn),
    };
    return (
        <ScreenFrame>
            {useProfile() ? (
                <PasswordForm onDone={() => navigation.goBack()} />
            ) : (
                <Placeholder icon="key" title={t('password.signInFirst')} action={signIn} />
            )}
        </ScreenFrame>
    );
}
