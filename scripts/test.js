// Runs every suite that this machine can, and names the ones that it cannot.
// `npm test -- postgres server/records` runs one suite, on the files whose path has that text,
// or any of several.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { SAMPLES_DIR } from '../core/testing/samples.js';
import { prepareCluster } from '../server/testing/database.js';
import { startPostgres } from '../server/testing/postgres.js';
import { findChromium, findPostgres, hasApertiumPairs } from '../server/testing/programs.js';
import { ROOT } from './shell.js';

const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'no-skips': { type: 'boolean' } },
});
const [named, ...pathParts] = positionals;
const isWanted = (path) => pathParts.length === 0 || pathParts.some((part) => path.includes(part));

// Each browser and Jest worker takes most of a gigabyte.
const AT_ONCE = Math.min(Math.max(2, availableParallelism()), 6);

const node = (args, env) =>
    spawnSync(process.execPath, args, {
        cwd: ROOT,
        stdio: 'inherit',
        env: { ...process.env, ...env },
    }).status === 0;

function nodeTests(folders, { ending = '.test.js', env } = {}) {
    const files = folders
        .flatMap((folder) =>
            readdirSync(join(ROOT, folder), { recursive: true }).map((name) => join(folder, name)),
        )
        .filter((path) => path.endsWith(ending) && isWanted(path));
    const options = ['--test', '--test-reporter=spec', `--test-concurrency=${AT_ONCE}`];
    return files.length > 0 && node([...options, ...files], env);
}

async function onPostgres() {
    const cluster = await startPostgres({ waitsForDisk: false });
    try {
        await prepareCluster(cluster.url);
        return nodeTests(['server'], { env: { TEST_POSTGRES_URL: cluster.url } });
    } finally {
        cluster.stop();
    }
}

const SUITES = {
    rules: { run: () => nodeTests(['core']) },
    sqlite: { run: () => nodeTests(['server']) },
    postgres: { canRun: findPostgres, orElse: 'PostgreSQL is not installed', run: onPostgres },
    apertium: {
        canRun: hasApertiumPairs,
        orElse: 'Apertium is not installed with all of the pairs in .ci/run',
        run: () => nodeTests(['server'], { ending: '.apertium.js' }),
    },
    samples: {
        canRun: () => SAMPLES_DIR,
        orElse: 'SAMPLES_DIR is not set',
        run: () => nodeTests(['core', 'server'], { ending: '.samples.js' }),
    },
    native: { run: () => nodeTests(['plugins', 'scripts']) },
    screens: {
        run: () => node(['node_modules/jest/bin/jest.js', `--maxWorkers=${AT_ONCE}`, ...pathParts]),
    },
    browser: {
        canRun: findChromium,
        orElse: 'Chromium is not installed',
        run: () => nodeTests(['e2e']),
    },
};

const wanted = named?.split(',') ?? Object.keys(SUITES);
if (!wanted.every((name) => name in SUITES)) {
    console.error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
    process.exit(1);
}

async function outcomeOf({ canRun = () => true, orElse, run }) {
    if (!canRun()) return { text: `SKIPPED, because ${orElse}`, isFault: flags['no-skips'] };
    const start = performance.now();
    const hasPassed = await run();
    const seconds = Math.round((performance.now() - start) / 1000);
    return { text: `${hasPassed ? 'passed' : 'FAILED'} in ${seconds} s`, isFault: !hasPassed };
}

const lines = [];
for (const name of wanted) {
    console.log(`\n=== ${name} ===`);
    const { text, isFault } = await outcomeOf(SUITES[name]);
    lines.push(`${name}: ${text}`);
    if (isFault) process.exitCode = 1;
}
console.log(`\n${lines.join('\n')}`);
