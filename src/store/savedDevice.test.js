// What a released app left on a device must load in every later release.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEVICE_STORES } from '../testing/deviceStores';
import saved from '../testing/saved/device-1.json';

test('every store has a saved example, and every example its store', () => {
    expect([...DEVICE_STORES.keys()].sort()).toEqual(Object.keys(saved).sort());
});

test.each(Object.entries(saved))('%s of version 1 loads whole', async (key, record) => {
    const store = DEVICE_STORES.get(key);
    await AsyncStorage.setItem(key, JSON.stringify(record));
    await store.persist.rehydrate();
    expect(store.getState()).toMatchObject(record.state);
});
