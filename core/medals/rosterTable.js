// A roster copied from a spreadsheet or a bot, whose header says which column is which.
import Papa from 'papaparse';

import { RuleError } from '../RuleError.js';
import { foldForSearch } from '../text.js';
import { LONGEST_LINE } from './rosterLine.js';
import {
    HALL_WORDS,
    NAME_LIKE_WORDS,
    NAME_WORDS,
    STAR_SIGN,
    STAR_WORDS,
    TOTAL_WORDS,
} from './rosterWords.js';

const SEPARATORS = ['\t', '|', ';', ','];
// Bots line their columns up with spaces, which a chat may squeeze to one.
const SPACES = ' ';
const PADDING = / {2,}/;
const SPACED_HEADING =
    /(?:(?:total|league|cwl|war|avg\.?|average|new|true|town|player|member) (?=stars|hall|name|tag|dest))?\S+/gi;

const heading = (words) => new RegExp(`^(?:${words})$`, 'u');
const NAME_HEADING = heading(`(?:${NAME_WORDS}|${NAME_LIKE_WORDS})(?: name)?`);
const STARS = `(?:${STAR_WORDS}|str|${STAR_SIGN})`;
const STARS_HEADINGS = [
    heading(`(?:${TOTAL_WORDS}|league|cwl) ${STARS}|${STARS} (?:${TOTAL_WORDS})`),
    heading(`(?:war )?${STARS}|stars? earned`),
    heading(TOTAL_WORDS),
];
const HALL_HEADING = heading(`(?:${HALL_WORDS})(?: level)?`);

function columnsOf(text, delimiter) {
    const cells =
        delimiter === SPACES
            ? text.match(SPACED_HEADING)
            : text.replaceAll('"', '').split(delimiter);
    const headings = cells.map(foldForSearch);
    const find = (pattern) => headings.findIndex((cell) => pattern.test(cell));
    const name = find(NAME_HEADING);
    // A heading that is there several times stands over each round's stars, not the season's.
    const isSingle = (pattern) => headings.filter((cell) => pattern.test(cell)).length === 1;
    const stars = STARS_HEADINGS.filter(isSingle).map(find)[0];
    if (name < 0 || stars === undefined) return null;
    if (delimiter === SPACES && headings.some((cell) => /^\d+$/.test(cell))) return null;
    // Under two headings that only spaces part, the rows may be written in any way.
    if (delimiter === SPACES && (cells.length === 2 || /[\t|;,]/.test(text))) return null;
    return { delimiter, name, stars, hall: find(HALL_HEADING), count: cells.length };
}

/** Only a name holds spaces, so it is what the columns on either side of it leave over. */
function spacedCells({ line, text }, { name, count }) {
    const padded = text.trim().split(PADDING);
    if (padded.length === count) return padded;

    const words = text.trim().split(/\s+/);
    const nameEnd = words.length - (count - name - 1);
    const [before, after] = [words.slice(0, name), words.slice(nameEnd)];
    if (nameEnd <= name || [...before, ...after].some((word) => /^\p{L}+$/u.test(word))) {
        throw new RuleError('rosterStarsUnclear', { line });
    }
    return [...before, words.slice(name, nameEnd).join(' '), ...after];
}

function cellsOf({ line, text }, columns) {
    const { delimiter } = columns;
    if (delimiter === SPACES) return spacedCells({ line, text }, columns);
    const { data, errors } = Papa.parse(text, { delimiter });
    if (errors.length === 0) return data[0];
    // Spreadsheets copy a name such as "Ace" Ada as it stands.
    if (delimiter === '\t' || delimiter === '|') return text.split(delimiter);
    throw new RuleError('rosterQuoteOpen', { line });
}

/** An empty stars cell is a member who has none. */
function readRow({ line, text }, columns) {
    const cells = cellsOf({ line, text }, columns);
    const stars = cells[columns.stars];
    if (stars === undefined) {
        throw new RuleError('rosterStarsMissing', { line, text: text.slice(0, LONGEST_LINE) });
    }
    // A separator inside a name would shift every column after it.
    if (cells.slice(columns.count).some((cell) => cell.trim())) {
        throw new RuleError('rosterStarsUnclear', { line });
    }
    return {
        line,
        name: cells[columns.name]?.trim() ?? '',
        stars: stars.replace(/[⭐★\uFE0F]|\/\s*\d+/g, '').trim() || '0',
        hall: Number(/\d+/.exec(cells[columns.hall] ?? '')?.[0]),
    };
}

function readRows(lines, headerIndex, columns) {
    // What stands above the header is a title, unless sorting the sheet put members there.
    function isMember({ text }) {
        const cells = text.split(columns.delimiter === SPACES ? PADDING : columns.delimiter);
        return cells[columns.name]?.trim() && /^\s*\d\d?\s*$/.test(cells[columns.stars]);
    }
    const header = lines[headerIndex].text;
    const below = lines.slice(headerIndex + 1).filter(({ text }) => text !== header);
    const rows = [...lines.slice(0, headerIndex).filter(isMember), ...below];
    return rows.map((row) => readRow(row, columns));
}

/** `{line, name, stars, hall}` for each of `lines`, or null if they are no table with a header. */
export function readTable(lines) {
    for (const [index, { text }] of lines.entries()) {
        const columns = [...SEPARATORS, SPACES]
            .map((delimiter) => columnsOf(text, delimiter))
            .find(Boolean);
        const isParted = (row) => row.text.includes(columns.delimiter);
        if (columns && lines.slice(index + 1).some(isParted))
            return readRows(lines, index, columns);
    }
    return null;
}
