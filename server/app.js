import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';

import { FEATURES } from './features.js';
import { createGameClient } from './game/client.js';
import { HttpProblem } from './http/HttpProblem.js';
import { enforceAccess } from './http/access.js';
import { createAnswerCache } from './http/answerCache.js';
import { limitBulk } from './http/bulkLimit.js';
import { answerError } from './http/errors.js';
import { BODY_LIMIT, guardInput } from './http/input.js';
import { networkOf } from './http/network.js';
import { webApp } from './http/webApp.js';
import { USUAL_RATE_LIMIT } from './settings.js';
import { addSettledClock } from './settledClock.js';
import { finishRequestsOnClose } from './shutdown.js';

async function api(app, { uptimeMs }) {
    if (app.settings.rateLimit > 0) {
        await app.register(rateLimit, {
            max: app.settings.rateLimit,
            timeWindow: '1 minute',
            keyGenerator: networkOf,
            addHeadersOnExceeding: {
                'x-ratelimit-limit': false,
                'x-ratelimit-remaining': false,
                'x-ratelimit-reset': false,
            },
            errorResponseBuilder: () => new HttpProblem(429, 'rateLimited'),
        });
        limitBulk(app, uptimeMs, Math.max(1, app.settings.rateLimit / USUAL_RATE_LIMIT));
    }
    await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
    guardInput(app);
    enforceAccess(app);
    for (const feature of FEATURES) app.register(feature);
}

/**
 * Builds the server without listening or starting timers. Features find what they share on the
 * app: `db`, `settings`, `now()`, `settledNow()` for whatever expires, the `answers` cache, the
 * `game` API, and `jobs` to run on a timer.
 */
export function buildApp({
    db,
    settings,
    now = () => new Date(),
    uptimeMs = () => performance.now(),
    gameLimits,
    logger = false,
}) {
    const app = Fastify({
        logger,
        // Only faults are logged, so a logger and an id for each request would be wasted work.
        childLoggerFactory: (parent) => parent,
        bodyLimit: BODY_LIMIT,
        requestTimeout: 120_000,
        trustProxy: settings.trustProxy,
        forceCloseConnections: true,
        frameworkErrors: answerError,
    });

    app.decorate('db', db);
    app.decorate('settings', settings);
    app.decorate('now', now);
    app.decorate('answers', createAnswerCache());
    app.decorate('game', createGameClient({ settings, now, limits: gameLimits }));
    app.decorate('jobs', []);
    addSettledClock(app, uptimeMs);
    finishRequestsOnClose(app);

    app.setErrorHandler(answerError);
    app.setNotFoundHandler(async () => {
        throw new HttpProblem(404, 'notFound');
    });
    app.addHook('onRequest', (request, reply, done) => {
        reply.header('x-content-type-options', 'nosniff');
        if (request.protocol === 'https')
            reply.header('strict-transport-security', 'max-age=31536000');
        if (request.headers.authorization) reply.header('cache-control', 'no-store');
        done();
    });
    // Any origin is safe: sessions travel in a header, never in a cookie.
    app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });

    app.register(api, { uptimeMs });
    app.register(webApp);
    return app;
}
