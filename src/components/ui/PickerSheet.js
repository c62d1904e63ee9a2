// Picks one of many options, each `{value, title, detail?, leading?}`. A long list can be searched.
import { useState } from 'react';
import { FlatList } from 'react-native';

import { matchesSearch } from '../../../core/text.js';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import BottomSheet from './BottomSheet';
import Glyph from './Glyph';
import ListRow from './ListRow';
import Placeholder from './Placeholder';
import SearchField from './SearchField';

const SEARCH_FROM = 13;

export default function PickerSheet({ title, options, value, onPick, onClose }) {
    const { t } = useWords();
    const [search, setSearch] = useState('');
    const isLong = options.length >= SEARCH_FROM;
    const shown = options.filter((option) =>
        matchesSearch(`${option.title} ${option.detail ?? ''}`, search),
    );

    const renderOption = ({ item: option }) => (
        <ListRow
            title={option.title}
            detail={option.detail}
            leading={option.leading}
            aria-current={option.value === value}
            trailing={
                option.value === value ? <Glyph name="checkmark" size={22} tone="violet" /> : null
            }
            onPress={() => {
                onClose();
                onPick(option.value);
            }}
        />
    );

    return (
        <BottomSheet title={title} tall={isLong} onClose={onClose}>
            {isLong && (
                <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
            )}
            <FlatList
                data={shown}
                keyExtractor={(option) => String(option.value)}
                renderItem={renderOption}
                initialNumToRender={25}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ gap: GAP.small }}
                ListEmptyComponent={<Placeholder icon="search" title={t('common.noMatches')} />}
            />
        </BottomSheet>
    );
}
