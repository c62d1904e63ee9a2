// All the layouts or all the armies, in any state, last edited first.
import { useLayoutEffect } from 'react';

import { ITEM_TYPES } from '../../../core/library/vocabulary.js';
import NotFound from '../../components/app/NotFound';
import SelectionBar from '../../components/console/SelectionBar';
import ShelfCard from '../../components/console/ShelfCard';
import ShelfFilters from '../../components/console/ShelfFilters';
import HeaderAction from '../../components/ui/HeaderAction';
import PagedList from '../../components/ui/PagedList';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { CONSOLE_CARD_WIDTH, EDITOR_OF } from '../../constants/console';
import { useConsoleShelf } from '../../hooks/useConsole';
import { useShelfFilters } from '../../hooks/useShelfFilters';
import { useWords } from '../../hooks/useWords';

function Shelf({ navigation, itemType }) {
    const { t } = useWords();
    const filters = useShelfFilters(itemType);
    const { list, selection } = useConsoleShelf(itemType, filters.search);

    const addTitle = t(`console.add.${itemType}`);
    useLayoutEffect(() => {
        const add = () => navigation.navigate(EDITOR_OF[itemType]);
        navigation.setOptions({
            title: t(`library.shelves.${itemType}`),
            headerRight: () => <HeaderAction icon="add" label={addTitle} onPress={add} />,
        });
    }, [navigation, t, itemType, addTitle]);

    const noMatches = {
        icon: 'search',
        title: t('common.noMatches'),
        line: t(
            filters.isByLink && itemType === 'layout'
                ? 'console.linkUnknown'
                : 'console.noMatchesLine',
        ),
        action: { title: t('common.showAll'), onPress: filters.showAll },
    };
    const nothingYet = {
        icon: 'albums',
        title: t('console.empty'),
        line: t(`console.addLines.${itemType}`),
        action: { title: addTitle, onPress: () => navigation.navigate(EDITOR_OF[itemType]) },
    };

    const renderCard = (item) => (
        <ShelfCard
            itemType={itemType}
            item={item}
            isSelected={selection.has(item.id)}
            onToggle={selection.toggle}
        />
    );
    const selectionBar = selection.ids.length > 0 && (
        <SelectionBar
            itemType={itemType}
            selection={selection}
            listedState={filters.search.state}
        />
    );

    return (
        <ScreenFrame scroll={false} footer={selectionBar}>
            <PagedList
                list={list}
                header={<ShelfFilters filters={filters} />}
                empty={filters.isNarrowed ? noMatches : nothingYet}
                minCardWidth={CONSOLE_CARD_WIDTH}
                renderCard={renderCard}
            />
        </ScreenFrame>
    );
}

export default function ConsoleShelfScreen({ navigation, route }) {
    const { itemType } = route.params;
    if (!ITEM_TYPES.includes(itemType)) return <NotFound />;
    return <Shelf navigation={navigation} itemType={itemType} />;
}
