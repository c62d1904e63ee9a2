import { readdirSync } from 'node:fs';

const HERE = new URL('./', import.meta.url);
const files = readdirSync(HERE).filter((name) => /^\d{3}-[\w-]+\.js$/.test(name));

/** By name, which is the order they run in. A released migration never changes: add another. */
export const migrations = {};
for (const file of files.sort()) {
    migrations[file.replace(/\.js$/, '')] = await import(new URL(file, HERE));
}
