// All the layouts or all the armies, in any state, last edited first.
import { useLayoutEffect } from 'react';

import { ITEM_STATES, ITEM_TYPES } from '../../../core/library/vocabulary.js';
import NotFound from '../../components/app/NotFound';
import ShelfCard from '../../components/console/ShelfCard';
import ChipRow from '../../components/ui/ChipRow';
import HeaderAction from '../../components/ui/HeaderAction';
import PagedList from '../../components/ui/PagedList';
import ScreenFrame from '../../components/ui/ScreenFrame';
import SearchField from '../../components/ui/SearchField';
import { CONSOLE_CARD_WIDTH, EDITOR_OF } from '../../constants/console';
import { useConsoleShelf } from '../../hooks/useConsole';
import { useListFilter } from '../../hooks/useListFilter';
import { useWords } from '../../hooks/useWords';

function Shelf({ navigation, itemType }) {
    const { t } = useWords();
    const { choice: state, search, chips, field, showAll } = useListFilter();
    const list = useConsoleShelf(itemType, { state, q: search });

    const addTitle = t(`console.add.${itemType}`);
    useLayoutEffect(() => {
        const add = () => navigation.navigate(EDITOR_OF[itemType]);
        navigation.setOptions({
            title: t(`library.shelves.${itemType}`),
            headerRight: () => <HeaderAction icon="add" label={addTitle} onPress={add} />,
        });
    }, [navigation, t, itemType, addTitle]);

    const states = [null, ...ITEM_STATES].map((value) => ({
        value,
        title: value ? t(`library.states.${value}`) : t('common.all'),
    }));
    const filters = (
        <>
            <SearchField label={t('common.search')} {...field} />
            <ChipRow label={t('console.state')} options={states} {...chips} />
        </>
    );
    const noMatches = {
        icon: 'search',
        title: t('common.noMatches'),
        line: t('console.noMatchesLine'),
        action: showAll,
    };
    const nothingYet = {
        icon: 'albums',
        title: t('console.empty'),
        line: t(`console.addLines.${itemType}`),
        action: { title: addTitle, onPress: () => navigation.navigate(EDITOR_OF[itemType]) },
    };

    return (
        <ScreenFrame scroll={false}>
            <PagedList
                list={list}
                header={filters}
                empty={search || state ? noMatches : nothingYet}
                minCardWidth={CONSOLE_CARD_WIDTH}
                renderCard={(item) => <ShelfCard itemType={itemType} item={item} />}
            />
        </ScreenFrame>
    );
}

export default function ConsoleShelfScreen({ navigation, route }) {
    const { itemType } = route.params;
    if (!ITEM_TYPES.includes(itemType)) return <NotFound />;
    return <Shelf navigation={navigation} itemType={itemType} />;
}
