import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findPostgres } from './programs.js';

async function freePort() {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const { port } = probe.address();
    await once(probe.close(), 'close');
    return port;
}

// PostgreSQL refuses to run as root.
function serverUser() {
    if (process.getuid?.() !== 0) return {};
    const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
    return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Starts a throwaway cluster on loopback, and gives its `url` and `stop`. */
export async function startPostgres({ waitsForDisk = true } = {}) {
    const folder = mkdtempSync(join(tmpdir(), 'companion-postgres-'));
    const user = serverUser();
    if (user.uid) chownSync(folder, user.uid, user.gid);
    const run = (program, ...args) =>
        execFileSync(join(findPostgres(), program), ['-D', folder, ...args], {
            ...user,
            cwd: folder,
            stdio: 'ignore',
        });

    const port = await freePort();
    run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
    const options = `-p ${port} -h 127.0.0.1 -k "" -N 300 -c fsync=${waitsForDisk}`;
    run('pg_ctl', '-w', '-l', 'log', '-o', options, 'start');
    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        stop() {
            run('pg_ctl', '-m', 'immediate', 'stop');
            rmSync(folder, { recursive: true, force: true });
        },
    };
}
