// The order of the list that a detail was opened from, so that it can lead on to the next layout.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import { create } from 'zustand';

const LOAD_AHEAD = 3;

const useOrder = create(() => ({ source: null, items: [], loadMore: null }));

/** For a list. It stays the source while a detail lies over it. A paged one passes its query. */
export function useOfferSwipeOrder(items, { hasNextPage, fetchNextPage } = {}) {
    const source = useId();
    const navigation = useNavigation();
    useEffect(() => {
        const loadMore = hasNextPage ? fetchNextPage : null;
        const offer = () => useOrder.setState({ source, items, loadMore });
        if (navigation.isFocused() || useOrder.getState().source === source) offer();
        return navigation.addListener('focus', offer);
    }, [navigation, source, items, hasNextPage, fetchNextPage]);
}

/** For a detail: its `place` among `count`, and `toPrevious` and `toNext` where there is one. */
export function useNeighbours(id) {
    const navigation = useNavigation();
    const { items, loadMore } = useOrder();
    const index = items.findIndex((item) => item.id === id);

    const isNearEnd = index >= 0 && index >= items.length - LOAD_AHEAD;
    useEffect(() => {
        if (isNearEnd) loadMore?.({ cancelRefetch: false });
    }, [isNearEnd, loadMore]);

    if (index < 0 || items.length < 2) return null;
    const goTo = (item) => item && (() => navigation.setParams({ id: item.id }));
    return {
        place: index + 1,
        count: items.length,
        hasMore: Boolean(loadMore),
        toPrevious: goTo(items[index - 1]),
        toNext: goTo(items[index + 1]),
    };
}
