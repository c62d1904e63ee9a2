import { createDeviceStore } from './createDeviceStore';

/** Last changed first, each `{id, tool, name, inputs, result, updatedAt, isSynced}`. */
export const usePlans = createDeviceStore('plans', { plans: [] });

export const changePlans = (change) => usePlans.setState(({ plans }) => ({ plans: change(plans) }));
