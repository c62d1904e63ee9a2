import { useState } from 'react';

import { PASSWORD_MINIMUM } from '../../../core/accounts/credentials.js';
import { useWords } from '../../hooks/useWords';
import IconAction from './IconAction';
import TextField from './TextField';

/** `isNew` is for a password that is being chosen. */
export default function PasswordField({ isNew, ...props }) {
    const { t } = useWords();
    const [isShown, setShown] = useState(false);
    const eye = (
        <IconAction
            icon={isShown ? 'eye-off-outline' : 'eye-outline'}
            label={t(isShown ? 'account.hideTyping' : 'account.showTyping')}
            onPress={() => setShown(!isShown)}
        />
    );
    return (
        <TextField
            exact
            secureTextEntry={!isShown}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            hint={isNew && t('account.passwordHint', { limit: PASSWORD_MINIMUM })}
            trailing={eye}
            {...props}
        />
    );
}
