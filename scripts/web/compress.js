// Writes each file's Brotli and gzip twins, which the server sends in its place.
import { readFile, readdir, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Brotli's best is slow, so it is kept for what every first visit waits for.
const [BEST, QUICK] = [11, 9];

async function compress(file, quality) {
    const bytes = await readFile(file);
    const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
}

export async function compressAll(folder) {
    const page = await readFile(join(folder, 'index.html'), 'utf8');
    const isFirst = (name) => page.includes(basename(name)) || name.endsWith('.ttf');
    const files = await readdir(folder, { recursive: true });
    await Promise.all(
        files
            .filter((name) => /\.(js|html|wasm|ttf|ico)$/.test(name))
            .map((name) => compress(join(folder, name), isFirst(name) ? BEST : QUICK)),
    );
}
