import { LINK_TEXT_LIMIT } from '../../core/links/gameLinks.js';
import { DAY_MS } from '../../core/time.js';
import { FLAG, TIME, maybe, shape } from '../http/answers.js';
import { idParams, isoTime, object, text } from '../http/schemas.js';
import { forgetOldAllowances } from '../library/allowances.js';
import { forgetOldCopies } from '../library/copies.js';
import { requirePublished } from '../library/queries.js';
import { visitorHeaders } from '../library/schemas.js';
import { addShelfRoutes } from '../library/shelfRoutes.js';
import { visitorOf } from '../library/visitors.js';
import { downloaderOf } from '../pictures/downloader.js';
import { confirmLink, reportLink } from './linkChecks.js';
import { layoutShelf } from './shelf.js';

const aboutLink = { access: 'guestOrPlayer', params: idParams, headers: visitorHeaders };
const gameLink = text(LINK_TEXT_LIMIT, {
    description: 'The link that was tried. If it has been replaced, nothing is counted.',
});

const schemas = {
    report: {
        summary: "Reports that a layout's link did not work, once for each person",
        ...aboutLink,
        querystring: object({ gameLink }),
        response: { 200: shape({ counted: FLAG }) },
    },
    confirm: {
        summary: "Confirms that a layout's link opened in the game, once for each person and day",
        ...aboutLink,
        querystring: object({
            gameLink,
            openedAt: { ...isoTime, description: 'When it opened, if this is sent late.' },
        }),
        response: { 200: shape({ counted: FLAG, lastOpenedAt: maybe(TIME) }) },
    },
};

export default async function layoutRoutes(app) {
    const { db, now, answers } = app;
    addShelfRoutes(app, layoutShelf, { onListed: downloaderOf(app).noteOpened });

    async function tell(record, request) {
        const answer = { ...request.query, visitor: visitorOf(request) };
        const layout = await requirePublished(db, layoutShelf, request.params.id);
        return record(db, layout, answer, now());
    }

    app.post('/layouts/:id/report', { schema: schemas.report }, async (request) => ({
        counted: await tell(reportLink, request),
    }));

    app.post('/layouts/:id/confirm', { schema: schemas.confirm }, async (request) => {
        const outcome = await tell(confirmLink, request);
        if (outcome.counted) answers.clear();
        return outcome;
    });

    app.jobs.push({
        name: 'copies',
        everyMs: DAY_MS,
        async run() {
            await forgetOldCopies(db, app.settledNow());
            await forgetOldAllowances(db, app.settledNow());
        },
    });
}
