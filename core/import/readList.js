// Text with links in it and no header: a note, a chat, a page, or a table that lacks its first row.
import { cellsByField, findColumns } from './columns.js';
import { isLabel, isName, isSectionHeading } from './labels.js';
import { codesIn, linksIn, mentionsLink } from './links.js';

// As in "Ring - <link> (dead)", "[Ring](<link>)" or "Ring,12,War,<link>".
const BETWEEN_REMARKS = /[,;\t|()[\]]|[:–—-] |<[^<>]*>|https?:\/\/[^\s,;|()<>"]+/;
const LIST_MARK = /^\s*(?:\d+[.)]\s)?/;
const AROUND_WORDS = /^[\s#>*_`"=•:–—-]+|(?<![\s*_`"=:–—-])[\s*_`"=:–—-]+$/g;
const PICTURE = /https?:\/\/[^\s,;|()<>"]{1,2000}\.(?:jpe?g|png|webp|avif|gif)\b[^\s,;|()<>"]*/i;
// What someone said in a chat is no title, and must not be published as one.
const CLOCK_TIME = /\b\d\d?:\d\d\b/;
const MARKED_HEADING = /^\s*#+ /;
const NAMED_VALUE = /^[\s*-]*([\p{L}_ ]{1,30})\**:\**(?!\/\/)(.*)/u;

export const isFilled = (text) => /[\p{L}\p{N}]/u.test(text);

const bare = (text) => text.replace(AROUND_WORDS, '');
const linksUnder = (headings, line) => linksIn(line).map((link) => ({ link, headings }));

const remarksOf = (line) =>
    line
        .replace(LIST_MARK, '')
        .split(BETWEEN_REMARKS)
        .map(bare)
        .filter((remark) => isFilled(remark) && !mentionsLink(remark));

/** A line's words describe its link only if it has no other. */
function readLine(line, section) {
    const remarks = remarksOf(line);
    const texts = cellsByField(remarks, {});
    if (CLOCK_TIME.test(line) || new Set(codesIn(line)).size > 1) {
        return { texts, links: linksUnder([section], line) };
    }
    const [picture = ''] = PICTURE.exec(line) ?? [];
    return {
        texts: { ...texts, title: remarks.find(isName) ?? '', picture },
        links: linksUnder([...remarks.filter(isLabel), section], line),
    };
}

/** Joins names to the links below them, if that is how most of the list is written. */
function joinNamesAbove(entries) {
    const isNameOfNext = ({ links, texts }, index) => {
        const next = entries[index + 1];
        return links.length === 0 && texts.title && next?.links.length > 0 && !next.texts.title;
    };
    const names = new Set(entries.filter(isNameOfNext));
    const linked = entries.filter(({ links }) => links.length > 0);
    // Words after the last link may mean that each name stands below its own.
    if (names.size * 2 <= linked.length || entries.at(-1) !== linked.at(-1)) return entries;

    for (const [index, entry] of entries.entries()) {
        if (names.has(entry)) entries[index + 1].texts.title = entry.texts.title;
    }
    return entries.filter((entry) => !names.has(entry));
}

function readPlainLines(lines, firstRow) {
    const entries = [];
    let section = '';
    for (const [offset, line] of lines.entries()) {
        if (!isFilled(line)) continue;
        if (!mentionsLink(line) && isSectionHeading(line)) {
            section = bare(line);
            continue;
        }
        if (MARKED_HEADING.test(line)) section = '';
        entries.push({ row: firstRow + offset, ...readLine(line, section) });
    }
    return joinNamesAbove(entries);
}

/** Lines such as "Name: Ring" and "Link: …". A layout ends where its first name comes again. */
function readNamedValues(lines, firstRow) {
    const blocks = [];
    let opening;
    for (const [offset, line] of lines.entries()) {
        const [, name = '', value = ''] = NAMED_VALUE.exec(line) ?? [];
        const [field] = Object.keys(findColumns([name]));
        if (!field && !mentionsLink(line)) continue;
        opening ??= field ?? 'link';
        if (opening === (field ?? 'link')) {
            blocks.push({ row: firstRow + offset, texts: {}, links: [] });
        }
        const { texts, links } = blocks.at(-1);
        if (field && field !== 'link') texts[field] = bare(value);
        for (const link of linksUnder([name], line)) links.push(link);
    }
    return blocks;
}

const statesTitle = (line) => 'title' in findColumns([NAMED_VALUE.exec(line)?.[1] ?? '']);

/** Gives entries as `readLines` does. */
export function readList(lines, firstRow) {
    const titles = lines.filter((line) => !mentionsLink(line) && statesTitle(line)).length;
    const hasNamedValues = titles * 2 > lines.filter(mentionsLink).length;
    return (hasNamedValues ? readNamedValues : readPlainLines)(lines, firstRow);
}
