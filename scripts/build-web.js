// Exports the web app, ready to serve, to install on a home screen and to open offline.
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

import { ROOT, exportApp } from './shell.js';
import { addCompileHints } from './web/compileHint.js';
import { compressAll } from './web/compress.js';
import { addHomeScreenFiles } from './web/homeScreen.js';
import { cutIconFont } from './web/iconFont.js';
import { addOfflineWorker } from './web/offlineWorker.js';

const OUTPUT = join(ROOT, 'dist/web');
const CUT_ICONS = join(ROOT, 'dist/icons');
const CHART_ENGINE = join(ROOT, 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm');

await cutIconFont(CUT_ICONS);
exportApp(['--platform', 'web', '--output-dir', OUTPUT, ...process.argv.slice(2)], { CUT_ICONS });
await copyFile(CHART_ENGINE, join(OUTPUT, 'canvaskit.wasm'));
await addCompileHints(OUTPUT);
await addHomeScreenFiles(OUTPUT);
await addOfflineWorker(OUTPUT);
await compressAll(OUTPUT);
