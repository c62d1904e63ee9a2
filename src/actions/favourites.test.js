// Hearts, with answers that come late, fail, or find another player signed in.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { FAVOURITES_LIMIT } from '../../core/library/vocabulary.js';
import { useFavourites } from '../store/favourites';
import { endLocalSession, useSession } from '../store/session';
import { takeUndo, useToast } from '../store/toasts';
import { layoutOf } from '../testing/fixtures';
import { heldRoute } from '../testing/heldRoute';
import { listOf, profileOf, refusal, stubServer } from '../testing/openApp';
import {
    forgetAccountFavourites,
    resendFavourites,
    syncFavourites,
    toggleFavourite,
} from './favourites';

const signInAs = (token) => useSession.setState({ token, profile: profileOf({ id: token }) });
const favouriteIds = () => useFavourites.getState().entries.map(({ itemId }) => itemId);
const heart = (id) => toggleFavourite('layout', layoutOf({ id }));
const entryOf = (id) => ({ itemType: 'layout', itemId: id, item: layoutOf({ id }) });

function signOut(more) {
    const userId = useSession.getState().profile.id;
    endLocalSession();
    forgetAccountFavourites({ userId, ...more });
}

/** An account that holds `ids`, newest first, and changes them as the server does. */
function serveAccount(ids) {
    const list = () => listOf(ids.map(entryOf));
    return stubServer({
        'GET /favourites': list,
        'POST /favourites/lookup': ({ body }) =>
            listOf(body.items.map(({ itemId }) => entryOf(itemId))),
        'PUT /favourites': ({ body: { add, remove = [] } }) => {
            if (ids.length + add.length > FAVOURITES_LIMIT)
                return refusal(409, 'favouritesFull', { limit: 1 });
            const others = ids.filter(
                (id) => ![...add, ...remove].some(({ itemId }) => itemId === id),
            );
            ids.splice(0, ids.length, ...add.map(({ itemId }) => itemId), ...others);
            return list();
        },
    });
}

beforeEach(() => stubServer());

test('a heart on a stalled connection is on the disk at once, and reaches the account after a restart', async () => {
    signInAs('ada');
    const stalled = heldRoute(() => refusal(503));
    stubServer({ 'PUT /favourites': stalled.route });
    const tapping = heart('a');
    await stalled.asked;
    const onDisk = await AsyncStorage.getItem('companion.favourites');
    stalled.release();
    await tapping;

    useFavourites.setState(useFavourites.getInitialState());
    await AsyncStorage.setItem('companion.favourites', onDisk);
    await useFavourites.persist.rehydrate();
    const account = ['from the tablet'];
    serveAccount(account);
    await syncFavourites();
    expect(account).toEqual(['a', 'from the tablet']);
    expect(favouriteIds()).toEqual(account);
});

test('offline, hearts change at once and say so, and each is sent as it ended', async () => {
    signInAs('ada');
    const account = ['old'];
    serveAccount(account);
    await syncFavourites();

    stubServer();
    for (const id of ['old', 'twice', 'twice', 'new']) await heart(id);
    expect(favouriteIds()).toEqual(['new']);
    expect(useToast.getState().toast.text).toMatch(/^You're offline\. .* sent later/);

    const calls = serveAccount(account);
    await resendFavourites();
    await resendFavourites();
    expect(account).toEqual(['new']);
    expect(calls).toHaveLength(3);
});

test('a slow list does not draw over hearts tapped since it was asked for', async () => {
    signInAs('ada');
    useFavourites.setState({ entries: [{ ...entryOf('old'), isSynced: true }] });
    const list = heldRoute(() => listOf([entryOf('old'), entryOf('from the tablet')]));
    stubServer({ 'GET /favourites': list.route, 'PUT /favourites': null });

    const syncing = syncFavourites();
    await list.asked;
    const taps = Promise.all([heart('new'), heart('old')]);
    list.release();
    await Promise.all([syncing, taps]);
    expect(favouriteIds()).toEqual(['new', 'from the tablet']);
});

test("an account takes as many of a guest's favourites as fit, and the rest stay", async () => {
    await Promise.all([heart('older'), heart('newer')]);
    serveAccount(Array.from({ length: FAVOURITES_LIMIT - 1 }, (_, index) => `held ${index}`));
    signInAs('ada');
    await syncFavourites();
    expect(favouriteIds()).toHaveLength(FAVOURITES_LIMIT + 1);

    signOut();
    expect(favouriteIds()).toEqual(['older']);
});

test("an unsent heart waits for its own player's return, and ends with their account", async () => {
    signInAs('ada');
    await heart('a');
    signOut();
    expect(favouriteIds()).toEqual([]);

    const [ofBob, ofAda] = [[], []];
    for (const [name, account] of [
        ['bob', ofBob],
        ['ada', ofAda],
    ]) {
        signInAs(name);
        serveAccount(account);
        await syncFavourites();
    }
    expect([ofBob, ofAda]).toEqual([[], ['a']]);

    stubServer();
    await heart('b');
    signOut({ isDeleted: true });
    expect(useFavourites.getState()).toEqual({ entries: [], unsent: [] });
});

test('Undo puts a favourite back in its place', async () => {
    for (const id of ['c', 'b', 'a', 'b']) await heart(id);
    expect(favouriteIds()).toEqual(['a', 'c']);
    await takeUndo();
    expect(favouriteIds()).toEqual(['a', 'b', 'c']);
});
