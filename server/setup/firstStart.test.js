// The real `serve` command on the starters, with every picture address pointed at a mock first.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eventually } from '../../e2e/support/page.js';
import { openDatabase } from '../db/open.js';
import { seedStarters } from '../start.js';
import { freshInstall, printedHints, spawnServer } from '../testing/cli.js';
import { gate, pointPicturesAt, startPublisher } from '../testing/publisher.js';
import { plainPicture } from '../testing/uploads.js';

const PICTURE = await plainPicture(160, 90).png().toBuffer();
const QUESTION = /\[Y\/n\] /;
const CONTROL_C = '\x03';

async function installWithMock(t) {
    const { handle, release } = gate((response) => response.end(PICTURE));
    const { origin, asked } = await startPublisher(t, {}, handle);
    const env = await freshInstall(t);
    const db = await openDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL });
    await seedStarters(db, new Date());
    await pointPicturesAt(db, origin);
    await db.destroy();
    return { env, asked, release };
}

async function interrupt(server) {
    server.type(CONTROL_C);
    assert.deepEqual(await server.exited, [0, null]);
}

test('one Enter, and a guest finds a pictured base by its traits and copies it', async (t) => {
    const { env, asked, release } = await installWithMock(t);
    const server = await spawnServer(t, env, { inTerminal: true });
    await server.waitForOutput(QUESTION);
    assert.match(server.output(), /127\.0\.0\.1 \(545\)\s+Download them now, about 140 MB\?/);

    const list = async () => {
        const path = '/layouts?village=main&level=17&category=war&trait=anti-air';
        return (await server.call('GET', path)).body.items;
    };
    assert.ok((await list()).length > 0);
    assert.deepEqual(asked, []);

    server.type('\n');
    release(30);
    const [layout] = await eventually(async () => {
        const layouts = await list();
        assert.ok(layouts[0].thumbUrl);
        return layouts;
    });
    assert.ok(asked.slice(0, 4).every((path) => path.startsWith('/main/17/')));
    assert.equal((await fetch(server.address + layout.thumbUrl)).status, 200);
    const copy = await server.call('POST', `/layouts/${layout.id}/copy`, { installId: 'guest' });
    assert.deepEqual(copy.body, { counted: true, copyCount: 1 });

    await interrupt(server);
    assert.match(server.output(), /To fetch the rest/);
});

test('without a terminal or a yes nothing is fetched, and a no is not asked again', async (t) => {
    const { env, asked } = await installWithMock(t);
    const unattended = await spawnServer(t, env);
    unattended.type('\n');
    assert.match(printedHints(unattended).pictures, /pictures$/);
    await unattended.stop();

    const unanswered = await spawnServer(t, env, { inTerminal: true });
    await unanswered.waitForOutput(QUESTION);
    await interrupt(unanswered);

    const declined = await spawnServer(t, env, { inTerminal: true });
    await declined.waitForOutput(QUESTION);
    declined.type('what?\n');
    await declined.waitForOutput(/Press Enter for yes/);
    declined.type('No\n');
    await declined.waitForOutput(/Nothing is downloaded/);
    await interrupt(declined);

    const next = await spawnServer(t, env, { inTerminal: true });
    await next.waitForOutput(/Layouts without their picture: 545/);
    const body = { email: 'ada@example.com', password: 'correct horse' };
    const { token } = (await next.call('POST', '/auth/register', { body })).body;
    const made = await next.call('POST', `/invitations/${printedHints(next).invitation}`, {
        token,
    });
    assert.equal(made.body.role, 'curator');
    await interrupt(next);
    assert.doesNotMatch(next.output(), QUESTION);
    assert.deepEqual(asked, []);
});
