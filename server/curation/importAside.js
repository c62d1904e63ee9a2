// An import is a second or more of solid work, so it gets a thread and a connection of its own.
import { dirname } from 'node:path';
import { SqliteAdapter, sql } from 'kysely';
import { Piscina } from 'piscina';

import { RuleError } from '../../core/RuleError.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { importLayouts } from './importLayouts.js';

const WAITING_LIMIT = 4;

const worker = new Piscina({
    filename: new URL('./importWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 1000,
    niceIncrement: 10,
    // The default lets short-lived garbage grow the whole server by tens of megabytes.
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
});

/** Where a second connection finds this database. One in memory, as in the demo, has no place. */
async function placeOf({ db, settings: { databaseUrl } }) {
    if (!(db.getExecutor().adapter instanceof SqliteAdapter)) return databaseUrl && { databaseUrl };
    const { rows } = await sql`select file from pragma_database_list where name = 'main'`.execute(
        db,
    );
    return rows[0].file && { dataDir: dirname(rows[0].file) };
}

/** Runs an import without holding up the server, and gives its report as JSON text. */
export async function importAside(app, bytes, options) {
    const now = app.now();
    const place = await placeOf(app);
    if (!place) return JSON.stringify(await importLayouts(app.db, bytes, options, now));

    if (worker.queueSize >= WAITING_LIMIT) throw new HttpProblem(429, 'serverBusy');
    const { json, refusal } = await worker.run({ place, bytes, options, now });
    if (refusal) throw new RuleError(...refusal);
    return json;
}
