import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { recordStorage } from '../lib/deviceStorage';
import { showFailure } from './toasts';

const loading = [];
const stores = [];

const storage = {
    getItem: (key) => recordStorage.read(key),
    setItem: (key, value) =>
        recordStorage.write(key, value).catch(() => showFailure({ code: 'deviceFull' })),
};

const sameKind = (a, b) => typeof a === typeof b && Array.isArray(a) === Array.isArray(b);

/** A stored field of the wrong kind would crash every launch, so it gives way to the default. */
function mergeSound(stored, defaults) {
    const isSound = ([name, value]) =>
        name in defaults &&
        (defaults[name] === null || (value !== null && sameKind(value, defaults[name])));
    return { ...defaults, ...Object.fromEntries(Object.entries(stored ?? {}).filter(isSound)) };
}

/**
 * A zustand store of plain data that outlives the app. A release that changes the data's shape
 * raises `version` and passes `migrate(stored, fromVersion)`.
 */
export function createDeviceStore(
    name,
    initial,
    { version = 1, migrate = (stored) => stored } = {},
) {
    const key = `companion.${name}`;
    const useStore = create(
        persist(() => initial, {
            name: key,
            storage,
            version,
            migrate,
            merge: (stored) => mergeSound(stored, initial),
            skipHydration: true,
        }),
    );
    stores.push(useStore);
    loading.push(useStore.persist.rehydrate());
    recordStorage.onOutsideChange(key, useStore.persist.rehydrate);
    return useStore;
}

export const resetStores = () => stores.forEach((store) => store.setState(store.getInitialState()));

export const whenStoresLoaded = () => Promise.all(loading);
