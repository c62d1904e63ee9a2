import { PICTURE_LIMIT_MB } from '../../core/curation/limits.js';
import { UPLOAD_LIMIT } from '../../core/submissions/vocabulary.js';
import { DAY_MS } from '../../core/time.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { createTallies } from '../http/tally.js';
import { acceptUploads, withUpload } from '../http/uploads.js';
import { encodeAside } from '../pictures/encodeAside.js';
import {
    countWaiting,
    forgetDeclined,
    listOwn,
    readWaitingPicture,
    toSubmission,
} from './queries.js';
import { approve, decline, listQueue, reopen } from './review.js';
import { schemas } from './schemas.js';
import { send, withdraw } from './sending.js';

async function addPlayerRoutes(app) {
    const { db, now } = app;
    await acceptUploads(app);

    // A file that proves unreadable leaves no submission to count, but has cost as much.
    const takeUpload = createTallies(now, DAY_MS);
    function encodeFor(userId, file) {
        if (takeUpload(userId, UPLOAD_LIMIT)) return encodeAside(file);
        throw new HttpProblem(409, 'tooManySent', { limit: UPLOAD_LIMIT });
    }
    const answer = (reply, { row, isNew }) => reply.code(isNew ? 201 : 200).send(toSubmission(row));

    for (const kind of ['layout', 'screenshot']) {
        app.post(`/submissions/${kind}`, { schema: schemas[kind] }, async (request, reply) => {
            const sending = { userId: request.user.id, kind, sent: request.query };
            const outcome = await withUpload(request, PICTURE_LIMIT_MB, (file) =>
                send(
                    db,
                    { ...sending, encodePicture: () => encodeFor(sending.userId, file) },
                    now(),
                ),
            );
            return answer(reply, outcome);
        });
    }

    app.post('/submissions/army', { schema: schemas.army }, async ({ user, body }, reply) =>
        answer(reply, await send(db, { userId: user.id, kind: 'army', sent: body }, now())),
    );

    app.get('/submissions', { schema: schemas.list }, ({ user, query }) =>
        listOwn(db, user.id, query),
    );

    app.delete(
        '/submissions/:id',
        { schema: schemas.withdraw },
        async ({ user, params }, reply) => {
            await withdraw(db, user.id, params.id, now());
            return reply.code(204).send();
        },
    );
}

function addCuratorRoutes(app) {
    const { db, now } = app;
    const path = '/console/submissions';

    app.get(path, { schema: schemas.queue }, ({ query }) => listQueue(db, query.limit));

    app.get(`${path}/count`, { schema: schemas.count }, async () => ({
        count: await countWaiting(db),
    }));

    app.get(`${path}/:id/picture`, { schema: schemas.picture }, async ({ params }, reply) => {
        const bytes = await readWaitingPicture(db, params.id);
        if (!bytes) throw new HttpProblem(404, 'notFound');
        return reply.type('image/webp').send(bytes);
    });

    app.post(`${path}/:id/approve`, { schema: schemas.approve }, async ({ params, body }) => {
        const row = await approve(db, params.id, body, now());
        app.answers.clear();
        return toSubmission(row);
    });

    app.post(`${path}/:id/decline`, { schema: schemas.decline }, async ({ params, body }) =>
        toSubmission(await decline(db, params.id, body.reason, now())),
    );

    app.post(`${path}/:id/reopen`, { schema: schemas.reopen }, async ({ params }) =>
        toSubmission(await reopen(db, params.id)),
    );
}

export default async function submissionRoutes(app) {
    await addPlayerRoutes(app);
    addCuratorRoutes(app);
    app.jobs.push({
        name: 'submissions',
        everyMs: DAY_MS,
        run: () => forgetDeclined(app.db, app.settledNow()),
    });
}
