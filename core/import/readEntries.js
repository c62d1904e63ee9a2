// A file of any form as its rows' links and texts.
import { RuleError } from '../RuleError.js';
import { IMPORT_ROW_LIMIT } from '../curation/limits.js';
import { isName } from './labels.js';
import { codesIn, distinctLinks, withoutLinks } from './links.js';
import { findJson, parseJson } from './parseJson.js';
import { readJson } from './readJson.js';
import { LINE_END, readLines } from './readLines.js';

// What people and spreadsheets write for "nothing here".
const BLANK = /^(|[-–—?]|#?n\/?a|null|none)$/i;
// Joiners stay, because emoji and some scripts are spelt with them.
const INVISIBLE = /(?![\u200c\u200d])\p{Cf}/gu;
const TERMINAL_COLOUR = /\x1b\[[\d;]*m/g;
const CODE_FENCE = /^```\w*/gm;
const PROGRAMS_KEY = /^[a-z]\S*$|^[\w-]{15,}$|[Ll]ink\b|URL|Url|_/;
const NO_LINK = { link: '', headings: [] };

/** A cell as one line of plain text. */
function tidy(cell) {
    const text = cell
        .replace(INVISIBLE, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize();
    return BLANK.test(text) ? '' : text;
}

function tidyAll(texts) {
    const tidied = {};
    for (const [field, cell] of Object.entries(texts)) {
        const text = tidy(cell.replace(TERMINAL_COLOUR, ''));
        tidied[field] = field === 'picture' ? text : withoutLinks(text);
    }
    return tidied;
}

/** Links that no entry has, such as one in a comment or under a key that its object repeats. */
function findPassedOver(text, entries) {
    const taken = new Set(entries.flatMap(({ link }) => codesIn(link)));
    if (codesIn(text).every((code) => taken.has(code))) return [];

    const passedOver = [];
    for (const [index, line] of text.split(LINE_END).entries()) {
        for (const code of codesIn(line)) {
            if (!taken.has(code))
                passedOver.push({ row: index + 1, texts: {}, link: code, isPassedOver: true });
            taken.add(code);
        }
    }
    return passedOver;
}

/** Titles what JSON files under a name, as in `{"Ring road": link}`. A key that recurs is no name. */
function nameByKeys(entries) {
    const uses = new Map();
    for (const key of entries.flatMap(({ headings }) => headings)) {
        uses.set(key, (uses.get(key) ?? 0) + 1);
    }
    const isOwnName = (key) => uses.get(key) === 1 && !PROGRAMS_KEY.test(key) && isName(key);
    for (const entry of entries) {
        const key = !entry.texts.title && entry.headings.slice(0, 2).find(isOwnName);
        if (key) entry.texts = { ...entry.texts, title: tidy(key) };
    }
}

function checkCount({ length }) {
    if (length > IMPORT_ROW_LIMIT)
        throw new RuleError('importTooManyRows', { limit: IMPORT_ROW_LIMIT });
}

/**
 * Gives `{row, link, headings, texts}` for each link, and for each row without one. `headings` are
 * the names of its column or of the keys above it, and `texts` are its row's cells by field.
 */
export function readEntries(text) {
    const content = text
        .replace(/^\ufeff/, '')
        .replace(CODE_FENCE, '')
        .replace(TERMINAL_COLOUR, '');
    const json = findJson(content);
    const rows = json ? readJson(parseJson(json)) : readLines(content);
    checkCount(rows);

    const read = [];
    for (const { row, links, texts, isShifted } of rows) {
        let tidied = tidyAll(texts);
        for (const { link, headings } of links.length > 0 ? distinctLinks(links) : [NO_LINK]) {
            read.push({ row, link, headings, texts: tidied, isShifted });
            // The stated level is the first link's: the next may be the Builder Base's.
            tidied = { ...tidied, level: '' };
        }
    }
    if (json) nameByKeys(read);
    const entries = read.concat(findPassedOver(content, read));
    checkCount(entries);
    if (!entries.some(({ link }) => link)) throw new RuleError('importEmpty');
    return entries;
}
