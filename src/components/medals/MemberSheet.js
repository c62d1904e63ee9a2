// Edits apply as they are made, so closing the sheet loses nothing.
import { useState } from 'react';

import { HALL_LIMIT, MEMBER_NAME_LIMIT } from '../../../core/medals/roster.js';
import { MOST_STARS } from '../../../core/war/rules.js';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import BottomSheet from '../ui/BottomSheet';
import NumberStepper from '../ui/NumberStepper';
import Row from '../ui/Row';
import TextField from '../ui/TextField';

export default function MemberSheet({ member, onChange, onRemove, onClose }) {
    const { t, terms } = useWords();
    const [firstName] = useState(member.name);
    const [typedName, setTypedName] = useState(member.name);

    function rename(text) {
        setTypedName(text);
        onChange({ ...member, name: text.trim() || firstName });
    }
    function remove() {
        onClose();
        onRemove();
    }

    return (
        <BottomSheet scroll title={firstName} onClose={onClose}>
            <TextField
                exact
                label={t('medals.roster.name')}
                value={typedName}
                placeholder={firstName}
                maxLength={MEMBER_NAME_LIMIT}
                onChangeText={rename}
            />
            <NumberStepper
                label={t('medals.stars')}
                value={member.stars}
                max={MOST_STARS}
                onChange={(stars) => onChange({ ...member, stars })}
            />
            <NumberStepper
                label={terms.word('townHall')}
                hint={t('medals.roster.hallHint')}
                value={member.hall ?? 0}
                max={HALL_LIMIT}
                onChange={(hall) => onChange({ ...member, hall })}
            />
            <Row even={120}>
                <ActionButton kind="danger" title={t('common.remove')} onPress={remove} />
                <ActionButton title={t('common.done')} onPress={onClose} />
            </Row>
        </BottomSheet>
    );
}
