import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, focusManager, notifyManager } from '@tanstack/react-query';

import { DAY_MS } from '../../core/time.js';
import { CACHE_PREFIX, cacheStorage } from '../lib/deviceStorage';
import { onReturn } from '../lib/shell';

const seenCache = createQueryPersister({
    storage: cacheStorage,
    prefix: CACHE_PREFIX,
    maxAge: 7 * DAY_MS,
    // Raise this when a cached answer changes shape.
    buster: '2',
});

/** Query options that show the last answer at once, and offline, for 7 days. */
export const KEPT_FOR_OFFLINE = { persister: seenCache.persisterFn };

export const dropExpiredAnswers = seenCache.persisterGc;

// Left to itself it listens to a browser's page, and a phone would never refresh what it shows.
focusManager.setEventListener(onReturn);

// By default a timer tells components, and a double tap's second half can come before it.
notifyManager.setScheduler(queueMicrotask);

// Whether we are online is decided by trying: the device's own flag is often wrong.
export const queryClient = new QueryClient({
    defaultOptions: {
        queries: { networkMode: 'always', retry: false },
        mutations: { networkMode: 'always' },
    },
});

/** Gives a query an answer that was fetched outside it, which its `persister` would never see. */
export function keepAnswer(queryKey, answer) {
    queryClient.setQueryData(queryKey, answer);
    seenCache.persistQueryByKey(queryKey, queryClient);
}
