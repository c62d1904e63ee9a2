import { createDeviceStore } from './createDeviceStore';

/** `levels` holds the last level chosen in each village; Armies opens on the main one. */
export const usePreferences = createDeviceStore('preferences', {
    theme: 'system',
    language: 'system',
    village: 'main',
    levels: { main: 12, second: 10, capital: 0 },
    sort: 'newest',
});

export const chooseLevel = (village, level) =>
    usePreferences.setState(({ levels }) => ({ levels: { ...levels, [village]: level } }));
