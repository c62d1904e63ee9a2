// For tests of reminders. Importing it gives each test fake timers, and a start to count hours from.
import { act, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { HOUR_MS, isoAfter } from '../../core/time.js';
import { useSession } from '../store/session';
import { listOf, profileOf } from './openApp';
import { phoneCalendar } from './phoneCalendar';
import { moveApp } from './player';

jest.useFakeTimers();

let startedAt;
export const inHours = (hours) => isoAfter(startedAt, hours * HOUR_MS);

export const signIn = () => useSession.setState({ token: 'token', profile: profileOf() });
const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
export async function comeBack() {
    await moveApp('active');
    await settle();
}

export const hoursInCalendar = () =>
    phoneCalendar.events.map(({ startDate }) =>
        Math.round((Date.parse(startDate) - startedAt) / HOUR_MS),
    );
export const expectInCalendar = (hours) => waitFor(() => expect(hoursInCalendar()).toEqual(hours));

/** The routes of an account that holds `kept`. */
export const accountWith = (kept) => ({
    'GET /reminders': () => listOf(kept),
    'POST /reminders'({ body }) {
        const known = kept.find(({ id }) => id === body.id);
        return known ? Object.assign(known, body) : kept[kept.push(body) - 1];
    },
});

beforeEach(() => {
    startedAt = Date.now();
    jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
});
afterEach(settle);
