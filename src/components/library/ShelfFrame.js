// The frame of the Layouts and Armies tabs: the level as the title, the filters, and the cards.
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useIsLow, useIsSideways } from '../../hooks/useIsLow';
import { useWords } from '../../hooks/useWords';
import HeaderAction from '../ui/HeaderAction';
import PagedList from '../ui/PagedList';
import ScreenFrame from '../ui/ScreenFrame';
import VillageTitle from '../villages/VillageTitle';
import FavouritesLink from './FavouritesLink';
import SearchAndSort from './SearchAndSort';

// The first Copy does not wait for the cards below the screen's edge.
const ROWS_IN_VIEW = 2;

/**
 * `strip` continues the header, `search` holds SearchAndSort's props, `note` stands under that row,
 * and the rest are PagedList's. A new `listKey` starts the list at its top. `finer` holds
 * more filters, as `{chips, isSet, clear}`.
 *
 * What would push the first Copy out of view waits behind a header button: the search row and
 * the finer filters on a low screen, and sideways the strip and the filters too.
 */
export default function ShelfFrame({
    itemType,
    title,
    strip,
    filters,
    finer,
    search,
    note,
    listKey,
    ...list
}) {
    const { t } = useWords();
    const navigation = useNavigation();
    const isLow = useIsLow();
    const isSideways = useIsSideways();
    const [isOpened, setOpened] = useState(false);
    // What narrows the list stays in view when the phone is turned on its side.
    const isInUse = isOpened || Boolean(finer?.isSet);
    const showsSearch = !isLow || isInUse;
    const showsFilters = !isSideways || isInUse;
    const { onChangeText } = search;
    const clearFiner = finer?.clear;
    const scroller = useRef(null);
    useScrollToTop(scroller);

    // New options redraw both headers and the tab bar, which the cards should not wait for.
    useEffect(() => {
        function toggleSearch() {
            setOpened(!showsSearch);
            onChangeText('');
            clearFiner?.();
            scroller.current.scrollToOffset({ offset: 0 });
        }
        const [icon, label] = isSideways
            ? ['options', t('library.filters')]
            : ['search', t('common.search')];
        navigation.setOptions({
            headerTitle: () => <VillageTitle title={title} />,
            headerLeft: () =>
                isLow && (
                    <HeaderAction
                        icon={showsSearch ? 'close' : icon}
                        label={label}
                        aria-expanded={showsSearch}
                        onPress={toggleSearch}
                    />
                ),
            headerRight: () => <FavouritesLink itemType={itemType} />,
        });
    }, [navigation, title, itemType, isLow, isSideways, showsSearch, onChangeText, clearFiner, t]);

    const header = showsFilters && (
        <>
            {filters}
            {showsSearch && finer?.chips}
            {showsSearch && <SearchAndSort {...search} onFocus={() => setOpened(true)} />}
            {note}
        </>
    );
    return (
        <ScreenFrame scroll={false} header={showsFilters && strip}>
            <PagedList
                key={listKey}
                ref={scroller}
                header={header}
                initialNumToRender={ROWS_IN_VIEW}
                {...list}
            />
        </ScreenFrame>
    );
}
