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

function printReport({ rows, categories, titlesSupplied, added, duplicate, refused }) {
    for (const { row, outcome, title, reason, hiddenState } of rows) {
        const note = reason?.message ?? (hiddenState && `${hiddenState}, as the file says`);
        printLine([`Row ${row}`, outcome, title, note].filter(Boolean).join(': '));
    }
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

export default async function importFile(file, { category, draft, preview }) {
    const bytes = await readWithinLimit(file);
    const options = { category, preview, state: draft ? 'draft' : 'published' };

    const report = await withDatabase(async (db) => {
        // The result is then the same before and after the server's first start.
        await seedStarters(db, new Date());
        return importLayouts(db, bytes, options, new Date());
    });
    printReport(report);
    if (preview) printLine('This was a preview: nothing was imported.');
    else if (draft && report.added > 0) printLine('They are drafts, which players do not see.');
}
