import { readdirSync } from 'node:fs';

/** The default export of each file in a folder, as `[name, export]`. */
export const modulesIn = (folder) =>
    Promise.all(
        readdirSync(folder).map(async (file) => [
            file.replace(/\.js$/, ''),
            (await import(new URL(file, folder))).default,
        ]),
    );
