import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { HOUR_MS, isoAfter } from '../../core/time.js';
import { countRows } from '../db/helpers.js';
import { migrations } from '../db/migrations/index.js';
import { sqliteFileIn } from '../db/open.js';
import { seedStarters } from '../start.js';
import { freshInstall } from '../testing/cli.js';
import { startTestServer } from '../testing/testServer.js';
import { layoutShelf } from './shelf.js';

const starters = await layoutShelf.starters();

test('a link that a curator replaced does not come in with later starters', async (t) => {
    const { db, now, curator, addLayout } = await startTestServer(t);
    const { id } = await addLayout({ gameLink: starters.find(({ edition }) => edition).gameLink });
    await curator.patch(`/layouts/${id}`, { gameLink: madeUpLayoutLink('fresh') });

    await seedStarters(db, now());
    assert.equal(await countRows(db.selectFrom('layouts')), 1 + 557);
});

const openUnmigrated = ({ DATA_DIR, DATABASE_URL }) =>
    new Kysely({
        dialect: DATABASE_URL
            ? new PostgresDialect({ pool: new pg.Pool({ connectionString: DATABASE_URL }) })
            : new SqliteDialect({ database: new Sqlite(sqliteFileIn(DATA_DIR)) }),
    });

/** A library as the first release left it: three starters, an import and a curator's own layout. */
async function installFirstRelease(t, time) {
    const env = await freshInstall(t);
    const db = openUnmigrated(env);
    const provider = { getMigrations: async () => migrations };
    await new Migrator({ db, provider }).migrateTo('008-console-indexes');

    function row(fields, msBefore, more) {
        const { note, listedOn, ...columns } = layoutShelf.toColumns(fields);
        const publishedAt = isoAfter(time, -msBefore);
        const stamps = { state: 'published', publishedAt, updatedAt: publishedAt };
        return { ...columns, ...stamps, id: randomUUID(), searchText: 'as it was', ...more };
    }
    const madeUp = (title) => ({ title, category: 'farming', gameLink: madeUpLayoutLink(title) });
    const [kept, retired, relinked] = starters.filter(({ edition }) => !edition);
    const rows = [
        row(kept, 0),
        row(retired, 1, { state: 'retired' }),
        row({ ...relinked, gameLink: madeUpLayoutLink('relinked') }, 2),
        row(madeUp('Imported one'), -HOUR_MS),
        row(madeUp('Imported two'), -HOUR_MS + 3),
        row(madeUp('Own'), -2 * HOUR_MS),
    ];
    await db.insertInto('layouts').values(rows).execute();
    await db.insertInto('seeds').values({ name: 'layouts' }).execute();
    await db.destroy();
    return { env, ids: rows.map(({ id }) => id), kept };
}

test("the first release's library gains the later starters once, its dates and its search", async (t) => {
    const { env, ids, kept } = await installFirstRelease(t, '2027-03-10T08:00:00Z');
    const at = '2027-03-10T12:00:00Z';
    const { db, now, guest, curator } = await startTestServer(t, { env, at, starters: true });
    await seedStarters(db, now());
    assert.equal(await countRows(db.selectFrom('layouts')), ids.length + 310);

    const answers = await Promise.all(ids.map((id) => curator.get(`/layouts/${id}`)));
    const items = answers.map(({ body }) => body);
    assert.deepEqual(
        items.filter(({ newSince }) => newSince).map(({ title }) => title),
        ['Own'],
    );
    assert.deepEqual(
        [items[0].listedOn, items[1].state, items[3].listedOn, items[5].listedOn],
        [kept.listedOn, 'retired', null, '2027-03-10'],
    );
    assert.equal((await guest.get('/layouts?q=imported+Farmen')).body.items.length, 2);
});
