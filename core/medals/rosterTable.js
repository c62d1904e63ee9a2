// A roster copied from a spreadsheet or a bot, whose header says which column is which.
import Papa from 'papaparse';

import { RuleError } from '../RuleError.js';
import { foldForSearch } from '../text.js';
import { NAME_WORDS, STAR_WORDS } from './rosterWords.js';

const SEPARATORS = ['\t', '|', ';', ','];
const NAME_HEADING = new RegExp(`^(?:${NAME_WORDS})(?: name)?$`);
const STARS_HEADING = new RegExp(`^(?:(?:total|league|cwl|war) )?(?:${STAR_WORDS}|⭐\uFE0F?|★)$`);
const OTHER_STARS = /^(?:stars? (?:earned|total)|total)$/;

// Bots line their columns up with spaces.
const PADDING = / {2,}/;

function cellsOf({ line, text }, delimiter) {
    if (delimiter === PADDING) return text.trim().split(PADDING);
    const { data, errors } = Papa.parse(text, { delimiter });
    if (errors.length === 0) return data[0];
    // Spreadsheets copy a name such as "Ace" Ada as it stands.
    if (delimiter === '\t' || delimiter === '|') return text.split(delimiter);
    throw new RuleError('rosterQuoteOpen', { line });
}

function columnsOf(text, delimiter) {
    const cells = (delimiter === PADDING ? text.trim() : text).replaceAll('"', '').split(delimiter);
    const headings = cells.map(foldForSearch);
    const find = (pattern) => headings.findIndex((heading) => pattern.test(heading));
    const name = find(NAME_HEADING);
    const stars = [STARS_HEADING, OTHER_STARS].map(find).find((index) => index >= 0);
    const isTable = name >= 0 && stars !== undefined && (delimiter !== PADDING || cells.length > 2);
    return isTable ? { delimiter, name, stars } : null;
}

/** An empty stars cell is a member who has none. */
function readRow({ line, text }, columns) {
    const cells = cellsOf({ line, text }, columns.delimiter);
    const stars = cells[columns.stars];
    if (stars === undefined) throw new RuleError('rosterStarsMissing', { line, text });
    return {
        line,
        name: cells[columns.name]?.trim() ?? '',
        stars: stars.replace(/[⭐★\uFE0F]|\/\s*\d+/g, '').trim() || '0',
    };
}

function readRows(lines, headerIndex, columns) {
    // What stands above the header is a title, unless sorting the sheet put members there.
    const isMember = ({ text }) => {
        const cells = text.split(columns.delimiter);
        return cells[columns.name]?.trim() && /^\s*\d\d?\s*$/.test(cells[columns.stars]);
    };
    const rows = [...lines.slice(0, headerIndex).filter(isMember), ...lines.slice(headerIndex + 1)];
    return rows.map((row) => readRow(row, columns));
}

/** `{line, name, stars}` for each of `lines`, or null if they are no table with a header. */
export function readTable(lines) {
    for (const [index, { text }] of lines.entries()) {
        const columns = [...SEPARATORS, PADDING]
            .map((delimiter) => columnsOf(text, delimiter))
            .find(Boolean);
        const isParted = (row) => row.text.split(columns.delimiter).length > 1;
        if (columns && lines.slice(index + 1).some(isParted))
            return readRows(lines, index, columns);
    }
    return null;
}
