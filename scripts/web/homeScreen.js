// The manifest and icons that let a browser add the app to the home screen.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

import config from '../../app.json' with { type: 'json' };
import { ROOT } from '../shell.js';

const { name, icon, backgroundColor, web } = config.expo;
// The first is the one that Safari takes, from the page.
const SIDES = [180, 192, 512];

export async function addHomeScreenFiles(folder) {
    const icons = [];
    for (const side of SIDES) {
        const file = `icon-${side}.png`;
        await sharp(join(ROOT, icon))
            .resize(side)
            .png({ palette: true })
            .toFile(join(folder, file));
        icons.push({ src: `/${file}`, sizes: `${side}x${side}`, type: 'image/png' });
    }
    const manifest = {
        id: '/',
        name,
        short_name: web.shortName,
        start_url: '/',
        display: 'standalone',
        background_color: backgroundColor,
        theme_color: web.themeColor,
        icons: [...icons, { ...icons.at(-1), purpose: 'maskable' }],
    };
    await writeFile(join(folder, 'manifest.webmanifest'), JSON.stringify(manifest));
}
