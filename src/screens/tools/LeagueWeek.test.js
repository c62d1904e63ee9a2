// The By clan tag tab of League Medals.
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { HOUR_MS, isoAfter } from '../../../core/time.js';
import { VILLAGES } from '../../../core/villages/villageKind.js';
import { LEAGUE_SHEETS } from '../../../core/war/sheetKind.js';
import { saveRecord } from '../../actions/records';
import { keepDraft } from '../../store/drafts';
import { storedRecords } from '../../store/records';
import { openApp, refusal } from '../../testing/openApp';
import { press, type } from '../../testing/player';

const PATH = 'tools/medals';
const ROUTE = 'GET /clans/#2PP/league';

const members = [
    { tag: '#A', name: 'Ada', hall: 17, stars: 12, attacks: 4, missedAttacks: 0, donations: 5 },
    { tag: '#B', name: 'Bo', hall: 15, stars: 5, attacks: 3, missedAttacks: 1, donations: 900 },
];
const clan = { tag: '#2PP', name: 'Night Lanterns', leagueId: 48000012, members };
const turns = [
    { ...members[0], position: 1, stars: 3, attacksLeft: 0 },
    { ...members[1], position: 2, stars: 0, attacksLeft: 1 },
];
const side = { ...clan, stars: 3, destruction: 50, members: turns };
const war = {
    state: 'inWar',
    round: 5,
    attacksPerMember: 1,
    endTime: isoAfter(new Date(), 3.01 * HOUR_MS),
    remainingRounds: [],
    clan: side,
    opponent: { ...side, tag: '#2YY', name: 'Stone Ravens' },
};
const season = {
    id: '2026-06-16',
    leagueId: 48000012,
    readAt: '2026-06-20T12:00:00.000Z',
    round: 5,
    roundCount: 7,
    isComplete: false,
    unreadWars: 0,
    warSize: 5,
    warsWon: 1,
    position: 2,
    bestPosition: 1,
    worstPosition: 6,
    needs: {
        starsLeft: 3,
        win: { asThingsStand: 1, toBeSure: null },
        hold: { position: 2, asThingsStand: 0, toBeSure: 0 },
        gain: { position: 1, asThingsStand: null, toBeSure: null },
    },
    standings: [{ ...clan, position: 2, stars: 140, destruction: 4800, warsWon: 1 }],
    members,
    lineUps: [{ round: 5, state: 'inWar', members: turns }],
};
const live = { clan, war, season, lastSeason: null };
// As the first release kept a season.
const { needs, lineUps, ...lastSeason } = { ...season, round: 7, isComplete: true };
const between = (changes) => ({
    clan,
    war: null,
    season: null,
    lastSeason: { ...lastSeason, ...changes },
});

const openOn = (reading, routes) => openApp(`${PATH}?clan=2PP`, { [ROUTE]: reading, ...routes });
const gift = (name) => screen.getByRole('checkbox', { name: `Bonus for ${name}` });

async function lookUp(tag) {
    await type('Clan tag', tag);
    await press('Look up');
}

