// Upgrades typed as times. The text lives here, so that a keystroke redraws nothing else.
import { useState } from 'react';

import { readTypedEntries } from '../../../core/upgrades/listWork.js';
import { useWords } from '../../hooks/useWords';
import IconAction from '../ui/IconAction';
import TextField from '../ui/TextField';

/** `onAdd(readEntries)` tells whether the entries were taken. */
export default function TimeField({ error, onAdd, onType }) {
    const { t } = useWords();
    const [text, setText] = useState('');

    function add() {
        if (onAdd(() => readTypedEntries(text))) setText('');
    }
    function type(typed) {
        setText(typed);
        onType();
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
