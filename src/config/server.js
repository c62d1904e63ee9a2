// Where the backend is, and how long the app waits for it.
import Constants from 'expo-constants';
import { Platform } from 'react-native';

function findServer() {
    // The web build is served by the backend itself.
    if (Platform.OS === 'web' && !__DEV__) return globalThis.location.origin;
    if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');

    // In development the backend runs on the computer that serves the app's code.
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

export const SERVER_URL = findServer();
export const PATIENCE_MS = 10_000;
