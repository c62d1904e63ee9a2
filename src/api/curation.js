import { MB, IMPORT_LIMIT_MB, PICTURE_LIMIT_MB } from '../../core/curation/limits.js';
import { RuleError } from '../../core/RuleError.js';
import { callServer } from './callServer';

const UPLOAD_PATIENCE_MS = 120_000;

/** `content` is a file or text. One past the limit is refused before any of it is sent. */
async function upload(path, content, limit, query) {
    if (content.size > limit * MB) throw new RuleError('fileTooLarge', { limit });
    const body = new FormData();
    body.append('file', content);
    return callServer('POST', path, { body, query, patienceMs: UPLOAD_PATIENCE_MS });
}

export const curationCalls = {
    uploadPicture: (file) => upload('/pictures', file, PICTURE_LIMIT_MB),
    importLayouts: (content, query) =>
        upload('/console/layouts/import', content, IMPORT_LIMIT_MB, query),

    reportLink: (id) => callServer('POST', `/layouts/${encodeURIComponent(id)}/report`),
    listAttention: (query) => callServer('GET', '/console/attention', { query }),
    countAttention: () => callServer('GET', '/console/attention/counts'),
    markChecked: (ids) => callServer('POST', '/console/layouts/checked', { body: { ids } }),
    retire: (ids) => callServer('POST', '/console/layouts/retire', { body: { ids } }),
};
