import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import { HttpProblem } from '../http/HttpProblem.js';
import { FLAG, TEXT, shape } from '../http/answers.js';

const PATIENCE_MS = 2000;
const FRESH_MS = 1000;

const schema = {
    summary: 'Tells that the server is ready, and if it is a demo',
    description: 'Answers 503 `notReady` while the database does not answer.',
    access: 'anonymous',
    response: { 200: shape({ status: TEXT, demo: FLAG }) },
};

function isAnswering(db) {
    const asking = sql`select 1`.execute(db).then(Boolean, () => false);
    return Promise.race([asking, sleep(PATIENCE_MS, false, { ref: false })]);
}

export default async function healthRoutes(app) {
    // Every phone asks, so they share one probe.
    const probes = new LRUCache({ max: 1, ttl: FRESH_MS, fetchMethod: () => isAnswering(app.db) });

    app.get('/health', { schema }, async () => {
        if (!(await probes.fetch('database'))) throw new HttpProblem(503, 'notReady');
        return { status: 'ok', demo: Boolean(app.settings.demo) };
    });
}
