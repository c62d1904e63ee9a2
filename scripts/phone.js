// Starts the backend for the local network, and Expo beside it. The app takes the backend's host
// from Expo's own address, so there is nothing to edit.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { readSettings } from '../server/settings.js';
import { phoneAdvice } from './phoneAdvice.js';
import { EXPO_CLI, ROOT } from './shell.js';

const start = (args, env, stdin) =>
    spawn(process.execPath, args, {
        cwd: ROOT,
        env: { ...process.env, ...env },
        stdio: [stdin, 'inherit', 'inherit'],
    });

const { host, port } = readSettings({ HOST: '0.0.0.0', ...process.env });
console.log(phoneAdvice({ host, port }, networkInterfaces()));

const children = [
    start(['server/cli.js', 'serve'], { HOST: host }, 'ignore'),
    start(
        [EXPO_CLI, 'start', ...process.argv.slice(2)],
        { EXPO_PUBLIC_API_PORT: String(port), EXPO_NO_TELEMETRY: '1' },
        'inherit',
    ),
];

const stopAll = () => children.forEach((child) => child.kill());
process.on('SIGTERM', stopAll);
for (const child of children) {
    child.on('exit', (code) => {
        process.exitCode ||= code ?? 0;
        stopAll();
    });
}
