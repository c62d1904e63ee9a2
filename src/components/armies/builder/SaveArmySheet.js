import { useState } from 'react';

import { attempt } from '../../../../core/RuleError.js';
import { TITLE_LIMIT } from '../../../../core/library/vocabulary.js';
import { OWN_ARMIES } from '../../../../core/records/ownArmyKind.js';
import { saveRecord } from '../../../actions/records';
import { useWords } from '../../../hooks/useWords';
import { useProfile } from '../../../store/session';
import { showToast, useToast } from '../../../store/toasts';
import ActionButton from '../../ui/ActionButton';
import BottomSheet from '../../ui/BottomSheet';
import TextField from '../../ui/TextField';

/** `army` is `{name, level, gameLink}`, and `opened` the record that it is an edit of, if any. */
export default function SaveArmySheet({ army, opened, onSaved, onClose }) {
    const { t } = useWords();
    const isGuest = !useProfile();
    const [name, setName] = useState(army.name);
    const [error, setError] = useState(null);

    function save(record) {
        const toastBefore = useToast.getState().toast;
        const outcome = attempt(() =>
            saveRecord(OWN_ARMIES, { ...army, id: record?.id, name }, record),
        );
        if (outcome.error) return setError(outcome.error);
        onSaved(outcome.value);
        onClose();
        // The save may have had more to say, such as that both sides of a conflict were kept.
        if (useToast.getState().toast === toastBefore) showToast(t('myArmies.saved'), 'green');
    }

    return (
        <BottomSheet scroll title={t('screens.MyArmies')} onClose={onClose}>
            <TextField
                autoFocus
                label={t('armyBuilder.name')}
                hint={isGuest && t('myArmies.onDevice')}
                error={error}
                maxLength={TITLE_LIMIT}
                value={name}
                onChangeText={(text) => {
                    setName(text);
                    setError(null);
                }}
                onSubmitEditing={() => save(opened)}
            />
            <ActionButton
                title={t(opened ? 'myArmies.replace' : 'myArmies.keep', { name: opened?.name })}
                onPress={() => save(opened)}
            />
            {opened && (
                <ActionButton kind="plain" title={t('myArmies.saveAsNew')} onPress={() => save()} />
            )}
        </BottomSheet>
    );
}
