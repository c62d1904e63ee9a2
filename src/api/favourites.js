import { callServer } from './callServer';

const keysOf = (entries) => entries.map(({ itemType, itemId }) => ({ itemType, itemId }));

export const favouriteCalls = {
    list: () => callServer('GET', '/favourites'),
    change: ({ add = [], remove = [] }) =>
        callServer('PUT', '/favourites', { body: { add: keysOf(add), remove: keysOf(remove) } }),
    lookUp: (entries) =>
        callServer('POST', '/favourites/lookup', { body: { items: keysOf(entries) } }),
};
