import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';

import { RuleError } from '../../core/RuleError.js';
import { MB } from '../../core/curation/limits.js';
import { HttpProblem } from './HttpProblem.js';

/** Lets a feature's routes take uploads. Pasted text arrives as a plain field, and reads the same. */
export const acceptUploads = (app) => app.register(multipart, { isPartAFile: () => true });

async function saveFirstPart(request, limitMb, file) {
    let part;
    try {
        part = await request.file({ limits: { fileSize: limitMb * MB, parts: 1 } });
        if (part) await pipeline(part.file, createWriteStream(file));
    } catch (error) {
        // Only the disk's errors are our own fault.
        if (error.syscall === 'open' || error.syscall === 'write') throw error;
        part = null;
    }
    // The form was empty, malformed or cut short, or the body was no form at all.
    if (!part) throw new RuleError('uploadMissing');
    if (part.file.truncated) throw new HttpProblem(413, 'fileTooLarge', { limit: limitMb });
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
        await rm(folder, { recursive: true, force: true });
    }
}
