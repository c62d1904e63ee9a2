import { DAY_MS } from '../../core/time.js';
import { idParams } from '../http/schemas.js';
import { forgetOldCopies, visitorOf } from '../library/copies.js';
import { visitorHeaders } from '../library/schemas.js';
import { addShelfRoutes } from '../library/shelfRoutes.js';
import { reportLink } from './linkChecks.js';
import { layoutShelf } from './shelf.js';

const schemas = {
    report: {
        summary: "Reports that a layout's link did not work, once for each user",
        access: 'guestOrPlayer',
        params: idParams,
        headers: visitorHeaders,
    },
};

export default async function layoutRoutes(app) {
    addShelfRoutes(app, layoutShelf);

    app.post('/layouts/:id/report', { schema: schemas.report }, async (request) => ({
        counted: await reportLink(app.db, request.params.id, visitorOf(request)),
    }));

    app.jobs.push({
        name: 'copies',
        everyMs: DAY_MS,
        run: () => forgetOldCopies(app.db, app.now()),
    });
}
