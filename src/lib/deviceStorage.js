// What the device keeps: records that must last, and a cache that gives way to them.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const CACHE_PREFIX = 'seen';
// Android allows 2 MB a key, and browsers about 5 MB in all.
const CACHE_BUDGET = 2_000_000;
const CACHE_ENTRY_LIMIT = 700_000;

const cacheKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));

// The size of each cached entry, least recently written first.
const sizes = new Map();

function noteAsNewest(key, size) {
    sizes.delete(key);
    sizes.set(key, size);
}

async function forget(keys) {
    keys.forEach((key) => sizes.delete(key));
    await AsyncStorage.multiRemove(keys);
}

function keysOverBudget() {
    let excess = [...sizes.values()].reduce((sum, size) => sum + size, 0) - CACHE_BUDGET;
    const oldest = [];
    for (const [key, size] of sizes) {
        if (excess <= 0) break;
        oldest.push(key);
        excess -= size;
    }
    return oldest;
}

const clearCache = async () => forget(await cacheKeys());

/** Storage for what can be fetched again. A failure here costs only a request, so none is raised. */
export const cacheStorage = {
    getItem: (key) => AsyncStorage.getItem(key).catch(() => null),
    removeItem: (key) => forget([key]).catch(() => {}),

    async setItem(key, text) {
        if (text.length > CACHE_ENTRY_LIMIT) return;
        noteAsNewest(key, text.length);
        await forget(keysOverBudget())
            .then(() => AsyncStorage.setItem(key, text))
            .catch(() => sizes.delete(key));
    },

    /** Read once at launch, which is also how the budget learns what earlier runs left. */
    async entries() {
        const entries = await cacheKeys()
            .then(AsyncStorage.multiGet)
            .catch(() => []);
        const writtenSinceLaunch = [...sizes];
        sizes.clear();
        for (const [key, text] of entries) noteAsNewest(key, text?.length ?? 0);
        for (const [key, size] of writtenSinceLaunch) noteAsNewest(key, size);
        return entries;
    },
};

const newestTexts = new Map();

async function writeRecord(key, text) {
    // A second try must not bring back what a later write has replaced in the meantime.
    newestTexts.set(key, text);
    const save = () => AsyncStorage.setItem(key, newestTexts.get(key));
    await save().catch(() => clearCache().then(save));
}

const SET_ASIDE = '.unreadable';

async function appendRecord(key, text) {
    const earlier = await AsyncStorage.getItem(key);
    if (earlier?.includes(text)) return;
    await writeRecord(key, earlier ? `${earlier}\n${text}` : text);
}

const keysEndingIn = async (ending) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.endsWith(ending));

/** Storage for what cannot be fetched again. It is written as JSON, and read as text. */
export const recordStorage = {
    read: (key) => AsyncStorage.getItem(key),
    write: (key, value) => writeRecord(key, JSON.stringify(value)),
    remove: (keys) => AsyncStorage.multiRemove(keys),

    /** Keeps damaged text beside its key, after any that is there already. */
    setAside: (key, text) => appendRecord(key + SET_ASIDE, text),

    /** The keys of the damaged text that is the device's, or else reserved for this account. */
    keysSetAside: (userId) => keysEndingIn(userId ? `${SET_ASIDE}.${userId}` : SET_ASIDE),

    async reserveSetAside(userId) {
        for (const key of await keysEndingIn(SET_ASIDE)) {
            await appendRecord(`${key}.${userId}`, await AsyncStorage.getItem(key));
            await AsyncStorage.removeItem(key);
        }
    },

    /** On web, another tab may write a record; without this, the next write here would undo it. */
    onOutsideChange(key, listener) {
        globalThis.addEventListener?.('storage', (event) => event.key === key && listener());
    },
};
