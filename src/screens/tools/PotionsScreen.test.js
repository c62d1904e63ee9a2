import { fireEvent, screen } from '@testing-library/react-native';

import { PLANS } from '../../../core/plans/planKind.js';
import { MINUTE_MS } from '../../../core/time.js';
import { saveRecord } from '../../actions/records';
import { openApp } from '../../testing/openApp';
import { type } from '../../testing/player';

test('potions that outlast the job also give the wait in the game', async () => {
    openApp('tools/potions');
    await type('Time remaining', '20h');
    await type('Potions', '3');

    expect(screen.getByText('0 h remaining')).toBeOnTheScreen();
    expect(screen.getByText('Finish time: now')).toBeOnTheScreen();
    expect(screen.getByText('In the game: 2 h, with 2 potions')).toBeOnTheScreen();
});

test('a time that cannot be read shows an error and cannot be saved', async () => {
    openApp('tools/potions');
    await type('Time remaining', 'soon');

    await screen.findByRole('alert');
    expect(screen.getByRole('button', { name: 'Save Plan' })).toBeDisabled();
});

test('a saved plan counts from its own start, until told to count from now', async () => {
    const inputs = {
        remaining: '2d',
        potions: 2,
        startedAt: new Date(2026, 2, 5, 10).toISOString(),
    };
    const { id } = saveRecord(PLANS, {
        tool: 'potion',
        name: 'Eagle',
        inputs,
        result: { seconds: 108_000 },
    });
    openApp(`tools/potions?planId=${id}`);

    await screen.findByText('Finish time: 6 Mar 2026, 16:00');
    expect(screen.getByText('0 h remaining')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Count from now' }));
    expect(screen.queryByText(/Mar 2026/)).toBeNull();
    expect(screen.getByText('1 d 6 h remaining')).toBeOnTheScreen();
});

test('the wait in the game counts down', async () => {
    const startedAt = new Date(Date.now() - 90.5 * MINUTE_MS).toISOString();
    const inputs = { remaining: '20h', potions: 3, startedAt };
    openApp(`tools/potions?planId=${saveRecord(PLANS, { tool: 'potion', inputs }).id}`);
    await screen.findByText(/^In the game: \d+ min, with 1 potion$/);
});
