// The player's own upgrades, newest first. A long list opens in a sheet, so the answer stays near.
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { isEntryDone } from '../../../core/upgrades/listWork.js';
import { useConfirm } from '../../hooks/useConfirm';
import ActionButton from '../ui/ActionButton';
import BottomSheet from '../ui/BottomSheet';
import IconAction from '../ui/IconAction';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import JobGlyph from './JobGlyph';
import { useScheduleWords } from './useScheduleWords';

const SHOWN = 5;

export default function EntryList({ entries, onRemove }) {
    const { t, format, names } = useScheduleWords();
    const ask = useConfirm();
    const [isOpen, setOpen] = useState(false);
    if (entries.length === 0) return null;

    const places = entries.map((_, place) => place).reverse();

    function titleOf({ id, copies, seconds }) {
        if (id === undefined) return format.duration(seconds);
        const name = names.item(id);
        return copies > 1 ? t('upgrades.list.several', { copies, name }) : name;
    }

    function renderEntry(place) {
        const entry = entries[place];
        const { id, from, to, begun } = entry;
        const title = titleOf(entry);
        const details = [
            id && t('upgrades.list.levels', { from, to }),
            begun && t(isEntryDone(entry) ? 'upgrades.finished' : 'upgrades.board.started'),
        ];
        const remove = (
            <IconAction
                icon="close"
                label={t('common.removeNamed', { name: title })}
                onPress={() => onRemove([place])}
            />
        );
        return (
            <ListRow
                key={place}
                leading={<JobGlyph job={entry} />}
                title={title}
                detail={details.filter(Boolean).join(' · ')}
                trailing={remove}
            />
        );
    }

    async function clear() {
        if (await ask({ title: t('upgrades.list.clearTitle'), yes: t('common.clear') }))
            onRemove(places);
    }

    return (
        <View>
            {places.slice(0, SHOWN).map(renderEntry)}
            <Row even={110}>
                {entries.length > SHOWN && (
                    <ActionButton
                        compact
                        kind="plain"
                        title={t('upgrades.list.showAll', { total: entries.length })}
                        onPress={() => setOpen(true)}
                    />
                )}
                {entries.length > 1 && (
                    <ActionButton
                        compact
                        kind="plain"
                        title={t('upgrades.list.clear')}
                        onPress={clear}
                    />
                )}
            </Row>
            {isOpen && (
                <BottomSheet tall title={t('upgrades.yourList')} onClose={() => setOpen(false)}>
                    <FlatList
                        data={places}
                        keyExtractor={String}
                        initialNumToRender={20}
                        renderItem={({ item: place }) => renderEntry(place)}
                    />
                </BottomSheet>
            )}
        </View>
    );
}
