import { SEARCH_LIMIT } from '../../../core/library/vocabulary.js';
import { useWords } from '../../hooks/useWords';
import IconAction from './IconAction';
import TextField from './TextField';

export default function SearchField({ label, value, onChangeText, ...props }) {
    const { t } = useWords();
    const clear = (
        <IconAction
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
        />
    );
    return (
        <TextField
            bare
            exact
            icon="search"
            label={label}
            placeholder={label}
            enterKeyHint="search"
            maxLength={SEARCH_LIMIT}
            value={value}
            onChangeText={onChangeText}
            trailing={value !== '' && clear}
            {...props}
        />
    );
}
