// What stands around a roster's members: titles, a header, totals, and the marks of a list.
import { foldForSearch } from '../text.js';
import { MOST_STARS } from '../war/rules.js';
import { readLine } from './rosterLine.js';
import {
    HALL_WORDS,
    NAME_LIKE_WORDS,
    NAME_WORDS,
    OTHER_WORDS,
    STAR_SIGN,
    STAR_WORDS,
    TOTAL_WORDS,
} from './rosterWords.js';

const COUNTED = `${STAR_WORDS}|${OTHER_WORDS}|${NAME_WORDS}|clan`;
const TOTAL_OF = `(?:${TOTAL_WORDS}|sum|summe|average|avg)(?: (?:of|des?|di))?(?: (?:${COUNTED}))+`;
const SUMMARY = new RegExp(
    `^\\P{L}*(?:${TOTAL_OF}|(?:${STAR_WORDS}|clan|grand) (?:${TOTAL_WORDS})|wars won|` +
        `(?:stars|(?:missed )?attacks|missed|bonuses|members|average|avg|position|rank) ?:|members ?\\(|page(?= \\d+(?:/| of )\\d+$))(?!\\p{L})\\P{L}*\\d`,
    'u',
);
const startsWithFigure = (words) => new RegExp(`^\\P{L}*(?:${words})(?!\\p{L})\\P{L}*\\d`, 'u');
const FIRST_SUMMARY = startsWithFigure(
    `${TOTAL_WORDS}|(?:cwl |league |war )?(?:(?:round|day|week)(?= [1-7](?!\\d))|season)|` +
        '(?:bronze|silver|gold|crystal|master|champion|titan) league(?= [1-3]$)',
);
const LAST_SUMMARY = startsWithFigure(`${TOTAL_WORDS}|sum|summe|average|avg`);

const TITLE_WORD = /\b(?:cwl|league|liga|ligue|lega|roster|season|results?)\b|лиг|лвк/g;
const DATE = /\b20\d\d\b/;
const RANK_HEADING = '(?:(?:#|rank|no\\.?)[ ,;:|]*)?';
const STARS_HEADING = `[ ,;:|]+(?:total )?(?:${STAR_WORDS}|score|${STAR_SIGN}$)\\D*$`;
// Under such a heading, a lone column of figures is not the stars.
const OTHER_HEADING = ` *(?:${HALL_WORDS}|${OTHER_WORDS}|donations|trophies|level)$`;
const HEADER = new RegExp(
    `^${RANK_HEADING}(?:(?:${NAME_WORDS})(?: name)?(?:$|[,;:|](?!${OTHER_HEADING})[^\\d⭐★]*$|${STARS_HEADING})|` +
        `(?:${NAME_LIKE_WORDS})${STARS_HEADING})`,
    'u',
);

const RANK = /^#?(\d+)[\s.),;:|-]+/;
const LIST_MARK = /^(?:(?:[-*•|🥇🥈🥉]|[([]\d+[)\]])\s+|#?\d+[.)]\s*(?=\D))/u;
// "- Ada -" is a name where its closing mark ends the cell, and perhaps where a number follows.
const FRAMED_CELL = /^([-–—*•★~]) (?!\1 ).* \1(?=$| *[\t,;:|=(]| +[–—-] )/;
const FRAMED = /^([-–—*•★~]) (?!\1 ).* \1(?= +\d)/;

/** A member may be called Total or Sum, so those words alone count only at the ends of the list. */
export function withoutSummaries(lines) {
    const rest = lines.filter(({ text }) => !SUMMARY.test(foldForSearch(text)));
    if (lines.length < 2) return rest;
    const isAt = (index, summary) => summary.test(foldForSearch(rest.at(index)?.text ?? ''));
    return rest.slice(isAt(0, FIRST_SUMMARY) ? 1 : 0, isAt(-1, LAST_SUMMARY) ? -1 : undefined);
}

// In "League 2026-06" the last number is part of a date.
const hasStars = ({ text }) =>
    Number(readLine(text)?.stars) <= MOST_STARS && !/\d{4}[-/.]\d\d/.test(text);

/** Among names alone, "CWL King" is one of them, so there a title must be plainly one. */
function isTitle(line, isAmongNames) {
    if (hasStars(line)) return false;
    const text = foldForSearch(line.text);
    const titleWords = text.match(TITLE_WORD) ?? [];
    if (text.endsWith(':')) return true;
    if (!isAmongNames) return titleWords.length > 0;
    return (
        titleWords.length > 1 ||
        titleWords[0] === text ||
        (titleWords.length > 0 && DATE.test(text))
    );
}

/** The lines after a header that no member stands above, else after any title. */
export function withoutHeading(lines) {
    const header = lines.findIndex(({ text }) => HEADER.test(foldForSearch(text)));
    const firstWithStars = lines.findIndex(hasStars);
    if (header === 0 || (header > 0 && firstWithStars > header)) return lines.slice(header + 1);

    const first = lines.findIndex((line) => !isTitle(line, firstWithStars < 0));
    return first < 0 ? [] : lines.slice(first);
}

/** Ranks count from 1. Those of members with stars may also be shared, or go on from another page. */
function isRanked(lines) {
    const ranks = lines.map(({ text }) => Number(RANK.exec(text)?.[1]));
    if (lines.length < 2) return false;
    if (ranks.every((rank, index) => rank === index + 1)) return true;
    return (
        ranks.every((rank, index) => rank === ranks[0] + index || rank === ranks[index - 1]) &&
        lines.every(({ text }) => readLine(text))
    );
}

/** The lines without ranks or bullets. A name between two marks is put in quotes to keep them. */
export function withoutListMarks(lines) {
    const mark = isRanked(lines) ? RANK : LIST_MARK;
    const isList = lines.every(({ text }) => mark.test(text));
    const framedIn = (text, couldBeBullet) =>
        (FRAMED_CELL.exec(text) ?? (couldBeBullet ? null : FRAMED.exec(text)))?.[0];

    return lines.map(({ line, text }) => {
        const bare = framedIn(text, isList) ? text : text.replace(mark, '');
        const name = framedIn(bare, false);
        return { line, text: name ? `"${name}"${bare.slice(name.length)}` : bare };
    });
}
