// Where the backend is, and how long the app waits for it.
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** In development the backend runs on the computer that serves the app's code. */
const developmentHost = () =>
    Platform.OS === 'web'
        ? globalThis.location.hostname
        : Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

function findServer() {
    // The web build is served by the backend itself.
    if (Platform.OS === 'web' && !__DEV__) return globalThis.location.origin;
    const given = process.env.EXPO_PUBLIC_API_URL?.trim();
    if (given) return given.replace(/\/+$/, '');

    const host = developmentHost();
    // On a phone, localhost is the phone: every screen would only say that it is offline.
    if (!host) {
        throw new Error('This build cannot tell where its server is. Set EXPO_PUBLIC_API_URL.');
    }
    return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;
}

export const SERVER_URL = findServer();
export const PATIENCE_MS = 10_000;
