// The shelves as screens read them. A query says which items a list has, and in what order; what
// each item is comes from the device's one truth, in store/seenItems.js.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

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

/**
 * Checks all that the device holds of a level, on each return. While pictures may be arriving it
 * also does so by itself, less often for as long as nothing changes.
 */
function useRecheck(itemType, place, awaitsPictures) {
    const waitMs = useRef(PICTURE_WAIT_MS.least);
    useEffect(() => {
        waitMs.current = PICTURE_WAIT_MS.least;
    }, [place, awaitsPictures]);

    useQuery({
        queryKey: [itemType, 'held', place],
        async queryFn() {
            const { least, most } = PICTURE_WAIT_MS;
            waitMs.current = Math.min(most, 1.5 * waitMs.current);
            const hasNews = await recheckPlace(itemType, place);
            if (hasNews) waitMs.current = least;
            return hasNews;
        },
        refetchInterval: () => awaitsPictures && waitMs.current,
    });
}

/**
 * One level of a shelf. Until the server answers, and when it cannot, the list is made from what the
 * device has seen there, under any filter or order. `matches(item)` then stands in for `search.q`.
 * While it `isWatched`, covers give way to pictures as the server gets them.
 */
export function useShelfList(itemType, search, { matches, isWatched } = {}) {
    const { query, items: listed } = usePagedList([itemType, 'list', search], (cursor) =>
        fetchShelfPage(itemType, { ...search, cursor }),
    );
    const byId = useSeenItems((seen) => seen.byId);
    // A second try is pending again, and must not shorten the list meanwhile.
    const isError = query.isError || (query.isPending && query.isFetched);
    const isPending = query.isPending && !isError;
    const searchText = JSON.stringify(search);

    const items = useMemo(() => {
        const asked = JSON.parse(searchText);
        const current = listed.map((item) => latestOf(item, asked, byId)).filter(Boolean);
        if (!isPending && !isError) return current;

        const seen = selectSeen(itemType, asked, matches, byId);
        return isPending ? seen.slice(0, PAGE_SIZE) : [...new Set([...current, ...seen])];
    }, [itemType, searchText, matches, listed, byId, isPending, isError]);

    const awaitsPictures = Boolean(isWatched) && items.some(({ thumbUrl }) => thumbUrl === null);
    useRecheck(itemType, placeOf(itemType, search), awaitsPictures);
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
