// The shelves as screens read them. A query says which items a list has, and in what order; what
// each item is comes from the device's one truth, in store/seenItems.js.
import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { isConfirmed } from '../../core/library/freshness.js';
import { compareItems } from '../../core/library/order.js';
import { matchesSearch } from '../../core/text.js';
import { MINUTE_MS } from '../../core/time.js';
import { fetchShelfPage, recheckPlace } from '../actions/items';
import { libraryCalls } from '../api/library';
import { KEPT_FOR_OFFLINE } from '../api/queryClient';
import { SHELF } from '../constants/library';
import { placeOf, seenIn, useSeenItems } from '../store/seenItems';

const PAGE_SIZE = 30;
const PICTURE_WAIT_MS = { least: 4000, most: 5 * MINUTE_MS };

// Sorted by copies, an item can move down a page between two requests.
function itemsOf(pages = []) {
    const all = pages.flatMap((page) => page.items);
    return [...new Map(all.map((item) => [item.id, item])).values()];
}

/** A list that the server answers as `{items, next}`: the query, plus all its `items` so far. */
export function usePagedList(queryKey, fetchPage, options) {
    const query = useInfiniteQuery({
        queryKey,
        queryFn: ({ pageParam }) => fetchPage(pageParam),
        initialPageParam: null,
        getNextPageParam: (page) => page.next,
        // A refresh asks for every page again, and could move cards on the return from each Copy.
        refetchOnWindowFocus: ({ state }) =>
            state.status === 'error' || !(state.data?.pages.length > 1),
        ...options,
    });
    const pages = query.data?.pages;
    const items = useMemo(() => itemsOf(pages), [pages]);
    return { query, items };
}

/** Whether an item still has the level, category or difficulty that a list asks for. */
const isFiledUnder = (search, item) =>
    Object.entries(search).every(
        ([name, value]) => !(name in item) || (value ?? item[name]) === item[name],
    );

/** What a listed item is now, unless it has gone, or been moved out of the list by an edit. */
function latestOf(listed, search, byId) {
    const { item = listed, isGone } = byId.get(listed.id) ?? {};
    return !isGone && (item.version === listed.version || isFiledUnder(search, item)) ? item : null;
}

/** The list as the device alone can tell it. */
function selectSeen(itemType, search, matches, byId) {
    const { trait, confirmed, q, sort } = search;
    return seenIn(placeOf(itemType, search), byId)
        .map(({ item }) => item)
        .filter((item) => isFiledUnder(search, item))
        .filter((item) => !trait || item.traits.includes(trait))
        .filter((item) => !confirmed || isConfirmed(item, Date.now()))
        .filter(
            (item) => !q || (matches?.(item) ?? matchesSearch(SHELF[itemType].titleOf(item), q)),
        )
        .sort(compareItems(sort));
}

/** While covers are in view, asks for their pictures: less often for as long as none arrives. */
function useArrivingPictures(itemType, place, hasCovers) {
    const watch = useCallback(() => {
        if (!hasCovers) return undefined;
        const { least, most } = PICTURE_WAIT_MS;
        let timer;
        let isWatching = true;
        function askAfter(waitMs) {
            timer = setTimeout(async () => {
                const isInView = AppState.currentState !== 'background';
                const hasNews =
                    isInView && (await recheckPlace(itemType, place).catch(() => false));
                if (isWatching) askAfter(hasNews ? least : Math.min(most, 1.5 * waitMs));
            }, waitMs);
        }
        askAfter(least);
        return () => {
            isWatching = false;
            clearTimeout(timer);
        };
    }, [itemType, place, hasCovers]);
    useFocusEffect(watch);
}

/**
 * One level of a shelf. Until the server answers, and when it cannot, the list is made from what the
 * device has seen there, under any filter or order. `matches(item)` then stands in for `search.q`.
 */
export function useShelfList(itemType, search, { matches } = {}) {
    const { query, items: listed } = usePagedList([itemType, 'list', search], (cursor) =>
        fetchShelfPage(itemType, { ...search, cursor }),
    );
    // A second try is pending again, and must not shorten the list meanwhile.
    const hasFailed = query.isError || (query.isPending && query.isFetched);

    function selectItems({ byId }) {
        const current = listed.map((item) => latestOf(item, search, byId)).filter(Boolean);
        if (!query.isPending && !hasFailed) return current;

        const seen = selectSeen(itemType, search, matches, byId);
        return hasFailed ? [...new Set([...current, ...seen])] : seen.slice(0, PAGE_SIZE);
    }
    const items = useSeenItems(useShallow(selectItems));

    // As a query, the check runs on each return to the app and after a curator's save.
    const place = placeOf(itemType, search);
    useQuery({ queryKey: [itemType, 'held', place], queryFn: () => recheckPlace(itemType, place) });
    useArrivingPictures(
        itemType,
        place,
        items.some(({ thumbUrl }) => thumbUrl === null),
    );
    return { query, items };
}

/**
 * Gives `countOf(filters, figureOf)`: how many items match, or undefined until the server has said.
 * `figureOf(row)` counts something other than items, such as those with a trait.
 */
export function useShelfCounts(itemType) {
    const { data, refetch } = useQuery({
        queryKey: [itemType, 'counts'],
        queryFn: () => libraryCalls.counts(itemType),
        ...KEPT_FOR_OFFLINE,
    });
    const countOf = (filters, figureOf = (row) => row.count) =>
        data?.items
            .filter((row) => isFiledUnder(filters, row))
            .reduce((sum, row) => sum + (figureOf(row) ?? 0), 0);
    return { countOf, refetchCounts: refetch };
}
