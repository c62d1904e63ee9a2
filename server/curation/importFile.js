import { readFile, writeFile } from 'node:fs/promises';

import { openDatabase } from '../db/open.js';
import { importLayouts } from './importLayouts.js';

/** Imports `file` and writes the report, which can be many megabytes, to `reportFile` as JSON. */
export async function importFile(db, { file, reportFile, options, now }) {
    const report = await importLayouts(db, await readFile(file), options, now);
    await writeFile(reportFile, JSON.stringify(report));
}

export async function importFileAt(place, task) {
    const db = await openDatabase(place);
    try {
        await importFile(db, task);
    } finally {
        await db.destroy();
    }
}
