import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';

import { DAY_MS } from '../../../core/time.js';
import { VILLAGES } from '../../../core/villages/villageKind.js';
import { PATIENCE_MS } from '../../config/server';
import { useCopies } from '../../store/copies';
import { usePreferences } from '../../store/preferences';
import { storedRecords } from '../../store/records';
import { layoutOf } from '../../testing/fixtures';
import { listOf, openApp } from '../../testing/openApp';
import { moveApp, press, type } from '../../testing/player';

// A list's own timers then fire only while a test waits, not in between.
jest.useFakeTimers();

const layout = layoutOf();
const library = { 'GET /layouts': listOf([layout]) };
const copyRoute = `POST /layouts/${layout.id}/copy`;
const tapCopy = async () =>
    fireEvent.press(await screen.findByRole('button', { name: 'Copy Amber Falcon' }));
const lastSearch = (calls) => calls.findLast(({ route }) => route === 'GET /layouts').query;
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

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

    await waitFor(() => expect(useCopies.getState().copies).toHaveLength(1));
    expect(Linking.openURL).toHaveBeenCalledTimes(2);
});

test('it opens on the last village and level, and says when that is empty', async () => {
    usePreferences.setState({ village: 'second', levels: { main: 9, second: 5, capital: 0 } });
    const calls = openApp('layouts', { 'GET /layouts': listOf([]) });

    await screen.findByText('No layouts yet for this level.');
    expect(screen.getByText('Builder Hall 5')).toBeOnTheScreen();
    expect(lastSearch(calls)).toMatchObject({
        village: 'second',
        level: '5',
    });
});

test('the first launch asks for the hall above the cards, and only until it is answered', async () => {
    const calls = openApp('layouts', library);
    await screen.findByRole('button', { name: 'Copy Amber Falcon' });
    expect(screen.getByText('Which Town Hall is yours?')).toBeOnTheScreen();

    await press('Town Hall 15', 'radio');
    expect(screen.queryByText('Which Town Hall is yours?')).toBeNull();
    expect(lastSearch(calls).level).toBe('15');

    await press('Town Hall 16', 'radio');
    expect(lastSearch(calls).level).toBe('16');
    expect(storedRecords(VILLAGES)).toMatchObject([{ hall: 15 }]);
});

test('chips narrow by trait and to confirmed links, and no choice follows into another realm', async () => {
    const tally = { level: 12, count: 2, traits: { 'anti-air': 1 }, confirmed: 1 };
    const calls = openApp('layouts', {
        ...library,
        'GET /layouts/counts': listOf([
            { ...tally, village: 'main', category: 'war' },
            { ...tally, village: 'second', category: 'trophy' },
        ]),
    });
    await press('War', 'radio');
    await press('Anti-air', 'checkbox');
    await press('Confirmed', 'checkbox');
    expect(lastSearch(calls)).toMatchObject({
        category: 'war',
        trait: 'anti-air',
        confirmed: 'true',
    });
    expect(screen.queryByRole('checkbox', { name: 'Hybrid' })).toBeNull();

    await press('Second', 'tab');
    expect(lastSearch(calls)).toEqual({ village: 'second', level: '10', sort: 'newest' });
    expect(screen.getByRole('radio', { name: 'Trophy' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'War' })).toBeNull();
});

test('a search that names a hall looks there', async () => {
    const calls = openApp('layouts', library);
    await type('Title or trait', 'TH17 anti-air');
    await screen.findByText('Town Hall 17');
    expect(lastSearch(calls)).toMatchObject({ level: '17', q: 'TH17 anti-air' });
});

test('only what is really new is marked, and a confirmed link says when it opened', async () => {
    const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();
    const items = [
        layoutOf({ id: 'seeded', publishedAt: daysAgo(0), lastOpenedAt: daysAgo(2) }),
        layoutOf({ id: 'fresh', newSince: daysAgo(1), lastOpenedAt: daysAgo(100) }),
    ];
    openApp('layouts', { 'GET /layouts': listOf(items) });
    await screen.findByText('Opened 2 days ago');
    expect(screen.getAllByText(/^Opened/)).toHaveLength(1);
    expect(screen.getAllByText('New')).toHaveLength(1);
});

test('a picture that fails says so, and is tried again', async () => {
    openApp('layouts', {
        'GET /layouts': listOf([layoutOf({ thumbUrl: '/pictures/a/thumb.webp' })]),
    });
    await screen.findByText('Amber Falcon');
    const picture = () => screen.UNSAFE_queryByType(Image);
    await act(() => picture().props.onError());
    expect(screen.getByText(/didn't load/)).toBeOnTheScreen();
    expect(screen.queryByText('No picture yet')).toBeNull();

    await wait(5000);
    await act(async () => picture().props.onLoad());
    expect(screen.queryByText(/didn't load/)).toBeNull();
});

test('a cover gives way to a picture that arrives while the player looks', async () => {
    const changed = [];
    openApp('layouts', { ...library, 'POST /layouts/check': () => ({ changed, gone: [] }) });
    await screen.findByText('No picture yet');

    changed.push(layoutOf({ thumbUrl: '/pictures/a/thumb.webp', version: 2 }));
    await wait(10_000);
    expect(screen.queryByText('No picture yet')).toBeNull();
});

describe('"Did it open?"', () => {
    const confirmRoute = `POST /layouts/${layout.id}/confirm`;
    async function copyAndReturn() {
        await tapCopy();
        await moveApp('background');
        expect(screen.queryByText('Did it open?')).toBeNull();
        await moveApp('active');
    }

    test('Yes confirms the link that was tried, and is not asked for again that day', async () => {
        const lastOpenedAt = new Date().toISOString();
        const calls = openApp('layouts', { ...library, [confirmRoute]: { lastOpenedAt } });
        await copyAndReturn();
        await press('Yes');

        await screen.findByText('Opened today');
        expect(calls.find(({ route }) => route === confirmRoute).query.gameLink).toBe(
            layout.gameLink,
        );
        await copyAndReturn();
        expect(screen.queryByText('Did it open?')).toBeNull();
    });

    test('No is a report, which waits out an outage along with the copy', async () => {
        const routes = { ...library };
        const calls = openApp('layouts', routes);
        await copyAndReturn();
        await press('No');

        const reportRoute = `POST /layouts/${layout.id}/report`;
        Object.assign(routes, { [reportRoute]: { counted: true }, [copyRoute]: { copyCount: 5 } });
        calls.length = 0;
        await wait(60_000);
        expect(calls.filter(({ route }) => route === reportRoute)).toHaveLength(1);
        expect(screen.getByText('5 copies')).toBeOnTheScreen();
    });

    test('unanswered, it is asked once', async () => {
        openApp('layouts', library);
        await copyAndReturn();
        expect(screen.getByText('Did it open?')).toBeOnTheScreen();

        await moveApp('background');
        await moveApp('active');
        expect(screen.queryByText('Did it open?')).toBeNull();
    });

    test('it is not asked on a phone without the game', async () => {
        Linking.canOpenURL.mockResolvedValueOnce(false);
        openApp('layouts', library);
        await copyAndReturn();
        expect(screen.queryByText('Did it open?')).toBeNull();
    });
});
