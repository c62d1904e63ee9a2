import { SHELF } from '../constants/library';
import { callServer } from './callServer';

const pathOf = (itemType, ...parts) =>
    [SHELF[itemType].path, ...parts.map(encodeURIComponent)].join('/');

export const libraryCalls = {
    list: (itemType, query) => callServer('GET', pathOf(itemType), { query }),
    counts: (itemType) => callServer('GET', pathOf(itemType, 'counts')),
    read: (itemType, id) => callServer('GET', pathOf(itemType, id)),
    countCopy: ({ itemType, itemId, copiedAt }) =>
        callServer('POST', pathOf(itemType, itemId, 'copy'), { query: { copiedAt } }),
    check: (itemType, items) => callServer('POST', pathOf(itemType, 'check'), { body: { items } }),
    confirmLink: (id, query) => callServer('POST', pathOf('layout', id, 'confirm'), { query }),
    reportLink: (id, query) => callServer('POST', pathOf('layout', id, 'report'), { query }),

    listAll: (itemType, query) => callServer('GET', `/console${pathOf(itemType)}`, { query }),
    create: (itemType, body) => callServer('POST', pathOf(itemType), { body }),
    change: (itemType, id, body) => callServer('PATCH', pathOf(itemType, id), { body }),
};
