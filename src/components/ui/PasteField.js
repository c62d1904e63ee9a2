// For links and exports, which nobody types: a text box with a button that pastes.
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { useWords } from '../../hooks/useWords';
import IconAction from './IconAction';
import TextField from './TextField';

export default function PasteField({ value, hint, onChangeText, ...props }) {
    const { t } = useWords();
    // Said under the field, since a toast would lie beneath an open sheet.
    const [foundNothing, setFoundNothing] = useState(false);

    async function paste() {
        const text = await getStringAsync().catch(() => '');
        if (text) onChangeText(text);
        setFoundNothing(!text);
    }

    const action = value ? (
        <IconAction
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
        />
    ) : (
        <IconAction
            icon="clipboard-outline"
            tone="violet"
            label={t('common.paste')}
            onPress={paste}
        />
    );
    return (
        <TextField
            exact
            multiline
            hint={foundNothing && !value ? t('common.nothingToPaste') : hint}
            value={value}
            onChangeText={onChangeText}
            trailing={action}
            {...props}
        />
    );
}
