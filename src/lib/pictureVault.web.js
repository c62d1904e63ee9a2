// Favourites' pictures, in a cache of their own that nothing expires. Browsers offer one only over
// HTTPS or on localhost; elsewhere, fetching a picture at least leaves it in the HTTP cache.
const VAULT = 'favourite-pictures';

const vault = async () => globalThis.caches?.open(VAULT);
const sizeOf = async (response) => (await response.blob()).size;

/** Takes a picture out of the service worker's caches, so that the device holds it once. */
async function takeOrFetch(url) {
    const seen = await caches.match(url);
    for (const name of await caches.keys()) await (await caches.open(name)).delete(url);
    return seen ?? fetch(url, { cache: 'no-store' });
}

export const pictureVault = {
    nameOf: (url) => url,
    names: async () => ((await (await vault())?.keys()) ?? []).map(({ url }) => url),

    /** Gives its size. */
    async add(url) {
        const cache = await vault();
        const response = await (cache ? takeOrFetch(url) : fetch(url));
        if (!response.ok) throw new Error(`${url} answered ${response.status}`);
        await cache?.put(url, response.clone());
        return sizeOf(response);
    },

    sizeOf: async (url) => sizeOf(await (await vault()).match(url)),
    remove: async (url) => (await vault()).delete(url),

    // The service worker answers from the vault by itself.
    peek: () => null,

    async find(url) {
        const kept = await (await vault())?.match(url);
        return kept ? URL.createObjectURL(await kept.blob()) : null;
    },
};
