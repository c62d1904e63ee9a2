// The quick check before a commit: style on what has changed, all the rules, the tests that walk
// every route, and those of each server feature that has changed.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, normalize } from 'node:path';

import { ROOT, run } from './shell.js';

const gitLines = (...args) =>
    execFileSync('git', args, { cwd: ROOT, encoding: 'utf8' }).split('\n');
const node = (...args) => run(process.execPath, args);

const changed = [
    ...gitLines('diff', '--name-only', 'HEAD'),
    ...gitLines('ls-files', '--others', '--exclude-standard'),
].filter((path) => path && existsSync(join(ROOT, path)));

if (changed.length > 0)
    node('node_modules/prettier/bin/prettier.cjs', '--check', '--ignore-unknown', ...changed);

const code = changed.filter((path) => /\.c?js$/.test(path));
if (code.length > 0) node('node_modules/eslint/bin/eslint.js', '--max-warnings', '0', ...code);

const walks = gitLines('ls-files', ':(glob)server/*.test.js').filter(Boolean);
const features = changed.flatMap((path) => /^server\/\w+\//.exec(path) ?? []);
node('scripts/test.js', 'rules,sqlite', ...['core/', ...walks, ...features].map(normalize));
