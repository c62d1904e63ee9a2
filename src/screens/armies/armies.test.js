import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';

import { MY_ARMIES_LIMIT } from '../../../core/armies/vocabulary.js';
import { bundledTables } from '../../../core/tables/index.js';
import { keepMyArmy, useMyArmies } from '../../store/myArmies';
import { chooseLevel, usePreferences } from '../../store/preferences';
import { useTableEdits } from '../../store/tableEdits';
import { listOf, openApp } from '../../testing/openApp';
import { press, type } from '../../testing/player';

// A list's own timers then fire only while a test waits, not in between.
jest.useFakeTimers();

const linkTo = (code) => `https://link.clashofclans.com/en?action=CopyArmy&army=${code}`;
const armyOf = (id, name, code) => ({
    id,
    name,
    level: 12,
    difficulty: 'easy',
    purpose: 'war',
    notes: 'Funnel: Cut both corners.',
    gameLink: linkTo(code),
    copyCount: 4,
    publishedAt: '2026-03-05T12:00:00.000Z',
});
const flyers = armyOf('flyers', 'Flyers', 'h2m1e4_24i1x52u14x8s5x2');
const bacon = armyOf('bacon', 'Bacon', 'u56x11');

test("the tab opens at the player's hall, and Copy opens the game from the card", async () => {
    chooseLevel('main', 13);
    const calls = openApp('armies', { 'GET /armies': listOf([flyers]) });
    await press('Copy Flyers');

    expect(Linking.openURL).toHaveBeenCalledWith(flyers.gameLink);
    expect(screen.getByText('14× Dragon')).toBeOnTheScreen();
    expect(screen.getByLabelText('Troops: 280 of 280')).toBeOnTheScreen();
    expect(calls.find(({ route }) => route === 'GET /armies').query.level).toBe('13');
});

test("a search finds a unit by its name in the app's language, on any page", async () => {
    const pages = ({ query }) => (query.cursor ? listOf([bacon]) : { items: [flyers], next: 'b' });
    usePreferences.setState({ language: 'de' });
    openApp('armies', { 'GET /armies': pages });
    await screen.findByText('Flyers');
    await type('Name oder Einheit', 'schweinereiter');

    await waitFor(() => expect(screen.queryByText('Flyers')).toBeNull());
    await screen.findByText('56× Schweinereiter');
});

test('the detail shows the notes and the mode, and copies as text', async () => {
    openApp('armies/flyers', { 'GET /armies/flyers': flyers });
    await press('Copy as text');

    await screen.findByText('Copied.');
    expect(screen.getByText('Air mode')).toBeOnTheScreen();
    expect(screen.getByText('Funnel: Cut both corners.')).toBeOnTheScreen();
    expect(Clipboard.setStringAsync.mock.calls[0][0].split('\n')).toEqual([
        'Flyers (Town Hall 12)',
        'Troops: 14× Dragon',
        'Spells: 5× Rage Spell',
        'Heroes: Grand Warden (Eternal Tome, Rage Gem, Air mode)',
        'Clan Castle: 1× Battle Blimp',
        flyers.gameLink,
    ]);
});

test('a link is checked offline, and a spell of unknown size is not vouched for', async () => {
    chooseLevel('main', 17);
    openApp('armies/check');
    await type('Army link', 'u1x');
    await screen.findByText(/cut off or damaged/);

    await type('Army link', 's5x2-1x153');
    await screen.findByText(/The space of Heroic Spell is not known/);
    expect(screen.getByLabelText('Spells: more than 10 of 11')).toBeOnTheScreen();
});

test("the builder offers a curator's new hall and unit", async () => {
    const hall = { ...bundledTables.hallCapacities[19], hall: 20, troops: 400 };
    const unit = { kind: 'troop', id: 107, name: 'Newcomer', space: 40, hall: 20 };
    useTableEdits.setState({
        edits: [
            { table: 'hallCapacities', key: '20', value: hall },
            { table: 'armyUnits', key: '4000107', value: unit },
        ],
    });
    chooseLevel('main', 20);
    openApp('armies/builder');
    fireEvent.press(await screen.findByLabelText('Increase Newcomer'));

    expect(screen.getByLabelText('Troops: 40 of 400')).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText('Copy this army'));
    expect(Linking.openURL).toHaveBeenCalledWith(linkTo('u1x107'));
});

test('My armies refuses one past its limit, yet still takes an edit', () => {
    const army = { name: 'Mine', level: 12, gameLink: bacon.gameLink };
    const kept = Array.from({ length: MY_ARMIES_LIMIT }, () => keepMyArmy(army));

    expect(() => keepMyArmy(army)).toThrow('You can keep up to 200 armies.');
    keepMyArmy({ ...kept[0], name: ' Renamed ' });
    expect(useMyArmies.getState().armies).toHaveLength(MY_ARMIES_LIMIT);
    expect(useMyArmies.getState().armies[0].name).toBe('Renamed');
});
