// Runs every suite that this machine can, and names the ones that it cannot.
// `npm test -- postgres server/plans` runs one suite, on the files whose path has that text.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { SAMPLES_DIR } from '../core/testing/samples.js';
import { startPostgres } from '../server/testing/postgres.js';
import { findChromium, findOnPath, findPostgres } from '../server/testing/programs.js';
import { ROOT } from './shell.js';

const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'no-skips': { type: 'boolean' } },
});
const [only, pathPart = ''] = positionals;

const node = (args, env) =>
    spawnSync(process.execPath, args, {
        cwd: ROOT,
        stdio: 'inherit',
        env: { ...process.env, ...env },
    }).status === 0;

function nodeTests(folders, { ending = '.test.js', flags: more = [], env } = {}) {
    const files = [folders]
        .flat()
        .flatMap((folder) =>
            readdirSync(join(ROOT, folder), { recursive: true }).map((name) => join(folder, name)),
        )
        .filter((path) => path.endsWith(ending) && path.includes(pathPart));
    return files.length > 0 && node(['--test', '--test-reporter=spec', ...more, ...files], env);
}

async function onPostgres() {
    const cluster = await startPostgres();
    try {
        return nodeTests('server', { env: { TEST_POSTGRES_URL: cluster.url } });
    } finally {
        cluster.stop();
    }
}

const SUITES = {
    rules: { run: () => nodeTests('core') },
    sqlite: { run: () => nodeTests('server') },
    postgres: { needs: ['PostgreSQL', findPostgres], run: onPostgres },
    apertium: {
        needs: ['Apertium', () => findOnPath('apertium')],
        run: () => nodeTests('server', { ending: '.apertium.js' }),
    },
    ...(SAMPLES_DIR && {
        samples: { run: () => nodeTests(['core', 'server'], { ending: '.samples.js' }) },
    }),
    screens: { run: () => node(['node_modules/jest/bin/jest.js', '--maxWorkers=2', pathPart]) },
    browser: {
        needs: ['Chromium', findChromium],
        run: () => nodeTests('e2e', { flags: ['--test-concurrency=2'] }),
    },
};

if (only && !SUITES[only]) {
    console.error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
    process.exit(1);
}

const outcomes = [];
for (const [name, { needs: [program, find] = [], run }] of Object.entries(SUITES)) {
    if (only && name !== only) continue;
    console.log(`\n=== ${name} ===`);
    if (find && !find()) outcomes.push([name, `SKIPPED, because ${program} is not installed`]);
    else outcomes.push([name, (await run()) ? 'passed' : 'FAILED']);
}

console.log(`\n${outcomes.map(([name, outcome]) => `${name}: ${outcome}`).join('\n')}`);
const isFault = ([, outcome]) =>
    outcome === 'FAILED' || (flags['no-skips'] && outcome !== 'passed');
process.exitCode = outcomes.some(isFault) ? 1 : 0;
