import { IMPORT_LIMIT_MB, PICTURE_LIMIT_MB } from '../../core/curation/limits.js';
import { SHELF } from '../constants/library';
import { callServer } from './callServer';
import { upload } from './upload';

const shelfPath = (itemType, part) => `/console${SHELF[itemType].path}/${part}`;

export const curationCalls = {
    uploadPicture: (file) => upload('/pictures', file, PICTURE_LIMIT_MB),
    importLayouts: (content, query) =>
        upload('/console/layouts/import', content, IMPORT_LIMIT_MB, query),

    listAttention: (query) => callServer('GET', '/console/attention', { query }),
    listAttentionIds: (query) => callServer('GET', '/console/attention/ids', { query }),
    countAttention: () => callServer('GET', '/console/attention/counts'),
    readCoverage: () => callServer('GET', '/console/coverage'),

    listIds: (itemType, query) => callServer('GET', shelfPath(itemType, 'ids'), { query }),
    changeStates: (itemType, body) => callServer('POST', shelfPath(itemType, 'state'), { body }),
    markChecked: (ids) => callServer('POST', '/console/layouts/checked', { body: { ids } }),
    undo: (undoId) => callServer('POST', `/console/undo/${undoId}`),
};
