// The game's API for tests: the demo's stand-in, with failures on demand and a list of requests.
import { startStandIn } from '../demo/standIn.js';

export * from '../demo/invented.js';
export { inventLeague } from '../demo/inventedLeague.js';
export { GAME_PATHS } from '../demo/standIn.js';

const refusal = (status, reason, message) => ({ status, body: { reason, message } });

const FAILURES = {
    notFound: refusal(404, 'notFound'),
    privateLog: refusal(403, 'accessDenied'),
    badKey: refusal(403, 'accessDenied', 'Invalid authorization'),
    wrongAddress: refusal(403, 'accessDenied.invalidIp', 'Invalid authorization: not from this IP'),
    throttled: refusal(429, 'requestThrottled', 'Request was throttled'),
    maintenance: refusal(503, 'inMaintenance', 'API is currently in maintenance'),
    fault: refusal(500, 'unknownException'),
    htmlPage: { status: 502, body: '<html><body>Bad Gateway</body></html>' },
    gatewayTimeout: { status: 504, body: 'timeout' },
    silence: new Promise(() => {}),
};

const EVERY_PATH = '*';

/**
 * Has the stand-in's `set`, `remove`, `addPlayer`, `addClan` and `addLeague`. `env` is for
 * `startTestServer`, and `requests` lists the paths asked for. Answers stay fresh for `maxAge`
 * seconds on the server's clock; 0 makes every look-up ask again. `onRequest(path)` is awaited.
 */
export async function startMockGame(t, { maxAge, onRequest } = {}) {
    const requests = [];
    const failures = new Map();
    const standIn = await startStandIn({
        maxAge,
        async intercept(path) {
            requests.push(path);
            await onRequest?.(path);
            return FAILURES[failures.get(path) ?? failures.get(EVERY_PATH)];
        },
    });
    t.after(standIn.close);

    return {
        ...standIn,
        env: { GAME_API_URL: standIn.url, GAME_API_KEY: standIn.key },
        requests,
        /** Fails one path, or all, in one of the ways of FAILURES until `recover`. */
        fail: (failure, path = EVERY_PATH) => void failures.set(path, failure),
        recover: () => failures.clear(),
    };
}
