import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { PermissionsAndroid, Platform, Vibration } from 'react-native';

import { HOUR_MS, isoAfter } from '../../../core/time.js';
import { storedReminders, useReminders } from '../../store/reminders';
import { endLocalSession, useSession } from '../../store/session';
import { listOf, openApp, profileOf } from '../../testing/openApp';
import { press } from '../../testing/player';

const inHours = (hours) => isoAfter(Date.now(), hours * HOUR_MS);
const reminderOf = (changes) => ({
    id: 'one',
    type: 'shield',
    leadMinutes: 60,
    state: 'scheduled',
    fireAt: inHours(2),
    ...changes,
});
const warOf = (changes) =>
    reminderOf({ type: 'war', clanTag: '#2PP', opponentName: 'Ravens', round: 3, ...changes });

const keep = (...reminders) => useReminders.setState({ reminders });
const signIn = () => useSession.setState({ token: 'token', profile: profileOf() });

async function addShield(minutes) {
    await press('Add shield reminder');
    fireEvent.changeText(screen.getByLabelText('Hours'), String(Math.floor(minutes / 60)));
    fireEvent.changeText(screen.getByLabelText('Minutes'), String(minutes % 60));
    await press('Save');
}

beforeEach(() => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
    jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
});

test('a guest adds a shield reminder and cancels it', async () => {
    openApp('reminders');
    await addShield(0);
    await screen.findByText('Enter the time left on the shield.');
    await addShield(150);
    await screen.findByText('Scheduled');
    expect(Date.parse(storedReminders()[0].fireAt)).toBeCloseTo(Date.parse(inHours(1.5)), -6);

    await press('Cancel the reminder: Shield');
    await screen.findByText('Cancelled');
});

test('a time already past is saved as expired', async () => {
    openApp('reminders');
    await addShield(20);
    await screen.findByText('Expired');
    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
    test('with permission denied, the reminder is saved, marked, and links to settings', async () => {
        openApp('reminders');
        await addShield(150);
        await screen.findByText('Notifications off');
        await press('Open system settings');
        expect(openSettings).toHaveBeenCalled();
    });
} else {
    test('Settings claims no permission where none can be read', async () => {
        openApp('settings');
        expect(await screen.findByText('In the app only')).toBeOnTheScreen();
    });
}

test('signed in and offline, saving says so and keeps the input', async () => {
    signIn();
    openApp('reminders');
    await addShield(150);
    await screen.findByText("You're offline.");
    expect(screen.getByLabelText('Minutes').props.value).toBe('30');
    expect(storedReminders()).toEqual([]);
});

test('on return it shows what came due, and fires only what still matters', async () => {
    keep(warOf({ fireAt: inHours(-0.5) }), reminderOf({ id: 'two', fireAt: inHours(-5) }));
    openApp('reminders');

    await screen.findByText(/^Ends in (29|30) min/);
    await screen.findByText(/^It ended on/);
    expect(storedReminders().map(({ state }) => state)).toEqual(['sent', 'expired']);
    expect(screen.getAllByText('League round 3 against Ravens')).toHaveLength(2);
    await waitFor(() => expect(Vibration.vibrate).toHaveBeenCalledTimes(1));
});

test('the war is checked before firing', async () => {
    keep(warOf({ fireAt: inHours(-0.1) }));
    openApp('reminders', { 'GET /clans/#2PP/war': { war: null } });
    await screen.findByText(/This war has ended or changed/);
    expect(Vibration.vibrate).not.toHaveBeenCalled();
});

test("a guest's reminders join the account at sign-in, and leave with it", async () => {
    const account = [reminderOf({ id: 'elsewhere', fireAt: inHours(9) })];
    keep(reminderOf());
    openApp('reminders', {
        'POST /reminders': ({ body }) => account.push(body),
        'GET /reminders': () => listOf(account),
    });
    await screen.findByText('Scheduled');

    await act(async () => signIn());
    await waitFor(() => expect(screen.getAllByText('Scheduled')).toHaveLength(2));
    expect(account.map(({ id }) => id)).toEqual(['elsewhere', 'one']);
    await act(async () => endLocalSession());
    await screen.findByText('No reminders');
});
