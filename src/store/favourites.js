import { createDeviceStore } from './createDeviceStore';

/**
 * Newest first, each `{itemType, itemId, item, isGone, isSynced}`. The whole item is kept so that it
 * reads offline; `isGone` marks a retired one, and `isSynced` one that the account holds.
 */
export const useFavourites = createDeviceStore('favourites', { entries: [] });

export const findFavourite = (itemId, { entries } = useFavourites.getState()) =>
    entries.find((entry) => entry.itemId === itemId);

export const changeFavourites = (change) =>
    useFavourites.setState(({ entries }) => ({ entries: change(entries) }));
