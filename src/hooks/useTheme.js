import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { usePreferences } from '../store/preferences';
import { THEME } from '../theme';

// One listener for the app. On web, useColorScheme subscribes anew at each render and misses changes.
const useSystem = create(() => ({ scheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystem.setState({ scheme: colorScheme }));

export function useTheme() {
    const choice = usePreferences((preferences) => preferences.theme);
    const system = useSystem((state) => state.scheme);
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
