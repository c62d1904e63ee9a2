// Handing addresses to other apps.
import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import { GAME_SCHEME } from '../../core/links/gameLinks.js';

export const openAddress = (url) => Linking.openURL(url);

/** Opens a game link at once, and resolves to whether the game is installed. */
export async function openInGame(url) {
    // The https link opens either way, in the game or the browser. Only the scheme tells which.
    const [, isInstalled] = await Promise.all([
        openAddress(url),
        Linking.canOpenURL(GAME_SCHEME).catch(() => false),
    ]);
    return isInstalled;
}

/** Resolves to whether a share sheet was offered. */
export const offerShareSheet = (title, message) =>
    Share.share({ title, message }).then(
        () => true,
        () => false,
    );
