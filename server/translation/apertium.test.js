// These put a script of their own on the PATH, so they pass with or without Apertium.
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { findOnPath } from '../testing/programs.js';
import { startTestServer } from '../testing/testServer.js';
import { runApertium } from './apertiumProcess.js';

const ENGLISH = 'We are going to attack their village together this evening';

// It signs each text with the direction, and its Italian direction is broken.
const SIGNING = `case "$*" in
    -l) echo eco-es-fr eng-spa es-fr ita-spa ;;
    *ita-spa) ;;
    *) cat /dev/stdin; printf ' [%s]' "$2" ;;
esac`;

/** Leaves on the PATH only `cat`, `sleep` and, with a `script`, an `apertium` that runs it. */
function usePath(t, script) {
    const folder = mkdtempSync(join(tmpdir(), 'apertium-'));
    for (const name of ['cat', 'sleep']) symlinkSync(findOnPath(name), join(folder, name));
    if (script) writeFileSync(join(folder, 'apertium'), `#!/bin/sh\n${script}\n`, { mode: 0o755 });

    const ownPath = process.env.PATH;
    process.env.PATH = folder;
    t.after(() => {
        process.env.PATH = ownPath;
        rmSync(folder, { recursive: true });
    });
    return folder;
}

test('with no engine, there are no languages and translation is not set up', async (t) => {
    const { guest } = await startTestServer(t);
    usePath(t);
    assert.deepEqual((await guest.get('/translate/languages')).body.items, []);

    const { status, body } = await guest.post('/translate', { text: 'Hello', target: 'es' });
    assert.deepEqual([status, body.code], [503, 'translationNotSetUp']);
});

test('a pair without a direction of its own goes through a third language', async (t) => {
    const { guest } = await startTestServer(t);
    usePath(t, SIGNING);
    const text = `${ENGLISH} $(echo 1) \`echo 2\` "; -l #2PP \ue005`;

    const { body } = await guest.post('/translate', { text, target: 'fr' });
    assert.equal(body.result, `${text} [eng-spa] [es-fr]`);
});

test('a direction that does not run is left out, and its language is named', async (t) => {
    const { guest } = await startTestServer(t);
    usePath(t, SIGNING);
    const { items } = (await guest.get('/translate/languages')).body;
    assert.deepEqual(
        items.map(({ name }) => name),
        ['French', 'Spanish'],
    );

    const text = 'Il nostro clan ha bisogno di giocatori attivi per la guerra';
    assert.match((await guest.post('/translate', { text, target: 'es' })).body.message, /Italian/);
});

test('giving up ends every program of the pipeline', async (t) => {
    // The run settles only when all that hold its output have ended.
    const folder = usePath(t, ': > "$0.started"; sleep 600 | cat');
    const giveUp = new AbortController();
    const run = runApertium(['eng-spa'], 'Hello', giveUp.signal);

    while (!existsSync(join(folder, 'apertium.started'))) await sleep(20);
    giveUp.abort();
    await assert.rejects(run, /gave no translation/);
});
