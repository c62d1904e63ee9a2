import { callServer } from './callServer';

const keysOf = (entries) => entries.map(({ itemType, itemId }) => ({ itemType, itemId }));

export const favouriteCalls = {
    list: () => callServer('GET', '/favourites'),
    // The list can hold a thousand items, and one heart has no use for it.
    change: ({ add = [], remove = [] }) =>
        callServer('PUT', '/favourites', {
            query: { list: false },
            body: { add: keysOf(add), remove: keysOf(remove) },
        }),
    addAndList: (entries) => callServer('PUT', '/favourites', { body: { add: keysOf(entries) } }),
    lookUp: (entries) =>
        callServer('POST', '/favourites/lookup', { body: { items: keysOf(entries) } }),
};
