// Finding the links in a cell or a line, whatever stands around them.
import { attempt } from '../RuleError.js';
import { readLayoutLink } from '../links/layoutLink.js';

const MENTION = /link\.clashofclans\.com|clashofclans(:|%3A)|\bTH\d+(:|%3A)(HV|WB|BB|CC)/i;
const LAYOUT_ID = /TH\d+(?::|%(?:25)*3A)(?:HV|WB|BB2?|CC(?::|%3A)\d)(?::|%(?:25)*3A)([\w-]{32})/gi;
const BETWEEN_WORDS = /[\s,|]+/;
const BETWEEN_LINKS = /(?=https?:\/\/|clashofclans:\/\/)|;(?=TH\d|link\.)/i;
const BEFORE_BARE_ID = /^[^/?]*?(?=\bTH\d+[:%])/i;

export const mentionsLink = (text) => MENTION.test(text);

/** The 32 characters that tell a layout from others, for each link in the text. */
export const codesIn = (text) => Array.from(text.matchAll(LAYOUT_ID), ([, code]) => code);

// A single link stays whole, since the marks around it tell where it ends.
const holdsSeveral = (word) => word.split(BETWEEN_LINKS).filter(mentionsLink).length > 1;

/** The pieces of a text that each hold one link, sound or damaged. */
export function linksIn(text) {
    const visible = text.replace(/\p{Cf}/gu, '');
    if (!mentionsLink(visible)) return [];
    return visible
        .split(BETWEEN_WORDS)
        .flatMap((word) => (holdsSeveral(word) ? word.split(BETWEEN_LINKS) : word))
        .filter(mentionsLink)
        .map((piece) => piece.replace(BEFORE_BARE_ID, ''));
}

export const withoutLinks = (text) =>
    mentionsLink(text)
        ? text
              .split(' ')
              .filter((word) => !mentionsLink(word))
              .join(' ')
        : text;

/**
 * Of one row's `{link}`s, each layout once, since a row may give both an id and its link. What only
 * looks like a link, such as a picture named after the id, is dropped if there is a real one.
 */
export function distinctLinks(found) {
    if (found.length < 2) return found;
    const byLayout = new Map();
    for (const entry of found) {
        const { value, error } = attempt(() => readLayoutLink(entry.link));
        if (error?.code === 'layoutLinkMissing') continue;
        const key = value?.id ?? entry.link;
        // Only the whole link can say that it is for the Chinese game.
        if (!byLayout.has(key) || value?.platform) byLayout.set(key, entry);
    }
    return byLayout.size > 0 ? [...byLayout.values()] : found.slice(0, 1);
}
