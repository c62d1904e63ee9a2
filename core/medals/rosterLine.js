// One member written freely: "Ada 12", "Ada - 12 stars", "Ada (12)", "Ada 12 700% (5 attacks)".
import { HALL_WORDS, OTHER_WORDS, STAR_SIGN, STAR_WORDS } from './rosterWords.js';

export const LONGEST_LINE = 200;

const pattern = (source, flags = '') => new RegExp(source, `iu${flags}`);

const GAP = '[\\s,;:|=(\\[–—-]';
const WORD_END = '(?![\\p{L}\\d])';
const MARK = `(?:${STAR_SIGN}|\\*|${STAR_WORDS})${WORD_END}`;
// A dash that touches only the number is a minus sign. Out of 7 or fewer, it counts attacks,
// and in 12:05 minutes.
const NUMBER =
    '(?<!\\s\\d\\d?:)(?<stars>(?:(?<=[\\s,;:|])-)?\\d+(?:\\.\\d+)?)(?:\\s*/\\s*(?:[89]|\\d\\d))?';

const OTHER_FIGURE = [
    '\\d[\\d.,]*\\s*%',
    '\\d\\s*/\\s*[0-7](?:\\s*(?:attacks|hits))?',
    `\\d+\\s*(?:${OTHER_WORDS}|⚔\\uFE0F?)(?![\\s:]*\\d+$)`,
    `(?<!\\d\\s)(?:${OTHER_WORDS})\\s*:\\s*\\d+%?`,
    // Swords and blasts adorn names too, so they count something only beside a figure of stars.
    '(?:(?<=⭐.{0,2}\\d.*)|(?=.*⭐.{0,2}\\d))[⚔💥]\\uFE0F? ?\\d+%?',
    `(?:${HALL_WORDS})[\\s:]+\\d+`,
    // Many a second account is called "Ada TH9", so this is a figure only where it is set apart.
    `(?<=(?:\\d\\s|[\\t,;|(\\[])\\s*)(?:${HALL_WORDS})\\d+`,
].join('|');
const OTHER_FIGURES = pattern(`[(\\[]?(?<=${GAP})(?:${OTHER_FIGURE})${WORD_END}[)\\]]?`, 'g');

// A number that is marked as stars may have anything after it but a lone number: "Mini 2 ⭐ 8".
const MARKED = pattern(
    `^(?<before>.*?${GAP})${NUMBER}(?:${MARK}|\\s+${MARK}(?![ :]*\\d+$))(?<after>.*)$`,
);
const LAST_NUMBER = pattern(
    `^(?<before>.*?(?:${GAP}|${STAR_SIGN}))"?${NUMBER}["\\s()\\],;|.–—-]*$`,
);
const DRAWN = pattern(`^(?<before>[^⭐★☆🌟]+?${GAP}+)(?<drawn>(?:${STAR_SIGN} ?)+)$`);
const STARS_FIRST = pattern(
    `^(?:${STAR_SIGN} ?)?(?<stars>\\d+)\\s*(?:${MARK}${GAP}*|${GAP}+)(?<name>.+)$`,
);
const MORE_STARS = pattern(`\\d\\s*${MARK}`);

const STARS_LABEL = pattern(`(?:(?<=${GAP})${STAR_SIGN}|(?<=[,;|(–—-]\\s*)(?:${STAR_WORDS}):?) *$`);
const CELL_END = /\s*[\t,;:|=][\s,;:|=([]*$/;
const LOOSE_END = /(?:\s+[–—-])?[\s([]*$|[–—-]$/;
export const QUOTED = /^["“„]([^"“”]*)["”“]$/;
const FIGURE = pattern(
    `(?<![\\p{L}\\p{N}_.'#@])\\p{Nd}+(?![\\p{L}\\p{N}_])|\\d\\s*(?:%|[颗个]?星|${MARK})|\\s[x×]\\d+$`,
);

/** Whether a number stands by itself in the text, as the 2 of "Mini 2" does and that of "Bo2" not. */
export const hasFigure = (text) => FIGURE.test(text);

const withoutOtherFigures = (text) => text.replace(OTHER_FIGURES, '').trimEnd();

export const unquoted = (name) => name.replace(QUOTED, '$1').trim();

/** The name in what stands before the stars. `isSetApart` tells that its end is beyond doubt. */
function readName(before) {
    const text = before.replace(STARS_LABEL, '');
    const isCell = CELL_END.test(text);
    const name = text.replace(isCell ? CELL_END : LOOSE_END, '');
    return { name: unquoted(name), isQuoted: QUOTED.test(name), isSetApart: isCell };
}

/** `{name, stars}` with the stars as written, or null for a line that has none. */
export function readLine(text) {
    if (text.length > LONGEST_LINE || QUOTED.test(text)) return null;

    const marked = MARKED.exec(text)?.groups;
    if (marked) {
        const name = readName(marked.before.replace(OTHER_FIGURES, ''));
        const hasMoreStars = MORE_STARS.test(marked.after);
        return { ...name, stars: marked.stars, isSetApart: true, hasMoreStars };
    }
    const rest = withoutOtherFigures(text);
    const last = LAST_NUMBER.exec(rest)?.groups;
    if (last) return { ...readName(last.before), stars: last.stars };

    const drawn = DRAWN.exec(rest)?.groups;
    if (!drawn) return null;
    const filled = drawn.drawn.replace(/[☆ \uFE0F]/g, '');
    return { ...readName(drawn.before), stars: String([...filled].length) };
}

/** As `readLine`, for "12 Ada". */
export function readStarsFirst(text) {
    const found = text.length <= LONGEST_LINE && STARS_FIRST.exec(withoutOtherFigures(text));
    return found ? { name: found.groups.name.trim(), stars: found.groups.stars } : null;
}
