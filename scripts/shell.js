import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const EXPO_CLI = join(ROOT, 'node_modules/expo/bin/cli');

/** Runs a program from the project's root, and exits if it fails. Its output goes to stderr. */
export function run(program, args, env = {}) {
    const { status } = spawnSync(program, args, {
        cwd: ROOT,
        env: { ...process.env, ...env },
        // `npm pack` prints the tarball's name on stdout, and callers read it.
        stdio: ['ignore', process.stderr, process.stderr],
        shell: process.platform === 'win32' && program === 'npm',
    });
    if (status !== 0) process.exit(status ?? 1);
}

/** With these, Expo asks nothing of the network. */
export const OFFLINE = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DEPENDENCY_VALIDATION: '1',
};

/** Exports the app. This needs no native SDK. */
export const exportApp = (args, env) =>
    run(process.execPath, [EXPO_CLI, 'export', ...args], { ...OFFLINE, ...env });
