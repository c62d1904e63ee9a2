// The frame of the Layouts and Armies tabs: the level as the title, the filters, and the cards.
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useWords } from '../../hooks/useWords';
import HeaderAction from '../ui/HeaderAction';
import PagedList from '../ui/PagedList';
import ScreenFrame from '../ui/ScreenFrame';
import FavouritesLink from './FavouritesLink';
import SearchAndSort from './SearchAndSort';

// On a lower screen the search row would push the first Copy out of view, so it waits for a tap.
const LEAST_HEIGHT_FOR_SEARCH = 700;

/**
 * `strip` continues the header, `search` holds SearchAndSort's props, and the rest are PagedList's.
 * A new `listKey` starts the list at its top.
 */
export default function ShelfFrame({ itemType, title, strip, filters, search, listKey, ...list }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const isLow = useWindowDimensions().height < LEAST_HEIGHT_FOR_SEARCH;
    const [isOpened, setOpened] = useState(false);
    const showsSearch = !isLow || isOpened;
    const { onChangeText } = search;
    const scroller = useRef(null);
    useScrollToTop(scroller);

    useLayoutEffect(() => {
        function toggleSearch() {
            setOpened(!showsSearch);
            onChangeText('');
            scroller.current.scrollToOffset({ offset: 0 });
        }
        navigation.setOptions({
            headerTitle: title,
            headerLeft: () =>
                isLow && (
                    <HeaderAction
                        icon={showsSearch ? 'close' : 'search'}
                        label={t('common.search')}
                        aria-expanded={showsSearch}
                        onPress={toggleSearch}
                    />
                ),
            headerRight: () => <FavouritesLink itemType={itemType} />,
        });
    }, [navigation, title, itemType, isLow, showsSearch, onChangeText, t]);

    // Once it is typed into, the row stays when the phone is turned on its side.
    const header = (
        <>
            {filters}
            {showsSearch && <SearchAndSort {...search} onFocus={() => setOpened(true)} />}
        </>
    );
    return (
        <ScreenFrame scroll={false} header={strip}>
            <PagedList key={listKey} ref={scroller} header={header} {...list} />
        </ScreenFrame>
    );
}
