// Walks every route that the app declares, so a new one is covered without being listed here.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { listRoutes } from './testing/routeList.js';
import { sampleRequest } from './testing/sampleRequest.js';
import { startTestServer } from './testing/testServer.js';

const routes = await listRoutes();
const nameOf = ({ method, url }) => `${method} ${url}`;

// The status that each visitor is stopped with. Anyone not named gets through.
const STOPPED = {
    anonymous: {},
    guestOrPlayer: {},
    player: { guest: 401, expired: 401 },
    curator: { guest: 403, expired: 401, player: 403, 'another player': 403 },
};
const GUARD_CODES = ['signInRequired', 'sessionEnded', 'curatorsOnly'];

test('every route lets in exactly the visitors that it states', async (t) => {
    const { guest, signUp, withToken } = await startTestServer(t);
    for (const route of routes) {
        // New accounts each time, since some routes sign out or delete the caller.
        const visitors = {
            guest,
            expired: withToken(randomUUID()),
            player: await signUp(),
            'another player': await signUp({ adFree: 1 }),
            curator: await signUp({ role: 'curator' }),
        };
        const { method, url, body } = sampleRequest(route);
        for (const [who, client] of Object.entries(visitors)) {
            const answer = await client[method](url, body);
            const stoppedWith = GUARD_CODES.includes(answer.body.code) ? answer.status : undefined;
            assert.equal(
                stoppedWith,
                STOPPED[route.schema.access][who],
                `${nameOf(route)} as ${who}`,
            );
            assert.notEqual(answer.status, 500, `${nameOf(route)} as ${who}`);
        }
    }
});

test('only these routes take writes from guests', () => {
    const open = routes.filter(
        ({ method, schema }) =>
            method !== 'GET' && ['anonymous', 'guestOrPlayer'].includes(schema.access),
    );
    assert.deepEqual(open.map(nameOf).sort(), [
        'POST /armies/:id/copy',
        'POST /armies/check',
        'POST /auth/login',
        'POST /auth/register',
        'POST /favourites/lookup',
        'POST /layouts/:id/confirm',
        'POST /layouts/:id/copy',
        'POST /layouts/:id/report',
        'POST /layouts/check',
        'POST /translate',
    ]);
});

test("the console's routes are all for curators", () => {
    const ofConsole = routes.filter(({ url }) => url.startsWith('/console'));
    assert.ok(ofConsole.length > 0);
    assert.deepEqual(ofConsole.filter(({ schema }) => schema.access !== 'curator').map(nameOf), []);
});
