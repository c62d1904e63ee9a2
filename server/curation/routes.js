import { IMPORT_LIMIT_MB } from '../../core/curation/limits.js';
import { armyShelf } from '../armies/shelf.js';
import { acceptUploads, withUpload } from '../http/uploads.js';
import { layoutShelf } from '../layouts/shelf.js';
import { selectMatching } from '../library/queries.js';
import { countNeedingAttention, listNeedingAttention, selectNeeding } from './attention.js';
import { readCoverage } from './coverage.js';
import { importAside } from './importAside.js';
import { schemas, selectionSchemas } from './schemas.js';
import { changeStates, checkLayouts, listIds } from './selection.js';
import { createUndoLog } from './undo.js';

export default async function curationRoutes(app) {
    const { db, now, answers } = app;
    const time = () => now().toISOString();
    const undoLog = createUndoLog(db);
    await acceptUploads(app);

    function announce(change) {
        answers.clear();
        return { count: change.before.length, undoId: undoLog.keep(change) };
    }

    app.get('/console/attention', { schema: schemas.attention }, ({ query }) =>
        listNeedingAttention(db, query, now()),
    );

    app.get('/console/attention/ids', { schema: schemas.attentionIds }, ({ query }) =>
        listIds(selectNeeding(db, query.reason, now()), query.cursor),
    );

    app.get('/console/attention/counts', { schema: schemas.attentionCounts }, () =>
        countNeedingAttention(db, now()),
    );

    app.get('/console/coverage', { schema: schemas.coverage }, () => readCoverage(db, now()));

    for (const shelf of [layoutShelf, armyShelf]) {
        const { ids, state } = selectionSchemas(shelf);

        app.get(`/console/${shelf.table}/ids`, { schema: ids }, ({ query }) =>
            listIds(selectMatching(db, shelf, query, now()), query.cursor),
        );

        app.post(`/console/${shelf.table}/state`, { schema: state }, async ({ body }) => {
            const { change, refused } = await changeStates(db, shelf, body, time());
            return { ...announce(change), refused };
        });
    }

    app.post('/console/layouts/checked', { schema: schemas.checked }, async ({ body }) =>
        announce(await checkLayouts(db, body.ids, time())),
    );

    app.post('/console/layouts/retire', { schema: schemas.retire }, async ({ body }) => {
        const retiring = { ids: body.ids, from: 'published', state: 'retired' };
        const { change } = await changeStates(db, layoutShelf, retiring, time());
        return announce(change);
    });

    app.post('/console/undo/:id', { schema: schemas.undo }, async ({ params }) => {
        const count = await undoLog.undo(params.id, time());
        answers.clear();
        return { count };
    });

    app.post('/console/layouts/import', { schema: schemas.import }, async (request, reply) => {
        const options = { ...request.query, map: request.query.map?.split('\n') };
        const report = await withUpload(request, IMPORT_LIMIT_MB, (file) =>
            importAside(db, file, options, now()),
        );
        answers.clear();
        return reply.type('application/json; charset=utf-8').send(report);
    });
}
