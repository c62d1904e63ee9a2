// What a released app left on a device must load in every later release.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { readdirSync } from 'node:fs';

import { DEVICE_STORES } from '../testing/deviceStores';
import { useSetAside } from './setAside';

const EXAMPLES = readdirSync('src/testing/saved').flatMap((file) =>
    Object.entries(require(`../testing/saved/${file}`)).map((store) => [file, ...store]),
);

const asRecord = ({ isSynced, userId, ...fields }) => ({
    ...fields,
    ...(!isSynced && { pending: expect.anything() }),
});

// Where each migration must have put what a store of an earlier version held.
const MIGRATED = {
    'companion.plans 1': ({ plans }) => ({ owner: plans[1].userId, records: plans.map(asRecord) }),
    'companion.myArmies 1': ({ armies }) => ({ owner: null, records: armies.map(asRecord) }),
};

test.each(EXAMPLES)('%s: %s loads whole', async (_file, key, stored) => {
    const store = DEVICE_STORES.get(key);
    await AsyncStorage.setItem(key, JSON.stringify(stored));
    await store.persist.rehydrate();

    const expected = MIGRATED[`${key} ${stored.version}`]?.(stored.state) ?? stored.state;
    expect(store.getState()).toMatchObject(expected);
    expect(useSetAside.getState().problem).toBeNull();
});
