import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { scratchFolder } from '../testing/cli.js';
import { POSTGRES_URL } from '../testing/database.js';
import { startTestServer } from '../testing/testServer.js';

if (!POSTGRES_URL) {
    test("after Delete account, none of its text is in SQLite's files", async (t) => {
        const DATA_DIR = await scratchFolder(t);
        const { signUp, db } = await startTestServer(t, { env: { DATA_DIR } });
        const players = { leaving: await signUp(), staying: await signUp() };
        const ids = Array.from({ length: 20 }, () => randomUUID());

        // Edits of several sizes, so that rows move between pages and spill over them.
        for (const size of [1, 900, 30]) {
            for (const [index, id] of ids.entries()) {
                for (const [who, player] of Object.entries(players)) {
                    const inputs = { note: `${who} secret`.repeat(size + index) };
                    await player.put('/plans', {
                        id,
                        tool: 'potion',
                        name: `${who} secret`,
                        inputs,
                    });
                }
            }
        }
        await players.leaving.delete('/account');
        // On a busy machine, the answer comes before the file has been written anew.
        while (await db.selectFrom('erasures').selectAll().executeTakeFirst()) await sleep(50);

        const stored = readdirSync(DATA_DIR).map((name) => readFileSync(join(DATA_DIR, name)));
        const holds = (text) => stored.some((bytes) => bytes.includes(text));
        assert.deepEqual(
            [holds('staying secret'), holds('leaving secret'), holds(players.leaving.id)],
            [true, false, false],
        );
    });
}
