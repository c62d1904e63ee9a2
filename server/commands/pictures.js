import { createDownloader, listPublishers } from '../pictures/downloader.js';
import { figure, printLine } from './terminal.js';
import { withDatabase } from './withDatabase.js';

async function fetchAll(db) {
    const hosts = (await listPublishers(db)).map(({ host }) => host);
    if (hosts.length === 0) return printLine('There are no pictures to fetch.');

    function tell({ title, pictureSource }, error) {
        const { saved, failed, total } = downloader.progress();
        const outcome = error
            ? `failed. ${error.message || error.code} (${pictureSource})`
            : 'saved';
        printLine(`[${saved + failed}/${total}] ${title}: ${outcome}`);
    }
    const downloader = createDownloader(db, () => new Date(), tell);
    await downloader.start(hosts);

    const { saved, failed } = await downloader.whenEnded();
    printLine(`${figure(saved)} saved, ${figure(failed)} failed.`);
    if (failed > 0) throw new Error('Run the command again to retry those that failed.');
}

export default function pictures() {
    return withDatabase(fetchAll);
}
