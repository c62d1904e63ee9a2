// Finds the layouts in JSON of any shape: every link, with the texts that stand around it.
import { RuleError } from '../RuleError.js';
import { IMPORT_NESTING_LIMIT } from '../curation/limits.js';
import { cellsByField, findColumns } from './columns.js';
import { stateNamed } from './labels.js';
import { linksIn, mentionsLink } from './links.js';
import { readRows } from './readLines.js';

// What a collection says of all its layouts. Its own title or picture is not theirs.
const SHARED_FIELDS = ['category', 'credit', 'alive', 'gone'];
const LINK_KEY = /link|url/i;

const isNested = (value) => typeof value === 'object' && value !== null;
const isRecord = (value) => isNested(value) && !Array.isArray(value);
const isFlatList = (value) => Array.isArray(value) && !value.some(isNested);

/** A value as a spreadsheet would show it. `{"url": …}` or `{"name": …}` stands for that text. */
function asCell(value) {
    if (Array.isArray(value)) return value.map(asCell).join(', ');
    const plain = isNested(value) ? (value.url ?? value.src ?? value.name) : value;
    return isNested(plain) ? '' : String(plain ?? '');
}

// Entries mostly share their keys, so the latest set of keys is worked out once.
let latest = { keys: '[]', columns: {} };
function columnsOf(names) {
    const keys = JSON.stringify(names);
    if (keys !== latest.keys) latest = { keys, columns: findColumns(names) };
    return latest.columns;
}

const textsOf = (pairs) =>
    cellsByField(
        pairs.map(([, value]) => asCell(value)),
        columnsOf(pairs.map(([key]) => key)),
    );

function sharedFieldsOf(texts) {
    // A wrapper's status is often that of the request that fetched it.
    const isHidden = ['retired', 'draft'].includes(stateNamed(texts.state ?? ''));
    return SHARED_FIELDS.filter((field) => texts[field]).concat(isHidden ? 'state' : []);
}

const linksUnder = (headings, text) => linksIn(text).map((link) => ({ link, headings }));

function readList(list, headings, depth) {
    if (list.every(isFlatList)) {
        const rows = readRows(
            list.map((row) => row.map(asCell)),
            1,
        );
        return rows.some(({ links }) => links.length > 0) ? rows : [];
    }
    const found = list.map((value) => readValue(value, headings, depth + 1));
    if (found.every((entries) => entries.length === 0)) return [];

    // Among layouts, one without a link is reported.
    return found.flatMap((entries, index) => {
        if (entries.length > 0 || !list[index]) return entries;
        const texts = isRecord(list[index]) ? textsOf(Object.entries(list[index])) : {};
        return { texts, links: [] };
    });
}

/** An entry that is filed under its link, as `{"TH12:…": "Ring"}` or `{"TH12:…": {…}}`. */
const keyedByLink = (link, value) =>
    isRecord(value) ? { ...value, '': link } : { '': link, title: value === true ? null : value };

/** A table that is stored by column, as pandas writes it, as a list of rows. Otherwise nothing. */
function rowsOfColumns(record) {
    const columns = Object.values(record);
    if (columns.length < 2 || !columns.every(isNested)) return undefined;
    const { link, ...others } = findColumns(Object.keys(record));
    if (link === undefined || Object.keys(others).length === 0) return undefined;

    const keys = Object.keys(columns[link]);
    if (columns.some((column) => Object.keys(column).join() !== keys.join())) return undefined;
    return keys.map((key) =>
        Object.fromEntries(Object.entries(record).map(([name, column]) => [name, column[key]])),
    );
}

function readRecord(record, headings, depth) {
    const links = [];
    const parts = [];
    const plain = [];
    for (const [key, value] of Object.entries(record)) {
        const under = [key, ...headings];
        if (mentionsLink(key)) {
            parts.push({ entries: readValue(keyedByLink(key, value), headings, depth + 1) });
        } else if (isNested(value)) {
            const entries = readValue(value, under, depth + 1);
            const isList = Array.isArray(value);
            // The links of this very layout, as in `links: [...]` or `layout: {link}`.
            const isOwn = LINK_KEY.test(key)
                ? depth > 0 || !isList
                : !isList && entries.length === 1;
            if (entries.length > 0) parts.push({ entries, isOwn });
            else plain.push([key, value]);
        } else {
            plain.push([key, value]);
            for (const link of linksUnder(under, asCell(value))) links.push(link);
        }
    }
    if (links.length === 0 && parts.length === 0) return [];

    // Details may be set apart, as in `meta: {title}`, but an author's name is no title.
    const details = plain
        .filter(([key, value]) => isRecord(value) && Object.keys(findColumns([key])).length === 0)
        .flatMap(([, value]) => Object.entries(value));
    const isOneLayout = links.length > 0 || parts.some(({ isOwn }) => isOwn);
    const texts = { ...(isOneLayout && details.length > 0 && textsOf(details)), ...textsOf(plain) };
    for (const { entries, isOwn } of parts) {
        for (const field of isOwn ? Object.keys(texts) : sharedFieldsOf(texts)) {
            for (const entry of entries) entry.texts[field] ??= texts[field];
        }
    }
    const nested = parts.flatMap(({ entries }) => entries);
    return links.length > 0 ? [{ texts, links }, ...nested] : nested;
}

/** `headings` are the keys above the value, nearest first. */
function readValue(value, headings, depth) {
    if (depth > IMPORT_NESTING_LIMIT) {
        throw new RuleError('nestedTooDeep', { limit: IMPORT_NESTING_LIMIT });
    }
    if (Array.isArray(value)) return readList(value, headings, depth);
    if (isNested(value)) {
        const rows = rowsOfColumns(value);
        return rows ? readList(rows, headings, depth) : readRecord(value, headings, depth);
    }
    const links = linksUnder(headings, asCell(value));
    return links.length > 0 ? [{ texts: {}, links }] : [];
}

/** Gives entries as `readLines` does, numbered in the order of the file. */
export const readJson = (value) =>
    readValue(value, [], 0).map((entry, index) => Object.assign(entry, { row: index + 1 }));
