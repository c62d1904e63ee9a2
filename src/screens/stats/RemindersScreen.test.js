// The list of reminders, their alerts, and the phone's calendar behind them.
import {
    act,
    cleanupAsync,
    fireEvent,
    screen,
    waitFor,
    within,
} from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Modal, PermissionsAndroid, Vibration } from 'react-native';

import { storedReminders, useReminders } from '../../store/reminders';
import { endLocalSession } from '../../store/session';
import { openApp } from '../../testing/openApp';
import { phoneCalendar } from '../../testing/phoneCalendar';
import { press } from '../../testing/player';
import {
    accountWith,
    comeBack,
    expectInCalendar,
    hoursInCalendar,
    inHours,
    signIn,
} from '../../testing/reminders';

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

const eventOf = (id, notes) => ({ id, notes, startDate: inHours(2), endDate: inHours(3) });

async function addShield(minutes) {
    await press('Add shield reminder');
    fireEvent.changeText(screen.getByLabelText('Hours'), String(Math.floor(minutes / 60)));
    fireEvent.changeText(screen.getByLabelText('Minutes'), String(minutes % 60));
    await press('Save');
}

describe('the calendar', () => {
    test('is asked for once, gets an entry with an alarm, and loses it on cancel', async () => {
        const askedOfAndroid = jest.spyOn(PermissionsAndroid, 'request');
        openApp('reminders');
        await addShield(0);
        await screen.findByText('Enter the time left on the shield.');
        await addShield(180);
        await expectInCalendar([2]);
        expect(phoneCalendar.events[0]).toMatchObject({
            calendarId: 'personal',
            title: 'Shield: 1 h left',
            availability: 'free',
            alarms: [{ relativeOffset: 0, method: 'alert' }],
        });

        await addShield(20);
        await screen.findByText('Expired');
        expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
        await press('Cancel the reminder: Shield');
        await screen.findByText('Cancelled');
        await expectInCalendar([]);
        expect(phoneCalendar.timesAsked).toBe(1);
        expect(askedOfAndroid).not.toHaveBeenCalled();
    });

    test('refused, it is not asked for again, and catches up once allowed in settings', async () => {
        phoneCalendar.answer = 'denied';
        openApp('reminders');
        await addShield(180);
        await screen.findByText('Notifications off');
        await addShield(300);
        await press('Open system settings');
        expect([phoneCalendar.timesAsked, openSettings.mock.calls.length]).toEqual([1, 1]);

        phoneCalendar.status = 'granted';
        await comeBack();
        await expectInCalendar([2, 4]);
        expect(screen.queryByText('Notifications off')).toBeNull();
    });

    test('revoked, the app says so, and tidies up once it may again', async () => {
        keep(reminderOf());
        openApp('reminders');
        await press('Allow calendar access');
        await expectInCalendar([2]);

        phoneCalendar.status = 'denied';
        await comeBack();
        await screen.findByText('Notifications off');
        await press('Cancel the reminder: Shield');
        await screen.findByText('Cancelled');
        expect(hoursInCalendar()).toEqual([2]);

        phoneCalendar.status = 'granted';
        await comeBack();
        await expectInCalendar([]);
    });

    test('is what Settings reports', async () => {
        openApp('settings');
        await press('Allow calendar access');
        await screen.findByText('Allowed');

        phoneCalendar.calendars = phoneCalendar.calendars.filter(({ id }) => id !== 'personal');
        await comeBack();
        await screen.findByText('In the app only');

        phoneCalendar.status = 'denied';
        await comeBack();
        await press('Open system settings');
        expect(openSettings).toHaveBeenCalled();
    });

    test('gets no twin from a lost write or a restart, and keeps what is not ours', async () => {
        const others = [eventOf('dentist'), eventOf('tablet', 'clash-companion:0badcafe:theirs')];
        Object.assign(phoneCalendar, {
            status: 'granted',
            losesAnswers: true,
            events: [...others],
        });
        openApp('reminders');
        await addShield(360);
        await screen.findByText(/^Your calendar could not be updated/);

        await cleanupAsync();
        openApp('reminders');
        await screen.findByText(/^Reminders go into your calendar/);
        expect(hoursInCalendar()).toEqual([2, 2, 5]);

        // As if the store's own write had been lost.
        await act(async () => keep());
        await waitFor(() => expect(phoneCalendar.events).toEqual(others));
    });
});

describe('an account', () => {
    test.each([false, true])(
        "takes a guest's reminders but no war twice, and leaves with them (deleted: %s)",
        async (isDeleted) => {
            const account = [warOf({ id: 'earlier', fireAt: inHours(6), leadMinutes: 180 })];
            phoneCalendar.status = 'granted';
            keep(reminderOf(), warOf({ id: 'twin', fireAt: inHours(8) }));
            openApp('reminders', accountWith(account));
            await expectInCalendar([2, 8]);

            await act(async () => signIn());
            await expectInCalendar([2, 6]);
            expect(account.map(({ id }) => id)).toEqual(['earlier', 'one']);

            await act(async () => endLocalSession({ isDeleted }));
            await screen.findByText('No reminders');
            await expectInCalendar([]);
        },
    );

    test('hears later of what was set or cancelled offline', async () => {
        const [routes, account] = [{}, []];
        const online = accountWith(account);
        signIn();
        openApp('reminders', routes);
        await addShield(180);
        await screen.findByText(/^You're offline\. The change is made on this device/);
        await expectInCalendar([2]);

        Object.assign(routes, online);
        await comeBack();
        delete routes['POST /reminders'];
        await press('Cancel the reminder: Shield');
        await expectInCalendar([]);
        expect(account).toMatchObject([{ state: 'scheduled' }]);

        Object.assign(routes, online);
        await comeBack();
        expect(account).toMatchObject([{ state: 'cancelled' }]);
    });
});

describe('firing', () => {
    test('on return it shows what came due, and fires only what still matters', async () => {
        keep(warOf({ fireAt: inHours(-0.5) }), reminderOf({ id: 'two', fireAt: inHours(-5) }));
        openApp('reminders');

        await screen.findByText(/^Ends in (29|30) min/);
        await screen.findByText(/^It ended on/);
        expect(storedReminders().map(({ state }) => state)).toEqual(['sent', 'expired']);
        expect(screen.getAllByText('League round 3 against Ravens')).toHaveLength(2);
        await waitFor(() => expect(Vibration.vibrate).toHaveBeenCalledTimes(1));
    });

    test('the war is checked first', async () => {
        keep(warOf({ fireAt: inHours(-0.1) }));
        openApp('reminders', { 'GET /clans/#2PP/war': { war: null } });
        await screen.findByText(/This war has ended or changed/);
        expect(Vibration.vibrate).not.toHaveBeenCalled();
    });

    test('the alert stands above an open sheet, and its entry stays until it is seen', async () => {
        phoneCalendar.status = 'granted';
        keep(reminderOf());
        openApp('reminders');
        await press('Add shield reminder');
        await expectInCalendar([2]);
        jest.setSystemTime(Date.parse(inHours(2)));
        await act(() => jest.advanceTimersByTimeAsync(60_000));

        const alert = await screen.findByText(/^Ends in/);
        expect(within(screen.UNSAFE_getByType(Modal)).getByText(/^Ends in/)).toBe(alert);
        expect(hoursInCalendar()).toEqual([2]);
        await press('Dismiss');
        await expectInCalendar([]);
    });
});
