import { createDeviceStore } from './createDeviceStore';

/** How this device shows the library, and which of its hints have been dismissed. */
export const useBrowsing = createDeviceStore('browsing', {
    showsLargeCards: false,
    hidesInstallHint: false,
    hidesHallQuestion: false,
});
