// Upgrades typed as times. The text lives here, so that a keystroke redraws nothing else.
import { useState } from 'react';

import { readTypedEntries } from '../../../core/upgrades/listWork.js';
import { useWords } from '../../hooks/useWords';
import IconAction from '../ui/IconAction';
import TextField from '../ui/TextField';

/** `onAdd(readEntries)` gives an error if the entries were not taken. */
export default function TimeField({ onAdd }) {
    const { t } = useWords();
    const [text, setText] = useState('');
    const [error, setError] = useState();

    function add() {
        const refusal = onAdd(() => readTypedEntries(text));
        setError(refusal);
        if (!refusal) setText('');
    }
    function type(typed) {
        setText(typed);
        setError(undefined);
    }

    return (
        <TextField
            exact
            label={t('upgrades.list.time')}
            placeholder={t('upgrades.list.timeExample')}
            hint={t('upgrades.list.timeHint')}
            enterKeyHint="done"
            blurOnSubmit={false}
            value={text}
            error={error}
            trailing={
                <IconAction icon="add-circle" tone="violet" label={t('common.add')} onPress={add} />
            }
            onChangeText={type}
            onSubmitEditing={add}
        />
    );
}
