import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import {
    DISPLAY_NAME_LIMIT,
    EMAIL_LIMIT,
    checkNewPassword,
    readEmail,
} from '../../../core/accounts/credentials.js';
import { register, signIn } from '../../actions/account';
import { usePrivacyLink } from '../../components/settings/usePrivacyLink';
import ActionButton from '../../components/ui/ActionButton';
import AppText from '../../components/ui/AppText';
import Notice from '../../components/ui/Notice';
import Panel from '../../components/ui/Panel';
import PasswordField from '../../components/ui/PasswordField';
import ScreenFrame from '../../components/ui/ScreenFrame';
import SectionTabs from '../../components/ui/SectionTabs';
import TextField from '../../components/ui/TextField';
import { useWords } from '../../hooks/useWords';

const MODES = ['signIn', 'register'];

async function submit({ mode, email, password, displayName }) {
    const credentials = { email: readEmail(email), password };
    if (mode === 'signIn') return signIn(credentials);
    checkNewPassword(password);
    return register({ ...credentials, displayName });
}

export default function SignInScreen({ navigation, route }) {
    const { t } = useWords();
    const mode = route.params?.mode === 'register' ? 'register' : 'signIn';
    const [form, setForm] = useState({ mode, email: '', password: '', displayName: '' });
    const privacy = usePrivacyLink();
    const passwordInput = useRef(null);
    const entry = useMutation({ mutationFn: submit });
    const isNew = form.mode === 'register';
    const faultyField = entry.error?.details?.field;

    const change = (name) => (value) => {
        if (entry.isError) entry.reset();
        setForm((current) => ({ ...current, [name]: value }));
    };
    const send = () =>
        entry.isPending || entry.mutate(form, { onSuccess: () => navigation.goBack() });
    const field = (name) => ({
        label: t(`account.${name}`),
        value: form[name],
        error: faultyField === name ? entry.error : null,
        onChangeText: change(name),
        onSubmitEditing: send,
    });

    const modes = (
        <SectionTabs
            label={t('screens.SignIn')}
            options={MODES.map((value) => ({ value, title: t(`account.${value}`) }))}
            value={form.mode}
            onChange={change('mode')}
        />
    );

    return (
        <ScreenFrame header={modes}>
            <Panel>
                <TextField
                    exact
                    inputMode="email"
                    autoComplete="email"
                    maxLength={EMAIL_LIMIT}
                    enterKeyHint="next"
                    submitBehavior="submit"
                    {...field('email')}
                    onSubmitEditing={() => passwordInput.current.focus()}
                />
                <PasswordField ref={passwordInput} isNew={isNew} {...field('password')} />
                {isNew && <TextField maxLength={DISPLAY_NAME_LIMIT} {...field('displayName')} />}
                {entry.error && !faultyField && <Notice error={entry.error} />}
                <ActionButton
                    title={t(`account.${form.mode}`)}
                    busy={entry.isPending}
                    onPress={send}
                />
            </Panel>
            <AppText size="small" tone="soft" center>
                {t(isNew ? 'account.notSupercell' : 'account.forgot')}
            </AppText>
            {isNew && <ActionButton compact kind="plain" {...privacy} />}
        </ScreenFrame>
    );
}
