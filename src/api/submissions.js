import { PICTURE_LIMIT_MB } from '../../core/curation/limits.js';
import { callServer } from './callServer';
import { upload } from './upload';

const QUEUE = '/console/submissions';

export const submissionCalls = {
    send: (kind, { file, ...fields }) =>
        file
            ? upload(`/submissions/${kind}`, file, PICTURE_LIMIT_MB, fields)
            : callServer('POST', `/submissions/${kind}`, { body: fields }),
    list: (cursor) => callServer('GET', '/submissions', { query: { cursor } }),
    withdraw: (id) => callServer('DELETE', `/submissions/${id}`),

    readQueue: () => callServer('GET', QUEUE),
    countWaiting: () => callServer('GET', `${QUEUE}/count`),
    /** `action` is 'approve', 'decline' or 'reopen'. */
    decide: (id, action, body) => callServer('POST', `${QUEUE}/${id}/${action}`, { body }),
};
