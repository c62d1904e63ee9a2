// What bots and sheets write beside a name: a tag, a hall, a role, or an arrow to the stars.
import { HALL_WORDS, NAME_WORDS, ROLE_WORDS, STAR_WORDS } from './rosterWords.js';

const GAP = '[\\s,;:|–—-]';
const atEitherEnd = (part) => new RegExp(`^(?:${part})${GAP}+|${GAP}+(?:${part})$`, 'iu');

const TAG = atEitherEnd('[(\\[]?#[0289PYLQGRJCUV]{3,12}[)\\]]?');

// One player may be called "Ada TH9" or "Rock Star", so these go only where every name has them.
const SHARED_MARKS = [
    new RegExp(`\\s+(?:[-=]+>|[→➡»•·/…]\\uFE0F?|got|has|(?:${STAR_WORDS}))$|\\s*\\.{3,}$`, 'iu'),
    new RegExp(`^(?:@|(?:${NAME_WORDS}): *|\\d+(?:st|nd|rd|th) +)`, 'iu'),
    new RegExp(`(?:\\s*[\\t,;|(]| [–—-])\\s*(?:${ROLE_WORDS})\\)?$`, 'iu'),
    atEitherEnd(`:?(?:${HALL_WORDS})\\d+:?`),
];

function withoutShared(names, mark) {
    const bare = names.map((name) => name.replace(mark, ''));
    const isShared = names.length > 1 && bare.every((name, index) => name && name !== names[index]);
    return isShared && new Set(bare).size === new Set(names).size ? bare : names;
}

/** The entries with their names alone. A name in quotation marks stays as it is. */
export function withBareNames(entries) {
    const untagged = entries.map(({ name }) => name.replace(TAG, ''));
    const names = SHARED_MARKS.reduce(withoutShared, untagged);
    return entries.map((entry, index) =>
        entry.isQuoted ? entry : { ...entry, name: names[index].replace(TAG, '') },
    );
}
