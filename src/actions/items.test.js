// One truth about an item, whatever order the answers come in.
import { DAY_MS } from '../../core/time.js';
import { useCopies } from '../store/copies';
import { findFavourite } from '../store/favourites';
import { findSeen, loadSeenItems, placeOf, seenIn } from '../store/seenItems';
import { layoutOf } from '../testing/fixtures';
import { heldRoute } from '../testing/heldRoute';
import { listOf, refusal, stubServer } from '../testing/openApp';
import { copyToGame } from './copying';
import { toggleFavourite } from './favourites';
import { fetchItem, fetchShelfPage, recheckPlace } from './items';

const layout = layoutOf();
const replaced = layoutOf({ gameLink: 'https://link.clashofclans.com/new', version: 2 });
const HERE = placeOf('layout', layout);
const READ = `GET /layouts/${layout.id}`;

async function list(items) {
    stubServer({ 'GET /layouts': listOf(items) });
    await fetchShelfPage('layout', {});
}
async function read(answer) {
    stubServer({ [READ]: answer });
    await fetchItem('layout', layout.id);
}
async function seenAfterRestart(place = HERE) {
    await new Promise((resolve) => setTimeout(resolve));
    await loadSeenItems();
    return seenIn(place).map(({ item }) => item);
}

test('what one answer says of an item holds for lists, favourites and copies, also after a restart', async () => {
    await list([layout]);
    await toggleFavourite('layout', layout);
    copyToGame('layout', layout);
    const holders = () => [
        findSeen(layout.id),
        findFavourite(layout.id),
        ...useCopies.getState().recent,
    ];

    await read(replaced);
    expect(holders().map(({ item }) => item)).toEqual([replaced, replaced, replaced]);
    expect(await seenAfterRestart()).toEqual([replaced]);

    await read(refusal(404, 'itemNotFound', { reason: 'retired' }));
    expect(holders().map(({ isGone }) => isGone)).toEqual([true, true, true]);
    expect(await seenAfterRestart()).toEqual([]);

    await list([replaced]);
    expect(holders().map(({ isGone }) => isGone)).toEqual([false, false, false]);
});

test('a slow list does not bring back a link that a later answer has replaced', async () => {
    const slow = heldRoute(() => listOf([layout]));
    stubServer({ 'GET /layouts': slow.route });
    const listing = fetchShelfPage('layout', {});
    await slow.asked;
    await read(replaced);
    slow.release();
    await listing;
    expect(findSeen(layout.id).item).toEqual(replaced);
});

test('a layout that moves to another hall leaves the first', async () => {
    const moved = layoutOf({ level: 13, version: 2 });
    await list([layout]);
    stubServer({ 'POST /layouts/check': { changed: [moved], gone: [] } });
    await recheckPlace('layout', HERE);

    expect(await seenAfterRestart()).toEqual([]);
    expect(await seenAfterRestart(placeOf('layout', moved))).toEqual([moved]);
});

test("a curator's draft is not kept, and what was seen lasts 7 days", async () => {
    await read(layoutOf({ state: 'draft' }));
    expect(findSeen(layout.id)).toMatchObject({ item: null, isGone: true });

    await list([layout]);
    const now = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(now + 6 * DAY_MS);
    expect(await seenAfterRestart()).toEqual([layout]);
    clock.mockReturnValue(now + 8 * DAY_MS);
    expect(await seenAfterRestart()).toEqual([]);
    clock.mockRestore();
});
