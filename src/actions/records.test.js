// The app's side of records. server/records/devices.test.js drives the rules themselves at random.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { PLANS } from '../../core/plans/planKind.js';
import { keepDraft, readDraft } from '../store/drafts';
import { storedRecords } from '../store/records';
import { isSignedIn, useSession } from '../store/session';
import { useToast } from '../store/toasts';
import { listOf, profileOf, refusal, stubServer } from '../testing/openApp';
import { signOut } from './account';
import { deleteRecord, resendRecords, saveRecord, syncKind } from './records';
import { keepInSync } from './sync';

const planOf = (name, more) => ({
    id: name,
    tool: 'potion',
    name,
    inputs: {},
    result: {},
    ...more,
});
const inAccount = (plan) => ({ ...plan, version: (plan.version ?? 0) + 1, edits: [] });
const accept = ({ body }) => inAccount(body);
const names = () => storedRecords(PLANS).map(({ name }) => name);
const toast = () => useToast.getState().toast?.text;
const sent = (calls) =>
    calls.filter(({ route }) => route === 'PUT /plans').map(({ body }) => body.name);

async function signInAs(token) {
    useSession.setState({ token, profile: profileOf({ id: token }) });
    await syncKind(PLANS).catch(() => {});
}

let stopSyncing;
beforeEach(() => {
    stubServer();
    stopSyncing = keepInSync();
});
afterEach(() => stopSyncing());

test('a save made offline is said, kept, and sent once the server is back', async () => {
    await signInAs('ada');
    saveRecord(PLANS, planOf('Queen'));
    await waitFor(() => expect(toast()).toMatch(/^You're offline\./));
    expect(await AsyncStorage.getItem('companion.plans')).toContain('Queen');

    const calls = stubServer({ 'PUT /plans': accept });
    await resendRecords();
    await resendRecords();
    expect(sent(calls)).toEqual(['Queen']);
    expect(storedRecords(PLANS)[0].pending).toBeUndefined();
});

test('an unsent save waits for its own account, unseen by the next player', async () => {
    await signInAs('ada');
    saveRecord(PLANS, planOf("Ada's"));
    keepDraft('medals', { roster: ['Bo'] });
    signOut();
    expect([names(), readDraft('medals')]).toEqual([[], undefined]);

    const calls = stubServer({ 'GET /plans': listOf([]), 'PUT /plans': accept });
    await signInAs('bob');
    expect([names(), sent(calls)]).toEqual([[], []]);
    signOut();
    await signInAs('ada');
    expect(sent(calls)).toEqual(["Ada's"]);
});

test.each([
    [undefined, 'Your session has ended. Sign in again.', true],
    ['accountDeleted', 'This account has been deleted.', false],
])('a session that ends for the reason %s is explained', async (reason, words, isKept) => {
    await signInAs('ada');
    stubServer({ 'PUT /plans': refusal(401, 'sessionEnded', { reason }) });
    saveRecord(PLANS, planOf('Unsent'));
    await waitFor(() => expect(isSignedIn()).toBe(false));

    expect([toast(), names()]).toEqual([words, []]);
    expect((await AsyncStorage.getItem('companion.plans')).includes('Unsent')).toBe(isKept);
});

test('a plan that a full account refuses is marked, and goes in once there is room', async () => {
    saveRecord(PLANS, planOf('extra'));
    const held = Array.from({ length: PLANS.limit }, (_, index) => inAccount(planOf(`${index}`)));
    stubServer({ 'GET /plans': listOf(held), 'PUT /plans': refusal(400, 'plansFull') });
    await signInAs('ada');
    expect(storedRecords(PLANS)[0].pending.refusal).toBe('plansFull');

    const calls = stubServer({ 'DELETE /plans/0': null, 'PUT /plans': accept });
    deleteRecord(PLANS, '0');
    await waitFor(() => expect(sent(calls)).toEqual(['extra']));
});

test('a deletion is undone after the account has heard of it, but not for the next player', async () => {
    const calls = stubServer({
        'GET /plans': listOf([inAccount(planOf('Queen'))]),
        'DELETE /plans/Queen': null,
        'PUT /plans': accept,
    });
    await signInAs('ada');
    const undo = deleteRecord(PLANS, 'Queen');
    await resendRecords();
    undo();
    await resendRecords();
    expect([names(), sent(calls)]).toEqual([['Queen'], ['Queen']]);

    const undoLate = deleteRecord(PLANS, 'Queen');
    signOut();
    undoLate();
    expect(names()).toEqual([]);
});
