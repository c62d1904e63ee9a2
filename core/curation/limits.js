export const MB = 1024 * 1024;

export const PICTURE_LIMIT_MB = 20;
export const PICTURE_LIMIT_MEGAPIXELS = 50;

export const IMPORT_LIMIT_MB = 40;
export const IMPORT_ROW_LIMIT = 100_000;
export const IMPORT_NESTING_LIMIT = 100;
export const CATEGORY_MAP_LIMIT = 50;

/** Ids in one request. The app sends a larger selection in parts. */
export const SELECTION_LIMIT = 1000;
