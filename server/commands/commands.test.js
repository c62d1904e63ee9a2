import assert from 'node:assert/strict';
import { copyFile, readdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { sqliteFileIn } from '../db/open.js';
import {
    freshInstall,
    printedHints,
    runCli,
    runLine,
    scratchFolder,
    spawnServer,
} from '../testing/cli.js';
import { POSTGRES_URL } from '../testing/database.js';
import { findPostgres } from '../testing/programs.js';

const ADA = { email: 'ada@example.com', password: 'correct horse' };

test('a first start tells how to become curator, and its commands work as printed', async (t) => {
    const { DATABASE_URL, DATA_DIR } = await freshInstall(t);
    const env = { DATABASE_URL, DATA_DIR: join(DATA_DIR, "Ada's data") };
    const server = await spawnServer(t, env);
    const hints = printedHints(server);
    const inAnotherTerminal = (line) => runLine(line, { DATABASE_URL, HOME: DATA_DIR });

    const becomeCurator = () => inAnotherTerminal(`${hints.curator} ' Ada@Example.com'`);
    assert.match((await becomeCurator()).stderr, /Register it in the app first/);
    const { token } = (await server.call('POST', '/auth/register', { body: ADA })).body;
    assert.equal((await becomeCurator()).code, 0);
    assert.equal((await server.call('GET', '/account', { token })).body.role, 'curator');
    // Without --help it would download from the publishers.
    assert.match(
        (await inAnotherTerminal(`${hints.pictures} --help`)).stdout,
        /Usage: .* pictures/,
    );

    await server.stop();
    assert.doesNotMatch((await spawnServer(t, env)).output(), /no curator/);
});

test('a mistyped DATA_DIR is said to hold no database, and only import makes one', async (t) => {
    const folder = await scratchFolder(t);
    const env = { DATA_DIR: join(folder, 'mistyped') };
    const commands = [
        ['curator', ADA.email],
        ['password', ADA.email],
        ['backup', join(folder, 'x')],
    ];
    for (const { code, stderr } of await Promise.all(commands.map((args) => runCli(args, env)))) {
        assert.equal(code, 1);
        assert.match(stderr, /no database in .*mistyped/);
    }
    assert.deepEqual(await readdir(folder), []);

    const file = join(folder, 'links.txt');
    await writeFile(file, madeUpLayoutLink('new'));
    assert.match((await runCli(['import', file], env)).stdout, /mistyped, so a new one was made/);
    assert.doesNotMatch((await runCli(['import', file], env)).stdout, /new one/);
});

test('a password reset signs the account out, and the new password works', async (t) => {
    const env = await freshInstall(t);
    const { call } = await spawnServer(t, env);
    const { token } = (await call('POST', '/auth/register', { body: ADA })).body;

    const [, password] = /New password: (\S+)/.exec(
        (await runCli(['password', ADA.email], env)).stdout,
    );
    assert.equal((await call('GET', '/account', { token })).status, 401);
    assert.equal((await call('POST', '/auth/login', { body: ADA })).status, 401);
    assert.equal((await call('POST', '/auth/login', { body: { ...ADA, password } })).status, 200);
});

test('a backup of a running SQLite server restores, and overwrites no file', async (t) => {
    const env = { DATA_DIR: await scratchFolder(t) };
    const { token } = (
        await (await spawnServer(t, env)).call('POST', '/auth/register', { body: ADA })
    ).body;
    const file = join(await scratchFolder(t), "today's backup.sqlite");
    assert.equal((await runCli(['backup', file], env)).code, 0);
    assert.match((await runCli(['backup', file], env)).stderr, /already exists/);
    assert.match((await runCli(['backup', join(`${file}s`, 'x')], env)).stderr, /no folder/);
    assert.equal((await stat(file)).mode & 0o777, 0o600);

    const DATA_DIR = await scratchFolder(t);
    await copyFile(file, sqliteFileIn(DATA_DIR));
    const { call } = await spawnServer(t, { DATA_DIR });
    assert.equal((await call('GET', '/account', { token })).body.email, ADA.email);
});

test('a backup of PostgreSQL is pointed to its own tools, without the password', async () => {
    const { code, stderr } = await runCli(['backup', 'out'], {
        DATABASE_URL: 'postgres://me:secret@127.0.0.1:1/db',
    });
    assert.equal(code, 1);
    assert.match(stderr, /pg_dump/);
    assert.doesNotMatch(stderr, /secret/);
});

if (POSTGRES_URL) {
    test('the pg_dump line that it prints makes a backup that restores', async (t) => {
        const env = { ...(await freshInstall(t)), PATH: `${findPostgres()}:${process.env.PATH}` };
        const server = await spawnServer(t, env);
        const { token } = (await server.call('POST', '/auth/register', { body: ADA })).body;
        const file = join(env.DATA_DIR, "today's backup.dump");
        const [, line] = /Run: (.+)/.exec((await runCli(['backup', file], env)).stderr);
        assert.equal((await runLine(line, env)).code, 0);

        const restored = await freshInstall(t);
        const restore = `pg_restore --no-owner --dbname=${restored.DATABASE_URL} "${file}"`;
        assert.equal((await runLine(restore, env)).code, 0);
        const { call } = await spawnServer(t, restored);
        assert.equal((await call('GET', '/account', { token })).body.email, ADA.email);
    });
}

test('a bad setting or a busy port stops the server with its cause', async (t) => {
    const env = await freshInstall(t);
    assert.match(
        (await runCli(['serve'], { ...env, PORT: 'eighty' })).stderr,
        /PORT must be a whole number/,
    );

    const PORT = new URL((await spawnServer(t, env)).address).port;
    assert.match((await runCli(['serve'], { ...env, PORT })).stderr, /is in use/);
});

test('the demo says that it is one, has a curator, and leaves the real data alone', async (t) => {
    const env = await freshInstall(t);
    const demo = await spawnServer(t, env, { command: 'demo' });
    const [, email, password] = /Curator: +(\S+)\s+Password: (\S+)/.exec(demo.output());

    assert.equal((await demo.call('GET', '/health')).body.demo, true);
    assert.equal(
        (await demo.call('POST', '/auth/login', { body: { email, password } })).body.profile.role,
        'curator',
    );
    const absence = env.DATABASE_URL ? /No account/ : /no database/;
    assert.match((await runCli(['password', email], env)).stderr, absence);
});