test("it opens on the village's clan: who is still to attack, a nudge, and what the war needs", async () => {
    saveRecord(VILLAGES, { hall: 15, tag: '#2QQ', clanTag: '#2PP' });
    keepDraft('medals', { section: 'tag', clanTag: '#2YY' });
    openApp(PATH, { [ROUTE]: live });

    await press('Copy a nudge');
    expect(setStringAsync.mock.lastCall[0]).toMatch(/^War ends in 3 h.*Please attack: Bo\.$/);
    for (const text of ['2. Bo', '1 more star', 'Depends on rivals', 'Out of reach this round']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

test('a bad tag asks nobody, a slow reading shows its progress, and a failure its cause', async () => {
    let fail;
    const answers = [{ read: 9, total: 28 }, new Promise((resolve) => (fail = resolve))];
    const calls = openApp(PATH, { [ROUTE]: () => answers.shift() });
    await press('By clan tag', 'tab');
    await lookUp('#abc!');
    await screen.findByText("That tag isn't valid");
    expect(calls.filter(({ route }) => route.includes('/clans'))).toEqual([]);

    await lookUp('2pp');
    await screen.findByText("Reading the league's wars: 9 of 28");
    fail(refusal(503, 'gameMaintenance'));
    await screen.findByText(/down for maintenance/);
    expect(screen.getByText(/work without the game's data/)).toBeOnTheScreen();
});

test('a bonus moved by hand belongs to its clan and season, and never to the typed roster', async () => {
    keepDraft('medals', { roster: [{ id: '1', name: 'Typed', stars: 9 }] });
    const other = { ...live, clan: { ...clan, tag: '#2YY', name: 'Stone Ravens' } };
    openOn(live, { 'GET /clans/#2YY/league': other });
    await press('Bonuses', 'radio');
    expect(screen.getByText('1 bonus')).toBeOnTheScreen();
    await press('Bonus for Ada', 'checkbox');
    await press('Bonus for Bo', 'checkbox');

    for (const [tag, holder] of [
        ['2yy', 'Ada'],
        ['2pp', 'Bo'],
    ]) {
        await press('Look up another clan');
        await lookUp(tag);
        await press('Bonuses', 'radio');
        expect(gift(holder)).toBeChecked();
    }
    expect(screen.queryByText('Typed')).toBeNull();

    await press('Edit a copy in My clan');
    expect(gift('Bo')).toBeChecked();
    await press('Undo');
    expect(screen.getByText('Typed')).toBeOnTheScreen();
});

test('announced bonuses are remembered, and count when the rule is the longest without one', async () => {
    saveRecord(LEAGUE_SHEETS, {
        clanTag: '#2PP',
        seasonId: '2026-05',
        bonusIds: ['#A'],
        givenAt: '2026-05-11T00:00:00Z',
    });
    openOn(between());
    await press('Bonuses', 'radio');
    expect(screen.getByText(/last bonus 2026-05/)).toBeOnTheScreen();
    await press('Longest without one', 'radio');
    await press('Announce bonuses');
    await press('Copy message');

    expect(setStringAsync.mock.lastCall[0]).toContain('Bonuses of 75 medals: Bo.');
    expect(storedRecords(LEAGUE_SHEETS)[0]).toMatchObject({
        seasonId: '2026-06-16',
        bonusIds: ['#B'],
        givenAt: expect.any(String),
    });
});

test('a promoted clan read late gets no figure until its league is told', async () => {
    openOn(between({ isLeagueReadLate: true }));
    await screen.findByText(/Which league did it play in/);
    expect(screen.queryByText(/\d medals/)).toBeNull();
    await press('Bonuses', 'radio');
    expect(screen.queryByText('1 bonus')).toBeNull();

    await press('Crystal League II', 'radio');
    expect(screen.getByText('Each is worth 72 medals')).toBeOnTheScreen();
    await press('Standings', 'radio');
    expect(screen.getByText('240 medals')).toBeOnTheScreen();
});

test('a war size that the tables lack is asked about, not swapped for another', async () => {
    openOn(between({ warSize: 10 }));
    await press('Bonuses', 'radio');
    expect(screen.queryByText(/^\d+ bonus/)).toBeNull();
    await press('Guaranteed bonuses: Choose');
    await press('2');
    expect(screen.getByText('3 bonuses')).toBeOnTheScreen();
});

test("the first release's draft brings its clan and its bonuses along", async () => {
    const choices = { clanTag: '#2PP', seasonId: season.id, bonusIds: ['#B'], followsGame: true };
    keepDraft('medals', { section: 'tag', ...choices });
    openApp(PATH, { [ROUTE]: live });
    await press('Bonuses', 'radio');
    expect(gift('Bo')).toBeChecked();
});

test('a searching clan says so, and plans the next league with its members', async () => {
    openOn({ ...between(), isSearching: true });
    await screen.findByText('Searching for its league group');
    await press('Tomorrow', 'radio');
    await press('Bo, round 7: plays', 'checkbox');
    expect(screen.getByRole('checkbox', { name: 'Bo, round 7: away' })).not.toBeChecked();
    expect(storedRecords(LEAGUE_SHEETS)).toMatchObject([{ away: { '#B': [7] } }]);
});

test('a war that a newer reading brings is shown in place of the standings', async () => {
    const answers = [{ ...live, war: { ...war, endTime: isoAfter(new Date(), -HOUR_MS) } }, live];
    openOn(() => answers.shift());
    await screen.findByRole('radio', { name: 'Standings', checked: true });
    await press('Read again');
    await screen.findByText('Copy a nudge');
});
