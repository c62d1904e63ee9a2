// Names a village and sets its hall. One without an `id` is new.
import { useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { libraryLevels } from '../../../core/library/levels.js';
import { VILLAGES, VILLAGE_NAME_LIMIT } from '../../../core/villages/villageKind.js';
import { deleteRecord, saveRecord } from '../../actions/records';
import { addVillage } from '../../actions/villages';
import { useTables } from '../../hooks/useTables';
import { useBrowsedHall, useVillageName, useVillages } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';
import { offerUndo } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import BottomSheet from '../ui/BottomSheet';
import Notice from '../ui/Notice';
import NumberStepper from '../ui/NumberStepper';
import TextField from '../ui/TextField';

export default function VillageForm({ village, onClose }) {
    const { t, terms } = useWords();
    const nameOf = useVillageName();
    const number = useVillages().length + 1;
    const [browsedHall] = useBrowsedHall();
    const topHall = libraryLevels('main', useTables()).at(-1);
    const isNew = !village.id;
    const [name, setName] = useState(village.name ?? '');
    const [hall, setHall] = useState(village.hall ?? browsedHall);
    const [error, setError] = useState();

    // Two villages at one hall must be told apart, so a further one always gets a name.
    const defaultName = isNew && number > 1 ? t('villages.numbered', { number }) : '';
    function save() {
        const fields = { id: village.id, name: name.trim() || defaultName, hall };
        const outcome = attempt(() =>
            isNew ? addVillage(fields) : saveRecord(VILLAGES, fields, village),
        );
        if (outcome.error) setError(outcome.error);
        else onClose();
    }
    function remove() {
        onClose();
        const undo = deleteRecord(VILLAGES, village.id);
        offerUndo(t('records.deleted', { name: nameOf(village) }), undo);
    }

    return (
        <BottomSheet scroll title={isNew ? t('villages.add') : nameOf(village)} onClose={onClose}>
            <TextField
                label={t('villages.name')}
                placeholder={defaultName || nameOf({ tag: village.tag, hall })}
                maxLength={VILLAGE_NAME_LIMIT}
                value={name}
                onChangeText={setName}
                onSubmitEditing={save}
            />
            <NumberStepper
                label={terms.word('townHall')}
                min={1}
                max={Math.max(topHall, hall)}
                value={hall}
                onChange={setHall}
            />
            {error && <Notice error={error} />}
            <ActionButton title={t('common.save')} onPress={save} />
            {!isNew && <ActionButton kind="danger" title={t('villages.delete')} onPress={remove} />}
        </BottomSheet>
    );
}
