// SQLite overwrites a row that is deleted, but not the scraps of it that were left as it moved
// between pages. Only writing the file anew removes those.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

import { runAside } from '../aside/runAside.js';
import { placeOf, sqliteFileIn } from './open.js';

// Writes wait during a rewrite, so deleting account after account must not keep one running.
const REST_PER_WORK = 20;

const run = runAside(new URL('./rewriteFile.js', import.meta.url), { idleMs: 0, isSmall: true });

/** Notes, in the transaction that deletes, that there is something to erase. */
export const noteErasure = (trx) =>
    trx.insertInto('erasures').values({ id: randomUUID() }).execute();

/** Gives `erase()`, which erases what has been noted. While it rests, that waits for a later call. */
export function createEraser(db) {
    const { databaseUrl, dataDir } = placeOf(db) ?? {};
    const file = !databaseUrl && dataDir && sqliteFileIn(dataDir);
    let restsUntil = 0;

    return async function erase() {
        const noted = await db.selectFrom('erasures').select('id').limit(1000).execute();
        if (noted.length === 0) return;
        if (file) {
            await sql`pragma wal_checkpoint(truncate)`.execute(db);
            if (performance.now() < restsUntil) return;
            restsUntil = Infinity;
            let workMs = 0;
            try {
                workMs = await run('rewriteFile', file);
            } finally {
                restsUntil = performance.now() + REST_PER_WORK * workMs;
            }
        }
        const ids = noted.map(({ id }) => id);
        await db.deleteFrom('erasures').where('id', 'in', ids).execute();
    };
}
