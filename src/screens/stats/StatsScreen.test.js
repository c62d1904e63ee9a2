import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { recentTags, rememberSearch } from '../../store/recentTags';
import { listOf, openApp, refusal } from '../../testing/openApp';
import { press } from '../../testing/player';

const PLAYER = {
    kind: 'player',
    tag: '#2PP',
    name: 'Renamed',
    townHallLevel: 17,
    league: { id: 105000035, name: 'Legend League' },
    takenAt: new Date().toISOString(),
    ...{
        level: 200,
        trophies: 900,
        bestTrophies: 5400,
        warStars: 1,
        donations: 2,
        donationsReceived: 3,
    },
};

async function search(text) {
    fireEvent.changeText(await screen.findByPlaceholderText('#2PP'), text);
    await press('Search');
}

test('a search is kept once, under the name that it found, with its profile for offline', async () => {
    rememberSearch({ ...PLAYER, name: 'Before' });
    openApp('stats', {
        'GET /players/#2PP': PLAYER,
        'GET /clans/#2PP': refusal(404, 'clanNotFound'),
        'GET /snapshots': listOf([]),
    });
    await search('2pp');
    await screen.findByText(/Legend League II\b/);
    expect(recentTags()).toEqual([{ kind: 'player', tag: '#2PP', name: 'Renamed' }]);
    const keys = await AsyncStorage.getAllKeys();
    expect(keys).toContainEqual(expect.stringContaining('["stats","player","#2PP"]'));
});

test('recent searches can be cleared, and brought back', async () => {
    rememberSearch(PLAYER);
    openApp('stats');
    await press('Clear recent searches');
    expect(screen.queryByText('Renamed')).toBeNull();
    await press('Undo');
    await screen.findByText('Renamed');
});
