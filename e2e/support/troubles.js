// A screen as it looks while the server is slow, failing or out of reach.
import { see } from './page.js';

const TROUBLES = {
    failed: {
        answer: (route) => route.fulfill({ status: 500, json: { code: 'serverFault' } }),
        shows: (page) => see(page, 'This could not be loaded'),
    },
    offline: { answer: (route) => route.abort(), shows: (page) => see(page, "You're offline.") },
    // Last, since the held call is let through afterwards and leaves a saved copy.
    loading: { answer: () => {}, shows: (page) => page.getByRole('progressbar').waitFor() },
};

/** Opens `path` with each trouble on the API's `calls`, and stops the tour there. */
export async function visitTroubles(page, stop, { name, path, calls }) {
    const isCall = ({ pathname }) => pathname.startsWith(calls);
    for (const [trouble, { answer, shows }] of Object.entries(TROUBLES)) {
        await page.route(isCall, answer);
        await Promise.all([
            page.waitForRequest((sent) => isCall(new URL(sent.url()))),
            page.goto(path),
        ]);
        await shows(page);
        await stop(page, `${name}-${trouble}`);
        await page.unroute(isCall);
    }
}
