import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readAll } from 'node:stream/consumers';
import { promisify } from 'node:util';
import PQueue from 'p-queue';

import { inRoom } from '../aside/room.js';
import { EngineFault } from './failures.js';

// Apertium opens /dev/stdin, which fails on the socket that Node gives a child, so `cat` makes it a
// pipe. The command is fixed: a text only ever travels on standard input.
const FROM_A_PIPE = 'cat | apertium "$@"';

/** The names of the installed directions, such as eng-spa; none if Apertium is not installed. */
export async function listModes(signal) {
    try {
        const { stdout } = await promisify(execFile)('apertium', ['-l'], { signal });
        return stdout.split(/\s+/);
    } catch (error) {
        if (error.code === 'ENOENT') return [];
        throw error;
    }
}

/** Apertium is a pipeline of some twenty programs, so `signal` ends the whole group. */
async function runPipeline(args, text, signal) {
    signal.throwIfAborted();
    const child = spawn('/bin/sh', ['-c', FROM_A_PIPE, 'apertium', ...args], {
        detached: true,
        stdio: ['pipe', 'pipe', 'ignore'],
    });
    const stop = () => {
        if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid);
    };
    signal.addEventListener('abort', stop);
    // A child that leaves its input unread is reported by its exit code.
    child.stdin.on('error', () => {}).end(text);

    try {
        const [output, [code]] = await Promise.all([readAll(child.stdout), once(child, 'close')]);
        if (code !== 0 || output.trim() === '')
            throw new EngineFault(`apertium ${args.join(' ')} gave no translation (exit ${code})`);
        return output;
    } finally {
        signal.removeEventListener('abort', stop);
    }
}

// One at a time, which leaves the detector its place.
const pipelines = new PQueue({ concurrency: 1 });

export const runApertium = (args, text, signal) =>
    pipelines.add(() => inRoom(() => runPipeline(args, text, signal)));
