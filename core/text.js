import { RuleError } from './RuleError.js';

// Soft hyphens, zero-width characters, direction marks and the byte order mark.
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Pasted text without the invisible characters that chat apps add, refused past `limit`. */
export function readPasted(text, limit) {
    if (typeof text !== 'string') throw new RuleError('textExpected');
    if (text.length > limit) throw new RuleError('textTooLong', { limit });
    return text.replace(INVISIBLE, '').trim();
}

/** Text as search compares it: lower case, no accents, one space between words. */
export function foldForSearch(text) {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(INVISIBLE, '')
        .toLowerCase()
        .replace(/[\s-]+/g, ' ')
        .trim();
}

export const searchWords = (text) => foldForSearch(text).split(' ').filter(Boolean);

export function matchesSearch(text, query) {
    const folded = foldForSearch(text);
    return searchWords(query).every((word) => folded.includes(word));
}
