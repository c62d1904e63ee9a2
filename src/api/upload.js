import { RuleError } from '../../core/RuleError.js';
import { MB } from '../../core/curation/limits.js';
import { callServer } from './callServer';

const UPLOAD_PATIENCE_MS = 120_000;

/** `content` is a file or text. One past the limit is refused before any of it is sent. */
export async function upload(path, content, limit, query) {
    if (content.size > limit * MB) throw new RuleError('fileTooLarge', { limit });
    const body = new FormData();
    body.append('file', content);
    return callServer('POST', path, { body, query, patienceMs: UPLOAD_PATIENCE_MS });
}
