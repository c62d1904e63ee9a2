// Cuts Ionicons down to the icons that the app names. metro.config.cjs puts the result in its place.
import { mkdir, readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';

import { ROOT } from '../shell.js';

const VENDOR = join(ROOT, 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');

/** Every quoted word in the app's code, which is where an icon's name must stand whole. */
async function quotedWords() {
    const words = new Set();
    for (const name of await readdir(join(ROOT, 'src'), { recursive: true })) {
        if (!name.endsWith('.js') || name.endsWith('.test.js')) continue;
        const code = await readFile(join(ROOT, 'src', name), 'utf8');
        for (const [word] of code.matchAll(/(?<=['"])[a-z][a-z\d-]*(?=['"])/g)) words.add(word);
    }
    return words;
}

export async function cutIconFont(folder) {
    const words = await quotedWords();
    const all = JSON.parse(await readFile(join(VENDOR, 'glyphmaps/Ionicons.json'), 'utf8'));
    const used = Object.entries(all).filter(([name]) => words.has(name));
    const font = await subsetFont(
        await readFile(join(VENDOR, 'Fonts/Ionicons.ttf')),
        String.fromCodePoint(...used.map(([, codePoint]) => codePoint)),
        { targetFormat: 'sfnt' },
    );

    await mkdir(folder, { recursive: true });
    await writeFile(join(folder, 'Ionicons.json'), JSON.stringify(Object.fromEntries(used)));
    await writeFile(join(folder, 'Ionicons.ttf'), font);
}
