// Draws the font of unit glyphs from game-icons.net's set (CC BY 3.0), with only the icons that
// unit-icon-choices.json gives to names in the tables, and the index that UnitGlyph reads it by.
import iconSet from '@iconify-json/game-icons/icons.json' with { type: 'json' };
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import svg2ttf from 'svg2ttf';
import svgpath from 'svgpath';

import { bundledTables } from '../core/tables/index.js';
import namesByIcon from '../src/assets/unit-icon-choices.json' with { type: 'json' };
import { ROOT } from './shell.js';

// Finer than any screen shows a glyph, yet most steps of an outline then fit in one byte.
const EM = 256;
const FIRST_PRIVATE_CHARACTER = 0xe000;

/** For whatever has no icon of its own, such as a unit that a curator adds. */
const ICON_OF_KIND = {
    troop: 'crossed-swords',
    super: 'crossed-swords',
    squad: 'crossed-swords',
    siege: 'siege-ram',
    spell: 'round-potion',
    hero: 'crown',
    guardian: 'spartan-helmet',
    pet: 'paw-print',
    equipment: 'anvil',
    hall: 'house',
    defense: 'white-tower',
    trap: 'wolf-trap',
    wall: 'stone-wall',
    resource: 'coins',
    army: 'crossed-swords',
    other: 'house',
};

const icons = [...new Set([...Object.keys(namesByIcon), ...Object.values(ICON_OF_KIND)])];
const codeOf = (icon) => FIRST_PRIVATE_CHARACTER + icons.indexOf(icon);

function glyphOf(icon) {
    const paths = Array.from(iconSet.icons[icon].body.matchAll(/ d="([^"]+)"/g), ([, d]) => d);
    const scale = EM / iconSet.width;
    // A font's y axis points up.
    const outline = paths.map((d) => svgpath(d).abs().scale(scale, -scale).translate(0, EM));
    return `<glyph unicode="&#${codeOf(icon)};" d="${outline.join(' ')}"/>`;
}

function drawFont() {
    const face = `<font-face font-family="UnitGlyphs" units-per-em="${EM}" ascent="${EM}" descent="0"/>`;
    const font = `<font id="UnitGlyphs" horiz-adv-x="${EM}">${face}${icons.map(glyphOf).join('')}</font>`;
    const { buffer } = svg2ttf(`<svg xmlns="http://www.w3.org/2000/svg">${font}</svg>`, {
        copyright: 'Icons by the authors of game-icons.net, CC BY 3.0',
        url: 'https://game-icons.net',
        ts: 0,
    });
    return buffer;
}

/** For each kind, its `fallback` character and those of its members `byId`. */
function indexGlyphs() {
    const iconOfName = new Map(
        Object.entries(namesByIcon).flatMap(([icon, names]) => names.map((name) => [name, icon])),
    );
    const index = {};
    for (const [kind, icon] of Object.entries(ICON_OF_KIND)) {
        index[kind] = { fallback: codeOf(icon), byId: {} };
    }
    const { equipment, upgradeDurations, armyUnits } = bundledTables;
    const rows = Object.entries({ ...equipment, ...upgradeDurations, ...armyUnits });
    for (const [gameId, { name, kind = 'equipment' }] of rows) {
        index[kind].byId[gameId] = codeOf(iconOfName.get(name) ?? ICON_OF_KIND[kind]);
    }
    return index;
}

writeFileSync(join(ROOT, 'src/assets/unit-glyphs.ttf'), drawFont());
writeFileSync(join(ROOT, 'src/assets/unit-glyphs.json'), `${JSON.stringify(indexGlyphs())}\n`);
