// Holds the first screen until the device's stores are read, then keeps the app in sync.
import { useEffect, useState } from 'react';

import { makeStorageLast } from '../../actions/lasting';
import { applyChosenLanguage, prepareLaunch, tidyAfterLaunch } from '../../actions/launch';
import { keepInSync } from '../../actions/sync';
import { useTheme } from '../../hooks/useTheme';
import { matchShellToTheme } from '../../lib/shell';
import { usePreferences } from '../../store/preferences';

export default function LaunchGate({ onSettled, children }) {
    const [isReady, setReady] = useState(false);
    const theme = useTheme();
    const themeChoice = usePreferences((preferences) => preferences.theme);
    const language = usePreferences((preferences) => preferences.language);

    useEffect(() => {
        prepareLaunch().finally(() => setReady(true));
    }, []);
    useEffect(() => (isReady ? keepInSync() : undefined), [isReady]);
    useEffect(() => (isReady ? tidyAfterLaunch(onSettled) : undefined), [isReady, onSettled]);
    useEffect(() => (isReady ? makeStorageLast() : undefined), [isReady]);
    useEffect(() => matchShellToTheme(themeChoice, theme), [themeChoice, theme]);
    useEffect(() => {
        if (isReady) applyChosenLanguage();
    }, [isReady, language]);

    return isReady ? children : null;
}
