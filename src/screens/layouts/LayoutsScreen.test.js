import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';

import { PATIENCE_MS } from '../../config/server';
import { useUnsentCopies } from '../../store/copies';
import { useFavourites } from '../../store/favourites';
import { usePreferences } from '../../store/preferences';
import { layoutOf } from '../../testing/fixtures';
import { listOf, openApp, refusal } from '../../testing/openApp';

// A list's own timers then fire only while a test waits, not in between.
jest.useFakeTimers();

const layout = layoutOf();
const library = { 'GET /layouts': listOf([layout]) };
const copyRoute = `POST /layouts/${layout.id}/copy`;
const tapCopy = async () =>
    fireEvent.press(await screen.findByRole('button', { name: 'Copy Amber Falcon' }));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const moveApp = (state) =>
    act(async () =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
    );

// The cache is written on a timer, which must not fire in the next test.
afterEach(() => wait(0));

test('Copy opens the game within the tap, then shows the new count', async () => {
    openApp('layouts', { ...library, [copyRoute]: { copyCount: 5 } });
    await tapCopy();

    expect(Linking.openURL).toHaveBeenCalledWith(layout.gameLink);
    await screen.findByText('5 copies');
    expect(screen.queryByText('Install the game to paste this layout.')).toBeNull();
});

test('without the game, the link still opens and the player is told to install it', async () => {
    Linking.canOpenURL.mockResolvedValueOnce(false);
    openApp('layouts', library);
    await tapCopy();

    await screen.findByText('Install the game to paste this layout.');
    expect(Linking.canOpenURL).toHaveBeenCalledWith('clashofclans://');
});

test('the advice to install the game waits for the player to come back from the browser', async () => {
    Linking.canOpenURL.mockResolvedValueOnce(false);
    openApp('layouts', library);
    await tapCopy();
    const advice = await screen.findByText(/^Install the game/);

    await moveApp('background');
    await wait(60_000);
    await moveApp('active');
    expect(advice).toBeOnTheScreen();
    await wait(60_000);
    expect(screen.queryByText(/^Install the game/)).toBeNull();
});

test('a return to the app shows what was published meanwhile', async () => {
    const items = [layout];
    openApp('layouts', { 'GET /layouts': () => listOf(items) });
    await screen.findByText('Amber Falcon');

    items.unshift(layoutOf({ id: 'newer', title: 'Ring road' }));
    await moveApp('active');
    expect(await screen.findByText('Ring road')).toBeOnTheScreen();
});

test('a return to the app asks once more for a list that failed', async () => {
    const routes = {};
    const calls = openApp('layouts', routes);
    await screen.findByText("You're offline.");

    routes['GET /layouts'] = listOf([layout]);
    calls.length = 0;
    await moveApp('active');
    await screen.findByText('Amber Falcon');
    expect(calls.filter(({ route }) => route === 'GET /layouts')).toHaveLength(1);
});

test('an answer that breaks off halfway counts as being offline', async () => {
    openApp('layouts');
    globalThis.fetch = async () => ({ status: 200, text: () => new Promise(() => {}) });
    await screen.findByText('Town Hall 12');

    await wait(PATIENCE_MS);
    expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
});

test('copies made offline wait on the device, one for the day', async () => {
    openApp('layouts', library);
    await tapCopy();
    await tapCopy();

    await waitFor(() => expect(useUnsentCopies.getState().copies).toHaveLength(1));
    expect(Linking.openURL).toHaveBeenCalledTimes(2);
});

test('it opens on the last village and level, and says when that is empty', async () => {
    usePreferences.setState({ village: 'second', levels: { main: 9, second: 5, capital: 0 } });
    const calls = openApp('layouts', { 'GET /layouts': listOf([]) });

    await screen.findByText('No layouts yet for this level.');
    expect(screen.getByText('Builder Hall 5')).toBeOnTheScreen();
    expect(calls.find(({ route }) => route === 'GET /layouts').query).toMatchObject({
        village: 'second',
        level: '5',
    });
});

test('a deep link opens one layout with its facts', async () => {
    openApp(`layouts/${layout.id}`, { [`GET /layouts/${layout.id}`]: layout });

    await screen.findByText('5 Mar 2026');
    expect(screen.getByText('cocbases.com')).toBeOnTheScreen();
});

test('a deep link to a retired layout says that it is gone', async () => {
    openApp('layouts/old', { 'GET /layouts/old': refusal(404, 'itemNotFound') });
    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a retired favourite can be removed', async () => {
    const entry = { itemType: 'layout', itemId: layout.id, item: layout, isSynced: false };
    useFavourites.setState({ entries: [entry] });
    openApp('favourites', { 'POST /favourites/lookup': listOf([{ ...entry, item: null }]) });

    await screen.findByText('No longer available');
    fireEvent.press(screen.getByRole('button', { name: 'Remove' }));
    await screen.findByText('No favourites yet');
});
