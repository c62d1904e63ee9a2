// The player's own upgrades, newest first. A long list opens in a sheet, so the plan stays near.
import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { useConfirm } from '../../hooks/useConfirm';
import ActionButton from '../ui/ActionButton';
import BottomSheet from '../ui/BottomSheet';
import IconAction from '../ui/IconAction';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import { usePlanWords } from './usePlanWords';

const SHOWN = 5;

export default function EntryList({ entries, onChange }) {
    const { t, format, names } = usePlanWords();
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
        const { id, from, to } = entries[place];
        const title = titleOf(entries[place]);
        const remove = (
            <IconAction
                icon="close"
                label={t('common.removeNamed', { name: title })}
                onPress={() => onChange(entries.filter((_, other) => other !== place))}
            />
        );
        return (
            <ListRow
                key={place}
                icon={id ? 'hammer-outline' : 'time-outline'}
                title={title}
                detail={id && t('upgrades.list.levels', { from, to })}
                trailing={remove}
            />
        );
    }

    async function clear() {
        if (await ask({ title: t('upgrades.list.clearTitle'), yes: t('common.clear') }))
            onChange([]);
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
