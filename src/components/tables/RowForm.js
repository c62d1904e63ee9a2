// A table row as labelled fields, drawn from its shape. Parts that few rows have wait behind a picker.
import { useState } from 'react';

import { group } from '../../../core/tables/fields.js';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import IconAction from '../ui/IconAction';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import PickerSheet from '../ui/PickerSheet';
import GroupFields from './GroupFields';
import ListFields from './ListFields';
import { errorAt, fieldTitle } from './labels';

const isPart = ({ type }) => type === 'list' || type === 'group';
const emptyPart = ({ type, isTuple }) => (type === 'list' || isTuple ? [] : {});

export default function RowForm({ fields, row, error, onChange }) {
    const words = useWords();
    const { t } = words;
    const [isAdding, setAdding] = useState(false);
    const parts = Object.entries(fields).filter(([, field]) => isPart(field));
    const isUnused = ([name, field]) => field.blank && !row[name];
    const titleOf = (name) => fieldTitle(name, words);
    const set = (name, value) => onChange({ ...row, [name]: value });

    function drawPart([name, field]) {
        const Fields = field.type === 'list' ? ListFields : GroupFields;
        const title = titleOf(name);
        const ownError = errorAt(error, [name], title);
        const removal = field.blank && (
            <IconAction
                icon="trash-outline"
                label={t('common.removeNamed', { name: title })}
                onPress={() => set(name, undefined)}
            />
        );
        return (
            <Panel key={name} title={title} aside={removal}>
                {ownError && <Notice error={ownError} />}
                <Fields
                    field={field}
                    path={[name]}
                    value={row[name]}
                    error={error}
                    onChange={(value) => set(name, value)}
                />
            </Panel>
        );
    }

    const unused = parts.filter(isUnused).map(([name]) => ({ value: name, title: titleOf(name) }));
    return (
        <>
            <Panel>
                <GroupFields
                    field={group(fields)}
                    path={[]}
                    value={row}
                    error={error}
                    onChange={onChange}
                />
            </Panel>
            {parts.filter((part) => !isUnused(part)).map(drawPart)}
            {unused.length > 0 && (
                <ActionButton
                    kind="plain"
                    icon="add"
                    title={t('tables.addPart')}
                    onPress={() => setAdding(true)}
                />
            )}
            {isAdding && (
                <PickerSheet
                    title={t('tables.addPart')}
                    options={unused}
                    onPick={(name) => set(name, emptyPart(fields[name]))}
                    onClose={() => setAdding(false)}
                />
            )}
        </>
    );
}
