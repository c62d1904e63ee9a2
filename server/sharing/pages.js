// What each address that players share says before the app has loaded. A page is `{title, facts,
// text, picture, links}`, where a link is `{gameLink, title}`, or nothing if it is not published.
import { contentsAsText } from '../../core/armies/armyText.js';
import { listContents } from '../../core/armies/contents.js';
import { SET_PATH } from '../../core/bases/sets.js';
import { readArmyLink } from '../../core/links/armyLink.js';
import { toItem } from '../library/items.js';
import { findRow } from '../library/queries.js';
import { describeSetPage } from '../sets/page.js';
import { SHELVES } from '../shelves.js';
import { loadTables } from '../tables/queries.js';

const CLAN_CASTLE_ID = 1000014;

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
        text: layout.note,
        picture: layout.imageUrl && { large: layout.imageUrl, thumb: layout.thumbUrl },
        links: [{ gameLink: layout.gameLink }],
    };
}

async function armyPage(request, { armies, level, term }) {
    const army = await findItem(request, SHELVES.army);
    if (!army) return null;
    const contents = listContents(readArmyLink(army.gameLink), await loadTables(request.server.db));
    const text = contentsAsText(contents, {
        nameOf: ({ gameId, name }) => term('items', gameId) ?? name ?? '?',
        airMode: armies.airMode,
        titles: {
            troops: term('words', 'troops'),
            spells: term('words', 'spells'),
            sieges: term('words', 'siegeMachines'),
            heroes: term('words', 'heroes'),
            castle: term('items', CLAN_CASTLE_ID),
        },
    });
    return {
        title: army.name,
        facts: [level('main', army.level), armies.difficulties[army.difficulty]],
        text,
        links: [{ gameLink: army.gameLink }],
    };
}

async function setPage({ server, query }, words) {
    const set = await describeSetPage(server.db, query, words);
    return set && { ...set, picture: set.imagePath && { large: set.imagePath } };
}

export const SHARED_PAGES = {
    '/app/layouts/:id': layoutPage,
    '/app/armies/:id': armyPage,
    [SET_PATH]: setPage,
};
