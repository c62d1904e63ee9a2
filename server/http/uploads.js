import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import multipart from '@fastify/multipart';

import { RuleError } from '../../core/RuleError.js';
import { MB } from '../../core/curation/limits.js';
import { HttpProblem } from './HttpProblem.js';

/** Lets a feature's routes take uploads. Pasted text arrives as a plain field, and reads the same. */
export const acceptUploads = (app) => app.register(multipart, { isPartAFile: () => true });

/** Stops at the limit, without waiting for the rest of the file. */
async function* withinLimit(stream, limitMb) {
    for await (const chunk of stream) {
        if (stream.truncated) break;
        yield chunk;
    }
    if (stream.truncated) throw new HttpProblem(413, 'fileTooLarge', { limit: limitMb });
}

async function saveFirstPart(request, limitMb, file) {
    try {
        const part = await request.file({ limits: { fileSize: limitMb * MB, parts: 1 } });
        if (part) return await writeFile(file, withinLimit(part.file, limitMb));
    } catch (error) {
        const isDiskFault = error.syscall === 'open' || error.syscall === 'write';
        if (isDiskFault || error instanceof HttpProblem) throw error;
    }
    // The form was empty, malformed or cut short, or the body was no form at all.
    throw new RuleError('uploadMissing');
}

/**
 * Runs `work(file)` on a request's first form part, in a folder that is deleted afterwards. Uploads
 * that wait for their turn then take disk space, not memory.
 */
export async function withUpload(request, limitMb, work) {
    const folder = await mkdtemp(join(tmpdir(), 'clash-companion-'));
    try {
        const file = join(folder, 'upload');
        await saveFirstPart(request, limitMb, file);
        return await work(file);
    } finally {
        // Unread, the rest of a refused file would block the connection's next request.
        request.raw.unpipe();
        request.raw.resume();
        await rm(folder, { recursive: true, force: true });
    }
}
