// Runs the package's command as an operator would, on a data folder of its own.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { shellWord } from '../commands/terminal.js';
import { POSTGRES_URL, newPostgresDatabase } from './database.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

// Only the PATH is inherited, so a developer's own settings never reach a test.
const environment = (env) => ({ PATH: process.env.PATH, ...env });

export async function scratchFolder(t) {
    const folder = await mkdtemp(join(tmpdir(), 'companion-'));
    t.after(() => rm(folder, { recursive: true, force: true, maxRetries: 3 }));
    return folder;
}

/** Settings for a new installation on the database that the suite is running on. */
export const freshInstall = async (t) => ({
    DATA_DIR: await scratchFolder(t),
    ...(POSTGRES_URL && { DATABASE_URL: await newPostgresDatabase() }),
});

const runProgram = (program, args, options) =>
    new Promise((resolve) => {
        execFile(program, args, { maxBuffer: 2 ** 26, ...options }, (error, stdout, stderr) =>
            resolve({ code: error?.code ?? 0, stdout, stderr }),
        );
    });

export const runCli = (args, env) =>
    runProgram(process.execPath, [CLI, ...args], { env: environment(env) });

/** Runs a line as if pasted into a shell that stands in another folder. */
export const runLine = (line, env) =>
    runProgram('sh', ['-c', line], { env: environment(env), cwd: tmpdir() });

/** The commands that a server suggested as it started. */
export const printedHints = ({ output }) => ({
    curator: /^ +(.+ curator) <your email>/m.exec(output())[1],
    invitation: /\/app\/setup\/(\w+)/.exec(output())[1],
    pictures: /^ +(.+ pictures)$/m.exec(output())[1],
});

/** The command line that runs `words` in a pseudo-terminal, which the `script` program makes. */
const inPseudoTerminal = (words) =>
    process.platform === 'darwin'
        ? ['script', '-q', '/dev/null', ...words]
        : ['script', '-qec', `exec ${words.map(shellWord).join(' ')}`, '/dev/null'];

/**
 * Starts `serve` or `demo` on a free port, and resolves once it has printed its address. One that
 * is `inTerminal` asks to download pictures, so give it a database that names only a mock.
 */
export async function spawnServer(t, env, { command = 'serve', cli = CLI, inTerminal } = {}) {
    const words = [process.execPath, cli, command];
    const [program, ...args] = inTerminal ? inPseudoTerminal(words) : words;
    const child = spawn(program, args, { env: environment({ PORT: '0', ...env }) });
    const exited = once(child, 'exit');
    const stop = (signal = 'SIGTERM') => child.kill(signal) && exited;
    t.after(() => stop('SIGKILL'));

    let output = '';
    const address = await new Promise((resolve, reject) => {
        const listen = (chunk) => {
            output += chunk;
            const [, found] = /running at (\S+)\r?\n/.exec(output) ?? [];
            if (found) resolve(found);
        };
        child.stdout.on('data', listen);
        child.stderr.on('data', listen);
        exited.then(() => reject(new Error(`The server stopped: ${output}`)));
    });

    async function call(method, path, { token, installId, body } = {}) {
        const headers = {
            'content-type': 'application/json',
            ...(token && { authorization: `Bearer ${token}` }),
            ...(installId && { 'x-install-id': installId }),
        };
        const response = await fetch(address + path, {
            method,
            headers,
            body: JSON.stringify(body),
        });
        return { status: response.status, body: await response.json() };
    }
    async function waitForOutput(pattern) {
        while (!pattern.test(output)) await once(child.stdout, 'data');
    }
    const type = (keys) => child.stdin.write(keys);
    return {
        address,
        call,
        stop,
        exited,
        type,
        waitForOutput,
        pid: child.pid,
        output: () => output,
    };
}
