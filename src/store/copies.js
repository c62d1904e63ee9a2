import { createDeviceStore } from './createDeviceStore';

/** Copies that the server has not heard of yet, each `{itemType, itemId, copiedAt}`. */
export const useUnsentCopies = createDeviceStore('copies', { copies: [] });
