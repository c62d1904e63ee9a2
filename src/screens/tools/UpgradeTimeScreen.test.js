import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { exportOf, newHallLists } from '../../../core/testing/villages.js';
import { openApp } from '../../testing/openApp';
import { press, type } from '../../testing/player';

test('typed times are planned offline, and one that cannot be read stays in its field', async () => {
    openApp('tools/upgrades');
    await type('Builders', '2');
    await type('Upgrade time', '10h; 8h; 6h');
    await press('Add');
    await screen.findByText('Finish in 14 h');

    await type('Upgrade time', 'soon');
    await press('Add');
    await screen.findByText(/That time can't be read/);
    expect(screen.getByDisplayValue('soon')).toBeOnTheScreen();

    await press('Remove 6 h');
    await screen.findByText('Finish in 10 h');
});

test('Paste reads the export, and a lane lists its jobs', async () => {
    getStringAsync.mockResolvedValueOnce(exportOf(newHallLists(15), Date.now()));
    openApp('tools/upgrades');
    await press('Game export', 'tab');
    await press('Paste');
    await screen.findByText('To max Town Hall 15');

    await press(/^Pet House: \d+ jobs/);
    expect(await screen.findByRole('heading', { name: 'Pet House' })).toBeOnTheScreen();
});

test('a new hall needs no export, in either base', async () => {
    openApp('tools/upgrades');
    await press('New hall', 'tab');
    await type('Town Hall', '9');
    await screen.findByText(/^Waiting for Hero Hall level 3 adds/);

    await press('Builder Base', 'radio');
    await screen.findByText('To max Builder Hall 6');
    expect(screen.getByText('Builder Gold')).toBeOnTheScreen();
});
