// The device's side of sync, with answers that come late, fail, or find another player signed in.
import { waitFor } from '@testing-library/react-native';

import { FAVOURITES_LIMIT } from '../../core/library/vocabulary.js';
import { PLANS } from '../../core/plans/planKind.js';
import { pictureVault } from '../lib/pictureVault';
import { useFavourites } from '../store/favourites';
import { storedRecords } from '../store/records';
import { storedReminders } from '../store/reminders';
import { useSession } from '../store/session';
import { useToast } from '../store/toasts';
import { layoutOf } from '../testing/fixtures';
import { listOf, profileOf, refusal, stubServer } from '../testing/openApp';
import { signOut } from './account';
import { syncFavourites, toggleFavourite } from './favourites';
import { saveRecord, syncKind } from './records';
import { addReminder } from './reminders';
import { keepInSync } from './sync';

jest.mock('../lib/pictureVault', () => ({
    pictureVault: { nameOf: (url) => url, names: async () => [], add: jest.fn(async () => {}) },
}));

const signInAs = (token) => useSession.setState({ token, profile: profileOf({ id: token }) });
const favouriteIds = () => useFavourites.getState().entries.map(({ itemId }) => itemId);
const plans = () => storedRecords(PLANS);
const heart = (id) => toggleFavourite('layout', layoutOf({ id }));

const entryOf = (id, more) => ({ itemType: 'layout', itemId: id, item: layoutOf({ id }), ...more });
const planOf = (id, more) => ({ id, tool: 'potion', name: id, inputs: {}, result: {}, ...more });
const many = (count, make) => Array.from({ length: count }, (_, index) => make(`held ${index}`));
const echo = ({ body }) => body;

/** A route that answers only after `release()`. `asked` resolves when the call has arrived. */
function held(answer) {
    let arrive, release;
    const asked = new Promise((resolve) => (arrive = resolve));
    const released = new Promise((resolve) => (release = resolve));
    async function route(call) {
        arrive();
        await released;
        return answer(call);
    }
    return { route, asked, release };
}

let stopSyncing;
beforeEach(() => {
    stubServer();
    stopSyncing = keepInSync();
});
afterEach(() => stopSyncing());

/** Signs in while offline, and lets the syncs that this starts run out. */
async function startSignedIn() {
    signInAs('ada');
    await Promise.allSettled([syncFavourites(), syncKind(PLANS)]);
}

test('a heart tapped on and off while offline ends off', async () => {
    await startSignedIn();
    await Promise.all([heart('a'), heart('a')]);
    expect(favouriteIds()).toEqual([]);
    expect(useToast.getState().toast.text).toBe("You're offline.");
});

test('a slow list does not draw over hearts tapped since it was asked for', async () => {
    await startSignedIn();
    useFavourites.setState({ entries: [entryOf('old', { isSynced: true })] });
    const list = held(() => listOf([entryOf('old'), entryOf('from the tablet')]));
    const change = held(() => listOf([]));
    stubServer({ 'GET /favourites': list.route, 'PUT /favourites': change.route });

    const syncing = syncFavourites();
    await list.asked;
    const taps = Promise.all([heart('new'), heart('old')]);
    list.release();
    await syncing;
    expect(favouriteIds()).toEqual(['new', 'from the tablet']);

    change.release();
    await taps;
    expect(favouriteIds()).toEqual(['new', 'from the tablet']);
});

test("an account takes as many of a guest's favourites as fit, and the rest stay", async () => {
    await Promise.all([heart('older'), heart('newer')]);
    const own = many(FAVOURITES_LIMIT - 1, entryOf);
    stubServer({
        'GET /favourites': listOf(own),
        'PUT /favourites': ({ body }) =>
            body.add.length > 1
                ? refusal(409, 'favouritesFull')
                : listOf([entryOf(body.add[0].itemId), ...own]),
    });
    signInAs('ada');
    await waitFor(() => expect(favouriteIds()).toHaveLength(FAVOURITES_LIMIT + 1));

    signOut();
    expect(favouriteIds()).toEqual(['older']);
});

test('a picture that fails to download does not keep back the others', async () => {
    pictureVault.add.mockRejectedValueOnce(new Error('404'));
    await toggleFavourite('layout', layoutOf({ thumbUrl: '/thumb', imageUrl: '/large' }));
    expect(pictureVault.add).toHaveBeenCalledWith(expect.stringMatching(/large$/));
});

test('saves that are answered after a sign-out leave nothing on the device', async () => {
    await startSignedIn();
    const saves = [held(() => listOf([])), held(echo), held(echo)];
    stubServer({
        'PUT /favourites': saves[0].route,
        'PUT /plans': saves[1].route,
        'POST /reminders': saves[2].route,
    });
    const saving = Promise.allSettled([
        heart('a'),
        saveRecord(PLANS, planOf('plan')),
        addReminder({ type: 'shield', state: 'expired', fireAt: '2026-01-01', leadMinutes: 0 }),
    ]);
    await Promise.all(saves.map(({ asked }) => asked));
    signOut();
    saves.forEach(({ release }) => release());
    await saving;

    expect([favouriteIds(), plans(), storedReminders()]).toEqual([[], [], []]);
    expect(useToast.getState().toast).toBeNull();
});

test("one player's late list and waiting heart never reach the next player", async () => {
    await startSignedIn();
    const list = held(() => listOf([entryOf("Ada's")]));
    stubServer({ 'GET /favourites': list.route });
    const ofAda = Promise.allSettled([syncFavourites(), heart('waiting')]);
    await list.asked;

    const calls = stubServer();
    signOut();
    signInAs('bob');
    list.release();
    await ofAda;
    expect(favouriteIds()).toEqual([]);
    expect(calls.map(({ route }) => route)).not.toContain('PUT /favourites');
});
