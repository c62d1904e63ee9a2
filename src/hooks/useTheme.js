import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferences } from '../store/preferences';
import { THEME } from '../theme';

export function useTheme() {
    const choice = usePreferences((preferences) => preferences.theme);
    const system = useColorScheme();
    return THEME[choice === 'system' ? system : choice] ?? THEME.light;
}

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
