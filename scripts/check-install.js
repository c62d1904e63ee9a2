// Installs the package outside the checkout, from its tarball and from git, and runs each.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';

import { printedHints, runLine, scratchFolder, spawnServer } from '../server/testing/cli.js';
import { ROOT } from './shell.js';

const npm = (cwd, ...args) =>
    execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'pipe'] });

const SOURCES = {
    'a tarball': (folder) =>
        join(folder, npm(ROOT, 'pack', '--silent', '--pack-destination', folder).trim()),
    'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

for (const [name, sourceFor] of Object.entries(SOURCES)) {
    test(`installed from ${name}, it serves the app and its layouts`, async (t) => {
        const folder = await scratchFolder(t);
        writeFileSync(join(folder, 'package.json'), '{}');
        npm(folder, 'install', sourceFor(folder));
        assert.equal(existsSync(join(folder, 'node_modules/expo')), false);

        const installed = () =>
            readdirSync(join(folder, 'node_modules/clash-companion'), { recursive: true });
        const before = installed();
        const HOME = await scratchFolder(t);
        const server = await spawnServer(
            t,
            { HOME },
            { cli: join(folder, 'node_modules/.bin/clash-companion') },
        );

        const [, script] = /src="([^"]+\.js)"/.exec(await (await fetch(server.address)).text());
        assert.equal((await fetch(server.address + script)).status, 200);
        assert.equal((await server.call('GET', '/layouts')).body.items.length, 30);

        const body = { email: 'ada@example.com', password: 'correct horse' };
        await server.call('POST', '/auth/register', { body });
        const { stdout } = await runLine(`${printedHints(server).curator} ${body.email}`, { HOME });
        assert.match(stdout, /is now a curator/);

        assert.deepEqual(installed(), before);
        assert.ok(existsSync(join(HOME, '.clash-companion')));
    });
}
