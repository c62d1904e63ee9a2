// Exports the web app, with a service worker that opens it offline, and compresses it for serving.
import { copyFile, readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

import { DAY_SECONDS } from '../core/time.js';
import { ROOT, exportApp } from './shell.js';

const OUTPUT = join(ROOT, 'dist/web');
const CHART_ENGINE = join(ROOT, 'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm');

async function compress(file) {
    const bytes = await readFile(file);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
}

exportApp(['--platform', 'web', '--output-dir', OUTPUT]);
await copyFile(CHART_ENGINE, join(OUTPUT, 'canvaskit.wasm'));

await generateSW({
    swDest: join(OUTPUT, 'offline-worker.js'),
    globDirectory: OUTPUT,
    globPatterns: ['index.html', '_expo/**/*.js', 'assets/**/*.{ttf,png}'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(app(\/.*)?)?(\?.*)?$/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    runtimeCaching: [
        {
            urlPattern: /\/pictures\/[0-9a-f]{32}\//,
            handler: 'CacheFirst',
            options: {
                cacheName: 'seen-pictures',
                expiration: { maxEntries: 2000, maxAgeSeconds: 30 * DAY_SECONDS },
            },
        },
    ],
});

const files = await readdir(OUTPUT, { recursive: true });
const compressible = files.filter((name) => /\.(js|html|wasm|ttf)$/.test(name));
await Promise.all(compressible.map((name) => compress(join(OUTPUT, name))));
