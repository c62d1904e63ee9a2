// A roster written freely, a member at a time: "Ada 12", "1. Ada - 12 stars", "Ada (12), Bo (7)".
import { RuleError } from '../RuleError.js';
import { foldForSearch } from '../text.js';
import { NAME_WORDS, STAR_WORDS } from './rosterWords.js';
import { FULL_STARS } from './rules.js';
import { MOST_STARS } from '../war/rules.js';

const STAR_SIGN = '[⭐★☆🌟]\\uFE0F?';
const MARK = `(?:${STAR_SIGN}|\\*|${STAR_WORDS})`;
const GAP = '[\\s,;:|=(\\[–—-]';
// A dash that touches only the number is a minus sign, which no count of stars has.
const NUMBER = '((?:(?<=[\\s,;:|])-)?\\d+(?:\\.\\d+)?)(?:\\s*/\\s*\\d+)?';

// Each gives the name and then the stars. A number that is marked as stars may have more after it.
const FORMS = [
    `^(.*?)${GAP}${NUMBER}\\s*${MARK}(?![\\p{L}\\d])(?!\\s*\\d+$)`,
    `^(.*?)(?:${GAP}|${STAR_SIGN})${NUMBER}["\\s)\\],;|.]*$`,
    `^(.*?)${GAP}"(\\d+)"[,;]*$`,
].map((form) => new RegExp(form, 'iu'));
const DRAWN_STARS = new RegExp(`^([^⭐★☆🌟]+?)${GAP}+((?:${STAR_SIGN})+)$`, 'u');
const STARS_FIRST = new RegExp(`^(\\d+)\\s*(?:${MARK}${GAP}*|${GAP}+)(.+)$`, 'iu');
const NAME_END = new RegExp(`(?:[\\s,;:|=(–—]|\\s-|\\s${STAR_SIGN})+$`, 'u');
const LIST_MARK = /^(?:[-*•|]\s+|#?\d+[.)]\s*(?=\D))/;
const TITLE = /:$|\b(cwl|league|liga|ligue|lega|roster|season|results?)\b|лиг|лвк/;
const HEADER = new RegExp(
    `^(?:(?:#|rank|no\\.?)[ ,;:|]*)?(?:${NAME_WORDS})(?: name)?(?:$|[,;:|]\\D*$| (?:total )?(?:${STAR_WORDS}|score|⭐)\\D*$)`,
);
const LONGEST_LINE = 200;

const cleanName = (text) =>
    text
        .replace(NAME_END, '')
        .replace(/^"(.*)"$/, '$1')
        .trim();

/** `{name, stars}` with the stars as written, or null for a line that has none. */
function readEntry(text) {
    if (text.length > LONGEST_LINE) return null;
    const [, name, stars] = FORMS.map((form) => form.exec(text)).find(Boolean) ?? [];
    if (stars !== undefined) return { name: cleanName(name), stars };

    const drawn = DRAWN_STARS.exec(text);
    const count = drawn?.[2].replace(/[☆\uFE0F]/g, '');
    return drawn && { name: cleanName(drawn[1]), stars: String([...count].length) };
}

/** "Ada 12, Bo 7" is two members, and so is "Ada, Bo" when it is the only line. */
function splitLine({ line, text }, _index, lines) {
    const parts = text.split(/[,;]/).flatMap((part) => part.trim() || []);
    const isList =
        parts.every((part) => /^\D/.test(part) && readEntry(part)) ||
        (lines.length === 1 && parts.every((part) => /^\D/.test(part) && !readEntry(part)));
    return (isList ? parts : [text]).map((part) => ({ line, text: part }));
}

function withoutNumbering(lines) {
    const isNumbered =
        lines.length > 1 && lines.every(({ text }, index) => parseInt(text, 10) === index + 1);
    const mark = isNumbered ? /^\d+[\s.),;:|-]+/ : LIST_MARK;
    return lines.map(({ line, text }) => ({ line, text: text.replace(mark, '') }));
}

// In "League 2026-06" the last number is part of a date.
function isTitle({ text }) {
    const stars = readEntry(text)?.stars;
    const hasStars = Number(stars) <= MOST_STARS && !/\d{4}[-/.]\d\d/.test(text);
    return !hasStars && TITLE.test(foldForSearch(text));
}

/** Where the members start: after a header that no member stands above, else after any title. */
function firstMemberAt(lines) {
    const header = lines.findIndex(({ text }) => HEADER.test(foldForSearch(text)));
    const hasStars = (line) => readEntry(line.text) && !isTitle(line);
    const isHeader =
        header === 0 ||
        (header > 0 &&
            !lines.slice(0, header).some(hasStars) &&
            lines.slice(header).some(hasStars));
    if (isHeader) return header + 1;
    const first = lines.findIndex((line) => !isTitle(line));
    return first < 0 ? lines.length : first;
}

/** Two numbers on a line are two columns, unless the first is part of a name, as in "Mini 2 8". */
function refuseSecondNumbers(entries) {
    const stems = entries.map(({ name }) => /^(.*\S)\s+\d+$/.exec(name)?.[1]);
    const allHaveTwo =
        entries.length > 1 && stems.every(Boolean) && new Set(stems).size === stems.length;
    const unclear = allHaveTwo
        ? entries[0]
        : entries.find(({ name }) => /[\t,;|]\s*\d[\d.%]*\s*($|[\t,;|])/.test(name));
    if (unclear) throw new RuleError('rosterStarsUnclear', { line: unclear.line });
}

/** `lines` are `{line, text}`. Gives `{line, name, stars}`; names alone get full stars. */
export function readFreeLines(lines) {
    const items = withoutNumbering(lines.slice(firstMemberAt(lines))).flatMap(splitLine);
    const entries = items.map(({ line, text }) => ({ line, text, ...readEntry(text) }));
    const starless = entries.filter(({ stars }) => stars === undefined);

    if (starless.length === 0) {
        refuseSecondNumbers(entries);
        return entries;
    }
    if (items.every(({ text }) => STARS_FIRST.test(text))) {
        return items.map(({ line, text }) => {
            const [, stars, name] = STARS_FIRST.exec(text);
            return { line, name: name.trim(), stars };
        });
    }
    if (starless.length === entries.length) {
        // A number of stars by itself has lost its name.
        const nameOf = (text) => (/^\d\d?$/.test(text) ? '' : text);
        return items.map(({ line, text }) => ({
            line,
            name: nameOf(text),
            stars: `${FULL_STARS}`,
        }));
    }
    const [{ line, text }] = starless;
    throw new RuleError('rosterStarsMissing', { line, text: text.slice(0, LONGEST_LINE) });
}
