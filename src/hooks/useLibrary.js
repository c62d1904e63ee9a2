// Layouts and armies as the screens read them.
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { libraryCalls } from '../api/library';
import { KEPT_FOR_OFFLINE } from '../api/queryClient';
import { findFavourite, useFavourites } from '../store/favourites';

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

const KIND_FILTER = { layout: 'category', army: 'difficulty' };

/** With no answer and no saved copy, a category or difficulty shows its part of the saved All. */
export function useShelfList(itemType, search) {
    const queryClient = useQueryClient();
    const list = usePagedList(
        [itemType, 'list', search],
        (cursor) => libraryCalls.list(itemType, { ...search, cursor }),
        KEPT_FOR_OFFLINE,
    );
    if (!list.query.isLoadingError) return list;

    const filter = KIND_FILTER[itemType];
    const all = queryClient.getQueryData([itemType, 'list', { ...search, [filter]: null }]);
    return {
        ...list,
        items: itemsOf(all?.pages).filter((item) => item[filter] === search[filter]),
    };
}

/** Gives `countOf(filters)`: how many items match, or undefined until the server has said. */
export function useShelfCounts(itemType) {
    const { data, refetch } = useQuery({
        queryKey: [itemType, 'counts'],
        queryFn: () => libraryCalls.counts(itemType),
        ...KEPT_FOR_OFFLINE,
    });
    const countOf = (filters) =>
        data?.items
            .filter((row) =>
                Object.entries(filters).every(
                    ([name, value]) => (value ?? row[name]) === row[name],
                ),
            )
            .reduce((sum, row) => sum + row.count, 0);
    return { countOf, refetchCounts: refetch };
}

/** One item, shown at once from a list or the favourites where they have it. */
export function useShelfItem(itemType, id) {
    const queryClient = useQueryClient();
    const favourite = useFavourites((stored) => findFavourite(id, stored));
    const query = useQuery({
        queryKey: [itemType, 'item', id],
        queryFn: () => libraryCalls.read(itemType, id),
        ...KEPT_FOR_OFFLINE,
    });
    const findInLists = () =>
        queryClient
            .getQueriesData({ queryKey: [itemType, 'list'] })
            .flatMap(([, list]) => list?.pages ?? [])
            .flatMap((page) => page.items)
            .find((item) => item.id === id);

    const item = query.data ?? findInLists() ?? favourite?.item;
    const isGone = Boolean(query.error?.isMissing || favourite?.isGone);
    return { query, item, isGone, favourite };
}
