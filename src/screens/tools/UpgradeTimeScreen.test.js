import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { OWN_ARMIES } from '../../../core/records/ownArmyKind.js';
import { exportOf, kingAt, newHallLists } from '../../../core/testing/villages.js';
import { fileExport } from '../../actions/fileExport';
import { saveRecord } from '../../actions/records';
import { openApp } from '../../testing/openApp';
import { press, type } from '../../testing/player';

const WIZARD = 4000006;

test('typed times are planned offline, and one that cannot be read stays in its field', async () => {
    openApp('tools/upgrades');
    await press('My list', 'tab');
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
    expect((await screen.findByLabelText('Village export')).props.maxLength).toBeGreaterThan(
        50_000,
    );
    await press('Paste');
    await screen.findByText('To max Town Hall 15');

    await press(/^Pet House: \d+ jobs/);
    expect(await screen.findByRole('heading', { name: 'Pet House' })).toBeOnTheScreen();
});

test('a new hall needs no export, in either realm', async () => {
    openApp('tools/upgrades');
    await press('New hall', 'tab');
    await type('Town Hall', '9');
    await screen.findByText(/^Waiting for Hero Hall level 3 adds/);

    await press('Builder Base', 'radio');
    await screen.findByText('To max Builder Hall 6');
    await type('Builders', '6');
    expect(screen.getByDisplayValue('3')).toBeOnTheScreen();
});

test('levels that run backwards are refused, and stay as they were typed', async () => {
    openApp('tools/upgrades');
    await press('My list', 'tab');
    await press('Pick a building or unit');
    await type('Search', 'barbarian king');
    await press(/^Barbarian King/);
    await type('From level', '12');
    await type('To level', '9');
    await press('Add Barbarian King');
    await screen.findByText('Target must be higher.');
    expect(screen.getByDisplayValue('9')).toBeOnTheScreen();
});

test('the board records a start, another job and an early end, and undoes them', async () => {
    fileExport(exportOf(kingAt({ lvl: 38 }), Date.now() - 1000));
    openApp('tools/upgrades');
    await screen.findByText('1 worker is free');
    await press('Started: Barbarian King to level 39');
    await screen.findByText('Next: Barbarian King to level 40');
    await press('Undo');
    await screen.findByText('1 worker is free');

    await press('Started: Barbarian King to level 39');
    await press(/Next: Barbarian King to level 40/);
    await press('It has finished');
    await screen.findByRole('button', { name: 'Started: Barbarian King to level 40' });

    await press('Something else: Builder');
    await press('Another job');
    await type('Time remaining', '3d');
    await press('Save');
    await press('Another job');
    await press('Undo the start');
    await screen.findByText('Not started: Another job');
    expect(screen.queryByText('Another job')).toBeNull();
});

test("one tap pins an army, and a village's options leave My list alone", async () => {
    const gameLink = 'https://link.clashofclans.com/en?action=CopyArmy&army=u8x8s3x2';
    saveRecord(OWN_ARMIES, { name: 'Dragons', level: 15, gameLink });
    fileExport(
        exportOf(
            newHallLists(15, (row) => ({ ...row, lvl: row.data === WIZARD ? 1 : row.lvl })),
            Date.now(),
        ),
    );
    openApp('tools/upgrades');
    await press('Research your army first');
    await press('Pin Dragons');
    await press('Done');
    await screen.findByText(/^Dragon\s+(Free|Costs)/);

    await press(/^Options/);
    await press('Increase Builder potions');
    await press('Done');
    await screen.findByText('Builder potions');
    await press('My list', 'tab');
    await screen.findByText('Boosts, sleep and more');
});

test("the Builder Base's idle workers can be hidden from the board", async () => {
    fileExport(
        exportOf({ ...kingAt({ lvl: 38 }), ...newHallLists(5, undefined, 'builder') }, Date.now()),
    );
    openApp('tools/upgrades');
    await press('Hide the Builder Base');
    await screen.findByText('1 worker is free');
});
