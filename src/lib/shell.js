// What surrounds the app's own views: the system's chrome, the connection and the foreground.
import NetInfo from '@react-native-community/netinfo';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AppState, Appearance, Platform } from 'react-native';

import { SERVER_URL } from '../config/server';

// By default NetInfo probes a Google address. The app talks to our backend alone.
NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityTest: async (response) => response.status === 200,
});

/** Calls `listener` when the app comes to the foreground or regains its connection. */
export function onReturn(listener) {
    let wasReachable = true;
    const stopWatchingNetwork = NetInfo.addEventListener(({ isInternetReachable }) => {
        if (isInternetReachable === null) return;
        if (isInternetReachable && !wasReachable) listener();
        wasReachable = isInternetReachable;
    });
    const foreground = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
    });
    return () => {
        stopWatchingNetwork();
        foreground.remove();
    };
}

/** Makes dialogs, keyboards and scroll bars match the app. */
export function matchShellToTheme(choice, theme) {
    setBackgroundColorAsync(theme.ground);
    if (Platform.OS === 'web') {
        document.documentElement.style.colorScheme = theme.isDark ? 'dark' : 'light';
    } else {
        Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    }
}

export function matchShellToLanguage(language) {
    if (Platform.OS === 'web') document.documentElement.lang = language;
}

/** On web, lets the app open with no server, as a phone's does. */
export function keepAppForOffline() {
    if (Platform.OS !== 'web' || __DEV__) return;
    navigator.serviceWorker?.register('/offline-worker.js').catch(console.warn);
}

/** A phone keeps an app's storage anyway. */
export function askToKeepStorage() {
    if (Platform.OS === 'web') navigator.storage?.persist().catch(console.warn);
}
