import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, isoAfter } from '../core/time.js';
import { freshInstall } from './testing/cli.js';
import { startTestServer } from './testing/testServer.js';

const TODAY = '2027-03-01T12:00:00.000Z';
const YEAR_MS = 365 * DAY_MS;

const daysBehind = ({ app, now }) => Math.round((now() - app.settledNow()) / DAY_MS);
const runEveryJob = ({ app, runJob }) => Promise.all(app.jobs.map(({ name }) => runJob(name)));

test('a start with the clock a year ahead signs nobody out, then or later', async (t) => {
    const env = await freshInstall(t);
    const first = await startTestServer(t, { env, at: TODAY });
    const { token } = await first.signUp();
    await runEveryJob(first);

    for (const at of [isoAfter(TODAY, YEAR_MS), isoAfter(TODAY, YEAR_MS), TODAY]) {
        const server = await startTestServer(t, { env, at });
        await runEveryJob(server);
        assert.equal((await server.withToken(token).get('/favourites')).status, 200);
    }
});

test('it keeps up with time that passes, and catches up with a leap that stays', async (t) => {
    const server = await startTestServer(t, { at: TODAY });
    server.skip(YEAR_MS);
    assert.equal(daysBehind(server), 0);

    server.misSetClock(30 * DAY_MS);
    assert.equal(daysBehind(server), 30);
    server.skip(20 * DAY_MS);
    assert.equal(daysBehind(server), 10);
    server.skip(10 * DAY_MS);
    assert.equal(daysBehind(server), 0);
});

test('a clock that is set back and then put right leaves no lag', async (t) => {
    const server = await startTestServer(t, { at: TODAY });
    server.misSetClock(-YEAR_MS);
    await server.runJob('clock');
    server.misSetClock(0);
    assert.equal(daysBehind(server), 0);
});
