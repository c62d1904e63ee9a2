// The real app on a fresh database, with a clock that tests can move.
import { randomUUID } from 'node:crypto';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { startSession } from '../accounts/sessions.js';
import { buildApp } from '../app.js';
import { openDatabase } from '../db/open.js';
import { readSettings } from '../settings.js';
import { seedStarters } from '../start.js';
import { POSTGRES_URL, newMigratedDatabase } from './database.js';

/** Calls the API as one visitor. Each call resolves to `{status, body, headers}`. */
function clientWith(app, ownHeaders) {
    const call = (method) => async (url, payload, headers) => {
        const response = await app.inject({
            method,
            url,
            payload,
            headers: { ...ownHeaders, ...headers },
        });
        const isJson =
            response.headers['content-type']?.includes('json') &&
            !response.headers['content-encoding'];
        return {
            status: response.statusCode,
            headers: response.headers,
            body: isJson ? response.json() : response.rawPayload,
        };
    };
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    return Object.fromEntries(methods.map((method) => [method.toLowerCase(), call(method)]));
}

/**
 * `t` is the test, which closes the server. `env` holds settings, `starters` seeds the library, and
 * `at` stops the clock at a time; otherwise it runs. Other options go to `buildApp`. Timed jobs run
 * only through `runJob`.
 */
export async function startTestServer(t, { env = {}, starters = false, at, ...parts } = {}) {
    const settings = readSettings({ RATE_LIMIT: '0', ...env });
    const databaseUrl = settings.databaseUrl ?? (POSTGRES_URL && (await newMigratedDatabase()));
    const db = await openDatabase({ databaseUrl, dataDir: env.DATA_DIR });

    let skippedMs = 0;
    let clockErrorMs = 0;
    const now = () => new Date((at ? Date.parse(at) : Date.now()) + skippedMs + clockErrorMs);
    const uptimeMs = () => performance.now() + skippedMs;
    if (starters) await seedStarters(db, now());

    const app = buildApp({ db, settings, now, uptimeMs, ...parts });
    app.addHook('onClose', () => db.destroy());
    t.after(() => app.close());
    await app.ready();

    const withToken = (token) => clientWith(app, { authorization: `Bearer ${token}` });

    /** A signed-in client. It skips the slow password hash, so its password never matches. */
    async function signUp(columns = {}) {
        const id = randomUUID();
        const user = { id, email: `${id}@example.com`, displayName: 'Tester', passwordHash: '' };
        await db
            .insertInto('users')
            .values({ ...user, createdAt: now().toISOString(), ...columns })
            .execute();
        const token = await startSession(db, id, now());
        return { ...withToken(token), id, token };
    }
    const curator = await signUp({ role: 'curator' });

    async function addLayout(fields = {}) {
        const { status, body } = await curator.post('/layouts', {
            gameLink: madeUpLayoutLink(randomUUID()),
            title: 'Test layout',
            category: 'war',
            state: 'published',
            ...fields,
        });
        if (status !== 201) throw new Error(body.message);
        return body;
    }

    const newGuest = () => clientWith(app, { 'x-install-id': randomUUID() });
    return {
        app,
        db,
        databaseUrl,
        now,
        skip: (ms) => void (skippedMs += ms),
        /** Makes the machine's clock wrong by this much, while no time passes. */
        misSetClock: (ms) => void (clockErrorMs = ms),
        runJob: (name) =>
            app.jobs.find((job) => job.name === name).run(new AbortController().signal),
        guest: newGuest(),
        newGuest,
        curator,
        signUp,
        withToken,
        addLayout,
    };
}
