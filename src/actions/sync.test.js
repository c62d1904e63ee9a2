// The device's side of sync, with answers that come late, fail, or find another player signed in.
import { PLANS } from '../../core/plans/planKind.js';
import { useFavourites } from '../store/favourites';
import { storedRecords } from '../store/records';
import { storedReminders } from '../store/reminders';
import { useSession } from '../store/session';
import { useToast } from '../store/toasts';
import { layoutOf } from '../testing/fixtures';
import { heldRoute } from '../testing/heldRoute';
import { listOf, profileOf, stubServer } from '../testing/openApp';
import { signOut } from './account';
import { syncFavourites, toggleFavourite } from './favourites';
import { saveRecord, syncKind } from './records';
import { addReminders } from './reminders';
import { keepInSync } from './sync';

const signInAs = (token) => useSession.setState({ token, profile: profileOf({ id: token }) });
const favouriteIds = () => useFavourites.getState().entries.map(({ itemId }) => itemId);
const plans = () => storedRecords(PLANS);
const heart = (id) => toggleFavourite('layout', layoutOf({ id }));

const entryOf = (id, more) => ({ itemType: 'layout', itemId: id, item: layoutOf({ id }), ...more });
const planOf = (id, more) => ({ id, tool: 'potion', name: id, inputs: {}, result: {}, ...more });
const echo = ({ body }) => body;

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

test('saves that are answered after a sign-out leave nothing on the device', async () => {
    await startSignedIn();
    const saves = [heldRoute(() => listOf([])), heldRoute(echo), heldRoute(echo)];
    stubServer({
        'PUT /favourites': saves[0].route,
        'PUT /plans': saves[1].route,
        'POST /reminders': saves[2].route,
    });
    const saving = Promise.allSettled([
        heart('a'),
        saveRecord(PLANS, planOf('plan')),
        addReminders([{ type: 'shield', state: 'expired', fireAt: '2026-01-01', leadMinutes: 0 }]),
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
    const list = heldRoute(() => listOf([entryOf("Ada's")]));
    stubServer({ 'GET /favourites': list.route });
    const syncing = syncFavourites();
    await list.asked;
    const ofAda = Promise.allSettled([syncing, heart('waiting')]);

    const calls = stubServer();
    signOut();
    signInAs('bob');
    list.release();
    await ofAda;
    expect(favouriteIds()).toEqual([]);
    expect(calls.map(({ route }) => route)).not.toContain('PUT /favourites');
});
