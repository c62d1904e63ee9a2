// For links and exports, which nobody types: a text box with a button that pastes.
import { getStringAsync } from 'expo-clipboard';

import { useWords } from '../../hooks/useWords';
import { showToast } from '../../store/toasts';
import IconAction from './IconAction';
import TextField from './TextField';

export default function PasteField({ value, onChangeText, ...props }) {
    const { t } = useWords();

    async function paste() {
        const text = await getStringAsync().catch(() => '');
        if (text) onChangeText(text);
        else showToast(t('common.nothingToPaste'));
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
            value={value}
            onChangeText={onChangeText}
            trailing={action}
            {...props}
        />
    );
}
