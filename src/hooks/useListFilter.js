import { useState } from 'react';

import { useSettledValue } from './useSettledValue';
import { useWords } from './useWords';

/**
 * What narrows a list: one `choice` (null for all) and a `search`, once its typing pauses. `chips` and
 * `field` are props for a ChipRow and a SearchField, and `showAll` is the action that clears both.
 */
export function useListFilter() {
    const { t } = useWords();
    const [choice, setChoice] = useState(null);
    const [typed, setTyped] = useState('');
    return {
        choice,
        search: useSettledValue(typed).trim(),
        chips: { value: choice, onChange: setChoice },
        field: { value: typed, onChangeText: setTyped },
        showAll: {
            title: t('common.showAll'),
            onPress() {
                setChoice(null);
                setTyped('');
            },
        },
    };
}
