// Whether the app may use a phone's calendars, and which. The package's root import throws in Expo Go.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

// With no type, iOS would also want access to its Reminders app.
export const allCalendars = () => Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);

export async function calendarToWriteTo() {
    if (Platform.OS === 'ios') return Calendar.getDefaultCalendarAsync().catch(() => undefined);
    // Android neither finds nor rings the entries of a calendar that is hidden or not synced.
    const usable = (await allCalendars()).filter(
        ({ allowsModifications, isVisible, isSynced }) =>
            allowsModifications && isVisible && isSynced,
    );
    return usable.find(({ isPrimary }) => isPrimary) ?? usable[0];
}

const permissionOf = async ({ status }) =>
    status === 'granted' && !(await calendarToWriteTo()) ? 'unavailable' : status;

export const readCalendarPermission = () =>
    Calendar.getCalendarPermissionsAsync().then(permissionOf);
export const askCalendarPermission = () =>
    Calendar.requestCalendarPermissionsAsync().then(permissionOf);
