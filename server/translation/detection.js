import { Piscina } from 'piscina';

// The detector's tables take tens of megabytes, which go back to the system with its worker.
const worker = new Piscina({
    filename: new URL('./detectionWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 30_000,
    resourceLimits: { maxYoungGenerationSizeMb: 2 },
});

/** The languages that a text may be in, `likeliest` first, and whether the first `isSure`. */
export const detectLanguage = (text) => worker.run(text);
