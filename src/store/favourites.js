import { createDeviceStore } from './createDeviceStore';

/**
 * `entries` are newest first, each `{itemType, itemId, item, isGone, isSynced}`. The whole item is
 * kept so that it reads offline; `isGone` marks a retired one, and `isSynced` one of the account's.
 * `unsent` are the taps that an account has yet to hear of, each `{userId, itemType, itemId, isKept}`.
 */
export const useFavourites = createDeviceStore('favourites', { entries: [], unsent: [] });

export const findFavourite = (itemId, { entries } = useFavourites.getState()) =>
    entries.find((entry) => entry.itemId === itemId);

export const changeFavourites = (change) =>
    useFavourites.setState(({ entries }) => ({ entries: change(entries) }));
