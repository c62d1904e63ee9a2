import { GROUPS, GROUP_NAMES } from './contents.js';
import { AIR_MODE, hasModes } from './units.js';

const ENGLISH_WORDS = {
    nameOf: (unit) => unit.name ?? `Unknown unit ${unit.id}`,
    airMode: 'Air mode',
    titles: {
        troops: 'Troops',
        spells: 'Spells',
        sieges: 'Siege Machines',
        heroes: 'Heroes',
        castle: 'Clan Castle',
    },
};

const CLAN_CASTLE_ID = 1000014;

/** The parts' titles in the game's own terms, given one language's `word(key)` and `item(id)`. */
export const partTitles = ({ word, item }) => ({
    troops: word('troops'),
    spells: word('spells'),
    sieges: word('siegeMachines'),
    heroes: word('heroes'),
    castle: item(CLAN_CASTLE_ID),
});

const CASTLE_GROUPS = GROUP_NAMES.filter((group) => GROUPS[group].isDonated);

/** The groups that stand under each heading of a list. The castle's three share one. */
export const PARTS = {
    troops: ['troops'],
    spells: ['spells'],
    sieges: ['sieges'],
    heroes: [],
    castle: CASTLE_GROUPS,
};

export const stacksIn = (contents, part) => PARTS[part].flatMap((group) => contents[group]);

function heroAsText({ unit, mode, pet, equipment }, { nameOf, airMode }) {
    const extras = [...equipment, pet].filter(Boolean).map(nameOf);
    if (hasModes(unit) && mode === AIR_MODE) extras.push(airMode);
    return extras.length > 0 ? `${nameOf(unit)} (${extras.join(', ')})` : nameOf(unit);
}

/** The unit list, one line for each part that the army has. `words` gives its language. */
export function contentsAsText(contents, words = ENGLISH_WORDS) {
    const entriesOf = (part) =>
        part === 'heroes'
            ? contents.heroes.map((hero) => heroAsText(hero, words))
            : stacksIn(contents, part).map(({ unit, count }) => `${count}× ${words.nameOf(unit)}`);
    return Object.keys(PARTS)
        .map((part) => [words.titles[part], entriesOf(part)])
        .filter(([, entries]) => entries.length > 0)
        .map(([title, entries]) => `${title}: ${entries.join(', ')}`)
        .join('\n');
}
