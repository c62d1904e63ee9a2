import { runAside } from '../aside/runAside.js';

const run = runAside(new URL('./encode.js', import.meta.url), { waitingLimit: 50, idleMs: 30_000 });

/** `encodePicture` of a file, in the one child process that all pictures share. */
export const encodeAside = (file) => run('encodeFile', file);

export const encodeBytesAside = (bytes) => run('encodePicture', bytes);
