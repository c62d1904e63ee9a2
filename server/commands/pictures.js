import PQueue from 'p-queue';

import { download } from '../pictures/download.js';
import { encodePicture } from '../pictures/encode.js';
import { attachFetched, listUnfetched, storePicture } from '../pictures/queries.js';
import { figure, printLine } from './terminal.js';
import { withDatabase } from './withDatabase.js';

const DOWNLOADS_AT_ONCE = 4;

// Each picture is saved as it arrives, so a run that is stopped resumes where it was.
async function fetchPicture(db, layout) {
    const picture = await encodePicture(await download(layout.pictureSource));
    await storePicture(db, picture, new Date());
    await attachFetched(db, layout, picture.id);
}

async function fetchAll(db) {
    const layouts = await listUnfetched(db);
    if (layouts.length === 0) return printLine('There are no pictures to fetch.');

    let finished = 0;
    let failed = 0;
    async function fetchAndTell(layout) {
        let outcome = 'saved';
        try {
            await fetchPicture(db, layout);
        } catch (error) {
            failed += 1;
            outcome = `failed. ${error.message || error.code} (${layout.pictureSource})`;
        }
        finished += 1;
        printLine(`[${finished}/${layouts.length}] ${layout.title}: ${outcome}`);
    }
    await new PQueue({ concurrency: DOWNLOADS_AT_ONCE }).addAll(
        layouts.map((layout) => () => fetchAndTell(layout)),
    );

    printLine(`${figure(finished - failed)} saved, ${figure(failed)} failed.`);
    if (failed > 0) throw new Error('Run the command again to retry those that failed.');
}

export default function pictures() {
    return withDatabase(fetchAll);
}
