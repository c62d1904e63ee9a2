// An army's units and purpose are stored as marks, and a search's words are turned into those marks,
// so a phrase matches within one name, and every language finds the same armies.
import { foldForSearch } from '../text.js';
import { mainUnitsIn } from './contents.js';
import { PURPOSES } from './vocabulary.js';

// Equipment would drown a search: Giant Arrow is no Giant.
const UNSEARCHED_KINDS = ['pet', 'equipment'];
const LONGEST_NAME = 5;
const SHORTEST_STEM = 3;
const PLURAL_ENDINGS = [/s$/, /l[ae]r$/, /(?<=in)nen$/, /(?<=e)[nm]$/, /h?[aeiouаеиоыья]+$|h$/];

// In circled letters, which folding takes out of any typed text, so "8" finds no mark.
const CIRCLED_A = 'ⓐ'.codePointAt(0);
const circled = (character) => String.fromCodePoint(CIRCLED_A + (parseInt(character, 36) % 26));
const markOf = (id) => `<${Array.from(String(id), circled).join('')}>`;

const wordsOf = (text) =>
    foldForSearch(text)
        .replaceAll('ı', 'i')
        .replace(/[.'’]/g, '')
        .match(/[\p{L}\p{N}]+/gu) ?? [];

/** What a word shares with its plural in any of our languages: witch, bruja, Drache, ведьма. */
function stemOf(word) {
    let stem = word;
    for (const ending of PLURAL_ENDINGS) {
        const shorter = stem.replace(ending, '');
        if (shorter.length >= SHORTEST_STEM) stem = shorter;
    }
    return stem;
}

function phraseOf(words) {
    return { plain: words.join(' '), stems: words.map(stemOf).join(' '), length: words.length };
}

/** `languages` holds, for each, the names of `items` by game id and of the `categories`. */
export function learnArmyWords(languages, tables) {
    const units = [];
    for (const [gameId, { kind, name }] of Object.entries(tables.armyUnits)) {
        if (UNSEARCHED_KINDS.includes(kind)) continue;
        for (const each of new Set([
            name,
            ...languages.map(({ items }) => items[gameId] ?? name),
        ])) {
            units.push({
                mark: markOf(gameId),
                isHero: kind === 'hero',
                ...phraseOf(wordsOf(each)),
            });
        }
    }
    const purposes = languages.flatMap(({ categories }) =>
        PURPOSES.map((id) => ({ mark: markOf(id), ...phraseOf(wordsOf(categories[id])) })),
    );
    return { units, purposes, marks: new Set(units.map(({ mark }) => mark)) };
}

/** A name holds a phrase as whole words, as far as it is typed, or as the end of "Eisgolem". */
const holds = (name, { plain, stems }) =>
    ` ${name.stems} `.includes(` ${stems} `) ||
    ` ${name.plain}`.includes(` ${plain}`) ||
    (plain.length > SHORTEST_STEM && new RegExp(`\\S{3}${stems}( |$)`).test(name.stems));

const marksOf = (names) => [...new Set(names.map(({ mark }) => mark))];

/** The texts of which an army must hold one, or null if several words are not one name. */
function termOf(phrase, known) {
    const isIt = ({ stems }) => stems === phrase.stems;
    const asWholeWords = ` ${phrase.stems} `;
    // "war" is not the start of "Warden".
    if (known.purposes.some(isIt)) return [asWholeWords, ...marksOf(known.purposes.filter(isIt))];

    const names = [...known.units, ...known.purposes].filter((name) => holds(name, phrase));
    if (names.length === 0 && phrase.length > 1) return null;
    // Nearly every army has an Archer Queen, which "archer" is not after.
    const isTroop = names.some((name) => isIt(name) && !name.isHero);
    const meant = isTroop ? names.filter(({ isHero }) => !isHero) : names;
    return [phrase.plain, asWholeWords, ...marksOf(meant)];
}

/** A search as terms, of each of which a match holds one text. `known` is from `learnArmyWords`. */
export function armySearchTerms(q, known) {
    const words = wordsOf(q);
    // Nothing but punctuation finds nothing, not everything.
    if (words.length === 0) return q.trim() ? [[markOf('')]] : [];
    const terms = [];
    while (words.length > 0) {
        for (let length = Math.min(LONGEST_NAME, words.length); length > 0; length -= 1) {
            const term = termOf(phraseOf(words.slice(0, length)), known);
            if (!term) continue;
            terms.push(term);
            words.splice(0, length);
            break;
        }
    }
    return terms;
}

/** A unit that `known` lacks, such as one that a curator added, is found by its name in the tables. */
export function armySearchText({ name, purpose }, contents, known) {
    const units = mainUnitsIn(contents).filter((unit) => !unit.isUnknown);
    const newcomers = units.filter(({ gameId }) => !known.marks.has(markOf(gameId)));
    const names = [name, ...newcomers.map((unit) => unit.name)]
        .map((each) => phraseOf(wordsOf(each)))
        .map(({ plain, stems }) => ` ${plain} | ${stems} |`);
    return [...names, markOf(purpose), ...units.map(({ gameId }) => markOf(gameId))].join('');
}

/** A test of an army and its contents against a search, as the server applies it. */
export function armyMatcher(q, known) {
    const terms = armySearchTerms(q, known);
    return (army, contents) => {
        const searchText = armySearchText(army, contents, known);
        return terms.every((texts) => texts.some((text) => searchText.includes(text)));
    };
}
