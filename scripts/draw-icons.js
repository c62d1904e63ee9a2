// Draws the app's icons: a village plot of nine tiles around a golden hall.
import { join } from 'node:path';
import sharp from 'sharp';

import { ROOT } from './shell.js';

const TILE = 150;
const PITCH = 176;

function plot(scale) {
    const tiles = [-1, 0, 1].flatMap((row) =>
        [-1, 0, 1].map((column) => {
            const distance = Math.abs(row) + Math.abs(column);
            const paint = ['fill="#f9b42d"', 'fill="#fff"', 'fill="#fff" opacity=".45"'][distance];
            const [x, y] = [column, row].map((step) => step * PITCH - TILE / 2);
            return `<rect x="${x}" y="${y}" width="${TILE}" height="${TILE}" rx="30" ${paint}/>`;
        }),
    );
    return `<g transform="translate(512 512) scale(${scale}) rotate(45)">${tiles.join('')}</g>`;
}

const draw = (name, shapes) =>
    sharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${shapes}</svg>`,
        ),
    )
        .png({ palette: true })
        .toFile(join(ROOT, 'src/assets', name));

await draw('icon.png', `<rect width="1024" height="1024" fill="#6e34db"/>${plot(1.15)}`);
await draw('icon-foreground.png', plot(0.85));
