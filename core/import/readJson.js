import { RuleError } from '../RuleError.js';
import { findColumns, mentionsLink, toRecord } from './columns.js';

/** The text without its comment lines, if that starts as JSON does. */
export function findJson(text) {
    const json = text.replace(/^[ \t]*(\/\/|#).*/gm, '').trim();
    // A Markdown list of links starts with a bracket too.
    return /^(\{|\[\s*(["{\]]|$))/.test(json) ? json : null;
}

const isObject = (value) => typeof value === 'object' && value !== null;
const asText = (value) => (isObject(value) ? '' : String(value ?? ''));
const asCell = (value) => (Array.isArray(value) ? value.map(asText).join(', ') : asText(value));

const asColumns = (entry) => (isObject(entry) ? entry : { link: entry });
const cellsOf = (entry) => Object.values(asColumns(entry)).map(asCell);
const holdsLink = (entry) => cellsOf(entry).some(mentionsLink);

// Strings are matched too, so that nothing inside one is touched.
const SLIP = /("[^"\\]*(?:\\.[^"\\]*)*"?)|(NaN|-?Infinity)|,(?=\s*[\]}])/g;

/** Python writes NaN for an empty cell, and people leave a comma after the last entry. */
const mended = (text) => text.replace(SLIP, (_, string, gap) => string ?? (gap ? 'null' : ''));

function parse(text) {
    try {
        return JSON.parse(mended(text));
    } catch {
        throw new RuleError('importJsonBroken');
    }
}

/** The layouts of a list, of the lists in a wrapper such as `{bases: [...]}`, or a single one. */
function entriesOf(value) {
    if (Array.isArray(value)) return value;
    const lists = Object.values(value).filter(
        (part) => Array.isArray(part) && part.some(holdsLink),
    );
    return lists.length > 0 ? lists.flat() : [value];
}

export function readJson(text) {
    // Entries mostly share their keys, so each set of keys is worked out once.
    const columnsByKeys = new Map();
    return entriesOf(parse(text)).map((entry, index) => {
        const names = Object.keys(asColumns(entry));
        const keys = JSON.stringify(names);
        if (!columnsByKeys.has(keys)) columnsByKeys.set(keys, findColumns(names));
        return toRecord(index + 1, cellsOf(entry), columnsByKeys.get(keys));
    });
}
