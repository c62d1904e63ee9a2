import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { PLANS } from '../../../core/plans/planKind.js';
import { keepDraft } from '../../store/drafts';
import { storedRecords } from '../../store/records';
import { openApp } from '../../testing/openApp';
import { press, type } from '../../testing/player';

const PATH = 'tools/medals';

test('offline, the answer follows each input and shows the arithmetic that changes it', async () => {
    openApp(PATH);
    await press('Position 3', 'radio');
    expect(screen.queryByText(/ = /)).toBeNull();
    await type('Stars', '6');
    await press('Bonus', 'switch');

    expect(screen.getByText('239 medals')).toBeOnTheScreen();
    expect(screen.getByText('212 × 80% for 6 stars = 170')).toBeOnTheScreen();
    expect(screen.getByText('170 + 69 bonus = 239')).toBeOnTheScreen();
    expect(screen.getByText('+21 medals')).toBeOnTheScreen();

    await type('Goal', '1000');
    expect(screen.getByText('5 seasons')).toBeOnTheScreen();
});

test('a pasted roster is paid, its bonuses move but never multiply, and it copies as text', async () => {
    openApp(PATH);
    await press('My clan', 'tab');
    await press('Add members');
    await type('Members and their stars', 'Ada 12\nBo 7\nCy 15');
    await press('Add 3 members');
    expect(screen.getByText('1 star short')).toBeOnTheScreen();

    await press('Bonus for Bo', 'checkbox');
    await screen.findByText('Every bonus is given. Take one back first.');
    await press('Bonus for Ada', 'checkbox');
    await press('Bonus for Bo', 'checkbox');
    await press('Announce bonuses');
    await press('Discord', 'radio');
    await press('Copy message');

    expect(setStringAsync.mock.lastCall[0].split('\n')).toEqual([
        'Crystal League III, position 1',
        'Cy: 15★ 289🏅 🎁',
        'Bo: 7★ 267🏅 🎁',
        'Ada: 12★ 220🏅',
        'Bonuses of 69 medals: Cy, Bo',
        'The clan earns 776 medals in all',
    ]);
    await screen.findByText('Copied.');
});

test('a typed roster gets line-ups, which follow who is away', async () => {
    const roster = [15, 15, 12, 12, 9, 6].map((stars, index) => ({
        id: `${index}`,
        name: 'ABCDEF'[index],
        stars,
    }));
    keepDraft('medals', { section: 'clan', warSize: 5, roster });
    openApp(PATH);
    await press('Line-ups', 'radio');
    expect(screen.getByText('+44 medals')).toBeOnTheScreen();

    await press('F, round 6: plays', 'checkbox');
    await press('F, round 7: plays', 'checkbox');
    expect(screen.getByText('+0 medals')).toBeOnTheScreen();
    await press('A, round 7: plays', 'checkbox');
    expect(screen.getByText(/Fewer than 5 members .* 7\./)).toBeOnTheScreen();
});

test('a war size that the league lacks gives no bonuses until another is chosen', async () => {
    keepDraft('medals', { section: 'clan', league: 48000022, warSize: 30 });
    openApp(PATH);
    await screen.findByText(/no wars of that size/);
    expect(screen.queryByText(/^\d+ bonus/)).toBeNull();
    await press('15 v 15', 'radio');
    expect(screen.getByText('6 bonuses')).toBeOnTheScreen();
});

test('after a change of tab or of league, Save Plan makes another plan', async () => {
    openApp(PATH);
    await press('Save Plan');
    await press('My clan', 'tab');
    await press('Save Plan');
    await press(/^League:/);
    await press(/^Bronze League III/);
    await press('Save Plan');
    expect(storedRecords(PLANS).map(({ name }) => name)).toEqual([
        'Clan: Bronze League III, position 1',
        'Clan: Crystal League III, position 1',
        'Crystal League III, position 1',
    ]);
});

test('a draft whose league has left the tables asks for another', async () => {
    keepDraft('medals', { league: 48000099 });
    openApp(PATH);
    await press('League: Choose');
    await press(/^Legend League/);
    expect(screen.getByText('508 medals')).toBeOnTheScreen();
});
