import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { cacheStorage } from '../lib/deviceStorage';
import { createDeviceStore, whenStoresLoaded } from './createDeviceStore';
import { useSetAside } from './setAside';
import { useToast } from './toasts';

const KEY = 'companion.sample';
const FULL = new Error('database or disk is full');

async function openStore(stored, options) {
    if (stored)
        await AsyncStorage.setItem(
            KEY,
            typeof stored === 'string' ? stored : JSON.stringify(stored),
        );
    const store = createDeviceStore('sample', { plans: [], name: 'none' }, options);
    await whenStoresLoaded();
    return store;
}

beforeEach(() => AsyncStorage.clear());

test('an unreadable record does not stop the app, and is set aside instead of overwritten', async () => {
    const store = await openStore('{"state":{"plans":[{"na');
    store.setState({ name: 'new' });
    expect(store.getState().plans).toEqual([]);
    expect(await AsyncStorage.getItem(`${KEY}.unreadable`)).toBe('{"state":{"plans":[{"na');
});

test('a field of the wrong kind gives way to its default, and the rest is kept', async () => {
    const store = await openStore({ version: 1, state: { plans: null, name: 'kept' } });
    expect(store.getState()).toEqual({ plans: [], name: 'kept' });
});

test.each([
    ['no store at all', '"text"', {}],
    ['a broken entry', '{"version":1,"state":{"plans":[null,"kept"]}}', { plans: ['kept'] }],
    ['a shape that no migration takes', '{"version":0,"state":{}}', {}],
])('%s is set aside too, and reported', async (_name, text, usable) => {
    useSetAside.setState({ problem: null });
    const store = await openStore(text);
    expect(store.getState()).toEqual({ plans: [], name: 'none', ...usable });
    expect(await AsyncStorage.getItem(`${KEY}.unreadable`)).toBe(text);
    expect(useSetAside.getState().problem).toBe('deviceDamaged');
});

test('an older version is migrated', async () => {
    const migrate = ({ title }) => ({ name: title });
    const store = await openStore({ version: 1, state: { title: 'old' } }, { version: 2, migrate });
    expect(store.getState().name).toBe('old');
});

test('a record of a newer release is never written over, and the player is told', async () => {
    const newer = JSON.stringify({ version: 2, state: { plans: ['kept'], folders: ['new'] } });
    const store = await openStore(newer);
    await store.setState({ name: 'changed' });

    expect(store.getState()).toEqual({ plans: [], name: 'changed' });
    expect(await AsyncStorage.getItem(KEY)).toBe(newer);
    expect(useToast.getState().toast.text).toMatch(/Update the app/);
});

test('a record that fails to load stops nothing, and is not written over', async () => {
    const record = JSON.stringify({ version: 1, state: { plans: ['kept'] } });
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
    const store = await openStore(record);
    await store.setState({ plans: ['other'] });

    expect(await AsyncStorage.getItem(KEY)).toBe(record);
    expect(useToast.getState().toast.text).toMatch(/could not be read/);
});

test('a second try on a full device does not undo a later write', async () => {
    const store = await openStore();
    AsyncStorage.setItem.mockRejectedValueOnce(FULL);
    await Promise.all([store.setState({ name: 'first' }), store.setState({ name: 'last' })]);
    expect(await AsyncStorage.getItem(KEY)).toContain('last');
});

test('on a full device the cache gives way to a record', async () => {
    const store = await openStore();
    await cacheStorage.setItem('seen-list', 'cards');
    AsyncStorage.setItem.mockRejectedValueOnce(FULL);

    store.setState({ plans: ['kept'] });
    await waitFor(async () => expect(await AsyncStorage.getItem(KEY)).toContain('kept'));
    expect(await cacheStorage.getItem('seen-list')).toBeNull();
});

test('if even that makes no room, the player is told', async () => {
    const store = await openStore();
    AsyncStorage.setItem.mockRejectedValueOnce(FULL).mockRejectedValueOnce(FULL);

    store.setState({ plans: ['unsaved'] });
    await waitFor(() => expect(useToast.getState().toast?.text).toMatch(/no room left/));
});

test('the cache stays inside its budget by dropping the oldest', async () => {
    for (let page = 0; page < 6; page += 1)
        await cacheStorage.setItem(`seen-${page}`, 'x'.repeat(600_000));
    expect(await AsyncStorage.getAllKeys()).toEqual(['seen-3', 'seen-4', 'seen-5']);
});
