// What a phone offers without a notification module: Android's permission, and a vibration.
// A permission is 'granted', 'denied', 'undetermined' or, where none can be read, 'unavailable'.
import { openSettings } from 'expo-linking';
import { PermissionsAndroid, Platform, Vibration } from 'react-native';

const POST_NOTIFICATIONS = 'android.permission.POST_NOTIFICATIONS';
const ANDROID_13 = 33;

const hasPermissionToRead = () => Platform.OS === 'android' && Platform.Version >= ANDROID_13;

/** Android does not say whether it has asked yet, so that comes from the `lastKnown()` permission. */
export async function readPermission(lastKnown) {
    if (!hasPermissionToRead()) return 'unavailable';
    if (await PermissionsAndroid.check(POST_NOTIFICATIONS)) return 'granted';
    return ['granted', 'denied'].includes(lastKnown()) ? 'denied' : 'undetermined';
}

export async function askPermission() {
    if (!hasPermissionToRead()) return 'unavailable';
    const answer = await PermissionsAndroid.request(POST_NOTIFICATIONS);
    return answer === PermissionsAndroid.RESULTS.GRANTED ? 'granted' : 'denied';
}

export const openSystemSettings = () => openSettings();

export const raiseAlert = async () => Vibration.vibrate();
