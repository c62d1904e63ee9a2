// What each address that players share says before the app has loaded, or nothing if it is not
// published. An item is `{title, facts, paragraphs, gameLink}`, and a set `{title, links}`.
import { contentsAsText, partTitles } from '../../core/armies/armyText.js';
import { listContents } from '../../core/armies/contents.js';
import { SET_PATH } from '../../core/bases/sets.js';
import { readArmyLink } from '../../core/links/armyLink.js';
import { toItem } from '../library/items.js';
import { findRow } from '../library/queries.js';
import { describeSetPage } from '../sets/page.js';
import { SHELVES } from '../shelves.js';
import { loadTables } from '../tables/queries.js';

async function findItem({ server, params }, shelf) {
    const row = await findRow(server.db, shelf, params.id);
    return row?.state === 'published' ? toItem(shelf, row) : null;
}

async function layoutPage(request, { layouts, level }) {
    const layout = await findItem(request, SHELVES.layout);
    if (!layout) return null;
    return {
        title: layout.title,
        facts: [
            level(layout.village, layout.level),
            layouts.categories[layout.category],
            ...layout.traits.map((trait) => layouts.traits[trait]),
        ],
        paragraphs: layout.note ? [{ text: layout.note }] : [],
        imagePath: layout.imageUrl,
        thumbUrl: layout.thumbUrl,
        gameLink: layout.gameLink,
    };
}

/** "Troops: 10× Dragon" as a heading and its text, with each count held to its unit. */
function toParagraph(line) {
    const [heading, ...units] = line.split(': ');
    return { heading, text: units.join(': ').replaceAll('× ', '×\u00a0') };
}

async function armyPage(request, { armies, level, term }) {
    const army = await findItem(request, SHELVES.army);
    if (!army) return null;
    const contents = listContents(readArmyLink(army.gameLink), await loadTables(request.server.db));
    const lines = contentsAsText(contents, {
        nameOf: ({ gameId, name }) => term('items', gameId) ?? name ?? '?',
        airMode: armies.airMode,
        titles: partTitles({ word: (key) => term('words', key), item: (id) => term('items', id) }),
    }).split('\n');
    return {
        title: army.name,
        facts: [level('main', army.level), armies.difficulties[army.difficulty]],
        paragraphs: lines.map(toParagraph),
        gameLink: army.gameLink,
    };
}

export const SHARED_PAGES = {
    '/app/layouts/:id': layoutPage,
    '/app/armies/:id': armyPage,
    [SET_PATH]: ({ server, query }, words) => describeSetPage(server.db, query, words),
};
