import { serverAddress } from '../api/callServer';
import { pictureVault } from '../lib/pictureVault';
import { useFavourites } from '../store/favourites';
import { FULL_SIZE_BUDGET, keepPictures } from './keptPictures';

const LARGE_SIZE = 1_000_000;
const kept = new Map();
const keptOf = (kind) => [...kept.keys()].filter((url) => url.endsWith(kind));

function favour(ids) {
    const entryOf = (id) => ({ item: { thumbUrl: `/${id}/thumb`, imageUrl: `/${id}/large` } });
    useFavourites.setState({ entries: ids.map(entryOf) });
    return keepPictures();
}

beforeEach(() => {
    kept.clear();
    Object.assign(pictureVault, {
        nameOf: (url) => url,
        names: async () => [...kept.keys()],
        add: jest.fn(async (url) => kept.set(url, url.endsWith('large') ? LARGE_SIZE : 1).get(url)),
        sizeOf: async (url) => kept.get(url),
        remove: async (url) => kept.delete(url),
    });
});

test('every thumbnail is kept, and full sizes of the newest favourites within the budget', async () => {
    const ids = Array.from({ length: 80 }, (_, index) => index);
    await favour(ids);
    pictureVault.add.mockClear();
    await favour(['newest', ...ids]);

    expect(pictureVault.add).toHaveBeenCalledTimes(2);
    expect(keptOf('thumb')).toHaveLength(81);
    expect(keptOf('large')).toContain(serverAddress('/newest/large'));
    expect(keptOf('large').length * LARGE_SIZE).toBeLessThanOrEqual(FULL_SIZE_BUDGET);
    expect(keptOf('large').length * LARGE_SIZE).toBeGreaterThan(0.9 * FULL_SIZE_BUDGET);

    await favour([]);
    expect(kept.size).toBe(0);
});

test('a picture that fails keeps back no other, and comes with the next try', async () => {
    pictureVault.add.mockRejectedValueOnce(new Error('404'));
    await favour(['a', 'b']);
    expect(kept.size).toBe(3);
    await keepPictures();
    expect(kept.size).toBe(4);
});
