import { useState } from 'react';
import { Keyboard } from 'react-native';

import { attempt } from '../../../core/RuleError.js';
import { TAG_TEXT_LIMIT, readTag } from '../../../core/tags.js';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import Panel from '../ui/Panel';
import TextField from '../ui/TextField';

export default function ClanTagForm({ clanTag, busy, onLookUp, onCancel }) {
    const { t } = useWords();
    const [text, setText] = useState(clanTag ?? '');
    const [error, setError] = useState();

    function submit() {
        const { value: tag, error: fault } = attempt(() => readTag(text));
        setError(fault);
        if (fault) return;
        Keyboard.dismiss();
        setText(tag);
        onLookUp(tag);
    }
    function type(next) {
        setError(undefined);
        setText(next);
    }

    return (
        <Panel>
            <TextField
                exact
                label={t('medals.tag.field')}
                hint={!clanTag && t('medals.tag.hint')}
                placeholder="#"
                autoCapitalize="characters"
                enterKeyHint="search"
                maxLength={TAG_TEXT_LIMIT}
                value={text}
                error={error}
                onChangeText={type}
                onSubmitEditing={submit}
            />
            <ActionButton
                icon="search"
                title={t('medals.tag.lookUp')}
                busy={busy && text === clanTag}
                onPress={submit}
            />
            {onCancel && (
                <ActionButton compact kind="plain" title={t('common.cancel')} onPress={onCancel} />
            )}
        </Panel>
    );
}
