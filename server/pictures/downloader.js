// Fetches publishers' pictures, for the first start, the console and the `pictures` command alike.
// Each is saved as it arrives, so a run that is stopped resumes where it was.
import { RuleError } from '../../core/RuleError.js';
import { download } from './download.js';
import { encodeBytesAside } from './encodeAside.js';
import { attachFetched, listUnfetched, storePicture } from './queries.js';
import { createWaitingLine } from './waitingLine.js';

const AT_ONCE = 4;
const FAILURES_KEPT = 20;

const publisherOf = ({ pictureSource }) => new URL(pictureSource).hostname;

/** Whose pictures are still to be fetched, as `{host, count}`, largest first. */
export async function listPublishers(db) {
    const counts = new Map();
    for (const host of (await listUnfetched(db)).map(publisherOf)) {
        counts.set(host, (counts.get(host) ?? 0) + 1);
    }
    return Array.from(counts, ([host, count]) => ({ host, count })).sort(
        (a, b) => b.count - a.count,
    );
}

function describeFailure(layout, error) {
    const reason =
        error instanceof RuleError
            ? error
            : new RuleError('pictureUnreachable', { host: publisherOf(layout) });
    return { id: layout.id, title: layout.title, reason };
}

/** `onFinished(layout, error)` is called for each picture, with no error if it was saved. */
export function createDownloader(db, now, onFinished) {
    const line = createWaitingLine();
    let run = { isRunning: false, total: 0, saved: 0, failed: 0, failures: [] };
    let stopper;
    let ended;
    let turn = Promise.resolve();

    async function fetchPicture(layout, signal) {
        const picture = await encodeBytesAside(await download(layout.pictureSource, { signal }));
        await storePicture(db, picture, now());
        await attachFetched(db, layout, picture.id);
    }

    async function work(signal) {
        for (let layout = line.take(); layout && !signal.aborted; layout = line.take()) {
            const error = await fetchPicture(layout, signal).catch((failure) => failure);
            if (error && signal.aborted) return;
            run[error ? 'failed' : 'saved'] += 1;
            if (error && run.failed <= FAILURES_KEPT) {
                run.failures.push(describeFailure(layout, error));
            }
            onFinished(layout, error);
        }
    }

    async function halt() {
        stopper?.abort();
        await ended;
    }

    async function begin(hosts) {
        await halt();
        const unfetched = await listUnfetched(db);
        const layouts = unfetched.filter((layout) => hosts.includes(publisherOf(layout)));
        line.fill(layouts);
        run = { isRunning: true, total: layouts.length, saved: 0, failed: 0, failures: [] };
        stopper = new AbortController();
        const workers = Array.from({ length: AT_ONCE }, () => work(stopper.signal));
        ended = Promise.all(workers).then(() => Object.assign(run, { isRunning: false }));
    }

    // Two curators may press at once, and only one set of workers may come of it.
    const inTurn = (step) => (turn = turn.then(step, step));

    return {
        noteOpened: line.noteOpened,
        /** Starts afresh on what waits at `hosts`, the publishers that someone said yes to. */
        start: (hosts) => inTurn(() => begin(hosts)),
        stop: () => inTurn(halt),
        progress: () => run,
        /** Gives the progress once the present run has ended or been stopped. */
        whenEnded: () => ended,
    };
}

const downloaders = new WeakMap();

/** The one downloader of a server, which its features and the `serve` command share. */
export function downloaderOf({ server, db, now, answers }) {
    if (!downloaders.has(server)) downloaders.set(server, createDownloader(db, now, answers.clear));
    return downloaders.get(server);
}
