// Large requests and answers are charged to their network by size, since one of them can cost as
// much as a thousand lists. A network that has spent its allowance waits; its small calls do not.
import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';

import { HttpProblem } from './HttpProblem.js';
import { networkOf } from './network.js';

export const LARGE_BYTES = 16 * 1024;
// The fullest account, read or sent whole, fits the allowance.
export const ALLOWANCE_BYTES = 8 * 1024 ** 2;
export const BYTES_A_SECOND = 200 * 1024;
const LONGEST_WAIT_MS = 3000;

// Curators are trusted, and an upload waits in a queue of its own.
const isExempt = ({ schema }) => schema?.access === 'curator' || schema?.consumes;

/** `scale` multiplies the allowance and its rate. */
export function limitBulk(app, uptimeMs, scale = 1) {
    const msFor = (bytes) => (1000 * bytes) / BYTES_A_SECOND / scale;
    // By network: when its spending will have been made up for, and each route's last large answer.
    const ledgers = new LRUCache({
        max: 10_000,
        memoMethod: () => ({ paidAt: 0, answerBytes: new Map() }),
    });
    const routeOf = (request) => `${request.method} ${request.routeOptions.url}`;

    function charge(ledger, bytes) {
        ledger.paidAt = Math.max(ledger.paidAt, uptimeMs()) + msFor(bytes);
    }

    app.decorateRequest('chargedBytes', 0);

    // An answer is charged ahead at the size of the last, so that calls sent together are spaced.
    app.addHook('preHandler', (request, reply, done) => {
        const bytes =
            bodyBytes(request) +
            (ledgers.get(networkOf(request))?.answerBytes.get(routeOf(request)) ?? 0);
        if (bytes < LARGE_BYTES || isExempt(request.routeOptions)) return done();

        const ledger = ledgers.memo(networkOf(request));
        const waitMs = ledger.paidAt - uptimeMs() - msFor(scale * ALLOWANCE_BYTES);
        if (waitMs > LONGEST_WAIT_MS) {
            reply.header('retry-after', Math.ceil(waitMs / 1000));
            return done(new HttpProblem(429, 'rateLimited'));
        }
        charge(ledger, bytes);
        request.chargedBytes = bytes;
        if (waitMs > 0) sleep(waitMs).then(done);
        else done();
    });

    // JSON that was made for this request is a string. Pictures and cached lists cost next to nothing.
    app.addHook('onSend', (request, reply, payload, done) => {
        const answered = typeof payload === 'string' ? payload.length : 0;
        const matters = answered >= LARGE_BYTES || request.chargedBytes > 0;
        if (matters && !isExempt(request.routeOptions)) {
            const ledger = ledgers.memo(networkOf(request));
            charge(ledger, bodyBytes(request) + answered - request.chargedBytes);
            ledger.answerBytes.set(routeOf(request), answered);
        }
        done();
    });
}

/** A body that is sent in chunks states no length. */
function bodyBytes({ headers, body }) {
    if (body === undefined) return 0;
    return Number(headers['content-length'] ?? JSON.stringify(body).length);
}
