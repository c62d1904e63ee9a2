// Renders the whole app, opened by a deep link, against a backend that the test describes.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';

import App from '../../App';
import { queryClient } from '../api/queryClient';
import { useSeenItems } from '../store/seenItems';
import { hideToast } from '../store/toasts';
import { DEVICE_STORES } from './deviceStores';

// A pending clean-up timer would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
    jest.clearAllMocks();
    queryClient.clear();
    hideToast();
    useSeenItems.setState(useSeenItems.getInitialState());
    DEVICE_STORES.forEach((store) => store.setState(store.getInitialState()));
    await AsyncStorage.clear();
});

export const refusal = (status, code, details) => ({ refusedWith: status, code, details });

/**
 * `routes` maps "GET /path" to an answer, or to a function of `{query, body}`. Any other call fails
 * as if offline. Gives the list of calls made.
 */
export function stubServer(routes = {}) {
    const calls = [];
    globalThis.fetch = async (address, { method, body, headers }) => {
        const url = new URL(address);
        const call = {
            route: `${method} ${decodeURIComponent(url.pathname)}`,
            query: Object.fromEntries(url.searchParams),
            body: typeof body === 'string' ? JSON.parse(body) : body,
            headers,
        };
        calls.push(call);
        const route = routes[call.route];
        if (route === undefined) throw new TypeError('Network request failed');

        const answer = typeof route === 'function' ? await route(call) : route;
        return { status: answer?.refusedWith ?? 200, text: async () => JSON.stringify(answer) };
    };
    return calls;
}

export function openApp(path, routes) {
    const calls = stubServer(routes);
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`clashcompanion:///app/${path}`);
    render(<App />);
    return calls;
}

export const listOf = (items) => ({ items, next: null });

export const profileOf = (changes) => ({
    id: 'user',
    email: 'player@example.com',
    displayName: 'Player',
    role: 'player',
    theme: 'system',
    language: 'system',
    adFree: false,
    ...changes,
});
