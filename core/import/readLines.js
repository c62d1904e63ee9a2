// Files that hold a layout on each line: a table under a header, or bare links.
import Papa from 'papaparse';

import { cellsByField, findColumns, findHeaderColumns } from './columns.js';
import { isSectionHeading } from './labels.js';
import { linksIn, mentionsLink } from './links.js';
import { isFilled, readList } from './readList.js';

export const LINE_END = /\r{0,2}\n|\r/;
const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;

const fieldCount = ({ columns }) => Object.keys(columns).length;
const asHeader = (names) => ({ names, columns: findColumns(names) });

/** The line that names the most of our fields, and what separates them. */
function findHeader(lines) {
    const readings = [];
    let leastFields = 1;
    for (const [index, line] of lines.slice(0, HEADER_WITHIN_LINES).entries()) {
        if (mentionsLink(line)) {
            if (readings.some(({ names }) => names.length > 1)) break;
            // Below a link, one word such as "Name" is too little to go by.
            leastFields = 2;
            continue;
        }
        for (const delimiter of SEPARATORS) {
            const [names = []] = parseCells(line, delimiter);
            const header = { names, columns: findHeaderColumns(names) };
            if (fieldCount(header) >= leastFields) readings.push({ ...header, index, delimiter });
        }
    }
    return readings.sort((a, b) => fieldCount(b) - fieldCount(a) || b.index - a.index)[0];
}

/** A quotation mark that does not enclose its whole cell, as in `"Big" box`, is part of the text. */
function parseCells(text, delimiter) {
    const edge = `${delimiter}\\n`;
    const startsWithQuote = new RegExp(
        `(?<![^${edge}]) *(?:("[^"]*(?:""[^"]*)*") *(?![^${edge}])|("[^${edge}]*))`,
        'g',
    );
    const mended = text.replace(
        startsWithQuote,
        (_, enclosed, stray) => enclosed ?? `"${stray.replaceAll('"', '""')}"`,
    );
    return Papa.parse(mended, { delimiter, newline: '\n' }).data;
}

function isShifted(cells, { names, columns }) {
    if (names.length === 0 || cells.length <= names.length) return false;
    const extra = cells.slice(names.length);
    if (extra.some((cell) => cell.trim() !== '' && !mentionsLink(cell))) return true;
    // Otherwise only a link that has left its column shows it.
    const link = cells[columns.link];
    return link === undefined ? extra.some(isFilled) : isFilled(link) && !mentionsLink(link);
}

/** Rows of cells as entries. A row of column names, such as a second table's, is the header from there on. */
export function readRows(rows, firstRow, firstHeader = asHeader([])) {
    const entries = [];
    let header = firstHeader;
    let section = '';
    for (const [offset, cells] of rows.entries()) {
        if (!cells.some(isFilled)) continue;
        const links = cells.flatMap((cell, column) =>
            linksIn(cell).map((link) => ({
                link,
                headings: [header.names[column] ?? '', section],
            })),
        );
        if (links.length === 0) {
            const named = asHeader(cells);
            const { link, title } = named.columns;
            const isHeader = fieldCount(named) >= 2 && (link ?? title) !== undefined;
            if (isHeader || cells.join() === header.names.join()) {
                header = named;
                continue;
            }
            const [first, ...others] = cells.filter(isFilled);
            if (others.length === 0 && isSectionHeading(first)) {
                section = first;
                continue;
            }
        }
        entries.push({
            row: firstRow + offset,
            texts: cellsByField(cells, header.columns),
            links,
            isShifted: isShifted(cells, header),
        });
    }
    return entries;
}

/** Gives `{row, texts, links, isShifted?}` for each row, where a link is `{link, headings}`. */
export function readLines(text) {
    const lines = text.split(LINE_END);
    const header = findHeader(lines);
    if (!header) return readList(lines, 1);

    const above = readList(lines.slice(0, header.index), 1).filter(({ links }) => links.length > 0);
    const below = lines.slice(header.index + 1);
    const firstRow = header.index + 2;
    return above.concat(
        header.names.length > 1
            ? readRows(parseCells(below.join('\n'), header.delimiter), firstRow, header)
            : readList(below, firstRow),
    );
}
