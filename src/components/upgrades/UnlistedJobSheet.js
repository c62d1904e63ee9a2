// A job that the tables do not list, such as a supercharge, holds its worker for a typed time.
import { useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { DURATION_TEXT_LIMIT, readDuration } from '../../../core/durations.js';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import BottomSheet from '../ui/BottomSheet';
import TextField from '../ui/TextField';

export default function UnlistedJobSheet({ onStart, onClose }) {
    const { t } = useWords();
    const [text, setText] = useState('');
    const [error, setError] = useState();

    function start() {
        const { value: seconds, error: refusal } = attempt(() => readDuration(text));
        setError(refusal);
        if (!refusal) onStart({ task: 'unlisted', seconds });
    }

    return (
        <BottomSheet scroll title={t('upgrades.tasks.unlisted')} onClose={onClose}>
            <TextField
                exact
                autoFocus
                label={t('potions.remaining')}
                hint={t('potions.remainingHint')}
                placeholder={t('upgrades.list.timeExample')}
                maxLength={DURATION_TEXT_LIMIT}
                value={text}
                error={error}
                onChangeText={setText}
                onSubmitEditing={start}
            />
            <ActionButton title={t('common.save')} onPress={start} />
        </BottomSheet>
    );
}
