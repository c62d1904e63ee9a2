import { create } from 'zustand';

/**
 * What went wrong in reading the device's stores: the `keys` of those that have an unreadable copy
 * set aside, and the code of a `problem` that this launch has met.
 */
export const useSetAside = create(() => ({ keys: [], problem: null }));
