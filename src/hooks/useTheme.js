import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { usePreferences } from '../store/preferences';
import { THEME } from '../theme';

function currentTheme() {
    const choice = usePreferences.getState().theme;
    return THEME[choice === 'system' ? Appearance.getColorScheme() : choice] ?? THEME.light;
}

// One store, since every text reads it. On web, useColorScheme subscribes anew at each render and
// misses changes.
export const useTheme = create(currentTheme);
const refresh = () => useTheme.setState(currentTheme(), true);
usePreferences.subscribe(refresh);
Appearance.addChangeListener(refresh);

/** Turns `theme => styles` into a hook. Each theme's sheet is made once, not once per component. */
export function themedStyles(describe) {
    const sheets = new Map();
    const sheetFor = (theme) => {
        if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
        return sheets.get(theme);
    };
    return function useStyles() {
        return sheetFor(useTheme());
    };
}
