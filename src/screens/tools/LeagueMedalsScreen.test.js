import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { keepDraft } from '../../store/drafts';
import { openApp, refusal } from '../../testing/openApp';
import { press, type } from '../../testing/player';

const PATH = 'tools/medals';
const ROUTE = 'GET /clans/#2PP/league';

const ada = { tag: '#A', name: 'Ada' };
const clan = { tag: '#2PP', name: 'Night Lanterns', leagueId: 48000012, members: [ada] };
const season = {
    id: '2026-06-16',
    leagueId: 48000012,
    readAt: '2026-06-20T12:00:00.000Z',
    round: 4,
    roundCount: 7,
    isComplete: false,
    unreadWars: 0,
    warSize: 15,
    warsWon: 2,
    position: 3,
    bestPosition: 1,
    worstPosition: 6,
    standings: [{ ...clan, position: 3, stars: 140, destruction: 4800, warsWon: 2 }],
    members: [{ ...ada, stars: 5, attacks: 3, missedAttacks: 1, mostStars: 14 }],
};

async function lookUp(tag) {
    await press('By clan tag', 'tab');
    await type('Clan tag', tag);
    await press('Look up');
}

test('offline, the answer follows each input and shows its arithmetic', async () => {
    openApp(PATH);
    await press('Position 3', 'radio');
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
    await press('Copy for clan chat');

    expect(setStringAsync.mock.lastCall[0].split('\n')).toEqual([
        'Crystal League III, position 1',
        'Cy: 15 stars, 289 medals with bonus',
        'Bo: 7 stars, 267 medals with bonus',
        'Ada: 12 stars, 220 medals',
        'The clan earns 776 medals in all',
    ]);
    await screen.findByText('Copied.');
});

test('an invalid tag is refused without a request', async () => {
    const calls = openApp(PATH);
    await lookUp('#abc!');
    await screen.findByText("That tag isn't valid");
    expect(calls.filter(({ route }) => route.includes('/clans'))).toEqual([]);
});

test('a failed look-up names its cause and points to the manual tabs', async () => {
    openApp(PATH, { [ROUTE]: refusal(503, 'gameMaintenance') });
    await lookUp('2pp');
    await screen.findByText(/down for maintenance/);
    expect(screen.getByText(/work without the game's data/)).toBeOnTheScreen();
});

test("a look-up never replaces the player's own roster unasked", async () => {
    keepDraft('medals', { roster: [{ id: '1', name: 'Typed', stars: 9 }], hasOwnRoster: true });
    openApp(PATH, { [ROUTE]: { clan, season, lastSeason: null } });
    await lookUp('2pp');
    await screen.findByText('264 medals');
    await press('Hand out bonuses');
    expect(screen.getByText('Typed')).toBeOnTheScreen();

    await press('By clan tag', 'tab');
    await press("Replace with the game's data");
    await press('Hand out bonuses');
    await waitFor(() => expect(screen.queryByText('Typed')).toBeNull());
    expect(screen.getByText('5 stars · 3 attacks')).toBeOnTheScreen();
});

test('outside a league it says so, and offers the last season, dated and marked', async () => {
    openApp(PATH, { [ROUTE]: { clan, season: null, lastSeason: season } });
    await lookUp('2pp');
    await screen.findByText('This clan is not in a war league right now.');
    expect(screen.getByText('2026-06-16 · Incomplete')).toBeOnTheScreen();
    expect(screen.getByText(/Jun 2026/)).toBeOnTheScreen();

    await press('Use this season');
    await press('Hand out bonuses');
    expect(screen.getByText('4 bonuses')).toBeOnTheScreen();
});

test('a draft whose league has left the tables asks for another', async () => {
    keepDraft('medals', { league: 48000099 });
    openApp(PATH);
    await press('League: Choose');
    await press(/^Legend League/);
    expect(screen.getByText('508 medals')).toBeOnTheScreen();
});
