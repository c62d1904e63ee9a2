export const SETUP_SCREENS = [];
