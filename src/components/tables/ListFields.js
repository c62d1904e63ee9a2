// A row's list. Numbers are a grid; groups, such as a hero's hundred levels, open one at a time.
import { useState } from 'react';
import { View } from 'react-native';

import { nextEntry, slotsOf } from '../../../core/tables/fields.js';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import ActionButton from '../ui/ActionButton';
import Glyph from '../ui/Glyph';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import GroupFields from './GroupFields';
import ValueField from './ValueField';
import { fieldTitle } from './labels';

const CELL_WIDTH = 84;
// A game update changes the top levels, so a long list starts with its end.
const SHOWN = 15;
const FIGURES = ['whole', 'duration'];

/** One figure of a closed entry. It may still be typed text. */
function describeFigure(name, { type }, value, words) {
    if (typeof value !== 'number') return `${fieldTitle(name, words)} ${value}`;
    if (type === 'duration') return words.format.duration(value);
    return `${fieldTitle(name, words)} ${words.format.number(value)}`;
}

export default function ListFields({ field, path, value, error, onChange }) {
    const words = useWords();
    const { t } = words;
    const entries = value ?? [];
    const [opened, setOpened] = useState(null);
    const [firstShown, setFirstShown] = useState(Math.max(0, entries.length - SHOWN));
    const propsOf = (entry, index) => ({
        field: field.of,
        path: [...path, index + 1],
        value: entry,
        error,
        onChange: (changed) =>
            onChange(entries.map((other, at) => (at === index ? changed : other))),
    });

    const drawNumber = (entry, index) => (
        <ValueField
            key={index}
            label={t(`tables.numbered.${field.numberedBy ?? 'entry'}`, { number: index + 1 })}
            {...propsOf(entry, index)}
        />
    );

    function drawGroup(entry, index) {
        const isOpen =
            opened === index ||
            Boolean(error?.details.field?.startsWith(`${path[0]}.${index + 1}.`));
        if (index < firstShown && !isOpen) return null;

        const [title, ...rest] = slotsOf(field.of)
            .filter(([, inner, slot]) => FIGURES.includes(inner.type) && entry[slot] !== undefined)
            .map(([name, inner, slot]) => describeFigure(name, inner, entry[slot], words));
        return (
            <View key={index} style={{ gap: GAP.small }}>
                <ListRow
                    title={title ?? t('tables.numbered.entry', { number: index + 1 })}
                    detail={isOpen ? '' : rest.join(' · ')}
                    aria-expanded={isOpen}
                    trailing={<Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />}
                    onPress={() => setOpened(isOpen ? null : index)}
                />
                {isOpen && <GroupFields {...propsOf(entry, index)} />}
            </View>
        );
    }

    function add() {
        setOpened(entries.length);
        onChange([...entries, nextEntry(field, entries)]);
    }

    return (
        <>
            {field.of.type === 'whole' ? (
                <Row even={CELL_WIDTH}>{entries.map(drawNumber)}</Row>
            ) : (
                <>
                    {firstShown > 0 && (
                        <ActionButton
                            compact
                            kind="plain"
                            title={t('console.showAll', { total: entries.length })}
                            onPress={() => setFirstShown(0)}
                        />
                    )}
                    {entries.map(drawGroup)}
                </>
            )}
            <Row wrap>
                {entries.length < field.max && (
                    <ActionButton
                        compact
                        kind="secondary"
                        icon="add"
                        title={t('common.add')}
                        label={t('tables.addTo', { name: fieldTitle(path[0], words) })}
                        onPress={add}
                    />
                )}
                {entries.length > field.min && (
                    <ActionButton
                        compact
                        kind="plain"
                        title={t('tables.removeLast')}
                        onPress={() => onChange(entries.slice(0, -1))}
                    />
                )}
            </Row>
        </>
    );
}
