// Single layouts and armies, as the device knows them now.
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchItem, lookUpItems } from '../actions/items';
import { useCopies } from '../store/copies';
import { findFavourite, useFavourites } from '../store/favourites';
import { useSeenItems } from '../store/seenItems';

/**
 * One item, shown at once where the device has it. `isGone` says that the library has none, and
 * `isUnknown` that it never had.
 */
export function useShelfItem(itemType, id) {
    const query = useQuery({
        queryKey: [itemType, 'item', id],
        queryFn: () => fetchItem(itemType, id),
    });
    const seen = useSeenItems(({ byId }) => byId.get(id));
    const favourite = useFavourites((stored) => findFavourite(id, stored));
    const copied = useCopies(({ recent }) => recent.find(({ itemId }) => itemId === id));

    const held = seen ?? favourite ?? copied;
    const { item, isGone = false } = held?.itemType === itemType ? held : {};
    return { query, item, isGone, isUnknown: !item && query.data?.isUnknown, favourite };
}

const itemsIn = (entries, itemType) =>
    entries
        .filter((entry) => entry?.itemType === itemType && entry.item && !entry.isGone)
        .map(({ item }) => item);

/** Recently copied, without what has been retired since. */
export function useRecentCopies() {
    const recent = useCopies((stored) => stored.recent);
    return useMemo(() => recent.filter(({ isGone }) => !isGone), [recent]);
}

/** The favourites, then the recently copied, without twins or retired ones. */
export function useSavedItems(itemType) {
    const favourites = useFavourites((stored) => stored.entries);
    const recent = useCopies((stored) => stored.recent);
    return useMemo(() => {
        const items = itemsIn([...favourites, ...recent], itemType);
        return [...new Map(items.map((item) => [item.id, item])).values()];
    }, [favourites, recent, itemType]);
}

/** The items of these `ids` that the library still has, asked for now and on each return. */
export function useLiveItems(itemType, ids) {
    const query = useQuery({
        queryKey: [itemType, 'lookup', ids],
        async queryFn() {
            await lookUpItems(
                ids.map((itemId) => ({ itemType, itemId })),
                { isShown: true },
            );
            return null;
        },
    });
    const byId = useSeenItems((seen) => seen.byId);
    return {
        query,
        items: itemsIn(
            ids.map((id) => byId.get(id)),
            itemType,
        ),
    };
}
