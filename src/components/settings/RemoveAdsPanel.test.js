import { act, screen, waitFor } from '@testing-library/react-native';

import { signOut } from '../../actions/account';
import { billing } from '../../actions/purchase';
import { GUEST, usePurchase } from '../../store/purchase';
import { useSession } from '../../store/session';
import { openApp, profileOf, refusal } from '../../testing/openApp';
import { press } from '../../testing/player';

const PURCHASE = 'PUT /purchases/remove-ads';
const signIn = () => useSession.setState({ token: 'token', profile: profileOf() });
const banner = () => screen.queryByText('Ad');

test("a guest's purchase removes the banner, and a cancelled one does not", async () => {
    openApp('settings');
    await press('Remove Ads');
    await press('Cancel');
    expect(banner()).toBeOnTheScreen();

    await press('Remove Ads');
    await press('Confirm');
    await screen.findByText('Ads are removed.');
    expect(banner()).toBeNull();
});

test('a refused purchase changes nothing', async () => {
    signIn();
    openApp('settings', { 'GET /account': profileOf(), [PURCHASE]: refusal(500, 'serverFault') });
    await press('Remove Ads');
    await press('Confirm');

    await screen.findByText(/The server had a problem/);
    expect(billing.isAdFree()).toBe(false);
});

test("a guest's Restore asks them to sign in", async () => {
    openApp('settings');
    await press('Restore');
    expect(await screen.findByText(/^Sign in to restore/)).toBeOnTheScreen();
});

test('Restore says when the account has nothing', async () => {
    signIn();
    openApp('settings', { 'GET /account': profileOf() });
    await press('Restore');
    await screen.findByText('This account has no purchase to restore.');
    expect(banner()).toBeOnTheScreen();
});

test('a purchase made on another device is found at launch', async () => {
    signIn();
    openApp('tools', { 'GET /account': profileOf({ adFree: true }) });
    await screen.findByText('Saved plans');
    await waitFor(() => expect(banner()).toBeNull());
});

test("a guest's purchase joins the account past a slow profile, and leaves with it", async () => {
    let sendOldProfile;
    const profiles = [new Promise((resolve) => (sendOldProfile = () => resolve(profileOf())))];
    usePurchase.setState({ holder: GUEST });
    openApp('tools', {
        'GET /account': () => profiles.shift() ?? profileOf({ adFree: true }),
        [PURCHASE]: profileOf({ adFree: true }),
    });
    await screen.findByText('Saved plans');

    const states = new Set();
    const stops = [useSession, usePurchase].map((store) =>
        store.subscribe(() => states.add(billing.isAdFree())),
    );
    await act(async () => signIn());
    await waitFor(() => expect(usePurchase.getState().holder).toBe('user'));
    sendOldProfile();
    await waitFor(() => expect(usePurchase.getState().holder).toBeNull());
    stops.forEach((stop) => stop());
    expect([...states]).toEqual([true]);

    await act(async () => signOut());
    expect(banner()).toBeOnTheScreen();
});
