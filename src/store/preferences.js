import { createDeviceStore } from './createDeviceStore';

/**
 * `village` is the realm that Layouts shows, and `levels` the last level looked at in each realm.
 * `lookedFrom` says from which village and hall each look was taken: see useBrowsedHall.
 */
export const usePreferences = createDeviceStore('preferences', {
    theme: 'system',
    language: 'system',
    village: 'main',
    levels: { main: 12, second: 10, capital: 0 },
    lookedFrom: {},
    activeVillageId: null,
    sort: 'newest',
});

export const chooseLevel = (realm, level, from) =>
    usePreferences.setState(({ levels, lookedFrom }) => ({
        levels: { ...levels, [realm]: level },
        lookedFrom: { ...lookedFrom, [realm]: from },
    }));
