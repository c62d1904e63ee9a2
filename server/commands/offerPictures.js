// The one question of a first start. The server is already serving while it waits for the answer.
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

import { roughMegabytes } from '../../core/library/setup.js';
import { insertIfNew } from '../db/helpers.js';
import { downloaderOf } from '../pictures/downloader.js';
import { figure, printLine } from './terminal.js';

const ASKED = 'pictures offered';
const PUBLISHERS_NAMED = 6;
const TYPED_AHEAD_MS = 100;
const IN_CONSOLE = 'Settings > Curator Console > Download pictures';

export async function mayOfferPictures(db) {
    if (!process.stdin.isTTY || !process.stdout.isTTY) return false;
    return !(await db
        .selectFrom('seeds')
        .select('name')
        .where('name', '=', ASKED)
        .executeTakeFirst());
}

/** True for Enter or yes, false for no, and undefined if the input or the server ends first. */
async function askYesOrNo(question, signal) {
    // Left in the terminal's own line mode, Ctrl+C still stops the server.
    const input = createInterface({ input: process.stdin, terminal: false, signal });
    let isClosed = false;
    input.once('close', () => (isClosed = true));
    // An Enter pressed while the app was being built is no answer to a question not yet seen.
    await sleep(TYPED_AHEAD_MS);
    if (isClosed) return undefined;

    process.stdout.write(`${question} [Y/n] `);
    try {
        for await (const line of input) {
            if (/^\s*(y|yes)?\s*$/i.test(line)) return true;
            if (/^\s*no?\s*$/i.test(line)) return false;
            process.stdout.write('Press Enter for yes, or type n for no. ');
        }
    } finally {
        input.close();
    }
}

function describeOffer(publishers) {
    const total = publishers.reduce((sum, { count }) => sum + count, 0);
    const lines = publishers
        .slice(0, PUBLISHERS_NAMED)
        .map(({ host, count }) => `  ${host} (${figure(count)})`);
    const others = publishers.length - lines.length;
    return [
        `\nPlayers choose a layout by its picture, and ${figure(total)} are still at their publishers:`,
        ...lines,
        ...(others > 0 ? [`  and ${figure(others)} more`] : []),
        `Download them now, about ${figure(roughMegabytes(total))} MB?`,
    ].join('\n');
}

/** `closing` aborts when the server stops. */
export async function offerPictures(app, publishers, closing) {
    const isYes = await askYesOrNo(describeOffer(publishers), closing);
    if (isYes === undefined) return;
    await insertIfNew(app.db, 'seeds', { name: ASKED });
    if (!isYes) return printLine(`Nothing is downloaded. To do it later, open ${IN_CONSOLE}.`);

    printLine('Downloading. The cards fill in as their pictures arrive.');
    const downloader = downloaderOf(app);
    await downloader.start(publishers.map(({ host }) => host));
    const { saved, failed, total, failures } = await downloader.whenEnded();
    printLine(`Pictures: ${figure(saved)} saved, ${figure(failed)} failed.`);
    if (failed > 0) printLine(`The first failure: ${failures[0].reason.message}`);
    if (saved < total) printLine(`To fetch the rest, open ${IN_CONSOLE}.`);
}
