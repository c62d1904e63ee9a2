// Picks the bases of a set. They are numbered in the order of picking, such as a league's war days.
import { useMemo, useState } from 'react';

import { RuleError } from '../../../core/RuleError.js';
import { OWN_BASES } from '../../../core/bases/ownBaseKind.js';
import { SET_LIMIT, SET_TEXT_LIMIT } from '../../../core/bases/sets.js';
import { matchesSearch } from '../../../core/text.js';
import { shareSet } from '../../actions/sets';
import BaseRow from '../../components/bases/BaseRow';
import PickMark from '../../components/bases/PickMark';
import { useBaseWords } from '../../components/bases/useBaseWords';
import ActionButton from '../../components/ui/ActionButton';
import CardList from '../../components/ui/CardList';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import SearchField from '../../components/ui/SearchField';
import TextField from '../../components/ui/TextField';
import { SCREEN } from '../../constants/screens';
import { useSavedItems } from '../../hooks/useItems';
import { useRecords } from '../../hooks/useRecords';
import { useWords } from '../../hooks/useWords';
import { showFailure } from '../../store/toasts';

const SEARCH_FROM = 13;

export default function ShareSetScreen({ navigation }) {
    const { t } = useWords();
    const wordsOf = useBaseWords();
    const bases = useRecords(OWN_BASES);
    const layouts = useSavedItems('layout');
    const [name, setName] = useState('');
    const [search, setSearch] = useState('');
    const [pickedIds, setPickedIds] = useState([]);

    const choices = useMemo(
        () => [...bases, ...layouts.map((layout) => ({ ...layout, layoutId: layout.id }))],
        [bases, layouts],
    );
    // One that was deleted or retired meanwhile drops out.
    const entries = pickedIds.flatMap((id) => choices.find((choice) => choice.id === id) ?? []);

    function toggle({ id }) {
        const others = entries.map((entry) => entry.id).filter((other) => other !== id);
        if (others.length < entries.length) setPickedIds(others);
        else if (others.length < SET_LIMIT) setPickedIds([...others, id]);
        else showFailure(new RuleError('setSize', { limit: SET_LIMIT }));
    }

    function renderCard(choice) {
        const words = wordsOf(choice);
        const number = entries.indexOf(choice) + 1;
        return (
            <BaseRow
                {...words}
                role="checkbox"
                aria-checked={number > 0}
                label={`${words.title}, ${words.place}`}
                leading={<PickMark number={number} />}
                pictured={choice}
                onPress={() => toggle(choice)}
            />
        );
    }

    if (choices.length === 0) {
        const paste = () => navigation.navigate(SCREEN.addBase);
        return (
            <ScreenFrame>
                <Placeholder
                    icon="albums"
                    title={t('bases.empty')}
                    line={t('sets.emptyLine')}
                    action={{ title: t('screens.AddBase'), onPress: paste }}
                />
            </ScreenFrame>
        );
    }

    const isFound = (choice) => matchesSearch(Object.values(wordsOf(choice)).join(' '), search);
    const header = (
        <>
            <TextField
                label={t('sets.name')}
                hint={t('sets.line', { limit: SET_LIMIT })}
                maxLength={SET_TEXT_LIMIT}
                value={name}
                onChangeText={setName}
            />
            {choices.length >= SEARCH_FROM && (
                <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
            )}
        </>
    );
    const count = entries.length;
    const footer = (
        <ActionButton
            icon="share-social"
            title={count > 0 ? t('sets.share', { count }) : t('common.share')}
            disabled={count === 0}
            onPress={() => shareSet({ name, entries })}
        />
    );

    return (
        <ScreenFrame scroll={false} footer={footer}>
            <CardList
                items={search ? choices.filter(isFound) : choices}
                renderCard={renderCard}
                initialNumToRender={SET_LIMIT}
                header={header}
                empty={<Placeholder icon="search" title={t('common.noMatches')} />}
            />
        </ScreenFrame>
    );
}
