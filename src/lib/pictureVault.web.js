// Favourites' pictures, in a cache of their own that nothing expires. Browsers offer one only over
// HTTPS or on localhost; elsewhere, fetching a picture at least leaves it in the HTTP cache.
const vault = async () => globalThis.caches?.open('favourite-pictures');

export const pictureVault = {
    nameOf: (url) => url,
    names: async () => ((await (await vault())?.keys()) ?? []).map(({ url }) => url),
    add: async (url) => (await vault())?.add(url) ?? fetch(url),
    remove: async (url) => (await vault()).delete(url),

    async find(url) {
        const kept = await (await vault())?.match(url);
        return kept ? URL.createObjectURL(await kept.blob()) : null;
    },
};
