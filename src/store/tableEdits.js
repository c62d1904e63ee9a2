import { createDeviceStore } from './createDeviceStore';

/** Curators' rows, `{table, key, value}`, and the version of each table that they came from. */
export const useTableEdits = createDeviceStore('tableEdits', { edits: [], versions: {} });
