import { runAside } from '../aside/runAside.js';

// The detector's tables take tens of megabytes, which go back to the system with its process.
const run = runAside(new URL('./detector.js', import.meta.url), { idleMs: 60_000 });

/** The languages that a text may be in, `likeliest` first, and whether the first `isSure`. */
export const detectLanguage = (text) => run('detect', text);
