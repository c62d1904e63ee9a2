// What other people's files call our fields.
import { foldForSearch } from '../text.js';

// Where a file has two names for one field, the earlier here wins.
const NAMES = {
    link: 'gamelink layoutlink baselink copylink sharelink link links url',
    title: 'title layouttitle basetitle layoutname basename name',
    category: 'category basetype layouttype type kind purpose',
    level: 'townhall townhalllevel th thlevel builderhall bh hall level',
    credit: 'credit builder author creator publisher designer source',
    picture: 'imageurl pictureurl imagelink picturelink image picture screenshot img thumbnail',
    tags: 'traits tags',
    state: 'state status',
};

const KNOWN = new Map(
    Object.entries(NAMES).flatMap(([field, names]) =>
        names.split(' ').map((name, rank) => [name, { field, rank }]),
    ),
);

/** A name without its case, spacing, punctuation, or a note in brackets after it. */
export const plainName = (text) =>
    foldForSearch(text)
        .replace(/(?<=.)[([].*/, '')
        .replace(/[^\p{L}\p{N}]/gu, '');

/** For a row of column names, the position of each field that it has. */
export function findColumns(names) {
    const found = names
        .map((name, index) => ({ ...KNOWN.get(plainName(name)), index }))
        .filter(({ field }) => field)
        .sort((a, b) => b.rank - a.rank || b.index - a.index);
    return Object.fromEntries(found.map(({ field, index }) => [field, index]));
}

export const mentionsLink = (text) =>
    /link\.clashofclans\.com|clashofclans(:|%3A)|\bTH\d+(:|%3A)(HV|WB|BB|CC)/i.test(text);

/** One row's texts by field. A link is known by its look, so it may stand in any column. */
export function toRecord(row, cells, columns) {
    const record = Object.fromEntries(
        Object.entries(columns).map(([field, index]) => [field, cells[index] ?? '']),
    );
    const link = [record.link ?? '', ...cells].find(mentionsLink) ?? '';
    return { ...record, link, row };
}
