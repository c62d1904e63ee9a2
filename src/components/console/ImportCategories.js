// Each of the file's categories, beside the one of ours that it becomes.
import { useState } from 'react';

import { CATEGORY_MAP_LIMIT } from '../../../core/curation/limits.js';
import { CATEGORIES } from '../../../core/library/vocabulary.js';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import SelectField from '../ui/SelectField';

const SHOWN_AT_FIRST = 8;

export default function ImportCategories({ categories, options, onChange }) {
    const { t, format } = useWords();
    const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
    const ours = CATEGORIES.map((value) => ({ value, title: t(`layouts.categories.${value}`) }));

    // What we could not place comes first. A column of free text would give a line for every row.
    const unknown = categories.filter(({ isChosen }) => isChosen);
    const mappable = [...unknown, ...categories.filter(({ isChosen }) => !isChosen)].slice(
        0,
        CATEGORY_MAP_LIMIT,
    );

    function drawChoice({ name, category, isChosen, count }) {
        const picked = options.map.get(name);
        return (
            <SelectField
                key={name}
                label={`${name || t('import.noCategory')} (${format.number(count)})`}
                hint={isChosen && !picked && t('import.notOurs')}
                options={ours}
                value={picked ?? (isChosen ? options.category : category)}
                onChange={(choice) => onChange({ map: new Map(options.map).set(name, choice) })}
            />
        );
    }

    return (
        <Panel title={t('import.categories')}>
            <Row even={140}>{mappable.slice(0, shownCount).map(drawChoice)}</Row>
            {mappable.length > shownCount && (
                <ActionButton
                    compact
                    kind="plain"
                    title={t('console.showAll', { total: mappable.length })}
                    onPress={() => setShownCount(mappable.length)}
                />
            )}
            {unknown.length > SHOWN_AT_FIRST && (
                <SelectField
                    label={t('import.otherCategory')}
                    options={ours}
                    value={options.category}
                    onChange={(category) => onChange({ category })}
                />
            )}
        </Panel>
    );
}
