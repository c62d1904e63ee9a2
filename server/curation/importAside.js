// An import is a second or more of solid work, so it gets a process and a connection of its own.
import { open } from 'node:fs/promises';

import { runAside } from '../aside/runAside.js';
import { placeOf } from '../db/open.js';
import { importFile } from './importFile.js';

const run = runAside(new URL('./importFile.js', import.meta.url), { waitingLimit: 4, idleMs: 0 });

/** Imports an uploaded file without holding up the server, and gives its report as a JSON stream. */
export async function importAside(db, file, options, now) {
    const task = { file, reportFile: `${file}.report`, options, now };
    // No other process can reach a database in memory, such as the demo's.
    const place = placeOf(db);
    await (place ? run('importFileAt', place, task) : importFile(db, task));
    // Once open, the report can be read to its end though its folder is deleted.
    return (await open(task.reportFile)).createReadStream();
}
