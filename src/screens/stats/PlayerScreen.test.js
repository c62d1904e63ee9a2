import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DAY_MS, isoAfter } from '../../../core/time.js';
import { listOf, openApp, refusal } from '../../testing/openApp';

// Skia itself exists only on a phone, so this records what it would be asked to draw.
const mockCanvas = { drawLine: jest.fn(), drawCircle: jest.fn() };
jest.mock('@shopify/react-native-skia', () => ({
    Canvas: 'Canvas',
    Picture: 'Picture',
    createPicture: (draw) => draw(mockCanvas),
    Skia: { Color: String, Paint: () => new Proxy({}, { get: () => () => {} }) },
}));

const player = {
    tag: '#2PP',
    kind: 'player',
    name: 'Boltfox',
    level: 211,
    townHallLevel: 16,
    trophies: 800,
    bestTrophies: 5166,
    warStars: 1884,
    donations: 40,
    donationsReceived: 606,
};
const snapshotOf = ([daysAgo, trophies, donations]) => ({
    takenAt: isoAfter(Date.now(), -daysAgo * DAY_MS),
    trophies,
    donations,
});

function openPlayer(...snapshots) {
    openApp('players/2pp', {
        'GET /players/#2PP': player,
        'GET /snapshots': listOf(snapshots.map(snapshotOf)),
    });
}

test('the chart has one point for each snapshot in the period', async () => {
    openPlayer([20, 100], [2, 500], [1, 560], [0, 800]);
    await screen.findByText(/^Trophies: \+300 since/);
    fireEvent(screen.getByTestId('chart-plot'), 'layout', {
        nativeEvent: { layout: { width: 300 } },
    });
    await waitFor(() => expect(mockCanvas.drawCircle).toHaveBeenCalled());
    expect(new Set(mockCanvas.drawCircle.mock.calls.map(([x]) => x)).size).toBe(3);

    fireEvent.press(screen.getByRole('radio', { name: '30 days' }));
    await screen.findByText(/^Trophies: \+700 since/);
});

test('a donation reset does not read as a loss', async () => {
    openPlayer([1, 500, 900], [0, 560, 40]);
    fireEvent.press(await screen.findByRole('button', { name: 'Figure: Trophies' }));
    fireEvent.press(screen.getByRole('button', { name: /Troops donated/ }));
    await screen.findByText(/^Troops donated: \+40 since/);
    expect(screen.getByText(/does not count as a loss/)).toBeOnTheScreen();
});

test('with one snapshot, history starts building, and a guest is asked to sign in', async () => {
    openPlayer([0, 800]);
    await screen.findByText('History starts building today.');
    expect(screen.getByRole('button', { name: 'Sign in to follow' })).toBeOnTheScreen();
});

test('an invalid tag in an address makes no request', async () => {
    const calls = openApp('players/abc');
    await screen.findByText("That tag isn't valid");
    expect(calls.filter(({ route }) => /players|snapshots/.test(route))).toEqual([]);
});

test('an unknown player is not found', async () => {
    openApp('players/999', { 'GET /players/#999': refusal(404, 'playerNotFound') });
    expect(await screen.findByText('Player not found.')).toBeOnTheScreen();
});
