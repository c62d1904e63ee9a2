import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { isObject } from '../../core/records/fields.js';
import { recordStorage } from '../lib/deviceStorage';
import { useSetAside } from './setAside';
import { showFailure } from './toasts';

/** Every store that has been made, by its key. */
export const DEVICE_STORES = new Map();
const loading = [];

const sameKind = (a, b) => typeof a === typeof b && Array.isArray(a) === Array.isArray(b);

/** A stored field of the wrong kind would crash every launch, so it gives way to the default. */
function soundPartOf(state, initial, isSoundEntry) {
    const sound = {};
    let isWhole = true;
    for (const [name, fallback] of Object.entries(initial)) {
        const value = state[name];
        if (value === undefined) continue;
        if (fallback !== null && (value === null || !sameKind(value, fallback))) {
            isWhole = false;
            continue;
        }
        sound[name] = Array.isArray(value) ? value.filter(isSoundEntry) : value;
        isWhole &&= sound[name]?.length === value?.length;
    }
    return { sound, isWhole };
}

/** What can be used of a store's text, in the shape of today's version. */
function readText(text, initial, { version, migrate, isSoundEntry }) {
    try {
        const stored = JSON.parse(text);
        if (stored.version > version) return { isNewer: true };
        const isOlder = stored.version < version;
        const state = isOlder ? migrate(stored.state, stored.version) : stored.state;
        if (isObject(state)) return soundPartOf(state, initial, isSoundEntry);
    } catch {
        // Not JSON, or nothing that a release has written.
    }
    return { sound: {}, isWhole: false };
}

/**
 * What is stored may be the only copy of someone's plans, so it is never just written over. Damaged
 * text is set aside first. If it cannot be read at all, or a newer release wrote it, the store works
 * from memory and says so.
 */
function storageOf(initial, format) {
    let obstacle = null;

    async function load(key) {
        const text = await recordStorage.read(key);
        if (text === null) return null;
        const { sound, isWhole, isNewer } = readText(text, initial, format);
        if (isNewer) {
            obstacle = 'deviceNewer';
            return null;
        }
        const usable = { state: sound, version: format.version };
        if (!isWhole) {
            if (!format.isSecret) await recordStorage.setAside(key, text);
            await recordStorage.write(key, usable);
            useSetAside.setState({ problem: format.isSecret ? 'sessionEnded' : 'deviceDamaged' });
        }
        return usable;
    }

    return {
        async getItem(key) {
            obstacle = null;
            const usable = await load(key).catch(() => {
                obstacle = 'deviceUnreadable';
                return null;
            });
            if (obstacle) useSetAside.setState({ problem: obstacle });
            return usable;
        },
        async setItem(key, record) {
            if (obstacle) return showFailure({ code: obstacle });
            await recordStorage.write(key, record).catch(() => showFailure({ code: 'deviceFull' }));
        },
    };
}

/**
 * A zustand store of plain data that outlives the app. A release that changes the data's shape
 * raises `version` and passes `migrate(stored, fromVersion)`. `isSoundEntry` checks the entries of
 * its lists, and a store that `isSecret` is never set aside for the player to copy.
 */
export function createDeviceStore(name, initial, options) {
    const format = { version: 1, isSoundEntry: (entry) => entry !== null, ...options };
    const key = `companion.${name}`;
    const useStore = create(
        persist(() => initial, {
            name: key,
            storage: storageOf(initial, format),
            version: format.version,
            merge: (stored, current) => (stored ? { ...initial, ...stored } : current),
            skipHydration: true,
        }),
    );
    DEVICE_STORES.set(key, useStore);
    loading.push(useStore.persist.rehydrate());
    recordStorage.onOutsideChange(key, useStore.persist.rehydrate);
    return useStore;
}

export const whenStoresLoaded = () => Promise.all(loading);
