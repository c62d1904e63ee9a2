import multipart from '@fastify/multipart';

import { RuleError } from '../../core/RuleError.js';
import { MB } from '../../core/curation/limits.js';
import { HttpProblem } from '../http/HttpProblem.js';

/** Lets a feature's routes take uploads. Pasted text arrives as a plain field, and reads the same. */
export const acceptUploads = (app) => app.register(multipart, { isPartAFile: () => true });

/** The bytes of a request's first form part. */
export async function readUpload(request, limitMb) {
    try {
        const part = await request.file({ limits: { fileSize: limitMb * MB, parts: 1 } });
        if (part) return await part.toBuffer();
    } catch (error) {
        if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
            throw new HttpProblem(413, 'fileTooLarge', { limit: limitMb });
        }
    }
    // The form was empty, malformed or cut short, or the body was no form at all.
    throw new RuleError('uploadMissing');
}
