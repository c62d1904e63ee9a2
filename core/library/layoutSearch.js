// A layout's hall, category and traits are stored as marks, and a search's words are turned into
// those marks, so every language finds the same layouts and a new translation needs no reindexing.
import { foldForSearch, searchWords } from '../text.js';

// What players type for a hall, besides its name.
const HALL_SHORTHANDS = ['th', 'rh', 'hdv', 'cv', 'bb', 'bh', 'mh', 'mdo', 'тх', 'дс'];
// And for a category, whatever their language.
const CATEGORY_SHORTHANDS = {
    trophy: ['trophy pushing', 'trophy push', 'pushing'],
    war: ['clan war', 'clan war league', 'war league', 'cwl', 'cw', 'кв', 'лвк'],
};
const HALL_TERMS = ['townHall', 'builderHall', 'capitalHall', 'districtHall'];
// In "war base", the second word says nothing more.
const FILLERS = ['base', 'bases', 'layout', 'layouts', 'база', 'базы'];
const LONGEST_NAME = 5;
const SHORTEST_PREFIX = 3;

const markOf = (id) => `<${id.toLowerCase()}>`;
// A circled number, which folding removes from any typed text, and which "2" does not find in 12.
const hallMark = (hall) => String.fromCodePoint('①'.codePointAt(0) + hall - 1);

/** The same for "Anti-3-star", "anti 3 stars" and "anti3star,", and for Turkish typed with i. */
const keyOf = (text) =>
    text
        .replaceAll('ı', 'i')
        .replace(/[^\p{L}\p{N}]/gu, '')
        .replace(/s$/, '');

/** `languages` holds, for each, its names of `categories` and `traits`, and the game's `words`. */
export function learnLayoutWords(languages) {
    const names = Object.entries(CATEGORY_SHORTHANDS).flatMap(([id, shorthands]) =>
        shorthands.map((name) => ({ mark: markOf(id), key: keyOf(name), starts: [] })),
    );
    const hallKeys = new Set(HALL_SHORTHANDS);
    for (const { categories, traits, words } of languages) {
        for (const [id, name] of Object.entries({ ...categories, ...traits })) {
            const key = keyOf(foldForSearch(name));
            names.push({ mark: markOf(id), key, starts: [key, ...searchWords(name).map(keyOf)] });
        }
        for (const term of HALL_TERMS) hallKeys.add(keyOf(foldForSearch(words[term])));
    }
    return { names, hallKeys };
}

const marksOf = (found) => [...new Set(found.map(({ mark }) => mark))];

/**
 * What `phrase` names: the `marks` of a category or trait, or a `hall` with its mark. Several words
 * need only begin a name, since "anti aérien" is how people type "Antiaérienne".
 */
function namedBy(phrase, { names, hallKeys }) {
    const key = keyOf(phrase);
    const [, hallName, digits] = /^(\D+)([1-9]\d?)$/.exec(key) ?? [];
    if (digits && hallKeys.has(keyOf(hallName))) {
        return { hall: Number(digits), marks: [hallMark(Number(digits))] };
    }
    const whole = names.filter((name) => name.key === key);
    const mayBegin = whole.length === 0 && phrase.includes(' ') && key.length > SHORTEST_PREFIX;
    return {
        marks: marksOf(mayBegin ? names.filter(({ starts }) => starts[0]?.startsWith(key)) : whole),
    };
}

/** The marks of the names that `word` begins, or begins a word of. */
function marksBegunBy(word, { names }) {
    const key = keyOf(word);
    if (key.length < SHORTEST_PREFIX) return [];
    return marksOf(names.filter(({ starts }) => starts.some((start) => start.startsWith(key))));
}

/** The term that `words` start with, and how many of them it takes. */
function firstTerm(words, known) {
    for (let length = Math.min(LONGEST_NAME, words.length); length > 0; length -= 1) {
        const phrase = words.slice(0, length).join(' ');
        const { hall, marks } = namedBy(phrase, known);
        // The space keeps "war" from finding a note's "reward".
        if (marks.length > 0)
            return { texts: [` ${phrase}`, ...marks], length, hall, isName: true };
    }
    return { texts: [words[0], ...marksBegunBy(words[0], known)], length: 1 };
}

function readTerms(q, known) {
    const words = searchWords(q);
    const terms = [];
    while (words.length > 0) {
        terms.push(firstTerm(words, known));
        words.splice(0, terms.at(-1).length);
    }
    return terms;
}

/** The hall that a search names, as "TH17" and "Rathaus 17" do, if any. */
export const hallNamedIn = (q, known) => readTerms(q, known).find(({ hall }) => hall)?.hall;

/** A search as terms, of each of which a match holds one text. `known` is from `learnLayoutWords`. */
export function layoutSearchTerms(q, known) {
    const terms = readTerms(q, known);
    const hasName = terms.some(({ isName }) => isName);
    return terms.map(({ texts }) => texts).filter(([text]) => !(hasName && FILLERS.includes(text)));
}

export function layoutSearchText({ hall, category, traits, title, note = '' }) {
    const marks = [category, ...traits].map(markOf);
    return [hallMark(hall), ...marks, foldForSearch(`${title} ${note}`)].join(' ');
}

/** A test of a layout against a search, as the server applies it. */
export function layoutMatcher(q, known) {
    const terms = layoutSearchTerms(q, known);
    return (layout) => {
        const searchText = layoutSearchText(layout);
        return terms.every((texts) => texts.some((text) => searchText.includes(text)));
    };
}
