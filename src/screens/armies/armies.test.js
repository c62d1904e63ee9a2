import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';

import { OWN_ARMIES } from '../../../core/records/ownArmyKind.js';
import { bundledTables } from '../../../core/tables/index.js';
import { saveRecord } from '../../actions/records';
import { addVillage } from '../../actions/villages';
import { chooseLevel } from '../../store/preferences';
import { storedRecords } from '../../store/records';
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
const VILLAGE = { hall: 12, levels: { 4000001: 8, 4000005: 8, 4000011: 3 }, levelsAt: 1 };
const bacon = armyOf('bacon', 'Bacon', 'u56x11');

test("the tab opens at the player's hall, and Copy opens the game from the card", async () => {
    chooseLevel('main', 13);
    const calls = openApp('armies', { 'GET /armies': listOf([flyers]) });
    await press('Copy Flyers');

    expect(Linking.openURL).toHaveBeenCalledWith(flyers.gameLink);
    expect(screen.getByText('14× Dragon')).toBeOnTheScreen();
    expect(screen.getByText('5× Rage Spell · Grand Warden')).toBeOnTheScreen();
    expect(screen.queryByLabelText('I can run this')).toBeNull();
    expect(calls.find(({ route }) => route === 'GET /armies').query.level).toBe('13');
});

test('a search names the hall that it covered', async () => {
    openApp('armies', { 'GET /armies': ({ query }) => listOf(query.q ? [] : [flyers]) });
    await screen.findByText('Flyers');
    await type('Name or unit', 'witches');
    await screen.findByText(/Only Town Hall 12 was searched/);
});

test('a known village marks each card, and keeps those that it can run, on any page', async () => {
    addVillage(VILLAGE);
    const pages = ({ query }) => (query.cursor ? listOf([bacon]) : { items: [flyers], next: 'b' });
    openApp('armies', { 'GET /armies': pages });
    await screen.findByText('Lacks 3');
    fireEvent.press(screen.getByLabelText('I can run this'));

    await screen.findByText('Can run');
    expect(screen.queryByText('Flyers')).toBeNull();
});

test('the detail says what the village lacks or has low, and fits the army to it', async () => {
    addVillage(VILLAGE);
    openApp('armies/mixed', { 'GET /armies/mixed': armyOf('mixed', 'Mixed', 'u10x8-16x11') });
    await screen.findByText('Not in your village');
    expect(screen.getByText('Level 3 of 9')).toBeOnTheScreen();
    await press('Fit to my village');

    await screen.findByText('10× Dragon → 40× Balloon');
    expect(screen.getByText('Your village can run this army.')).toBeOnTheScreen();
});

test("a starter's page says who wrote it, and a video opens as a link", async () => {
    const videoUrl = 'https://www.youtube.com/watch?v=abc';
    openApp('armies/flyers', {
        'GET /armies/flyers': { ...flyers, isModelWritten: true, videoUrl },
    });
    fireEvent.press(await screen.findByText('youtube.com'));

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(videoUrl));
    expect(screen.getByText(/model-written, and untried/)).toBeOnTheScreen();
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
    expect(screen.getByLabelText('Spells: 11+/11')).toBeOnTheScreen();
    expect(screen.queryByText(/can train this army/)).toBeNull();

    await type('Army link', `${linkTo('u4x107')}…`);
    await screen.findByText(/may be cut off/);
    expect(screen.queryByText('Can be trained from')).toBeNull();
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
    fireEvent.press(await screen.findByLabelText('Add Newcomer'));

    expect(screen.getByLabelText('Troops: 40/400')).toBeOnTheScreen();
    fireEvent.press(screen.getByLabelText('Copy this army'));
    expect(Linking.openURL).toHaveBeenCalledWith(linkTo('u1x107'));
});

test('a held tile adds until the camp is full, and a locked one adds nothing', async () => {
    openApp('armies/builder');
    const tile = await screen.findByLabelText('Add Electro Dragon');
    fireEvent(tile, 'longPress');
    for (let tick = 0; tick < 15; tick += 1) act(() => jest.advanceTimersByTime(100));
    fireEvent(tile, 'pressOut');
    await press('Root Rider, locked: Town Hall 15');

    await screen.findByText('Root Rider is locked until Town Hall 15.');
    expect(screen.getByLabelText('Troops: 270/280')).toBeOnTheScreen();
});

test('a hero comes back with its pet, and a pet that changes hero is told', async () => {
    chooseLevel('main', 14);
    openApp('armies/builder?link=h0p3e8_10-1e2_3');
    const turnTo = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));
    const switchKing = () =>
        fireEvent.press(screen.getByRole('switch', { name: 'Barbarian King' }));
    await turnTo(/^Heroes/);
    switchKing();
    await turnTo(/^Spells/);
    await turnTo(/^Heroes/);
    switchKing();
    await press('Pet: None');
    fireEvent.press(screen.getByText('With Barbarian King'));

    await screen.findByText('Unicorn left Barbarian King for Archer Queen.');
    await press('Copy this army');
    expect(Linking.openURL).toHaveBeenCalledWith(linkTo('h1p3e2_3-0e8_10'));
});

test('an own army that its hall cannot train says so, copies as text, and can be undeleted', async () => {
    saveRecord(OWN_ARMIES, { name: 'Too many', level: 7, gameLink: linkTo('u11x8') });
    openApp('armies/mine');
    await screen.findByText('The troops take 220 space, and Town Hall 7 has 200.');
    await press('More for Too many');
    fireEvent.press(screen.getByText('Copy as text'));
    await waitFor(() => expect(screen.queryByText('Copy as text')).toBeNull());
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
        `Too many (Town Hall 7)\nTroops: 11× Dragon\n${linkTo('u11x8')}`,
    );

    await press('More for Too many');
    fireEvent.press(screen.getByText('Delete'));
    await screen.findByText('No armies of your own yet');
    await press('Undo');
    expect(storedRecords(OWN_ARMIES)).toHaveLength(1);
});
