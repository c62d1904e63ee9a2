import { existsSync, readdirSync } from 'node:fs';

const SERVER = new URL('./', import.meta.url);

/** Every `<feature>/routes.js` beside this file. Its default export is a Fastify plugin. */
export const FEATURES = await Promise.all(
    readdirSync(SERVER)
        .map((name) => new URL(`${name}/routes.js`, SERVER))
        .filter(existsSync)
        .map(async (file) => (await import(file)).default),
);
