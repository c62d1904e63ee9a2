import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { test } from 'node:test';

import { openDatabase } from '../db/open.js';
import { runLine, scratchFolder } from '../testing/cli.js';
import { shellWord } from './terminal.js';

const COMMAND = [process.execPath, fileURLToPath(new URL('../cli.js', import.meta.url))];

test('a backup that runs out of room says so and leaves no file', async (t) => {
    const [DATA_DIR, folder] = [await scratchFolder(t), await scratchFolder(t)];
    await (await openDatabase({ dataDir: DATA_DIR })).destroy();

    const line = [...COMMAND, 'backup', `${folder}/copy`].map(shellWord).join(' ');
    const { code, stderr } = await runLine(`ulimit -f 100; ${line}`, { DATA_DIR });
    assert.equal(code, 1);
    assert.match(stderr, /No backup was saved/);
    assert.deepEqual(readdirSync(folder), []);
});
