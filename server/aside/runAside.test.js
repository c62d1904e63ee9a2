import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RuleError } from '../../core/RuleError.js';
import { runAside } from './runAside.js';

const SOURCE = `
    export { readTag } from '${new URL('../../core/tags.js', import.meta.url)}';
    export const pid = () => process.pid;
    export const crash = () => process.exit(1);
    export const fail = () => null.field;`;
const TASKS = new URL(`data:text/javascript,${encodeURIComponent(SOURCE)}`);

test('a refusal and a fault come back as such, and the process is used again', async () => {
    const run = runAside(TASKS, { idleMs: 60_000 });
    const pid = await run('pid');
    assert.notEqual(pid, process.pid);
    await assert.rejects(run('readTag', '#abc!'), RuleError);
    await assert.rejects(run('fail'), /TypeError/);
    assert.equal(await run('pid'), pid);
});

test('a crash fails its own task only', async () => {
    const run = runAside(TASKS, { idleMs: 60_000 });
    const [crashed, next] = await Promise.allSettled([run('crash'), run('readTag', '2pp')]);
    assert.match(crashed.reason.message, /ended early/);
    assert.equal(next.value, '#2PP');
});

test('past the waiting limit, a task is refused at once', async () => {
    const run = runAside(TASKS, { waitingLimit: 1, idleMs: 0 });
    const outcomes = await Promise.allSettled([run('pid'), run('pid'), run('pid')]);
    assert.deepEqual(
        outcomes.map(({ reason }) => reason?.code),
        [undefined, undefined, 'serverBusy'],
    );
});

test('a third heavy process takes the place of the one that has rested longest', async () => {
    const [first, second, third] = [1, 2, 3].map(() => runAside(TASKS, { idleMs: 60_000 }));
    const small = runAside(TASKS, { idleMs: 60_000, isSmall: true });
    const before = [await small('pid'), await first('pid'), await second('pid')];
    await third('pid');

    assert.deepEqual([await small('pid'), await second('pid')], [before[0], before[2]]);
    assert.notEqual(await first('pid'), before[1]);
});
