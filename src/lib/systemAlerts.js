// A phone has no notification module. What reaches it while the app is closed is a calendar's alarm,
// so the calendar's permission is the one that matters: 'granted', 'denied', 'undetermined' or, with
// no calendar to write to, 'unavailable'.
import { openSettings } from 'expo-linking';
import { Vibration } from 'react-native';

export {
    askCalendarPermission as askPermission,
    readCalendarPermission as readPermission,
} from './calendarAccess';

export const openSystemSettings = () => openSettings();

export const raiseAlert = async () => Vibration.vibrate();
