// Files that hold a layout on each line: a table under a header, or bare links.
import Papa from 'papaparse';

import { RuleError } from '../RuleError.js';
import { findColumns, mentionsLink, toRecord } from './columns.js';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;

const isFilled = (text) => text.trim() !== '';
const fieldCount = ({ columns }) => Object.keys(columns).length;

/** The line above the first link that names the most of our fields, and what separates them. */
function findHeader(lines) {
    const top = lines.slice(0, HEADER_WITHIN_LINES);
    const firstLink = top.findIndex(mentionsLink);
    const readings = top.slice(0, firstLink < 0 ? undefined : firstLink).flatMap((line, index) =>
        SEPARATORS.map((delimiter) => {
            const names = Papa.parse(line, { delimiter }).data[0] ?? [];
            return { index, delimiter, names, columns: findColumns(names) };
        }),
    );
    return readings
        .filter((reading) => fieldCount(reading) > 0)
        .sort((a, b) => fieldCount(b) - fieldCount(a) || b.index - a.index)[0];
}

function readTable(lines, { index, delimiter, names, columns }) {
    const firstRow = index + 2;
    // A space between a separator and a quote would make the quote part of the text.
    const text = lines
        .slice(index + 1)
        .join('\n')
        .replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'), '$1$2');
    const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
    if (errors.length > 0)
        throw new RuleError('importQuoteBroken', { row: firstRow + errors[0].row });

    return data.flatMap((cells, offset) => {
        const isHeaderAgain = names.every((name, column) => name === cells[column]);
        if (!cells.some(isFilled) || isHeaderAgain) return [];
        const isShifted = cells.slice(names.length).some(isFilled);
        return [{ ...toRecord(firstRow + offset, cells, columns), isShifted }];
    });
}

/** `above` is how many lines to pass over. A line with several links gives a record for each. */
const readList = (lines, above) =>
    lines.flatMap((line, index) => {
        if (index < above || !/[\p{L}\p{N}]/u.test(line)) return [];
        const links = line.split(/[\s,|]+|;(?=http)/).filter(mentionsLink);
        return (links.length > 0 ? links : ['']).map((link) => ({ row: index + 1, link }));
    });

export function readLines(text) {
    const lines = text.split(/\r*\n|\r/);
    const header = findHeader(lines);
    if (header?.names.length > 1) return readTable(lines, header);
    return readList(lines, header ? header.index + 1 : 0);
}
