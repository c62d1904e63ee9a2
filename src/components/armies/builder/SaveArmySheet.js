import { useState } from 'react';

import { attempt } from '../../../../core/RuleError.js';
import { TITLE_LIMIT } from '../../../../core/library/vocabulary.js';
import { useWords } from '../../../hooks/useWords';
import { keepMyArmy } from '../../../store/myArmies';
import { showToast } from '../../../store/toasts';
import ActionButton from '../../ui/ActionButton';
import BottomSheet from '../../ui/BottomSheet';
import TextField from '../../ui/TextField';

/** `army` is `{id, name, level, gameLink}`, with an `id` once it has been kept. */
export default function SaveArmySheet({ army, onSaved, onClose }) {
    const { t } = useWords();
    const [name, setName] = useState(army.name);
    const [error, setError] = useState(null);

    function save(id) {
        const outcome = attempt(() => keepMyArmy({ ...army, id, name }));
        if (outcome.error) return setError(outcome.error);
        onSaved(outcome.value);
        onClose();
        showToast(t('myArmies.saved'), 'green');
    }

    return (
        <BottomSheet scroll title={t('screens.MyArmies')} onClose={onClose}>
            <TextField
                autoFocus
                label={t('armyBuilder.name')}
                hint={t('myArmies.onDevice')}
                error={error}
                maxLength={TITLE_LIMIT}
                value={name}
                onChangeText={(text) => {
                    setName(text);
                    setError(null);
                }}
                onSubmitEditing={() => save(army.id)}
            />
            <ActionButton title={t('myArmies.keep')} onPress={() => save(army.id)} />
            {army.id && (
                <ActionButton kind="plain" title={t('myArmies.saveAsNew')} onPress={() => save()} />
            )}
        </BottomSheet>
    );
}
