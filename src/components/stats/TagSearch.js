// Finds a tag. One match opens at once; a tag that is both a player and a clan offers both.
import { useState } from 'react';

import { TAG_TEXT_LIMIT } from '../../../core/tags.js';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { useTagSearch } from '../../hooks/useStats';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import PasteField from '../ui/PasteField';
import TagRow from './TagRow';

const isOneMatch = ({ found, failure }) => found.length === 1 && !failure;

export default function TagSearch() {
    const { t } = useWords();
    const open = useOpenProfile();
    const search = useTagSearch();
    const [typed, setTyped] = useState('');
    const { data: result, error } = search;

    const submit = () =>
        search.mutate(typed, {
            onSuccess: (answer) => isOneMatch(answer) && open(answer.found[0]),
        });

    return (
        <>
            <Panel>
                <PasteField
                    multiline={false}
                    icon="search"
                    label={t('stats.tag')}
                    placeholder="#2PP"
                    hint={t('stats.tagHint')}
                    error={error}
                    enterKeyHint="search"
                    maxLength={TAG_TEXT_LIMIT}
                    value={typed}
                    onChangeText={(text) => {
                        setTyped(text);
                        search.reset();
                    }}
                    onSubmitEditing={submit}
                />
                <ActionButton title={t('common.search')} busy={search.isPending} onPress={submit} />
            </Panel>
            {result && !isOneMatch(result) && (
                <Panel title={t('stats.found')}>
                    {result.found.map(({ kind, tag, name }) => (
                        <TagRow key={kind} kind={kind} tag={tag} name={name} />
                    ))}
                    {result.failure && <Notice tone="amber" error={result.failure} />}
                </Panel>
            )}
        </>
    );
}
