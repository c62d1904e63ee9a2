import { readFile, stat } from 'node:fs/promises';

import { RuleError } from '../../core/RuleError.js';
import { IMPORT_LIMIT_MB, MB } from '../../core/curation/limits.js';
import { importLayouts } from '../curation/importLayouts.js';
import { seedStarters } from '../start.js';
import { figure, printLine } from './terminal.js';
import { withDatabase } from './withDatabase.js';

async function readWithinLimit(file) {
    const found = await stat(file).catch(() => null);
    if (!found || found.isDirectory()) throw new Error(`There is no file at ${file}.`);
    if (found.size > IMPORT_LIMIT_MB * MB) {
        throw new RuleError('fileTooLarge', { limit: IMPORT_LIMIT_MB });
    }
    return readFile(file);
}

function printRow({ row, outcome, title, reason, hiddenState, notices = [] }) {
    const state = hiddenState && `${hiddenState}, by its status in the file`;
    printLine([`Row ${row}`, outcome, title, reason?.message ?? state].filter(Boolean).join(': '));
    for (const { message } of notices) printLine(`    ${message}`);
}

function printReport({ rows, categories, titlesSupplied, added, duplicate, refused }) {
    rows.forEach(printRow);
    printLine('');
    for (const { name, category, isChosen, count } of categories) {
        const note = isChosen ? ', set by --category' : '';
        printLine(`${name || 'No category'} -> ${category} (${figure(count)}${note})`);
    }
    if (titlesSupplied > 0) printLine(`Titles supplied: ${figure(titlesSupplied)}`);
    printLine(
        `${figure(added)} added, ${figure(duplicate)} duplicate, ${figure(refused)} refused.`,
    );
}

export default async function importFile(file, { draft, ...options }) {
    const bytes = await readWithinLimit(file);
    const state = draft ? 'draft' : 'published';

    async function seedAndImport(db) {
        // The result is then the same before and after the server's first start.
        await seedStarters(db, new Date());
        return importLayouts(db, bytes, { ...options, state }, new Date());
    }
    const report = await withDatabase(seedAndImport, { mayCreate: true });
    printReport(report);
    if (report.ambiguousDate) {
        printLine(
            `A date such as ${report.ambiguousDate} can be read two ways, so those rows have none.`,
        );
        printLine('To fill them in, run this again with --dates dayFirst or --dates monthFirst.');
    }
    if (options.preview) return printLine('This was a preview: nothing was imported.');

    if (draft && report.added > 0) printLine('They are drafts, which players do not see.');
    if (report.picturesToDownload > 0) {
        printLine(
            `Pictures to download: ${figure(report.picturesToDownload)}. Run: clash-companion pictures`,
        );
    }
}
