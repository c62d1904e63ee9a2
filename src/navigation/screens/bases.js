export const BASE_SCREENS = [];
