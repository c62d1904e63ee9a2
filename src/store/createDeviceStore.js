import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { recordStorage } from '../lib/deviceStorage';
import { showFailure } from './toasts';

/** Every store that has been made, by its key. */
export const DEVICE_STORES = new Map();
const loading = [];

/**
 * One store's record. One that cannot be read, or that a newer release wrote, may be the only copy
 * of someone's plans. It is never written over: the store works from memory, and says so.
 */
function recordOf(knownVersion) {
    let obstacle = null;
    return {
        async getItem(key) {
            try {
                const record = await recordStorage.read(key);
                obstacle = record?.version > knownVersion ? 'deviceNewer' : null;
                return obstacle ? null : record;
            } catch {
                obstacle = 'deviceUnreadable';
                return null;
            }
        },
        async setItem(key, record) {
            if (obstacle) return showFailure({ code: obstacle });
            await recordStorage.write(key, record).catch(() => showFailure({ code: 'deviceFull' }));
        },
    };
}

const sameKind = (a, b) => typeof a === typeof b && Array.isArray(a) === Array.isArray(b);

/** A stored field of the wrong kind would crash every launch, so it gives way to the default. */
function mergeSound(stored, defaults) {
    const isSound = ([name, value]) =>
        name in defaults &&
        (defaults[name] === null || (value !== null && sameKind(value, defaults[name])));
    return { ...defaults, ...Object.fromEntries(Object.entries(stored).filter(isSound)) };
}

/**
 * A zustand store of plain data that outlives the app. A release that changes the data's shape
 * raises `version` and passes `migrate(stored, fromVersion)`.
 */
export function createDeviceStore(name, initial, { version = 1, migrate } = {}) {
    const key = `companion.${name}`;
    const useStore = create(
        persist(() => initial, {
            name: key,
            storage: recordOf(version),
            version,
            migrate,
            merge: (stored, current) => (stored ? mergeSound(stored, initial) : current),
            skipHydration: true,
        }),
    );
    DEVICE_STORES.set(key, useStore);
    loading.push(useStore.persist.rehydrate());
    recordStorage.onOutsideChange(key, useStore.persist.rehydrate);
    return useStore;
}

export const whenStoresLoaded = () => Promise.all(loading);
