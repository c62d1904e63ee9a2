import { readdirSync } from 'node:fs';

/** Every device store by its key, found in its folder so that a new one cannot be left out. */
export const DEVICE_STORES = new Map(
    readdirSync('src/store')
        .filter((file) => /^\w+\.js$/.test(file))
        .flatMap((file) => Object.values(require(`../store/${file}`)))
        .filter((exported) => exported.persist)
        .map((store) => [store.persist.getOptions().name, store]),
);
